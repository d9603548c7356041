// The parts that quotes and invoices have in common.
import { z } from 'zod';
import { DISCOUNT_PCT_RANGE, LABOR_HOURS_RANGE, QUANTITY_RANGE, TAX_PCT_RANGE } from '../limits';
import { type CustomerContact, customerContactSchema } from './customer';
import {
  addressSchema,
  centsSchema,
  createNumberSchema,
  idSchema,
  localDateSchema,
  nameSchema,
  notesSchema,
  shortTextSchema,
  termsSchema,
  timestampSchema,
} from './fields';
import { imagePathSchema } from './image';

export const TIER_NAMES = ['good', 'better', 'best'] as const;
export type TierName = (typeof TIER_NAMES)[number];

/** Amounts and hours are per unit, and are snapshots taken when the line was added. */
export interface DocumentLine {
  id: string;
  /** Absent on a free line. */
  taskId?: string;
  description: string;
  qty: number;
  /** On a quote, the list price. On an invoice, the price after member pricing. */
  unitPriceCents: number;
  /** The part of `unitPriceCents` that parts-only tax applies to. */
  partsPriceCents: number;
  /** Absent, like `partsCostCents`, when unknown. Never shown to the customer. */
  laborHours?: number;
  partsCostCents?: number;
  allowsMemberDiscount: boolean;
  isDiagnosticFee?: boolean;
}

export type Discount =
  | { kind: 'amount'; label: string; amountCents: number }
  | { kind: 'percent'; label: string; pct: number }
  | { kind: 'diagnosticFee'; label: string };

export interface JobDetails {
  /** Empty when the work is at the customer's own address. */
  address: string;
  equipmentMake: string;
  equipmentModel: string;
  equipmentSerial: string;
  customerNotes: string;
}

export interface DocumentHeader {
  id: string;
  /** `Q-0001` or `I-0001`. The server appends a suffix such as `-B` after a clash. */
  number: string;
  customerId: string;
  createdAt: string;
  taxPct: number;
  isPartsOnlyTax: boolean;
  discount?: Discount;
  jobDetails?: JobDetails;
  /** The void invoice that this document replaces. */
  replacesInvoiceId?: string;
}

/** What the customer agreed to, and how. */
export interface Acceptance {
  chosenTier: TierName;
  acceptMethod: 'signature' | 'verbal';
  signatureUri?: string;
  verbalNote?: string;
  acceptedAt: string;
  /** The calendar date of `acceptedAt` where the customer accepted. */
  acceptedDate: string;
  customerSnapshot: CustomerContact;
  terms: string;
}

export const documentLineSchema = z.looseObject({
  id: idSchema,
  taskId: idSchema.optional(),
  description: notesSchema.min(1),
  qty: createNumberSchema(QUANTITY_RANGE),
  unitPriceCents: centsSchema,
  partsPriceCents: centsSchema,
  laborHours: createNumberSchema(LABOR_HOURS_RANGE).optional(),
  partsCostCents: centsSchema.optional(),
  allowsMemberDiscount: z.boolean(),
  isDiagnosticFee: z.boolean().optional(),
});

const discountSchema = z.discriminatedUnion('kind', [
  z.looseObject({ kind: z.literal('amount'), label: nameSchema, amountCents: centsSchema }),
  z.looseObject({
    kind: z.literal('percent'),
    label: nameSchema,
    pct: createNumberSchema(DISCOUNT_PCT_RANGE),
  }),
  z.looseObject({ kind: z.literal('diagnosticFee'), label: nameSchema }),
]);

const jobDetailsSchema = z.looseObject({
  address: addressSchema,
  equipmentMake: shortTextSchema,
  equipmentModel: shortTextSchema,
  equipmentSerial: shortTextSchema,
  customerNotes: notesSchema,
});

/** Strict, because a number becomes part of a PDF's file name. */
export const documentNumberSchema = z.string().regex(/^[QI]-\d{1,15}(-[A-Z]{1,6})?$/);

export const documentHeaderSchema = z.object({
  id: idSchema,
  number: documentNumberSchema,
  customerId: idSchema,
  createdAt: timestampSchema,
  taxPct: createNumberSchema(TAX_PCT_RANGE),
  isPartsOnlyTax: z.boolean(),
  discount: discountSchema.optional(),
  jobDetails: jobDetailsSchema.optional(),
  replacesInvoiceId: idSchema.optional(),
});

export const acceptanceSchema = z.object({
  chosenTier: z.enum(TIER_NAMES),
  acceptMethod: z.enum(['signature', 'verbal']),
  signatureUri: imagePathSchema.optional(),
  verbalNote: notesSchema.optional(),
  acceptedAt: timestampSchema,
  acceptedDate: localDateSchema,
  customerSnapshot: customerContactSchema,
  terms: termsSchema,
});
