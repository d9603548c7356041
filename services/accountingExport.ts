import type { DatasetReader } from '../database/dataset';
import { assignExportNames } from '../domain/accounting/customerNames';
import { MAX_INVOICES_PER_FILE, packRowGroups } from '../domain/accounting/fileSplitting';
import { buildInvoiceRows, INVOICE_COLUMNS } from '../domain/accounting/invoiceRows';
import { type ExportPeriod, getPeriodDatePrefix } from '../domain/accounting/periods';
import { indexById, sortByKey, splitIntoBatches } from '../domain/collections';
import { formatCsv } from '../domain/csvFormat';
import { formatLocalDate } from '../domain/dates';
import type { Customer } from '../domain/entities/customer';
import type { Payment } from '../domain/entities/payment';
import type { InvoiceSummary } from '../domain/invoices/invoiceSummary';
import { formatPlainAmount } from '../domain/money';
import { t } from '../i18n';
import { createExportDirectory, CSV_MIME_TYPE, writeTextFile } from './exportFiles';
import { mapInBatches, yieldToEventLoop } from './scheduling';
import type { ProgressListener, ServiceContext } from './types';

const CUSTOMER_COLUMNS = ['Name', 'Email', 'Phone', 'Street'];
const PAYMENT_COLUMNS = ['Date', 'Customer', 'Invoice No', 'Method', 'Amount', 'Note'];

export interface AccountingExportResult {
  /** Invoices in the period that are missing from the files, because they could not be read. */
  unreadableCount: number;
}

interface PeriodRecords {
  invoices: InvoiceSummary[];
  payments: { payment: Payment; invoice: InvoiceSummary }[];
}

interface CsvFileSet {
  baseName: string;
  columns: string[];
  /** The data rows of each file. */
  files: string[][][];
}

type GetCustomerName = (customerId: string) => string;

/** The period's invoices and payments. Void invoices and their payments are excluded. */
export function filterPeriodRecords(
  invoices: readonly InvoiceSummary[],
  payments: readonly Payment[],
  datePrefix: string,
): PeriodRecords {
  const validInvoices = invoices.filter(invoice => !invoice.isVoid);
  const invoicesById = indexById(validInvoices);
  return {
    invoices: validInvoices.filter(invoice => invoice.date.startsWith(datePrefix)),
    payments: payments
      .filter(payment => payment.date.startsWith(datePrefix))
      .flatMap(payment => {
        const invoice = invoicesById.get(payment.invoiceId);
        return invoice ? [{ payment, invoice }] : [];
      }),
  };
}

/** An invoice can arrive by sync before its customer. Its snapshot then supplies the customer. */
function listCustomers(reader: DatasetReader): Customer[] {
  const customersById = indexById(reader.getSummaries('customer'));
  for (const { customerId: id, customerName: name, createdAt } of reader.getSummaries('invoice')) {
    if (!customersById.has(id)) {
      customersById.set(id, {
        id,
        name,
        address: '',
        createdAt,
        phone: '',
        email: '',
        isMember: false,
      });
    }
  }
  return [...customersById.values()];
}

function buildCustomerFiles(customers: Customer[], getName: GetCustomerName): CsvFileSet {
  const rowGroups = customers.map(({ id, email, phone, address }) => [
    [getName(id), email, phone, address],
  ]);
  return { baseName: 'Customers', columns: CUSTOMER_COLUMNS, files: packRowGroups(rowGroups) };
}

async function buildPaymentFiles(
  payments: PeriodRecords['payments'],
  getName: GetCustomerName,
): Promise<CsvFileSet> {
  const methodNames = t('invoices.methods', { returnObjects: true });
  const rowGroups = await mapInBatches(
    sortByKey(payments, ({ payment }) => payment.date),
    ({ payment, invoice }) => [
      [
        formatLocalDate(payment.date),
        getName(invoice.customerId),
        invoice.number,
        methodNames[payment.method],
        formatPlainAmount(payment.amountCents),
        payment.note,
      ],
    ],
  );
  return { baseName: 'Payments', columns: PAYMENT_COLUMNS, files: packRowGroups(rowGroups) };
}

async function buildInvoiceFiles(
  reader: DatasetReader,
  invoices: InvoiceSummary[],
  getName: GetCustomerName,
  onProgress: ProgressListener,
): Promise<CsvFileSet & { unreadableCount: number }> {
  const ids = sortByKey(invoices, invoice => invoice.createdAt).map(invoice => invoice.id);
  const idBatches = splitIntoBatches(ids, MAX_INVOICES_PER_FILE);
  const files: string[][][] = [];
  let unreadableCount = 0;
  for (const [batchIndex, idBatch] of idBatches.entries()) {
    const records = await reader.readRecords('invoice', idBatch);
    files.push(
      ...packRowGroups(records.map(({ data }) => buildInvoiceRows(data, getName(data.customerId)))),
    );
    unreadableCount += idBatch.length - records.length;
    onProgress((batchIndex + 1) / idBatches.length);
  }
  return { baseName: 'Invoices', columns: INVOICE_COLUMNS, files, unreadableCount };
}

async function writeFileSets(
  { adapters }: ServiceContext,
  fileSets: CsvFileSet[],
  periodLabel: string,
): Promise<string[]> {
  const exportDirectory = await createExportDirectory(adapters);
  const paths: string[] = [];
  for (const { baseName, columns, files } of fileSets) {
    for (const [fileIndex, rows] of files.entries()) {
      const partSuffix = files.length > 1 ? `-part-${fileIndex + 1}` : '';
      const path = `${exportDirectory}/${baseName}-${periodLabel}${partSuffix}.csv`;
      await writeTextFile(adapters.fileSystem, path, formatCsv([columns, ...rows]));
      paths.push(path);
    }
  }
  return paths;
}

/** Writes the period's customers, invoices and payments as CSV files and opens the share sheet. */
export async function shareAccountingFiles(
  context: ServiceContext,
  period: ExportPeriod,
  onProgress: ProgressListener,
): Promise<AccountingExportResult> {
  const { adapters, database } = context;
  const datePrefix = getPeriodDatePrefix(period, adapters.clock.getNow());
  const fileSets = await database.readSnapshot(async reader => {
    const { invoices, payments } = filterPeriodRecords(
      reader.getSummaries('invoice'),
      reader.getSummaries('payment'),
      datePrefix,
    );
    const customerIds = new Set(
      [...invoices, ...payments.map(({ invoice }) => invoice)].map(invoice => invoice.customerId),
    );
    const customers = listCustomers(reader);
    await yieldToEventLoop();
    const namesById = assignExportNames(customers);
    const getName: GetCustomerName = customerId => namesById.get(customerId) ?? '';
    await yieldToEventLoop();
    return {
      customers: buildCustomerFiles(
        customers.filter(({ id }) => period === 'everything' || customerIds.has(id)),
        getName,
      ),
      invoices: await buildInvoiceFiles(reader, invoices, getName, onProgress),
      payments: await buildPaymentFiles(payments, getName),
    };
  });
  const paths = await writeFileSets(context, Object.values(fileSets), datePrefix || 'all');
  if (paths.length > 0) {
    await adapters.shareSheet.shareFiles(paths, CSV_MIME_TYPE);
  }
  return { unreadableCount: fileSets.invoices.unreadableCount };
}
