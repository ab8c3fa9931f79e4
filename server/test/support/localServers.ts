import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/**
 * Starts an SMTP server that requires a password and records its messages, until the calling test ends.
 * With `rejection`, it refuses each message with that error.
 */
export async function startSmtpServer(rejection?: Error) {
  const messages: { recipients: string[]; source: string }[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth({ username, password }, _session, callback) {
      callback(password === 'smtp-password' ? null : new Error('Invalid password'), { user: username });
    },
    async onData(stream, session, callback) {
      messages.push({ recipients: session.envelope.rcptTo.map(({ address }) => address), source: await text(stream) });
      callback(rejection);
    },
  });
  const server = smtpServer.listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => new Promise<void>((resolve) => smtpServer.close(resolve)));
  return { messages, url: `smtp://team-maker:smtp-password@127.0.0.1:${(server.address() as AddressInfo).port}` };
}

/** Returns the port of a server that resets every connection, until the calling test ends. */
export async function startResettingServer() {
  const server = createServer((socket) => socket.resetAndDestroy()).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  return (server.address() as AddressInfo).port;
}
