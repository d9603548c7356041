import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { DashedRule, ReceiptRow, ReceiptRows } from '../../components/Receipt';
import type { DocumentLine } from '../../domain/entities/documentParts';
import { formatMoney } from '../../domain/money';
import type { Totals, TotalsOptions } from '../../domain/totals';
import { t } from '../../i18n';
import { buildAdjustmentRows, buildLineRow, describeMemberSavings } from '../../i18n/documentText';

interface TotalsRowsProps {
  totals: Totals & { memberSavingsCents: number };
  options: TotalsOptions;
}

/** Subtotal, discount, tax, total and member savings, where they apply. */
export function TotalsRows({ totals, options }: TotalsRowsProps): ReactElement {
  return (
    <>
      <ReceiptRows rows={buildAdjustmentRows(totals, options)} />
      <ReceiptRow
        isTotal
        label={t('documents.total')}
        amount={formatMoney(totals.totalCents)}
        testID="document-total"
      />
      {totals.memberSavingsCents > 0 && (
        <AppText variant="label" color="success">
          {describeMemberSavings(totals.memberSavingsCents)}
        </AppText>
      )}
    </>
  );
}

/** The lines and totals as the customer sees them. */
export function ItemizedRows({
  lines,
  ...totalsProps
}: TotalsRowsProps & { lines: DocumentLine[] }): ReactElement {
  return (
    <>
      <ReceiptRows rows={lines.map(buildLineRow)} />
      <DashedRule />
      <TotalsRows {...totalsProps} />
    </>
  );
}
