import { z } from 'zod';
import { MAX_LINES_PER_TIER, MEMBER_DISCOUNT_PCT_RANGE } from '../limits';
import {
  type Acceptance,
  acceptanceSchema,
  type DocumentHeader,
  documentHeaderSchema,
  type DocumentLine,
  documentLineSchema,
  type TierName,
} from './documentParts';
import { centsSchema, createNumberSchema, shortTextSchema } from './fields';

const STORED_QUOTE_STATUSES = ['draft', 'presented', 'accepted', 'declined'] as const;
export type StoredQuoteStatus = (typeof STORED_QUOTE_STATUSES)[number];
/** `invoiced` is derived: the invoice of the quote's current acceptance exists. */
export type QuoteStatus = StoredQuoteStatus | 'invoiced';

export interface QuoteTier {
  lines: DocumentLine[];
  /** One line that tells the customer why this tier is worth its price. */
  benefitText?: string;
}

export interface Quote extends DocumentHeader, Partial<Acceptance> {
  status: StoredQuoteStatus;
  tiers: Record<TierName, QuoteTier>;
  /** The fee when its toggle was switched on. Absent while the toggle is off. */
  diagnosticFeeCents?: number;
  /** The discount when member pricing was switched on. Absent while it is off. */
  memberDiscountPct?: number;
}

export type AcceptedQuote = Quote & Acceptance;

export function isQuoteAccepted(quote: Quote): quote is AcceptedQuote {
  return quote.status === 'accepted';
}

function hasConsistentAcceptance(quote: Quote): boolean {
  return quote.status === 'accepted'
    ? acceptanceSchema.safeParse(quote).success
    : quote.acceptMethod === undefined;
}

const tierSchema = z.looseObject({
  lines: z.array(documentLineSchema).max(MAX_LINES_PER_TIER),
  benefitText: shortTextSchema.optional(),
});

export const quoteSchema: z.ZodType<Quote> = z
  .looseObject({
    ...documentHeaderSchema.shape,
    status: z.enum(STORED_QUOTE_STATUSES),
    tiers: z.looseObject({ good: tierSchema, better: tierSchema, best: tierSchema }),
    diagnosticFeeCents: centsSchema.optional(),
    memberDiscountPct: createNumberSchema(MEMBER_DISCOUNT_PCT_RANGE).optional(),
    ...acceptanceSchema.partial().shape,
  })
  .refine(hasConsistentAcceptance, 'acceptance fields must be set exactly when status is accepted');
