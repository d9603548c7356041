import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startPreviewServer } from '../../dev/node/previewServer';
import { startTemporaryBackend } from '../../dev/node/temporaryBackend';

const E2E_PREVIEW_PORT = 5273;

/** Starts the preview and the real server, on a database and an SMTP sink of their own. */
export default async function startEnvironment() {
  // The workers are other processes, so they read sign-in codes from files.
  const mailDirectory = mkdtempSync(join(tmpdir(), 'ratewright-mail-'));
  const backend = await startTemporaryBackend({
    onCode: (email, code) => writeFileSync(join(mailDirectory, email), code),
  });
  const preview = await startPreviewServer(E2E_PREVIEW_PORT, backend.instances[0].url);
  process.env.E2E_PREVIEW_URL = preview.resolvedUrls?.local[0];
  process.env.E2E_MAIL_DIRECTORY = mailDirectory;

  return async () => {
    await preview.close();
    await backend.stop();
    rmSync(mailDirectory, { recursive: true });
  };
}
