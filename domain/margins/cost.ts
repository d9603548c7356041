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
  // Hours and quantities have two decimals, so their hundredths are exact integers. The price check
  // runs this for the whole price book, where big.js would take several frames.
  const unitCostHundredths = Math.round(laborHours * 100) * costPerHourCents + partsCostCents * 100;
  return Math.round((unitCostHundredths * Math.round(qty * 100)) / 10_000);
}

/** Profit as a percentage of the price, to one decimal place. Null when the price is $0. */
export function calculateMarginPct(priceCents: number, costCents: number): number | null {
  if (priceCents === 0) {
    return null;
  }
  return Math.round(((priceCents - costCents) * 1_000) / priceCents) / 10;
}
