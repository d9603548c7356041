import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Card';
import { MarginRows } from '../../components/MarginRows';
import { Notice } from '../../components/Notice';
import { DashedRule, ReceiptRow } from '../../components/Receipt';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import type { Quote } from '../../domain/entities/quote';
import { calculateTierMargin } from '../../domain/margins/breakEven';
import { formatMoney } from '../../domain/money';
import { priceOfferedTiers } from '../../domain/quotes/tierPricing';
import { useAppSelector } from '../../hooks/useAppStore';
import { t } from '../../i18n';
import { selectShopRates } from '../../store/selectors/shopSelectors';

/** "How low can I go?": each tier's cost, profit and break-even price. */
export function BreakEvenSheet({ quote }: { quote: Quote }): ReactElement {
  const { costPerHourCents } = useAppSelector(selectShopRates);
  return (
    <BottomSheet title={t('margins.breakEvenTitle')}>
      <Notice tone="warning" message={t('margins.privateNotice')} />
      {priceOfferedTiers(quote).map(tier => {
        const margin = calculateTierMargin(
          tier,
          quote.discount?.kind === 'diagnosticFee',
          costPerHourCents,
        );
        return (
          <Panel key={tier.tierName}>
            <AppText variant="heading" color="primary">
              {t(`tiers.${tier.tierName}`)}
            </AppText>
            {margin.knownCostLineCount > 0 && (
              <>
                <ReceiptRow
                  label={t('margins.netPrice')}
                  amount={formatMoney(margin.priceCents)}
                  helpTopic="netPrice"
                />
                <MarginRows {...margin} />
                <DashedRule />
                <ReceiptRow
                  isTotal
                  label={t('margins.breakEven')}
                  amount={formatMoney(margin.costCents)}
                  helpTopic="breakEven"
                  testID="break-even-price"
                />
              </>
            )}
            {margin.excludedDescriptions.length > 0 && (
              <AppText variant="secondary">
                {t('margins.excludedLines', { lines: margin.excludedDescriptions.join('; ') })}
              </AppText>
            )}
          </Panel>
        );
      })}
    </BottomSheet>
  );
}
