import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { StatusBadge } from '../../components/Badge';
import { ActionButton } from '../../components/buttons/ActionButton';
import { MenuRow } from '../../components/buttons/MenuRow';
import { Card } from '../../components/Card';
import { Screen } from '../../components/layout/Screen';
import { Panes } from '../../components/layout/Stacks';
import { Notice } from '../../components/Notice';
import { DashedRule } from '../../components/Receipt';
import { MenuButton } from '../../components/sheets/MenuSheet';
import { useOpenSheet } from '../../components/sheets/sheetContext';
import { StatisticsStrip } from '../../components/StatisticsStrip';
import { formatLocalDate } from '../../domain/dates';
import type { Invoice } from '../../domain/entities/invoice';
import { buildInvoiceStatement } from '../../domain/invoices/invoiceStatement';
import { formatMoney } from '../../domain/money';
import { useAppDispatch, useFocusedSelector } from '../../hooks/useAppStore';
import { t } from '../../i18n';
import {
  selectInvoicePayments,
  selectIsPossibleDuplicate,
} from '../../store/selectors/invoiceSelectors';
import { changeInvoiceTax } from '../../store/thunks/invoiceThunks';
import { AcceptanceCard } from '../documents/AcceptanceCard';
import { DocumentLoader } from '../documents/DocumentLoader';
import { JobDetailsCard } from '../documents/JobDetailsCard';
import { TaxSheet } from '../documents/TaxSheet';
import { ItemizedRows } from '../documents/TotalsRows';
import { useSendPdf } from '../documents/useSendPdf';
import { PaymentsCard } from './PaymentsCard';
import { TakePaymentCard } from './TakePaymentCard';
import { useInvoiceMenu } from './useInvoiceMenu';

function InvoiceDetail({ invoice }: { invoice: Invoice }): ReactElement {
  const dispatch = useAppDispatch();
  const openSheet = useOpenSheet();
  const sendPdf = useSendPdf('invoice', invoice.id);
  const { menuItems, confirmVoid } = useInvoiceMenu(invoice);
  const payments = useFocusedSelector(state => selectInvoicePayments(state, invoice.id));
  const isPossibleDuplicate = useFocusedSelector(state =>
    selectIsPossibleDuplicate(state, invoice),
  );
  const statement = buildInvoiceStatement(invoice, payments);
  const { status, totalCents, paidCents, balanceCents, overpaidCents } = statement;

  const paymentPane = (
    <>
      <StatisticsStrip
        statistics={[
          {
            icon: 'receipt-text-outline',
            label: t('documents.total'),
            value: formatMoney(totalCents),
          },
          { icon: 'cash-check', label: t('invoices.received'), value: formatMoney(paidCents) },
          {
            icon: 'clock-outline',
            label: t('invoices.balance'),
            value: formatMoney(balanceCents),
            testID: 'invoice-balance',
          },
        ]}
      />
      {status === 'void' && <Notice tone="warning" message={t('invoices.voidNotice')} />}
      {overpaidCents > 0 && (
        <Notice
          tone="warning"
          message={t('invoices.overpaidNotice', { amount: formatMoney(overpaidCents) })}
        />
      )}
      {isPossibleDuplicate && (
        <Notice tone="warning" message={t('invoices.possibleDuplicate')} onPress={confirmVoid} />
      )}
      {balanceCents > 0 && <TakePaymentCard invoiceId={invoice.id} balanceCents={balanceCents} />}
      {payments.length > 0 && <PaymentsCard payments={payments} />}
    </>
  );
  const detailPane = (
    <>
      <Card>
        <AppText variant="label" color="textSecondary">
          {[formatLocalDate(invoice.date), invoice.customerSnapshot.address]
            .filter(Boolean)
            .join(' · ')}
        </AppText>
        <DashedRule />
        <ItemizedRows
          lines={invoice.lines}
          totals={{ ...statement, memberSavingsCents: invoice.memberSavingsCents }}
          options={invoice}
        />
        {status !== 'void' && (
          <MenuRow
            title={t('documents.salesTax')}
            subtitle={`${invoice.taxPct}%`}
            onPress={() =>
              openSheet(
                <TaxSheet
                  taxPct={invoice.taxPct}
                  onSave={taxPct => dispatch(changeInvoiceTax(invoice.id, taxPct))}
                />,
              )
            }
          />
        )}
      </Card>
      <JobDetailsCard jobDetails={invoice.jobDetails} />
      <AcceptanceCard acceptance={invoice} />
    </>
  );
  const action = (
    <>
      <StatusBadge status={status} />
      <MenuButton title={invoice.number} items={menuItems} />
    </>
  );
  return (
    <Screen
      isWide
      header={{ title: invoice.number, subtitle: invoice.customerSnapshot.name, action }}
      footer={
        <ActionButton
          icon="file-pdf-box"
          title={t('pdf.send')}
          onPress={sendPdf}
          testID="send-pdf"
        />
      }
    >
      <Panes first={paymentPane} second={detailPane} />
    </Screen>
  );
}

export function InvoiceScreen({ route }: StaticScreenProps<{ invoiceId: string }>): ReactElement {
  return (
    <DocumentLoader entityType="invoice" id={route.params.invoiceId}>
      {invoice => <InvoiceDetail invoice={invoice} />}
    </DocumentLoader>
  );
}
