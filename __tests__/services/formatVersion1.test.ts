// These fixtures were written by format version 1. Never regenerate them: every later release must
// open them whole.
import { readFileSync } from 'node:fs';
import { createFakeFileSystem } from '../../dev/fakes/fakeFileSystem';
import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { selectReceivables } from '../../store/selectors/invoiceSelectors';
import { selectQuotes, selectQuoteStatus } from '../../store/selectors/quoteSelectors';
import { restoreBackupText } from '../../testHelpers/deviceActions';
import { createTestAdapters } from '../../testHelpers/testAdapters';
import { readAllRecords, startDevice } from '../../testHelpers/testDevice';

const backupText = readFileSync('__tests__/fixtures/version1/backup.json', 'utf8');
const deviceContents = JSON.parse(readFileSync('__tests__/fixtures/version1/device.json', 'utf8'));

function openStorageFixture() {
  return startDevice({
    ...createTestAdapters(),
    storage: createFakeStorage(new Map(Object.entries(deviceContents.storage))),
    fileSystem: createFakeFileSystem(new Map(Object.entries(deviceContents.files))),
  });
}

async function restoreBackupFixture() {
  const device = await startDevice();
  await restoreBackupText(device, backupText);
  return device;
}

describe.each([
  ['storage', openStorageFixture],
  ['backup', restoreBackupFixture],
])('version 1 %s', (_name, openFixture) => {
  it('keeps every record', async () => {
    expect(await readAllRecords(await openFixture())).toEqual(
      expect.arrayContaining(JSON.parse(backupText).records),
    );
  });

  it('shows the same statuses and balance', async () => {
    const state = (await openFixture()).getState();

    expect(selectQuotes(state).map(quote => selectQuoteStatus(state, quote))).toEqual([
      'draft',
      'invoiced',
      'invoiced',
    ]);
    expect(selectReceivables(state).owedCents).toBe(20_790);
  });
});
