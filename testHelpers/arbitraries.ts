import fc from 'fast-check';
import type { Discount } from '../domain/entities/documentParts';
import { buildAcceptedQuote, buildLine, buildTiers } from './builders';

/** Text with the characters that break CSV, JSON, HTML or UTF-8 handling. */
export const specialTextArbitrary = fc
  .string({
    unit: fc.constantFrom(...'aB ,;"\'\\\n\t=+-@<>&{}[]:é風😀'),
    minLength: 1,
    maxLength: 12,
  })
  .map(text => text.trim() || 'x');

const lineArbitrary = fc
  .record({
    qty: fc.integer({ min: 1, max: 2_000 }).map(hundredths => hundredths / 100),
    unitPriceCents: fc.nat(500_000),
    partsPriceCents: fc.nat(300_000),
    allowsMemberDiscount: fc.boolean(),
  })
  .map(buildLine);

const createPctArbitrary = (maxPct: number) => fc.nat(maxPct * 1_000).map(value => value / 1_000);

const discountArbitrary = fc.oneof<fc.Arbitrary<Discount | undefined>[]>(
  fc.constant(undefined),
  fc.constant({ kind: 'diagnosticFee', label: 'Waived' }),
  fc.nat(300_000).map(amountCents => ({ kind: 'amount', label: 'Coupon', amountCents })),
  createPctArbitrary(100).map(pct => ({ kind: 'percent', label: 'Sale', pct })),
);

/** An accepted quote with any mix of quantities, member pricing, fee, discount and tax. */
export const acceptedQuoteArbitrary = fc
  .record({
    tiers: fc.array(lineArbitrary, { minLength: 1, maxLength: 6 }).map(lines => buildTiers(lines)),
    memberDiscountPct: fc.option(createPctArbitrary(50), { nil: undefined }),
    diagnosticFeeCents: fc.option(fc.nat(20_000), { nil: undefined }),
    discount: discountArbitrary,
    taxPct: createPctArbitrary(25),
    isPartsOnlyTax: fc.boolean(),
  })
  .map(buildAcceptedQuote);
