import supertest from 'supertest';
import { afterAll, expect, it } from 'vitest';
import { createTemporaryDatabase } from '../dev/databases.js';
import { runMigrations } from '../src/database/runMigrations.js';
import { buildEmail, buildGroup, buildPlayer } from './support/builders.js';
import { startSmtpServer } from './support/localServers.js';
import { holdUserLock } from './support/locks.js';
import { startEntry } from './support/startEntry.js';
import { createAccountClient } from './support/testServer.js';

const database = await createTemporaryDatabase();
await runMigrations(database.url);
afterAll(() => database.drop());

async function startServerAndSignIn() {
  const smtpServer = await startSmtpServer();
  const entry = startEntry('src/main.ts', {
    DATABASE_URL: database.url,
    SMTP_URL: smtpServer.url,
    MAIL_FROM: 'Team Maker <codes@example.com>',
    AUTH_SECRET: 's'.repeat(32),
    PORT: '0',
  });
  const origin = `http://127.0.0.1:${await entry.waitForOutput(/"port":(\d+)/)}`;

  const email = buildEmail();
  await supertest(origin).post('/auth/request-code').send({ email }).expect(204);
  const code = smtpServer.messages[0]?.source.match(/code is (\d{6})/)?.[1];
  const { body } = await supertest(origin).post('/auth/verify').send({ email, code }).expect(200);
  return { entry, email, code, account: createAccountClient(origin, body) };
}

it('signs a user in through SMTP', async () => {
  const { account, email } = await startServerAndSignIn();

  expect((await account.pullChanges()).user).toMatchObject({ email });
});

it('logs no code, token, address or player name', async () => {
  const { entry, email, code, account } = await startServerAndSignIn();
  const group = buildGroup();
  await account.pushChanges([group, buildPlayer(group, { name: 'Carys' }), buildPlayer(group, { name: 'Carys\0' })]);
  await account.request.post('/sync').type('json').send('{"name":Carys}').expect(400);

  await entry.stopProcess();

  expect(entry.getOutput()).toContain('"url":"/auth/verify"');
  expect(entry.getOutput()).not.toMatch(new RegExp(`\\b${code}\\b|${account.token}|${email}|Carys|smtp-password`));
});

it('finishes a request in progress on SIGTERM, then exits with code 0', async () => {
  const { entry, account } = await startServerAndSignIn();
  const lock = await holdUserLock(database.url, account.user.id);
  const push = account.pushChanges([buildGroup()]);
  await lock.waitForBlockedPid();

  const exitCode = entry.stopProcess();
  await entry.waitForOutput(/Shutting down/);
  await lock.releaseLock();

  expect(await push).toEqual([]);
  expect(await exitCode).toBe(0);
});

it('names each missing or invalid setting and exits with code 1', async () => {
  const entry = startEntry('src/main.ts', {
    DATABASE_URL: undefined,
    SMTP_URL: undefined,
    MAIL_FROM: '',
    AUTH_SECRET: 'short',
    PORT: undefined,
    TRUST_PROXY: 'yes',
  });

  expect(await entry.exitCode).toBe(1);
  expect(entry.getOutput().trim().split('\n')).toEqual([
    'DATABASE_URL is not set',
    'SMTP_URL is not set',
    'MAIL_FROM is not set',
    'AUTH_SECRET must have at least 32 characters',
    'PORT is not set',
    'TRUST_PROXY must be the number of reverse proxies',
  ]);
});
