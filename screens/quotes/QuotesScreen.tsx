import { type ReactElement, useState } from 'react';
import { ChipGroup } from '../../components/buttons/ChipGroup';
import { IconAction } from '../../components/buttons/IconAction';
import { SearchField } from '../../components/forms/SearchField';
import { RecordList } from '../../components/lists/RecordList';
import { NoMatchesMessage, StateMessage } from '../../components/StateMessage';
import type { QuoteSummary } from '../../domain/quotes/quoteSummary';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFocusedSelector } from '../../hooks/useAppStore';
import { t } from '../../i18n';
import {
  type QuoteFilter,
  selectFilteredQuotes,
  selectQuotes,
} from '../../store/selectors/quoteSelectors';
import { HomeNotices } from '../home/HomeNotices';
import { TAB_ICONS } from '../home/tabIcons';
import { TabScreen } from '../home/TabScreen';
import { useNewQuoteButton } from '../home/useNewQuoteButton';
import { QuoteRow } from './QuoteRow';

const FILTERS: QuoteFilter[] = ['all', 'draft', 'presented', 'accepted', 'invoiced', 'declined'];

function renderQuote({ item }: { item: QuoteSummary }): ReactElement {
  return <QuoteRow quote={item} />;
}

export function QuotesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const newQuoteButton = useNewQuoteButton();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<QuoteFilter>('all');
  const hasQuotes = useFocusedSelector(state => selectQuotes(state).length > 0);
  const quotes = useFocusedSelector(state => selectFilteredQuotes(state, query, filter));

  const listHeader = (
    <>
      <HomeNotices />
      {hasQuotes && <SearchField label={t('quotes.search')} query={query} onChange={setQuery} />}
      {hasQuotes && (
        <ChipGroup
          scrolls
          label={t('common.filter')}
          values={FILTERS}
          selectedValue={filter}
          getTitle={value => t(`statuses.${value}`)}
          onSelect={setFilter}
        />
      )}
    </>
  );
  return (
    <TabScreen
      tabName="Quotes"
      mainButton={newQuoteButton}
      headerAction={
        <IconAction
          icon="account-multiple-outline"
          label={t('customers.title')}
          onPress={() => navigation.navigate('Customers')}
        />
      }
    >
      <RecordList
        data={quotes}
        renderItem={renderQuote}
        header={listHeader}
        emptyState={
          hasQuotes ? (
            <NoMatchesMessage />
          ) : (
            <StateMessage
              icon={TAB_ICONS.Quotes}
              title={t('quotes.empty')}
              message={t('quotes.emptyHint')}
            />
          )
        }
      />
    </TabScreen>
  );
}
