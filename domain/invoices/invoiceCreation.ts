import { v5 as createUuidV5 } from 'uuid';
import { getLocalDate } from '../dates';
import type { Invoice } from '../entities/invoice';
import type { AcceptedQuote } from '../entities/quote';
import { priceTier } from '../quotes/tierPricing';

// Stored ids depend on this value, so it must never change.
const INVOICE_ID_NAMESPACE = '7c1f3a52-9d0e-4b6a-8f47-2e5b9c8d1a63';

/** Deterministic, so that two taps or two devices that invoice one acceptance make one invoice. */
export function getInvoiceId(quote: Pick<AcceptedQuote, 'id' | 'acceptedAt'>): string {
  return createUuidV5(`${quote.id}/${quote.acceptedAt}`, INVOICE_ID_NAMESPACE);
}

export function createInvoiceFromQuote(quote: AcceptedQuote, number: string, now: Date): Invoice {
  const { lines, memberSavingsCents } = priceTier(quote, quote.chosenTier);
  return {
    id: getInvoiceId(quote),
    number,
    quoteId: quote.id,
    customerId: quote.customerId,
    createdAt: now.toISOString(),
    date: getLocalDate(now),
    lines,
    memberSavingsCents,
    taxPct: quote.taxPct,
    isPartsOnlyTax: quote.isPartsOnlyTax,
    discount: quote.discount,
    jobDetails: quote.jobDetails,
    replacesInvoiceId: quote.replacesInvoiceId,
    chosenTier: quote.chosenTier,
    acceptMethod: quote.acceptMethod,
    signatureUri: quote.signatureUri,
    verbalNote: quote.verbalNote,
    acceptedAt: quote.acceptedAt,
    acceptedDate: quote.acceptedDate,
    customerSnapshot: quote.customerSnapshot,
    terms: quote.terms,
  };
}
