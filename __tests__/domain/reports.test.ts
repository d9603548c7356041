import { subDays } from 'date-fns/subDays';
import { getLocalDate } from '../../domain/dates';
import { type InvoiceSummary, summarizeInvoice } from '../../domain/invoices/invoiceSummary';
import { createDiagnosticFeeLine } from '../../domain/quotes/lines';
import { summarizeQuote } from '../../domain/quotes/quoteSummary';
import { calculateHoursPace } from '../../domain/reports/hoursPace';
import { countQuoteOutcomes } from '../../domain/reports/quoteOutcomes';
import { calculateMonthlySales } from '../../domain/reports/salesReport';
import {
  buildAcceptedQuote,
  buildInvoice,
  buildLine,
  buildPayment,
  buildQuote,
  buildRateInputs,
  buildTiers,
  TEST_TIMESTAMP,
} from '../../testHelpers/builders';

const NOW = new Date(TEST_TIMESTAMP);

function buildInvoiceSummary(overrides: Partial<InvoiceSummary>) {
  return { ...summarizeInvoice(buildInvoice()), ...overrides };
}

function buildSale(daysAgo: number, laborHours: number) {
  return buildInvoiceSummary({ date: getLocalDate(subDays(NOW, daysAgo)), laborHours });
}

describe('monthly sales', () => {
  it('counts a payment in the month of the payment', () => {
    const invoice = buildInvoiceSummary({ date: '2026-12-31', totalCents: 50_000 });
    const payment = buildPayment({ invoiceId: invoice.id, date: '2027-01-02' });

    expect(calculateMonthlySales([invoice], [payment], NOW).slice(-2)).toEqual([
      { month: '2026-12', invoiceCount: 1, invoicedCents: 50_000, collectedCents: 0 },
      { month: '2027-01', invoiceCount: 0, invoicedCents: 0, collectedCents: 10_000 },
    ]);
  });

  it('excludes a void invoice and its payments', () => {
    const invoice = buildInvoiceSummary({ isVoid: true });

    expect(
      calculateMonthlySales([invoice], [buildPayment({ invoiceId: invoice.id })], NOW).at(-1),
    ).toMatchObject({ invoicedCents: 0, collectedCents: 0 });
  });
});

describe('quote outcomes', () => {
  const tiers = buildTiers([buildLine()], [buildLine()]);

  it('count a win only where the customer had a choice', () => {
    const quotes = [
      buildAcceptedQuote({ tiers, chosenTier: 'better' }),
      buildAcceptedQuote(),
      buildQuote({ status: 'declined' }),
      buildQuote(),
    ];

    expect(countQuoteOutcomes(quotes.map(summarizeQuote), [], '2027-01')).toEqual({
      offeredCount: 3,
      acceptedCount: 2,
      winCounts: { good: 0, better: 1, best: 0 },
    });
  });

  it('exclude a quote whose invoice is void', () => {
    const quote = summarizeQuote(buildAcceptedQuote());

    expect(
      countQuoteOutcomes(
        [quote],
        [buildInvoiceSummary({ id: quote.invoiceId, isVoid: true })],
        '2027-01',
      ).offeredCount,
    ).toBe(0);
  });

  it('do not count a billed diagnostic fee as an accepted quote', () => {
    const quote = buildAcceptedQuote({ tiers: buildTiers([createDiagnosticFeeLine(8_900)]) });

    expect(countQuoteOutcomes([summarizeQuote(quote)], [], '2027-01').acceptedCount).toBe(0);
  });
});

describe('hours pace', () => {
  it('needs $104.17 an hour at 1,200 hours a year', () => {
    expect(calculateHoursPace([buildSale(145, 480)], buildRateInputs(), NOW)).toMatchObject({
      yearlyPaceHours: 1_200,
      requiredRateCents: 10_417,
      isPartialYear: true,
    });
  });

  it('gives no advice before 90 days of invoices', () => {
    expect(
      calculateHoursPace([buildSale(88, 300)], buildRateInputs(), NOW).requiredRateCents,
    ).toBeUndefined();
  });

  it('counts only the last year', () => {
    expect(
      calculateHoursPace([buildSale(400, 900), buildSale(10, 1_200)], buildRateInputs(), NOW),
    ).toMatchObject({ yearlyPaceHours: 1_200, isPartialYear: false });
  });

  it('divides the pace by the technician count', () => {
    expect(
      calculateHoursPace([buildSale(364, 4_800)], buildRateInputs({ technicianCount: 4 }), NOW),
    ).toMatchObject({ plannedHours: 6_400, requiredRateCents: 10_417 });
  });

  it('excludes void invoices', () => {
    expect(
      calculateHoursPace([{ ...buildSale(200, 500), isVoid: true }], buildRateInputs(), NOW),
    ).toMatchObject({ soldHours: 0, dayCount: 1 });
  });
});
