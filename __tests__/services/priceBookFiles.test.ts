import fc from 'fast-check';
import { mapColumns } from '../../domain/priceBook/csvColumns';
import { pickCsvTable, previewImport, sharePriceBookCsv } from '../../services/priceBookFiles';
import { selectShopRates } from '../../store/selectors/shopSelectors';
import { importTasks } from '../../store/thunks/taskThunks';
import { specialTextArbitrary } from '../../testHelpers/arbitraries';
import { buildTask } from '../../testHelpers/builders';
import { ignoreProgress } from '../../testHelpers/deviceActions';
import { parseCsvRecords } from '../../testHelpers/fileContent';
import { getPropertyOptions } from '../../testHelpers/propertyOptions';
import { failNthWrite } from '../../testHelpers/testAdapters';
import { startShop, type TestDevice } from '../../testHelpers/testDevice';

async function previewText(device: TestDevice, content: string | Buffer) {
  device.adapters.inputs.pickedFile = content;
  const table = (await pickCsvTable(device))!;
  return previewImport(
    device,
    table,
    mapColumns(table.headerRow.cells),
    selectShopRates(device.getState()),
  );
}

async function importText(device: TestDevice, text: string) {
  await device.dispatch(importTasks((await previewText(device, text)).changes, ignoreProgress));
}

async function exportText(device: TestDevice) {
  await sharePriceBookCsv(device, selectShopRates(device.getState()), 10);
  return device.adapters.sharedFiles.at(-1)!.text;
}

function listOwnTasks(device: TestDevice) {
  return device.getState().summaries.task.filter(task => !task.isStarter);
}

describe('export', () => {
  it('writes six columns with a byte order mark, CRLF and plain numbers', async () => {
    const device = await startShop({
      task: [buildTask({ category: 'AAA', overridePriceCents: 125_000 })],
    });

    expect((await exportText(device)).split('\r\n', 2)).toEqual([
      '\uFEFFName,Category,Hours,Parts Cost,Price,Member Price',
      'Sample repair,AAA,1.5,40.00,1250.00,1125.00',
    ]);
  });

  it.each(['Filter, 16"x25"', 'Two\nlines', 'José Nguyễn, 72°F'])(
    'keeps %j in one cell',
    async name => {
      const device = await startShop({ task: [buildTask({ name, category: 'AAA' })] });

      expect(parseCsvRecords(await exportText(device))[0].Name).toBe(name);
    },
  );

  it.each(['=1+1', '+A1', '-5 degree kit', '@SUM(A1)'])(
    'keeps %j from being a formula',
    async name => {
      const device = await startShop({ task: [buildTask({ name, category: 'AAA' })] });

      expect(parseCsvRecords(await exportText(device))[0].Name).toBe(`'${name}`);
    },
  );
});

describe('round trip', () => {
  const taskArbitrary = fc
    .record({
      name: fc.oneof(specialTextArbitrary, fc.constant('Same name')),
      category: fc.oneof(specialTextArbitrary, fc.constant('Ducts')),
      laborHours: fc.nat(2_000).map(hundredths => hundredths / 100),
      partsCostCents: fc.nat(1_000_000),
      overridePriceCents: fc.option(fc.nat(1_000_000), { nil: undefined }),
    })
    .map(buildTask);

  it('changes nothing on the same device', () =>
    fc.assert(
      fc.asyncProperty(fc.array(taskArbitrary, { size: 'medium' }), async tasks => {
        const device = await startShop({ task: tasks });

        expect(await previewText(device, await exportText(device))).toMatchObject({
          changes: [],
          rowErrors: [],
        });
      }),
      getPropertyOptions(25),
    ));

  it('reproduces the price book on another device', () =>
    fc.assert(
      fc.asyncProperty(fc.array(taskArbitrary, { size: 'medium' }), async tasks => {
        const text = await exportText(await startShop({ task: tasks }));
        const otherDevice = await startShop();

        await importText(otherDevice, text);

        expect(await exportText(otherDevice)).toBe(text);
      }),
      getPropertyOptions(25),
    ));
});

describe('import', () => {
  const DUPLICATE_ROWS = 'Name,Category,Price\nSeal attic,Ducts,640\nSeal attic,Ducts,455';

  it('writes nothing for a preview', async () => {
    const device = await startShop();

    await previewText(device, DUPLICATE_ROWS);

    expect(listOwnTasks(device)).toEqual([]);
  });

  it('matches rows with one name in order, so a second import adds nothing', async () => {
    const device = await startShop();

    await importText(device, DUPLICATE_ROWS);
    await importText(device, DUPLICATE_ROWS.replace('455', '460'));

    expect(listOwnTasks(device).map(task => task.overridePriceCents)).toEqual([64_000, 46_000]);
  });

  it.each([
    ['updates only the columns in the file', {}, 'Name,Hours\nSample repair,2', { laborHours: 2 }],
    [
      'makes a different price an override',
      {},
      'Name,Price\nSample repair,200',
      { overridePriceCents: 20_000 },
    ],
    [
      'makes no override from the current price',
      {},
      'Name,Hours,Price\nSample repair,2,178',
      { laborHours: 2 },
    ],
    [
      'drops an override for the computed price',
      { overridePriceCents: 20_000 },
      'Name,Price\nSample repair,178',
      { overridePriceCents: undefined },
    ],
  ])('%s', async (_description, taskFields, text, expectedChanges) => {
    const task = buildTask({ notes: 'Keep this', ...taskFields });
    const device = await startShop({ task: [task] });

    await importText(device, text);

    expect(listOwnTasks(device)).toEqual([{ ...task, ...expectedChanges }]);
  });

  it('reports the saved rows after a failure, and finishes on a second run', async () => {
    const device = await startShop();
    const text = `Name,Price\n${Array.from({ length: 250 }, (_, index) => `Repair ${index},10`).join('\n')}`;
    const { changes } = await previewText(device, text);
    failNthWrite(device.adapters, 1);

    await expect(device.dispatch(importTasks(changes, ignoreProgress))).rejects.toMatchObject({
      params: { savedCount: 50, totalCount: 250 },
    });
    await importText(device, text);

    expect(listOwnTasks(device)).toHaveLength(250);
  });

  it.each([
    ['fileNotUtf8', 'Name,Price\nCaf\xE9,1'],
    ['csvIsWorkbook', 'PK\x03\x04\xFF'],
    ['csvIsWorkbook', '\xD0\xCF\x11\xE0'],
  ])('rejects a file with %s', async (code, byteString) => {
    await expect(
      previewText(await startShop(), Buffer.from(byteString, 'latin1')),
    ).rejects.toMatchObject({ code });
  });
});
