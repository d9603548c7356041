import type { Task } from '../domain/entities/task';
import type { ColumnMapping } from '../domain/priceBook/csvColumns';
import {
  createRowParser,
  type PriceBookRow,
  type RowError,
  separateRowErrors,
} from '../domain/priceBook/csvRows';
import {
  assertCsvSize,
  assertNotWorkbook,
  type CsvTable,
  parseCsvTable,
} from '../domain/priceBook/csvTable';
import {
  applyRowToTask,
  createTaskFromRow,
  matchRowsToTasks,
} from '../domain/priceBook/importPlan';
import { buildTaskRow, formatPriceBookCsv, sortTasksForExport } from '../domain/priceBookCsv';
import type { PricingRates } from '../domain/pricing';
import { decodeUtf8 } from '../domain/textEncoding';
import { createExportDirectory, CSV_MIME_TYPE, writeTextFile } from './exportFiles';
import { mapInBatches, yieldToEventLoop } from './scheduling';
import type { ServiceContext } from './types';

export interface ImportChange {
  kind: 'new' | 'updated';
  row: PriceBookRow;
  /** The task as it will be after the import. */
  task: Task;
}

export interface ImportPreview {
  changes: ImportChange[];
  unchangedCount: number;
  rowErrors: RowError[];
}

export async function sharePriceBookCsv(
  { adapters, database }: ServiceContext,
  rates: PricingRates,
  memberDiscountPct: number,
): Promise<void> {
  const tasks = sortTasksForExport(database.index.getSummaries('task'));
  const rows = await mapInBatches(tasks, task => buildTaskRow(task, rates, memberDiscountPct));
  const path = `${await createExportDirectory(adapters)}/Price-Book.csv`;
  await writeTextFile(adapters.fileSystem, path, formatPriceBookCsv(rows));
  await adapters.shareSheet.shareFiles([path], CSV_MIME_TYPE);
}

/** Resolves to null when the user cancels. */
export async function pickCsvTable({ adapters }: ServiceContext): Promise<CsvTable | null> {
  const file = await adapters.filePicker.pickFile();
  if (!file) {
    return null;
  }
  assertCsvSize(file.sizeBytes);
  const byteString = atob(await adapters.fileSystem.readBase64(file.path));
  assertNotWorkbook(byteString);
  return parseCsvTable(decodeUtf8(byteString));
}

/** Works out what an import would change. Writes nothing. */
export async function previewImport(
  { adapters, database }: ServiceContext,
  table: CsvTable,
  mapping: ColumnMapping,
  rates: PricingRates,
): Promise<ImportPreview> {
  const { rows, rowErrors } = separateRowErrors(
    await mapInBatches(table.dataRows, createRowParser(table, mapping)),
  );
  await yieldToEventLoop();
  const matchedRows = matchRowsToTasks(rows, database.index.getSummaries('task'));
  const results = await mapInBatches(matchedRows, ({ row, task }): ImportChange | null => {
    if (!task) {
      return { kind: 'new', row, task: createTaskFromRow(adapters.generateId(), row, rates) };
    }
    const updatedTask = applyRowToTask(task, row, rates);
    return updatedTask === task ? null : { kind: 'updated', row, task: updatedTask };
  });
  const changes = results.filter(change => change !== null);
  return { changes, unchangedCount: rows.length - changes.length, rowErrors };
}
