import { getLocalDate } from '../dates';
import type { Customer } from '../entities/customer';
import type { TierName } from '../entities/documentParts';
import type { AcceptedQuote, Quote } from '../entities/quote';
import { ValidationError } from '../errors';
import { assertQuoteEditable } from './quoteEdits';
import { getOfferedTierNames, priceOfferedTiers } from './tierPricing';

export type AcceptanceProof =
  | { acceptMethod: 'signature'; signatureUri: string }
  | { acceptMethod: 'verbal'; verbalNote?: string };

export interface AcceptanceInputs {
  chosenTier: TierName;
  proof: AcceptanceProof;
  customer: Customer;
  terms: string;
  now: Date;
}

export function markQuotePresented(quote: Quote): Quote {
  if (getOfferedTierNames(quote).length === 0) {
    throw new ValidationError('quoteEmpty', `quote ${quote.id} must have a tier with a line`);
  }
  return { ...quote, status: 'presented' };
}

export function markQuoteDeclined(quote: Quote): Quote {
  return { ...quote, status: 'declined' };
}

export function markQuoteAccepted(quote: Quote, inputs: AcceptanceInputs): AcceptedQuote {
  const { chosenTier, proof, customer, terms, now } = inputs;
  assertQuoteEditable(quote);
  if (quote.tiers[chosenTier].lines.length === 0) {
    throw new ValidationError('quoteEmpty', `chosenTier ${chosenTier} must have a line`);
  }
  const { name, phone, email, address } = customer;
  return {
    ...quote,
    ...proof,
    status: 'accepted',
    chosenTier,
    acceptedAt: now.toISOString(),
    acceptedDate: getLocalDate(now),
    customerSnapshot: { name, phone, email, address },
    terms,
  };
}

/** What was on screen when the customer agreed. */
export interface PresentedOffer {
  quoteId: string;
  chosenTier: TierName;
  terms: string;
  /** Equal for two versions of a quote exactly when they have the same lines and totals. */
  fingerprint: string;
}

function getFingerprint(quote: Quote): string {
  return JSON.stringify(priceOfferedTiers(quote));
}

export function describeOffer(quote: Quote, chosenTier: TierName, terms: string): PresentedOffer {
  return { quoteId: quote.id, chosenTier, terms, fingerprint: getFingerprint(quote) };
}

/** Guards against a sync that changes the quote while the customer is looking at it. */
export function assertOfferUnchanged(quote: Quote, offer: PresentedOffer): void {
  if (getFingerprint(quote) !== offer.fingerprint) {
    throw new ValidationError('quoteChanged', `quote ${quote.id} changed after it was presented`);
  }
}
