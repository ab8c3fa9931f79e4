import { v5 } from 'uuid';

import type { CompatibilityRule, RuleKind } from '@/lib/api/types';

import { buildDeletion, type ChangeDraft } from './changes';
import { selectJsonRows, type SqlConnection } from './connection';
import type { LocalDatabase, UndoAction } from './database';
import { selectRowsById } from './rows';
import { parseInteger } from './validation';

/** The most players that one `setRules` call accepts. The pair count is quadratic: 100 players make 4,950 rules. */
export const MAX_RULE_PLAYER_COUNT = 100;

export function selectRules(connection: SqlConnection, groupId: string): Promise<CompatibilityRule[]> {
  return selectJsonRows(
    connection,
    `SELECT rules.data FROM rules
     JOIN players AS playerA ON playerA.id = playerAId AND playerA.deletedAt IS NULL
     JOIN players AS playerB ON playerB.id = playerBId AND playerB.deletedAt IS NULL
     WHERE rules.groupId = ? AND rules.deletedAt IS NULL
     ORDER BY min(playerA.sortKey, playerB.sortKey), max(playerA.sortKey, playerB.sortKey), rules.id`,
    [groupId],
  );
}

/** Lists the rules between live players, in the alphabetical order of those players. */
export function listRules(database: LocalDatabase, groupId: string): Promise<CompatibilityRule[]> {
  return database.runQuery((connection) => selectRules(connection, groupId));
}

/** The id derives from the sorted pair, so a pair has one rule however many devices create it. */
export function buildRuleCreation(
  groupId: string,
  playerId: string,
  otherPlayerId: string,
  kind: RuleKind,
): ChangeDraft {
  const [playerAId, playerBId] = [playerId, otherPlayerId].sort();
  const fields = { groupId, playerAId, playerBId, kind, deletedAt: null };
  return { entity: 'rule', operation: 'create', id: v5(playerBId, playerAId), fields };
}

/** Gives every pair among `playerIds` a rule of `kind`, replacing any rule that the pair has. */
export function setRules(
  database: LocalDatabase,
  groupId: string,
  playerIds: string[],
  kind: RuleKind,
): Promise<UndoAction> {
  return database.commitChanges(async ({ connection }) => {
    const ids = [...new Set(playerIds)];
    parseInteger('Distinct playerIds count', ids.length, 2, MAX_RULE_PLAYER_COUNT);
    const playersById = await selectRowsById(connection, 'player', ids);
    const foreignId = ids.find((id) => playersById.get(id)?.groupId !== groupId);
    if (foreignId !== undefined)
      throw new Error(`playerIds must name players of group ${groupId}, received ${foreignId}`);
    return ids.flatMap((id, index) =>
      ids.slice(index + 1).map((otherId) => buildRuleCreation(groupId, id, otherId, kind)),
    );
  });
}

export function deleteRule(database: LocalDatabase, id: string): Promise<UndoAction> {
  return database.commitChanges(({ now }) => [buildDeletion('rule', id, now)]);
}
