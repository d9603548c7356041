import { indexById, sortByKey, sumBy } from '../../domain/collections';
import type { Invoice } from '../../domain/entities/invoice';
import type { Payment } from '../../domain/entities/payment';
import {
  calculateInvoiceBalance,
  type InvoiceBalance,
  sumPaymentsByInvoiceId,
} from '../../domain/invoices/invoiceBalance';
import type { InvoiceSummary } from '../../domain/invoices/invoiceSummary';
import { searchItems } from '../../domain/textSearch';
import type { RootState } from '../createStore';
import { createAppSelector } from './createAppSelector';

/** `owed` covers unpaid and partly paid invoices. */
export type InvoiceFilter = 'all' | 'owed' | 'partial' | 'paid' | 'void';

export const selectInvoices = (state: RootState): readonly InvoiceSummary[] =>
  state.summaries.invoice;
export const selectPayments = (state: RootState): readonly Payment[] => state.summaries.payment;

export const selectInvoicesById = createAppSelector([selectInvoices], invoices =>
  indexById(invoices),
);

/** Returns a function that gives any invoice's balance from the current payments. */
export const selectBalanceCalculator = createAppSelector([selectPayments], payments => {
  const paidCentsByInvoiceId = sumPaymentsByInvoiceId(payments);
  return (invoice: InvoiceSummary): InvoiceBalance =>
    calculateInvoiceBalance(invoice, paidCentsByInvoiceId.get(invoice.id) ?? 0);
});

/** Oldest first. */
export const selectInvoicePayments = createAppSelector(
  [selectPayments, (_state, invoiceId: string) => invoiceId],
  (payments, invoiceId) =>
    sortByKey(
      payments.filter(payment => payment.invoiceId === invoiceId),
      payment => payment.date,
    ),
);

export const selectReceivables = createAppSelector(
  [selectInvoices, selectBalanceCalculator],
  (invoices, getBalance) => {
    const owedInvoices = invoices.filter(invoice => getBalance(invoice).balanceCents > 0);
    return {
      owedInvoices,
      owedCents: sumBy(owedInvoices, invoice => getBalance(invoice).balanceCents),
    };
  },
);

/** True when sync has replaced the acceptance that this invoice was made from. */
export function selectIsPossibleDuplicate(state: RootState, invoice: Invoice): boolean {
  const currentInvoiceId = state.summaries.quote.find(
    quote => quote.id === invoice.quoteId,
  )?.invoiceId;
  return !invoice.voidedAt && currentInvoiceId !== undefined && currentInvoiceId !== invoice.id;
}

const selectSearchedInvoices = createAppSelector(
  [selectInvoices, (_state, query: string) => query],
  (invoices, query) => searchItems(invoices, query, invoice => invoice.searchText),
);

/** Owed invoices are listed oldest first, and the others newest first. */
export const selectFilteredInvoices = createAppSelector(
  [
    selectSearchedInvoices,
    selectBalanceCalculator,
    (_state, _query: string, filter: InvoiceFilter) => filter,
  ],
  (invoices, getBalance, filter) => {
    if (filter === 'owed') {
      return invoices.filter(invoice => getBalance(invoice).balanceCents > 0).reverse();
    }
    return filter === 'all'
      ? invoices
      : invoices.filter(invoice => getBalance(invoice).status === filter);
  },
);
