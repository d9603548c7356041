import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { indexById } from '../collections';
import type { TierName } from '../entities/documentParts';
import type { InvoiceSummary } from '../invoices/invoiceSummary';
import type { QuoteSummary } from '../quotes/quoteSummary';

export interface QuoteOutcomes {
  offeredCount: number;
  acceptedCount: number;
  /** Counts only quotes that gave the customer a choice of tiers. */
  winCounts: Record<TierName, number>;
}

/** Covers the quotes created in `month`, except drafts, fee-only quotes and voided jobs. */
export function countQuoteOutcomes(
  quotes: readonly QuoteSummary[],
  invoices: readonly InvoiceSummary[],
  month: string,
): QuoteOutcomes {
  const monthStart = parseISO(month);
  const startTimestamp = monthStart.toISOString();
  const endTimestamp = addMonths(monthStart, 1).toISOString();
  const voidInvoicesById = indexById(invoices.filter(invoice => invoice.isVoid));
  const offeredQuotes = quotes
    .filter(quote => quote.createdAt >= startTimestamp && quote.createdAt < endTimestamp)
    .filter(quote => quote.status !== 'draft' && !quote.isFeeOnly)
    .filter(quote => !quote.invoiceId || !voidInvoicesById.has(quote.invoiceId));
  const countWins = (tierName: TierName): number =>
    offeredQuotes.filter(quote => quote.tierCount > 1 && quote.chosenTier === tierName).length;
  return {
    offeredCount: offeredQuotes.length,
    acceptedCount: offeredQuotes.filter(quote => quote.status === 'accepted').length,
    winCounts: { good: countWins('good'), better: countWins('better'), best: countWins('best') },
  };
}
