import type { ReactElement } from 'react';
import { MenuRow } from '../../components/buttons/MenuRow';
import { Card } from '../../components/Card';
import { ToggleRow } from '../../components/forms/ToggleRow';
import type { Quote } from '../../domain/entities/quote';
import { formatCompactMoney } from '../../domain/money';
import { setDiagnosticFee, setMemberPricing } from '../../domain/quotes/quoteCreation';
import { useAppSelector } from '../../hooks/useAppStore';
import { t } from '../../i18n';
import { selectSettings } from '../../store/selectors/shopSelectors';
import { useQuoteEdit } from './useQuoteEdit';
import { useQuoteExtras } from './useQuoteExtras';

/** The two toggles, and a row for each extra that is in use. The menu offers the others. */
export function QuoteAdjustmentsCard({ quote }: { quote: Quote }): ReactElement {
  const applyEdit = useQuoteEdit(quote.id);
  const { diagnosticFeeCents, memberDiscountPct } = useAppSelector(selectSettings);
  const extrasInUse = useQuoteExtras(quote).filter(extra => extra.subtitle);
  return (
    <Card>
      <ToggleRow
        title={t('quotes.diagnosticFee')}
        subtitle={formatCompactMoney(quote.diagnosticFeeCents ?? diagnosticFeeCents)}
        helpTopic="diagnosticFee"
        isOn={quote.diagnosticFeeCents !== undefined}
        onChange={isOn =>
          applyEdit((current, settings) => setDiagnosticFee(current, isOn, settings))
        }
        testID="diagnostic-fee"
      />
      <ToggleRow
        title={t('quotes.memberPricing')}
        subtitle={t('quotes.percentOff', { pct: quote.memberDiscountPct ?? memberDiscountPct })}
        helpTopic="memberPrice"
        isOn={quote.memberDiscountPct !== undefined}
        onChange={isOn =>
          applyEdit((current, settings) => setMemberPricing(current, isOn, settings))
        }
      />
      {extrasInUse.map(extra => (
        <MenuRow key={extra.title} {...extra} icon={undefined} />
      ))}
    </Card>
  );
}
