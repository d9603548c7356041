import type { Pool, PoolClient } from 'pg';
import { HttpError } from '../../domain/sync/httpError';
import { runInTransaction } from '../postgres';
import { hashSecret } from './hashSecret';

const LIMITS = [
  { subject: 'email', maxCount: 5, window: '1 hour' },
  { subject: 'email', maxCount: 10, window: '1 day' },
  { subject: 'clientAddress', maxCount: 100, window: '1 hour' },
] as const;

export interface CodeRequest {
  requestId: string;
  email: string;
  clientAddress: string;
}

/** Returns 0 when the subject is below the limit. */
async function getRetryDelaySeconds(
  client: PoolClient,
  request: CodeRequest,
  limit: (typeof LIMITS)[number],
): Promise<number> {
  const { rows } = await client.query<{ seconds: number }>(
    `SELECT ceil(extract(epoch FROM requested_at + $2::interval - now()))::integer AS seconds
     FROM code_requests
     WHERE subject_hash = $1 AND requested_at > now() - $2::interval
     ORDER BY requested_at DESC OFFSET $3 LIMIT 1`,
    [hashSecret(request[limit.subject]), limit.window, limit.maxCount - 1],
  );
  return rows[0]?.seconds ?? 0;
}

/** Counts a code request against its email and client address. Throws a 429 HttpError at a limit. */
export function countCodeRequest(pool: Pool, request: CodeRequest): Promise<void> {
  const { requestId, email, clientAddress } = request;
  return runInTransaction(pool, async client => {
    // The locks keep parallel requests, on any instance, from all passing the same check.
    await client.query('SELECT pg_advisory_xact_lock(1, hashtext($1))', [email]);
    await client.query('SELECT pg_advisory_xact_lock(2, hashtext($1))', [clientAddress]);
    let retryDelaySeconds = 0;
    for (const limit of LIMITS) {
      retryDelaySeconds = Math.max(
        retryDelaySeconds,
        await getRetryDelaySeconds(client, request, limit),
      );
    }
    if (retryDelaySeconds > 0) {
      throw new HttpError(429, 'rateLimited', 'Too many code requests', {
        'Retry-After': String(retryDelaySeconds),
      });
    }
    await client.query(
      'INSERT INTO code_requests (request_id, subject_hash) VALUES ($1, $2), ($1, $3)',
      [requestId, hashSecret(email), hashSecret(clientAddress)],
    );
  });
}

/** A code that could not be sent must not use up the email's limit. */
export async function uncountEmailRequest(
  pool: Pool,
  { requestId, email }: CodeRequest,
): Promise<void> {
  await pool.query('DELETE FROM code_requests WHERE request_id = $1 AND subject_hash = $2', [
    requestId,
    hashSecret(email),
  ]);
}
