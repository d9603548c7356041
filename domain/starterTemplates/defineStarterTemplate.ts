import type { QuoteTemplate, TemplateLine } from '../entities/quoteTemplate';
import { getStarterTask } from '../starterTasks';
import { getStarterId } from '../starterTasks/defineStarterTasks';

interface TierDefinition {
  /** Starter task names. Each tier also includes the tasks of the tiers below it. */
  addedTasks: string[];
  benefitText: string;
}

interface TemplateDefinition {
  /** Determines the stored id, so it must never change or be reused. */
  serialNumber: number;
  name: string;
  /** True by default. Planned work, such as a tune-up, has no diagnosis to charge for. */
  hasDiagnosticFee?: boolean;
  good: TierDefinition;
  better: TierDefinition;
  best: TierDefinition;
}

function createLine(taskName: string): TemplateLine {
  return { kind: 'task', taskId: getStarterTask(taskName).id, qty: 1 };
}

export function defineStarterTemplate(definition: TemplateDefinition): QuoteTemplate {
  const { serialNumber, name, hasDiagnosticFee = true, good, better, best } = definition;
  const goodLines = good.addedTasks.map(createLine);
  const betterLines = [...goodLines, ...better.addedTasks.map(createLine)];
  const bestLines = [...betterLines, ...best.addedTasks.map(createLine)];
  return {
    id: getStarterId(serialNumber),
    name,
    hasDiagnosticFee,
    tiers: {
      good: { lines: goodLines, benefitText: good.benefitText },
      better: { lines: betterLines, benefitText: better.benefitText },
      best: { lines: bestLines, benefitText: best.benefitText },
    },
  };
}
