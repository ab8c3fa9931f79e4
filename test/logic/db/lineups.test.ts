import omit from 'lodash/omit';

import type { LocalDatabase } from '@/lib/db/database';
import { getGroup } from '@/lib/db/groups';
import { applyLineup, clearAssignments, planTeams, type Lineup } from '@/lib/db/lineups';
import { listPlayers } from '@/lib/db/players';
import { addPoints } from '@/lib/db/pointEntries';
import { deleteTeam, listTeams, updateTeam } from '@/lib/db/teams';

import { openSeededDatabase } from './builders';

function buildLineup(playerIdsByTeam: string[][], teamNameStyle: Lineup['teamNameStyle'] = 'colours') {
  return { playerIdsByTeam, teamNameStyle };
}

async function readGroupContent(database: LocalDatabase, groupId: string) {
  const rows = await Promise.all([
    getGroup(database, groupId),
    listPlayers(database, groupId),
    listTeams(database, groupId),
  ]);
  return rows.flat().map((row) => omit(row, 'updatedAt', 'lastChangedAt'));
}

describe('planTeams', () => {
  it('renames only the teams that have default names', async () => {
    const { database, groupId, teamIds } = await openSeededDatabase();
    await updateTeam(database, teamIds[0], { name: 'Lions' });
    const existingTeams = await listTeams(database, groupId);

    const { teams } = planTeams({ groupId, existingTeams, teamCount: 3, teamNameStyle: 'numbers' });

    expect(teams.map((team) => team.name)).toEqual(['Lions', 'Team 2', 'Team 3']);
  });

  it.each([
    { teamCount: 1, names: ['Blue'], removedNames: ['Green'] },
    { teamCount: 2, names: ['Blue', 'Green'], removedNames: [] },
    { teamCount: 4, names: ['Red', 'Blue', 'Green', 'Yellow'], removedNames: [] },
  ])('plans $names from Blue and Green', async ({ teamCount, names, removedNames }) => {
    const { database, groupId, teamIds } = await openSeededDatabase({ teamCount: 3 });
    await deleteTeam(database, teamIds[0]);
    const existingTeams = await listTeams(database, groupId);

    const plan = planTeams({ groupId, existingTeams, teamCount, teamNameStyle: 'colours' });

    expect(plan.teams.map((team) => team.name)).toEqual(names);
    expect(plan.removedTeams.map((team) => team.name)).toEqual(removedNames);
  });
});

describe('applyLineup', () => {
  it('assigns the listed players and unassigns the others', async () => {
    const { database, groupId, playerIds, teamIds } = await openSeededDatabase();
    await applyLineup(database, groupId, buildLineup([playerIds, []]));

    await applyLineup(database, groupId, buildLineup([[playerIds[1]], [playerIds[0]]]));

    expect((await listPlayers(database, groupId)).map((player) => player.teamId)).toEqual([
      teamIds[1],
      teamIds[0],
      null,
    ]);
  });

  it('keeps the points of a reused team and removes a surplus team', async () => {
    const { database, groupId, playerIds, teamIds } = await openSeededDatabase();
    await addPoints(database, teamIds[0], 5, null);
    await addPoints(database, teamIds[1], 7, null);

    await applyLineup(database, groupId, buildLineup([playerIds]));

    expect(await listTeams(database, groupId)).toMatchObject([{ id: teamIds[0], points: 5 }]);
  });

  it.each([1, 3])('restores everything when a line-up of %i teams is undone', async (teamCount) => {
    const { database, groupId, playerIds, teamIds } = await openSeededDatabase();
    await applyLineup(database, groupId, buildLineup([[], playerIds]));
    await addPoints(database, teamIds[1], 7, null);
    const expectedContent = await readGroupContent(database, groupId);
    const playerIdsByTeam = playerIds.slice(0, teamCount).map((id) => [id]);

    const undo = await applyLineup(database, groupId, buildLineup(playerIdsByTeam, 'numbers'));
    await undo();

    expect(await readGroupContent(database, groupId)).toEqual(expectedContent);
  });

  it('keeps a new team that was given points, under the same name, when the line-up is undone', async () => {
    const { database, groupId, playerIds, teamIds } = await openSeededDatabase({ teamCount: 1 });
    await updateTeam(database, teamIds[0], { name: 'Lions' });
    await deleteTeam(database, teamIds[0]);
    const undo = await applyLineup(database, groupId, buildLineup([playerIds]));
    await addPoints(database, teamIds[0], 5, null);

    await undo();

    expect(await listTeams(database, groupId)).toMatchObject([{ name: 'Red', points: 5 }]);
  });

  it('keeps the last 8 team keys, oldest first', async () => {
    const { database, groupId, playerIds } = await openSeededDatabase();
    for (let index = 0; index < 9; index++) await applyLineup(database, groupId, buildLineup([playerIds]));
    const [{ previousTeamKeys }] = await listPlayers(database, groupId);

    await applyLineup(database, groupId, buildLineup([playerIds]));

    const [player] = await listPlayers(database, groupId);
    expect(player.previousTeamKeys).toHaveLength(8);
    expect(player.previousTeamKeys.slice(0, 7)).toEqual(previousTeamKeys.slice(1));
  });
});

describe('clearAssignments', () => {
  it('unassigns everyone and gives only former team-mates the same key', async () => {
    const { database, groupId, playerIds } = await openSeededDatabase({ playerNames: ['Ada', 'Ben', 'Cy', 'Di'] });
    await applyLineup(database, groupId, buildLineup([playerIds.slice(0, 2), [playerIds[2]]]));

    await clearAssignments(database, groupId);

    const [ada, ben, cy, di] = await listPlayers(database, groupId);
    expect(ada).toMatchObject({ teamId: null, previousTeamKeys: [expect.any(String)] });
    expect(ben.previousTeamKeys).toEqual(ada.previousTeamKeys);
    expect(cy.previousTeamKeys).not.toEqual(ada.previousTeamKeys);
    expect(di.previousTeamKeys).toEqual([]);
  });
});
