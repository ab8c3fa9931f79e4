import isEqual from 'lodash/isEqual';

import type { EntityName } from '@/lib/api/types';
import { addLocalFields, applyChanges } from '@/lib/db/changes';
import type { SqlConnection } from '@/lib/db/connection';
import { removeRows, selectRowsById, upsertRows, type Row } from '@/lib/db/rows';

import { selectPendingChanges } from './outbox';

/**
 * Replaces local rows with `serverRows`, removes those in `absentIds`, and applies the changes still pending for them
 * on top. Returns whether any row changed: a pull that only echoes this device's own push changes none.
 */
export async function storeServerRows(
  connection: SqlConnection,
  entity: EntityName,
  serverRows: Row[],
  absentIds: string[] = [],
): Promise<boolean> {
  const ids = [...serverRows.map((row) => row.id), ...absentIds];
  if (ids.length === 0) return false;

  const storedRows = await selectRowsById(connection, entity, ids);
  const rows = applyChanges(
    new Map(serverRows.map((row) => [row.id, addLocalFields(entity, row)])),
    await selectPendingChanges(connection, entity, ids),
  );
  const changedRows = [...rows.values()].filter((row) => !isEqual(row, storedRows.get(row.id)));
  const removedIds = [...storedRows.keys()].filter((id) => !rows.has(id));

  await upsertRows(connection, entity, changedRows);
  await removeRows(connection, entity, removedIds);
  return changedRows.length > 0 || removedIds.length > 0;
}
