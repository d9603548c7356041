import Papa from 'papaparse';

const BYTE_ORDER_MARK = '\uFEFF';

// A spreadsheet evaluates a cell that starts with one of these characters. Apostrophes that
// already precede one are escaped too, which makes the escape reversible.
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** UTF-8 with a byte order mark and CRLF, which Excel opens correctly. */
export function formatCsv(rows: string[][]): string {
  return `${BYTE_ORDER_MARK}${Papa.unparse(rows, { newline: '\r\n', escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** Removes the apostrophe that formatCsv puts before a formula character. */
export function unescapeCsvCell(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
