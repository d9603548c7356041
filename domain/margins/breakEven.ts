import Big from 'big.js';
import { sumBy } from '../collections';
import { prorateCents } from '../pricing';
import type { PricedTier } from '../quotes/tierPricing';
import { sumLineTotalsCents } from '../totals';
import { calculateCostCents, calculateMarginPct, hasKnownCost } from './cost';

/** The figures cover only the lines whose cost is known, and exclude tax. */
export interface TierMargin {
  /** After member pricing and those lines' share of the discount. */
  priceCents: number;
  /** Also the break-even price. */
  costCents: number;
  profitCents: number;
  marginPct: number | null;
  knownCostLineCount: number;
  /** The lines left out of the figures, the diagnostic fee included. */
  excludedDescriptions: string[];
}

export function calculateTierMargin(
  tier: PricedTier,
  isFeeWaived: boolean,
  costPerHourCents: number,
): TierMargin {
  const knownCostLines = tier.lines.filter(hasKnownCost);
  const linesCents = sumLineTotalsCents(knownCostLines);
  // Waiving the fee takes nothing off the repairs.
  const discountShareCents = isFeeWaived
    ? 0
    : prorateCents(tier.discountCents, linesCents, tier.subtotalCents);
  const priceCents = linesCents - discountShareCents;
  const costCents = sumBy(knownCostLines, line =>
    calculateCostCents(line, costPerHourCents, line.qty),
  );
  return {
    priceCents,
    costCents,
    profitCents: priceCents - costCents,
    marginPct: calculateMarginPct(priceCents, costCents),
    knownCostLineCount: knownCostLines.length,
    excludedDescriptions: tier.lines
      .filter(line => !hasKnownCost(line))
      .map(line => line.description),
  };
}

/** The profit left on labor after the member discount, as a percentage of the member price. */
export function calculateMemberMarginPct(profitPct: number, memberDiscountPct: number): number {
  return new Big(profitPct)
    .minus(memberDiscountPct)
    .times(100)
    .div(new Big(100).minus(memberDiscountPct))
    .round(1)
    .toNumber();
}
