import { randomUUID } from 'node:crypto';
import { DEFAULT_SETTINGS } from '../../domain/entities/shop';
import { MAX_AMOUNT_CENTS } from '../../domain/limits';
import { setDiagnosticFee, setMemberPricing } from '../../domain/quotes/quoteCreation';
import { addLines, stepLineQuantity } from '../../domain/quotes/quoteEdits';
import {
  describeOffer,
  markQuoteDeclined,
  markQuotePresented,
} from '../../domain/quotes/quoteStatus';
import { priceTier } from '../../domain/quotes/tierPricing';
import { buildSignatureSvg } from '../../domain/signature';
import { selectQuotes } from '../../store/selectors/quoteSelectors';
import { acceptQuoteWithSignature } from '../../store/thunks/acceptanceThunks';
import { updateCustomer } from '../../store/thunks/customerThunks';
import { createInvoice } from '../../store/thunks/invoiceThunks';
import {
  addTasksToTier,
  createQuote,
  deleteDraftQuote,
  duplicateQuote,
  editQuote,
  type QuoteOperation,
} from '../../store/thunks/quoteThunks';
import { saveRateInputs, updateSettings } from '../../store/thunks/shopThunks';
import { deleteTask, updateTask } from '../../store/thunks/taskThunks';
import { applyTemplate, saveQuoteAsTemplate } from '../../store/thunks/templateThunks';
import {
  buildCustomer,
  buildLine,
  buildQuote,
  buildRateInputs,
  buildTask,
  buildTiers,
  SIGNATURE_STROKES,
} from '../../testHelpers/builders';
import { createDraft, signQuote } from '../../testHelpers/deviceActions';
import { matchErrorCode } from '../../testHelpers/errorCodes';
import { readEntity, startShop, type TestDevice } from '../../testHelpers/testDevice';

async function startQuote({ isMember = false, settings = {} } = {}) {
  const customer = buildCustomer({ isMember });
  const task = buildTask();
  const device = await startShop({
    customer: [customer],
    task: [task],
    settings: [{ ...DEFAULT_SETTINGS, memberDiscountPct: 15, ...settings }],
  });
  const quoteId = randomUUID();
  await device.dispatch(createQuote(quoteId, customer.id));
  await device.dispatch(
    addTasksToTier(quoteId, 'good', [{ taskId: task.id, lineId: randomUUID() }]),
  );
  return { device, customer, task, quoteId };
}

async function readTotalCents(device: TestDevice, quoteId: string) {
  return priceTier(await readEntity(device, 'quote', quoteId), 'good').totalCents;
}

const enableFee: QuoteOperation = (quote, settings) => setDiagnosticFee(quote, true, settings);

describe('snapshots', () => {
  it('keep a line price after the rate changes', async () => {
    const { device, quoteId } = await startQuote();

    await device.dispatch(saveRateInputs(buildRateInputs({ profitPct: 50 })));

    expect(await readTotalCents(device, quoteId)).toBe(17_800);
  });

  it('keep the tax settings from when the quote was created', async () => {
    const { device, quoteId } = await startQuote({
      settings: { defaultTaxPct: 7, isPartsOnlyTax: true },
    });

    await device.dispatch(updateSettings({ defaultTaxPct: 9, isPartsOnlyTax: false }));

    expect(await readEntity(device, 'quote', quoteId)).toMatchObject({
      taxPct: 7,
      isPartsOnlyTax: true,
    });
  });

  it('keep a signed quote at $240.30 after the fee and discount change', async () => {
    const { device, quoteId } = await startQuote({ isMember: true });
    await device.dispatch(editQuote(quoteId, enableFee));
    await signQuote(device, quoteId);

    await device.dispatch(updateSettings({ memberDiscountPct: 20, diagnosticFeeCents: 9_900 }));

    expect(await readTotalCents(device, quoteId)).toBe(24_030);
  });

  it('keep the accepted customer name after the customer is edited', async () => {
    const { device, quoteId, customer } = await startQuote();
    await signQuote(device, quoteId);

    await device.dispatch(updateCustomer(customer.id, { name: 'New Owner' }));
    const invoiceId = await device.dispatch(createInvoice(quoteId));

    expect((await readEntity(device, 'invoice', invoiceId)).customerSnapshot.name).toBe(
      customer.name,
    );
  });

  it('restore the list price when member pricing goes off', async () => {
    const { device, quoteId } = await startQuote({ isMember: true });

    await device.dispatch(
      editQuote(quoteId, (quote, settings) => setMemberPricing(quote, false, settings)),
    );

    expect(await readTotalCents(device, quoteId)).toBe(17_800);
  });

  it('give a duplicate the old line prices and the current fee, discount and tax', async () => {
    const { device, quoteId } = await startQuote({ isMember: true });
    const duplicateId = randomUUID();
    await device.dispatch(editQuote(quoteId, enableFee));
    await signQuote(device, quoteId);
    await device.dispatch(
      updateSettings({ memberDiscountPct: 20, diagnosticFeeCents: 9_900, defaultTaxPct: 5 }),
    );
    await device.dispatch(saveRateInputs(buildRateInputs({ profitPct: 50 })));

    await device.dispatch(duplicateQuote(quoteId, duplicateId));

    expect(await readEntity(device, 'quote', duplicateId)).toMatchObject({
      status: 'draft',
      memberDiscountPct: 20,
      diagnosticFeeCents: 9_900,
      taxPct: 5,
      tiers: { good: { lines: [{ unitPriceCents: 17_800 }] } },
    });
  });
});

describe('status flow', () => {
  it('does not present a quote without lines', () => {
    expect(() =>
      markQuotePresented(buildQuote({ tiers: buildTiers(), diagnosticFeeCents: 8_900 })),
    ).toThrow(matchErrorCode('quoteEmpty'));
  });

  it('presents a declined quote again', async () => {
    const { device, quoteId } = await startQuote();
    await device.dispatch(editQuote(quoteId, markQuoteDeclined));

    await device.dispatch(editQuote(quoteId, markQuotePresented));

    expect((await readEntity(device, 'quote', quoteId)).status).toBe('presented');
  });

  it('allows edits to a presented quote', async () => {
    const { device, quoteId } = await startQuote();
    await device.dispatch(editQuote(quoteId, markQuotePresented));

    await device.dispatch(editQuote(quoteId, enableFee));

    expect(await readTotalCents(device, quoteId)).toBe(26_700);
  });

  it('rejects edits to an accepted quote', async () => {
    const { device, quoteId } = await startQuote();
    await signQuote(device, quoteId);

    await expect(device.dispatch(editQuote(quoteId, enableFee))).rejects.toMatchObject({
      code: 'quoteReadOnly',
    });
  });

  it('rejects a signature for an offer that has since changed', async () => {
    const { device, quoteId } = await startQuote();
    const offer = describeOffer(await readEntity(device, 'quote', quoteId), 'good', '');
    await device.dispatch(editQuote(quoteId, enableFee));

    await expect(
      device.dispatch(acceptQuoteWithSignature(offer, SIGNATURE_STROKES)),
    ).rejects.toMatchObject({ code: 'quoteChanged' });
  });

  it('treats dots as an empty signature', () => {
    const dots = [
      [{ x: 5, y: 5 }],
      [
        { x: 90, y: 90 },
        { x: 92, y: 91 },
      ],
    ];

    expect(() => buildSignatureSvg(dots)).toThrow(matchErrorCode('signatureEmpty'));
  });

  it('does not reuse the number of a deleted draft', async () => {
    const { device, quoteId } = await startQuote();
    await device.dispatch(deleteDraftQuote(quoteId));

    await createDraft(device);

    expect(selectQuotes(device.getState())).toMatchObject([{ number: 'Q-0002' }]);
  });
});

describe('concurrent dispatches', () => {
  it('create one quote for one id', async () => {
    const { device, customer } = await startQuote();
    const thunk = createQuote(randomUUID(), customer.id);

    await Promise.all([device.dispatch(thunk), device.dispatch(thunk)]);

    expect(selectQuotes(device.getState()).map(quote => quote.number)).toEqual([
      'Q-0002',
      'Q-0001',
    ]);
  });

  it('apply every quantity step', async () => {
    const { device, quoteId } = await startQuote();
    const thunk = editQuote(quoteId, quote =>
      stepLineQuantity(quote, 'good', quote.tiers.good.lines[0].id, 1),
    );

    await Promise.all(Array.from({ length: 9 }, () => device.dispatch(thunk)));

    expect(await readTotalCents(device, quoteId)).toBe(178_000);
  });
});

describe('limits', () => {
  it.each([
    ['tooManyLines', 100, {}],
    ['quoteTooLarge', 50, { description: '風'.repeat(4_000) }],
    ['totalTooLarge', 1, { unitPriceCents: MAX_AMOUNT_CENTS }],
  ])('reject an edit with %s', async (code, lineCount, lineFields) => {
    const { device, quoteId } = await startQuote();
    const lines = Array.from({ length: lineCount }, () => buildLine(lineFields));

    await expect(
      device.dispatch(editQuote(quoteId, quote => addLines(quote, 'good', lines))),
    ).rejects.toMatchObject({ code });
  });
});

describe('templates', () => {
  async function startTemplate() {
    const { device, quoteId, task, customer } = await startQuote();
    const [templateId, emptyQuoteId] = [randomUUID(), randomUUID()];
    await device.dispatch(editQuote(quoteId, enableFee));
    await device.dispatch(saveQuoteAsTemplate(quoteId, templateId, 'No heat'));
    await device.dispatch(createQuote(emptyQuoteId, customer.id));
    return { device, task, templateId, emptyQuoteId };
  }

  it('apply the current prices and the fee toggle', async () => {
    const { device, task, templateId, emptyQuoteId } = await startTemplate();
    await device.dispatch(updateTask(task.id, { overridePriceCents: 20_000 }));

    await device.dispatch(applyTemplate(emptyQuoteId, templateId));

    expect(await readTotalCents(device, emptyQuoteId)).toBe(28_900);
  });

  it('report a task that has been deleted', async () => {
    const { device, task, templateId, emptyQuoteId } = await startTemplate();
    await device.dispatch(deleteTask(task.id));

    expect(await device.dispatch(applyTemplate(emptyQuoteId, templateId))).toEqual({
      hasOmittedTasks: true,
    });
  });
});
