import supertest from 'supertest';
import { expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../dev/databases.js';
import { startResettingServer } from './support/localServers.js';
import { startEntry } from './support/startEntry.js';
import { createAccountClient } from './support/testServer.js';

async function startDevEntry(path: string, env = {}) {
  const entry = startEntry(path, { PORT: '0', ...env });
  return { ...entry, origin: await entry.waitForOutput(/^Team Maker server listening on (http:\/\/localhost:\d+)$/m) };
}

async function pullDemoAccount({ origin, waitForOutput }: Awaited<ReturnType<typeof startDevEntry>>) {
  const email = 'demo@example.com';
  await supertest(origin).post('/auth/request-code').send({ email });
  const code = await waitForOutput(/^Sign-in code for demo@example\.com: (\d{6})$/m);
  const { body } = await supertest(origin).post('/auth/verify').send({ email, code });
  return createAccountClient(origin, body).pullChanges();
}

it('seeds the demo account with three groups', async () => {
  const { groups, players, teams } = await pullDemoAccount(await startDevEntry('dev/temporaryServer.ts'));

  const summaries = groups.map(({ id, name }) => [
    name,
    players.filter(({ groupId }) => groupId === id).length,
    teams.filter(({ groupId }) => groupId === id).length,
  ]);
  expect(summaries).toEqual([
    ['Year 7 PE', 24, 4],
    ['Thursday five-a-side', 11, 2],
    ['Quiz night', 48, 8],
  ]);
});

it('creates a missing database and seeds it only on the first start', async () => {
  const database = await createTemporaryDatabase();
  await database.drop();
  onTestFinished(() => database.drop());
  const firstEntry = await startDevEntry('dev/main.ts', { DATABASE_URL: database.url });
  await firstEntry.stopProcess();

  const { groups } = await pullDemoAccount(await startDevEntry('dev/main.ts', { DATABASE_URL: database.url }));

  expect(groups).toHaveLength(3);
});

it('lets a browser on another origin read replies and Retry-After', async () => {
  const { origin } = await startDevEntry('dev/temporaryServer.ts');

  const response = await supertest(origin).get('/health').set('Origin', 'http://localhost:8081');

  expect(response.headers).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-expose-headers': 'Retry-After',
  });
});

it('prints one line without the password when PostgreSQL is unreachable', async () => {
  const address = `127.0.0.1:${await startResettingServer()}/teams`;

  const entry = startEntry('dev/main.ts', { DATABASE_URL: `postgres://coach:secret@${address}` });

  expect(await entry.exitCode).toBe(1);
  expect(entry.getOutput()).toMatch(
    new RegExp(`^Cannot use PostgreSQL at postgres://coach@${address} .*DATABASE_URL\\.\\n$`),
  );
});
