import { memo, type ReactElement } from 'react';
import { StatusBadge } from '../../components/Badge';
import { ListRow } from '../../components/lists/ListRow';
import { formatTimestampDate } from '../../domain/dates';
import { formatMoney } from '../../domain/money';
import type { QuoteSummary } from '../../domain/quotes/quoteSummary';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { t } from '../../i18n';
import { selectQuoteCustomerName, selectQuoteStatus } from '../../store/selectors/quoteSelectors';

interface QuoteRowProps {
  quote: QuoteSummary;
  /** Defaults to the customer's name. */
  title?: string;
}

function QuoteListRow({ quote, title }: QuoteRowProps): ReactElement {
  const navigation = useAppNavigation();
  const customerName = useAppSelector(state => selectQuoteCustomerName(state, quote));
  const status = useAppSelector(state => selectQuoteStatus(state, quote));
  const amount = formatMoney(quote.totalCents);
  return (
    <ListRow
      title={title ?? customerName}
      subtitle={`${quote.number} · ${formatTimestampDate(quote.createdAt)}`}
      amount={
        quote.tierCount > 1 && !quote.chosenTier ? t('quotes.lowestTotal', { amount }) : amount
      }
      badges={<StatusBadge status={status} />}
      onPress={() => navigation.navigate('Quote', { quoteId: quote.id })}
      testID="quote-row"
    />
  );
}

export const QuoteRow = memo(QuoteListRow);
