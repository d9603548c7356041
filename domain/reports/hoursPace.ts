import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import { sumBy } from '../collections';
import { getLocalDate } from '../dates';
import type { RateInputs } from '../entities/shop';
import type { InvoiceSummary } from '../invoices/invoiceSummary';
import { BILLABLE_HOURS_RANGE, MAX_AMOUNT_CENTS } from '../limits';
import { calculateHourlyRate } from '../pricing';
import { calculateShopTotals, divideAmongTechnicians } from '../rateWorksheet';

export const MIN_DAYS_FOR_ADVICE = 90;
const DAYS_PER_YEAR = 365;

/** Hours are for the whole shop. */
export interface HoursPace {
  /** Days since the first invoice, today included, up to a year. */
  dayCount: number;
  isPartialYear: boolean;
  soldHours: number;
  yearlyPaceHours: number;
  plannedHours: number;
  unknownCostLineCount: number;
  /** The rate that meets the profit goal at this pace. Absent when no advice can be given. */
  requiredRateCents?: number;
}

function calculateRequiredRateCents(
  rateInputs: RateInputs,
  yearlyPaceHours: number,
): number | undefined {
  const figures = divideAmongTechnicians({
    ...calculateShopTotals(rateInputs),
    billableHours: yearlyPaceHours,
  });
  const isWithinLimits =
    figures.billableHours >= BILLABLE_HOURS_RANGE.min &&
    figures.billableHours <= BILLABLE_HOURS_RANGE.max &&
    Math.max(figures.techPayYearCents, figures.overheadYearCents) <= MAX_AMOUNT_CENTS;
  return isWithinLimits
    ? calculateHourlyRate({ ...rateInputs, ...figures }).hourlyRateCents
    : undefined;
}

export function calculateHoursPace(
  invoices: readonly InvoiceSummary[],
  rateInputs: RateInputs,
  now: Date,
): HoursPace {
  const today = getLocalDate(now);
  const validInvoices = invoices.filter(invoice => !invoice.isVoid && invoice.date <= today);
  const firstDate = validInvoices.reduce(
    (earliest, { date }) => (date < earliest ? date : earliest),
    today,
  );
  const dayCount = Math.min(differenceInCalendarDays(now, parseISO(firstDate)) + 1, DAYS_PER_YEAR);
  const startDate = getLocalDate(subDays(now, dayCount - 1));
  const recentInvoices = validInvoices.filter(invoice => invoice.date >= startDate);
  const soldHours = sumBy(recentInvoices, invoice => invoice.laborHours);
  const yearlyPaceHours = Math.round((soldHours * DAYS_PER_YEAR) / dayCount);
  return {
    dayCount,
    isPartialYear: dayCount < DAYS_PER_YEAR,
    soldHours: Number(soldHours.toFixed(2)),
    yearlyPaceHours,
    plannedHours: calculateShopTotals(rateInputs).billableHours,
    unknownCostLineCount: sumBy(recentInvoices, invoice => invoice.unknownCostLineCount ?? 0),
    requiredRateCents:
      dayCount >= MIN_DAYS_FOR_ADVICE
        ? calculateRequiredRateCents(rateInputs, yearlyPaceHours)
        : undefined,
  };
}
