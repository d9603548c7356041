import { parseISO } from 'date-fns/parseISO';
import type { LocalDate } from '../../domain/dates';
import { calculateHoursPace } from '../../domain/reports/hoursPace';
import { countQuoteOutcomes } from '../../domain/reports/quoteOutcomes';
import { calculateMonthlySales } from '../../domain/reports/salesReport';
import { createAppSelector } from './createAppSelector';
import { selectInvoices, selectPayments } from './invoiceSelectors';
import { selectQuotes } from './quoteSelectors';
import { selectRateInputs } from './shopSelectors';

export const selectSalesReport = createAppSelector(
  [selectInvoices, selectPayments, selectRateInputs, (_state, today: LocalDate) => today],
  (invoices, payments, rateInputs, today) => ({
    monthlySales: calculateMonthlySales(invoices, payments, parseISO(today)),
    pace: rateInputs && calculateHoursPace(invoices, rateInputs, parseISO(today)),
  }),
);

export const selectQuoteOutcomes = createAppSelector(
  [selectQuotes, selectInvoices, (_state, month: string) => month],
  countQuoteOutcomes,
);
