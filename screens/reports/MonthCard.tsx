import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Column } from '../../components/layout/Stacks';
import { ReceiptRow } from '../../components/Receipt';
import { sumBy } from '../../domain/collections';
import { TIER_NAMES } from '../../domain/entities/documentParts';
import { formatMoney } from '../../domain/money';
import { calculateAverageInvoiceCents, type MonthlySales } from '../../domain/reports/salesReport';
import { useFocusedSelector } from '../../hooks/useAppStore';
import { t } from '../../i18n';
import { selectQuoteOutcomes } from '../../store/selectors/reportSelectors';

function formatShare(count: number, totalCount: number): string {
  return totalCount === 0
    ? t('common.noValue')
    : t('reports.share', {
        pct: Math.round((count / totalCount) * 100),
        part: count,
        whole: totalCount,
      });
}

export function MonthCard({ sales }: { sales: MonthlySales }): ReactElement {
  const { offeredCount, acceptedCount, winCounts } = useFocusedSelector(state =>
    selectQuoteOutcomes(state, sales.month),
  );
  const choiceCount = sumBy(TIER_NAMES, tierName => winCounts[tierName]);
  return (
    <Card title={format(parseISO(sales.month), 'MMMM yyyy')}>
      <Column>
        <ReceiptRow
          label={t('reports.invoiced')}
          amount={formatMoney(sales.invoicedCents)}
          helpTopic="invoiced"
          testID="month-invoiced"
        />
        <ReceiptRow
          label={t('reports.collected')}
          amount={formatMoney(sales.collectedCents)}
          helpTopic="collected"
        />
        <ReceiptRow
          label={t('reports.averageInvoice')}
          amount={formatMoney(calculateAverageInvoiceCents(sales))}
          helpTopic="averageInvoice"
        />
        <ReceiptRow
          label={t('reports.quotesAccepted')}
          amount={formatShare(acceptedCount, offeredCount)}
          helpTopic="quotesAccepted"
        />
        {TIER_NAMES.map(tierName => (
          <ReceiptRow
            key={tierName}
            label={t('reports.tierWins', { tier: t(`tiers.${tierName}`) })}
            amount={formatShare(winCounts[tierName], choiceCount)}
            helpTopic="tierWins"
          />
        ))}
      </Column>
    </Card>
  );
}
