import type { Change, EntityName, RejectedChange } from '@/lib/api/types';
import type { SqlConnection } from '@/lib/db/connection';
import type { LocalDatabase } from '@/lib/db/database';
import { selectRowsById } from '@/lib/db/rows';

import { removeBatch, selectNextBatch } from './outbox';
import { storeServerRows } from './serverRows';
import type { SyncApi } from './types';

export interface Rejection {
  /** The name that the row had on this device, if its entity has one. */
  name: string | null;
}

/** Pushes the oldest pending changes. They leave the outbox only once the server has answered for them. */
export async function pushBatch(
  database: LocalDatabase,
  api: SyncApi,
): Promise<{ changeCount: number; rejections: Rejection[] }> {
  const batch = await database.runQuery(selectNextBatch);
  if (batch.length === 0) return { changeCount: 0, rejections: [] };

  const { rejectedChanges } = await api.pushChanges(batch);
  const rejectedChangeById = new Map(
    rejectedChanges.map((rejectedChange) => [rejectedChange.changeId, rejectedChange]),
  );
  const changesToRollBack = batch.flatMap((change) => {
    const rejectedChange = rejectedChangeById.get(change.changeId);
    return rejectedChange ? { ...change, ...rejectedChange } : [];
  });

  const { rejections } = await database.runSyncTransaction(async (connection) => {
    await removeBatch(connection, batch);
    return rollBackChanges(connection, changesToRollBack);
  });
  return { changeCount: batch.length, rejections };
}

/** Restores the server's version of each rejected row, or removes the row if the server has none. */
async function rollBackChanges(
  connection: SqlConnection,
  rejectedChanges: (Change & RejectedChange)[],
): Promise<{ entities: Set<EntityName>; rejections: Rejection[] }> {
  const entities = new Set(rejectedChanges.map((change) => change.entity));
  const rejections: Rejection[] = [];

  for (const entity of entities) {
    const changes = rejectedChanges.filter((change) => change.entity === entity);
    const ids = changes.map((change) => change.id);
    const localRows = await selectRowsById(connection, entity, ids);
    for (const id of ids) {
      const localRow = localRows.get(id);
      rejections.push({ name: localRow && 'name' in localRow ? localRow.name : null });
    }
    const serverRows = changes.flatMap((change) => change.row ?? []);
    const absentIds = changes.filter((change) => change.row === null).map((change) => change.id);
    await storeServerRows(connection, entity, serverRows, absentIds);
  }
  return { entities, rejections };
}
