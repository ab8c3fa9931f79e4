import { ENTITY_DEFINITIONS } from './entities.js';
import type { Change, RejectedChange } from './schemas.js';

const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

type FieldTimestamp = [timestamp: number, deviceId: string];

export interface StoredRow {
  id: string;
  /** The row's fields, in the API's format. */
  data: Record<string, unknown>;
  fieldTimestamps: Record<string, FieldTimestamp>;
  retentionEndsAt: Date | null;
}

function isNewer(change: Change, fieldTimestamp: FieldTimestamp | undefined): boolean {
  if (!fieldTimestamp) return true;
  const [timestamp, deviceId] = fieldTimestamp;
  return change.timestamp === timestamp ? change.deviceId > deviceId : change.timestamp > timestamp;
}

function mergeFields(row: StoredRow, change: Change, receivedAt: number): void {
  const { immutableFields } = ENTITY_DEFINITIONS[change.entity];
  const newerFields = Object.keys(change.fields).filter(
    (field) => !immutableFields.includes(field) && isNewer(change, row.fieldTimestamps[field]),
  );
  if (newerFields.length === 0) return;

  for (const field of newerFields) {
    row.data[field] = change.fields[field];
    row.fieldTimestamps[field] = [change.timestamp, change.deviceId];
  }
  const timestamps = Object.values(row.fieldTimestamps).map(([timestamp]) => timestamp);
  row.data.updatedAt = new Date(Math.max(...timestamps)).toISOString();

  // The period runs on the server's clock, from the newest deletion. A scrubbed row has none, so a late edit, which
  // may bring a name back, starts another.
  if (!row.data.deletedAt) {
    row.retentionEndsAt = null;
  } else if (newerFields.includes('deletedAt') || !row.retentionEndsAt) {
    row.retentionEndsAt = new Date(receivedAt + RETENTION_MS);
  }
}

/** Returns why `change` cannot apply to `row`, or null if it can. */
export function findRejectionCode(change: Change, row: StoredRow | undefined): RejectedChange['code'] | null {
  if (change.operation === 'create') return null;
  if (!row) return 'rowNotFound';
  if (change.operation === 'purge') return row.data.deletedAt ? null : 'groupNotDeleted';

  const changesImmutableField = ENTITY_DEFINITIONS[change.entity].immutableFields.some(
    (field) => field in change.fields && change.fields[field] !== row.data[field],
  );
  return changesImmutableField ? 'immutableField' : null;
}

/** Applies `change` to `rows`, by last write wins for each field. `receivedAt` is the server's time in milliseconds. */
export function mergeChange(rows: Map<string, StoredRow>, change: Change, receivedAt: number): void {
  const { id, fields } = change;
  const row = rows.get(id) ?? { id, data: { ...fields }, fieldTimestamps: {}, retentionEndsAt: null };
  mergeFields(row, change, receivedAt);
  rows.set(id, row);
}
