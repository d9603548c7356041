import { groupByKey } from '../collections';
import type { Task } from '../entities/task';
import {
  calculateComputedPriceCents,
  calculateTaskPriceCents,
  type PricingRates,
} from '../pricing';
import { DEFAULT_CATEGORY, type PriceBookRow } from './csvRows';

export interface MatchedRow {
  row: PriceBookRow;
  /** The task that the row updates. Absent for a new row. */
  task?: Task;
}

function normalizeKeyPart(text: string): string {
  return text.trim().toLowerCase().replace(/\s+/g, ' ');
}

export function getMatchKey(name: string, category: string = ''): string {
  return `${normalizeKeyPart(category)}\n${normalizeKeyPart(name)}`;
}

/**
 * Pairs the nth row that has a name and category with the nth such task, in creation order.
 * A file without categories is matched by name alone.
 */
export function matchRowsToTasks(rows: PriceBookRow[], tasks: readonly Task[]): MatchedRow[] {
  const hasCategories = rows.some(row => row.category !== undefined);
  const unmatchedTasksByKey = groupByKey(tasks, task =>
    getMatchKey(task.name, hasCategories ? task.category : undefined),
  );
  return rows.map(row => ({
    row,
    task: unmatchedTasksByKey.get(getMatchKey(row.name, row.category))?.shift(),
  }));
}

/** Changes only the fields that the row has. Returns `task` itself when nothing changes. */
export function applyRowToTask(task: Task, row: PriceBookRow, rates: PricingRates): Task {
  const {
    laborHours = task.laborHours,
    partsCostCents = task.partsCostCents,
    notes = task.notes,
  } = row;
  const updatedTask = { ...task, laborHours, partsCostCents, notes };
  // An exported file repeats the current price, so that price is not a request for an override.
  if (row.priceCents !== undefined && row.priceCents !== calculateTaskPriceCents(task, rates)) {
    updatedTask.overridePriceCents = getOverridePriceCents(updatedTask, row, rates);
  }
  const fields = ['laborHours', 'partsCostCents', 'notes', 'overridePriceCents'] as const;
  return fields.some(field => updatedTask[field] !== task[field]) ? updatedTask : task;
}

export function createTaskFromRow(id: string, row: PriceBookRow, rates: PricingRates): Task {
  const { name, category = DEFAULT_CATEGORY, laborHours = 0, partsCostCents = 0, notes = '' } = row;
  const task = { id, name, category, laborHours, partsCostCents, notes, isStarter: false };
  return { ...task, overridePriceCents: getOverridePriceCents(task, row, rates) };
}

function getOverridePriceCents(
  task: Task,
  row: PriceBookRow,
  rates: PricingRates,
): number | undefined {
  return row.priceCents === calculateComputedPriceCents(task, rates) ? undefined : row.priceCents;
}
