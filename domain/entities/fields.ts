import { z } from 'zod';
import {
  MAX_ADDRESS_LENGTH,
  MAX_AMOUNT_CENTS,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_TERMS_LENGTH,
  type NumberRange,
} from '../limits';

export const idSchema = z.guid();
/** `Date.prototype.toISOString` output, which sorts correctly as text. */
export const timestampSchema = z.iso.datetime({ precision: 3 });
export const localDateSchema = z.iso.date();
export const centsSchema = z.int().min(0).max(MAX_AMOUNT_CENTS);

export const shortTextSchema = z.string().max(MAX_NAME_LENGTH);
export const nameSchema = shortTextSchema.min(1);
export const addressSchema = z.string().max(MAX_ADDRESS_LENGTH);
export const notesSchema = z.string().max(MAX_NOTES_LENGTH);
export const termsSchema = z.string().max(MAX_TERMS_LENGTH);

export function createNumberSchema({ min, max, decimalPlaces }: NumberRange): z.ZodNumber {
  return z
    .number()
    .refine(
      value => value >= min && value <= max && Number(value.toFixed(decimalPlaces)) === value,
      `must be between ${min} and ${max} with at most ${decimalPlaces} decimal places`,
    );
}
