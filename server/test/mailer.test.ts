import supertest from 'supertest';
import { expect, it } from 'vitest';
import { createApp } from '../src/app.js';
import { createSmtpMailer } from '../src/auth/mailer.js';
import { buildEmail } from './support/builders.js';
import { startResettingServer, startSmtpServer } from './support/localServers.js';
import { startTestServer } from './support/testServer.js';

const { dependencies, logLines } = await startTestServer();

function requestCodeThrough(smtpUrl: string, body: object) {
  const mailer = createSmtpMailer(smtpUrl, 'Team Maker <codes@example.com>');
  return supertest(createApp({ ...dependencies, mailer }))
    .post('/auth/request-code')
    .send(body);
}

it('sends the code to the normalized address', async () => {
  const smtpServer = await startSmtpServer();

  await requestCodeThrough(smtpServer.url, { email: ' Coach@Example.com ' }).expect(204);

  expect(smtpServer.messages).toEqual([
    { recipients: ['coach@example.com'], source: expect.stringMatching(/code is \d{6}\./) },
  ]);
});

it('writes in Spanish for the locale es', async () => {
  const smtpServer = await startSmtpServer();

  await requestCodeThrough(smtpServer.url, { email: buildEmail(), locale: 'es' });

  expect(smtpServer.messages[0]?.source).toMatch(/en Team Maker es \d{6}\./);
});

it('gives mailUnavailable when the SMTP connection fails', async () => {
  const response = await requestCodeThrough(`smtp://127.0.0.1:${await startResettingServer()}`, {
    email: buildEmail(),
  });

  expect(response).toMatchObject({ status: 503, body: { error: { code: 'mailUnavailable' } } });
});

it("logs the status of an SMTP refusal without the reply's text", async () => {
  const smtpServer = await startSmtpServer(new Error('"123456 is your Team Maker code" to ada@example.com is spam'));

  await requestCodeThrough(smtpServer.url, { email: 'ada@example.com' }).expect(503);

  expect(logLines.join()).not.toMatch(/123456 is your|ada@example\.com/);
  expect(logLines.join()).toContain('EMESSAGE, status 450');
});
