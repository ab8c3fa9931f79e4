export type SqlParameters = (string | number | null)[];

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlParameters): Promise<unknown>;
  getFirstAsync<Row>(sql: string, parameters: SqlParameters): Promise<Row | null>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
  closeAsync(): Promise<void>;
}

/** Runs a query that always yields one row, such as an aggregate. */
export async function selectSingleRow<Row>(
  connection: SqlConnection,
  sql: string,
  parameters: SqlParameters = [],
): Promise<Row> {
  const row = await connection.getFirstAsync<Row>(sql, parameters);
  if (row === null) throw new Error(`Expected one row, received none from: ${sql}`);
  return row;
}

/**
 * Runs a query that yields a JSON column named `data`, and returns its parsed values in the query's order.
 * The rows cross to JavaScript as one string, because expo-sqlite's main cost is marshalling each cell.
 */
export async function selectJsonRows<Row>(
  connection: SqlConnection,
  sql: string,
  parameters: SqlParameters = [],
): Promise<Row[]> {
  const { rows } = await selectSingleRow<{ rows: string }>(
    connection,
    `SELECT concat('[', group_concat(data), ']') AS rows FROM (${sql})`,
    parameters,
  );
  return JSON.parse(rows);
}

/** Runs a query that yields a column named `id`, and returns its values. */
export function selectIds(connection: SqlConnection, sql: string, parameters: SqlParameters): Promise<string[]> {
  return selectJsonRows(connection, `SELECT json_quote(id) AS data FROM (${sql})`, parameters);
}
