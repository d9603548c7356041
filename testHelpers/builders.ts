import { randomUUID } from 'node:crypto';
import type { Customer } from '../domain/entities/customer';
import type { DocumentLine } from '../domain/entities/documentParts';
import type { Invoice } from '../domain/entities/invoice';
import type { Payment } from '../domain/entities/payment';
import type { AcceptedQuote, Quote } from '../domain/entities/quote';
import { RATE_INPUTS_ID, type RateInputs } from '../domain/entities/shop';
import type { Task } from '../domain/entities/task';
import { createInvoiceFromQuote } from '../domain/invoices/invoiceCreation';
import type { Entities, EntityRecord } from '../domain/records/entityRecord';
import type { EntityType, RecordEnvelope } from '../domain/records/envelope';

/** 10:00 on 2027-01-15 in the tests' time zone. */
export const TEST_TIMESTAMP = '2027-01-15T18:00:00.000Z';

export const SIGNATURE_STROKES = [
  [
    { x: 20, y: 80 },
    { x: 60, y: 20 },
    { x: 140, y: 90 },
  ],
];

/** Gives $62.50 cost per hour and a $78.13 rate. */
export function buildRateInputs(overrides: Partial<RateInputs> = {}): RateInputs {
  return {
    id: RATE_INPUTS_ID,
    techPayYearCents: 6_000_000,
    overheadYearCents: 4_000_000,
    billableHours: 1_600,
    profitPct: 20,
    partsMarkupPct: 50,
    technicianCount: 1,
    ...overrides,
  };
}

/** Costs $178 with the default rate inputs. */
export function buildTask(overrides: Partial<Task> = {}): Task {
  return {
    id: randomUUID(),
    name: 'Sample repair',
    category: 'Electrical',
    laborHours: 1.5,
    partsCostCents: 4_000,
    isStarter: false,
    notes: '',
    ...overrides,
  };
}

const CUSTOMER_CONTACT = {
  name: 'Dana Whitfield',
  phone: '555-0142',
  email: 'dana@example.com',
  address: '18 Alder Court',
};

export function buildCustomer(overrides: Partial<Customer> = {}): Customer {
  return {
    id: randomUUID(),
    ...CUSTOMER_CONTACT,
    isMember: false,
    createdAt: TEST_TIMESTAMP,
    ...overrides,
  };
}

export function buildLine(overrides: Partial<DocumentLine> = {}): DocumentLine {
  return {
    id: randomUUID(),
    description: 'Sample repair',
    qty: 1,
    unitPriceCents: 17_800,
    partsPriceCents: 0,
    allowsMemberDiscount: true,
    ...overrides,
  };
}

export function buildTiers(
  good: DocumentLine[] = [],
  better: DocumentLine[] = [],
  best: DocumentLine[] = [],
): Quote['tiers'] {
  return { good: { lines: good }, better: { lines: better }, best: { lines: best } };
}

export function buildQuote(overrides: Partial<Quote> = {}): Quote {
  return {
    id: randomUUID(),
    number: 'Q-0001',
    customerId: randomUUID(),
    createdAt: TEST_TIMESTAMP,
    status: 'draft',
    taxPct: 0,
    isPartsOnlyTax: false,
    tiers: buildTiers([buildLine()]),
    ...overrides,
  };
}

export function buildAcceptedQuote(overrides: Partial<AcceptedQuote> = {}): AcceptedQuote {
  return {
    ...buildQuote(),
    status: 'accepted',
    chosenTier: 'good',
    acceptMethod: 'verbal',
    acceptedAt: TEST_TIMESTAMP,
    acceptedDate: '2027-01-15',
    customerSnapshot: CUSTOMER_CONTACT,
    terms: '',
    ...overrides,
  };
}

export function buildInvoice(overrides: Partial<Invoice> = {}): Invoice {
  return {
    ...createInvoiceFromQuote(buildAcceptedQuote(), 'I-0001', new Date(TEST_TIMESTAMP)),
    ...overrides,
  };
}

export function buildPayment(overrides: Partial<Payment> = {}): Payment {
  return {
    id: randomUUID(),
    invoiceId: randomUUID(),
    amountCents: 10_000,
    method: 'cash',
    date: '2027-01-15',
    note: '',
    ...overrides,
  };
}

export function buildRecord<Type extends EntityType>(
  entityType: Type,
  data: Entities[Type],
  overrides: Partial<Pick<RecordEnvelope, 'updatedAt' | 'writeId' | 'deleted'>> = {},
): EntityRecord<Type> {
  return {
    entityType,
    id: data.id,
    updatedAt: TEST_TIMESTAMP,
    writeId: randomUUID(),
    deleted: false,
    data,
    ...overrides,
  };
}
