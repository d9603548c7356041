import type { TierName } from '../entities/documentParts';
import { isQuoteAccepted, type Quote, type StoredQuoteStatus } from '../entities/quote';
import { getInvoiceId } from '../invoices/invoiceCreation';
import { buildDocumentSearchText } from '../textSearch';
import { priceOfferedTiers } from './tierPricing';

/** What lists, search, numbering and reports need from a quote. */
export interface QuoteSummary {
  id: string;
  number: string;
  customerId: string;
  createdAt: string;
  status: StoredQuoteStatus;
  /** The number of tiers that have lines. */
  tierCount: number;
  /** The chosen tier's total, or the lowest total while no tier is chosen. */
  totalCents: number;
  chosenTier?: TierName;
  /** The id that the invoice of the current acceptance has, or will have. */
  invoiceId?: string;
  /** From the acceptance. Before that, the customer record supplies the name and address. */
  customerName?: string;
  /** The number, job address, and accepted name and address, normalized for search. */
  searchText: string;
  /** True for a quote that bills only the diagnostic fee of a declined call. */
  isFeeOnly?: true;
}

export function summarizeQuote(quote: Quote): QuoteSummary {
  const tiers = priceOfferedTiers(quote);
  const candidateTotalsCents = tiers
    .filter(tier => quote.chosenTier === undefined || tier.tierName === quote.chosenTier)
    .map(tier => tier.totalCents);
  const isFeeOnly = tiers.length === 1 && tiers[0].lines.every(line => line.isDiagnosticFee);
  return {
    id: quote.id,
    number: quote.number,
    customerId: quote.customerId,
    createdAt: quote.createdAt,
    status: quote.status,
    tierCount: tiers.length,
    totalCents: candidateTotalsCents.length > 0 ? Math.min(...candidateTotalsCents) : 0,
    chosenTier: quote.chosenTier,
    invoiceId: isQuoteAccepted(quote) ? getInvoiceId(quote) : undefined,
    customerName: quote.customerSnapshot?.name,
    searchText: buildDocumentSearchText(quote),
    isFeeOnly: isFeeOnly || undefined,
  };
}
