import Big, { type BigSource } from 'big.js';
import { MAX_AMOUNT_CENTS } from './limits';

// Commas and spaces count as separators only between groups of three digits. `123,00` could mean
// 123.00 or 12,300, and `0,750` could mean 0.75, so neither matches.
const DECIMAL_PATTERN = /^(?:(?:\d+|[1-9]\d{0,2}(?:[,\s]\d{3})+)(?:\.\d*)?|\.\d+)$/;
const MAX_NUMBER_TEXT_LENGTH = 32;

/** Parses a non-negative US-style number. Returns null when it is ambiguous or too precise. */
export function parseDecimal(text: string, maxDecimalPlaces: number): number | null {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_NUMBER_TEXT_LENGTH || !DECIMAL_PATTERN.test(trimmedText)) {
    return null;
  }
  const [, fractionDigits = ''] = trimmedText.split('.');
  return fractionDigits.length > maxDecimalPlaces
    ? null
    : Number(trimmedText.replace(/[,\s]/g, ''));
}

/** Parses a typed dollar amount without applying MAX_AMOUNT_CENTS. */
export function parseUnboundedMoneyCents(text: string): number | null {
  const dollars = parseDecimal(text.trim().replace(/^\$/, ''), 2);
  return dollars === null ? null : new Big(dollars).times(100).toNumber();
}

/** Parses a typed dollar amount. Returns null when it is invalid, ambiguous or above the limit. */
export function parseMoneyCents(text: string): number | null {
  const cents = parseUnboundedMoneyCents(text);
  return cents === null || cents > MAX_AMOUNT_CENTS ? null : cents;
}

/** Rounds an exact amount to whole cents. Halves round up. */
export function roundCents(cents: Big): number {
  return cents.round(0, Big.roundHalfUp).toNumber();
}

// A separate constructor whose division stops at whole units, which is exact and much faster.
const WholeBig = Big();
WholeBig.DP = 0;

/** Divides and rounds to whole cents in one step. Halves round up. */
export function divideCents(cents: BigSource, divisor: BigSource): number {
  return new WholeBig(cents).div(divisor).toNumber();
}

/** `1600.5` → `1,600.5`. Intl.NumberFormat is too slow on Android to call for every list row. */
export function formatNumber(value: number): string {
  return String(value).replace(/\d+/, digits => digits.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** `125050` → `1250.50`, for CSV cells and input fields. */
export function formatPlainAmount(cents: number): string {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** `125050` → `$1,250.50`; `-500` → `-$5.00`. */
export function formatMoney(cents: number): string {
  const [dollars, fraction] = formatPlainAmount(Math.abs(cents)).split('.');
  return `${cents < 0 ? '-' : ''}$${formatNumber(Number(dollars))}.${fraction}`;
}

/** Like formatMoney, but omits `.00`: `17800` → `$178`. */
export function formatCompactMoney(cents: number): string {
  return formatMoney(cents).replace(/\.00$/, '');
}
