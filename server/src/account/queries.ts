import type { Pool, PoolClient } from 'pg';
import type { User } from '../sync/entitySchemas.js';

export async function findUser(client: Pool | PoolClient, userId: string): Promise<User | null> {
  const { rows } = await client.query<{ data: User }>(`SELECT data FROM sync_rows WHERE entity = 'user' AND id = $1`, [
    userId,
  ]);
  return rows[0]?.data ?? null;
}

export async function findOrCreateUser(client: PoolClient, email: string): Promise<User> {
  // Unlike DO NOTHING, the no-op update locks an existing row against a concurrent account deletion.
  const { rows } = await client.query<{ id: string }>(
    'INSERT INTO users (email) VALUES ($1) ON CONFLICT (email) DO UPDATE SET email = $1 RETURNING id',
    [email],
  );
  const user = rows[0] && (await findUser(client, rows[0].id));
  if (!user) throw new Error('users has no row for the e-mail address that was just upserted');
  return user;
}

/** Foreign keys cascade the deletion to the user's sessions and to every synced row. */
export async function deleteUser(pool: Pool, userId: string): Promise<void> {
  await pool.query('DELETE FROM sign_in_codes WHERE email = (SELECT email FROM users WHERE id = $1)', [userId]);
  await pool.query('DELETE FROM users WHERE id = $1', [userId]);
}
