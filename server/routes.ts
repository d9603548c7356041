import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { BYTES_PER_KB } from '../domain/limits';
import { HttpError, parseRequest } from '../domain/sync/httpError';
import {
  codeRequestSchema,
  MAX_BODY_BYTES,
  pullQuerySchema,
  verifyRequestSchema,
} from '../domain/sync/protocol';
import { validatePush } from '../domain/sync/pushValidation';
import { authenticateToken, deleteSession, deleteUser } from './auth/sessions';
import { sendSignInCode, verifySignInCode } from './auth/signInCodes';
import type { Mailer } from './mailer';
import { readPullPage } from './records/readPullPage';
import { storePush } from './records/storePush';

const MAX_AUTH_BODY_BYTES = 4 * BYTES_PER_KB;

export interface ServerContext {
  pool: Pool;
  mailer: Mailer;
  logger: Logger;
}

export interface ApiRequest {
  query: Record<string, string>;
  /** Empty when the request has no bearer token. */
  token: string;
  clientAddress: string;
  /** Reads on demand, so that a route can authenticate before it buffers a large body. */
  readJsonBody(maxBytes: number): Promise<unknown>;
}

/** Resolves to the response body, or to undefined for 204. */
export type RouteHandler = (request: ApiRequest) => Promise<object | void>;

/** Returns the handlers by method and path. */
export function createRoutes(context: ServerContext): Record<string, RouteHandler> {
  const { pool } = context;
  return {
    'GET /health': async () => {
      await pool.query('SELECT 1').catch(() => {
        throw new HttpError(503, 'databaseUnavailable', 'The database did not answer');
      });
      return { status: 'ok' };
    },
    'POST /auth/code': async ({ readJsonBody, clientAddress }) => {
      const { email } = parseRequest(codeRequestSchema, await readJsonBody(MAX_AUTH_BODY_BYTES));
      await sendSignInCode(context, email, clientAddress);
    },
    'POST /auth/verify': async ({ readJsonBody }) => {
      const { email, code } = parseRequest(
        verifyRequestSchema,
        await readJsonBody(MAX_AUTH_BODY_BYTES),
      );
      return verifySignInCode(pool, email, code);
    },
    'POST /sync/push': async ({ token, readJsonBody }) => {
      const userId = await authenticateToken(pool, token);
      const { records, response } = validatePush(await readJsonBody(MAX_BODY_BYTES));
      await storePush(pool, userId, records);
      return response;
    },
    'GET /sync/pull': async ({ token, query }) => {
      const userId = await authenticateToken(pool, token);
      return readPullPage(pool, userId, parseRequest(pullQuerySchema, query).since);
    },
    'DELETE /auth/session': async ({ token }) => {
      await authenticateToken(pool, token);
      await deleteSession(pool, token);
    },
    'DELETE /account': async ({ token }) => deleteUser(pool, await authenticateToken(pool, token)),
  };
}
