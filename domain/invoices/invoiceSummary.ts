import Big from 'big.js';
import type { Invoice } from '../entities/invoice';
import { hasKnownCost } from '../margins/cost';
import { buildDocumentSearchText } from '../textSearch';
import { calculateTotals } from '../totals';

/** What lists, search, numbering, receivables and reports need from an invoice. */
export interface InvoiceSummary {
  id: string;
  number: string;
  customerId: string;
  createdAt: string;
  date: string;
  customerName: string;
  searchText: string;
  totalCents: number;
  taxCents: number;
  /** The hours sold on lines whose hours are known. */
  laborHours: number;
  /** Lines other than the diagnostic fee that have neither hours nor a parts cost. */
  unknownCostLineCount?: number;
  isVoid?: true;
}

export function summarizeInvoice(invoice: Invoice): InvoiceSummary {
  const { totalCents, taxCents } = calculateTotals(invoice.lines, invoice);
  const laborHours = invoice.lines.reduce(
    (sum, line) => sum.plus(new Big(line.qty).times(line.laborHours ?? 0)),
    new Big(0),
  );
  const unknownCostLines = invoice.lines.filter(
    line => !line.isDiagnosticFee && !hasKnownCost(line),
  );
  return {
    id: invoice.id,
    number: invoice.number,
    customerId: invoice.customerId,
    createdAt: invoice.createdAt,
    date: invoice.date,
    customerName: invoice.customerSnapshot.name,
    searchText: buildDocumentSearchText(invoice),
    totalCents,
    taxCents,
    laborHours: laborHours.toNumber(),
    unknownCostLineCount: unknownCostLines.length || undefined,
    isVoid: invoice.voidedAt !== undefined || undefined,
  };
}
