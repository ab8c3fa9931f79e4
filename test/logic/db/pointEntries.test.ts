import { addPoints, listPointEntries, resetPoints, undoLastEntry } from '@/lib/db/pointEntries';
import { listTeams } from '@/lib/db/teams';

import { openSeededDatabase, openTestDatabase, seedGroup } from './builders';

it('records 20 entries for 20 concurrent calls', async () => {
  const { database, teamIds } = await openSeededDatabase();

  await Promise.all(Array.from({ length: 20 }, () => addPoints(database, teamIds[0], 1, null)));

  expect(await listPointEntries(database, teamIds[0], 50)).toHaveLength(20);
});

it('includes the entries beyond the limit in the running totals', async () => {
  const { database, teamIds } = await openSeededDatabase();
  await addPoints(database, teamIds[0], 10, null);
  await addPoints(database, teamIds[0], -3, '  ');
  await addPoints(database, teamIds[0], 1, ' Fair  play ');

  expect(await listPointEntries(database, teamIds[0], 2)).toMatchObject([
    { delta: 1, reason: 'Fair play', runningTotal: 8 },
    { delta: -3, reason: null, runningTotal: 7 },
  ]);
});

it.each([0, -1000])('keeps entries in order when the clock moves %i ms between them', async (stepMs) => {
  let time = Date.parse('2027-01-09T10:00:00Z');
  const database = await openTestDatabase(() => (time += stepMs));
  const { teamIds } = await seedGroup(database);

  for (const delta of [1, 2, 3, 4, 5]) await addPoints(database, teamIds[0], delta, null);

  expect((await listPointEntries(database, teamIds[0], 10)).map((entry) => entry.delta)).toEqual([5, 4, 3, 2, 1]);
});

it('removes the two newest entries for two concurrent undos', async () => {
  const { database, teamIds } = await openSeededDatabase();
  for (const delta of [1, 2, 3]) await addPoints(database, teamIds[0], delta, null);

  await Promise.all([undoLastEntry(database, teamIds[0]), undoLastEntry(database, teamIds[0])]);

  expect(await listPointEntries(database, teamIds[0], 10)).toMatchObject([{ delta: 1 }]);
});

it("resets every team's points", async () => {
  const { database, groupId, teamIds } = await openSeededDatabase();
  for (const teamId of teamIds) await addPoints(database, teamId, 5, null);

  await resetPoints(database, groupId);

  expect(await listTeams(database, groupId)).toMatchObject([{ points: 0 }, { points: 0 }]);
});

it('restores only the entries that a reset deleted on undo', async () => {
  const { database, groupId, teamIds } = await openSeededDatabase();
  await addPoints(database, teamIds[0], 5, null);
  await addPoints(database, teamIds[1], 7, null);
  await addPoints(database, teamIds[1], 100, null);
  await undoLastEntry(database, teamIds[1]);

  const undo = await resetPoints(database, groupId);
  await undo();

  expect(await listTeams(database, groupId)).toMatchObject([{ points: 5 }, { points: 7 }]);
});

it.each([
  [0, null],
  [1000, null],
  [-1000, null],
  [NaN, null],
  [1, 'x'.repeat(81)],
])('refuses delta %d with reason %j', async (delta, reason) => {
  const { database, teamIds } = await openSeededDatabase();

  await expect(addPoints(database, teamIds[0], delta, reason)).rejects.toThrow(RangeError);
});
