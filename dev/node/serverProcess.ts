import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

const SERVER_DIRECTORY = join(__dirname, '../../server');

export interface ServerProcess {
  url: string;
  logLines: string[];
  /** Sends SIGTERM, and resolves to the exit code. */
  stop(): Promise<number | null>;
}

/** Runs the production entry point in a child process, by default on a free port. */
export function startServerProcess(
  environment: Record<string, string>,
  entryPath: string = 'main.ts',
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      MAIL_FROM: 'Ratewright <dev@ratewright.example>',
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  const logLines: string[] = [];

  function stop(): Promise<number | null> {
    child.kill('SIGTERM');
    return exitCode;
  }

  return new Promise((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', line => {
      logLines.push(line);
      const { port } = JSON.parse(line);
      if (port) {
        resolve({ url: `http://127.0.0.1:${port}`, logLines, stop });
      }
    });
    exitCode.then(code =>
      reject(new Error(`The server exited with code ${code}: ${logLines.join('\n')}`)),
    );
  });
}
