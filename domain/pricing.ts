import Big from 'big.js';
import { ValidationError } from './errors';
import { BILLABLE_HOURS_RANGE, MAX_AMOUNT_CENTS, PROFIT_PCT_RANGE } from './limits';
import { divideCents, roundCents } from './money';

export interface HourlyRateInputs {
  techPayYearCents: number;
  overheadYearCents: number;
  billableHours: number;
  profitPct: number;
}

export interface HourlyRateBreakdown {
  costPerHourCents: number;
  profitPerHourCents: number;
  hourlyRateCents: number;
}

export interface TaskPriceInputs {
  laborHours: number;
  partsCostCents: number;
  overridePriceCents?: number;
}

export interface PricingRates {
  hourlyRateCents: number;
  partsMarkupPct: number;
}

const ONE = new Big(1);
const ONE_PERCENT = new Big('0.01');

function convertPctToFraction(pct: number): Big {
  return ONE_PERCENT.times(pct);
}

function applyMarkup(partsCostCents: number, partsMarkupPct: number): Big {
  return ONE.plus(convertPctToFraction(partsMarkupPct)).times(partsCostCents);
}

function assertInRange(
  name: string,
  value: number,
  { min, max }: { min: number; max: number },
): void {
  if (!(value >= min && value <= max)) {
    const message = `${name} must be between ${min} and ${max}, received ${value}`;
    throw new ValidationError('numberOutOfRange', message, { min, max });
  }
}

/** Profit is a share of the rate, not a markup on cost. The three results always add up. */
export function calculateHourlyRate(inputs: HourlyRateInputs): HourlyRateBreakdown {
  const { techPayYearCents, overheadYearCents, billableHours, profitPct } = inputs;
  assertInRange('techPayYearCents', techPayYearCents, { min: 0, max: MAX_AMOUNT_CENTS });
  assertInRange('overheadYearCents', overheadYearCents, { min: 0, max: MAX_AMOUNT_CENTS });
  assertInRange('billableHours', billableHours, BILLABLE_HOURS_RANGE);
  assertInRange('profitPct', profitPct, PROFIT_PCT_RANGE);

  const yearlyCostCents = new Big(techPayYearCents).plus(overheadYearCents);
  const costFraction = ONE.minus(convertPctToFraction(profitPct));
  const costPerHourCents = divideCents(yearlyCostCents, billableHours);
  const hourlyRateCents = divideCents(yearlyCostCents, costFraction.times(billableHours));
  return {
    costPerHourCents,
    profitPerHourCents: hourlyRateCents - costPerHourCents,
    hourlyRateCents,
  };
}

/** Labor plus marked-up parts, rounded up to a whole dollar. Ignores an override. */
export function calculateComputedPriceCents(task: TaskPriceInputs, rates: PricingRates): number {
  return new Big(task.laborHours)
    .times(rates.hourlyRateCents)
    .plus(applyMarkup(task.partsCostCents, rates.partsMarkupPct))
    .round(-2, Big.roundUp)
    .toNumber();
}

/** An override is kept as typed, and $0 is an override. */
export function calculateTaskPriceCents(task: TaskPriceInputs, rates: PricingRates): number {
  return task.overridePriceCents ?? calculateComputedPriceCents(task, rates);
}

export function calculatePartsPriceCents(partsCostCents: number, partsMarkupPct: number): number {
  return roundCents(applyMarkup(partsCostCents, partsMarkupPct));
}

export function calculateMemberPriceCents(priceCents: number, memberDiscountPct: number): number {
  return roundCents(ONE.minus(convertPctToFraction(memberDiscountPct)).times(priceCents));
}

export function calculateLineTotalCents(qty: number, unitPriceCents: number): number {
  // A product of integers is already exact, and most quantities are integers.
  return Number.isInteger(qty)
    ? qty * unitPriceCents
    : roundCents(new Big(qty).times(unitPriceCents));
}

export function calculatePercentageCents(amountCents: number, pct: number): number {
  return roundCents(convertPctToFraction(pct).times(amountCents));
}

export function calculateTaxCents(taxableCents: number, taxPct: number): number {
  return calculatePercentageCents(taxableCents, taxPct);
}

/** `amountCents × numerator ÷ denominator`, rounded. Returns 0 when `denominator` is 0. */
export function prorateCents(amountCents: number, numerator: number, denominator: number): number {
  return denominator === 0 ? 0 : divideCents(new Big(amountCents).times(numerator), denominator);
}
