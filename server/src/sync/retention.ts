import type { Pool } from 'pg';
import { runTransaction } from '../database/pool.js';
import { purgeGroups } from './purge.js';
import { loadRows, lockUser, saveRows, type UserTransaction } from './queries.js';
import type { Change, Entity } from './schemas.js';

async function findExpiredIds({ client, userId }: UserTransaction, entity: Entity): Promise<string[]> {
  const { rows } = await client.query<{ id: string }>(
    'SELECT id FROM sync_rows WHERE user_id = $1 AND entity = $2 AND retention_ends_at <= now()',
    [userId, entity],
  );
  return rows.map((row) => row.id);
}

/** Field timestamps stay as they are, so that a replayed change cannot bring the old values back. */
async function scrubExpiredRows(transaction: UserTransaction, entity: Entity, values: Change['fields']): Promise<void> {
  const rows = await loadRows(transaction, entity, await findExpiredIds(transaction, entity));
  const scrubbedRows = [...rows.values()].map((row) => ({
    ...row,
    data: { ...row.data, ...values },
    retentionEndsAt: null,
  }));
  await saveRows(transaction, entity, scrubbedRows);
}

/** Purges the groups, and scrubs the players and point entries, whose deletion the server received 30 days ago. */
export async function enforceRetention(pool: Pool): Promise<void> {
  const { rows: users } = await pool.query<{ id: string }>(
    'SELECT DISTINCT user_id AS id FROM sync_rows WHERE retention_ends_at <= now()',
  );

  for (const user of users) {
    // The rows are selected under the lock, since a device or another instance may have changed them by now.
    await runTransaction(pool, async (client) => {
      const transaction = await lockUser(client, user.id);
      if (!transaction) return;

      await purgeGroups(transaction, new Set(await findExpiredIds(transaction, 'group')));
      await scrubExpiredRows(transaction, 'player', { name: '—', externalId: null });
      await scrubExpiredRows(transaction, 'pointEntry', { reason: null });
    });
  }
}
