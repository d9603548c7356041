import { randomUUID } from 'node:crypto';
import type { DocumentLine } from '../../domain/entities/documentParts';
import type { Quote } from '../../domain/entities/quote';
import { createTaskLine } from '../../domain/quotes/lines';
import { priceTier } from '../../domain/quotes/tierPricing';
import { buildLine, buildQuote, buildTask, buildTiers } from '../../testHelpers/builders';

function priceLines(lines: Partial<DocumentLine>[], overrides: Partial<Quote> = {}) {
  return priceTier(buildQuote({ tiers: buildTiers(lines.map(buildLine)), ...overrides }), 'good');
}

describe('member pricing', () => {
  it('rounds per unit and leaves the diagnostic fee alone', () => {
    const tier = priceLines([{ qty: 3, unitPriceCents: 17_900 }], {
      memberDiscountPct: 12.5,
      diagnosticFeeCents: 8_900,
    });

    expect(tier.lines.map(line => line.unitPriceCents)).toEqual([15_663, 8_900]);
    expect(tier.totalCents).toBe(55_889);
  });

  it.each([
    [true, 8_500],
    [false, 10_000],
  ])(
    'prices a $100 free line with allowsMemberDiscount %s at %i cents',
    (allowsMemberDiscount, expectedCents) => {
      expect(
        priceLines([{ unitPriceCents: 10_000, allowsMemberDiscount }], { memberDiscountPct: 15 })
          .totalCents,
      ).toBe(expectedCents);
    },
  );
});

describe('subtotal and tax', () => {
  it('sums the rounded lines', () => {
    expect(
      priceLines([
        { qty: 2.5, unitPriceCents: 6_499 },
        { qty: 1.5, unitPriceCents: 7_813 },
      ]).subtotalCents,
    ).toBe(27_968);
  });

  it.each([
    [29_800, 8.25, 32_259],
    [240_000, 8.875, 261_300],
  ])('rounds tax on %i cents at %d%% once', (subtotalCents, taxPct, expectedTotalCents) => {
    const halfLine = { unitPriceCents: subtotalCents / 2 };

    expect(priceLines([halfLine, halfLine], { taxPct }).totalCents).toBe(expectedTotalCents);
  });
});

describe('discount', () => {
  it('comes off before tax', () => {
    expect(
      priceLines([{ unitPriceCents: 20_000 }], {
        taxPct: 10,
        discount: { kind: 'percent', label: 'Senior', pct: 10 },
      }),
    ).toMatchObject({ discountCents: 2_000, taxCents: 1_800, totalCents: 19_800 });
  });

  it('never takes the total below zero', () => {
    expect(
      priceLines([{ unitPriceCents: 5_000 }], {
        discount: { kind: 'amount', label: 'Coupon', amountCents: 9_000 },
      }).totalCents,
    ).toBe(0);
  });

  it.each([8_900, undefined])('waives exactly a diagnostic fee of %s cents', diagnosticFeeCents => {
    expect(
      priceLines([{}], { diagnosticFeeCents, discount: { kind: 'diagnosticFee', label: 'Waived' } })
        .totalCents,
    ).toBe(17_800);
  });
});

describe('parts-only tax', () => {
  const line = { unitPriceCents: 30_000, partsPriceCents: 20_000 };
  const options = { isPartsOnlyTax: true, taxPct: 7 };

  it('is reduced in proportion by a discount', () => {
    expect(
      priceLines([line], {
        ...options,
        discount: { kind: 'amount', label: 'Coupon', amountCents: 3_000 },
      }),
    ).toMatchObject({ taxableCents: 18_000, taxCents: 1_260 });
  });

  it('is reduced in proportion by member pricing', () => {
    expect(priceLines([line], { ...options, memberDiscountPct: 15 }).taxableCents).toBe(17_000);
  });

  it('never applies to more than the line price', () => {
    expect(priceLines([{ ...line, unitPriceCents: 15_000 }], options).taxableCents).toBe(15_000);
  });

  it('uses the parts cost with markup for a task line', () => {
    expect(
      createTaskLine(randomUUID(), buildTask(), { hourlyRateCents: 7_813, partsMarkupPct: 50 })
        .partsPriceCents,
    ).toBe(6_000);
  });
});
