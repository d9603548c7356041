import type { Customer } from '../entities/customer';
import type { Invoice } from '../entities/invoice';
import type { Quote } from '../entities/quote';
import type { Settings } from '../entities/shop';
import { createDiagnosticFeeLine } from './lines';
import { updateTier } from './quoteEdits';

export type QuoteIdentity = Pick<Quote, 'id' | 'number' | 'createdAt'>;

function createEmptyQuote(identity: QuoteIdentity, customerId: string, settings: Settings): Quote {
  return {
    ...identity,
    customerId,
    status: 'draft',
    taxPct: settings.defaultTaxPct,
    isPartsOnlyTax: settings.isPartsOnlyTax,
    tiers: { good: { lines: [] }, better: { lines: [] }, best: { lines: [] } },
  };
}

export function setDiagnosticFee(quote: Quote, isEnabled: boolean, settings: Settings): Quote {
  return {
    ...quote,
    diagnosticFeeCents: isEnabled
      ? (quote.diagnosticFeeCents ?? settings.diagnosticFeeCents)
      : undefined,
  };
}

export function setMemberPricing(quote: Quote, isEnabled: boolean, settings: Settings): Quote {
  return {
    ...quote,
    memberDiscountPct: isEnabled
      ? (quote.memberDiscountPct ?? settings.memberDiscountPct)
      : undefined,
  };
}

export function createDraftQuote(
  identity: QuoteIdentity,
  customer: Customer,
  settings: Settings,
): Quote {
  return setMemberPricing(
    createEmptyQuote(identity, customer.id, settings),
    customer.isMember,
    settings,
  );
}

/** Keeps the lines and their prices, and takes today's fee, member discount and tax. */
export function createDuplicateQuote(
  identity: QuoteIdentity,
  source: Quote,
  settings: Settings,
): Quote {
  const duplicate = {
    ...createEmptyQuote(identity, source.customerId, settings),
    tiers: source.tiers,
    discount: source.discount,
    jobDetails: source.jobDetails,
  };
  const duplicateWithFee = setDiagnosticFee(
    duplicate,
    source.diagnosticFeeCents !== undefined,
    settings,
  );
  return setMemberPricing(duplicateWithFee, source.memberDiscountPct !== undefined, settings);
}

/** A duplicate that also keeps the wording and job details corrected on the void invoice. */
export function createReplacementQuote(
  identity: QuoteIdentity,
  source: Quote,
  invoice: Invoice,
  settings: Settings,
): Quote {
  const lines = source.tiers[invoice.chosenTier].lines.map(line => ({
    ...line,
    description: (invoice.lines.find(({ id }) => id === line.id) ?? line).description,
  }));
  return {
    ...updateTier(createDuplicateQuote(identity, source, settings), invoice.chosenTier, { lines }),
    jobDetails: invoice.jobDetails,
    replacesInvoiceId: invoice.id,
  };
}

/** A quote whose only line is the diagnostic fee of the declined `source`. */
export function createFeeOnlyQuote(
  identity: QuoteIdentity,
  source: Quote,
  settings: Settings,
): Quote {
  const feeLine = createDiagnosticFeeLine(source.diagnosticFeeCents ?? settings.diagnosticFeeCents);
  return {
    ...updateTier(createEmptyQuote(identity, source.customerId, settings), 'good', {
      lines: [feeLine],
    }),
    taxPct: source.taxPct,
    isPartsOnlyTax: source.isPartsOnlyTax,
    jobDetails: source.jobDetails,
    replacesInvoiceId: source.replacesInvoiceId,
  };
}
