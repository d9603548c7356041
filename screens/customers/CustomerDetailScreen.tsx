import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActionButton } from '../../components/buttons/ActionButton';
import { IconAction } from '../../components/buttons/IconAction';
import { Screen } from '../../components/layout/Screen';
import { RecordList } from '../../components/lists/RecordList';
import { useOpenSheet } from '../../components/sheets/sheetContext';
import { StateMessage } from '../../components/StateMessage';
import { StatisticsStrip } from '../../components/StatisticsStrip';
import type { InvoiceSummary } from '../../domain/invoices/invoiceSummary';
import { formatMoney, formatNumber } from '../../domain/money';
import type { QuoteSummary } from '../../domain/quotes/quoteSummary';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector, useFocusedSelector } from '../../hooks/useAppStore';
import { useNewIdPerFocus } from '../../hooks/useNewId';
import { t } from '../../i18n';
import { selectCustomer, selectCustomerHistory } from '../../store/selectors/customerSelectors';
import { createQuote } from '../../store/thunks/quoteThunks';
import { InvoiceRow } from '../invoices/InvoiceRow';
import { QuoteRow } from '../quotes/QuoteRow';
import { ContactCard } from './ContactCard';
import { CustomerSheet } from './CustomerSheet';

function renderDocument({ item }: { item: QuoteSummary | InvoiceSummary }): ReactElement {
  return 'status' in item ? (
    <QuoteRow quote={item} title={t('documents.quote')} />
  ) : (
    <InvoiceRow invoice={item} title={t('documents.invoice')} />
  );
}

export function CustomerDetailScreen({
  route,
}: StaticScreenProps<{ customerId: string }>): ReactElement {
  const { customerId } = route.params;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const openSheet = useOpenSheet();
  const quoteId = useNewIdPerFocus();
  const customer = useAppSelector(state => selectCustomer(state, customerId));
  const history = useFocusedSelector(state => selectCustomerHistory(state, customerId));
  const quoteCreation = useAction(async () => {
    await dispatch(createQuote(quoteId, customerId));
    navigation.navigate('Quote', { quoteId });
  });

  if (!customer) {
    return (
      <Screen header={{ title: t('customers.customer') }}>
        <StateMessage icon="account-question-outline" title={t('errors.recordNotFound')} />
      </Screen>
    );
  }
  const listHeader = (
    <>
      <ContactCard customer={customer} />
      <StatisticsStrip
        statistics={[
          {
            icon: 'file-document-edit-outline',
            label: t('tabs.Quotes'),
            value: formatNumber(history.quoteCount),
          },
          {
            icon: 'receipt-text-outline',
            label: t('tabs.Invoices'),
            value: formatNumber(history.invoiceCount),
          },
          {
            icon: 'clock-outline',
            label: t('invoices.balance'),
            value: formatMoney(history.balanceCents),
            testID: 'customer-balance',
          },
        ]}
      />
    </>
  );
  const editAction = (
    <IconAction
      icon="pencil-outline"
      label={t('customers.edit')}
      onPress={() => openSheet(<CustomerSheet customer={customer} />)}
    />
  );
  return (
    <Screen
      scrolls={false}
      header={{ title: t('customers.customer'), action: editAction }}
      footer={<ActionButton icon="plus" title={t('quotes.newQuote')} onPress={quoteCreation.run} />}
    >
      <RecordList data={history.documents} renderItem={renderDocument} header={listHeader} />
    </Screen>
  );
}
