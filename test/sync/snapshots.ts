import sortBy from 'lodash/sortBy';

import type { Change } from '@/lib/api/types';
import { selectJsonRows } from '@/lib/db/connection';
import type { LocalDatabase } from '@/lib/db/database';
import { listPointEntries } from '@/lib/db/pointEntries';
import { TABLE_NAMES, type Row } from '@/lib/db/rows';
import { listTeams } from '@/lib/db/teams';

const MAX_ENTRY_COUNT = 1000;

function readTable(database: LocalDatabase, tableName: string) {
  return database.runQuery((connection) => selectJsonRows<Row>(connection, `SELECT data FROM ${tableName}`));
}

/** Returns every stored row, deleted ones included, by id. */
export async function readAllRows(database: LocalDatabase) {
  const tables = await Promise.all(Object.values(TABLE_NAMES).map((tableName) => readTable(database, tableName)));
  return Object.fromEntries(tables.flat().map((row) => [row.id, row]));
}

/** Returns the entries that the history screens show, for groups in the recycle bin too. */
export async function listVisibleEntries(database: LocalDatabase) {
  const entries = [];
  for (const group of await readTable(database, TABLE_NAMES.group)) {
    for (const team of await listTeams(database, group.id)) {
      for (const { id, delta, reason } of await listPointEntries(database, team.id, MAX_ENTRY_COUNT)) {
        entries.push({ id, delta, reason, teamId: team.id, groupId: group.id });
      }
    }
  }
  return entries;
}

/** A model of the merge that shares no code with the app or the server: the last write to each field wins. */
export function mergeChanges(changes: Change[], purgedGroupIds: string[]) {
  const rows: Record<string, Row> = {};
  for (const { id, fields } of sortBy(changes, ['timestamp', 'deviceId'])) rows[id] = { ...rows[id], ...fields, id };
  const getGroupId = (row: Row) => String(row.groupId ?? rows[String(row.teamId)]?.groupId ?? row.id);
  return Object.fromEntries(Object.entries(rows).filter(([, row]) => !purgedGroupIds.includes(getGroupId(row))));
}
