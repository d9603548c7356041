import type { Quote } from '../../domain/entities/quote';
import { calculateMemberMarginPct, calculateTierMargin } from '../../domain/margins/breakEven';
import { buildTaskMarginReport, calculateTaskMargin } from '../../domain/margins/taskMargins';
import { priceTier } from '../../domain/quotes/tierPricing';
import { buildLine, buildQuote, buildTask, buildTiers } from '../../testHelpers/builders';

const RATES = {
  costPerHourCents: 6_250,
  hourlyRateCents: 7_813,
  partsMarkupPct: 50,
  profitPct: 20,
};

describe('task margins', () => {
  it('shows that a $120 override of a $133.75 repair loses $13.75', () => {
    expect(calculateTaskMargin(buildTask({ overridePriceCents: 12_000 }), RATES)).toMatchObject({
      costCents: 13_375,
      profitCents: -1_375,
      warning: 'belowCost',
    });
  });

  it('flags an override between cost and the profit goal', () => {
    expect(calculateTaskMargin(buildTask({ overridePriceCents: 15_000 }), RATES)?.warning).toBe(
      'belowGoal',
    );
  });

  it('does not flag an override that is above the computed price', () => {
    const task = buildTask({ laborHours: 0, partsCostCents: 10_000, overridePriceCents: 12_000 });

    expect(calculateTaskMargin(task, { ...RATES, partsMarkupPct: 10 })?.warning).toBeUndefined();
  });

  it('lists the worst price first', () => {
    const tasks = [15_000, 5_000, 20_000, 12_000].map(overridePriceCents =>
      buildTask({ overridePriceCents }),
    );

    expect(buildTaskMarginReport(tasks, RATES).flaggedTasks.map(task => task.priceCents)).toEqual([
      5_000, 12_000, 15_000,
    ]);
  });

  it('counts an imported price without hours or cost as unknown', () => {
    const task = buildTask({ laborHours: 0, partsCostCents: 0, overridePriceCents: 28_900 });

    expect(buildTaskMarginReport([task], RATES)).toEqual({ flaggedTasks: [], unknownCostCount: 1 });
  });
});

describe('tier margins', () => {
  const repairLine = buildLine({ unitPriceCents: 20_000, laborHours: 1.5, partsCostCents: 4_000 });

  function calculateMargin(overrides: Partial<Quote>) {
    const quote = buildQuote({ tiers: buildTiers([repairLine]), ...overrides });
    return calculateTierMargin(
      priceTier(quote, 'good'),
      quote.discount?.kind === 'diagnosticFee',
      RATES.costPerHourCents,
    );
  }

  it('apply member pricing and the discount', () => {
    expect(
      calculateMargin({
        memberDiscountPct: 10,
        discount: { kind: 'amount', label: 'Coupon', amountCents: 2_000 },
      }),
    ).toMatchObject({ priceCents: 16_000, costCents: 13_375, profitCents: 2_625 });
  });

  it('leave out a free line instead of counting it as profit', () => {
    expect(
      calculateMargin({ tiers: buildTiers([repairLine, buildLine({ description: 'Permit' })]) }),
    ).toMatchObject({ profitCents: 6_625, excludedDescriptions: ['Permit'] });
  });

  it('take nothing off the repairs for a waived fee', () => {
    expect(
      calculateMargin({
        diagnosticFeeCents: 8_900,
        discount: { kind: 'diagnosticFee', label: 'Waived' },
      }).priceCents,
    ).toBe(20_000);
  });
});

it('leaves 5.9% on labor after 15% off with a 20% profit goal', () => {
  expect(calculateMemberMarginPct(20, 15)).toBe(5.9);
});
