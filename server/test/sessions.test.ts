import { beforeEach, describe, expect, it } from 'vitest';
import { runMaintenance } from '../src/maintenance.js';
import { buildDeletion, buildEmail, buildEveryEntity, buildGroup, buildPurge } from './support/builders.js';
import { startTestServer, type AccountClient } from './support/testServer.js';

const { pool, request, requestCode, signIn, dumpDatabase } = await startTestServer();

let account: AccountClient;
beforeEach(async () => {
  account = await signIn();
});

async function backdateSession(age: string, idleTime: string) {
  await pool.query(
    'UPDATE sessions SET created_at = now() - $2::interval, last_used_at = last_used_at - $3::interval WHERE user_id = $1',
    [account.user.id, age, idleTime],
  );
}

describe('a session', () => {
  it.each([
    ['get', '/sync'],
    ['post', '/sync'],
    ['post', '/auth/sign-out'],
    ['delete', '/account'],
    ['get', '/classroom/courses'],
    ['get', '/classroom/courses/1/students'],
  ] as const)('is required by %s %s', async (method, path) => {
    await request[method](path).expect(401);
    await request[method](path).auth('unknown', { type: 'bearer' }).expect(401);
  });

  it('is stored without its token', async () => {
    expect(await dumpDatabase()).not.toContain(account.token);
  });

  it.each([
    ['364 days', '179 days', 200],
    ['200 days', '181 days', 401],
    ['367 days', '0 days', 401],
  ])('aged %s and idle for %s gives %i', async (age, idleTime, status) => {
    await backdateSession(age, idleTime);

    await account.request.get('/sync').expect(status);
  });

  it('restarts its idle period when used', async () => {
    await backdateSession('100 days', '100 days');
    await account.pullChanges();
    await backdateSession('200 days', '100 days');

    await account.request.get('/sync').expect(200);
  });

  it('ends on sign-out, for that device only', async () => {
    const tablet = await signIn(account.user.email);

    await account.request.post('/auth/sign-out').expect(204);

    await account.request.get('/sync').expect(401);
    await tablet.request.get('/sync').expect(200);
  });
});

describe('deleting the account', () => {
  it('leaves nothing of the user in any table', async () => {
    const purgedGroup = buildGroup();
    await account.pushChanges([
      ...Object.values(buildEveryEntity()),
      purgedGroup,
      buildDeletion(purgedGroup),
      buildPurge(purgedGroup),
    ]);
    await requestCode(account.user.email);
    expect(await dumpDatabase()).toContain(account.user.id);

    await account.request.delete('/account').expect(204);

    const dump = await dumpDatabase();
    expect(dump).not.toContain(account.user.id);
    expect(dump).not.toContain(account.user.email);
  });

  it('signs out every device', async () => {
    const tablet = await signIn(account.user.email);

    await account.request.delete('/account');

    await tablet.request.get('/sync').expect(401);
  });
});

describe('maintenance', () => {
  it('deletes expired sessions only', async () => {
    const liveAccount = await signIn();
    await backdateSession('2 years', '0 days');

    await runMaintenance(pool);

    const userIds = [account.user.id, liveAccount.user.id];
    const { rows } = await pool.query('SELECT user_id FROM sessions WHERE user_id = ANY($1)', [userIds]);
    expect(rows).toEqual([{ user_id: liveAccount.user.id }]);
  });

  it('deletes expired codes only', async () => {
    await requestCode(buildEmail());
    await pool.query('UPDATE sign_in_codes SET expires_at = now()');
    await requestCode(account.user.email);

    await runMaintenance(pool);

    expect((await pool.query('SELECT email FROM sign_in_codes')).rows).toEqual([{ email: account.user.email }]);
  });

  it('deletes expired rate-limit counters', async () => {
    await pool.query('UPDATE rate_limits SET expire = 1');

    await runMaintenance(pool);

    expect((await pool.query('SELECT FROM rate_limits')).rowCount).toBe(0);
  });
});
