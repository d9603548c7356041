import type { CustomerContact } from '../entities/customer';
import type { JobDetails } from '../entities/documentParts';
import type { Invoice } from '../entities/invoice';
import { ValidationError } from '../errors';
import { assertTotalsWithinLimit, calculateTotals } from '../totals';

/** Everything on an invoice that can be corrected without changing an amount. */
export interface InvoiceWording {
  customerSnapshot: CustomerContact;
  jobDetails: JobDetails;
  /** In line order. */
  descriptions: string[];
}

function assertInvoiceNotVoid(invoice: Invoice): void {
  if (invoice.voidedAt) {
    throw new ValidationError('invoiceVoid', `invoice ${invoice.id} is void`);
  }
}

export function assertPaymentAllowed(
  invoice: Invoice,
  paidCents: number,
  amountCents: number,
): void {
  assertInvoiceNotVoid(invoice);
  if (amountCents <= 0) {
    throw new ValidationError(
      'amountNotPositive',
      `amountCents must be above 0, received ${amountCents}`,
    );
  }
  const balanceCents = calculateTotals(invoice.lines, invoice).totalCents - paidCents;
  if (amountCents > balanceCents) {
    const message = `amountCents must be at most ${balanceCents}, received ${amountCents}`;
    throw new ValidationError('amountExceedsBalance', message);
  }
}

export function applyInvoiceTax(invoice: Invoice, paidCents: number, taxPct: number): Invoice {
  assertInvoiceNotVoid(invoice);
  const changedInvoice = { ...invoice, taxPct };
  const totals = calculateTotals(invoice.lines, changedInvoice);
  assertTotalsWithinLimit(totals);
  if (taxPct !== invoice.taxPct && totals.totalCents < paidCents) {
    const message = `totalCents must be at least ${paidCents}, received ${totals.totalCents}`;
    throw new ValidationError('totalBelowPayments', message);
  }
  return changedInvoice;
}

export function applyInvoiceWording(invoice: Invoice, wording: InvoiceWording): Invoice {
  assertInvoiceNotVoid(invoice);
  const hasJobDetails = Object.values(wording.jobDetails).some(Boolean);
  return {
    ...invoice,
    customerSnapshot: { ...invoice.customerSnapshot, ...wording.customerSnapshot },
    jobDetails:
      invoice.jobDetails || hasJobDetails
        ? { ...invoice.jobDetails, ...wording.jobDetails }
        : undefined,
    lines: invoice.lines.map((line, index) => ({
      ...line,
      description: wording.descriptions[index],
    })),
  };
}

export function markInvoiceVoid(invoice: Invoice, now: Date): Invoice {
  return { ...invoice, voidedAt: invoice.voidedAt ?? now.toISOString() };
}
