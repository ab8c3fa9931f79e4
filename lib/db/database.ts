import type { EntityName } from '@/lib/api/types';

import { writeCommit, type ChangeBuilder } from './commit';
import type { SqlConnection } from './connection';
import { migrateDatabase } from './migrations';
import { TABLE_NAMES } from './rows';
import { initializeSyncState } from './syncState';

// With SQLite's default 4 KB pages and 2 MB cache, writing 5,000 players is dominated by file access.
// A negative `cache_size` is in kibibytes.
const CONNECTION_SETTINGS = `
  PRAGMA page_size = 16384;
  PRAGMA cache_size = -32768;
  PRAGMA temp_store = MEMORY;
  PRAGMA journal_mode = WAL;`;

/** Commits the field values that an edit replaced, and deletes the rows that it created. */
export type UndoAction = () => Promise<void>;

export interface DatabaseEvent {
  entities: Set<EntityName>;
  origin: 'local' | 'remote';
}

/** A task has the connection to itself, so it must not await another `LocalDatabase` call, which would deadlock. */
type DatabaseTask<Result> = (connection: SqlConnection) => Promise<Result>;

export interface LocalDatabase {
  createId(): string;
  /** Returns the device's time in milliseconds, uncorrected. */
  getTime(): number;
  runQuery<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** The one path for edits: writes rows and outbox entries in a transaction, then notifies the listeners. */
  commitChanges(buildChanges: ChangeBuilder): Promise<UndoAction>;
  /** Runs the sync engine's writes in a transaction, then notifies the listeners of the `entities` that changed. */
  runSyncTransaction<Result extends Pick<DatabaseEvent, 'entities'>>(task: DatabaseTask<Result>): Promise<Result>;
  /** Calls `listener` after each transaction that changed rows. Returns the function that unsubscribes it. */
  subscribe(listener: (event: DatabaseEvent) => void): () => void;
  /** Removes every row, pending changes included, without notifying the listeners. Stop the sync engine first. */
  eraseDatabase(): Promise<void>;
  /** Closes the connection once the calls already made have finished. */
  close(): Promise<void>;
}

interface LocalDatabaseOptions {
  connection: SqlConnection;
  /** Returns a random UUID. */
  createId: () => string;
  getTime?: () => number;
}

export async function openLocalDatabase({
  connection,
  createId,
  getTime = () => Date.now(),
}: LocalDatabaseOptions): Promise<LocalDatabase> {
  await connection.execAsync(CONNECTION_SETTINGS);
  await migrateDatabase(connection);
  await initializeSyncState(connection, createId());

  const listeners = new Set<(event: DatabaseEvent) => void>();
  let queueTail: Promise<unknown> = Promise.resolve();

  // Reads are queued too: `withTransactionAsync` captures every statement that runs on the connection meanwhile.
  function enqueueTask<Result>(task: DatabaseTask<Result>): Promise<Result> {
    const result = queueTail.then(() => task(connection));
    queueTail = result.catch(() => undefined);
    return result;
  }

  async function runTransaction<Result extends Pick<DatabaseEvent, 'entities'>>(
    origin: DatabaseEvent['origin'],
    task: DatabaseTask<Result>,
  ): Promise<Result> {
    let result!: Result;
    await enqueueTask(() =>
      connection.withTransactionAsync(async () => {
        result = await task(connection);
      }),
    );
    const { entities } = result;
    if (entities.size > 0) listeners.forEach((listener) => listener({ entities, origin }));
    return result;
  }

  async function commitChanges(buildChanges: ChangeBuilder): Promise<UndoAction> {
    const { buildUndoChanges } = await runTransaction('local', () => writeCommit(connection, getTime(), buildChanges));
    return async () => {
      await commitChanges(buildUndoChanges);
    };
  }

  return {
    createId,
    getTime,
    runQuery: enqueueTask,
    commitChanges,
    runSyncTransaction: (task) => runTransaction('remote', task),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    eraseDatabase: () => enqueueTask(() => eraseTables(connection, createId())),
    close: () => enqueueTask(() => connection.closeAsync()),
  };
}

async function eraseTables(connection: SqlConnection, newDeviceId: string): Promise<void> {
  const tableNames = [...Object.values(TABLE_NAMES), 'outbox', 'unsyncedGroups', 'syncState'];
  await connection.withTransactionAsync(async () => {
    await connection.execAsync(tableNames.map((tableName) => `DELETE FROM ${tableName};`).join(''));
    await initializeSyncState(connection, newDeviceId);
  });
  // Deleted text stays readable in free pages and in the write-ahead log until both are rewritten.
  await connection.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);');
}
