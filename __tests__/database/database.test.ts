import { randomUUID } from 'node:crypto';
import { RATE_INPUTS_ID } from '../../domain/entities/shop';
import { markQuoteDeclined } from '../../domain/quotes/quoteStatus';
import { EPOCH_TIMESTAMP } from '../../domain/records/envelope';
import { STARTER_TASKS } from '../../domain/starterTasks';
import { selectHasRateInputs } from '../../store/selectors/shopSelectors';
import { editQuote } from '../../store/thunks/quoteThunks';
import { saveRateInputs, updateSettings } from '../../store/thunks/shopThunks';
import { createTask, deleteTask, updateTask } from '../../store/thunks/taskThunks';
import {
  buildAcceptedQuote,
  buildQuote,
  buildRateInputs,
  buildTask,
} from '../../testHelpers/builders';
import { failNthWrite } from '../../testHelpers/testAdapters';
import {
  type EntityLists,
  findStorageKey,
  readEntity,
  readRecord,
  saveEntities,
  startDevice,
  startShop,
} from '../../testHelpers/testDevice';

describe('writes', () => {
  it('survive a restart', async () => {
    const task = buildTask();
    const { adapters } = await startShop({ task: [task] });

    expect((await startDevice(adapters)).getState().summaries.task).toContainEqual(task);
  });

  it('store nothing for an unchanged entity', async () => {
    const task = buildTask();
    const device = await startShop({ task: [task] });
    const setMany = jest.spyOn(device.adapters.storage, 'setMany');

    await device.dispatch(updateTask(task.id, { name: task.name }));

    expect(setMany).not.toHaveBeenCalled();
  });

  it('store no record for unchanged default settings', async () => {
    const device = await startShop();

    await device.dispatch(updateSettings({ defaultTaxPct: 0 }));

    expect(device.getState().summaries.settings).toEqual([]);
  });

  it('get a later version even when the clock has gone back', async () => {
    const task = buildTask();
    const device = await startShop({ task: [task] });
    const previousRecord = await readRecord(device, 'task', task.id);
    device.adapters.clock.advanceHours(-100);

    await device.dispatch(updateTask(task.id, { name: 'Renamed' }));

    expect(Date.parse((await readRecord(device, 'task', task.id)).updatedAt)).toBe(
      Date.parse(previousRecord.updatedAt) + 1,
    );
  });

  it('keep fields that a newer release added', async () => {
    const task = { ...buildTask(), warrantyMonths: 12 };
    const device = await startShop({ task: [task] });

    await device.dispatch(updateTask(task.id, { name: 'Renamed' }));

    expect(await readEntity(device, 'task', task.id)).toMatchObject({ warrantyMonths: 12 });
  });

  it('change no state when storage fails', async () => {
    const device = await startShop();
    const previousState = device.getState();
    failNthWrite(device.adapters, 0);

    await expect(device.dispatch(createTask(randomUUID(), buildTask()))).rejects.toMatchObject({
      code: 'writeFailed',
    });

    expect(device.getState()).toBe(previousState);
  });

  it('cannot lower the rank of a record', async () => {
    const quote = buildAcceptedQuote();
    const device = await startShop({ quote: [quote] });

    await expect(
      saveEntities(device, { quote: [buildQuote({ id: quote.id })] }),
    ).rejects.toMatchObject({ code: 'invalidRecord' });
  });

  it('leave a tombstone with its data on delete', async () => {
    const task = buildTask();
    const device = await startShop({ task: [task] });

    await device.dispatch(deleteTask(task.id));

    expect(await readRecord(device, 'task', task.id)).toMatchObject({ deleted: true, data: task });
  });
});

describe('startup', () => {
  it('seeds starter tasks with a 1970 version', async () => {
    expect((await readRecord(await startDevice(), 'task', STARTER_TASKS[0].id)).updatedAt).toBe(
      EPOCH_TIMESTAMP,
    );
  });

  it('does not seed a deleted starter task again', async () => {
    const device = await startShop();
    await device.dispatch(deleteTask(STARTER_TASKS[0].id));

    expect((await startDevice(device.adapters)).getState().summaries.task).toHaveLength(
      STARTER_TASKS.length - 1,
    );
  });

  it('reads no record', async () => {
    const { adapters } = await startShop({ quote: [buildQuote()] });
    const getMany = jest.spyOn(adapters.storage, 'getMany');

    await startDevice(adapters);

    expect(getMany.mock.calls.flat(2).filter(key => key.includes('/record/'))).toEqual([]);
  });

  it.each([
    ['an index page is unreadable', 'index/quote/0', '{'],
    ['the summary version changes', 'manifest', '{"summaryVersion":0}'],
    ['the device state is unreadable', 'device', '{'],
  ])('rebuilds the index when %s', async (_description, keyPart, value) => {
    const device = await startShop({ quote: [buildQuote()] });
    device.adapters.storage.values.set(findStorageKey(device, keyPart), value);

    expect((await startDevice(device.adapters)).getState().summaries.quote).toEqual(
      device.getState().summaries.quote,
    );
  });

  it('rejects data from a newer schema version', async () => {
    const { adapters } = await startShop();
    adapters.storage.values.set('pointer', '{"schemaVersion":2,"datasetId":1}');

    await expect(startDevice(adapters)).rejects.toMatchObject({ code: 'storageTooNew' });
  });
});

describe('an unreadable record', () => {
  const DAMAGED_VALUE = '{"entityType":"quo';

  async function restartWithDamagedRecord(id: string, entityLists: EntityLists = {}) {
    const device = await startShop(entityLists);
    const { values } = device.adapters.storage;
    const key = findStorageKey(device, id);
    values.set(key, DAMAGED_VALUE);
    values.delete(findStorageKey(device, 'manifest'));
    return { key, values, device: await startDevice(device.adapters) };
  }

  it('is reported, and the other records load', async () => {
    const quotes = [buildQuote(), buildQuote()];

    const { device } = await restartWithDamagedRecord(quotes[0].id, { quote: quotes });

    expect(device.getState()).toMatchObject({
      app: { unreadableRecordCount: 1 },
      summaries: { quote: [{ id: quotes[1].id }] },
    });
  });

  it('is not overwritten by an edit', async () => {
    const quote = buildQuote();
    const { device, key, values } = await restartWithDamagedRecord(quote.id, { quote: [quote] });

    await expect(device.dispatch(editQuote(quote.id, markQuoteDeclined))).rejects.toMatchObject({
      code: 'recordUnreadable',
    });

    expect(values.get(key)).toBe(DAMAGED_VALUE);
  });

  it('is not overwritten by a starter task', async () => {
    const { key, values } = await restartWithDamagedRecord(STARTER_TASKS[0].id);

    expect(values.get(key)).toBe(DAMAGED_VALUE);
  });

  it('keeps its bytes when new rate inputs must take its place', async () => {
    const { device, values } = await restartWithDamagedRecord(RATE_INPUTS_ID);

    await device.dispatch(saveRateInputs(buildRateInputs()));

    expect(values.get(findStorageKey(device, 'quarantine/'))).toBe(DAMAGED_VALUE);
    expect(selectHasRateInputs(device.getState())).toBe(true);
  });
});
