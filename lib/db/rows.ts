import type {
  CompatibilityRule,
  EntityName,
  Group,
  Player,
  PointEntry,
  Team,
  TimerPreset,
  User,
} from '@/lib/api/types';

import { selectJsonRows, type SqlConnection } from './connection';

interface RowByEntity {
  user: Pick<User, 'id' | 'defaultView'>;
  group: Group;
  player: Player;
  team: Team;
  rule: CompatibilityRule;
  preset: TimerPreset;
  pointEntry: PointEntry;
}

/** A row of any entity. */
export type Row = { id: string } & Record<string, unknown>;

export const TABLE_NAMES: Record<EntityName, string> = {
  user: 'users',
  group: 'groups',
  player: 'players',
  team: 'teams',
  rule: 'rules',
  preset: 'presets',
  pointEntry: 'pointEntries',
};

/** Returns the stored rows among `ids`, deleted ones included, by id. */
export async function selectRowsById<Entity extends EntityName>(
  connection: SqlConnection,
  entity: Entity,
  ids: string[],
): Promise<Map<string, RowByEntity[Entity]>> {
  const rows = await selectJsonRows<RowByEntity[Entity]>(
    connection,
    `SELECT data FROM ${TABLE_NAMES[entity]} WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
  return new Map(rows.map((row) => [row.id, row]));
}

/** Returns the stored row, deleted or not, and throws if there is none. */
export async function requireRow<Entity extends EntityName>(
  connection: SqlConnection,
  entity: Entity,
  id: string,
): Promise<RowByEntity[Entity]> {
  const row = (await selectRowsById(connection, entity, [id])).get(id);
  if (!row) throw new Error(`No ${entity} has id ${id}`);
  return row;
}

export async function upsertRows(connection: SqlConnection, entity: EntityName, rows: Row[]): Promise<void> {
  // Without a WHERE clause, SQLite would parse ON as the start of a join constraint.
  await connection.runAsync(
    `INSERT INTO ${TABLE_NAMES[entity]} (id, data) SELECT value ->> 'id', value FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET data = excluded.data`,
    [JSON.stringify(rows)],
  );
}

export async function removeRows(connection: SqlConnection, entity: EntityName, ids: string[]): Promise<void> {
  await connection.runAsync(`DELETE FROM ${TABLE_NAMES[entity]} WHERE id IN (SELECT value FROM json_each(?))`, [
    JSON.stringify(ids),
  ]);
}
