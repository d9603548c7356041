import type { ReactElement } from 'react';
import { formatMoney } from '../domain/money';
import { t } from '../i18n';
import { ReceiptRow } from './Receipt';

interface MarginRowsProps {
  costCents: number;
  profitCents: number;
  marginPct: number | null;
}

/** Cost, profit and margin. For the owner only: never use it where a customer can see it. */
export function MarginRows({ costCents, profitCents, marginPct }: MarginRowsProps): ReactElement {
  const color = profitCents < 0 ? 'error' : 'success';
  return (
    <>
      <ReceiptRow
        label={t('margins.cost')}
        amount={formatMoney(costCents)}
        helpTopic="cost"
        testID="margin-cost"
      />
      <ReceiptRow
        label={t('margins.profit')}
        amount={formatMoney(profitCents)}
        color={color}
        helpTopic="jobProfit"
        testID="margin-profit"
      />
      <ReceiptRow
        label={t('margins.margin')}
        amount={marginPct === null ? t('common.noValue') : `${marginPct}%`}
        color={color}
        helpTopic="margin"
      />
    </>
  );
}
