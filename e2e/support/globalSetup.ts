import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dropDatabase, ensureDatabase } from '../../dev/node/localDatabase';
import { startPreviewServer } from '../../dev/node/previewServer';
import { startServerProcess } from '../../dev/node/serverProcess';
import { startSmtpSink } from '../../dev/node/smtpSink';

const E2E_PREVIEW_PORT = 5273;

/** Starts the preview and the real server, on a database and an SMTP sink of their own. */
export default async function startEnvironment() {
  const databaseName = `ratewright_e2e_${process.pid}`;
  const mailDirectory = mkdtempSync(join(tmpdir(), 'ratewright-mail-'));
  const smtpSink = await startSmtpSink((email, code) =>
    writeFileSync(join(mailDirectory, email), code),
  );
  const api = await startServerProcess({
    DATABASE_URL: await ensureDatabase(databaseName),
    SMTP_URL: smtpSink.url,
  });
  const preview = await startPreviewServer(E2E_PREVIEW_PORT, api.url);
  process.env.E2E_PREVIEW_URL = preview.resolvedUrls?.local[0];
  process.env.E2E_MAIL_DIRECTORY = mailDirectory;

  return async () => {
    await preview.close();
    await api.stop();
    await smtpSink.stop();
    await dropDatabase(databaseName);
    rmSync(mailDirectory, { recursive: true });
  };
}
