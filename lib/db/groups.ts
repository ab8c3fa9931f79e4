import memoize from 'lodash/memoize';

import type { Group, TeamNameStyle } from '@/lib/api/types';
import { MAX_GROUP_NAME_LENGTH } from '@/lib/limits';

import { buildDeletion, buildRestoration, type ChangeDraft } from './changes';
import { selectJsonRows } from './connection';
import type { LocalDatabase, UndoAction } from './database';
import { buildPlayerCreation, selectPlayers } from './players';
import { requireRow } from './rows';
import { buildRuleCreation, selectRules } from './rules';
import { parseText } from './validation';

export type GroupSummary = Group & {
  playerCount: number;
  teamCount: number;
  teamColours: string[];
  /** The newest change, on any device, to the group or its players, teams, rules and points. */
  lastChangedAt: string;
};

const GROUPS_WITH_LAST_CHANGE = `
  SELECT *, max(
    updatedAt,
    coalesce((SELECT max(updatedAt) FROM players WHERE groupId = groups.id), ''),
    coalesce((SELECT max(updatedAt) FROM rules WHERE groupId = groups.id), ''),
    coalesce((SELECT max(updatedAt) FROM teams WHERE groupId = groups.id), ''),
    coalesce((
      SELECT max((SELECT max(updatedAt) FROM pointEntries WHERE teamId = teams.id)) FROM teams WHERE groupId = groups.id
    ), '')
  ) AS lastChangedAt
  FROM groups WHERE NOT isPurged`;

const GROUP_SUMMARIES = `
  SELECT json_set(
    data,
    '$.lastChangedAt', lastChangedAt,
    '$.playerCount', (SELECT count(*) FROM players WHERE groupId = groups.id AND deletedAt IS NULL),
    '$.teamCount', (SELECT count(*) FROM visibleTeams WHERE groupId = groups.id),
    '$.teamColours',
    json((SELECT json_group_array(data ->> 'colour' ORDER BY "order") FROM visibleTeams WHERE groupId = groups.id))
  ) AS data
  FROM (${GROUPS_WITH_LAST_CHANGE}) AS groups`;

function querySummaries(database: LocalDatabase, clauses: string): Promise<GroupSummary[]> {
  return database.runQuery((connection) => selectJsonRows(connection, `${GROUP_SUMMARIES} ${clauses}`));
}

export function listGroups(database: LocalDatabase): Promise<GroupSummary[]> {
  return querySummaries(database, 'WHERE deletedAt IS NULL ORDER BY lastChangedAt DESC, id');
}

/** Lists the recycle bin, newest deletion first. `purgeAt` is null until the server has received the deletion. */
export function listDeletedGroups(database: LocalDatabase): Promise<GroupSummary[]> {
  return querySummaries(database, 'WHERE deletedAt IS NOT NULL ORDER BY deletedAt DESC, id');
}

/** Returns null if the group is absent or deleted. */
export async function getGroup(database: LocalDatabase, id: string): Promise<Group | null> {
  const [group] = await database.runQuery((connection) =>
    selectJsonRows<Group>(connection, 'SELECT data FROM groups WHERE id = ? AND deletedAt IS NULL', [id]),
  );
  return group ?? null;
}

function buildGroupCreation(id: string, name: string, teamNameStyle: TeamNameStyle, createdAt: string): ChangeDraft {
  const fields = { name: parseText('name', name, MAX_GROUP_NAME_LENGTH), teamNameStyle, createdAt, deletedAt: null };
  return { entity: 'group', operation: 'create', id, fields };
}

/** Returns the new group's id. */
export async function createGroup(database: LocalDatabase, name: string): Promise<string> {
  const id = database.createId();
  await database.commitChanges(({ now }) => [buildGroupCreation(id, name, 'colours', now)]);
  return id;
}

export async function renameGroup(database: LocalDatabase, id: string, name: string): Promise<void> {
  const fields = { name: parseText('name', name, MAX_GROUP_NAME_LENGTH) };
  await database.commitChanges(() => [{ entity: 'group', operation: 'update', id, fields }]);
}

/** Moves the group to the recycle bin. Its content is untouched. */
export function deleteGroup(database: LocalDatabase, id: string): Promise<UndoAction> {
  return database.commitChanges(({ now }) => [buildDeletion('group', id, now)]);
}

export async function restoreGroup(database: LocalDatabase, id: string): Promise<void> {
  await database.commitChanges(() => [buildRestoration('group', id)]);
}

/** Permanently deletes a group that is in the recycle bin. */
export async function purgeGroup(database: LocalDatabase, id: string): Promise<void> {
  await database.commitChanges(async ({ connection }) => {
    const { deletedAt } = await requireRow(connection, 'group', id);
    if (deletedAt === null) throw new Error(`Group ${id} must be deleted before it is purged`);
    return [{ entity: 'group', operation: 'purge', id, fields: {} }];
  });
}

/** Copies the group's players and rules, without teams or points. Returns the copy's id. */
export async function duplicateGroup(database: LocalDatabase, id: string, name: string): Promise<string> {
  const copyId = database.createId();
  const getPlayerCopyId = memoize((_playerId: string) => database.createId());
  await database.commitChanges(async ({ connection, now }) => {
    const { teamNameStyle } = await requireRow(connection, 'group', id);
    const players = await selectPlayers(connection, id);
    const rules = await selectRules(connection, id);
    return [
      buildGroupCreation(copyId, name, teamNameStyle, now),
      ...players.map((player) => buildPlayerCreation({ ...player, id: getPlayerCopyId(player.id), groupId: copyId })),
      ...rules.map((rule) =>
        buildRuleCreation(copyId, getPlayerCopyId(rule.playerAId), getPlayerCopyId(rule.playerBId), rule.kind),
      ),
    ];
  });
  return copyId;
}
