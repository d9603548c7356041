import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import type { FakeApiFailure } from '../../../dev/fakes/fakeApi';
import { AppError } from '../../../domain/errors';
import { markQuoteDeclined } from '../../../domain/quotes/quoteStatus';
import type { EntityType } from '../../../domain/records/envelope';
import { selectPayments } from '../../../store/selectors/invoiceSelectors';
import { acceptAndInvoiceQuote } from '../../../store/thunks/acceptanceThunks';
import {
  changeInvoiceTax,
  deletePayment,
  reissueInvoice,
} from '../../../store/thunks/invoiceThunks';
import { deleteDraftQuote, editQuote } from '../../../store/thunks/quoteThunks';
import { saveRateInputs } from '../../../store/thunks/shopThunks';
import { deleteTask, updateTask } from '../../../store/thunks/taskThunks';
import { buildRateInputs } from '../../../testHelpers/builders';
import {
  createBackupText,
  createDraft,
  createSignedInvoice,
  payInvoice,
  restoreBackupText,
  signInDevice,
  signQuote,
  startSyncedDevices,
  syncDevices,
} from '../../../testHelpers/deviceActions';
import { getPropertyOptions } from '../../../testHelpers/propertyOptions';
import { readAllRecords, startDevice, type TestDevice } from '../../../testHelpers/testDevice';

/** Three devices in one account, and the facts that no sequence of steps may lose. */
class Simulation {
  readonly signedQuoteIds = new Set<string>();
  readonly paymentIds = new Set<string>();
  readonly backupTexts: string[] = [];

  constructor(readonly devices: TestDevice[]) {}
}

interface StepContext {
  simulation: Simulation;
  device: TestDevice;
  pickItem: <Item>(items: readonly Item[]) => Item | undefined;
}

type Step = (context: StepContext) => Promise<unknown>;

async function syncWithFailure(device: TestDevice, failure?: FakeApiFailure) {
  if (!device.syncEngine.status.hasSession) {
    await signInDevice(device);
  }
  device.adapters.api.failure = failure;
  await device.syncEngine.sync().finally(() => {
    device.adapters.api.failure = undefined;
  });
}

/** Builds a step that acts on one of the device's records, if it has any of that type. */
function createRecordStep(
  entityType: EntityType,
  act: (device: TestDevice, id: string, simulation: Simulation) => Promise<unknown>,
): Step {
  return async ({ device, pickItem, simulation }) => {
    const summary = pickItem<{ id: string }>(device.getState().summaries[entityType].slice(0, 3));
    return summary && act(device, summary.id, simulation);
  };
}

const STEPS: Record<string, Step> = {
  createDraft: ({ device }) => createDraft(device),
  completeJob: async ({ device, simulation }) =>
    simulation.signedQuoteIds.add((await createSignedInvoice(device)).quoteId),
  editRates: ({ device, pickItem }) =>
    device.dispatch(saveRateInputs(buildRateInputs({ profitPct: pickItem([10, 20, 30]) }))),
  editTask: createRecordStep('task', (device, id) =>
    device.dispatch(updateTask(id, { notes: randomUUID() })),
  ),
  deleteTask: createRecordStep('task', (device, id) => device.dispatch(deleteTask(id))),
  declineQuote: createRecordStep('quote', (device, id) =>
    device.dispatch(editQuote(id, markQuoteDeclined)),
  ),
  deleteQuote: createRecordStep('quote', (device, id) => device.dispatch(deleteDraftQuote(id))),
  signQuote: createRecordStep('quote', (device, id, simulation) =>
    signQuote(device, id).then(() => simulation.signedQuoteIds.add(id)),
  ),
  invoiceQuote: createRecordStep('quote', (device, id) =>
    device.dispatch(acceptAndInvoiceQuote(id)),
  ),
  changeTax: createRecordStep('invoice', (device, id) => device.dispatch(changeInvoiceTax(id, 7))),
  reissueInvoice: createRecordStep('invoice', (device, id) =>
    device.dispatch(reissueInvoice(id, randomUUID())),
  ),
  payInvoice: createRecordStep('invoice', async (device, id, simulation) =>
    simulation.paymentIds.add(await payInvoice(device, id, 15_000)),
  ),
  deletePayment: createRecordStep('payment', (device, id, simulation) =>
    device.dispatch(deletePayment(id)).then(() => simulation.paymentIds.delete(id)),
  ),
  skewClock: async ({ device, pickItem }) =>
    device.adapters.clock.advanceHours(pickItem([-500, -1, 1, 500])!),
  sync: ({ device }) => syncWithFailure(device),
  failSync: ({ device, pickItem }) =>
    syncWithFailure(
      device,
      pickItem(['lostRequest', 'lostResponse', 'unauthorized', 'loginPage'] as const),
    ),
  async restartDevice({ device, simulation: { devices } }) {
    devices[devices.indexOf(device)] = await startDevice(device.adapters);
  },
  createBackup: async ({ device, simulation }) =>
    simulation.backupTexts.push(await createBackupText(device)),
  async restoreBackup({ device, simulation, pickItem }) {
    const text = pickItem(simulation.backupTexts);
    if (text) {
      // A restore is meant to discard unsynced work, so the device syncs first.
      await syncWithFailure(device);
      await restoreBackupText(device, text);
    }
  },
};

const stepArbitrary = fc.record({
  stepName: fc.constantFrom(...Object.keys(STEPS), 'sync', 'sync', 'sync', 'payInvoice'),
  deviceIndex: fc.nat(2),
  itemIndex: fc.nat(11),
});

async function runSimulation(
  steps: { stepName: string; deviceIndex: number; itemIndex: number }[],
) {
  const simulation = new Simulation(await startSyncedDevices(3));
  for (const { stepName, deviceIndex, itemIndex } of steps) {
    const context: StepContext = {
      simulation,
      device: simulation.devices[deviceIndex],
      pickItem: items => items[itemIndex % items.length],
    };
    await STEPS[stepName](context).catch(error => expect(error).toBeInstanceOf(AppError));
  }
  for (const device of [...simulation.devices, ...simulation.devices]) {
    await syncWithFailure(device);
  }
  return simulation;
}

it('converges on three devices without losing a signature or a payment', () =>
  fc.assert(
    fc.asyncProperty(
      fc.noBias(fc.array(stepArbitrary, { minLength: 40, maxLength: 120 })),
      async steps => {
        const { devices, signedQuoteIds, paymentIds } = await runSimulation(steps);

        const [records, ...otherDeviceRecords] = await Promise.all(devices.map(readAllRecords));
        const numbers = records.flatMap(({ data }) => ('number' in data ? [data.number] : []));
        const signedRecords = records.filter(
          record =>
            record.entityType === 'quote' &&
            !record.deleted &&
            record.data.acceptMethod === 'signature',
        );
        expect(otherDeviceRecords).toEqual([records, records]);
        expect(new Set(signedRecords.map(record => record.id))).toEqual(signedQuoteIds);
        expect(selectPayments(devices[0].getState()).map(payment => payment.id)).toEqual(
          expect.arrayContaining([...paymentIds]),
        );
        expect(new Set(numbers).size).toBe(numbers.length);

        const writeSpies = devices.map(device => jest.spyOn(device.adapters.storage, 'setMany'));
        await syncDevices(...devices);
        writeSpies.forEach(writeSpy => expect(writeSpy).not.toHaveBeenCalled());
      },
    ),
    getPropertyOptions(40),
  ));
