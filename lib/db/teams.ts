import difference from 'lodash/difference';
import isEmpty from 'lodash/isEmpty';
import range from 'lodash/range';
import { v5 } from 'uuid';

import type { Team, TeamNameStyle } from '@/lib/api/types';
import { MAX_TEAM_COUNT, MAX_TEAM_NAME_LENGTH } from '@/lib/limits';
import { getDefaultTeamColour, getDefaultTeamName } from '@/lib/teams/teamDefaults';

import { buildDeletion, pickChangedFields, type ChangeDraft } from './changes';
import { selectIds, selectJsonRows, type SqlConnection } from './connection';
import type { LocalDatabase, UndoAction } from './database';
import { buildAssignment } from './players';
import { buildEntryDeletions } from './pointEntries';
import { requireRow } from './rows';
import { parseColour, parseInteger, parseText } from './validation';

export type TeamWithPoints = Team & { points: number; hasEntries: boolean };

export type PlannedTeam = Pick<Team, 'id' | 'name' | 'colour' | 'order'>;

export function selectTeams(connection: SqlConnection, groupId: string): Promise<TeamWithPoints[]> {
  return selectJsonRows(
    connection,
    `SELECT (
       SELECT json_set(
         visibleTeams.data, '$.points', coalesce(sum(delta), 0), '$.hasEntries', json(iif(count(*), 'true', 'false'))
       ) FROM pointEntries WHERE teamId = visibleTeams.id AND deletedAt IS NULL
     ) AS data
     FROM visibleTeams WHERE groupId = ? ORDER BY "order"`,
    [groupId],
  );
}

export function listTeams(database: LocalDatabase, groupId: string): Promise<TeamWithPoints[]> {
  return database.runQuery((connection) => selectTeams(connection, groupId));
}

/** Returns the default teams, at the lowest free orders, that bring `existingTeams` up to `teamCount`. */
export function planNewTeams(
  groupId: string,
  existingTeams: PlannedTeam[],
  teamCount: number,
  teamNameStyle: TeamNameStyle,
): PlannedTeam[] {
  const newTeamCount = parseInteger('teamCount', teamCount, 0, MAX_TEAM_COUNT) - existingTeams.length;
  const usedOrders = existingTeams.map((team) => team.order);
  return difference(range(MAX_TEAM_COUNT), usedOrders)
    .slice(0, newTeamCount)
    .map((order) => ({
      // Two devices that add a team at the same order while offline create the same row.
      id: v5(String(order), groupId),
      name: getDefaultTeamName(order, teamNameStyle),
      colour: getDefaultTeamColour(order),
      order,
    }));
}

export function buildTeamCreation(groupId: string, { id, name, colour, order }: PlannedTeam): ChangeDraft {
  return { entity: 'team', operation: 'create', id, fields: { groupId, name, colour, order, deletedAt: null } };
}

/** Deletes the teams, and the point entries of theirs that this device has seen. */
export async function buildTeamDeletions(
  connection: SqlConnection,
  teamIds: string[],
  now: string,
): Promise<ChangeDraft[]> {
  const entryDeletions = await buildEntryDeletions(connection, teamIds, now);
  return [...teamIds.map((id) => buildDeletion('team', id, now)), ...entryDeletions];
}

async function buildUnassignments(connection: SqlConnection, groupId: string, teamId: string): Promise<ChangeDraft[]> {
  const playerIds = await selectIds(
    connection,
    'SELECT id FROM players WHERE groupId = ? AND deletedAt IS NULL AND teamId = ?',
    [groupId, teamId],
  );
  return playerIds.map((playerId) => buildAssignment(playerId, null));
}

/** Adds an empty team at the lowest free order and returns its id. Throws if the group has `MAX_TEAM_COUNT` teams. */
export async function addTeam(database: LocalDatabase, groupId: string): Promise<string> {
  let team!: PlannedTeam;
  await database.commitChanges(async ({ connection }) => {
    const { teamNameStyle } = await requireRow(connection, 'group', groupId);
    const teams = await selectTeams(connection, groupId);
    [team] = planNewTeams(groupId, teams, teams.length + 1, teamNameStyle);
    // The id may be a deleted team's, to which another device assigned players while offline.
    return [buildTeamCreation(groupId, team), ...(await buildUnassignments(connection, groupId, team.id))];
  });
  return team.id;
}

export async function updateTeam(
  database: LocalDatabase,
  id: string,
  { name, colour }: Partial<Pick<Team, 'name' | 'colour'>>,
): Promise<void> {
  await database.commitChanges(async ({ connection }) => {
    const fields = pickChangedFields(await requireRow(connection, 'team', id), {
      name: name === undefined ? undefined : parseText('name', name, MAX_TEAM_NAME_LENGTH),
      colour: colour === undefined ? undefined : parseColour(colour),
    });
    return isEmpty(fields) ? [] : [{ entity: 'team', operation: 'update', id, fields }];
  });
}

/** Deletes the team and its points, and unassigns its players. */
export function deleteTeam(database: LocalDatabase, id: string): Promise<UndoAction> {
  return database.commitChanges(async ({ connection, now }) => {
    const { groupId } = await requireRow(connection, 'team', id);
    const unassignments = await buildUnassignments(connection, groupId, id);
    return [...unassignments, ...(await buildTeamDeletions(connection, [id], now))];
  });
}
