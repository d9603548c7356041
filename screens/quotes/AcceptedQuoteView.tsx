import type { ReactElement } from 'react';
import { StatusBadge } from '../../components/Badge';
import { ActionButton } from '../../components/buttons/ActionButton';
import { Card } from '../../components/Card';
import { Screen } from '../../components/layout/Screen';
import { Column, Panes } from '../../components/layout/Stacks';
import { DashedRule, ReceiptAmount } from '../../components/Receipt';
import type { AcceptedQuote } from '../../domain/entities/quote';
import { getInvoiceId } from '../../domain/invoices/invoiceCreation';
import { formatMoney } from '../../domain/money';
import { priceTier } from '../../domain/quotes/tierPricing';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { t } from '../../i18n';
import { getTierTitle } from '../../i18n/documentText';
import { selectInvoicesById } from '../../store/selectors/invoiceSelectors';
import { createInvoice } from '../../store/thunks/invoiceThunks';
import { AcceptanceCard } from '../documents/AcceptanceCard';
import { JobDetailsCard } from '../documents/JobDetailsCard';
import { ItemizedRows } from '../documents/TotalsRows';
import { useSendPdf } from '../documents/useSendPdf';
import { QuoteMenuButton } from './QuoteMenuButton';

/** An accepted or invoiced quote, which is read-only. */
export function AcceptedQuoteView({ quote }: { quote: AcceptedQuote }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const sendPdf = useSendPdf('quote', quote.id);
  const invoiceId = getInvoiceId(quote);
  const isInvoiced = useAppSelector(state => selectInvoicesById(state).has(invoiceId));
  const tier = priceTier(quote, quote.chosenTier);
  const invoiceOpening = useAction(async () => {
    navigation.replace('Invoice', {
      invoiceId: isInvoiced ? invoiceId : await dispatch(createInvoice(quote.id)),
    });
  });

  const receipt = (
    <Card>
      <Column isCentered>
        <StatusBadge status={isInvoiced ? 'invoiced' : 'accepted'} />
      </Column>
      <ReceiptAmount
        label={getTierTitle(quote, quote.chosenTier)}
        amount={formatMoney(tier.totalCents)}
      />
      <DashedRule />
      <ItemizedRows lines={tier.lines} totals={tier} options={quote} />
    </Card>
  );
  const details = (
    <>
      <AcceptanceCard acceptance={quote} />
      <JobDetailsCard jobDetails={quote.jobDetails} />
      <ActionButton variant="outline" icon="file-pdf-box" title={t('pdf.send')} onPress={sendPdf} />
    </>
  );
  return (
    <Screen
      isWide
      header={{
        title: quote.number,
        subtitle: quote.customerSnapshot.name,
        action: <QuoteMenuButton quote={quote} />,
      }}
      footer={
        <ActionButton
          icon="receipt-text-outline"
          title={t(isInvoiced ? 'quotes.viewInvoice' : 'quotes.makeInvoice')}
          onPress={invoiceOpening.run}
          testID="make-invoice"
        />
      }
    >
      <Panes first={receipt} second={details} />
    </Screen>
  );
}
