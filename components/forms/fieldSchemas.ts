// Schemas that turn typed text into values, with messages for users. Limits come from the domain.
import { z } from 'zod';
import { MAX_AMOUNT_CENTS, MAX_NAME_LENGTH, type NumberRange } from '../../domain/limits';
import {
  formatCompactMoney,
  formatMoney,
  formatNumber,
  parseDecimal,
  parseUnboundedMoneyCents,
} from '../../domain/money';
import { t } from '../../i18n';

export type FieldSchema<Value> = z.ZodType<Value, string>;

/** `parseText` returns the number, or an error message. */
function createNumericField(parseText: (text: string) => number | string): FieldSchema<number> {
  return z
    .string()
    .trim()
    .transform((text, context) => {
      const result = parseText(text);
      if (typeof result === 'string') {
        context.addIssue(result);
        return z.NEVER;
      }
      return result;
    });
}

export function createTextField(maxLength: number = MAX_NAME_LENGTH): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, t('validation.tooLong', { max: formatNumber(maxLength) }));
}

export function createRequiredTextField(maxLength?: number): z.ZodString {
  return createTextField(maxLength).min(1, t('validation.required'));
}

/** Parses dollars into cents. */
export const moneyField = createNumericField(text => {
  const cents = parseUnboundedMoneyCents(text);
  if (cents === null) {
    return t('validation.invalidAmount');
  }
  return cents > MAX_AMOUNT_CENTS
    ? t('validation.amountTooLarge', { max: formatMoney(MAX_AMOUNT_CENTS) })
    : cents;
});

export function createNumberField(
  { min, max, decimalPlaces }: NumberRange,
  rangeMessage?: string,
): FieldSchema<number> {
  return createNumericField(text => {
    const numberText = text.replace(/%$/, '');
    const value = parseDecimal(numberText, Infinity);
    if (value === null || value < min || value > max) {
      return (
        rangeMessage ??
        t('errors.numberOutOfRange', { min: formatNumber(min), max: formatNumber(max) })
      );
    }
    return (
      parseDecimal(numberText, decimalPlaces) ??
      t('validation.tooManyDecimals', { count: decimalPlaces })
    );
  });
}

/** Gives undefined for an empty field. */
export function allowEmpty(schema: FieldSchema<number>): FieldSchema<number | undefined> {
  return z
    .string()
    .trim()
    .transform(text => text || undefined)
    .pipe(schema.optional());
}

/** Gives 0 for an empty field. */
export function defaultToZero(schema: FieldSchema<number>): FieldSchema<number> {
  return allowEmpty(schema).transform(value => value ?? 0);
}

/** The text that a money field starts with. The field itself shows the dollar sign. */
export function formatMoneyInput(cents: number | undefined): string {
  return cents === undefined ? '' : formatCompactMoney(cents).replace('$', '');
}
