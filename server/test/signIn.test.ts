import { beforeEach, describe, expect, it } from 'vitest';
import supertest from 'supertest';
import { createApp } from '../src/app.js';
import type { AppConfig } from '../src/config.js';
import { buildEmail } from './support/builders.js';
import { startTestServer } from './support/testServer.js';

const { dependencies, pool, request, requestCode, verifyCode, signIn } = await startTestServer();

let email: string;
beforeEach(() => {
  email = buildEmail();
});

function getWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

async function resetMinuteLimits() {
  await pool.query(`DELETE FROM rate_limits WHERE key LIKE 'requestsPer%'`);
}

async function failVerification(code: string, attemptCount: number) {
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await verifyCode(email, getWrongCode(code)).expect(401);
    await resetMinuteLimits();
  }
}

function createSecondInstance(config: Partial<AppConfig> = {}) {
  return supertest(createApp({ ...dependencies, config: { ...dependencies.config, ...config } }));
}

describe('sign-in', () => {
  it('creates the user on the first sign-in', async () => {
    const { user } = await signIn(email);

    expect(user).toMatchObject({ email, defaultView: 'badges' });
  });

  it('gives a second sign-in the same user and a new token', async () => {
    const [first, second] = [await signIn(email), await signIn(email)];

    expect(second.user).toEqual(first.user);
    expect(second.token).not.toBe(first.token);
  });

  it('trims and lower-cases the address', async () => {
    const response = await verifyCode(` ${email.toUpperCase()} `, await requestCode(email));

    expect(response.body.user.email).toBe(email);
  });

  it('answers a known and an unknown address alike', async () => {
    await signIn(email);

    const known = await verifyCode(email, '123456');
    const unknown = await verifyCode(buildEmail(), '123456');

    expect([unknown.status, unknown.text]).toEqual([known.status, known.text]);
  });

  it.each([
    ['no @', 'teacher'],
    ['a header line', 'a@example.com\r\nBcc: b@example.com'],
    ['two recipients', 'a@example.com, b@example.com'],
    ['NUL', 'a\0@example.com'],
    ['255 characters', `${'a'.repeat(243)}@example.com`],
    ['the wrong type', 7],
  ])('refuses an address with %s', async (_description, invalidEmail) => {
    const response = await request.post('/auth/request-code').send({ email: invalidEmail }).expect(400);

    expect(response.body.error).toEqual({ code: 'invalidRequest', message: expect.stringContaining('email') });
  });
});

describe('a code', () => {
  it('is refused when wrong', async () => {
    const response = await verifyCode(email, getWrongCode(await requestCode(email))).expect(401);

    expect(response.body.error.code).toBe('invalidCode');
  });

  it('works once under concurrent requests', async () => {
    const code = await requestCode(email);

    const responses = await Promise.all(Array.from({ length: 5 }, () => verifyCode(email, code)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401, 401, 401]);
  });

  it('works only for its own address', async () => {
    await verifyCode(buildEmail(), await requestCode(email)).expect(401);
  });

  it('works only under the secret that hashed it', async () => {
    const code = await requestCode(email);

    await createSecondInstance({ authSecret: 'another' }).post('/auth/verify').send({ email, code }).expect(401);
  });

  it('is replaced by a newer one', async () => {
    const firstCode = await requestCode(email);
    await requestCode(email);

    await verifyCode(email, firstCode).expect(401);
  });

  it.each([
    ['9 minutes', 200],
    ['10 minutes', 401],
  ])('after %s gives %i', async (age, status) => {
    const code = await requestCode(email);
    await pool.query('UPDATE sign_in_codes SET expires_at = expires_at - $1::interval', [age]);

    await verifyCode(email, code).expect(status);
  });

  it.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong attempts gives %i', async (attemptCount, status) => {
    const code = await requestCode(email);
    await failVerification(code, attemptCount);

    await verifyCode(email, code).expect(status);
  });
});

describe('rate limits', () => {
  it.each(['/auth/request-code', '/auth/verify'])('let 5 of 12 concurrent requests through %s', async (path) => {
    const responses = await Promise.all(
      Array.from({ length: 12 }, () => request.post(path).send({ email, code: '123456' })),
    );

    expect(responses.filter(({ status }) => status !== 429)).toHaveLength(5);
  });

  it('are shared between instances', async () => {
    for (let count = 0; count < 5; count++) await requestCode(email);

    await createSecondInstance()
      .post('/auth/request-code')
      .send({ email })
      .expect(429)
      .expect('Retry-After', /^\d\d?$/);
  });

  it('refuse even a new code for an hour after 15 failures', async () => {
    await failVerification(await requestCode(email), 15);

    const response = await verifyCode(email, await requestCode(email)).expect(429);

    expect(Number(response.headers['retry-after'])).toBeGreaterThan(3000);
  });

  it('do not count a successful sign-in as a failure', async () => {
    await failVerification(await requestCode(email), 14);
    await signIn(email);

    await verifyCode(email, await requestCode(email)).expect(200);
  });

  it.each([
    ['count one IP address across e-mail addresses, ignoring X-Forwarded-For', 0, 429],
    ['count each forwarded IP address separately behind a trusted proxy', 1, 204],
  ])('%s', async (_description, trustedProxyCount, status) => {
    await resetMinuteLimits();
    const instance = createSecondInstance({ ipRequestsPerMinute: 1, trustedProxyCount });
    const requestCodeFrom = (ip: string) =>
      instance.post('/auth/request-code').set('X-Forwarded-For', ip).send({ email: buildEmail() });

    await requestCodeFrom('192.0.2.1').expect(204);
    await requestCodeFrom('192.0.2.2').expect(status);
  });
});
