import { v5 } from 'uuid';

import { ApiError } from '@/lib/api/ApiError';
import { createApiClient, type ApiClient } from '@/lib/api/client';
import type { Change } from '@/lib/api/types';
import { openLocalDatabase } from '@/lib/db/database';
import { createSyncEngine, type SyncNotice, type SyncStatus } from '@/lib/sync';
import { seedGroup } from '@/test/logic/db/builders';
import { createSqlJsConnection } from '@/test/support/sqlJsConnection';
import type { TemporaryServer } from '@/test/support/temporaryServer';

export type NetworkFault = 'none' | 'lostRequest' | 'lostReply';

interface SyncConditions {
  pushFault?: NetworkFault;
  pullFault?: NetworkFault;
  /** Runs after the server has handled a request, before the device receives the reply. */
  beforeReply?: () => Promise<unknown>;
}

export type Device = Awaited<ReturnType<typeof createDevice>>;

/** Runs the app's database and sync engine behind a network and a clock that the test controls. */
export async function createDevice(initialApi: ApiClient, deviceIndex: number) {
  const connection = await createSqlJsConnection();
  const environment = { isOnline: true, clockSkewMs: 0 };
  const attemptedPushes: Change[][] = [];
  const notices: SyncNotice[] = [];
  const statuses: SyncStatus[] = [];
  let api = initialApi;
  let conditions: SyncConditions = {};
  let idCount = 0;
  let unauthorizedCount = 0;

  async function transmitRequest<Reply>(fault: NetworkFault | undefined, sendRequest: () => Promise<Reply>) {
    if (!environment.isOnline || fault === 'lostRequest') throw new ApiError('network');
    const reply = await sendRequest();
    await conditions.beforeReply?.();
    if (fault === 'lostReply') throw new ApiError('timeout');
    return reply;
  }

  async function launchApp() {
    const database = await openLocalDatabase({
      connection,
      createId: () => v5(`${deviceIndex}-${idCount++}`, v5.URL),
      getTime: () => Date.now() + environment.clockSkewMs,
    });
    const engine = createSyncEngine({
      database,
      api: {
        pushChanges: (changes) => {
          attemptedPushes.push(changes);
          return transmitRequest(conditions.pushFault, () => api.pushChanges(changes));
        },
        pullChanges: (cursor) => transmitRequest(conditions.pullFault, () => api.pullChanges(cursor)),
      },
      onStatusChange: (status) => statuses.push(status),
      onNotice: (notice) => notices.push(notice),
      onUnauthorized: () => unauthorizedCount++,
    });
    return { database, engine };
  }

  let app = await launchApp();
  return {
    environment,
    attemptedPushes,
    notices,
    statuses,
    get database() {
      return app.database;
    },
    get unauthorizedCount() {
      return unauthorizedCount;
    },
    async runSync(syncConditions: SyncConditions = {}) {
      conditions = syncConditions;
      await app.engine.syncNow();
    },
    /** Discards everything that the app holds in memory. */
    async restartApp() {
      app = await launchApp();
    },
    /** Opens the same database under a new session. */
    async signIn(server: TemporaryServer, email: string) {
      api = createApiClient({ baseUrl: server.url, token: (await server.signIn(email)).token });
      app = await launchApp();
    },
  };
}

let accountCount = 0;

export async function createAccount(server: TemporaryServer, deviceCount: number) {
  const { token, user } = await server.signIn(`organiser${accountCount++}@example.com`);
  const api = createApiClient({ baseUrl: server.url, token });
  const devices = await Promise.all(Array.from({ length: deviceCount }, (_, index) => createDevice(api, index)));
  return { api, userId: user.id, email: user.email, devices };
}

/** The first round delivers every pending change to the server, and the second to every device. */
export async function syncAllDevices(devices: Device[]) {
  for (let round = 0; round < 2; round++) await Promise.all(devices.map((device) => device.runSync()));
}

/** Returns two devices that hold the same group. */
export async function createSyncedDevices(server: TemporaryServer, options?: Parameters<typeof seedGroup>[1]) {
  const account = await createAccount(server, 2);
  const [phone, tablet] = account.devices;
  const group = await seedGroup(phone.database, options);
  await syncAllDevices(account.devices);
  return { ...account, ...group, phone, tablet };
}
