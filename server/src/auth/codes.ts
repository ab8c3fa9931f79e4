import { createHmac, randomInt } from 'node:crypto';
import type { Pool, PoolClient } from 'pg';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;

/** Keyed, because all million codes of a plain hash can be tried in a second by whoever reads the table. */
function hashCode(secret: string, email: string, code: string): string {
  return createHmac('sha256', secret).update(`${email}:${code}`).digest('hex');
}

/** Stores a new code for `email`, in place of any earlier one, and returns it. */
export async function createCode(pool: Pool, secret: string, email: string): Promise<string> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await pool.query(
    `INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES ($1, $2, now() + make_interval(mins => $3))
     ON CONFLICT (email) DO UPDATE SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`,
    [email, hashCode(secret, email, code), CODE_LIFETIME_MINUTES],
  );
  return code;
}

/**
 * Counts an attempt and returns whether `code` is valid, in which case it is deleted. `client` must be in a
 * transaction: the update's row lock is what makes concurrent attempts run one at a time.
 */
export async function consumeCode(client: PoolClient, secret: string, email: string, code: string): Promise<boolean> {
  const { rows } = await client.query<{ isMatch: boolean }>(
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE email = $1 AND expires_at > now() AND attempt_count < $3
     RETURNING code_hash = $2 AS "isMatch"`,
    [email, hashCode(secret, email, code), MAX_ATTEMPTS_PER_CODE],
  );
  if (!rows[0]?.isMatch) return false;

  await client.query('DELETE FROM sign_in_codes WHERE email = $1', [email]);
  return true;
}

export async function deleteExpiredCodes(pool: Pool): Promise<void> {
  await pool.query('DELETE FROM sign_in_codes WHERE expires_at <= now()');
}
