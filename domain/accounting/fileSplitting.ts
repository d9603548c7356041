// QuickBooks Online's import limits, as reported by secondary sources.
export const MAX_INVOICES_PER_FILE = 100;
const MAX_ROWS_PER_FILE = 1_000;
const HEADER_ROW_COUNT = 1;

/** Packs row groups into files of at most MAX_ROWS_PER_FILE rows, never splitting a group. */
export function packRowGroups(rowGroups: string[][][]): string[][][] {
  const files: string[][][] = [];
  for (const rows of rowGroups) {
    const currentFile = files.at(-1);
    if (currentFile && HEADER_ROW_COUNT + currentFile.length + rows.length <= MAX_ROWS_PER_FILE) {
      currentFile.push(...rows);
    } else {
      files.push([...rows]);
    }
  }
  return files;
}
