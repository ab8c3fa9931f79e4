import { v5 } from 'uuid';

import { assignPlayers, buildAssignment, listPlayers } from '@/lib/db/players';
import { addPoints, resetPoints, undoLastEntry } from '@/lib/db/pointEntries';
import { addTeam, deleteTeam, listTeams, updateTeam } from '@/lib/db/teams';

import { openSeededDatabase } from './builders';

it('adds two teams, with ids derived from their order, for two concurrent calls', async () => {
  const { database, groupId } = await openSeededDatabase({ teamCount: 0 });

  await Promise.all([addTeam(database, groupId), addTeam(database, groupId)]);

  expect(await listTeams(database, groupId)).toMatchObject([
    { id: v5('0', groupId), name: 'Red', points: 0 },
    { id: v5('1', groupId), name: 'Blue', points: 0 },
  ]);
});

it('refuses the 101st team', async () => {
  const { database, groupId } = await openSeededDatabase({ teamCount: 100 });

  await expect(addTeam(database, groupId)).rejects.toThrow('received 101');
});

it("reuses a deleted team's order without its name, points or members", async () => {
  const { database, groupId, playerIds, teamIds } = await openSeededDatabase({ playerNames: ['Ada'] });
  await updateTeam(database, teamIds[0], { name: 'Lions' });
  await addPoints(database, teamIds[0], 5, null);
  await deleteTeam(database, teamIds[0]);
  // As another device would, before it has learnt of the deletion.
  await database.commitChanges(() => [buildAssignment(playerIds[0], teamIds[0])]);

  await addTeam(database, groupId);

  expect(await listTeams(database, groupId)).toMatchObject([{ name: 'Red', points: 0 }, { name: 'Blue' }]);
  expect(await listPlayers(database, groupId)).toMatchObject([{ teamId: null }]);
});

it('refuses to move a player to a deleted team', async () => {
  const { database, playerIds, teamIds } = await openSeededDatabase();
  await deleteTeam(database, teamIds[0]);

  await expect(assignPlayers(database, [{ playerId: playerIds[0], teamId: teamIds[0] }])).rejects.toThrow('teamId');
});

it('deletes a team that has points', async () => {
  const { database, groupId, teamIds } = await openSeededDatabase({ teamCount: 1 });
  await addPoints(database, teamIds[0], 5, null);

  await deleteTeam(database, teamIds[0]);

  expect(await listTeams(database, groupId)).toEqual([]);
});

it('restores a deleted team with its members and points on undo', async () => {
  const { database, groupId, playerIds, teamIds } = await openSeededDatabase({ playerNames: ['Ada'], teamCount: 1 });
  await assignPlayers(database, [{ playerId: playerIds[0], teamId: teamIds[0] }]);
  await addPoints(database, teamIds[0], 5, null);

  const undo = await deleteTeam(database, teamIds[0]);
  await undo();

  expect(await listTeams(database, groupId)).toMatchObject([{ points: 5, deletedAt: null }]);
  expect(await listPlayers(database, groupId)).toMatchObject([{ teamId: teamIds[0] }]);
});

describe('a deleted team that is visible because it has points', () => {
  async function openDatabaseWithDeletedTeam() {
    const { database, groupId, teamIds } = await openSeededDatabase({ teamCount: 1 });
    await deleteTeam(database, teamIds[0]);
    await addPoints(database, teamIds[0], 5, null);
    return { database, groupId, teamId: teamIds[0] };
  }

  it('stays when the points are reset', async () => {
    const { database, groupId, teamId } = await openDatabaseWithDeletedTeam();

    await resetPoints(database, groupId);

    expect(await listTeams(database, groupId)).toMatchObject([{ id: teamId, points: 0 }]);
  });

  it('stays when its only entry is undone', async () => {
    const { database, groupId, teamId } = await openDatabaseWithDeletedTeam();

    await undoLastEntry(database, teamId);

    expect(await listTeams(database, groupId)).toMatchObject([{ id: teamId, points: 0 }]);
  });
});

it.each([{ name: 'x'.repeat(41) }, { colour: 'red' }, { colour: '#FFF' }])('refuses the update %j', async (fields) => {
  const { database, teamIds } = await openSeededDatabase();

  await expect(updateTeam(database, teamIds[0], fields)).rejects.toThrow(RangeError);
});
