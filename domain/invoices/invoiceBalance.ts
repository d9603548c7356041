import type { InvoiceStatus } from '../entities/invoice';
import type { Payment } from '../entities/payment';

export interface InvoiceBalance {
  status: InvoiceStatus;
  paidCents: number;
  /** What the customer still owes. Never negative, and 0 on a void invoice. */
  balanceCents: number;
  /** Possible after two offline devices take payment, or after a reissue for less. */
  overpaidCents: number;
}

export function calculateInvoiceBalance(
  invoice: { totalCents: number; isVoid?: boolean },
  paidCents: number,
): InvoiceBalance {
  if (invoice.isVoid) {
    return { status: 'void', paidCents, balanceCents: 0, overpaidCents: 0 };
  }
  const balanceCents = invoice.totalCents - paidCents;
  if (balanceCents <= 0) {
    return {
      status: 'paid',
      paidCents,
      balanceCents: 0,
      overpaidCents: paidCents - invoice.totalCents,
    };
  }
  return {
    status: paidCents > 0 ? 'partial' : 'unpaid',
    paidCents,
    balanceCents,
    overpaidCents: 0,
  };
}

export function sumPaymentsByInvoiceId(payments: readonly Payment[]): Map<string, number> {
  const paidCentsByInvoiceId = new Map<string, number>();
  payments.forEach(({ invoiceId, amountCents }) => {
    paidCentsByInvoiceId.set(invoiceId, (paidCentsByInvoiceId.get(invoiceId) ?? 0) + amountCents);
  });
  return paidCentsByInvoiceId;
}
