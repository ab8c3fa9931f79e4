import type { ApiClient } from '@/lib/api/client';
import type { Change, EntityName, RejectedChange } from '@/lib/api/types';
import type { SqlConnection } from '@/lib/db/connection';
import type { LocalDatabase } from '@/lib/db/database';
import { selectRowsById } from '@/lib/db/rows';

import { removeBatch, selectNextBatch } from './outbox';
import { storeServerRows } from './serverRows';
import type { SyncNotice } from './types';

interface PushResult {
  changeCount: number;
  notices: SyncNotice[];
}

/** Pushes the oldest pending changes. They leave the outbox only once the server has answered for them. */
export async function pushBatch(database: LocalDatabase, api: Pick<ApiClient, 'pushChanges'>): Promise<PushResult> {
  const batch = await database.runQuery(selectNextBatch);
  if (batch.length === 0) return { changeCount: 0, notices: [] };

  const { rejectedChanges } = await api.pushChanges(batch);
  const { names } = await database.runSyncTransaction(async (connection) => {
    await removeBatch(connection, batch);
    return rollBackChanges(connection, batch, rejectedChanges);
  });
  return {
    changeCount: batch.length,
    notices:
      rejectedChanges.length > 0 ? [{ kind: 'changesRejected', changeCount: rejectedChanges.length, names }] : [],
  };
}

/** Restores the server's version of each rejected row, and returns the names that those rows had on this device. */
async function rollBackChanges(
  connection: SqlConnection,
  batch: Change[],
  rejections: RejectedChange[],
): Promise<{ entities: Set<EntityName>; names: string[] }> {
  const serverRowByChangeId = new Map(rejections.map(({ changeId, row }) => [changeId, row]));
  const rejectedChanges = batch.filter((change) => serverRowByChangeId.has(change.changeId));
  const entities = new Set(rejectedChanges.map((change) => change.entity));
  const names = new Set<string>();

  for (const entity of entities) {
    const changes = rejectedChanges.filter((change) => change.entity === entity);
    const ids = changes.map((change) => change.id);
    for (const row of (await selectRowsById(connection, entity, ids)).values()) {
      if ('name' in row) names.add(row.name);
    }
    const serverRows = changes.flatMap((change) => serverRowByChangeId.get(change.changeId) ?? []);
    const absentIds = changes.flatMap((change) => (serverRowByChangeId.get(change.changeId) ? [] : change.id));
    await storeServerRows(connection, entity, serverRows, absentIds);
  }
  return { entities, names: [...names] };
}
