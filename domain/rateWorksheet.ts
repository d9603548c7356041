import Big from 'big.js';
import { sumBy } from './collections';
import type { RateInputs } from './entities/shop';
import { BILLABLE_HOURS_RANGE } from './limits';
import { divideCents, roundCents } from './money';

const WEEKS_PER_YEAR = 52;
const MONTHS_PER_YEAR = 12;

export interface PayWorksheet {
  technicianCount: number;
  hourlyWageCents: number;
  paidHoursPerWeek: number;
  burdenPct: number;
}

export interface HoursWorksheet {
  technicianCount: number;
  callsPerDay: number;
  hoursPerCall: number;
  workingDaysPerYear: number;
}

export type YearlyFigures = Pick<
  RateInputs,
  'techPayYearCents' | 'overheadYearCents' | 'billableHours' | 'technicianCount'
>;

export function calculateYearlyPayCents(worksheet: PayWorksheet): number {
  const wagesCents = new Big(worksheet.hourlyWageCents)
    .times(worksheet.paidHoursPerWeek)
    .times(WEEKS_PER_YEAR * worksheet.technicianCount);
  return roundCents(wagesCents.plus(wagesCents.times(worksheet.burdenPct).div(100)));
}

export function calculateYearlyOverheadCents(monthlyBillsCents: number[]): number {
  return sumBy(monthlyBillsCents, billCents => billCents * MONTHS_PER_YEAR);
}

export function calculateYearlyBillableHours(worksheet: HoursWorksheet): number {
  return new Big(worksheet.callsPerDay)
    .times(worksheet.hoursPerCall)
    .times(worksheet.workingDaysPerYear * worksheet.technicianCount)
    .round(BILLABLE_HOURS_RANGE.decimalPlaces)
    .toNumber();
}

/**
 * Converts whole-shop totals to stored rate inputs. Hours above the limit are divided among the
 * technicians together with pay and overhead, which gives the same rate.
 */
export function divideAmongTechnicians(totals: YearlyFigures): YearlyFigures {
  const technicianCount =
    totals.billableHours > BILLABLE_HOURS_RANGE.max ? totals.technicianCount : 1;
  return {
    techPayYearCents: divideCents(totals.techPayYearCents, technicianCount),
    overheadYearCents: divideCents(totals.overheadYearCents, technicianCount),
    billableHours: new Big(totals.billableHours)
      .div(technicianCount)
      .round(BILLABLE_HOURS_RANGE.decimalPlaces)
      .toNumber(),
    technicianCount,
  };
}

/** The inverse of divideAmongTechnicians. */
export function calculateShopTotals(inputs: YearlyFigures): YearlyFigures {
  const { technicianCount } = inputs;
  return {
    techPayYearCents: inputs.techPayYearCents * technicianCount,
    overheadYearCents: inputs.overheadYearCents * technicianCount,
    billableHours: new Big(inputs.billableHours).times(technicianCount).toNumber(),
    technicianCount,
  };
}
