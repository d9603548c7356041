// Wording that screens and PDFs share, so that they cannot disagree.
import { formatLocalDate } from '../domain/dates';
import type {
  Acceptance,
  DocumentLine,
  JobDetails,
  TierName,
} from '../domain/entities/documentParts';
import type { Quote } from '../domain/entities/quote';
import { formatMoney, formatNumber } from '../domain/money';
import { calculateLineTotalCents } from '../domain/pricing';
import { getOfferedTierNames } from '../domain/quotes/tierPricing';
import type { Totals, TotalsOptions } from '../domain/totals';
import { t } from './index';

export interface AmountRow {
  label: string;
  amount: string;
}

export function buildLineRow({ description, qty, unitPriceCents }: DocumentLine): AmountRow {
  return {
    label:
      qty === 1
        ? description
        : `${description}\n${formatNumber(qty)} × ${formatMoney(unitPriceCents)}`,
    amount: formatMoney(calculateLineTotalCents(qty, unitPriceCents)),
  };
}

/** The rows between the lines and the total: subtotal, discount and tax, where they apply. */
export function buildAdjustmentRows(
  totals: Totals,
  { discount, taxPct, isPartsOnlyTax }: TotalsOptions,
  { alwaysShowsSubtotal = false }: { alwaysShowsSubtotal?: boolean } = {},
): AmountRow[] {
  const rows: AmountRow[] = [];
  if (discount && totals.discountCents > 0) {
    const label =
      discount.kind === 'percent' ? `${discount.label} (${discount.pct}%)` : discount.label;
    rows.push({ label, amount: formatMoney(-totals.discountCents) });
  }
  if (taxPct > 0) {
    const label = t(isPartsOnlyTax ? 'documents.partsTax' : 'documents.tax', {
      pct: taxPct,
      amount: formatMoney(totals.taxableCents),
    });
    rows.push({ label, amount: formatMoney(totals.taxCents) });
  }
  const subtotalRow = { label: t('documents.subtotal'), amount: formatMoney(totals.subtotalCents) };
  return rows.length > 0 || alwaysShowsSubtotal ? [subtotalRow, ...rows] : [];
}

/** Returns an empty string when there are no savings. */
export function describeMemberSavings(savingsCents: number): string {
  return savingsCents > 0
    ? t('documents.memberSavings', { amount: formatMoney(savingsCents) })
    : '';
}

export function describeAcceptance({ acceptMethod, acceptedDate }: Acceptance): string {
  return t(`documents.accepted.${acceptMethod}`, { date: formatLocalDate(acceptedDate) });
}

/** Returns an empty string when no equipment is recorded. */
export function describeEquipment(jobDetails: JobDetails | undefined): string {
  const makeAndModel = [jobDetails?.equipmentMake, jobDetails?.equipmentModel]
    .filter(Boolean)
    .join(' ');
  const serial =
    jobDetails?.equipmentSerial && `${t('job.serialPrefix')} ${jobDetails.equipmentSerial}`;
  return [makeAndModel, serial].filter(Boolean).join('\n');
}

/** "Good" means nothing to a customer who is shown only one option. */
export function getTierTitle(quote: Quote, tierName: TierName): string {
  return getOfferedTierNames(quote).length > 1
    ? t(`tiers.${tierName}`)
    : t('documents.singleOption');
}
