// Run in a child process with a small heap. Prints the error code for each input past a limit.
import type { Adapters } from '../adapters/types';
import { FILE_CHUNK_BYTES } from '../constants/batching';
import { createFakeFileSystem } from '../dev/fakes/fakeFileSystem';
import { parseBackup } from '../domain/backup/backupParser';
import { MAX_AMOUNT_CENTS, MAX_BACKUP_BYTES, MAX_CSV_BYTES } from '../domain/limits';
import { parsePriceBookCsv } from '../domain/priceBookCsv';
import { parseEntity } from '../domain/records/entityRecord';
import { validateBackup } from '../services/backup/restoreBackup';
import { pickLogo } from '../services/logo';
import { pickCsvTable } from '../services/priceBookFiles';
import type { ServiceContext } from '../services/types';
import {
  buildAcceptedQuote,
  buildLine,
  buildPayment,
  buildQuote,
  buildTask,
  buildTiers,
} from './builders';

/** A context whose picked file has `sizeBytes` but no content, so that any read of it fails. */
function createContext(sizeBytes: number) {
  const filePicker = { pickFile: async () => ({ path: '/cache/missing', sizeBytes }) };
  const adapters: Partial<Adapters> = { filePicker, fileSystem: createFakeFileSystem() };
  return { adapters } as ServiceContext;
}

function createEndlessValueSource() {
  let prefix = '{"records":[';
  return async () => {
    const chunk = prefix + '['.repeat(FILE_CHUNK_BYTES);
    prefix = '';
    return chunk;
  };
}

const ATTEMPTS: Record<string, () => unknown> = {
  csvSize: () => pickCsvTable(createContext(MAX_CSV_BYTES + 1)),
  csvRows: () => parsePriceBookCsv(`Name,Price\n${'a,1\n'.repeat(4_000_000)}`),
  backupSize: () =>
    validateBackup(
      createContext(0),
      { path: '/cache/missing', sizeBytes: MAX_BACKUP_BYTES + 1 },
      () => {},
    ),
  backupValue: () => parseBackup(createEndlessValueSource(), () => {}),
  logo: () =>
    pickLogo({
      pickImage: async () => ({
        status: 'picked',
        mimeType: 'image/gif',
        base64: 'A'.repeat(20_000_000),
      }),
    }),
  name: () => parseEntity('task', buildTask({ name: 'x'.repeat(20_000_000) })),
  notes: () => parseEntity('task', buildTask({ notes: 'x'.repeat(4_001) })),
  terms: () => parseEntity('quote', buildAcceptedQuote({ terms: 'x'.repeat(8_001) })),
  hours: () => parseEntity('task', buildTask({ laborHours: 999.01 })),
  quantity: () =>
    parseEntity('quote', buildQuote({ tiers: buildTiers([buildLine({ qty: 10_000 })]) })),
  amount: () => parseEntity('payment', buildPayment({ amountCents: MAX_AMOUNT_CENTS + 1 })),
};

async function main() {
  const codes: Record<string, string> = {};
  for (const [name, attempt] of Object.entries(ATTEMPTS)) {
    codes[name] = await Promise.resolve()
      .then(attempt)
      .then(
        () => 'accepted',
        error => error.code,
      );
  }
  console.log(JSON.stringify(codes));
}

main();
