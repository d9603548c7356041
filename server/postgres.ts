import { join } from 'node:path';
import { runner } from 'node-pg-migrate';
import { Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 20_000;
const STATEMENT_TIMEOUT_MS = 30_000;

export function createPool(databaseUrl: string, logger: Logger): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
  });
  // Without listeners, a database restart would end the process. The pool reports idle clients
  // only, so each client needs its own listener too.
  const logLostConnection = (error: Error): void => logger.warn({ error }, 'Connection lost');
  pool.on('error', logLostConnection);
  pool.on('connect', client => client.on('error', logLostConnection));
  return pool;
}

/** Instances that start together wait for each other. */
export async function runMigrations(databaseUrl: string, logger: Logger): Promise<void> {
  await runner({
    databaseUrl,
    dir: join(__dirname, 'migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    log: message => logger.debug(message),
  });
}

export async function runInTransaction<Result>(
  pool: Pool,
  work: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await work(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // A connection that cannot roll back is destroyed instead of reused.
    await client.query('ROLLBACK').then(() => client.release(), client.release);
    throw error;
  }
}
