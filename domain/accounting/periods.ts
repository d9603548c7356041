import { subMonths } from 'date-fns/subMonths';
import { getLocalDate } from '../dates';

export const EXPORT_PERIODS = [
  'lastMonth',
  'thisMonth',
  'thisYear',
  'lastYear',
  'everything',
] as const;
export type ExportPeriod = (typeof EXPORT_PERIODS)[number];

/** Returns the text that every local date in the period starts with, such as `2026-12`. */
export function getPeriodDatePrefix(period: ExportPeriod, now: Date): string {
  switch (period) {
    case 'lastMonth':
      return getLocalDate(subMonths(now, 1)).slice(0, 'yyyy-MM'.length);
    case 'thisMonth':
      return getLocalDate(now).slice(0, 'yyyy-MM'.length);
    case 'thisYear':
      return String(now.getFullYear());
    case 'lastYear':
      return String(now.getFullYear() - 1);
    case 'everything':
      return '';
  }
}
