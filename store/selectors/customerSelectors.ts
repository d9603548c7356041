import { indexById, sortByKey, sumBy } from '../../domain/collections';
import { searchCustomers } from '../../domain/customerSearch';
import type { Customer } from '../../domain/entities/customer';
import type { RootState } from '../createStore';
import { createAppSelector } from './createAppSelector';
import { selectBalanceCalculator, selectInvoices } from './invoiceSelectors';

const selectCustomers = (state: RootState): readonly Customer[] => state.summaries.customer;

export const selectCustomersById = createAppSelector([selectCustomers], customers =>
  indexById(customers),
);

export function selectCustomer(state: RootState, customerId: string): Customer | undefined {
  return selectCustomersById(state).get(customerId);
}

/** Ordered by each customer's latest quote, or by when they were added if they have none. */
const selectCustomersByRecency = createAppSelector(
  [selectCustomers, state => state.summaries.quote],
  (customers, quotes) => {
    const lastQuotedAtById = new Map<string, string>();
    quotes.forEach(({ customerId, createdAt }) => {
      if (!lastQuotedAtById.has(customerId)) {
        lastQuotedAtById.set(customerId, createdAt);
      }
    });
    return sortByKey(
      customers,
      customer => lastQuotedAtById.get(customer.id) ?? customer.createdAt,
    ).reverse();
  },
);

export const selectFilteredCustomers = createAppSelector(
  [selectCustomersByRecency, (_state, query: string) => query],
  searchCustomers,
);

export const selectCustomerHistory = createAppSelector(
  [
    state => state.summaries.quote,
    selectInvoices,
    selectBalanceCalculator,
    (_state, customerId: string) => customerId,
  ],
  (allQuotes, allInvoices, getBalance, customerId) => {
    const quotes = allQuotes.filter(quote => quote.customerId === customerId);
    const invoices = allInvoices.filter(invoice => invoice.customerId === customerId);
    return {
      documents: sortByKey([...quotes, ...invoices], document => document.createdAt).reverse(),
      quoteCount: quotes.length,
      invoiceCount: invoices.length,
      balanceCents: sumBy(invoices, invoice => getBalance(invoice).balanceCents),
    };
  },
);
