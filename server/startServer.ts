import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import { deleteExpiredRows } from './auth/expiredRows';
import type { ServerConfig } from './config';
import { createHttpServer } from './http/httpServer';
import { createMailer } from './mailer';
import { createPool, runMigrations } from './postgres';
import { createRoutes } from './routes';

const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;
const SHUTDOWN_TIMEOUT_MS = 10_000;

export interface RunningServer {
  port: number;
  /** Lets running requests finish, then closes every connection. */
  stop(): Promise<void>;
}

export async function startServer(config: ServerConfig, logger: Logger): Promise<RunningServer> {
  await runMigrations(config.DATABASE_URL, logger);
  const pool = createPool(config.DATABASE_URL, logger);
  const routes = createRoutes({ pool, logger, mailer: createMailer(config) });
  const httpServer = createHttpServer(routes, logger, config.TRUST_PROXY);
  await once(httpServer.listen(config.PORT, config.HOST), 'listening');

  const cleanupTimer = setInterval(() => {
    deleteExpiredRows(pool).catch(error => logger.warn({ error }, 'Deleting expired rows failed'));
  }, CLEANUP_INTERVAL_MS);

  return {
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      clearInterval(cleanupTimer);
      const timeoutTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await once(httpServer.close(), 'close');
      clearTimeout(timeoutTimer);
      await pool.end();
    },
  };
}
