import { subMonths } from 'date-fns/subMonths';
import { indexById } from '../collections';
import { getLocalDate } from '../dates';
import type { Payment } from '../entities/payment';
import type { InvoiceSummary } from '../invoices/invoiceSummary';
import { prorateCents } from '../pricing';

const MONTH_COUNT = 12;

export interface MonthlySales {
  /** `yyyy-MM`. */
  month: string;
  invoiceCount: number;
  invoicedCents: number;
  /** By payment date, whichever month the invoice is from. */
  collectedCents: number;
}

function getMonthKey(localDate: string): string {
  return localDate.slice(0, 'yyyy-MM'.length);
}

/** The last twelve months, oldest first. Void invoices and their payments are excluded. */
export function calculateMonthlySales(
  invoices: readonly InvoiceSummary[],
  payments: readonly Payment[],
  now: Date,
): MonthlySales[] {
  const salesByMonth = new Map<string, MonthlySales>();
  for (let monthsAgo = MONTH_COUNT - 1; monthsAgo >= 0; monthsAgo -= 1) {
    const month = getMonthKey(getLocalDate(subMonths(now, monthsAgo)));
    salesByMonth.set(month, { month, invoiceCount: 0, invoicedCents: 0, collectedCents: 0 });
  }
  invoices.forEach(invoice => {
    const sales = salesByMonth.get(getMonthKey(invoice.date));
    if (sales && !invoice.isVoid) {
      sales.invoiceCount += 1;
      sales.invoicedCents += invoice.totalCents;
    }
  });
  const voidInvoicesById = indexById(invoices.filter(invoice => invoice.isVoid));
  payments.forEach(payment => {
    const sales = salesByMonth.get(getMonthKey(payment.date));
    if (sales && !voidInvoicesById.has(payment.invoiceId)) {
      sales.collectedCents += payment.amountCents;
    }
  });
  return [...salesByMonth.values()];
}

export function calculateAverageInvoiceCents(sales: MonthlySales): number {
  return prorateCents(sales.invoicedCents, 1, sales.invoiceCount);
}
