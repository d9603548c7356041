// `npm run dev`: the browser preview, the real server and an SMTP sink that prints sign-in codes.
import { ensureDatabase, runQuery } from './node/localDatabase';
import { startPreviewServer } from './node/previewServer';
import { type ServerProcess, startServerProcess } from './node/serverProcess';
import { startSmtpSink } from './node/smtpSink';
import { API_PORT, PREVIEW_PORT } from './ports';

async function startApi(smtpUrl: string): Promise<ServerProcess | undefined> {
  try {
    const databaseUrl = process.env.DATABASE_URL ?? (await ensureDatabase('ratewright_dev'));
    await runQuery(databaseUrl, 'SELECT 1');
    return await startServerProcess({
      DATABASE_URL: databaseUrl,
      SMTP_URL: smtpUrl,
      PORT: String(API_PORT),
    });
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    console.log(
      `Sign-in and sync are off: the server needs PostgreSQL and port ${API_PORT} (${message || code}).`,
    );
    return undefined;
  }
}

async function main(): Promise<void> {
  const smtpSink = await startSmtpSink((email, code) =>
    console.log(`Sign-in code for ${email}: ${code}`),
  );
  const api = await startApi(smtpSink.url);
  // Vite exits this process on SIGTERM, which would leave the child running.
  process.on('exit', () => api?.stop());
  const preview = await startPreviewServer(PREVIEW_PORT, `http://127.0.0.1:${API_PORT}`);
  console.log(`Ratewright preview: ${preview.resolvedUrls?.local[0]}`);
}

main();
