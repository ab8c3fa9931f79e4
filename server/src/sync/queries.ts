import type { PoolClient } from 'pg';
import type { StoredRow } from './mergeChange.js';
import { SAVE_STATEMENTS } from './saveStatements.js';
import type { Entity } from './schemas.js';

/** A transaction that holds the lock of `lockUser`. */
export interface UserTransaction {
  client: PoolClient;
  userId: string;
}

/**
 * Serializes a user's writes until `client`'s transaction ends, so that versions commit in order and a cursor never
 * passes an uncommitted one. Returns null if the user has been deleted.
 */
export async function lockUser(client: PoolClient, userId: string): Promise<UserTransaction | null> {
  const { rowCount } = await client.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
  return rowCount ? { client, userId } : null;
}

/** Reserves `count` consecutive versions and returns the first. */
export async function allocateVersions({ client, userId }: UserTransaction, count: number): Promise<number> {
  const { rows } = await client.query<{ firstVersion: string }>(
    'UPDATE users SET max_version = max_version + $2 WHERE id = $1 RETURNING max_version - $2 + 1 AS "firstVersion"',
    [userId, count],
  );
  return Number(rows[0]?.firstVersion);
}

export async function raiseMaxTimestamp({ client, userId }: UserTransaction, timestamp: number): Promise<void> {
  await client.query('UPDATE users SET max_timestamp = $2 WHERE id = $1 AND max_timestamp < $2', [userId, timestamp]);
}

/** Returns the rows that exist among `ids`, by id. */
export async function loadRows(
  { client, userId }: UserTransaction,
  entity: Entity,
  ids: string[],
): Promise<Map<string, StoredRow>> {
  if (ids.length === 0) return new Map();

  const { rows } = await client.query<StoredRow>(
    `SELECT id, data, field_timestamps AS "fieldTimestamps", retention_ends_at AS "retentionEndsAt"
     FROM sync_rows WHERE user_id = $1 AND entity = $2 AND id = ANY($3)`,
    [userId, entity, ids],
  );
  return new Map(rows.map((row) => [row.id, row]));
}

/** Writes `rows`, each with a new version, so that every device pulls them. */
export async function saveRows(transaction: UserTransaction, entity: Entity, rows: StoredRow[]): Promise<void> {
  if (rows.length === 0) return;

  const firstVersion = await allocateVersions(transaction, rows.length);
  const records = rows.map(({ data, ...metadata }, index) => ({ ...data, ...metadata, version: firstVersion + index }));
  await transaction.client.query(SAVE_STATEMENTS[entity], [transaction.userId, JSON.stringify(records)]);
}
