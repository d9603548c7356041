import { randomUUID } from 'node:crypto';
import { AppError } from '../../domain/errors';
import { markQuotePresented } from '../../domain/quotes/quoteStatus';
import { STARTER_TASKS } from '../../domain/starterTasks';
import { STARTER_TEMPLATES } from '../../domain/starterTemplates';
import { sharePdf } from '../../services/pdf/sharePdf';
import { selectInvoices } from '../../store/selectors/invoiceSelectors';
import { createCustomer } from '../../store/thunks/customerThunks';
import { createInvoice, recordPayment, reissueInvoice } from '../../store/thunks/invoiceThunks';
import { createQuote, editQuote } from '../../store/thunks/quoteThunks';
import { saveRateInputs } from '../../store/thunks/shopThunks';
import { applyTemplate } from '../../store/thunks/templateThunks';
import { buildCustomer, buildPayment, buildRateInputs } from '../../testHelpers/builders';
import { getBalance, signQuote } from '../../testHelpers/deviceActions';
import {
  createTestAdapters,
  failNthWrite,
  type TestAdapters,
} from '../../testHelpers/testAdapters';
import { readAllRecords, startDevice, type TestDevice } from '../../testHelpers/testDevice';

const customer = buildCustomer();
const [quoteId, paymentId, replacementQuoteId] = [randomUUID(), randomUUID(), randomUUID()];

function getOldestInvoiceId(device: TestDevice) {
  return selectInvoices(device.getState()).at(-1)!.id;
}

const JOB_STEPS: ((device: TestDevice) => Promise<unknown>)[] = [
  device => device.dispatch(saveRateInputs(buildRateInputs())),
  device => device.dispatch(createCustomer(customer.id, customer)),
  device => device.dispatch(createQuote(quoteId, customer.id)),
  device => device.dispatch(applyTemplate(quoteId, STARTER_TEMPLATES[0].id)),
  device => device.dispatch(editQuote(quoteId, markQuotePresented)),
  device => signQuote(device, quoteId),
  device => device.dispatch(createInvoice(quoteId)),
  device =>
    device.dispatch(
      recordPayment(buildPayment({ id: paymentId, invoiceId: getOldestInvoiceId(device) })),
    ),
  device => sharePdf(device, '<p>Invoice</p>', 'Invoice.pdf'),
  device => device.dispatch(reissueInvoice(getOldestInvoiceId(device), replacementQuoteId)),
  device => signQuote(device, replacementQuoteId),
  device => device.dispatch(createInvoice(replacementQuoteId)),
];

/** What a user would find after a restart, without the ids and times that differ between runs. */
async function describeStoredJob(adapters: TestAdapters) {
  const device = await startDevice(adapters);
  const records = await readAllRecords(device);
  const { summaries, app } = device.getState();
  return {
    recordCount: records.length,
    unreadableCount: app.unreadableRecordCount,
    quotes: summaries.quote.map(({ status, totalCents }) => ({ status, totalCents })),
    balances: summaries.invoice.map(({ id }) => getBalance(device, id)),
    signatures: records.flatMap(record =>
      record.entityType === 'image' ? [record.data.base64] : [],
    ),
  };
}

async function runStepsUntilFailure(device: TestDevice, firstStepIndex = 0) {
  for (let stepIndex = firstStepIndex; stepIndex < JOB_STEPS.length; stepIndex += 1) {
    try {
      await JOB_STEPS[stepIndex](device);
    } catch (error) {
      expect(error).toBeInstanceOf(AppError);
      return stepIndex;
    }
  }
  return JOB_STEPS.length;
}

async function recordExpectedStates() {
  const device = await startDevice();
  const states = [await describeStoredJob(device.adapters)];
  for (const runStep of JOB_STEPS) {
    await runStep(device);
    states.push(await describeStoredJob(device.adapters));
  }
  return states;
}

it('keeps exactly the completed steps of a job whichever write fails, and can finish it', async () => {
  const expectedStates = await recordExpectedStates();
  const failedStepIndexes = new Set<number>();

  for (let writeIndex = 0, hasFailed = true; hasFailed; writeIndex += 1) {
    const device = await startDevice();
    const fault = failNthWrite(device.adapters, writeIndex);

    const completedCount = await runStepsUntilFailure(device);
    hasFailed = fault.hasFailed;
    failedStepIndexes.add(completedCount);

    expect(await describeStoredJob(device.adapters)).toEqual(expectedStates[completedCount]);
    await runStepsUntilFailure(await startDevice(device.adapters), completedCount);
    expect(await describeStoredJob(device.adapters)).toEqual(expectedStates.at(-1));
  }

  expect(failedStepIndexes.size).toBe(JOB_STEPS.length + 1);
});

it('has the whole starter price book on the second launch, whichever write failed on the first', async () => {
  jest.spyOn(console, 'warn').mockImplementation();

  for (let writeIndex = 0, hasFailed = true; hasFailed; writeIndex += 1) {
    const adapters = createTestAdapters();
    const fault = failNthWrite(adapters, writeIndex);

    await Promise.allSettled([startDevice(adapters)]);
    hasFailed = fault.hasFailed;

    expect((await startDevice(adapters)).getState().summaries.task).toHaveLength(
      STARTER_TASKS.length,
    );
  }
});
