import { lightFormat } from 'date-fns/lightFormat';

/** A calendar date as `yyyy-MM-dd`. It has no time zone, so every device shows the same day. */
export type LocalDate = string;

/** The calendar date of `instant` in the device's time zone. */
export function getLocalDate(instant: Date): LocalDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** `2026-12-31` → `12/31/2026`. */
export function formatLocalDate(localDate: LocalDate): string {
  const [year, month, day] = localDate.split('-');
  return `${month}/${day}/${year}`;
}

/** Formats the calendar date of an ISO timestamp in the device's time zone. */
export function formatTimestampDate(timestamp: string): string {
  return formatLocalDate(getLocalDate(new Date(timestamp)));
}
