import { selectSingleRow, type SqlConnection } from './connection';

interface SyncState {
  deviceId: string;
  /** The greatest change timestamp that this device has issued or pulled, in milliseconds. */
  lastTimestamp: number;
  /** Server time minus device time. */
  clockOffsetMs: number;
  cursor: string | null;
  hasCompletedFirstPull: 0 | 1;
}

export async function initializeSyncState(connection: SqlConnection, deviceId: string): Promise<void> {
  await connection.runAsync('INSERT OR IGNORE INTO syncState (id, deviceId) VALUES (1, ?)', [deviceId]);
}

export function selectSyncState(connection: SqlConnection): Promise<SyncState> {
  return selectSingleRow(connection, 'SELECT * FROM syncState');
}

export async function updateSyncState(connection: SqlConnection, state: SyncState): Promise<void> {
  await connection.runAsync(
    'UPDATE syncState SET lastTimestamp = ?, clockOffsetMs = ?, cursor = ?, hasCompletedFirstPull = ?',
    [state.lastTimestamp, state.clockOffsetMs, state.cursor, state.hasCompletedFirstPull],
  );
}
