import type { Pool } from 'pg';
import { runTransaction } from '../database/pool.js';
import { ApiError } from '../http/errors.js';
import { ENTITY_DEFINITIONS, getParentId } from './entities.js';
import { findRejectionCode, mergeChange, type StoredRow } from './mergeChange.js';
import { parseChanges, type IndexedChange, type Rejection } from './parseChanges.js';
import { dropPurgedRows, purgeGroups } from './purge.js';
import { loadRows, lockUser, raiseMaxTimestamp, saveRows, type UserTransaction } from './queries.js';
import { entitySchema, rejectedChangeSchema, type Change, type Entity, type RejectedChange } from './schemas.js';

async function loadParents(
  transaction: UserTransaction,
  entity: Entity,
  changes: Change[],
): Promise<Map<string, StoredRow>> {
  const { parent } = ENTITY_DEFINITIONS[entity];
  const parentIds = new Set(changes.flatMap((change) => getParentId(change) ?? []));
  return parent ? loadRows(transaction, parent.entity, [...parentIds]) : new Map();
}

/** Applies the changes of one entity in the order sent, and returns those that it rejects. */
async function applyEntityChanges(
  transaction: UserTransaction,
  entity: Entity,
  changes: IndexedChange[],
): Promise<Rejection[]> {
  const rows = await loadRows(
    transaction,
    entity,
    changes.map((change) => change.id),
  );
  const changesWithoutRow = changes.filter((change) => !rows.has(change.id));
  const droppedIds = await dropPurgedRows(transaction, entity, changesWithoutRow);
  const parents = await loadParents(transaction, entity, changes);

  const receivedAt = Date.now();
  const purgedIds = new Set<string>();
  const rejections: Rejection[] = [];
  let maxTimestamp = 0;
  for (const change of changes) {
    if (droppedIds.has(change.id) || purgedIds.has(change.id)) continue;

    const parentId = getParentId(change);
    const code = parentId && !parents.has(parentId) ? 'parentNotFound' : findRejectionCode(change, rows.get(change.id));
    if (code) {
      rejections.push({ ...change, code });
    } else if (change.operation === 'purge') {
      purgedIds.add(change.id);
    } else {
      mergeChange(rows, change, receivedAt);
      maxTimestamp = Math.max(maxTimestamp, change.timestamp);
    }
  }

  // Unchanged rows are saved too: the new version is how a device whose change lost learns the winning value.
  await saveRows(transaction, entity, [...rows.values()]);
  await purgeGroups(transaction, purgedIds);
  await raiseMaxTimestamp(transaction, maxTimestamp);
  return rejections;
}

/** Adds the server's row to each rejection. That row gets a new version, like every row that a change names. */
async function attachRows(transaction: UserTransaction, rejections: Rejection[]): Promise<RejectedChange[]> {
  const dataByKey = new Map<string, StoredRow['data']>();
  for (const entity of entitySchema.options) {
    const ids = rejections.filter((rejection) => rejection.entity === entity).flatMap(({ id }) => id ?? []);
    const rows = await loadRows(transaction, entity, ids);
    await saveRows(transaction, entity, [...rows.values()]);
    for (const [id, row] of rows) dataByKey.set(`${entity}:${id}`, row.data);
  }
  return rejections.map(({ changeId, code, entity, id }) =>
    rejectedChangeSchema.parse({ changeId, code, row: dataByKey.get(`${entity}:${id}`) ?? null }),
  );
}

/** Applies a push in one transaction, parents before children, and returns its rejected changes in the order sent. */
export async function pushChanges(pool: Pool, userId: string, inputs: unknown[]): Promise<RejectedChange[]> {
  const { changes, rejections } = parseChanges(inputs);

  return runTransaction(pool, async (client) => {
    const transaction = await lockUser(client, userId);
    if (!transaction) throw new ApiError('unauthorized', 'account was deleted');

    for (const entity of entitySchema.options) {
      const entityChanges = changes.filter((change) => change.entity === entity);
      if (entityChanges.length > 0) rejections.push(...(await applyEntityChanges(transaction, entity, entityChanges)));
    }
    rejections.sort((a, b) => a.index - b.index);
    return attachRows(transaction, rejections);
  });
}
