import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { memo, type ReactElement } from 'react';
import { StatusBadge } from '../../components/Badge';
import { ListRow } from '../../components/lists/ListRow';
import { formatLocalDate } from '../../domain/dates';
import type { InvoiceSummary } from '../../domain/invoices/invoiceSummary';
import { formatMoney } from '../../domain/money';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFocusedSelector } from '../../hooks/useAppStore';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { t } from '../../i18n';
import { selectBalanceCalculator } from '../../store/selectors/invoiceSelectors';

interface InvoiceRowProps {
  invoice: InvoiceSummary;
  /** Defaults to the customer's name. */
  title?: string;
}

function InvoiceListRow({ invoice, title = invoice.customerName }: InvoiceRowProps): ReactElement {
  const navigation = useAppNavigation();
  const now = useCurrentTime();
  const { status, balanceCents } = useFocusedSelector(selectBalanceCalculator)(invoice);
  const details = [`${invoice.number} · ${formatLocalDate(invoice.date)}`];
  if (balanceCents > 0) {
    const ageDays = Math.max(differenceInCalendarDays(now, parseISO(invoice.date)), 0);
    details.push(t('invoices.owedFor', { amount: formatMoney(balanceCents), count: ageDays }));
  }
  return (
    <ListRow
      title={title}
      subtitle={details.join('\n')}
      amount={formatMoney(invoice.totalCents)}
      badges={<StatusBadge status={status} />}
      onPress={() => navigation.navigate('Invoice', { invoiceId: invoice.id })}
      testID="invoice-row"
    />
  );
}

export const InvoiceRow = memo(InvoiceListRow);
