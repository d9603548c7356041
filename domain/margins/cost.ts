import Big from 'big.js';
import { roundCents } from '../money';

/** Per-unit figures of a task or a line. */
export interface CostInputs {
  laborHours?: number;
  partsCostCents?: number;
}

/** False for a free line or an imported price, which must never be counted as pure profit. */
export function hasKnownCost({ laborHours = 0, partsCostCents = 0 }: CostInputs): boolean {
  return laborHours > 0 || partsCostCents > 0;
}

/** What `qty` units cost the shop: hours at the wizard's cost per hour, plus parts. */
export function calculateCostCents(
  { laborHours = 0, partsCostCents = 0 }: CostInputs,
  costPerHourCents: number,
  qty: number = 1,
): number {
  return roundCents(new Big(laborHours).times(costPerHourCents).plus(partsCostCents).times(qty));
}

/** Profit as a percentage of the price, to one decimal place. Null when the price is $0. */
export function calculateMarginPct(priceCents: number, costCents: number): number | null {
  if (priceCents === 0) {
    return null;
  }
  return new Big(priceCents - costCents).times(100).div(priceCents).round(1).toNumber();
}
