import { randomUUID } from 'node:crypto';
import { FakeApi } from '../dev/fakes/fakeApi';
import { addLines } from '../domain/quotes/quoteEdits';
import { describeOffer } from '../domain/quotes/quoteStatus';
import { shareBackup } from '../services/backup/createBackup';
import { restoreBackup, validateBackup } from '../services/backup/restoreBackup';
import { completeSignIn, planSignIn } from '../services/sync/account';
import { selectBalanceCalculator, selectInvoicesById } from '../store/selectors/invoiceSelectors';
import { acceptQuoteWithSignature } from '../store/thunks/acceptanceThunks';
import { createInvoice, recordPayment } from '../store/thunks/invoiceThunks';
import { createQuote, editQuote } from '../store/thunks/quoteThunks';
import { buildCustomer, buildLine, buildPayment, SIGNATURE_STROKES } from './builders';
import { createTestAdapters } from './testAdapters';
import { readEntity, saveEntities, startShop, type TestDevice } from './testDevice';

export const TEST_EMAIL = 'owner@example.com';

export function ignoreProgress() {}

/** Creates a customer and a draft whose Good tier has one $500 line. */
export async function createDraft(device: TestDevice) {
  const customer = buildCustomer();
  const quoteId = randomUUID();
  await saveEntities(device, { customer: [customer] });
  await device.dispatch(createQuote(quoteId, customer.id));
  await device.dispatch(
    editQuote(quoteId, quote => addLines(quote, 'good', [buildLine({ unitPriceCents: 50_000 })])),
  );
  return quoteId;
}

export async function signQuote(device: TestDevice, quoteId: string) {
  const offer = describeOffer(await readEntity(device, 'quote', quoteId), 'good', '');
  await device.dispatch(acceptQuoteWithSignature(offer, SIGNATURE_STROKES));
}

/** Creates a signed quote and its unpaid $500 invoice. */
export async function createSignedInvoice(device: TestDevice) {
  const quoteId = await createDraft(device);
  await signQuote(device, quoteId);
  return { quoteId, invoiceId: await device.dispatch(createInvoice(quoteId)) };
}

export async function payInvoice(device: TestDevice, invoiceId: string, amountCents: number) {
  const payment = buildPayment({ invoiceId, amountCents });
  await device.dispatch(recordPayment(payment));
  return payment.id;
}

export function getBalance({ getState }: TestDevice, invoiceId: string) {
  return selectBalanceCalculator(getState())(selectInvoicesById(getState()).get(invoiceId)!);
}

export async function verifyAccount({ api, adapters }: TestDevice, email = TEST_EMAIL) {
  await api.requestCode(email);
  return { ...(await api.verifyCode(email, adapters.api.getSentCode(email)!)), email };
}

export async function signInDevice(device: TestDevice, email = TEST_EMAIL) {
  const account = await verifyAccount(device, email);
  await completeSignIn(device, account, planSignIn(device, account).singletonSource ?? 'account');
}

/** Two rounds deliver every device's changes to every other. */
export async function syncDevices(...devices: TestDevice[]) {
  for (const device of [...devices, ...devices]) {
    await device.syncEngine.sync();
  }
}

/** Starts devices that share one account and hold the same data. */
export async function startSyncedDevices(deviceCount: number) {
  const api = new FakeApi();
  const devices: TestDevice[] = [];
  while (devices.length < deviceCount) {
    const device = await startShop({}, createTestAdapters(api));
    await signInDevice(device);
    devices.push(device);
  }
  await syncDevices(...devices);
  return devices;
}

export async function createBackupText(device: TestDevice) {
  await shareBackup(device, ignoreProgress);
  return device.adapters.sharedFiles.at(-1)!.text;
}

export async function restoreBackupText(device: TestDevice, content: string | Buffer) {
  const path = '/cache/backup.json';
  const bytes = Buffer.from(content);
  device.adapters.fileSystem.files.set(path, bytes.toString('latin1'));
  const backup = await validateBackup(device, { path, sizeBytes: bytes.length }, ignoreProgress);
  await restoreBackup(device, backup, ignoreProgress);
}
