import { randomBytes } from 'node:crypto';
import type { Pool, PoolClient } from 'pg';
import { HttpError } from '../../domain/sync/httpError';
import type { VerifyResponse } from '../../domain/sync/protocol';
import { hashSecret } from './hashSecret';

const TOKEN_BYTES = 32;
export const SESSION_IDLE_LIFETIME = '180 days';

export function createUnauthorizedError(): HttpError {
  return new HttpError(401, 'unauthorized', 'The bearer token is missing, revoked or expired', {
    'WWW-Authenticate': 'Bearer',
  });
}

export async function createSession(client: PoolClient, email: string): Promise<VerifyResponse> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  const userInsert = await client.query(
    'INSERT INTO users (email) VALUES ($1) ON CONFLICT DO NOTHING',
    [email],
  );
  const { rows } = await client.query<{ userId: string }>(
    `INSERT INTO sessions (token_hash, user_id) SELECT $1, id FROM users WHERE email = $2
     RETURNING user_id AS "userId"`,
    [hashSecret(token), email],
  );
  return { token, userId: rows[0].userId, isNewUser: userInsert.rowCount === 1 };
}

/** Resolves to the id of the token's user, and extends the session. */
export async function authenticateToken(pool: Pool, token: string): Promise<string> {
  const { rows } = await pool.query<{ userId: string }>(
    `UPDATE sessions SET last_used_at = now()
     WHERE token_hash = $1 AND last_used_at > now() - $2::interval
     RETURNING user_id AS "userId"`,
    [hashSecret(token), SESSION_IDLE_LIFETIME],
  );
  if (rows.length === 0) {
    throw createUnauthorizedError();
  }
  return rows[0].userId;
}

export async function deleteSession(pool: Pool, token: string): Promise<void> {
  await pool.query('DELETE FROM sessions WHERE token_hash = $1', [hashSecret(token)]);
}

/** The deletion cascades to the user's sessions and records. */
export async function deleteUser(pool: Pool, userId: string): Promise<void> {
  await pool.query('DELETE FROM users WHERE id = $1', [userId]);
}
