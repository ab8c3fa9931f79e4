import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';

import type { Player, TeamNameStyle } from '@/lib/api/types';
import { MAX_PREVIOUS_TEAM_KEYS } from '@/lib/limits';
import { getDefaultTeamName, isDefaultTeamName } from '@/lib/teams/teamDefaults';

import { pickChangedFields, type ChangeDraft } from './changes';
import type { LocalDatabase, UndoAction } from './database';
import { buildAssignment, selectPlayers } from './players';
import { requireRow } from './rows';
import {
  buildTeamCreation,
  buildTeamDeletions,
  planNewTeams,
  selectTeams,
  type PlannedTeam,
  type TeamWithPoints,
} from './teams';

const TEAM_KEY_LENGTH = 8;

interface TeamPlanInput {
  groupId: string;
  existingTeams: TeamWithPoints[];
  teamCount: number;
  teamNameStyle: TeamNameStyle;
}

interface TeamPlan {
  /** `teamCount` teams, by order. */
  teams: PlannedTeam[];
  removedTeams: TeamWithPoints[];
}

export interface Lineup {
  /** The members of each of `planTeams`' teams, at the same index. Any other player becomes unassigned. */
  playerIdsByTeam: string[][];
  teamNameStyle: TeamNameStyle;
}

/** Reuses existing teams in order, so that colours, custom names and points survive. Default names follow the style. */
export function planTeams({ groupId, existingTeams, teamCount, teamNameStyle }: TeamPlanInput): TeamPlan {
  const sortedTeams = sortBy(existingTeams, 'order');
  const reusedTeams = sortedTeams.slice(0, teamCount).map(({ id, name, colour, order }) => ({
    id,
    name: isDefaultTeamName(name, order) ? getDefaultTeamName(order, teamNameStyle) : name,
    colour,
    order,
  }));
  const newTeams = planNewTeams(groupId, reusedTeams, teamCount, teamNameStyle);
  return { teams: sortBy([...reusedTeams, ...newTeams], 'order'), removedTeams: sortedTeams.slice(teamCount) };
}

/**
 * Replaces the group's teams and assignments. It writes `teamId` for every player and `deletedAt` for every team that
 * it uses, changed or not, so that the later of two concurrent line-ups decides every assignment.
 */
export function applyLineup(
  database: LocalDatabase,
  groupId: string,
  { playerIdsByTeam, teamNameStyle }: Lineup,
): Promise<UndoAction> {
  return database.commitChanges(async ({ connection, now }) => {
    await requireRow(connection, 'group', groupId);
    const players = await selectPlayers(connection, groupId);
    const existingTeams = await selectTeams(connection, groupId);
    const plan = planTeams({ groupId, existingTeams, teamCount: playerIdsByTeam.length, teamNameStyle });

    const teamChanges = plan.teams.map((team): ChangeDraft => {
      const existingTeam = existingTeams.find(({ id }) => id === team.id);
      if (!existingTeam) return buildTeamCreation(groupId, team);
      const fields = { ...pickChangedFields(existingTeam, { name: team.name }), deletedAt: null };
      return { entity: 'team', operation: 'update', id: team.id, fields };
    });
    const teamIdByPlayerId = new Map(
      plan.teams.flatMap((team, index) => playerIdsByTeam[index].map((playerId) => [playerId, team.id])),
    );
    const removedTeamIds = plan.removedTeams.map((team) => team.id);

    return [
      { entity: 'group', operation: 'update', id: groupId, fields: { teamNameStyle } },
      ...teamChanges,
      ...buildReassignments(database, players, teamIdByPlayerId),
      ...(await buildTeamDeletions(connection, removedTeamIds, now)),
    ];
  });
}

/** Unassigns every player. The teams and their points stay. */
export function clearAssignments(database: LocalDatabase, groupId: string): Promise<UndoAction> {
  return database.commitChanges(async ({ connection }) =>
    buildReassignments(database, await selectPlayers(connection, groupId), new Map()),
  );
}

/** Assigns every player, and records the outgoing line-up: the members of each team receive one shared key. */
function buildReassignments(
  database: LocalDatabase,
  players: Player[],
  teamIdByPlayerId: Map<string, string>,
): ChangeDraft[] {
  const getTeamKey = memoize((_teamId: string) => database.createId().slice(-TEAM_KEY_LENGTH));
  return players.map((player) => {
    const teamId = teamIdByPlayerId.get(player.id) ?? null;
    if (player.teamId === null) return buildAssignment(player.id, teamId);
    const previousTeamKeys = [...player.previousTeamKeys, getTeamKey(player.teamId)].slice(-MAX_PREVIOUS_TEAM_KEYS);
    return { entity: 'player', operation: 'update', id: player.id, fields: { teamId, previousTeamKeys } };
  });
}
