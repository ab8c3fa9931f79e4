import {
  createGroup,
  deleteGroup,
  duplicateGroup,
  getGroup,
  listDeletedGroups,
  listGroups,
  purgeGroup,
  renameGroup,
  restoreGroup,
} from '@/lib/db/groups';
import { assignPlayers, deletePlayer, listPlayers } from '@/lib/db/players';
import { addPoints } from '@/lib/db/pointEntries';
import { listRules, setRules } from '@/lib/db/rules';
import { listTeams, updateTeam } from '@/lib/db/teams';

import { openSeededDatabase, openTestDatabase } from './builders';

type Fixture = Awaited<ReturnType<typeof openSeededDatabase>>;

it('counts live players and teams', async () => {
  const { database, playerIds } = await openSeededDatabase();
  await deletePlayer(database, playerIds[0]);

  expect(await listGroups(database)).toMatchObject([
    { name: 'Year 7 PE', playerCount: 2, teamCount: 2, teamColours: ['#F85454', '#60A5FA'] },
  ]);
});

it.each<[string, (fixture: Fixture) => Promise<unknown>]>([
  ['its name', ({ database, groupId }) => renameGroup(database, groupId, 'Year 8 PE')],
  ['a player', ({ database, playerIds }) => deletePlayer(database, playerIds[0])],
  ['a team', ({ database, teamIds }) => updateTeam(database, teamIds[0], { name: 'Lions' })],
  ['a rule', ({ database, groupId, playerIds }) => setRules(database, groupId, playerIds, 'apart')],
  ['its points', ({ database, teamIds }) => addPoints(database, teamIds[1], 1, null)],
])('lists a group first after a change to %s', async (_description, edit) => {
  const fixture = await openSeededDatabase();
  const newerGroupId = await createGroup(fixture.database, 'Quiz night');

  await edit(fixture);

  expect(await listGroups(fixture.database)).toMatchObject([{ id: fixture.groupId }, { id: newerGroupId }]);
});

it.each([
  ['  Year\t7\u0000 PE ', 'Year 7 PE'],
  [`'); DROP TABLE groups; -- "\\`, `'); DROP TABLE groups; -- "\\`],
  ['😀'.repeat(60), '😀'.repeat(60)],
])('stores the name %j as %j', async (name, expectedName) => {
  const database = await openTestDatabase();

  const id = await createGroup(database, name);

  expect(await getGroup(database, id)).toMatchObject({ name: expectedName });
});

it.each(['', ' \u200B ', 'x'.repeat(61)])('refuses the name %j', async (name) => {
  await expect(createGroup(await openTestDatabase(), name)).rejects.toThrow('name length must be');
});

it('moves a deleted group to the recycle bin', async () => {
  const { database, groupId } = await openSeededDatabase();

  await deleteGroup(database, groupId);

  expect(await getGroup(database, groupId)).toBeNull();
  expect(await listDeletedGroups(database)).toMatchObject([{ id: groupId, playerCount: 3, purgeAt: null }]);
});

it('restores a group with its players, teams and points', async () => {
  const { database, groupId, teamIds } = await openSeededDatabase();
  await addPoints(database, teamIds[0], 5, null);
  await deleteGroup(database, groupId);

  await restoreGroup(database, groupId);

  expect(await listGroups(database)).toMatchObject([{ playerCount: 3 }]);
  expect(await listTeams(database, groupId)).toMatchObject([{ points: 5 }, { points: 0 }]);
});

it('lists a purged group nowhere, even if its deletion is then undone', async () => {
  const { database, groupId } = await openSeededDatabase();
  const undo = await deleteGroup(database, groupId);

  await purgeGroup(database, groupId);
  expect(await listDeletedGroups(database)).toEqual([]);

  await undo();
  expect(await listGroups(database)).toEqual([]);
});

it('refuses to purge a group that is not deleted', async () => {
  const { database, groupId } = await openSeededDatabase();

  await expect(purgeGroup(database, groupId)).rejects.toThrow('must be deleted');
});

it('duplicates players and rules, without teams', async () => {
  const { database, groupId, playerIds, teamIds } = await openSeededDatabase();
  await setRules(database, groupId, playerIds.slice(0, 2), 'apart');
  await assignPlayers(database, [{ playerId: playerIds[0], teamId: teamIds[0] }]);

  const copyId = await duplicateGroup(database, groupId, 'Houses');

  const [ada, ben] = await listPlayers(database, copyId);
  const [playerAId, playerBId] = [ada.id, ben.id].sort();
  expect(await listGroups(database)).toMatchObject([
    { name: 'Houses', playerCount: 3, teamCount: 0 },
    { name: 'Year 7 PE', playerCount: 3, teamCount: 2 },
  ]);
  expect(await listRules(database, copyId)).toMatchObject([{ playerAId, playerBId, kind: 'apart' }]);
});
