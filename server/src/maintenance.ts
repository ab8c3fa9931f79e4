import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { deleteExpiredCodes } from './auth/codes.js';
import { deleteExpiredRateLimits } from './auth/rateLimits.js';
import { deleteExpiredSessions } from './auth/sessions.js';
import { enforceRetention } from './sync/retention.js';

const MAINTENANCE_INTERVAL_MS = 60 * 60 * 1000;

/** Every step is idempotent, so several instances may run this at once. */
export async function runMaintenance(pool: Pool): Promise<void> {
  await deleteExpiredCodes(pool);
  await deleteExpiredSessions(pool);
  await deleteExpiredRateLimits(pool);
  await enforceRetention(pool);
}

/** Runs the maintenance now and every hour. The returned function stops it, after any run in progress. */
export function scheduleMaintenance(pool: Pool, logger: Logger): () => Promise<void> {
  let lastRun = Promise.resolve();

  function enqueueRun(): void {
    lastRun = lastRun
      .then(() => runMaintenance(pool))
      .catch((err: unknown) => logger.error({ err }, 'Maintenance failed'));
  }

  enqueueRun();
  const interval = setInterval(enqueueRun, MAINTENANCE_INTERVAL_MS);
  return () => {
    clearInterval(interval);
    return lastRun;
  };
}
