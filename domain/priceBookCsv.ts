import { sortByKey } from './collections';
import { formatCsv } from './csvFormat';
import type { Task } from './entities/task';
import { FileError } from './errors';
import { formatPlainAmount } from './money';
import {
  type ColumnMapping,
  findDuplicateHeader,
  isMappingUsable,
  mapColumns,
} from './priceBook/csvColumns';
import { createRowParser, type ParsedPriceBook, separateRowErrors } from './priceBook/csvRows';
import { parseCsvTable } from './priceBook/csvTable';
import { getMatchKey } from './priceBook/importPlan';
import { calculateMemberPriceCents, calculateTaskPriceCents, type PricingRates } from './pricing';

const EXPORT_COLUMNS = ['Name', 'Category', 'Hours', 'Parts Cost', 'Price', 'Member Price'];

/** Returns the reason why the user must choose the columns, if there is one. */
export function findHeaderError(
  headerCells: string[],
  mapping: ColumnMapping,
): FileError | undefined {
  const header = findDuplicateHeader(headerCells, mapping);
  if (header !== undefined) {
    return new FileError('csvDuplicateHeader', `header "${header}" appears twice`, { header });
  }
  if (!isMappingUsable(mapping)) {
    return new FileError(
      'csvUnknownHeaders',
      'the header must name a name column and a number column',
    );
  }
  return undefined;
}

/** Throws FileError when the whole file is unusable. */
export function parsePriceBookCsv(text: string): ParsedPriceBook {
  const table = parseCsvTable(text);
  const mapping = mapColumns(table.headerRow.cells);
  const headerError = findHeaderError(table.headerRow.cells, mapping);
  if (headerError) {
    throw headerError;
  }
  return separateRowErrors(table.dataRows.map(createRowParser(table, mapping)));
}

/** Orders by category and name. Tasks named alike stay in creation order, as import expects. */
export function sortTasksForExport(tasks: readonly Task[]): Task[] {
  return sortByKey(tasks, task => getMatchKey(task.name, task.category));
}

export function buildTaskRow(task: Task, rates: PricingRates, memberDiscountPct: number): string[] {
  const priceCents = calculateTaskPriceCents(task, rates);
  const amountsCents = [
    task.partsCostCents,
    priceCents,
    calculateMemberPriceCents(priceCents, memberDiscountPct),
  ];
  return [
    task.name,
    task.category,
    String(task.laborHours),
    ...amountsCents.map(formatPlainAmount),
  ];
}

export function formatPriceBookCsv(taskRows: string[][]): string {
  return formatCsv([EXPORT_COLUMNS, ...taskRows]);
}
