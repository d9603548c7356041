import { once } from 'node:events';
import { parseConfig } from './config';
import { createLogger } from './logger';
import { startServer } from './startServer';

const logger = createLogger();

async function main(): Promise<void> {
  const server = await startServer(parseConfig(process.env), logger);
  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info({ port: server.port }, 'Listening');
  await stopSignal;
  await server.stop();
  logger.info('Stopped');
}

main().catch(error => {
  logger.fatal({ error }, 'The server failed');
  process.exitCode = 1;
});
