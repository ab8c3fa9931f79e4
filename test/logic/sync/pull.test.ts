import { ApiError } from '@/lib/api/ApiError';
import { createGroup, getGroup, renameGroup } from '@/lib/db/groups';
import { addPoints } from '@/lib/db/pointEntries';
import { selectRowsById } from '@/lib/db/rows';

import { buildPage, buildServerGroup, buildServerPointEntry, createTestEngine } from './builders';
import { listOutbox, seedGroup } from '../db/builders';

it('reports the progress of the first pull', async () => {
  const { api, engine, statuses } = await createTestEngine();
  api.pullChanges
    .mockResolvedValueOnce(buildPage({ groups: [buildServerGroup(), buildServerGroup()], hasMore: true }))
    .mockResolvedValueOnce(buildPage({ groups: [buildServerGroup()] }));

  await engine.syncNow();

  expect(statuses).toContainEqual({
    state: 'syncing',
    pendingCount: 0,
    hasCompletedFirstPull: false,
    downloadedRowCount: 2,
  });
  expect(statuses.at(-1)).toEqual({
    state: 'synced',
    pendingCount: 0,
    hasCompletedFirstPull: true,
    downloadedRowCount: 3,
  });
});

it('resumes an interrupted pull after the last stored page', async () => {
  const { api, engine } = await createTestEngine();
  api.pullChanges
    .mockResolvedValueOnce(buildPage({ cursor: '7', hasMore: true }))
    .mockRejectedValueOnce(new ApiError('network'));

  await engine.syncNow();
  await engine.syncNow();

  expect(api.pullChanges.mock.calls).toEqual([[null], ['7'], ['7']]);
});

it('applies an edit made during a pull on top of the pulled row', async () => {
  const { database, api, engine } = await createTestEngine();
  const id = await createGroup(database, 'Year 7 PE');
  api.pullChanges.mockImplementationOnce(async () => {
    await renameGroup(database, id, 'Local name');
    return buildPage({ groups: [buildServerGroup({ id, teamNameStyle: 'numbers' })] });
  });

  await engine.syncNow();

  expect(await getGroup(database, id)).toMatchObject({ name: 'Local name', teamNameStyle: 'numbers' });
});

it('notifies listeners of a pulled row only if it differs from the stored one', async () => {
  const { database, api, engine } = await createTestEngine();
  const listener = jest.fn();
  database.subscribe(listener);
  api.pullChanges.mockResolvedValue(buildPage({ groups: [buildServerGroup()] }));

  await engine.syncNow();
  await engine.syncNow();

  expect(listener.mock.calls).toEqual([[{ entities: new Set(['group']), origin: 'remote' }]]);
});

it("discards only a purged group's pending changes", async () => {
  const { database, api, engine } = await createTestEngine();
  const { groupId, teamIds } = await seedGroup(database);
  api.pullChanges.mockImplementationOnce(async () => {
    await addPoints(database, teamIds[0], 1, null);
    await createGroup(database, 'Quiz night');
    return buildPage({ purgedGroupIds: [groupId] });
  });

  await engine.syncNow();

  expect(await listOutbox(database)).toMatchObject([{ fields: { name: 'Quiz night' } }]);
});

it.each([
  { position: 'the last', hasMore: false },
  { position: 'a middle', hasMore: true },
])('removes a pulled entry whose team never arrives when $position page reports a purge', async ({ hasMore }) => {
  const { database, api, engine } = await createTestEngine();
  const entry = buildServerPointEntry();
  api.pullChanges
    .mockResolvedValueOnce(buildPage({ pointEntries: [entry], hasMore: true }))
    .mockResolvedValueOnce(buildPage({ purgedGroupIds: [buildServerGroup().id], cursor: '2', hasMore }))
    .mockResolvedValueOnce(buildPage({ groups: [buildServerGroup()], cursor: '3' }));

  await engine.syncNow();

  expect(await database.runQuery((connection) => selectRowsById(connection, 'pointEntry', [entry.id]))).toEqual(
    new Map(),
  );
});

it.each([
  { condition: 'the device clock is ahead', serverTime: 1000, maxTimestamp: 0, latencyMs: 0, expected: 1000 },
  { condition: 'the device clock is behind', serverTime: 9000, maxTimestamp: 0, latencyMs: 0, expected: 9000 },
  { condition: 'a pulled change is ahead', serverTime: 5000, maxTimestamp: 8000, latencyMs: 0, expected: 8001 },
  { condition: 'the reply was slow', serverTime: 5000, maxTimestamp: 0, latencyMs: 9000, expected: 14_000 },
])('stamps the next edit $expected when $condition', async ({ serverTime, maxTimestamp, latencyMs, expected }) => {
  let deviceTime = 5000;
  const { database, api, engine } = await createTestEngine(() => deviceTime);
  api.pullChanges.mockImplementationOnce(async () => {
    deviceTime += latencyMs;
    return buildPage({ serverTime, maxTimestamp });
  });
  await engine.syncNow();

  await createGroup(database, 'Year 7 PE');

  expect(await listOutbox(database)).toMatchObject([{ timestamp: expected }]);
});
