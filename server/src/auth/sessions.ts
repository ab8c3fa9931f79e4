import { hash, randomBytes } from 'node:crypto';
import type { Request } from 'express';
import type { Pool, PoolClient } from 'pg';
import { ApiError } from '../http/errors.js';

const SESSION_IS_EXPIRED = `
  (sessions.last_used_at <= now() - interval '180 days' OR sessions.created_at <= now() - interval '1 year')`;

export interface AuthenticatedSession {
  tokenHash: string;
  userId: string;
  /** Read with the session, so that an idle poll needs no second query. pg returns a bigint as a string. */
  maxVersion: string;
  maxTimestamp: string;
}

/** Stores a new session and returns its token. */
export async function createSession(client: PoolClient, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await client.query('INSERT INTO sessions (token_hash, user_id) VALUES ($1, $2)', [hash('sha256', token), userId]);
  return token;
}

/** Returns the session of the request's Bearer token, or throws `unauthorized`. */
export async function authenticateRequest(pool: Pool, request: Request): Promise<AuthenticatedSession> {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw new ApiError('unauthorized', 'Authorization header must hold a Bearer token');

  const { rows } = await pool.query<AuthenticatedSession & { needsRenewal: boolean }>({
    name: 'find-session',
    text: `
      SELECT token_hash AS "tokenHash", user_id AS "userId", max_version AS "maxVersion",
        max_timestamp AS "maxTimestamp", last_used_at < now() - interval '1 day' AS "needsRenewal"
      FROM sessions JOIN users ON users.id = sessions.user_id
      WHERE token_hash = $1 AND NOT ${SESSION_IS_EXPIRED}`,
    values: [hash('sha256', token)],
  });
  const [session] = rows;
  if (!session) throw new ApiError('unauthorized', 'session token is unknown or expired');

  // At most one write a day, and not one a poll.
  if (session.needsRenewal) {
    await pool.query('UPDATE sessions SET last_used_at = now() WHERE token_hash = $1', [session.tokenHash]);
  }
  return session;
}

export async function deleteSession(pool: Pool, tokenHash: string): Promise<void> {
  await pool.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
}

export async function deleteExpiredSessions(pool: Pool): Promise<void> {
  await pool.query(`DELETE FROM sessions WHERE ${SESSION_IS_EXPIRED}`);
}
