import supertest from 'supertest';
import { expect, it, onTestFinished } from 'vitest';
import { runAdminStatement, terminateConnections } from '../dev/databases.js';
import { createApp } from '../src/app.js';
import { createPool } from '../src/database/pool.js';
import { buildEmail, buildGroup, buildPlayer } from './support/builders.js';
import { startResettingServer } from './support/localServers.js';
import { holdUserLock } from './support/locks.js';
import { startTestServer } from './support/testServer.js';

const UNAVAILABLE_RESPONSE = { status: 503, body: { error: { code: 'databaseUnavailable' } } };

const { database, dependencies, pool, logLines, request, signIn } = await startTestServer();

it('answers 503 during an outage and recovers after it', async () => {
  const account = await signIn();
  const sendRequests = () =>
    Promise.all([
      request.get('/health'),
      request.post('/auth/request-code').send({ email: buildEmail() }),
      account.request.get('/sync'),
      account.request.post('/sync').send({ changes: [buildGroup()] }),
    ]);

  await runAdminStatement(`ALTER DATABASE ${database.name} ALLOW_CONNECTIONS false`);
  await terminateConnections(database.name);
  const responsesDuringOutage = await sendRequests();
  await runAdminStatement(`ALTER DATABASE ${database.name} ALLOW_CONNECTIONS true`);

  expect(responsesDuringOutage).toMatchObject(Array(4).fill(UNAVAILABLE_RESPONSE));
  expect((await sendRequests()).map(({ status }) => status)).toEqual([200, 204, 200, 200]);
});

it('answers 503 when the connection is lost in the middle of a push', async () => {
  const account = await signIn();
  const lock = await holdUserLock(database.url, account.user.id);

  const [response] = await Promise.all([
    account.request.post('/sync').send({ changes: [buildGroup()] }),
    lock.waitForBlockedPid().then((pid) => pool.query('SELECT pg_terminate_backend($1)', [pid])),
  ]);

  expect(response).toMatchObject(UNAVAILABLE_RESPONSE);
});

it('answers 503 when the network connection to PostgreSQL fails', async () => {
  const failingPool = createPool(`postgres://user@127.0.0.1:${await startResettingServer()}/none`, dependencies.logger);

  expect(await supertest(createApp({ ...dependencies, pool: failingPool })).get('/health')).toMatchObject(
    UNAVAILABLE_RESPONSE,
  );
});

async function pushWithFailingStatement() {
  const account = await signIn();
  const group = buildGroup();
  await pool.query('ALTER TABLE players ADD CONSTRAINT always_fails CHECK (false) NOT VALID');
  onTestFinished(async () => void (await pool.query('ALTER TABLE players DROP CONSTRAINT always_fails')));
  await account.request
    .post('/sync')
    .send({ changes: [group, buildPlayer(group, { name: 'Carys Hale' })] })
    .expect(500);
  return account;
}

it('rolls the whole push back when a statement fails', async () => {
  const account = await pushWithFailingStatement();

  expect((await account.pullChanges()).groups).toEqual([]);
});

it('logs a failed statement without its row', async () => {
  await pushWithFailingStatement();

  expect(logLines.join()).toContain('always_fails');
  expect(logLines.join()).not.toContain('Carys Hale');
});
