import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { ActionButton } from '../../components/buttons/ActionButton';
import { Card } from '../../components/Card';
import { Column } from '../../components/layout/Stacks';
import { Notice } from '../../components/Notice';
import { ReceiptRow } from '../../components/Receipt';
import { formatMoney, formatNumber } from '../../domain/money';
import { type HoursPace, MIN_DAYS_FOR_ADVICE } from '../../domain/reports/hoursPace';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { t } from '../../i18n';
import { selectShopRates } from '../../store/selectors/shopSelectors';

function RateAdvice({ pace }: { pace: HoursPace }): ReactElement {
  const navigation = useAppNavigation();
  const { hourlyRateCents, profitPct } = useAppSelector(selectShopRates);
  if (pace.dayCount < MIN_DAYS_FOR_ADVICE) {
    return <Notice message={t('reports.tooEarly', { dayCount: MIN_DAYS_FOR_ADVICE })} />;
  }
  if (pace.requiredRateCents === undefined) {
    return <Notice message={t('reports.noAdvice')} />;
  }
  const isBehind = pace.requiredRateCents > hourlyRateCents;
  const params = {
    rate: formatMoney(pace.requiredRateCents),
    currentRate: formatMoney(hourlyRateCents),
    pct: profitPct,
  };
  return (
    <>
      <Notice tone={isBehind ? 'warning' : 'info'} message={t('reports.requiredRate', params)} />
      {pace.isPartialYear && <AppText variant="secondary">{t('reports.seasonal')}</AppText>}
      <ActionButton
        variant="outline"
        title={t('reports.tryHours', { hours: formatNumber(pace.yearlyPaceHours) })}
        onPress={() => navigation.navigate('RateWizard', { suggestedHours: pace.yearlyPaceHours })}
      />
    </>
  );
}

/** Compares the hours sold with the hours that the rate assumes. */
export function HoursPaceCard({ pace }: { pace: HoursPace }): ReactElement {
  return (
    <Card title={t('reports.hoursTitle')} icon="clock-outline">
      <Column>
        <ReceiptRow
          label={t('reports.hoursSold', { count: pace.dayCount })}
          amount={formatNumber(pace.soldHours)}
          helpTopic="hoursSold"
        />
        {pace.dayCount >= MIN_DAYS_FOR_ADVICE && (
          <ReceiptRow
            label={t('reports.yearlyPace')}
            amount={formatNumber(pace.yearlyPaceHours)}
            helpTopic="yearlyPace"
          />
        )}
        <ReceiptRow
          label={t('reports.plannedHours')}
          amount={formatNumber(pace.plannedHours)}
          helpTopic="billableHours"
        />
      </Column>
      {pace.unknownCostLineCount > 0 && (
        <AppText variant="secondary">
          {t('reports.uncountedLines', { count: pace.unknownCostLineCount })}
        </AppText>
      )}
      <RateAdvice pace={pace} />
    </Card>
  );
}
