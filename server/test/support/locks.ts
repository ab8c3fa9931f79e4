import { Client } from 'pg';
import { onTestFinished, vi } from 'vitest';

/** Takes the user's row lock from another connection, which pauses that user's next push in mid-transaction. */
export async function holdUserLock(databaseUrl: string, userId: string) {
  const client = new Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('BEGIN');
  await client.query('SELECT FROM users WHERE id = $1 FOR UPDATE', [userId]);

  async function findBlockedPid() {
    const { rows } = await client.query(
      'SELECT pid FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))',
    );
    return rows[0]?.pid;
  }

  return {
    waitForBlockedPid: () => vi.waitUntil(findBlockedPid, { timeout: 20_000 }),
    releaseLock: () => client.query('ROLLBACK'),
  };
}
