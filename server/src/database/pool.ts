import { Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;
const STATEMENT_TIMEOUT_MS = 30_000;

export function createPool(databaseUrl: string, logger: Logger): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // Releases a user's lock if this process loses its network in the middle of a push.
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
    // Client-side, for a database that stops answering without closing the connection.
    query_timeout: STATEMENT_TIMEOUT_MS + CONNECTION_TIMEOUT_MS,
  });

  // An 'error' event without a listener ends the process. The pool listens only to idle clients and repeats their
  // errors, so the client's own listener is the one that logs.
  pool.on('connect', (client) => client.on('error', (err) => logger.warn({ err }, 'Database connection lost')));
  pool.on('error', () => {});
  return pool;
}

export async function runTransaction<Result>(
  pool: Pool,
  callback: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await callback(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Closing the connection rolls back and, unlike ROLLBACK, also works when the connection is what failed.
    client.release(true);
    throw error;
  }
}
