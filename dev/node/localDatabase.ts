import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

/** The URL of `databaseName` on the server that DATABASE_URL names, or on localhost. */
function getDatabaseUrl(databaseName: string): string {
  const url = new URL(
    process.env.DATABASE_URL ?? `postgres://${encodeURIComponent(userInfo().username)}@localhost`,
  );
  url.pathname = databaseName;
  return url.href;
}

/** Runs one statement on its own connection, and resolves to the rows. */
export async function runQuery(
  databaseUrl: string,
  sql: string,
  values: unknown[] = [],
): Promise<Record<string, unknown>[]> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates the database unless it exists, and resolves to its URL. */
export async function ensureDatabase(databaseName: string): Promise<string> {
  const adminUrl = getDatabaseUrl('postgres');
  const rows = await runQuery(adminUrl, 'SELECT 1 FROM pg_database WHERE datname = $1', [
    databaseName,
  ]);
  if (rows.length === 0) {
    await runQuery(
      adminUrl,
      `CREATE DATABASE ${escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
  return getDatabaseUrl(databaseName);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runQuery(
    getDatabaseUrl('postgres'),
    `DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`,
  );
}
