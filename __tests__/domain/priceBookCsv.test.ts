import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { FileError } from '../../domain/errors';
import { createTaskFromRow } from '../../domain/priceBook/importPlan';
import { parsePriceBookCsv } from '../../domain/priceBookCsv';
import { parseEntity } from '../../domain/records/entityRecord';
import { matchErrorCode } from '../../testHelpers/errorCodes';
import { getPropertyOptions } from '../../testHelpers/propertyOptions';

const CLEAN_CSV =
  'Name,Category,Hours,Parts Cost,Price\nReplace coil,Cooling,4.5,620.50,1250\nFlush drain,Drains,0.75,4,165\n';

function parsePriceCell(cell: string, delimiter = ',') {
  return parsePriceBookCsv(`Name${delimiter}Price\nRepair${delimiter}"${cell}"`);
}

describe('layouts', () => {
  it('reads a Housecall Pro export, with the description as notes', () => {
    const text =
      'industry,industry_uuid,category,uuid,name,description,price,cost,taxable\nHVAC,i1,Heating ,u1,Flame sensor ,"Includes:\n\n• Test",$189.00,$12.00,false';

    expect(parsePriceBookCsv(text).rows).toEqual([
      {
        name: 'Flame sensor',
        category: 'Heating',
        notes: 'Includes:\n\n• Test',
        priceCents: 18_900,
        partsCostCents: 1_200,
      },
    ]);
  });

  it('reads a Jobber export, with minutes as hours', () => {
    const text =
      'Name,Description,Category,Unit Price,Unit Cost,Bookable,Duration Minutes\n"Filter, 20""x25""",,Product,42.0,9.5,true,45';

    expect(parsePriceBookCsv(text).rows).toEqual([
      {
        name: 'Filter, 20"x25"',
        category: 'Product',
        priceCents: 4_200,
        partsCostCents: 950,
        laborHours: 0.75,
      },
    ]);
  });

  it('reads a QuickBooks export, with the category before the colon', () => {
    const text =
      'Product/Service Name,Type,Sales Price / Rate,Purchase Cost\nCooling:Swap fan,Service,"1,150.00",32.5\nTrip charge,Service,60,';

    expect(parsePriceBookCsv(text).rows).toEqual([
      { name: 'Swap fan', category: 'Cooling', priceCents: 115_000, partsCostCents: 3_250 },
      { name: 'Trip charge', category: 'Other', priceCents: 6_000 },
    ]);
  });

  it('numbers a skipped row as a spreadsheet does', () => {
    const text = 'Rates;;\n;;\nPRICE;Repair;Notes\n10;Fuse;"two\nlines"\ncall us;New system;';

    expect(parsePriceBookCsv(text).rowErrors).toEqual([
      { rowNumber: 5, code: 'notANumber', field: 'price', value: 'call us' },
    ]);
  });
});

describe('files as people save them', () => {
  it.each([
    ['a byte order mark', `\uFEFF${CLEAN_CSV}`],
    ['CRLF', CLEAN_CSV.replaceAll('\n', '\r\n')],
    ['CR', CLEAN_CSV.replaceAll('\n', '\r')],
    ['mixed line ends', CLEAN_CSV.replace('\n', '\r\n')],
    ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
    ['semicolons', CLEAN_CSV.replaceAll(',', ';')],
    [
      'decimal commas',
      CLEAN_CSV.replaceAll(',', ';').replaceAll('.', ',').replace('1250', '1.250'),
    ],
    ['a title', `Smith, Jones & Sons price list\n\n${CLEAN_CSV}`],
    ['a separator line', `sep=,\n${CLEAN_CSV}`],
    ['empty rows', CLEAN_CSV.replaceAll('\n', '\n,,,,\n\n')],
    ['many trailing empty rows', CLEAN_CSV + ',,,,\n'.repeat(60_000)],
    ['no-break spaces', CLEAN_CSV.replaceAll(' ', '\u00A0')],
    ['padded cells', CLEAN_CSV.replaceAll(',', ' , ')],
    ['a currency format', CLEAN_CSV.replace('1250', '"$1,250.00"')],
    ['hours as a time', CLEAN_CSV.replace('4.5', '4:30')],
    ['decorated headers', CLEAN_CSV.replace('Parts Cost,Price', 'PARTS_COST,Price ($)')],
  ])('reads a file with %s like the clean one', (_description, text) => {
    expect(parsePriceBookCsv(text)).toEqual({
      rowErrors: [],
      rows: [
        {
          name: 'Replace coil',
          category: 'Cooling',
          laborHours: 4.5,
          partsCostCents: 62_050,
          priceCents: 125_000,
        },
        {
          name: 'Flush drain',
          category: 'Drains',
          laborHours: 0.75,
          partsCostCents: 400,
          priceCents: 16_500,
        },
      ],
    });
  });
});

describe('skipped rows', () => {
  it.each([
    ['1,250', ';', 'ambiguousNumber'],
    ['1.250', ';', 'ambiguousNumber'],
    ['22,50', ',', 'ambiguousNumber'],
    ['1.234', ',', 'tooManyDecimals'],
    ['-5', ',', 'notANumber'],
    ['1e3', ',', 'notANumber'],
    ['10000000', ',', 'numberTooLarge'],
  ])('reports the price %j with delimiter %j as %s', (cell, delimiter, code) => {
    expect(parsePriceCell(cell, delimiter)).toMatchObject({ rows: [], rowErrors: [{ code }] });
  });

  it.each([
    ['extraCells', 'Name,Price\nCoil,1,250.00'],
    ['notARepair', 'Name,Price\nTotal,500'],
    ['notARepair', 'Name,Hours,Price\nFURNACES,,'],
    ['missingName', 'Name,Price\n,5'],
    ['textTooLong', `Name,Price\n${'x'.repeat(201)},5`],
    ['notANumber', 'Name,Hours\nCoil,45 min'],
    ['numberTooLarge', 'Name,Hours\nCoil,1000'],
  ])('reports %s', (code, text) => {
    expect(parsePriceBookCsv(text)).toMatchObject({ rows: [], rowErrors: [{ code }] });
  });
});

describe('unusable files', () => {
  it.each([
    ['csvEmpty', ''],
    ['csvIsWorkbook', 'PK\x03\x04data'],
    ['csvUnknownHeaders', 'Job,Charge\nFuse,10'],
    ['csvDuplicateHeader', 'Name,Price,Price\nFuse,10,12'],
    ['csvUnmatchedQuote', 'Name,Price\n"Fuse,10\nRelay,20'],
    ['fileNotUtf8', 'N\0a\0m\0e\0'],
    ['csvTooManyRows', `Name,Price\n${'Fuse,10\n'.repeat(20_001)}`],
  ])('throws %s', (code, text) => {
    expect(() => parsePriceBookCsv(text)).toThrow(matchErrorCode(code));
  });

  it('accepts exactly 20,000 rows', () => {
    expect(parsePriceBookCsv(`Name,Price\n${'Fuse,10\n'.repeat(20_000)}`).rows).toHaveLength(
      20_000,
    );
  });

  it('gives valid tasks or a FileError for any text', () => {
    const fragments = fc.constantFrom(
      'Name',
      'Price',
      'Hours',
      ',',
      ';',
      '\t',
      '"',
      '\n',
      '\r',
      '1',
      '0',
      '.',
      '$',
      ':',
      "'",
      '=',
      ' ',
      '999999',
    );
    const texts = fc.tuple(
      fc.constantFrom('', 'Name,Price,Hours\n', 'Name;Cost;Minutes\n'),
      fc.string({ unit: fragments, size: 'medium' }),
    );
    fc.assert(
      fc.property(texts, parts => {
        try {
          parsePriceBookCsv(parts.join('')).rows.forEach(row =>
            parseEntity(
              'task',
              createTaskFromRow(randomUUID(), row, { hourlyRateCents: 1, partsMarkupPct: 0 }),
            ),
          );
        } catch (error) {
          expect(error).toBeInstanceOf(FileError);
        }
      }),
      getPropertyOptions(2_000),
    );
  });
});
