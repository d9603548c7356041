// The live figures of Task Edit.
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Card';
import { Row } from '../../components/layout/Stacks';
import { MarginRows } from '../../components/MarginRows';
import { ReceiptRow } from '../../components/Receipt';
import { StatisticsStrip } from '../../components/StatisticsStrip';
import { calculateTaskMargin } from '../../domain/margins/taskMargins';
import { formatCompactMoney, formatMoney } from '../../domain/money';
import {
  calculateComputedPriceCents,
  calculateMemberPriceCents,
  calculateTaskPriceCents,
  type TaskPriceInputs,
} from '../../domain/pricing';
import { useAppSelector } from '../../hooks/useAppStore';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useWindowSize } from '../../hooks/useWindowSize';
import { t } from '../../i18n';
import { selectSettings, selectShopRates } from '../../store/selectors/shopSelectors';
import { MarginWarningBadge } from './MarginWarningBadge';

/** `inputs` is undefined while a number field is invalid. */
export function TaskPriceSummary({ inputs }: { inputs?: TaskPriceInputs }): ReactElement | null {
  const rates = useAppSelector(selectShopRates);
  const { memberDiscountPct } = useAppSelector(selectSettings);
  const { isShort } = useWindowSize();
  // On a short screen the keyboard leaves room for the focused field only.
  if (useIsKeyboardVisible() && isShort) {
    return null;
  }
  const priceCents = inputs && calculateTaskPriceCents(inputs, rates);
  const formatPrice = (discountPct: number): string =>
    priceCents === undefined
      ? t('common.noValue')
      : formatCompactMoney(calculateMemberPriceCents(priceCents, discountPct));
  return (
    <StatisticsStrip
      statistics={[
        { label: t('priceBook.fields.price'), value: formatPrice(0), testID: 'task-price' },
        {
          label: t('priceBook.memberPrice'),
          value: formatPrice(memberDiscountPct),
          testID: 'task-member-price',
        },
      ]}
    />
  );
}

export function TaskMarginPanel({ inputs }: { inputs: TaskPriceInputs }): ReactElement {
  const rates = useAppSelector(selectShopRates);
  const margin = calculateTaskMargin(inputs, rates);
  if (!margin) {
    return (
      <Panel>
        <AppText variant="secondary">{t('margins.unknownTaskCost')}</AppText>
      </Panel>
    );
  }
  return (
    <Panel>
      {margin.warning && (
        <Row>
          <MarginWarningBadge warning={margin.warning} />
        </Row>
      )}
      <ReceiptRow
        label={t('priceBook.computedPrice')}
        amount={formatMoney(calculateComputedPriceCents(inputs, rates))}
        helpTopic="computedPrice"
      />
      <MarginRows {...margin} />
    </Panel>
  );
}
