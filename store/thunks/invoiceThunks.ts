import { sumBy } from '../../domain/collections';
import type { Invoice } from '../../domain/entities/invoice';
import type { Payment } from '../../domain/entities/payment';
import { isQuoteAccepted } from '../../domain/entities/quote';
import { ValidationError } from '../../domain/errors';
import {
  applyInvoiceTax,
  applyInvoiceWording,
  assertPaymentAllowed,
  type InvoiceWording,
  markInvoiceVoid,
} from '../../domain/invoices/invoiceEdits';
import { createReplacementQuote } from '../../domain/quotes/quoteCreation';
import type { AppThunk, RootState } from '../createStore';
import { selectInvoicePayments } from '../selectors/invoiceSelectors';
import { selectSettings } from '../selectors/shopSelectors';
import { insertInvoice, insertQuote } from './quoteOperations';
import { type EditContext, runUserEdit } from './userEdit';

function sumPaidCents(state: RootState, invoiceId: string): number {
  return sumBy(selectInvoicePayments(state, invoiceId), payment => payment.amountCents);
}

function editInvoice(
  invoiceId: string,
  operation: (invoice: Invoice, context: EditContext) => Invoice,
): AppThunk {
  return runUserEdit(async context => {
    const invoice = await context.transaction.getEntity('invoice', invoiceId);
    await context.transaction.saveEntity('invoice', operation(invoice, context));
  });
}

/** Resolves to the invoice's id. */
export function createInvoice(quoteId: string): AppThunk<string> {
  return runUserEdit(async context => {
    const quote = await context.transaction.getEntity('quote', quoteId);
    if (!isQuoteAccepted(quote)) {
      throw new ValidationError(
        'quoteNotAccepted',
        `status must be accepted, received ${quote.status}`,
      );
    }
    return insertInvoice(context, quote);
  });
}

export function changeInvoiceTax(invoiceId: string, taxPct: number): AppThunk {
  return editInvoice(invoiceId, (invoice, { state }) =>
    applyInvoiceTax(invoice, sumPaidCents(state, invoiceId), taxPct),
  );
}

export function correctInvoiceWording(invoiceId: string, wording: InvoiceWording): AppThunk {
  return editInvoice(invoiceId, invoice => applyInvoiceWording(invoice, wording));
}

export function voidInvoice(invoiceId: string): AppThunk {
  return editInvoice(invoiceId, (invoice, { now }) => markInvoiceVoid(invoice, now));
}

/** Voids the invoice and drafts its replacement. The payments move when that is invoiced. */
export function reissueInvoice(invoiceId: string, newQuoteId: string): AppThunk {
  return runUserEdit(async context => {
    const { transaction, state, now } = context;
    const invoice = await transaction.getEntity('invoice', invoiceId);
    const source = await transaction.getEntity('quote', invoice.quoteId);
    await transaction.saveEntity('invoice', markInvoiceVoid(invoice, now));
    await insertQuote(context, newQuoteId, identity =>
      createReplacementQuote(identity, source, invoice, selectSettings(state)),
    );
  });
}

/** Does nothing when a payment with this id exists, so a double tap records it once. */
export function recordPayment(payment: Payment): AppThunk {
  return runUserEdit(async ({ transaction, state }) => {
    if (!transaction.committed.hasRecord('payment', payment.id)) {
      const invoice = await transaction.getEntity('invoice', payment.invoiceId);
      assertPaymentAllowed(invoice, sumPaidCents(state, invoice.id), payment.amountCents);
      await transaction.saveEntity('payment', payment);
    }
  });
}

export function deletePayment(paymentId: string): AppThunk {
  return runUserEdit(({ transaction }) => transaction.deleteEntity('payment', paymentId));
}
