import type { PointEntry } from '@/lib/api/types';
import { MAX_POINT_DELTA, MAX_REASON_LENGTH } from '@/lib/limits';

import { buildDeletion, buildRestoration, type ChangeDraft } from './changes';
import { selectIds, selectJsonRows, selectSingleRow, type SqlConnection } from './connection';
import type { LocalDatabase, UndoAction } from './database';
import { requireRow } from './rows';
import { parseInteger, parseOptionalText } from './validation';

export type HistoryEntry = Pick<PointEntry, 'id' | 'delta' | 'reason' | 'createdAt'> & { runningTotal: number };

function selectNewestEntries(connection: SqlConnection, teamId: string, limit: number): Promise<PointEntry[]> {
  return selectJsonRows(
    connection,
    'SELECT data FROM pointEntries WHERE teamId = ? AND deletedAt IS NULL ORDER BY createdAt DESC, id DESC LIMIT ?',
    [teamId, limit],
  );
}

/** Lists the team's newest `limit` entries, newest first, each with the team's total after it. */
export function listPointEntries(database: LocalDatabase, teamId: string, limit: number): Promise<HistoryEntry[]> {
  return database.runQuery(async (connection) => {
    const entries = await selectNewestEntries(connection, teamId, limit);
    let { total } = await selectSingleRow<{ total: number }>(
      connection,
      'SELECT coalesce(sum(delta), 0) AS total FROM pointEntries WHERE teamId = ? AND deletedAt IS NULL',
      [teamId],
    );
    return entries.map((entry) => {
      const runningTotal = total;
      total -= entry.delta;
      return { ...entry, runningTotal };
    });
  });
}

export async function addPoints(
  database: LocalDatabase,
  teamId: string,
  delta: number,
  reason: string | null,
): Promise<void> {
  if (delta === 0) throw new RangeError('delta must not be 0');
  await database.commitChanges(async ({ connection, now, deviceId }) => {
    await requireRow(connection, 'team', teamId);
    const [newestEntry] = await selectNewestEntries(connection, teamId, 1);
    // The entry must sort after those already shown, even within one millisecond or after the clock was set back.
    const minTime = newestEntry ? Date.parse(newestEntry.createdAt) + 1 : 0;
    const fields = {
      teamId,
      delta: parseInteger('delta', delta, -MAX_POINT_DELTA, MAX_POINT_DELTA),
      reason: parseOptionalText('reason', reason, MAX_REASON_LENGTH),
      createdAt: new Date(Math.max(Date.parse(now), minTime)).toISOString(),
      createdByDevice: deviceId,
      deletedAt: null,
    };
    return [{ entity: 'pointEntry', operation: 'create', id: database.createId(), fields }];
  });
}

/** Restores the deleted teams that only their entries keep visible, so that removing points never removes a team. */
async function buildTeamRestorations(connection: SqlConnection, teamIds: string[]): Promise<ChangeDraft[]> {
  const deletedTeamIds = await selectIds(
    connection,
    'SELECT id FROM visibleTeams WHERE id IN (SELECT value FROM json_each(?)) AND deletedAt IS NOT NULL',
    [JSON.stringify(teamIds)],
  );
  return deletedTeamIds.map((id) => buildRestoration('team', id));
}

/** Deletes the team's newest entry, if it has one. */
export function undoLastEntry(database: LocalDatabase, teamId: string): Promise<UndoAction> {
  return database.commitChanges(async ({ connection, now }) => {
    const entries = await selectNewestEntries(connection, teamId, 1);
    const restorations = await buildTeamRestorations(connection, [teamId]);
    return [...restorations, ...entries.map(({ id }) => buildDeletion('pointEntry', id, now))];
  });
}

export async function buildEntryDeletions(
  connection: SqlConnection,
  teamIds: string[],
  now: string,
): Promise<ChangeDraft[]> {
  const entryIds = await selectIds(
    connection,
    'SELECT id FROM pointEntries WHERE teamId IN (SELECT value FROM json_each(?)) AND deletedAt IS NULL',
    [JSON.stringify(teamIds)],
  );
  return entryIds.map((id) => buildDeletion('pointEntry', id, now));
}

export function resetPoints(database: LocalDatabase, groupId: string): Promise<UndoAction> {
  return database.commitChanges(async ({ connection, now }) => {
    const teamIds = await selectIds(connection, 'SELECT id FROM teams WHERE groupId = ?', [groupId]);
    const restorations = await buildTeamRestorations(connection, teamIds);
    return [...restorations, ...(await buildEntryDeletions(connection, teamIds, now))];
  });
}
