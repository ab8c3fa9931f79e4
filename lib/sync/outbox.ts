import type { Change, EntityName } from '@/lib/api/types';
import { selectJsonRows, selectSingleRow, type SqlConnection } from '@/lib/db/connection';
import type { LocalDatabase } from '@/lib/db/database';

export const MAX_PUSH_CHANGE_COUNT = 1000;
// Far below the server's 2 MB, so that a push beats the 15 s timeout on an uplink of 150 kbit/s.
const MAX_PUSH_BYTE_COUNT = 250_000;

export async function countPendingChanges(database: LocalDatabase): Promise<number> {
  const { changeCount } = await database.runQuery((connection) =>
    selectSingleRow<{ changeCount: number }>(connection, 'SELECT count(*) AS changeCount FROM outbox'),
  );
  return changeCount;
}

/** Returns the oldest pending changes that fit in one push. */
export function selectNextBatch(connection: SqlConnection): Promise<Change[]> {
  return selectJsonRows(
    connection,
    `SELECT data FROM (
       SELECT sequence, data, sum(octet_length(data)) OVER (ORDER BY sequence) AS byteCount
       FROM (SELECT sequence, data FROM outbox ORDER BY sequence LIMIT ?)
     ) WHERE byteCount <= ? ORDER BY sequence`,
    [MAX_PUSH_CHANGE_COUNT, MAX_PUSH_BYTE_COUNT],
  );
}

/** Removes a batch that `selectNextBatch` returned. */
export async function removeBatch(connection: SqlConnection, batch: Change[]): Promise<void> {
  await connection.runAsync(
    `DELETE FROM outbox
     WHERE sequence IN (SELECT sequence FROM outbox ORDER BY sequence LIMIT ?)
       AND data ->> 'changeId' IN (SELECT value FROM json_each(?))`,
    [batch.length, JSON.stringify(batch.map((change) => change.changeId))],
  );
}

export function selectPendingChanges(connection: SqlConnection, entity: EntityName, ids: string[]): Promise<Change[]> {
  return selectJsonRows(
    connection,
    `SELECT data FROM outbox
     WHERE entityId IN (SELECT value FROM json_each(?)) AND data ->> 'entity' = ? ORDER BY sequence`,
    [JSON.stringify(ids), entity],
  );
}
