import isEmpty from 'lodash/isEmpty';

import type { Player, Team } from '@/lib/api/types';
import { MAX_PLAYER_NAME_LENGTH, MAX_STRENGTH, MIN_STRENGTH } from '@/lib/limits';

import { buildDeletion, pickChangedFields, type ChangeDraft } from './changes';
import { selectIds, selectJsonRows, selectSingleRow, type SqlConnection } from './connection';
import type { LocalDatabase, UndoAction } from './database';
import { requireRow, selectRowsById } from './rows';
import { MAX_EXTERNAL_ID_LENGTH, parseInteger, parseOptionalText, parseText } from './validation';

/** Comparing two `sortKey` values with `<` gives alphabetical order. */
type PlayerWithSortKey = Player & { sortKey: string };

export type PlayerDraft = Pick<Player, 'name' | 'gender' | 'strength' | 'source'> & Partial<Pick<Player, 'externalId'>>;

export interface PlayerAssignment {
  playerId: string;
  teamId: string | null;
}

export function selectPlayers(connection: SqlConnection, groupId: string): Promise<PlayerWithSortKey[]> {
  return selectJsonRows(
    connection,
    `SELECT iif(
       teamId IS NULL OR teamId IN (SELECT id FROM visibleTeams WHERE groupId = ?1), data, json_set(data, '$.teamId', NULL)
     ) AS data
     FROM players WHERE groupId = ?1 AND deletedAt IS NULL ORDER BY sortKey, "order", id`,
    [groupId],
  );
}

/** Lists players alphabetically. `teamId` is null when the stored team is absent or not visible. */
export function listPlayers(database: LocalDatabase, groupId: string): Promise<PlayerWithSortKey[]> {
  return database.runQuery((connection) => selectPlayers(connection, groupId));
}

function parseName(name: string): string {
  return parseText('name', name, MAX_PLAYER_NAME_LENGTH);
}

function parseStrength(strength: number): number {
  return parseInteger('strength', strength, MIN_STRENGTH, MAX_STRENGTH);
}

export function buildPlayerCreation(
  player: PlayerDraft & Pick<Player, 'id' | 'groupId' | 'order' | 'active'>,
): ChangeDraft {
  return {
    entity: 'player',
    operation: 'create',
    id: player.id,
    fields: {
      groupId: player.groupId,
      name: parseName(player.name),
      gender: player.gender,
      strength: parseStrength(player.strength),
      active: player.active,
      source: player.source,
      externalId: parseOptionalText('externalId', player.externalId, MAX_EXTERNAL_ID_LENGTH),
      teamId: null,
      order: player.order,
      previousTeamKeys: [],
      deletedAt: null,
    },
  };
}

export function buildAssignment(playerId: string, teamId: string | null): ChangeDraft {
  return { entity: 'player', operation: 'update', id: playerId, fields: { teamId } };
}

/** Adds all of `drafts` as active, unassigned players, or none if one is invalid. */
export function addPlayers(database: LocalDatabase, groupId: string, drafts: PlayerDraft[]): Promise<UndoAction> {
  return database.commitChanges(async ({ connection }) => {
    await requireRow(connection, 'group', groupId);
    const { nextOrder } = await selectSingleRow<{ nextOrder: number }>(
      connection,
      'SELECT coalesce(max("order") + 1, 0) AS nextOrder FROM players WHERE groupId = ?',
      [groupId],
    );
    return drafts.map((draft, index) =>
      buildPlayerCreation({ ...draft, id: database.createId(), groupId, order: nextOrder + index, active: true }),
    );
  });
}

export async function updatePlayer(
  database: LocalDatabase,
  id: string,
  { name, gender, strength, active }: Partial<Pick<Player, 'name' | 'gender' | 'strength' | 'active'>>,
): Promise<void> {
  await database.commitChanges(async ({ connection }) => {
    const fields = pickChangedFields(await requireRow(connection, 'player', id), {
      name: name === undefined ? undefined : parseName(name),
      strength: strength === undefined ? undefined : parseStrength(strength),
      gender,
      active,
    });
    return isEmpty(fields) ? [] : [{ entity: 'player', operation: 'update', id, fields }];
  });
}

export function setPlayersActive(database: LocalDatabase, ids: string[], active: boolean): Promise<UndoAction> {
  return database.commitChanges(async ({ connection }) => {
    const playersById = await selectRowsById(connection, 'player', ids);
    return [...playersById.values()]
      .filter((player) => player.active !== active)
      .map(({ id }) => ({ entity: 'player', operation: 'update', id, fields: { active } }));
  });
}

/** Deletes the player and their rules. */
export function deletePlayer(database: LocalDatabase, id: string): Promise<UndoAction> {
  return database.commitChanges(async ({ connection, now }) => {
    const { groupId } = await requireRow(connection, 'player', id);
    const ruleIds = await selectIds(
      connection,
      'SELECT id FROM rules WHERE groupId = ? AND deletedAt IS NULL AND ? IN (playerAId, playerBId)',
      [groupId, id],
    );
    return [buildDeletion('player', id, now), ...ruleIds.map((ruleId) => buildDeletion('rule', ruleId, now))];
  });
}

export function assignPlayers(database: LocalDatabase, assignments: PlayerAssignment[]): Promise<UndoAction> {
  // Changes in a commit share one timestamp, so the server could not order two assignments of one player.
  const teamIdByPlayerId = new Map(assignments.map(({ playerId, teamId }) => [playerId, teamId]));
  return database.commitChanges(async ({ connection }) => {
    const playersById = await selectRowsById(connection, 'player', [...teamIdByPlayerId.keys()]);
    const targetTeams = await selectJsonRows<Team>(
      connection,
      'SELECT data FROM visibleTeams WHERE id IN (SELECT value FROM json_each(?))',
      [JSON.stringify([...teamIdByPlayerId.values()])],
    );
    const teamsById = new Map(targetTeams.map((team) => [team.id, team]));
    return [...playersById.values()].flatMap((player) => {
      const teamId = teamIdByPlayerId.get(player.id) ?? null;
      if (teamId !== null && teamsById.get(teamId)?.groupId !== player.groupId) {
        throw new Error(`teamId must name a team of group ${player.groupId}, received ${teamId}`);
      }
      return teamId === player.teamId ? [] : [buildAssignment(player.id, teamId)];
    });
  });
}
