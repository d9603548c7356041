import { subDays } from 'date-fns/subDays';
import { indexById } from '../../domain/collections';
import { getNextDocumentNumber } from '../../domain/documentNumbers';
import type { Customer } from '../../domain/entities/customer';
import { TIER_NAMES } from '../../domain/entities/documentParts';
import { buildImagePath } from '../../domain/entities/image';
import type { Invoice } from '../../domain/entities/invoice';
import { PAYMENT_METHODS } from '../../domain/entities/payment';
import type { AcceptedQuote, Quote } from '../../domain/entities/quote';
import { createInvoiceFromQuote } from '../../domain/invoices/invoiceCreation';
import { calculateHourlyRate } from '../../domain/pricing';
import { createDraftQuote } from '../../domain/quotes/quoteCreation';
import { type AcceptanceProof, markQuoteAccepted } from '../../domain/quotes/quoteStatus';
import { fillQuoteFromTemplate } from '../../domain/quotes/templates';
import { type Entities, type EntityRecord, parseEntity } from '../../domain/records/entityRecord';
import type { EntityType } from '../../domain/records/envelope';
import { buildSignatureSvg } from '../../domain/signature';
import { STARTER_TASKS } from '../../domain/starterTasks';
import { STARTER_TEMPLATES } from '../../domain/starterTemplates';
import { encodeTextAsBase64 } from '../../domain/textEncoding';
import { calculateTotals } from '../../domain/totals';
import {
  generateCustomer,
  generateSignatureStrokes,
  generateTask,
  SAMPLE_PROFILE,
  SAMPLE_RATE_INPUTS,
  SAMPLE_SETTINGS,
} from './sampleEntities';
import { createSeededRandom, type SeededRandom } from './seededRandom';

const DATASET_SCALES = { small: 0.03, typical: 1, large: 10 };
export type DatasetName = keyof typeof DATASET_SCALES;

/** One year of work. Of every 10 quotes, 6 are signed and 8 invoiced, and they have 9 payments. */
const TYPICAL_COUNTS = { tasks: 300, customers: 500, quotes: 1_000 };

/** The outcome of each of 10 consecutive quotes. A payment share is a fraction of the total. */
const OUTCOMES: {
  result: 'signature' | 'verbal' | 'presented' | 'declined';
  paymentShares: number[];
}[] = [
  { result: 'signature', paymentShares: [1] },
  { result: 'signature', paymentShares: [0.5, 0.5] },
  { result: 'declined', paymentShares: [] },
  { result: 'signature', paymentShares: [0.5, 0.5] },
  { result: 'verbal', paymentShares: [1] },
  { result: 'signature', paymentShares: [1] },
  { result: 'verbal', paymentShares: [] },
  { result: 'signature', paymentShares: [1] },
  { result: 'signature', paymentShares: [0.5] },
  { result: 'presented', paymentShares: [] },
];

const SAMPLE_RATES = { ...SAMPLE_RATE_INPUTS, ...calculateHourlyRate(SAMPLE_RATE_INPUTS) };

class SampleShopBuilder {
  readonly records: EntityRecord[] = [];
  private readonly random: SeededRandom;

  constructor(random: SeededRandom) {
    this.random = random;
  }

  addEntity<Type extends EntityType>(
    entityType: Type,
    data: Entities[Type],
    time: Date,
  ): Entities[Type] {
    const writeId = this.random.generateId();
    this.records.push({
      entityType,
      id: data.id,
      updatedAt: time.toISOString(),
      writeId,
      deleted: false,
      data: parseEntity(entityType, data),
    } as EntityRecord);
    return data;
  }

  addAcceptedQuote(quote: Quote, customer: Customer, isSigned: boolean, time: Date): AcceptedQuote {
    const proof: AcceptanceProof = isSigned
      ? { acceptMethod: 'signature', signatureUri: this.addSignature(time) }
      : { acceptMethod: 'verbal' };
    const inputs = {
      chosenTier: this.random.pickItem(TIER_NAMES),
      proof,
      customer,
      terms: SAMPLE_PROFILE.terms,
      now: time,
    };
    const acceptedQuote = markQuoteAccepted(quote, inputs);
    this.addEntity('quote', acceptedQuote, time);
    return acceptedQuote;
  }

  addPayments(invoice: Invoice, paymentShares: number[], time: Date): void {
    const { totalCents } = calculateTotals(invoice.lines, invoice);
    paymentShares.forEach((share, index) => {
      const amountCents = (index === 0 ? Math.floor : Math.ceil)(totalCents * share);
      const method = this.random.pickItem(PAYMENT_METHODS);
      this.addEntity(
        'payment',
        {
          id: this.random.generateId(),
          invoiceId: invoice.id,
          amountCents,
          method,
          date: invoice.date,
          note: '',
        },
        time,
      );
    });
  }

  private addSignature(time: Date): string {
    const id = this.random.generateId();
    const base64 = encodeTextAsBase64(buildSignatureSvg(generateSignatureStrokes(this.random)));
    return this.addEntity('image', { id, path: buildImagePath(id, 'svg'), base64 }, time).path;
  }
}

/** Generates the records of a shop whose work ends at `now`. Image records include their bytes. */
export function generateSampleShop(
  datasetName: DatasetName,
  seed: number,
  now: Date,
): EntityRecord[] {
  const scale = DATASET_SCALES[datasetName];
  const random = createSeededRandom(seed);
  const builder = new SampleShopBuilder(random);
  const startTime = subDays(now, Math.max(365 * scale, 120));
  builder.addEntity('businessProfile', SAMPLE_PROFILE, startTime);
  builder.addEntity('rateInputs', SAMPLE_RATE_INPUTS, startTime);
  builder.addEntity('settings', SAMPLE_SETTINGS, startTime);
  const taskCount = Math.max(TYPICAL_COUNTS.tasks * scale, STARTER_TASKS.length);
  const tasks = Array.from({ length: taskCount }, (_, index) =>
    builder.addEntity('task', generateTask(random, index), startTime),
  );
  const customers = Array.from({ length: TYPICAL_COUNTS.customers * scale }, () =>
    builder.addEntity('customer', generateCustomer(random, startTime), startTime),
  );
  const templateContext = {
    tasksById: indexById(tasks),
    rates: SAMPLE_RATES,
    settings: SAMPLE_SETTINGS,
    generateId: random.generateId,
  };

  const quoteCount = TYPICAL_COUNTS.quotes * scale;
  let quoteNumber = 'Q-0000';
  let invoiceNumber = 'I-0000';
  for (let index = 0; index < quoteCount; index += 1) {
    const time = new Date(
      startTime.getTime() + ((now.getTime() - startTime.getTime()) * (index + 1)) / quoteCount,
    );
    const { result, paymentShares } = OUTCOMES[index % OUTCOMES.length];
    const customer = random.pickItem(customers);
    quoteNumber = getNextDocumentNumber('quote', [quoteNumber]);
    const draft = createDraftQuote(
      { id: random.generateId(), number: quoteNumber, createdAt: time.toISOString() },
      customer,
      SAMPLE_SETTINGS,
    );
    const quote = fillQuoteFromTemplate(draft, random.pickItem(STARTER_TEMPLATES), templateContext);
    if (result === 'presented' || result === 'declined') {
      builder.addEntity('quote', { ...quote, status: result }, time);
      continue;
    }
    invoiceNumber = getNextDocumentNumber('invoice', [invoiceNumber]);
    const acceptedQuote = builder.addAcceptedQuote(quote, customer, result === 'signature', time);
    builder.addPayments(
      builder.addEntity(
        'invoice',
        createInvoiceFromQuote(acceptedQuote, invoiceNumber, time),
        time,
      ),
      paymentShares,
      time,
    );
  }
  return builder.records;
}
