import { randomBytes } from 'node:crypto';
import { dropDatabase, ensureDatabase } from './localDatabase';
import { type ServerProcess, startServerProcess } from './serverProcess';
import { startSmtpSink } from './smtpSink';

export interface BackendOptions {
  instanceCount?: number;
  environment?: Record<string, string>;
  entryPath?: string;
  onCode?: (email: string, code: string) => void;
}

export interface TemporaryBackend {
  instances: ServerProcess[];
  databaseUrl: string;
  getSentCode(email: string): string | undefined;
  /** Stops every process and drops the database. */
  stop(): Promise<void>;
}

/** Starts real server processes on a new database, with an SMTP sink. For tests and benchmarks. */
export async function startTemporaryBackend({
  instanceCount = 1,
  environment,
  entryPath,
  onCode,
}: BackendOptions = {}): Promise<TemporaryBackend> {
  const databaseName = `ratewright_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = await ensureDatabase(databaseName);
  const sentCodes = new Map<string, string>();
  const smtpSink = await startSmtpSink((email, code) => {
    sentCodes.set(email, code);
    onCode?.(email, code);
  });
  const instances = await Promise.all(
    Array.from({ length: instanceCount }, () =>
      startServerProcess(
        { DATABASE_URL: databaseUrl, SMTP_URL: smtpSink.url, ...environment },
        entryPath,
      ),
    ),
  );
  return {
    instances,
    databaseUrl,
    getSentCode: email => sentCodes.get(email),
    async stop() {
      await Promise.all(instances.map(instance => instance.stop()));
      await smtpSink.stop();
      await dropDatabase(databaseName);
    },
  };
}
