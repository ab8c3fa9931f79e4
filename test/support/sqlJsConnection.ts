import initSqlJs from 'sql.js';

import type { SqlConnection, SqlParameters } from '@/lib/db/connection';

/** Opens an empty in-memory database. Under fake timers, await `initSqlJs()` once beforehand, with real timers. */
export async function createSqlJsConnection(): Promise<SqlConnection> {
  const { Database } = await initSqlJs();
  const database = new Database();

  return {
    async execAsync(sql) {
      database.exec(sql);
    },
    async runAsync(sql, parameters) {
      database.run(sql, parameters);
    },
    async getFirstAsync<Row>(sql: string, parameters: SqlParameters) {
      const statement = database.prepare(sql, parameters);
      try {
        return statement.step() ? (statement.getAsObject() as Row) : null;
      } finally {
        statement.free();
      }
    },
    async withTransactionAsync(task) {
      database.exec('BEGIN');
      try {
        await task();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
    async closeAsync() {
      database.close();
    },
  };
}
