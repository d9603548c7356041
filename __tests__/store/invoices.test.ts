import { randomUUID } from 'node:crypto';
import { calculateInvoiceBalance } from '../../domain/invoices/invoiceBalance';
import { createInvoiceFromQuote } from '../../domain/invoices/invoiceCreation';
import { copyTierLines } from '../../domain/quotes/quoteEdits';
import { selectFilteredInvoices, selectInvoices } from '../../store/selectors/invoiceSelectors';
import { acceptAndInvoiceQuote, invoiceDiagnosticFee } from '../../store/thunks/acceptanceThunks';
import {
  changeInvoiceTax,
  createInvoice,
  deletePayment,
  recordPayment,
  reissueInvoice,
  voidInvoice,
} from '../../store/thunks/invoiceThunks';
import { editQuote } from '../../store/thunks/quoteThunks';
import {
  buildAcceptedQuote,
  buildInvoice,
  buildLine,
  buildPayment,
  buildTiers,
} from '../../testHelpers/builders';
import {
  createDraft,
  createSignedInvoice,
  getBalance,
  payInvoice,
} from '../../testHelpers/deviceActions';
import { startShop } from '../../testHelpers/testDevice';

async function startInvoice() {
  const device = await startShop();
  return { device, ...(await createSignedInvoice(device)) };
}

describe('making an invoice', () => {
  it('turns the diagnostic fee into a line', () => {
    const invoice = createInvoiceFromQuote(
      buildAcceptedQuote({ diagnosticFeeCents: 8_900, memberDiscountPct: 15 }),
      'I-0001',
      new Date(),
    );

    expect(invoice.lines).toMatchObject([
      { unitPriceCents: 15_130 },
      { description: 'Diagnostic fee', unitPriceCents: 8_900 },
    ]);
  });

  it('twice gives one invoice', async () => {
    const { device, quoteId, invoiceId } = await startInvoice();

    await device.dispatch(createInvoice(quoteId));

    expect(selectInvoices(device.getState())).toMatchObject([{ id: invoiceId, number: 'I-0001' }]);
  });

  it('is rejected for a quote that is not accepted', async () => {
    const device = await startShop();

    await expect(device.dispatch(createInvoice(await createDraft(device)))).rejects.toMatchObject({
      code: 'quoteNotAccepted',
    });
  });

  it('with Bill now is rejected for several tiers', async () => {
    const device = await startShop();
    const quoteId = await createDraft(device);
    await device.dispatch(editQuote(quoteId, quote => copyTierLines(quote, 'good', 'best')));

    await expect(device.dispatch(acceptAndInvoiceQuote(quoteId))).rejects.toMatchObject({
      code: 'quoteHasSeveralTiers',
    });
  });

  it('for the diagnostic fee twice gives one invoice', async () => {
    const device = await startShop();
    const thunk = invoiceDiagnosticFee(await createDraft(device), randomUUID());

    await Promise.all([device.dispatch(thunk), device.dispatch(thunk)]);

    expect(selectInvoices(device.getState())).toMatchObject([{ totalCents: 8_900 }]);
  });
});

describe('payments', () => {
  async function startPartlyPaidInvoice() {
    const invoice = buildInvoice({ lines: [buildLine({ unitPriceCents: 29_800 })], taxPct: 8.25 });
    const device = await startShop({ invoice: [invoice] });
    return {
      device,
      invoiceId: invoice.id,
      paymentId: await payInvoice(device, invoice.id, 20_000),
    };
  }

  it('can settle the displayed balance exactly', async () => {
    const { device, invoiceId } = await startPartlyPaidInvoice();

    await payInvoice(device, invoiceId, 12_259);

    expect(getBalance(device, invoiceId).status).toBe('paid');
  });

  it.each([
    [12_260, 'amountExceedsBalance'],
    [0, 'amountNotPositive'],
  ])('of %i cents are rejected with %s', async (amountCents, code) => {
    const { device, invoiceId } = await startPartlyPaidInvoice();

    await expect(payInvoice(device, invoiceId, amountCents)).rejects.toMatchObject({ code });
  });

  it('change the status back when deleted', async () => {
    const { device, invoiceId, paymentId } = await startPartlyPaidInvoice();

    await device.dispatch(deletePayment(paymentId));

    expect(getBalance(device, invoiceId).status).toBe('unpaid');
  });

  it('are recorded once for one id', async () => {
    const { device, invoiceId } = await startInvoice();
    const thunk = recordPayment(buildPayment({ invoiceId }));

    await Promise.all([device.dispatch(thunk), device.dispatch(thunk)]);

    expect(getBalance(device, invoiceId).paidCents).toBe(10_000);
  });

  it('are not needed for a $0 invoice to be paid', () => {
    expect(calculateInvoiceBalance({ totalCents: 0 }, 0).status).toBe('paid');
  });

  it('keep the tax from lowering the total below them', async () => {
    const { device, invoiceId } = await startPartlyPaidInvoice();
    await payInvoice(device, invoiceId, 12_259);

    await expect(device.dispatch(changeInvoiceTax(invoiceId, 8))).rejects.toMatchObject({
      code: 'totalBelowPayments',
    });
  });
});

describe('a void invoice', () => {
  async function startVoidInvoice() {
    const { device, invoiceId } = await startInvoice();
    await payInvoice(device, invoiceId, 20_000);
    await device.dispatch(voidInvoice(invoiceId));
    return { device, invoiceId };
  }

  it('keeps its payments but owes nothing', async () => {
    const { device, invoiceId } = await startVoidInvoice();

    expect(getBalance(device, invoiceId)).toMatchObject({
      status: 'void',
      paidCents: 20_000,
      balanceCents: 0,
    });
  });

  it('takes no payment', async () => {
    const { device, invoiceId } = await startVoidInvoice();

    await expect(payInvoice(device, invoiceId, 100)).rejects.toMatchObject({ code: 'invoiceVoid' });
  });

  it('takes no tax change', async () => {
    const { device, invoiceId } = await startVoidInvoice();

    await expect(device.dispatch(changeInvoiceTax(invoiceId, 5))).rejects.toMatchObject({
      code: 'invoiceVoid',
    });
  });

  it('passes its payments to the replacement, which shows the excess as overpaid', async () => {
    const { device, invoiceId } = await startVoidInvoice();
    const quoteId = randomUUID();
    await device.dispatch(reissueInvoice(invoiceId, quoteId));
    await device.dispatch(
      editQuote(quoteId, quote => ({
        ...quote,
        tiers: buildTiers([buildLine({ unitPriceCents: 15_000 })]),
      })),
    );

    const replacementId = await device.dispatch(acceptAndInvoiceQuote(quoteId));

    expect(getBalance(device, replacementId)).toMatchObject({
      status: 'paid',
      overpaidCents: 5_000,
    });
    expect(getBalance(device, invoiceId).paidCents).toBe(0);
  });
});

it('lists owed invoices oldest first', async () => {
  const { device } = await startInvoice();

  await createSignedInvoice(device);

  expect(
    selectFilteredInvoices(device.getState(), '', 'owed').map(invoice => invoice.number),
  ).toEqual(['I-0001', 'I-0002']);
});
