import Papa from 'papaparse';
import { FileError } from '../errors';
import { BYTES_PER_KB, BYTES_PER_MB, MAX_CSV_BYTES, MAX_CSV_ROWS } from '../limits';
import { formatNumber } from '../money';
import { mapColumns } from './csvColumns';

export interface CsvRow {
  /** As a spreadsheet numbers it: from 1, with empty rows counted. */
  rowNumber: number;
  cells: string[];
}

export interface CsvTable {
  delimiter: string;
  headerRow: CsvRow;
  /** The non-empty rows below the header. */
  dataRows: CsvRow[];
}

const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_ROW_COUNT = 50;
const HEADER_SEARCH_LENGTH = 64 * BYTES_PER_KB;
/** Enough for the header search and a file with an empty row after each full one. */
const MAX_PARSED_ROWS = 2 * MAX_CSV_ROWS + HEADER_SEARCH_ROW_COUNT;
/** The first bytes of a zip archive (.xlsx, .numbers, .ods) and of an .xls file. */
const WORKBOOK_SIGNATURES = ['PK\x03\x04', '\xD0\xCF\x11\xE0'];

export function assertCsvSize(sizeBytes: number): void {
  if (sizeBytes > MAX_CSV_BYTES) {
    const message = `the file must be at most ${MAX_CSV_BYTES} bytes, received ${sizeBytes}`;
    throw new FileError('fileTooLarge', message, { max: MAX_CSV_BYTES / BYTES_PER_MB });
  }
}

export function assertNotWorkbook(fileContent: string): void {
  if (WORKBOOK_SIGNATURES.some(signature => fileContent.startsWith(signature))) {
    throw new FileError('csvIsWorkbook', 'the file is a spreadsheet workbook, not CSV');
  }
}

interface HeaderCandidate {
  delimiter: string;
  rowIndex: number;
  knownHeaderCount: number;
  filledCellCount: number;
}

/**
 * Picks the row and delimiter that give the most known headers. Where no row has two, picks the
 * first row with several cells under the delimiter that gives the widest row.
 */
function findHeader(text: string): HeaderCandidate | undefined {
  const candidates = DELIMITERS.flatMap(delimiter =>
    Papa.parse<string[]>(text.slice(0, HEADER_SEARCH_LENGTH), {
      delimiter,
      newline: '\n',
      preview: HEADER_SEARCH_ROW_COUNT,
    }).data.map((cells, rowIndex): HeaderCandidate => ({
      delimiter,
      rowIndex,
      knownHeaderCount: Object.keys(mapColumns(cells)).length,
      filledCellCount: cells.filter(cell => cell.trim() !== '').length,
    })),
  );
  const maxKnownHeaderCount = Math.max(...candidates.map(candidate => candidate.knownHeaderCount));
  if (maxKnownHeaderCount >= 2) {
    return candidates.find(candidate => candidate.knownHeaderCount === maxKnownHeaderCount);
  }
  const maxCellCount = Math.max(...candidates.map(candidate => candidate.filledCellCount));
  const widestRow = candidates.find(candidate => candidate.filledCellCount === maxCellCount);
  return candidates.find(
    ({ delimiter, filledCellCount }) => delimiter === widestRow?.delimiter && filledCellCount >= 2,
  );
}

export function parseCsvTable(fileText: string): CsvTable {
  assertCsvSize(fileText.length);
  assertNotWorkbook(fileText);
  if (fileText.includes('\0')) {
    throw new FileError('fileNotUtf8', 'the file contains NUL characters');
  }
  const text = fileText.replace(/^\uFEFF/, '').replace(/\r\r\n|\r\n?/g, '\n');
  const header = findHeader(text);
  if (!header) {
    throw new FileError('csvEmpty', 'the file has no row with at least two cells');
  }

  const { delimiter } = header;
  // Fast mode would split the whole file before `preview` takes effect.
  const { data, errors, meta } = Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview: MAX_PARSED_ROWS,
    fastMode: false,
  });
  if (errors.length > 0) {
    const rowNumber = (errors[0].row ?? 0) + 1;
    throw new FileError('csvUnmatchedQuote', `row ${rowNumber}: ${errors[0].message}`, {
      rowNumber,
    });
  }
  const [headerRow, ...dataRows] = data
    .map((cells, index) => ({ rowNumber: index + 1, cells: cells.map(cell => cell.trim()) }))
    .slice(header.rowIndex)
    .filter(row => row.cells.some(Boolean));
  if (
    dataRows.length > MAX_CSV_ROWS ||
    (meta.truncated && /[^\s,;"]/.test(text.slice(meta.cursor)))
  ) {
    const message = `the file must have at most ${MAX_CSV_ROWS} rows`;
    throw new FileError('csvTooManyRows', message, { max: formatNumber(MAX_CSV_ROWS) });
  }
  return { delimiter, headerRow, dataRows };
}
