import { MAX_IMAGE_BASE64_LENGTH } from '../../../domain/entities/image';
import { ApiError } from '../../../domain/errors';
import type { EntityRecord } from '../../../domain/records/entityRecord';
import { signOut } from '../../../services/sync/account';
import { startSyncScheduler } from '../../../services/sync/syncScheduler';
import { selectIsSessionExpired, selectSyncState } from '../../../store/selectors/appSelectors';
import { selectCustomer } from '../../../store/selectors/customerSelectors';
import { selectQuotes } from '../../../store/selectors/quoteSelectors';
import { updateCustomer } from '../../../store/thunks/customerThunks';
import { saveLogo } from '../../../store/thunks/shopThunks';
import {
  buildCustomer,
  buildPayment,
  buildQuote,
  buildRecord,
} from '../../../testHelpers/builders';
import {
  createBackupText,
  createDraft,
  createSignedInvoice,
  payInvoice,
  restoreBackupText,
  startSyncedDevices,
} from '../../../testHelpers/deviceActions';
import { saveEntities, startDevice, type TestDevice } from '../../../testHelpers/testDevice';

/** Runs `action` after the server has answered the next request, but before the app sees the answer. */
function interruptNextRequest({ adapters }: TestDevice, action: () => Promise<unknown>) {
  adapters.httpTransport.mockImplementationOnce(async config => {
    const response = await adapters.api.transport(config);
    await action();
    return response;
  });
}

describe('pending records', () => {
  it.each(['lostRequest', 'lostResponse', 'serverError', 'loginPage'] as const)(
    'stay pending after %s',
    async failure => {
      const [device] = await startSyncedDevices(1);
      await saveEntities(device, { customer: [buildCustomer()] });
      device.adapters.api.failure = failure;

      await expect(device.syncEngine.sync()).rejects.toBeInstanceOf(ApiError);

      expect(device.syncEngine.status).toMatchObject({
        phase: 'failed',
        pendingCount: 1,
        hasSession: true,
      });
    },
  );

  it('include a record that was edited during its push', async () => {
    const [device] = await startSyncedDevices(1);
    const customer = buildCustomer();
    await saveEntities(device, { customer: [customer] });
    interruptNextRequest(device, () =>
      device.dispatch(updateCustomer(customer.id, { name: 'Edited' })),
    );

    await device.syncEngine.sync();

    expect(device.syncEngine.status.pendingCount).toBe(1);
    expect(selectCustomer(device.getState(), customer.id)?.name).toBe('Edited');
  });

  it('are pushed parents first', async () => {
    const [device] = await startSyncedDevices(1);
    await payInvoice(device, (await createSignedInvoice(device)).invoiceId, 100);
    device.adapters.httpTransport.mockClear();

    await device.syncEngine.sync();

    const { records } = JSON.parse(device.adapters.httpTransport.mock.calls[0][0].data);
    expect(records.map((record: EntityRecord) => record.entityType)).toEqual([
      'image',
      'customer',
      'quote',
      'invoice',
      'payment',
    ]);
  });

  it('are split into requests within the size limit', async () => {
    const [device] = await startSyncedDevices(1);
    for (let logoCount = 0; logoCount < 8; logoCount += 1) {
      await device.dispatch(
        saveLogo({ base64: 'A'.repeat(MAX_IMAGE_BASE64_LENGTH), extension: 'png' }),
      );
    }

    await device.syncEngine.sync();

    expect(device.syncEngine.status.pendingCount).toBe(0);
  });

  it('are not blocked by one that the server rejects', async () => {
    const [device] = await startSyncedDevices(1);
    await saveEntities(device, { quote: [buildQuote()], payment: [buildPayment()] });
    device.adapters.httpTransport.mockImplementationOnce(config =>
      device.adapters.api.transport({ ...config, data: config.data.replace('Q-0001', '?') }),
    );

    await device.syncEngine.sync();

    expect(device.syncEngine.status).toMatchObject({ pendingCount: 1, rejectedCount: 1 });
  });
});

describe('pulled records', () => {
  it('are not blocked by an invalid one', async () => {
    const [device] = await startSyncedDevices(1);
    const records = [
      buildRecord('customer', buildCustomer({ name: '' })),
      buildRecord('customer', buildCustomer()),
    ];
    await device.api.pushRecords(
      device.syncEngine.token!,
      records.map(record => JSON.stringify(record)),
    );

    await device.syncEngine.sync();

    expect(device.getState().summaries.customer).toEqual([records[1].data]);
    expect(selectSyncState(device.getState()).invalidRecordKeys).toHaveLength(1);
  });

  it.each([
    ['a sign-out', signOut],
    [
      'a restore',
      async (device: TestDevice) => restoreBackupText(device, await createBackupText(device)),
    ],
  ])('are discarded when they arrive after %s', async (_description, action) => {
    const [phone, tablet] = await startSyncedDevices(2);
    await createDraft(phone);
    await phone.syncEngine.sync();
    interruptNextRequest(tablet, () => action(tablet));

    await tablet.syncEngine.sync();

    expect(selectQuotes(tablet.getState())).toEqual([]);
  });
});

it('removes the token and nothing else after a 401', async () => {
  const [device] = await startSyncedDevices(1);
  const expectedValues = new Map(device.adapters.storage.values);
  device.adapters.api.failure = 'unauthorized';

  await expect(device.syncEngine.sync()).rejects.toMatchObject({ code: 'unauthorized' });

  expect(selectIsSessionExpired((await startDevice(device.adapters)).getState())).toBe(true);
  expect(device.adapters.storage.values).toEqual(expectedValues);
});

describe('scheduler', () => {
  afterEach(() => jest.useRealTimers());

  async function startScheduler() {
    const [device] = await startSyncedDevices(1);
    jest.useFakeTimers();
    startSyncScheduler(device);
    await jest.advanceTimersByTimeAsync(0);
    return { device, sync: jest.spyOn(device.syncEngine, 'sync') };
  }

  it('syncs once after a burst of edits', async () => {
    const { device, sync } = await startScheduler();

    await createDraft(device);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(sync).toHaveBeenCalledTimes(1);
  });

  it('syncs once a minute', async () => {
    const { sync } = await startScheduler();

    await jest.advanceTimersByTimeAsync(180_000);

    expect(sync).toHaveBeenCalledTimes(3);
  });

  it('waits while offline, and syncs on reconnect', async () => {
    const { device, sync } = await startScheduler();
    device.adapters.setConnected(false);
    await createDraft(device);
    await jest.advanceTimersByTimeAsync(180_000);

    device.adapters.setConnected(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(sync).toHaveBeenCalledTimes(1);
  });

  it('doubles the delay after each failure', async () => {
    const { device, sync } = await startScheduler();
    device.adapters.api.failure = 'serverError';

    await jest.advanceTimersByTimeAsync(60_000 + 5_000 + 10_000 + 20_000);

    expect(sync).toHaveBeenCalledTimes(4);
  });
});
