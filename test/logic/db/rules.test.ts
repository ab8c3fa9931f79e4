import { randomUUID } from 'node:crypto';

import { buildDeletion } from '@/lib/db/changes';
import { deleteRule, listRules, setRules } from '@/lib/db/rules';

import { openSeededDatabase, seedGroup } from './builders';

it('adds a rule for every pair', async () => {
  const { database, groupId, playerIds } = await openSeededDatabase({ playerNames: ['Ada', 'Ben', 'Cy', 'Di'] });

  await setRules(database, groupId, playerIds, 'together');

  expect(await listRules(database, groupId)).toHaveLength(6);
});

it('switches the rule of a pair given in the other order, and back on undo', async () => {
  const { database, groupId, playerIds } = await openSeededDatabase();
  await setRules(database, groupId, [playerIds[0], playerIds[1]], 'apart');

  const undo = await setRules(database, groupId, [playerIds[1], playerIds[0]], 'together');
  expect(await listRules(database, groupId)).toMatchObject([{ kind: 'together' }]);

  await undo();
  expect(await listRules(database, groupId)).toMatchObject([{ kind: 'apart' }]);
});

it('deletes only the given rule', async () => {
  const { database, groupId, playerIds } = await openSeededDatabase();
  await setRules(database, groupId, playerIds, 'apart');
  const [firstRule, ...otherRules] = await listRules(database, groupId);

  await deleteRule(database, firstRule.id);

  expect(await listRules(database, groupId)).toEqual(otherRules);
});

it('ignores a live rule whose player is deleted', async () => {
  const { database, groupId, playerIds } = await openSeededDatabase();
  await setRules(database, groupId, playerIds.slice(0, 2), 'apart');

  await database.commitChanges(({ now }) => [buildDeletion('player', playerIds[0], now)]);

  expect(await listRules(database, groupId)).toEqual([]);
});

it.each([1, 101])('refuses %i distinct players', async (playerCount) => {
  const { database, groupId } = await openSeededDatabase();
  const playerIds = Array.from({ length: playerCount }, () => randomUUID());

  await expect(setRules(database, groupId, [...playerIds, ...playerIds], 'apart')).rejects.toThrow(RangeError);
});

it("refuses another group's player", async () => {
  const { database, groupId, playerIds } = await openSeededDatabase();
  const [foreignId] = (await seedGroup(database, { name: 'Quiz night' })).playerIds;

  await expect(setRules(database, groupId, [playerIds[0], foreignId], 'apart')).rejects.toThrow(foreignId);
});
