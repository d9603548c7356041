import fc from 'fast-check';
import { parseBackup } from '../../domain/backup/backupParser';
import { FileError } from '../../domain/errors';
import type { EntityRecord } from '../../domain/records/entityRecord';
import { STARTER_TASKS } from '../../domain/starterTasks';
import { encodeUtf8 } from '../../domain/textEncoding';
import { saveLogo } from '../../store/thunks/shopThunks';
import { deleteTask } from '../../store/thunks/taskThunks';
import { acceptedQuoteArbitrary, specialTextArbitrary } from '../../testHelpers/arbitraries';
import { buildCustomer, buildRecord, buildTask } from '../../testHelpers/builders';
import {
  createBackupText,
  createSignedInvoice,
  payInvoice,
  restoreBackupText,
  signInDevice,
  TEST_EMAIL,
} from '../../testHelpers/deviceActions';
import { getPropertyOptions } from '../../testHelpers/propertyOptions';
import { failNthWrite, type TestAdapters } from '../../testHelpers/testAdapters';
import {
  readAllRecords,
  saveEntities,
  startDevice,
  startShop,
  type TestDevice,
} from '../../testHelpers/testDevice';

async function startShopWithJob() {
  const device = await startShop();
  const { invoiceId } = await createSignedInvoice(device);
  await payInvoice(device, invoiceId, 20_000);
  return device;
}

/** Makes each ranged read return at most `chunkSize` bytes. */
function limitChunkSize({ fileSystem }: TestAdapters, chunkSize: number) {
  const { readBase64 } = fileSystem;
  fileSystem.readBase64 = (path, range) =>
    readBase64(path, range && { ...range, length: Math.min(range.length, chunkSize) });
}

function parseInChunks(text: string, chunkSize: number) {
  const byteString = encodeUtf8(text);
  const records: EntityRecord[] = [];
  let offset = 0;
  const readChunk = async () => byteString.slice(offset, (offset += chunkSize));
  return parseBackup(readChunk, record => {
    records.push(record);
  }).then(() => records);
}

describe('backup, then restore', () => {
  it('keeps every field and image byte', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(acceptedQuoteArbitrary, { maxLength: 3 }),
        specialTextArbitrary,
        fc.uint8Array({ minLength: 1, size: 'large' }),
        fc.integer({ min: 50, max: 100_000 }),
        async (quotes, name, logoBytes, chunkSize) => {
          const source = await startShopWithJob();
          await saveEntities(source, {
            quote: quotes,
            customer: [buildCustomer({ name, address: 'José Nguyễn, 72°F \0 \uD800' })],
          });
          await source.dispatch(
            saveLogo({ base64: Buffer.from(logoBytes).toString('base64'), extension: 'png' }),
          );
          await source.dispatch(deleteTask(STARTER_TASKS[0].id));
          const target = await startDevice();
          limitChunkSize(target.adapters, chunkSize);

          await restoreBackupText(target, await createBackupText(source));

          expect(await readAllRecords(await startDevice(target.adapters))).toEqual(
            await readAllRecords(source),
          );
        },
      ),
      getPropertyOptions(20),
    ));

  it('reads the same records at any chunk size', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(specialTextArbitrary, { minLength: 1, maxLength: 3 }),
        fc.integer({ min: 1, max: 60 }),
        async (names, chunkSize) => {
          const records = names.map(name => buildRecord('task', buildTask({ name })));

          expect(
            await parseInChunks(
              `\uFEFF${JSON.stringify({ schemaVersion: 1, records })}`,
              chunkSize,
            ),
          ).toEqual(records);
        },
      ),
      getPropertyOptions(300),
    ));

  it('gives the same result with a BOM, CRLF, indentation and another key order', async () => {
    const source = await startShopWithJob();
    const reverseKeys = (_key: string, value: unknown) =>
      value?.constructor.name === 'Object'
        ? Object.fromEntries(Object.entries(value).reverse())
        : value;
    const text = JSON.stringify(
      JSON.parse(await createBackupText(source)),
      reverseKeys,
      4,
    ).replaceAll('\n', '\r\n');
    const target = await startDevice();

    await restoreBackupText(target, `\uFEFF${text}`);

    expect(await readAllRecords(target)).toEqual(await readAllRecords(source));
  });

  it('carries the text size', async () => {
    const [source, target] = [await startShop(), await startDevice()];
    await source.database.updateDeviceState({ textScale: 1.5, themeMode: 'dark' });

    await restoreBackupText(target, await createBackupText(source));

    expect(target.database.deviceState).toMatchObject({ textScale: 1.5, themeMode: 'system' });
  });

  it('changes neither the subscription nor who is signed in', async () => {
    const target = await startShop();
    const entitlement = { active: true, plan: 'yearly' } as const;
    await signInDevice(target);
    await target.database.updateDeviceState({ entitlement });

    await restoreBackupText(target, await createBackupText(await startShopWithJob()));

    expect(target.getState().app).toMatchObject({
      deviceState: { entitlement, sync: { email: TEST_EMAIL } },
      syncStatus: { hasSession: true },
    });
  });

  it('leaves none of the replaced data on the device', async () => {
    const target = await startShopWithJob();

    await restoreBackupText(target, await createBackupText(await startShop()));

    expect([...target.adapters.storage.values.values()].join()).not.toContain('Whitfield');
    expect(await target.adapters.fileSystem.listDirectory('/documents/images')).toEqual([]);
  });
});

describe('an invalid file', () => {
  it.each<[string, (text: string) => string | Buffer]>([
    ['backupTruncated', text => text.slice(0, -300)],
    ['notABackup', () => '{"name":"other app"}'],
    ['notABackup', () => 'Name,Price'],
    ['notABackup', () => ''],
    ['backupTooNew', () => '{"records":[{"future":true}],"schemaVersion":2}'],
    ['backupDamaged', text => text.replace('"path":"images/', '"path":"images/../../')],
    ['backupDamaged', text => text.replace('"signatureUri":"images/', '"signatureUri":"/etc/')],
    ['backupDamaged', text => text.replace('"amountCents":20000', '"amountCents":-1')],
    ['backupDamaged', text => text.replace(/\n.*,/, line => line + line)],
    ['backupDamaged', text => text + text],
    ['fileNotUtf8', text => Buffer.from(`\uFEFF${text}`, 'utf16le')],
    ['fileNotUtf8', text => Buffer.from(text.replace('Dana', 'José'), 'latin1')],
  ])('is rejected with %s and changes nothing (case %#)', async (code, damageText) => {
    const device = await startShopWithJob();
    const content = damageText(await createBackupText(device));
    const expectedValues = new Map(device.adapters.storage.values);

    await expect(restoreBackupText(device, content)).rejects.toMatchObject({ code });

    expect(device.adapters.storage.values).toEqual(expectedValues);
  });

  it('either parses as JSON.parse does or throws FileError, after any mutation', () => {
    const text = JSON.stringify({ schemaVersion: 1, records: [buildRecord('task', buildTask())] });
    const insertions = fc.string({ unit: fc.constantFrom(...'{}[]",:\\ 1n'), maxLength: 3 });
    return fc.assert(
      fc.asyncProperty(
        fc.nat(text.length),
        fc.nat(4),
        insertions,
        async (index, removedCount, insertion) => {
          const mutatedText = text.slice(0, index) + insertion + text.slice(index + removedCount);

          await parseInChunks(mutatedText, 64).then(
            records => expect(JSON.parse(mutatedText).records).toMatchObject(records),
            error => expect(error).toBeInstanceOf(FileError),
          );
        },
      ),
      getPropertyOptions(3_000),
    );
  });
});

it('leaves all the old data or all the new, whichever write of a restore fails', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const source = await startShopWithJob();
  const text = await createBackupText(source);
  const readData = async (device: TestDevice) =>
    (await readAllRecords(device)).map(record => record.data);
  const statuses = new Set<string>();

  for (let writeIndex = 0, hasFailed = true; hasFailed; writeIndex += 1) {
    const target = await startShopWithJob();
    const oldData = await readData(target);
    const fault = failNthWrite(target.adapters, writeIndex);

    const [{ status }] = await Promise.allSettled([restoreBackupText(target, text)]);
    hasFailed = fault.hasFailed;
    statuses.add(status);

    expect(await readData(await startDevice(target.adapters))).toEqual(
      status === 'fulfilled' ? await readData(source) : oldData,
    );
  }

  expect(statuses).toEqual(new Set(['rejected', 'fulfilled']));
});
