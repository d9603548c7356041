import type { Task } from '../entities/task';
import {
  calculateComputedPriceCents,
  calculateTaskPriceCents,
  type PricingRates,
  type TaskPriceInputs,
} from '../pricing';
import { calculateCostCents, calculateMarginPct, hasKnownCost } from './cost';

export interface ShopRates extends PricingRates {
  costPerHourCents: number;
  profitPct: number;
}

export interface TaskMargin {
  priceCents: number;
  costCents: number;
  profitCents: number;
  /** Null when the price is $0. */
  marginPct: number | null;
  /** Only an edited price is flagged: a computed one is already the shop's own formula. */
  warning?: 'belowCost' | 'belowGoal';
}

export type FlaggedTask = Task & TaskMargin;

export interface TaskMarginReport {
  /** The largest loss first. */
  flaggedTasks: FlaggedTask[];
  /** Edited prices that cannot be checked, because they have neither hours nor a parts cost. */
  unknownCostCount: number;
}

/** Returns null when the task's cost is unknown. */
export function calculateTaskMargin(task: TaskPriceInputs, rates: ShopRates): TaskMargin | null {
  if (!hasKnownCost(task)) {
    return null;
  }
  const priceCents = calculateTaskPriceCents(task, rates);
  const costCents = calculateCostCents(task, rates.costPerHourCents);
  const marginPct = calculateMarginPct(priceCents, costCents);
  const margin = { priceCents, costCents, profitCents: priceCents - costCents, marginPct };
  if (priceCents < costCents) {
    return { ...margin, warning: 'belowCost' };
  }
  // With a low markup even the computed price misses the goal. Resetting a higher edited price
  // to it would lose money, so such a price is not flagged.
  const isBelowGoal =
    (marginPct ?? 0) < rates.profitPct && priceCents < calculateComputedPriceCents(task, rates);
  return isBelowGoal ? { ...margin, warning: 'belowGoal' } : margin;
}

export function buildTaskMarginReport(tasks: readonly Task[], rates: ShopRates): TaskMarginReport {
  const editedTasks = tasks.filter(task => task.overridePriceCents !== undefined);
  const flaggedTasks = editedTasks.flatMap(task => {
    const margin = calculateTaskMargin(task, rates);
    return margin?.warning ? [{ ...task, ...margin }] : [];
  });
  return {
    flaggedTasks: flaggedTasks.sort((left, right) => left.profitCents - right.profitCents),
    unknownCostCount: editedTasks.filter(task => !hasKnownCost(task)).length,
  };
}
