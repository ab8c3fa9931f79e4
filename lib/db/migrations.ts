import { selectSingleRow, type SqlConnection } from './connection';

// Append only: `PRAGMA user_version` is the number of migrations that a database has run.
//
// An entity's row is stored whole as JSON in `data`, and generated columns expose the fields that queries use.
// There are no foreign keys, because a pull can deliver a child one page before its parent.
const MIGRATIONS = [
  `
  CREATE TABLE users (id TEXT PRIMARY KEY, data TEXT NOT NULL);

  CREATE TABLE groups (
    id TEXT PRIMARY KEY,
    data TEXT NOT NULL,
    isPurged INTEGER AS (data ->> 'isPurged' IS TRUE) STORED,
    updatedAt TEXT AS (data ->> 'updatedAt') STORED,
    deletedAt TEXT AS (data ->> 'deletedAt') STORED
  );

  CREATE TABLE players (
    id TEXT PRIMARY KEY,
    data TEXT NOT NULL,
    groupId TEXT AS (data ->> 'groupId') STORED,
    teamId TEXT AS (data ->> 'teamId') STORED,
    sortKey TEXT AS (data ->> 'sortKey') STORED,
    "order" INTEGER AS (data ->> 'order') STORED,
    updatedAt TEXT AS (data ->> 'updatedAt') STORED,
    deletedAt TEXT AS (data ->> 'deletedAt') STORED
  );
  CREATE INDEX playersBySortKey ON players (groupId, deletedAt, sortKey, "order", id);
  CREATE INDEX playersByUpdate ON players (groupId, updatedAt);

  CREATE TABLE teams (
    id TEXT PRIMARY KEY,
    data TEXT NOT NULL,
    groupId TEXT AS (data ->> 'groupId') STORED,
    "order" INTEGER AS (data ->> 'order') STORED,
    updatedAt TEXT AS (data ->> 'updatedAt') STORED,
    deletedAt TEXT AS (data ->> 'deletedAt') STORED
  );
  CREATE INDEX teamsByOrder ON teams (groupId, "order");

  CREATE TABLE rules (
    id TEXT PRIMARY KEY,
    data TEXT NOT NULL,
    groupId TEXT AS (data ->> 'groupId') STORED,
    playerAId TEXT AS (data ->> 'playerAId') STORED,
    playerBId TEXT AS (data ->> 'playerBId') STORED,
    updatedAt TEXT AS (data ->> 'updatedAt') STORED,
    deletedAt TEXT AS (data ->> 'deletedAt') STORED
  );
  CREATE INDEX rulesByUpdate ON rules (groupId, updatedAt);

  CREATE TABLE presets (
    id TEXT PRIMARY KEY,
    data TEXT NOT NULL,
    deletedAt TEXT AS (data ->> 'deletedAt') STORED
  );

  CREATE TABLE pointEntries (
    id TEXT PRIMARY KEY,
    data TEXT NOT NULL,
    teamId TEXT AS (data ->> 'teamId') STORED,
    delta INTEGER AS (data ->> 'delta') STORED,
    createdAt TEXT AS (data ->> 'createdAt') STORED,
    updatedAt TEXT AS (data ->> 'updatedAt') STORED,
    deletedAt TEXT AS (data ->> 'deletedAt') STORED
  );
  CREATE INDEX pointEntriesByCreation ON pointEntries (teamId, deletedAt, createdAt, id, delta);
  CREATE INDEX pointEntriesByUpdate ON pointEntries (teamId, updatedAt);

  -- A deleted team stays visible while it has live entries, so that points given offline are not lost.
  CREATE VIEW visibleTeams AS
    SELECT * FROM teams
    WHERE deletedAt IS NULL OR EXISTS (SELECT 1 FROM pointEntries WHERE teamId = teams.id AND deletedAt IS NULL);

  CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY,
    data TEXT NOT NULL,
    entityId TEXT AS (data ->> 'id') STORED
  );
  CREATE INDEX outboxByEntityId ON outbox (entityId);

  -- Groups edited here since the device was last fully synced. The server acknowledges and drops changes to a purged
  -- group, so the outbox is already empty by the time a pull reports the purge.
  CREATE TABLE unsyncedGroups (id TEXT PRIMARY KEY);

  CREATE TABLE syncState (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    deviceId TEXT NOT NULL,
    lastTimestamp INTEGER NOT NULL DEFAULT 0,
    clockOffsetMs INTEGER NOT NULL DEFAULT 0,
    cursor TEXT,
    hasCompletedFirstPull INTEGER NOT NULL DEFAULT 0
  );
  `,
];

export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const { user_version: version } = await selectSingleRow<{ user_version: number }>(connection, 'PRAGMA user_version');
  for (let index = version; index < MIGRATIONS.length; index++) {
    await connection.withTransactionAsync(() =>
      connection.execAsync(`${MIGRATIONS[index]} PRAGMA user_version = ${index + 1};`),
    );
  }
}
