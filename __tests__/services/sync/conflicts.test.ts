import type { Invoice } from '../../../domain/entities/invoice';
import {
  selectInvoices,
  selectIsPossibleDuplicate,
  selectPayments,
} from '../../../store/selectors/invoiceSelectors';
import { selectQuotes } from '../../../store/selectors/quoteSelectors';
import { selectShopRates } from '../../../store/selectors/shopSelectors';
import {
  changeInvoiceTax,
  createInvoice,
  deletePayment,
} from '../../../store/thunks/invoiceThunks';
import { deleteDraftQuote } from '../../../store/thunks/quoteThunks';
import { saveRateInputs } from '../../../store/thunks/shopThunks';
import { buildRateInputs } from '../../../testHelpers/builders';
import {
  createBackupText,
  createDraft,
  createSignedInvoice,
  getBalance,
  payInvoice,
  restoreBackupText,
  signQuote,
  startSyncedDevices,
  syncDevices,
} from '../../../testHelpers/deviceActions';
import { readEntity, readRecord } from '../../../testHelpers/testDevice';

it('gives a clashing number a suffix on both devices', async () => {
  const devices = await startSyncedDevices(2);
  await Promise.all(devices.map(createDraft));

  await syncDevices(...devices);

  for (const device of devices) {
    expect(
      selectQuotes(device.getState())
        .map(quote => quote.number)
        .sort(),
    ).toEqual(['Q-0001', 'Q-0001-B']);
  }
});

it('keeps a signature when another device later deletes its stale draft', async () => {
  const [phone, tablet] = await startSyncedDevices(2);
  const quoteId = await createDraft(phone);
  await syncDevices(phone, tablet);
  await signQuote(phone, quoteId);
  tablet.adapters.clock.advanceHours(5);
  await tablet.dispatch(deleteDraftQuote(quoteId));

  await syncDevices(tablet, phone);

  expect(await readRecord(tablet, 'quote', quoteId)).toMatchObject({
    deleted: false,
    data: { acceptMethod: 'signature' },
  });
});

it('makes one invoice when two devices invoice one acceptance', async () => {
  const [phone, tablet] = await startSyncedDevices(2);
  const quoteId = await createDraft(phone);
  await signQuote(phone, quoteId);
  await syncDevices(phone, tablet);
  await phone.dispatch(changeInvoiceTax(await phone.dispatch(createInvoice(quoteId)), 10));
  tablet.adapters.clock.advanceHours(5);
  await tablet.dispatch(createInvoice(quoteId));

  await syncDevices(phone, tablet);

  expect(selectInvoices(tablet.getState())).toMatchObject([{ totalCents: 55_000 }]);
});

it('marks one of two invoices as a possible duplicate when two devices accept one quote', async () => {
  const [phone, tablet] = await startSyncedDevices(2);
  const quoteId = await createDraft(phone);
  await syncDevices(phone, tablet);
  tablet.adapters.clock.advanceHours(1);
  const invoices: Invoice[] = [];
  for (const device of [phone, tablet]) {
    await signQuote(device, quoteId);
    invoices.push(
      await readEntity(device, 'invoice', await device.dispatch(createInvoice(quoteId))),
    );
  }

  await syncDevices(phone, tablet);

  expect(invoices.map(invoice => selectIsPossibleDuplicate(phone.getState(), invoice))).toEqual([
    true,
    false,
  ]);
});

it('keeps both payments when two devices overpay', async () => {
  const [phone, tablet] = await startSyncedDevices(2);
  const { invoiceId } = await createSignedInvoice(phone);
  await syncDevices(phone, tablet);
  await payInvoice(phone, invoiceId, 50_000);
  await payInvoice(tablet, invoiceId, 20_000);

  await syncDevices(phone, tablet);

  expect(getBalance(phone, invoiceId).overpaidCents).toBe(20_000);
});

describe('a restore while signed in', () => {
  it('reaches the other devices', async () => {
    const [phone, tablet] = await startSyncedDevices(2);
    const backupText = await createBackupText(phone);
    await phone.dispatch(saveRateInputs(buildRateInputs({ profitPct: 50 })));
    await syncDevices(phone, tablet);

    await restoreBackupText(phone, backupText);
    await syncDevices(phone, tablet);

    expect(selectShopRates(tablet.getState()).profitPct).toBe(20);
  });

  it('does not make a deleted payment count again', async () => {
    const [device] = await startSyncedDevices(1);
    const paymentId = await payInvoice(device, (await createSignedInvoice(device)).invoiceId, 100);
    const backupText = await createBackupText(device);
    await device.dispatch(deletePayment(paymentId));
    await syncDevices(device);

    await restoreBackupText(device, backupText);
    await syncDevices(device);

    expect(selectPayments(device.getState())).toEqual([]);
  });
});
