import { ApiError } from '@/lib/api/ApiError';
import type { Change, RejectedChange } from '@/lib/api/types';
import { createGroup, listGroups, renameGroup } from '@/lib/db/groups';
import { setPlayersActive } from '@/lib/db/players';

import { buildPage, buildServerGroup, createTestEngine } from './builders';
import { listOutbox, seedGroup } from '../db/builders';

function rejectAllChanges(code: RejectedChange['code'], row: RejectedChange['row']) {
  return async (changes: Change[]) => ({
    rejectedChanges: changes.map(({ changeId }) => ({ changeId, code, row })),
    serverTime: Date.now(),
  });
}

it("pushes a large outbox in order, in batches within the server's limits", async () => {
  const { database, api, engine } = await createTestEngine();
  const { playerIds } = await seedGroup(database, { playerNames: Array(2500).fill('😀'.repeat(80)) });
  await setPlayersActive(database, playerIds, false);
  const expectedChanges = await listOutbox(database);

  await engine.syncNow();

  const batches = api.pushChanges.mock.calls.map(([changes]) => changes);
  expect(batches.flat()).toEqual(expectedChanges);
  expect(Math.max(...batches.map((batch) => batch.length))).toBe(1000);
  expect(Math.max(...batches.map((batch) => new Blob([JSON.stringify(batch)]).size))).toBeLessThan(260_000);
});

it('keeps an edit made during a push in the outbox', async () => {
  const { database, api, engine } = await createTestEngine();
  const groupId = await createGroup(database, 'Year 7 PE');
  api.pushChanges.mockImplementationOnce(async () => {
    await renameGroup(database, groupId, 'Year 8 PE');
    return { rejectedChanges: [], serverTime: Date.now() };
  });

  await engine.syncNow();

  expect(await listOutbox(database)).toMatchObject([{ fields: { name: 'Year 8 PE' } }]);
});

it("rolls a rejected update back to the server's row", async () => {
  const { database, api, engine } = await createTestEngine();
  const group = buildServerGroup();
  api.pullChanges.mockResolvedValueOnce(buildPage({ groups: [group] }));
  await engine.syncNow();
  await renameGroup(database, group.id, 'Local name');
  api.pushChanges.mockImplementationOnce(rejectAllChanges('invalidChange', group));

  await engine.syncNow();

  expect(await listGroups(database)).toMatchObject([{ name: 'Server name' }]);
  expect(await listOutbox(database)).toEqual([]);
});

it('removes the rows that the server does not have, and names them in one notice', async () => {
  const { database, api, engine, notices } = await createTestEngine();
  await seedGroup(database, { playerNames: ['Ada'], teamCount: 0 });
  api.pushChanges.mockImplementationOnce(rejectAllChanges('parentNotFound', null));

  await engine.syncNow();

  expect(await listGroups(database)).toEqual([]);
  expect(notices).toEqual([{ kind: 'changesRejected', changeCount: 2, names: ['Year 7 PE', 'Ada'] }]);
});

it('keeps the outbox and still pulls when a push is refused as a whole', async () => {
  const { database, api, engine, statuses } = await createTestEngine();
  await createGroup(database, 'Year 7 PE');
  api.pushChanges.mockRejectedValue(new ApiError('bodyTooLarge', { status: 413 }));
  api.pullChanges.mockResolvedValueOnce(buildPage({ groups: [buildServerGroup()] }));

  await engine.syncNow();

  expect(statuses.at(-1)).toMatchObject({ state: 'failed', pendingCount: 1 });
  expect(await listGroups(database)).toHaveLength(2);
});
