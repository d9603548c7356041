import Big from 'big.js';
import fc from 'fast-check';
import { assignExportNames } from '../../domain/accounting/customerNames';
import { buildInvoiceRows } from '../../domain/accounting/invoiceRows';
import type { ExportPeriod } from '../../domain/accounting/periods';
import { sumBy } from '../../domain/collections';
import type { AcceptedQuote } from '../../domain/entities/quote';
import { createInvoiceFromQuote } from '../../domain/invoices/invoiceCreation';
import { parseMoneyCents, roundCents } from '../../domain/money';
import { priceTier } from '../../domain/quotes/tierPricing';
import { shareAccountingFiles } from '../../services/accountingExport';
import { createCustomer, updateCustomer } from '../../store/thunks/customerThunks';
import { acceptedQuoteArbitrary, specialTextArbitrary } from '../../testHelpers/arbitraries';
import {
  buildAcceptedQuote,
  buildCustomer,
  buildInvoice,
  buildLine,
  buildPayment,
  TEST_TIMESTAMP,
} from '../../testHelpers/builders';
import { ignoreProgress } from '../../testHelpers/deviceActions';
import { parseCsvRecords } from '../../testHelpers/fileContent';
import { getPropertyOptions } from '../../testHelpers/propertyOptions';
import { startShop, type TestDevice } from '../../testHelpers/testDevice';

async function exportFiles(device: TestDevice, period: ExportPeriod = 'everything') {
  await shareAccountingFiles(device, period, ignoreProgress);
  const files = device.adapters.sharedFiles.splice(0);
  const parseFiles = (prefix: string) =>
    files.filter(file => file.name.startsWith(prefix)).map(file => parseCsvRecords(file.text));
  return {
    invoiceFiles: parseFiles('Invoices'),
    invoices: parseFiles('Invoices').flat(),
    customers: parseFiles('Customers').flat(),
    payments: parseFiles('Payments').flat(),
  };
}

describe('invoices file', () => {
  it('repeats the number, customer and dates on each line', async () => {
    const invoice = buildInvoice({
      taxPct: 10,
      lines: [
        buildLine(),
        buildLine({ description: 'Filter, 16"x25"', qty: 2.5, unitPriceCents: 6_499 }),
      ],
    });

    const { invoices } = await exportFiles(await startShop({ invoice: [invoice] }));

    expect(Object.entries(invoices[1])).toEqual([
      ['Invoice No', 'I-0001'],
      ['Customer', 'Dana Whitfield'],
      ['Invoice Date', '01/15/2027'],
      ['Item Description', 'Filter, 16"x25"'],
      ['Qty', '2.5'],
      ['Rate', '64.99'],
      ['Amount', '162.48'],
      ['Tax', '16.25'],
      ['Due Date', '01/15/2027'],
    ]);
  });

  it('puts an invoice made on the evening of December 31 in December', async () => {
    const invoice = createInvoiceFromQuote(
      buildAcceptedQuote(),
      'I-0009',
      new Date('2026-12-31T18:30:00-08:00'),
    );

    const { invoices } = await exportFiles(
      await startShop({ invoice: [invoice, buildInvoice()] }),
      'lastMonth',
    );

    expect(invoices).toMatchObject([{ 'Invoice No': 'I-0009', 'Invoice Date': '12/31/2026' }]);
  });

  it.each([
    ['100 invoices', 101, 1, [100, 1]],
    ['1,000 rows, between invoices', 17, 60, [960, 60]],
  ])('splits at %s', async (_description, invoiceCount, lineCount, expectedRowCounts) => {
    const lines = Array.from({ length: lineCount }, () => buildLine());
    const device = await startShop({
      invoice: Array.from({ length: invoiceCount }, () => buildInvoice({ lines })),
    });

    expect((await exportFiles(device)).invoiceFiles.map(rows => rows.length)).toEqual(
      expectedRowCounts,
    );
  });
});

describe('payments file', () => {
  it('lists a payment in its own period, whatever the invoice date', async () => {
    const invoice = buildInvoice({ date: '2026-11-02' });
    const device = await startShop({
      invoice: [invoice],
      payment: [buildPayment({ invoiceId: invoice.id, note: '=cmd' })],
    });

    expect((await exportFiles(device, 'thisMonth')).payments).toEqual([
      {
        Date: '01/15/2027',
        Customer: 'Dana Whitfield',
        'Invoice No': 'I-0001',
        Method: 'Cash',
        Amount: '100.00',
        Note: "'=cmd",
      },
    ]);
  });
});

it('leaves out a void invoice and its payments', async () => {
  const invoice = buildInvoice({ voidedAt: TEST_TIMESTAMP });
  const device = await startShop({
    invoice: [invoice],
    payment: [buildPayment({ invoiceId: invoice.id })],
  });

  expect(await exportFiles(device)).toMatchObject({ invoices: [], payments: [] });
});

describe('customer names', () => {
  it('are unique and valid in QuickBooks for any input', () => {
    const names = fc.array(
      fc.oneof(specialTextArbitrary, fc.constantFrom('Al', 'AL', 'x'.repeat(200))),
    );
    fc.assert(
      fc.property(names, customerNames => {
        const exportNames = [
          ...assignExportNames(customerNames.map(name => buildCustomer({ name }))).values(),
        ];

        expect(new Set(exportNames.map(name => name.toLowerCase())).size).toBe(
          customerNames.length,
        );
        expect(exportNames.filter(name => !/^[^:"\t\r\n]{1,100}$/.test(name))).toEqual([]);
      }),
      getPropertyOptions(300),
    );
  });

  it('are the same in the customers and invoices files', async () => {
    const customerList = [buildCustomer(), buildCustomer()];
    const device = await startShop({
      customer: customerList,
      invoice: customerList.map(({ id }) => buildInvoice({ customerId: id })),
    });

    const { customers, invoices } = await exportFiles(device);

    expect(invoices.map(row => row.Customer)).toEqual(customers.map(row => row.Name));
  });

  it('keep their suffix after the first customer with that name is renamed', async () => {
    const [firstCustomer, secondCustomer] = [buildCustomer(), buildCustomer()];
    const device = await startShop({ customer: [firstCustomer] });
    await device.dispatch(createCustomer(secondCustomer.id, secondCustomer));
    const expectedName = (await exportFiles(device)).customers[1].Name;

    await device.dispatch(updateCustomer(firstCustomer.id, { name: 'Dana Ortiz' }));

    expect((await exportFiles(device)).customers[1].Name).toBe(expectedName);
  });
});

describe('for any mix of quantities, member pricing, discount and tax', () => {
  const convertToCents = (cell: string) => parseMoneyCents(cell)!;
  const invoiceQuote = (quote: AcceptedQuote) =>
    createInvoiceFromQuote(quote, 'I-0001', new Date());

  it('the cells sum to the accepted quote', () => {
    fc.assert(
      fc.property(acceptedQuoteArbitrary, quote => {
        const { totalCents, taxCents } = priceTier(quote, 'good');

        const rows = buildInvoiceRows(invoiceQuote(quote), 'Dana');

        expect(sumBy(rows, row => convertToCents(row[6]))).toBe(totalCents - taxCents);
        expect(sumBy(rows, row => convertToCents(row[7]))).toBe(taxCents);
      }),
      getPropertyOptions(1_000),
    );
  });

  it('Qty times Rate rounds to a non-negative Amount', () => {
    fc.assert(
      fc.property(acceptedQuoteArbitrary, quote => {
        for (const row of buildInvoiceRows(invoiceQuote(quote), 'Dana')) {
          const [qty, rate, amount] = row.slice(4);
          expect(roundCents(new Big(qty).times(rate).times(100))).toBe(convertToCents(amount));
        }
      }),
      getPropertyOptions(1_000),
    );
  });
});
