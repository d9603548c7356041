import { randomInt, randomUUID } from 'node:crypto';
import type { Pool } from 'pg';
import { HttpError } from '../../domain/sync/httpError';
import {
  MAX_CODE_ATTEMPTS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  type VerifyResponse,
} from '../../domain/sync/protocol';
import { runInTransaction } from '../postgres';
import type { ServerContext } from '../routes';
import { hashSecret } from './hashSecret';
import { countCodeRequest, uncountEmailRequest } from './rateLimits';
import { createSession } from './sessions';

export async function sendSignInCode(
  { pool, mailer, logger }: ServerContext,
  email: string,
  clientAddress: string,
): Promise<void> {
  const request = { requestId: randomUUID(), email, clientAddress };
  await countCodeRequest(pool, request);
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  try {
    await mailer.sendSignInCode(email, code);
  } catch (error) {
    // An SMTP error's message can contain the recipient's address.
    logger.error({ errorCode: (error as NodeJS.ErrnoException).code }, 'Sending mail failed');
    await uncountEmailRequest(pool, request);
    throw new HttpError(503, 'mailUnavailable', 'The SMTP server did not accept the message');
  }
  await pool.query(
    `INSERT INTO sign_in_codes (email, code_hash, expires_at)
     VALUES ($1, $2, now() + make_interval(mins => $3))
     ON CONFLICT (email) DO UPDATE
       SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`,
    [email, hashSecret(`${email} ${code}`), SIGN_IN_CODE_LIFETIME_MINUTES],
  );
}

/** Consumes the code and opens a session, creating the user if needed. */
export async function verifySignInCode(
  pool: Pool,
  email: string,
  code: string,
): Promise<VerifyResponse> {
  const response = await runInTransaction(pool, async client => {
    // The update locks the row, so parallel attempts are counted one at a time.
    const attempt = await client.query<{ isMatch: boolean }>(
      `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
       WHERE email = $1 AND expires_at > now() AND attempt_count < $3
       RETURNING code_hash = $2 AS "isMatch"`,
      [email, hashSecret(`${email} ${code}`), MAX_CODE_ATTEMPTS],
    );
    if (!attempt.rows[0]?.isMatch) {
      // Throwing here would roll back the attempt count.
      return null;
    }
    await client.query('DELETE FROM sign_in_codes WHERE email = $1', [email]);
    return createSession(client, email);
  });
  if (!response) {
    throw new HttpError(400, 'invalidCode', 'code is wrong or has expired');
  }
  return response;
}
