import Big from 'big.js';
import { unescapeCsvCell } from '../csvFormat';
import { LABOR_HOURS_RANGE, MAX_AMOUNT_CENTS, MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../limits';
import { formatMoney, formatNumber } from '../money';
import { type ColumnMapping, type CsvField, isQualifiedNameHeader } from './csvColumns';
import {
  detectNumberFormat,
  NUMBER_FIELDS,
  type NumberField,
  type NumberFormat,
  parseCsvNumber,
  removeUnit,
} from './csvNumbers';
import type { CsvRow, CsvTable } from './csvTable';

export const DEFAULT_CATEGORY = 'Other';
const MINUTES_PER_HOUR = 60;
const MAX_QUOTED_VALUE_LENGTH = 40;

/** A field is absent when the file has no such column, or the cell is empty. */
export interface PriceBookRow {
  name: string;
  category?: string;
  laborHours?: number;
  partsCostCents?: number;
  priceCents?: number;
  notes?: string;
}

export interface CellError {
  code:
    | 'missingName'
    | 'extraCells'
    | 'notARepair'
    | 'notANumber'
    | 'ambiguousNumber'
    | 'tooManyDecimals'
    | 'numberTooLarge'
    | 'textTooLong';
  field: CsvField;
  value: string;
  limit?: string;
}

export interface RowError extends CellError {
  rowNumber: number;
}

export interface ParsedPriceBook {
  rows: PriceBookRow[];
  rowErrors: RowError[];
}

/** Reads the typed values of one row. A read that fails returns undefined and adds to `errors`. */
class RowReader {
  readonly errors: CellError[] = [];
  private readonly cells: string[];
  private readonly mapping: ColumnMapping;
  private readonly numberFormat: NumberFormat;

  constructor(cells: string[], mapping: ColumnMapping, numberFormat: NumberFormat) {
    this.cells = cells;
    this.mapping = mapping;
    this.numberFormat = numberFormat;
  }

  readText(field: CsvField, maxLength: number): string | undefined {
    const text = unescapeCsvCell(this.getCell(field)).replace(/\u00A0/g, ' ');
    return text.length > maxLength
      ? this.addError('textTooLong', field, formatNumber(maxLength))
      : text || undefined;
  }

  readCents(field: 'partsCost' | 'price'): number | undefined {
    const cents = this.readNumber(field)?.times(100).toNumber();
    return cents && cents > MAX_AMOUNT_CENTS
      ? this.addError('numberTooLarge', field, formatMoney(MAX_AMOUNT_CENTS))
      : cents;
  }

  readHours(): number | undefined {
    const field = this.getCell('hours') ? 'hours' : 'minutes';
    const clockTime = /^(\d{1,3}):([0-5]\d)$/.exec(this.getCell('hours'));
    const minutes = clockTime
      ? new Big(clockTime[1]).times(MINUTES_PER_HOUR).plus(clockTime[2])
      : this.readNumber(field)?.times(field === 'hours' ? MINUTES_PER_HOUR : 1);
    const hours = minutes?.div(MINUTES_PER_HOUR).round(LABOR_HOURS_RANGE.decimalPlaces).toNumber();
    return hours && hours > LABOR_HOURS_RANGE.max
      ? this.addError('numberTooLarge', field, `${LABOR_HOURS_RANGE.max} h`)
      : hours;
  }

  addError(code: CellError['code'], field: CsvField, limit?: string): undefined {
    this.errors.push({
      code,
      field,
      value: this.getCell(field).slice(0, MAX_QUOTED_VALUE_LENGTH),
      limit,
    });
  }

  private getCell(field: CsvField): string {
    return this.cells[this.mapping[field] ?? -1] ?? '';
  }

  private readNumber(field: NumberField): Big | undefined {
    const cell = this.getCell(field);
    if (cell === '') {
      return undefined;
    }
    const value = parseCsvNumber(removeUnit(cell, field), this.numberFormat);
    if (typeof value !== 'number') {
      return this.addError(value === 'ambiguous' ? 'ambiguousNumber' : 'notANumber', field);
    }
    return Number(value.toFixed(2)) === value
      ? new Big(value)
      : this.addError('tooManyDecimals', field);
  }
}

function readRow(
  reader: RowReader,
  hasCategoryColumn: boolean,
  hasQualifiedNames: boolean,
): PriceBookRow {
  const fullName = reader.readText('name', MAX_NAME_LENGTH) ?? '';
  const separatorIndex = hasQualifiedNames ? fullName.lastIndexOf(':') : -1;
  const name = fullName.slice(separatorIndex + 1).trim();
  if (name === '') {
    reader.addError('missingName', 'name');
  }
  const category =
    reader.readText('category', MAX_NAME_LENGTH) ??
    fullName.slice(0, Math.max(separatorIndex, 0)).trim();
  return {
    name,
    category: hasCategoryColumn || hasQualifiedNames ? category || DEFAULT_CATEGORY : undefined,
    laborHours: reader.readHours(),
    partsCostCents: reader.readCents('partsCost'),
    priceCents: reader.readCents('price'),
    notes: reader.readText('notes', MAX_NOTES_LENGTH),
  };
}

/** In a table with several columns, a name alone on its row is a section heading. */
function isHeadingOrTotal({ name }: PriceBookRow, cells: string[], headerRow: CsvRow): boolean {
  return (
    (headerRow.cells.length > 2 && cells.filter(Boolean).length === 1) ||
    /^(grand |sub-?)?totals?:?$/i.test(name)
  );
}

/** Returns a function that parses one data row of `table`. */
export function createRowParser(
  { delimiter, headerRow, dataRows }: CsvTable,
  mapping: ColumnMapping,
): (row: CsvRow) => PriceBookRow | RowError {
  const numberFormat = detectNumberFormat(delimiter, () =>
    NUMBER_FIELDS.flatMap(field =>
      dataRows.map(row => removeUnit(row.cells[mapping[field] ?? -1] ?? '', field)),
    ),
  );
  const hasQualifiedNames = isQualifiedNameHeader(headerRow.cells[mapping.name ?? -1] ?? '');
  return ({ rowNumber, cells }) => {
    const reader = new RowReader(cells, mapping, numberFormat);
    // An unquoted delimiter, as in 1,250.00, moves every later cell into the wrong column.
    if (cells.slice(headerRow.cells.length).some(Boolean)) {
      reader.addError('extraCells', 'name');
    }
    const row = readRow(reader, mapping.category !== undefined, hasQualifiedNames);
    if (isHeadingOrTotal(row, cells, headerRow)) {
      reader.addError('notARepair', 'name');
    }
    return reader.errors.length > 0 ? { rowNumber, ...reader.errors[0] } : row;
  };
}

export function separateRowErrors(results: (PriceBookRow | RowError)[]): ParsedPriceBook {
  return {
    rows: results.filter(result => 'name' in result),
    rowErrors: results.filter(result => 'code' in result),
  };
}
