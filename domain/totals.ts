import { sumBy } from './collections';
import type { Discount, DocumentHeader, DocumentLine } from './entities/documentParts';
import { ValidationError } from './errors';
import { MAX_AMOUNT_CENTS } from './limits';
import { formatMoney } from './money';
import {
  calculateLineTotalCents,
  calculatePercentageCents,
  calculateTaxCents,
  prorateCents,
} from './pricing';

export type TotalsOptions = Pick<DocumentHeader, 'discount' | 'taxPct' | 'isPartsOnlyTax'>;

export interface Totals {
  /** The sum of the printed lines, diagnostic fee included, before the discount. */
  subtotalCents: number;
  /** At most `subtotalCents`. */
  discountCents: number;
  taxableCents: number;
  taxCents: number;
  totalCents: number;
}

export function sumLineTotalsCents(lines: readonly DocumentLine[]): number {
  return sumBy(lines, line => calculateLineTotalCents(line.qty, line.unitPriceCents));
}

export function calculateLinePartsCents(line: DocumentLine): number {
  // A line's price can be lowered below its parts price after the line was added.
  return calculateLineTotalCents(line.qty, Math.min(line.partsPriceCents, line.unitPriceCents));
}

function calculateDiscountCents(
  discount: Discount,
  lines: readonly DocumentLine[],
  subtotalCents: number,
): number {
  switch (discount.kind) {
    case 'amount':
      return Math.min(discount.amountCents, subtotalCents);
    case 'percent':
      return calculatePercentageCents(subtotalCents, discount.pct);
    case 'diagnosticFee':
      return sumLineTotalsCents(lines.filter(line => line.isDiagnosticFee));
  }
}

/** The one calculation behind every screen, PDF and export. `lines` already have member prices. */
export function calculateTotals(lines: readonly DocumentLine[], options: TotalsOptions): Totals {
  const subtotalCents = sumLineTotalsCents(lines);
  const discountCents = options.discount
    ? calculateDiscountCents(options.discount, lines, subtotalCents)
    : 0;
  const netCents = subtotalCents - discountCents;
  const taxableCents = options.isPartsOnlyTax
    ? prorateCents(sumBy(lines, calculateLinePartsCents), netCents, subtotalCents)
    : netCents;
  const taxCents = calculateTaxCents(taxableCents, options.taxPct);
  return { subtotalCents, discountCents, taxableCents, taxCents, totalCents: netCents + taxCents };
}

/** Keeps every total within what one payment can settle. */
export function assertTotalsWithinLimit({ subtotalCents, totalCents }: Totals): void {
  const largestCents = Math.max(subtotalCents, totalCents);
  if (largestCents > MAX_AMOUNT_CENTS) {
    const message = `total must be at most ${MAX_AMOUNT_CENTS} cents, received ${largestCents}`;
    throw new ValidationError('totalTooLarge', message, { max: formatMoney(MAX_AMOUNT_CENTS) });
  }
}
