import { z } from 'zod';
import { MAX_LINES_PER_TIER } from '../limits';
import {
  type Acceptance,
  acceptanceSchema,
  type DocumentHeader,
  documentHeaderSchema,
  type DocumentLine,
  documentLineSchema,
} from './documentParts';
import { idSchema, localDateSchema, timestampSchema } from './fields';

/** Derived from `voidedAt` and the payments; never stored. */
export type InvoiceStatus = 'unpaid' | 'partial' | 'paid' | 'void';

/** Holds its own copy of the acceptance, because sync can replace the quote's. */
export interface Invoice extends DocumentHeader, Acceptance {
  quoteId: string;
  /** A local calendar date, `yyyy-MM-dd`. */
  date: string;
  /** The chosen tier's lines after member pricing, then the diagnostic fee. */
  lines: DocumentLine[];
  /** Already deducted in `lines`; kept for display. */
  memberSavingsCents: number;
  voidedAt?: string;
}

export const invoiceSchema: z.ZodType<Invoice> = z.looseObject({
  ...documentHeaderSchema.shape,
  quoteId: idSchema,
  date: localDateSchema,
  lines: z
    .array(documentLineSchema)
    .min(1)
    .max(MAX_LINES_PER_TIER + 1),
  memberSavingsCents: z.int().min(0),
  ...acceptanceSchema.shape,
  voidedAt: timestampSchema.optional(),
});
