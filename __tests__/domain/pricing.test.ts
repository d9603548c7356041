import fc from 'fast-check';
import { calculateHourlyRate, calculateTaskPriceCents } from '../../domain/pricing';
import {
  calculateYearlyBillableHours,
  calculateYearlyOverheadCents,
  calculateYearlyPayCents,
  divideAmongTechnicians,
} from '../../domain/rateWorksheet';
import { buildRateInputs, buildTask } from '../../testHelpers/builders';
import { matchErrorCode } from '../../testHelpers/errorCodes';
import { getPropertyOptions } from '../../testHelpers/propertyOptions';

const RATES = { hourlyRateCents: 7_813, partsMarkupPct: 50 };

describe('calculateHourlyRate', () => {
  it('gives a breakdown that adds up to the rate', () => {
    expect(calculateHourlyRate(buildRateInputs())).toEqual({
      costPerHourCents: 6_250,
      profitPerHourCents: 1_563,
      hourlyRateCents: 7_813,
    });
  });

  it.each([
    { profitPct: 80.001 },
    { profitPct: -1 },
    { billableHours: 99 },
    { billableHours: 4_001 },
    { techPayYearCents: -1 },
    { overheadYearCents: NaN },
  ])('rejects %j', overrides => {
    expect(() => calculateHourlyRate(buildRateInputs(overrides))).toThrow(
      matchErrorCode('numberOutOfRange'),
    );
  });
});

describe('calculateTaskPriceCents', () => {
  it('rounds up to the next whole dollar', () => {
    expect(calculateTaskPriceCents(buildTask(), RATES)).toBe(17_800);
  });

  it('keeps a price that is already whole', () => {
    expect(
      calculateTaskPriceCents(
        { laborHours: 0.25, partsCostCents: 9_000 },
        { hourlyRateCents: 10_000, partsMarkupPct: 10 },
      ),
    ).toBe(12_400);
  });

  it.each([14_995, 0])('keeps an override of %i cents as typed', overridePriceCents => {
    expect(calculateTaskPriceCents(buildTask({ overridePriceCents }), RATES)).toBe(
      overridePriceCents,
    );
  });

  it('equals exact integer arithmetic for any input', () => {
    const inputs = fc.tuple(fc.nat(99_900), fc.nat(100_000), fc.nat(10_000_000), fc.nat(1_000_000));
    fc.assert(
      fc.property(inputs, ([centiHours, hourlyRateCents, partsCostCents, milliPct]) => {
        const scaledCents =
          BigInt(centiHours) * BigInt(hourlyRateCents) * 1_000n +
          BigInt(partsCostCents) * BigInt(100_000 + milliPct);
        const expectedCents = Number((scaledCents + 9_999_999n) / 10_000_000n) * 100;

        expect(
          calculateTaskPriceCents(
            { laborHours: centiHours / 100, partsCostCents },
            { hourlyRateCents, partsMarkupPct: milliPct / 1_000 },
          ),
        ).toBe(expectedCents);
      }),
      getPropertyOptions(2_000),
    );
  });
});

describe('rate worksheets', () => {
  const shopTotals = {
    techPayYearCents: 40_550_400,
    overheadYearCents: 42_000_000,
    billableHours: 5_808,
    technicianCount: 4,
  };

  it('adds burden to a year of wages', () => {
    expect(
      calculateYearlyPayCents({
        technicianCount: 2,
        hourlyWageCents: 3_000,
        paidHoursPerWeek: 40,
        burdenPct: 25,
      }),
    ).toBe(15_600_000);
  });

  it('multiplies monthly bills by twelve', () => {
    expect(calculateYearlyOverheadCents([400_000, 120_050])).toBe(6_240_600);
  });

  it('multiplies calls, hours, days and technicians', () => {
    expect(
      calculateYearlyBillableHours({
        technicianCount: 4,
        callsPerDay: 4,
        hoursPerCall: 1.5,
        workingDaysPerYear: 242,
      }),
    ).toBe(5_808);
  });

  it('divides totals above 4,000 hours among the technicians', () => {
    expect(divideAmongTechnicians(shopTotals)).toEqual({
      techPayYearCents: 10_137_600,
      overheadYearCents: 10_500_000,
      billableHours: 1_452,
      technicianCount: 4,
    });
  });

  it('gives the whole-shop rate after dividing', () => {
    expect(
      calculateHourlyRate({ ...divideAmongTechnicians(shopTotals), profitPct: 15 }).hourlyRateCents,
    ).toBe(16_721);
  });

  it('leaves totals within 4,000 hours undivided', () => {
    expect(divideAmongTechnicians({ ...shopTotals, billableHours: 4_000 })).toEqual({
      ...shopTotals,
      billableHours: 4_000,
      technicianCount: 1,
    });
  });
});
