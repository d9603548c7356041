import { type InvoiceSummary, summarizeInvoice } from '../invoices/invoiceSummary';
import { type QuoteSummary, summarizeQuote } from '../quotes/quoteSummary';
import type { Entities } from './entityRecord';
import type { EntityType } from './envelope';

/** Increment after changing what any summary holds. Devices then rebuild their index. */
export const SUMMARY_VERSION = 1;

/** The entity types that are too large to keep in memory, and load when they are opened. */
export type DocumentType = 'quote' | 'invoice' | 'quoteTemplate';

export interface TemplateSummary {
  id: string;
  name: string;
}

/** What the app keeps in memory for each record. A small entity is its own summary. */
export interface Summaries extends Omit<Entities, DocumentType | 'image'> {
  quote: QuoteSummary;
  invoice: InvoiceSummary;
  quoteTemplate: TemplateSummary;
  image: { id: string };
}

const SUMMARY_BUILDERS: { [Type in EntityType]: (entity: Entities[Type]) => Summaries[Type] } = {
  image: ({ id }) => ({ id }),
  businessProfile: profile => profile,
  rateInputs: rateInputs => rateInputs,
  settings: settings => settings,
  task: task => task,
  customer: customer => customer,
  quoteTemplate: ({ id, name }) => ({ id, name }),
  quote: summarizeQuote,
  invoice: summarizeInvoice,
  payment: payment => payment,
};

export function buildSummary<Type extends EntityType>(
  entityType: Type,
  entity: Entities[Type],
): Summaries[Type] {
  return SUMMARY_BUILDERS[entityType](entity);
}
