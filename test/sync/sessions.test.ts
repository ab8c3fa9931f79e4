import { getGroup, renameGroup } from '@/lib/db/groups';
import { countPendingChanges } from '@/lib/sync';
import { startTemporaryServer, type TemporaryServer } from '@/test/support/temporaryServer';

import { createSyncedDevices, syncAllDevices } from './device';
import { readAllRows } from './snapshots';

let server: TemporaryServer;

beforeAll(async () => {
  server = await startTemporaryServer();
});
afterAll(() => server.stop());

it('reports an ended session and keeps the pending changes', async () => {
  const { api, phone, groupId } = await createSyncedDevices(server);
  await api.signOut();
  await renameGroup(phone.database, groupId, 'Year 8 PE');

  await phone.runSync();

  expect(phone.unauthorizedCount).toBe(1);
  expect(await countPendingChanges(phone.database)).toBe(1);
});

it('delivers the changes that an ended session left pending after the next sign-in', async () => {
  const { api, email, devices, phone, tablet, groupId } = await createSyncedDevices(server);
  await api.signOut();
  await renameGroup(phone.database, groupId, 'Year 8 PE');
  await phone.runSync();

  await phone.signIn(server, email);
  await tablet.signIn(server, email);
  await syncAllDevices(devices);

  expect(await getGroup(tablet.database, groupId)).toMatchObject({ name: 'Year 8 PE' });
});

it('downloads every row again into a database that sign-out erased', async () => {
  const { api, email, phone } = await createSyncedDevices(server);
  const expectedRows = await readAllRows(phone.database);
  await phone.database.eraseDatabase();
  await api.signOut();

  await phone.signIn(server, email);
  await phone.runSync();

  expect(await readAllRows(phone.database)).toEqual(expectedRows);
});
