// Steps that several thunks combine inside one transaction.
import { getNextDocumentNumber } from '../../domain/documentNumbers';
import type { Customer } from '../../domain/entities/customer';
import type { TierName } from '../../domain/entities/documentParts';
import type { AcceptedQuote, Quote } from '../../domain/entities/quote';
import { StorageError } from '../../domain/errors';
import { createInvoiceFromQuote } from '../../domain/invoices/invoiceCreation';
import type { QuoteIdentity } from '../../domain/quotes/quoteCreation';
import { assertQuoteEditable, assertQuoteWithinLimits } from '../../domain/quotes/quoteEdits';
import { type AcceptanceProof, markQuoteAccepted } from '../../domain/quotes/quoteStatus';
import { selectCustomer } from '../selectors/customerSelectors';
import { selectInvoicePayments } from '../selectors/invoiceSelectors';
import { selectBusinessProfile } from '../selectors/shopSelectors';
import type { EditContext } from './userEdit';

function allocateNumber({ transaction }: EditContext, entityType: 'quote' | 'invoice'): string {
  return getNextDocumentNumber(
    entityType,
    transaction.committed.getIndexEntries(entityType).map(entry => entry.summary.number),
  );
}

export function getCustomer({ state }: EditContext, customerId: string): Customer {
  const customer = selectCustomer(state, customerId);
  if (!customer) {
    throw new StorageError('recordNotFound', `customer ${customerId} does not exist`);
  }
  return customer;
}

/** Does nothing when a quote with this id exists, so a double tap creates one quote. */
export async function insertQuote(
  context: EditContext,
  id: string,
  buildQuote: (identity: QuoteIdentity) => Quote,
): Promise<void> {
  if (!context.transaction.committed.hasRecord('quote', id)) {
    const quote = buildQuote({
      id,
      number: allocateNumber(context, 'quote'),
      createdAt: context.now.toISOString(),
    });
    assertQuoteWithinLimits(quote);
    await context.transaction.saveEntity('quote', quote);
  }
}

export async function applyQuoteEdit(
  { transaction }: EditContext,
  quoteId: string,
  operation: (quote: Quote) => Quote,
): Promise<void> {
  const quote = await transaction.getEntity('quote', quoteId);
  assertQuoteEditable(quote);
  const editedQuote = operation(quote);
  assertQuoteWithinLimits(editedQuote);
  await transaction.saveEntity('quote', editedQuote);
}

export async function saveAcceptance(
  context: EditContext,
  quote: Quote,
  acceptance: { chosenTier: TierName; proof: AcceptanceProof; terms?: string },
): Promise<AcceptedQuote> {
  const { chosenTier, proof, terms = selectBusinessProfile(context.state).terms } = acceptance;
  const customer = getCustomer(context, quote.customerId);
  const acceptedQuote = markQuoteAccepted(quote, {
    chosenTier,
    proof,
    terms,
    customer,
    now: context.now,
  });
  await context.transaction.saveEntity('quote', acceptedQuote);
  return acceptedQuote;
}

/** Resolves to the id of the acceptance's invoice, creating the invoice unless it exists. */
export async function insertInvoice(context: EditContext, quote: AcceptedQuote): Promise<string> {
  const { transaction, state, now } = context;
  const invoice = createInvoiceFromQuote(quote, allocateNumber(context, 'invoice'), now);
  if (transaction.committed.hasRecord('invoice', invoice.id)) {
    return invoice.id;
  }
  // With `acceptedAt` as its version, a copy made later on another device cannot undo an edit.
  transaction.putEntity('invoice', invoice, quote.acceptedAt);
  for (const payment of quote.replacesInvoiceId
    ? selectInvoicePayments(state, quote.replacesInvoiceId)
    : []) {
    await transaction.saveEntity('payment', { ...payment, invoiceId: invoice.id });
  }
  return invoice.id;
}
