import { type DocumentLine, TIER_NAMES, type TierName } from '../entities/documentParts';
import type { Quote } from '../entities/quote';
import { calculateMemberPriceCents } from '../pricing';
import { calculateTotals, sumLineTotalsCents, type Totals } from '../totals';
import { createDiagnosticFeeLine } from './lines';

/** A tier as the customer sees it. */
export interface PricedTier extends Totals {
  tierName: TierName;
  benefitText?: string;
  /** The tier's lines after member pricing, then the diagnostic fee. */
  lines: DocumentLine[];
  memberSavingsCents: number;
}

export function applyMemberPricing(
  line: DocumentLine,
  memberDiscountPct: number | undefined,
): DocumentLine {
  if (!memberDiscountPct || !line.allowsMemberDiscount) {
    return line;
  }
  return {
    ...line,
    unitPriceCents: calculateMemberPriceCents(line.unitPriceCents, memberDiscountPct),
    partsPriceCents: calculateMemberPriceCents(line.partsPriceCents, memberDiscountPct),
  };
}

export function priceTier(quote: Quote, tierName: TierName): PricedTier {
  const { lines: listPriceLines, benefitText } = quote.tiers[tierName];
  const lines = listPriceLines.map(line => applyMemberPricing(line, quote.memberDiscountPct));
  const memberSavingsCents = sumLineTotalsCents(listPriceLines) - sumLineTotalsCents(lines);
  // A copy of a fee-only quote already has the fee as a line.
  if (quote.diagnosticFeeCents !== undefined && !lines.some(line => line.isDiagnosticFee)) {
    lines.push(createDiagnosticFeeLine(quote.diagnosticFeeCents));
  }
  return { tierName, benefitText, lines, memberSavingsCents, ...calculateTotals(lines, quote) };
}

/** The tiers that have lines. Only these are presented and printed. */
export function getOfferedTierNames(quote: Quote): TierName[] {
  return TIER_NAMES.filter(tierName => quote.tiers[tierName].lines.length > 0);
}

export function priceOfferedTiers(quote: Quote): PricedTier[] {
  return getOfferedTierNames(quote).map(tierName => priceTier(quote, tierName));
}
