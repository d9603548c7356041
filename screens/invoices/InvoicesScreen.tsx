import { type ReactElement, useState } from 'react';
import { AppText } from '../../components/AppText';
import { ChipGroup } from '../../components/buttons/ChipGroup';
import { IconAction } from '../../components/buttons/IconAction';
import { RadioTile } from '../../components/buttons/RadioTile';
import { SearchField } from '../../components/forms/SearchField';
import { SplitRow } from '../../components/layout/Stacks';
import { RecordList } from '../../components/lists/RecordList';
import { NoMatchesMessage, StateMessage } from '../../components/StateMessage';
import type { InvoiceSummary } from '../../domain/invoices/invoiceSummary';
import { formatMoney } from '../../domain/money';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFocusedSelector } from '../../hooks/useAppStore';
import { t } from '../../i18n';
import {
  type InvoiceFilter,
  selectFilteredInvoices,
  selectInvoices,
  selectReceivables,
} from '../../store/selectors/invoiceSelectors';
import { TAB_ICONS } from '../home/tabIcons';
import { TabScreen } from '../home/TabScreen';
import { useNewQuoteButton } from '../home/useNewQuoteButton';
import { InvoiceRow } from './InvoiceRow';

const FILTERS: InvoiceFilter[] = ['all', 'owed', 'partial', 'paid', 'void'];

function renderInvoice({ item }: { item: InvoiceSummary }): ReactElement {
  return <InvoiceRow invoice={item} />;
}

function ReceivablesTile({
  isSelected,
  onPress,
}: {
  isSelected: boolean;
  onPress: () => void;
}): ReactElement {
  const { owedInvoices, owedCents } = useFocusedSelector(selectReceivables);
  return (
    <RadioTile role="checkbox" isSelected={isSelected} onPress={onPress}>
      <SplitRow
        end={
          <AppText variant="title" color="primary" testID="total-owed">
            {formatMoney(owedCents)}
          </AppText>
        }
      >
        <AppText variant="strong">{t('invoices.owedToYou')}</AppText>
        <AppText variant="secondary">
          {t('invoices.owedCount', { count: owedInvoices.length })}
        </AppText>
      </SplitRow>
    </RadioTile>
  );
}

export function InvoicesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const newQuoteButton = useNewQuoteButton();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<InvoiceFilter>('all');
  const hasInvoices = useFocusedSelector(state => selectInvoices(state).length > 0);
  const invoices = useFocusedSelector(state => selectFilteredInvoices(state, query, filter));

  const listHeader = hasInvoices && (
    <>
      <ReceivablesTile
        isSelected={filter === 'owed'}
        onPress={() => setFilter(filter === 'owed' ? 'all' : 'owed')}
      />
      <SearchField label={t('invoices.search')} query={query} onChange={setQuery} />
      <ChipGroup
        scrolls
        label={t('common.filter')}
        values={FILTERS}
        selectedValue={filter}
        getTitle={value => t(`statuses.${value === 'owed' ? 'unpaid' : value}`)}
        onSelect={setFilter}
      />
    </>
  );
  return (
    <TabScreen
      tabName="Invoices"
      mainButton={newQuoteButton}
      headerAction={
        <IconAction
          icon="chart-bar"
          label={t('reports.title')}
          onPress={() => navigation.navigate('SalesReport')}
        />
      }
    >
      <RecordList
        data={invoices}
        renderItem={renderInvoice}
        header={listHeader}
        emptyState={
          hasInvoices ? (
            <NoMatchesMessage />
          ) : (
            <StateMessage
              icon={TAB_ICONS.Invoices}
              title={t('invoices.empty')}
              message={t('invoices.emptyHint')}
            />
          )
        }
      />
    </TabScreen>
  );
}
