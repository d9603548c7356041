import type { DocumentLine, TierName } from '../entities/documentParts';
import type { Quote } from '../entities/quote';
import type { QuoteTemplate, TemplateLine } from '../entities/quoteTemplate';
import type { Settings } from '../entities/shop';
import type { Task } from '../entities/task';
import type { PricingRates } from '../pricing';
import { createTaskLine } from './lines';
import { setDiagnosticFee } from './quoteCreation';

export interface TemplateContext {
  tasksById: ReadonlyMap<string, Task>;
  rates: PricingRates;
  settings: Settings;
  generateId: () => string;
}

type Tiers<Line> = Record<TierName, { lines: Line[]; benefitText?: string }>;

function convertTierLines<Source, Target>(
  tiers: Tiers<Source>,
  convertLine: (line: Source) => Target[],
): Tiers<Target> {
  const convertTier = (tierName: TierName): Tiers<Target>[TierName] => ({
    lines: tiers[tierName].lines.flatMap(convertLine),
    benefitText: tiers[tierName].benefitText,
  });
  return { good: convertTier('good'), better: convertTier('better'), best: convertTier('best') };
}

function createTemplateLine(line: DocumentLine): TemplateLine {
  const { taskId, description, qty, unitPriceCents, partsPriceCents, allowsMemberDiscount } = line;
  return taskId
    ? { kind: 'task', taskId, qty }
    : { kind: 'free', description, qty, unitPriceCents, partsPriceCents, allowsMemberDiscount };
}

export function createTemplateFromQuote(id: string, name: string, quote: Quote): QuoteTemplate {
  return {
    id,
    name,
    hasDiagnosticFee: quote.diagnosticFeeCents !== undefined,
    tiers: convertTierLines(quote.tiers, line => [createTemplateLine(line)]),
  };
}

/** Replaces the quote's tiers with the template's at today's prices. Deleted tasks are omitted. */
export function fillQuoteFromTemplate(
  quote: Quote,
  template: QuoteTemplate,
  context: TemplateContext,
): Quote {
  const tiers = convertTierLines(template.tiers, (line): DocumentLine[] => {
    const id = context.generateId();
    if (line.kind === 'free') {
      const { description, qty, unitPriceCents, partsPriceCents, allowsMemberDiscount } = line;
      return [{ id, description, qty, unitPriceCents, partsPriceCents, allowsMemberDiscount }];
    }
    const task = context.tasksById.get(line.taskId);
    return task ? [createTaskLine(id, task, context.rates, line.qty)] : [];
  });
  return setDiagnosticFee({ ...quote, tiers }, template.hasDiagnosticFee, context.settings);
}

export function hasDeletedTasks(
  template: QuoteTemplate,
  tasksById: ReadonlyMap<string, Task>,
): boolean {
  return Object.values(template.tiers).some(tier =>
    tier.lines.some(line => line.kind === 'task' && !tasksById.has(line.taskId)),
  );
}
