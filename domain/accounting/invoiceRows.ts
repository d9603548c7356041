import Big from 'big.js';
import { sumBy } from '../collections';
import { formatLocalDate } from '../dates';
import type { DocumentLine } from '../entities/documentParts';
import type { Invoice } from '../entities/invoice';
import { formatPlainAmount } from '../money';
import { calculateLineTotalCents, prorateCents } from '../pricing';
import { calculateLinePartsCents, calculateTotals } from '../totals';

export const INVOICE_COLUMNS = [
  'Invoice No',
  'Customer',
  'Invoice Date',
  'Item Description',
  'Qty',
  'Rate',
  'Amount',
  'Tax',
  'Due Date',
];

const MAX_RATE_DECIMAL_PLACES = 7;

/** Splits `totalCents` in proportion to `weights`. Rounding the running sum loses no cent. */
function allocateCents(totalCents: number, weights: number[]): number[] {
  const totalWeight = sumBy(weights, weight => weight);
  let cumulativeWeight = 0;
  let allocatedCents = 0;
  return weights.map(weight => {
    cumulativeWeight += weight;
    const shareCents = prorateCents(totalCents, cumulativeWeight, totalWeight) - allocatedCents;
    allocatedCents += shareCents;
    return shareCents;
  });
}

/** Has enough decimal places that Qty × Rate rounds to `amountCents`. */
function formatDiscountedRate(line: DocumentLine, amountCents: number): string {
  const rate = new Big(amountCents).div(100).div(line.qty);
  return rate.toFixed(MAX_RATE_DECIMAL_PLACES).replace(/(\.\d\d\d*?)0*$/, '$1');
}

/** One row per line. The discount is spread over the rows, because importers reject negative ones. */
export function buildInvoiceRows(invoice: Invoice, customerName: string): string[][] {
  const { lines } = invoice;
  const { discountCents, taxCents } = calculateTotals(lines, invoice);
  const lineTotals = lines.map(line => calculateLineTotalCents(line.qty, line.unitPriceCents));
  const discountShares = allocateCents(discountCents, lineTotals);
  const taxShares = allocateCents(
    taxCents,
    invoice.isPartsOnlyTax ? lines.map(calculateLinePartsCents) : lineTotals,
  );
  const date = formatLocalDate(invoice.date);
  return lines.map((line, index) => {
    const amountCents = lineTotals[index] - discountShares[index];
    const rate =
      discountShares[index] === 0
        ? formatPlainAmount(line.unitPriceCents)
        : formatDiscountedRate(line, amountCents);
    const amounts = [amountCents, taxShares[index]].map(formatPlainAmount);
    return [
      invoice.number,
      customerName,
      date,
      line.description,
      String(line.qty),
      rate,
      ...amounts,
      date,
    ];
  });
}
