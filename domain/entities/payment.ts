import { z } from 'zod';
import { centsSchema, idSchema, localDateSchema, notesSchema } from './fields';

export const PAYMENT_METHODS = ['cash', 'check', 'other'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export interface Payment {
  id: string;
  invoiceId: string;
  amountCents: number;
  method: PaymentMethod;
  /** A local calendar date, `yyyy-MM-dd`. */
  date: string;
  note: string;
}

export const paymentSchema: z.ZodType<Payment> = z.looseObject({
  id: idSchema,
  invoiceId: idSchema,
  amountCents: centsSchema.min(1),
  method: z.enum(PAYMENT_METHODS),
  date: localDateSchema,
  note: notesSchema,
});
