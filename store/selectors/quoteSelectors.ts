import { memoizeByObject, sortByKey } from '../../domain/collections';
import type { Customer } from '../../domain/entities/customer';
import type { QuoteStatus } from '../../domain/entities/quote';
import type { InvoiceSummary } from '../../domain/invoices/invoiceSummary';
import type { QuoteSummary } from '../../domain/quotes/quoteSummary';
import { isStarterId } from '../../domain/starterTasks/defineStarterTasks';
import { normalizeSearchText, searchItems } from '../../domain/textSearch';
import type { RootState } from '../createStore';
import { createAppSelector } from './createAppSelector';
import { selectCustomer, selectCustomersById } from './customerSelectors';
import { selectInvoicesById } from './invoiceSelectors';

export type QuoteFilter = QuoteStatus | 'all';

export const selectQuotes = (state: RootState): readonly QuoteSummary[] => state.summaries.quote;

function getQuoteStatus(
  quote: QuoteSummary,
  invoicesById: ReadonlyMap<string, InvoiceSummary>,
): QuoteStatus {
  return quote.invoiceId && invoicesById.has(quote.invoiceId) ? 'invoiced' : quote.status;
}

export function selectQuoteStatus(state: RootState, quote: QuoteSummary): QuoteStatus {
  return getQuoteStatus(quote, selectInvoicesById(state));
}

export function selectQuoteCustomerName(state: RootState, quote: QuoteSummary): string {
  return quote.customerName ?? selectCustomer(state, quote.customerId)?.name ?? '';
}

const getCustomerText = memoizeByObject(({ name, address }: Customer) =>
  normalizeSearchText(`${name} ${address}`),
);

const selectSearchedQuotes = createAppSelector(
  [selectQuotes, selectCustomersById, (_state, query: string) => query],
  (quotes, customersById, query) =>
    searchItems(quotes, query, ({ searchText, customerName, customerId }) => {
      const currentCustomer = customerName === undefined && customersById.get(customerId);
      return currentCustomer ? `${searchText} ${getCustomerText(currentCustomer)}` : searchText;
    }),
);

export const selectFilteredQuotes = createAppSelector(
  [
    selectSearchedQuotes,
    selectInvoicesById,
    (_state, _query: string, filter: QuoteFilter) => filter,
  ],
  (quotes, invoicesById, filter) =>
    filter === 'all'
      ? quotes
      : quotes.filter(quote => getQuoteStatus(quote, invoicesById) === filter),
);

/** The shop's own templates by name, then the starter templates with the most common first. */
export const selectTemplates = createAppSelector(
  [state => state.summaries.quoteTemplate],
  templates => [
    ...sortByKey(
      templates.filter(({ id }) => !isStarterId(id)),
      ({ name }) => name.toLowerCase(),
    ),
    ...sortByKey(
      templates.filter(({ id }) => isStarterId(id)),
      ({ id }) => id,
    ),
  ],
);
