import Mustache from 'mustache';
import { sortByKey } from '../../domain/collections';
import { formatLocalDate, getLocalDate } from '../../domain/dates';
import type { CustomerContact } from '../../domain/entities/customer';
import type { Invoice } from '../../domain/entities/invoice';
import type { Payment } from '../../domain/entities/payment';
import { isQuoteAccepted, type Quote } from '../../domain/entities/quote';
import { buildInvoiceStatement } from '../../domain/invoices/invoiceStatement';
import { formatMoney, formatNumber } from '../../domain/money';
import { calculateLineTotalCents } from '../../domain/pricing';
import { priceOfferedTiers } from '../../domain/quotes/tierPricing';
import { t } from '../../i18n';
import {
  type AmountRow,
  buildAdjustmentRows,
  buildLineRow,
  describeMemberSavings,
  getTierTitle,
} from '../../i18n/documentText';
import {
  INVOICE_BODY_TEMPLATE,
  PAGE_TEMPLATE,
  QUOTE_BODY_TEMPLATE,
  SIGNATURE_TEMPLATE,
} from './documentTemplates';
import { buildPageView, type PageContext } from './pageView';

/** A longer row may continue on the next page, so that it leaves no large gap. */
const MAX_UNBROKEN_DESCRIPTION_LENGTH = 300;

function buildTotalRow(label: string, cents: number): AmountRow & { className: string } {
  return { label, amount: formatMoney(cents), className: 'total' };
}

/** `currentCustomer` and the profile's terms apply until an acceptance snapshots them. */
export function buildQuoteHtml(
  quote: Quote,
  currentCustomer: CustomerContact | undefined,
  context: PageContext,
): string {
  const pageView = buildPageView(
    {
      document: quote,
      title: t('documents.quote'),
      localDate: getLocalDate(new Date(quote.createdAt)),
      customerHeading: t('pdf.preparedFor'),
      customer: quote.customerSnapshot ?? currentCustomer,
      terms: quote.terms ?? context.profile.terms,
      acceptance: isQuoteAccepted(quote) ? quote : undefined,
    },
    context,
  );
  const tiers = priceOfferedTiers(quote).map(tier => ({
    name: getTierTitle(quote, tier.tierName),
    chosenLabel: tier.tierName === quote.chosenTier ? t('pdf.chosen') : '',
    total: formatMoney(tier.totalCents),
    benefitText: tier.benefitText,
    lineRows: tier.lines.map(buildLineRow),
    totalRows: [
      ...buildAdjustmentRows(tier, quote),
      buildTotalRow(t('documents.total'), tier.totalCents),
    ],
    savings: describeMemberSavings(tier.memberSavingsCents),
  }));
  return Mustache.render(PAGE_TEMPLATE, { ...pageView, tiers }, { body: QUOTE_BODY_TEMPLATE });
}

export function buildInvoiceHtml(
  invoice: Invoice,
  payments: readonly Payment[],
  context: PageContext,
): string {
  const totals = buildInvoiceStatement(invoice, payments);
  const { status, balanceCents, overpaidCents } = totals;
  const pageView = buildPageView(
    {
      document: invoice,
      title: t('documents.invoice'),
      localDate: invoice.date,
      customerHeading: t('pdf.billTo'),
      customer: invoice.customerSnapshot,
      terms: invoice.terms,
      paymentInstructions: status === 'void' ? undefined : context.profile.paymentInstructions,
      acceptance: invoice,
    },
    context,
  );
  const paymentRows = sortByKey(payments, payment => payment.date).map(payment => ({
    label: t('pdf.payment', {
      date: formatLocalDate(payment.date),
      method: t(`invoices.methods.${payment.method}`),
    }),
    amount: formatMoney(-payment.amountCents),
  }));
  const view = {
    ...pageView,
    mark: (status === 'paid' || status === 'void') && { status, text: t(`pdf.marks.${status}`) },
    columns: t('pdf.columns', { returnObjects: true }),
    lines: invoice.lines.map(line => ({
      description: line.description,
      isShort: line.description.length <= MAX_UNBROKEN_DESCRIPTION_LENGTH,
      qty: formatNumber(line.qty),
      price: formatMoney(line.unitPriceCents),
      amount: formatMoney(calculateLineTotalCents(line.qty, line.unitPriceCents)),
    })),
    totalRows: [
      ...buildAdjustmentRows(totals, invoice, { alwaysShowsSubtotal: true }),
      buildTotalRow(t('documents.total'), totals.totalCents),
      ...paymentRows,
      buildTotalRow(t('pdf.balanceDue'), balanceCents),
      ...(overpaidCents > 0
        ? [{ label: t('invoices.overpaid'), amount: formatMoney(overpaidCents) }]
        : []),
    ],
    savings: describeMemberSavings(invoice.memberSavingsCents),
  };
  return Mustache.render(PAGE_TEMPLATE, view, { body: INVOICE_BODY_TEMPLATE });
}

/** A page that shows only a signature, because a phone's `<Image>` cannot draw SVG. */
export function buildSignatureHtml(signatureDataUri: string): string {
  return Mustache.render(SIGNATURE_TEMPLATE, { signatureDataUri });
}
