import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';

import { expect, test as baseTest } from '@playwright/test';
import sirv from 'sirv';

import { startTemporaryServer, type TemporaryServer } from '@/test/support/temporaryServer';

import { Device } from './Device';

const PREVIEW_DIRECTORY = path.resolve(__dirname, '../../dev/dist');

type TestFixtures = {
  email: string;
  /** The app, not yet opened, with an account of its own. */
  device: Device;
  /** The same account in a second browser context. */
  otherDevice: Device;
};

export const test = baseTest.extend<TestFixtures, { server: TemporaryServer; previewUrl: string }>({
  server: [
    async ({}, provide) => {
      const server = await startTemporaryServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  previewUrl: [
    async ({}, provide) => {
      const fileServer = createServer(sirv(PREVIEW_DIRECTORY, { single: true })).listen(0, 'localhost');
      await once(fileServer, 'listening');
      await provide(`http://localhost:${fileServer.address().port}`);
      fileServer.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ previewUrl }, provide) => provide(previewUrl),
  email: ({}, provide) => provide(`coach-${randomUUID().slice(0, 8)}@example.com`),
  device: async ({ page, server, email }, provide) => {
    const device = new Device(page, server, email);
    await provide(device);
    expect(device.uncaughtErrors).toEqual([]);
  },
  otherDevice: async ({ browser, server, email }, provide) => {
    const context = await browser.newContext();
    await provide(new Device(await context.newPage(), server, email));
    await context.close();
  },
});

export { expect };
