import { sumBy } from '../collections';
import type { Invoice } from '../entities/invoice';
import type { Payment } from '../entities/payment';
import { calculateTotals, type Totals } from '../totals';
import { calculateInvoiceBalance, type InvoiceBalance } from './invoiceBalance';

/** An invoice's totals, and what its payments leave owing. */
export function buildInvoiceStatement(
  invoice: Invoice,
  payments: readonly Payment[],
): Totals & InvoiceBalance {
  const totals = calculateTotals(invoice.lines, invoice);
  const paidCents = sumBy(payments, payment => payment.amountCents);
  return {
    ...totals,
    ...calculateInvoiceBalance({ ...totals, isVoid: invoice.voidedAt !== undefined }, paidCents),
  };
}
