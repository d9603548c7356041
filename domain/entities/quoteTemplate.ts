import { z } from 'zod';
import { MAX_LINES_PER_TIER } from '../limits';
import { type DocumentLine, documentLineSchema, type TierName } from './documentParts';
import { idSchema, nameSchema, shortTextSchema } from './fields';

export type FreeLineFields = Pick<
  DocumentLine,
  'description' | 'qty' | 'unitPriceCents' | 'partsPriceCents' | 'allowsMemberDiscount'
>;

/** A task line stores no price, so that a template always applies today's. */
export type TemplateLine =
  { kind: 'task'; taskId: string; qty: number } | ({ kind: 'free' } & FreeLineFields);

export interface TemplateTier {
  lines: TemplateLine[];
  benefitText?: string;
}

export interface QuoteTemplate {
  id: string;
  name: string;
  hasDiagnosticFee: boolean;
  tiers: Record<TierName, TemplateTier>;
}

const { description, qty, unitPriceCents, partsPriceCents, allowsMemberDiscount } =
  documentLineSchema.shape;

const lineSchema = z.discriminatedUnion('kind', [
  z.looseObject({ kind: z.literal('task'), taskId: idSchema, qty }),
  z.looseObject({
    kind: z.literal('free'),
    description,
    qty,
    unitPriceCents,
    partsPriceCents,
    allowsMemberDiscount,
  }),
]);

const tierSchema = z.looseObject({
  lines: z.array(lineSchema).max(MAX_LINES_PER_TIER),
  benefitText: shortTextSchema.optional(),
});

export const quoteTemplateSchema: z.ZodType<QuoteTemplate> = z.looseObject({
  id: idSchema,
  name: nameSchema,
  hasDiagnosticFee: z.boolean(),
  tiers: z.looseObject({ good: tierSchema, better: tierSchema, best: tierSchema }),
});
