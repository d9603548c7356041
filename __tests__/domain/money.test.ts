import fc from 'fast-check';
import { centsSchema } from '../../domain/entities/fields';
import { MAX_AMOUNT_CENTS } from '../../domain/limits';
import { formatMoney, parseMoneyCents } from '../../domain/money';
import { getPropertyOptions } from '../../testHelpers/propertyOptions';

describe('parseMoneyCents', () => {
  it.each([
    ['$1,250.50', 125_050],
    ['.5', 50],
    [' $ 89 ', 8_900],
    ['1 250.50', 125_050],
    ['0', 0],
    ['19.99', 1_999],
    ['5.', 500],
    ['9,999,999.99', 999_999_999],
  ])('parses %j as %i cents', (text, expectedCents) => {
    expect(parseMoneyCents(text)).toBe(expectedCents);
  });

  it.each([
    '123,00',
    '1.234',
    '1e3',
    '',
    '$',
    '-5',
    '0,750',
    '12 50',
    '1,25,000',
    'NaN',
    '10,000,000',
  ])('rejects %j', text => {
    expect(parseMoneyCents(text)).toBeNull();
  });

  it('parses every formatted amount back to the same cents', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: MAX_AMOUNT_CENTS }), cents => {
        expect(parseMoneyCents(formatMoney(cents))).toBe(cents);
      }),
      getPropertyOptions(1_000),
    );
  });

  it('returns null or whole cents within the limit for any text', () => {
    const numberLikeText = fc.string({
      unit: fc.constantFrom(...'0123456789.,$ -e\t\u00A0'),
      maxLength: 40,
    });
    fc.assert(
      fc.property(fc.oneof(numberLikeText, fc.string({ unit: 'binary' })), text => {
        expect(centsSchema.nullable().safeParse(parseMoneyCents(text)).success).toBe(true);
      }),
      getPropertyOptions(5_000),
    );
  });
});

describe('formatMoney', () => {
  it.each([
    [0, '$0.00'],
    [5, '$0.05'],
    [125_050, '$1,250.50'],
    [-1_375, '-$13.75'],
    [999_999_999, '$9,999,999.99'],
  ])('formats %i cents as %s', (cents, expectedText) => {
    expect(formatMoney(cents)).toBe(expectedText);
  });
});
