import { SAMPLE_PROFILE } from '../../dev/sampleData/sampleEntities';
import type { Invoice } from '../../domain/entities/invoice';
import type { Payment } from '../../domain/entities/payment';
import type { Quote } from '../../domain/entities/quote';
import { buildInvoiceHtml, buildQuoteHtml } from '../../services/pdf/documentHtml';
import { loadPageContext, sharePdf } from '../../services/pdf/sharePdf';
import { selectBusinessProfile } from '../../store/selectors/shopSelectors';
import { saveLogo } from '../../store/thunks/shopThunks';
import {
  buildAcceptedQuote,
  buildCustomer,
  buildInvoice,
  buildLine,
  buildPayment,
  buildQuote,
  buildTiers,
  TEST_TIMESTAMP,
} from '../../testHelpers/builders';
import { extractBodyText } from '../../testHelpers/fileContent';
import { startShop } from '../../testHelpers/testDevice';

const CONTEXT = { profile: SAMPLE_PROFILE, needsCssPageMargins: false };

function renderInvoiceText(overrides: Partial<Invoice>, payments: Payment[] = []) {
  return extractBodyText(buildInvoiceHtml(buildInvoice(overrides), payments, CONTEXT));
}

function renderQuoteText(quote: Quote) {
  return extractBodyText(buildQuoteHtml(quote, buildCustomer(), CONTEXT));
}

describe('invoice', () => {
  it('escapes markup in every text field', () => {
    const text = 'Cap <45/5 MFD> & <i>fan</i>';
    const contact = { name: text, phone: text, email: text, address: text };
    const profile = {
      ...SAMPLE_PROFILE,
      ...contact,
      licenseNo: text,
      pdfFooter: text,
      paymentInstructions: text,
    };
    const jobDetails = {
      address: text,
      equipmentMake: text,
      equipmentModel: text,
      equipmentSerial: text,
      customerNotes: text,
    };
    const invoice = buildInvoice({
      customerSnapshot: contact,
      jobDetails,
      terms: text,
      verbalNote: text,
      lines: [buildLine({ description: text })],
      discount: { kind: 'percent', pct: 5, label: text },
    });

    const html = buildInvoiceHtml(invoice, [], { ...CONTEXT, profile });

    expect(html).toContain('Cap &lt;45&#x2F;5 MFD&gt; &amp; &lt;i&gt;fan');
    expect(html).not.toContain('<i>');
  });

  it('lists payments with their dates, then the balance', () => {
    expect(renderInvoiceText({}, [buildPayment()])).toContain(
      'Total $178.00 Paid 01/15/2027 · Cash -$100.00 Balance due $78.00',
    );
  });

  it.each([
    ['PAID', {}],
    ['VOID', { voidedAt: TEST_TIMESTAMP }],
  ])('is marked %s', (mark, overrides) => {
    expect(
      renderInvoiceText(overrides, [buildPayment({ amountCents: 17_800 })]).match(/PAID|VOID/g),
    ).toEqual([mark]);
  });

  it('names the taxable parts', () => {
    const overrides = {
      taxPct: 7,
      isPartsOnlyTax: true,
      lines: [buildLine({ unitPriceCents: 30_000, partsPriceCents: 20_000 })],
      discount: { kind: 'amount', label: 'Coupon', amountCents: 3_000 } as const,
    };

    expect(renderInvoiceText(overrides)).toContain('Coupon -$30.00 Tax 7% on $180.00 parts $12.60');
  });

  it('prints its stored calendar date', () => {
    expect(renderInvoiceText({ date: '2026-12-31' })).toContain('I-0001 12/31/2026');
  });

  it.each([true, false])(
    'declares page margins only when needsCssPageMargins is true (%s)',
    needsCssPageMargins => {
      expect(
        buildInvoiceHtml(buildInvoice(), [], { ...CONTEXT, needsCssPageMargins }).includes('@page'),
      ).toBe(needsCssPageMargins);
    },
  );
});

describe('quote', () => {
  it('leaves out a tier without lines', () => {
    expect(
      renderQuoteText(buildQuote({ tiers: buildTiers([buildLine()], [], [buildLine()]) })).match(
        /Good|Better|Best/g,
      ),
    ).toEqual(['Good', 'Best']);
  });

  it('shows member savings', () => {
    expect(renderQuoteText(buildQuote({ memberDiscountPct: 10 }))).toContain(
      'Includes $17.80 member savings',
    );
  });

  it('prints the terms from its acceptance instead of the current ones', () => {
    expect(renderQuoteText(buildAcceptedQuote({ terms: 'Ninety days.' }))).toContain(
      'Terms Ninety days. Customer approval Dana Whitfield Verbal yes on 01/15/2027',
    );
  });
});

describe('sharePdf', () => {
  afterEach(() => jest.useRealTimers());

  it('serializes overlapping requests', async () => {
    const device = await startShop();

    await Promise.all([sharePdf(device, 'first', 'A.pdf'), sharePdf(device, 'second', 'B.pdf')]);

    expect(device.adapters.sharedFiles).toMatchObject([
      { name: 'A.pdf', text: 'first' },
      { name: 'B.pdf', text: 'second' },
    ]);
  });

  it('times out when the writer hangs', async () => {
    const device = await startShop();
    jest.useFakeTimers();
    device.adapters.pdfWriter.writePdf = () => new Promise(() => {});

    const outcome = sharePdf(device, '', 'A.pdf').catch(error => error);
    await jest.runAllTimersAsync();

    expect(await outcome).toMatchObject({ code: 'pdfFailed' });
  });
});

it('gives a logo-free page when the logo cannot be read', async () => {
  const device = await startShop();
  await device.dispatch(saveLogo({ base64: 'AAAA', extension: 'png' }));
  jest.spyOn(device.adapters.fileSystem, 'readBase64').mockRejectedValue(new Error('EIO'));

  expect(
    (await loadPageContext(device, selectBusinessProfile(device.getState()), undefined))
      .logoDataUri,
  ).toBeUndefined();
});
