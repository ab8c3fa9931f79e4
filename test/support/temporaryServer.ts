import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';

import { createApiClient } from '@/lib/api/client';
import type { Session } from '@/lib/api/types';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const OUTPUT_TIMEOUT_MS = 60_000;
const OUTPUT_POLL_INTERVAL_MS = 5;

export interface TemporaryServer {
  url: string;
  /** Resolves with the newest sign-in code for `email` that an earlier call has not returned. */
  waitForCode(email: string): Promise<string>;
  signIn(email: string): Promise<Session>;
  /** Resolves once the server has dropped its database and exited. */
  stop(): Promise<void>;
}

/** Starts the real server on a new PostgreSQL database. The default `port`, 0, selects a free one. */
export async function startTemporaryServer({ port = 0 }: { port?: number } = {}): Promise<TemporaryServer> {
  // Node runs the entry itself, so that SIGTERM reaches the server and not a wrapper process.
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/temporaryServer.ts'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, PORT: String(port) },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');

  let printedUrl: string | undefined;
  const codeByEmail = new Map<string, string>();
  createInterface({ input: child.stdout }).on('line', (line) => {
    printedUrl ??= /listening on (http:\/\/localhost:\d+)/.exec(line)?.[1];
    const codeMatch = /Sign-in code for (\S+): (\d+)/.exec(line);
    if (codeMatch) codeByEmail.set(codeMatch[1], codeMatch[2]);
  });

  async function waitForOutput(description: string, getValue: () => string | undefined): Promise<string> {
    const deadline = Date.now() + OUTPUT_TIMEOUT_MS;
    while (Date.now() < deadline) {
      const value = getValue();
      if (value !== undefined) return value;
      if (child.exitCode !== null)
        throw new Error(`Server exited with code ${child.exitCode} before printing ${description}`);
      await sleep(OUTPUT_POLL_INTERVAL_MS);
    }
    throw new Error(`Server did not print ${description} within ${OUTPUT_TIMEOUT_MS} ms`);
  }

  async function waitForCode(email: string): Promise<string> {
    const code = await waitForOutput(`a sign-in code for ${email}`, () => codeByEmail.get(email));
    codeByEmail.delete(email);
    return code;
  }

  async function stopServer(): Promise<void> {
    child.kill('SIGTERM');
    await exited;
  }

  const url = await waitForOutput('its address', () => printedUrl).catch(async (error: unknown) => {
    await stopServer();
    throw error;
  });

  async function signIn(email: string): Promise<Session> {
    const api = createApiClient({ baseUrl: url });
    await api.requestCode(email, 'en');
    return api.verifyCode(email, await waitForCode(email));
  }

  return { url, waitForCode, signIn, stop: stopServer };
}
