export const CSV_FIELDS = [
  'name',
  'category',
  'hours',
  'minutes',
  'partsCost',
  'price',
  'notes',
] as const;
export type CsvField = (typeof CSV_FIELDS)[number];

/** The column index of each field that a file has. */
export type ColumnMapping = Partial<Record<CsvField, number>>;

/** In QuickBooks' name column, a colon separates the category from the name. */
const QUALIFIED_NAME_HEADERS = ['productservicename', 'productservice'];

/** Normalized header names. Where a file has several for one field, the earliest here wins. */
const HEADER_NAMES: Record<CsvField, string[]> = {
  name: [
    'name',
    'repair',
    'repairname',
    'task',
    'taskname',
    'servicename',
    'itemname',
    ...QUALIFIED_NAME_HEADERS,
    'service',
    'item',
  ],
  category: ['category', 'categoryname', 'group'],
  hours: ['hours', 'laborhours', 'labourhours', 'hrs', 'laborhrs'],
  minutes: ['durationminutes', 'minutes', 'laborminutes'],
  partsCost: ['partscost', 'partcost', 'materialcost', 'unitcost', 'purchasecost', 'cost', 'parts'],
  price: [
    'price',
    'unitprice',
    'salespricerate',
    'salesprice',
    'flatrate',
    'flatrateprice',
    'retailprice',
  ],
  notes: ['notes', 'note', 'description', 'salesdescription'],
};

function normalizeHeader(header: string): string {
  return header.toLowerCase().replace(/usd|[^a-z0-9#]/g, '');
}

export function isQualifiedNameHeader(header: string): boolean {
  return QUALIFIED_NAME_HEADERS.includes(normalizeHeader(header));
}

export function mapColumns(headerCells: string[]): ColumnMapping {
  const headers = headerCells.map(normalizeHeader);
  const mapping: ColumnMapping = {};
  for (const field of CSV_FIELDS) {
    const header = HEADER_NAMES[field].find(name => headers.includes(name));
    if (header) {
      mapping[field] = headers.indexOf(header);
    }
  }
  return mapping;
}

/** Returns a mapped header that the file has twice, so that either column could be meant. */
export function findDuplicateHeader(
  headerCells: string[],
  mapping: ColumnMapping,
): string | undefined {
  const headers = headerCells.map(normalizeHeader);
  const columnIndex = Object.values(mapping).find(
    index => headers.lastIndexOf(headers[index]) !== index,
  );
  return columnIndex === undefined ? undefined : headerCells[columnIndex];
}

/** A name alone would import every row at $0, so a usable mapping also has a number column. */
export function isMappingUsable({
  name,
  hours,
  minutes,
  partsCost,
  price,
}: ColumnMapping): boolean {
  return name !== undefined && (hours ?? minutes ?? partsCost ?? price) !== undefined;
}

/** Maps `field` to a column, or to none. A column belongs to at most one field. */
export function assignColumn(
  mapping: ColumnMapping,
  field: CsvField,
  columnIndex: number | undefined,
): ColumnMapping {
  const otherEntries = Object.entries(mapping).filter(
    ([otherField, index]) => otherField !== field && index !== columnIndex,
  );
  return Object.fromEntries(
    columnIndex === undefined ? otherEntries : [...otherEntries, [field, columnIndex]],
  );
}
