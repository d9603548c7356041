import type { DocumentLine } from '../entities/documentParts';
import type { Task } from '../entities/task';
import { calculatePartsPriceCents, calculateTaskPriceCents, type PricingRates } from '../pricing';

const DIAGNOSTIC_FEE_LINE_ID = '00000000-0000-4000-8000-000000000004';
const DIAGNOSTIC_FEE_DESCRIPTION = 'Diagnostic fee';

/** Snapshots the task at today's price. */
export function createTaskLine(
  lineId: string,
  task: Task,
  rates: PricingRates,
  qty: number = 1,
): DocumentLine {
  const unitPriceCents = calculateTaskPriceCents(task, rates);
  const partsPriceCents = calculatePartsPriceCents(task.partsCostCents, rates.partsMarkupPct);
  return {
    id: lineId,
    taskId: task.id,
    description: task.name,
    qty,
    unitPriceCents,
    partsPriceCents: Math.min(partsPriceCents, unitPriceCents),
    laborHours: task.laborHours,
    partsCostCents: task.partsCostCents,
    allowsMemberDiscount: true,
  };
}

export function createDiagnosticFeeLine(feeCents: number): DocumentLine {
  return {
    id: DIAGNOSTIC_FEE_LINE_ID,
    description: DIAGNOSTIC_FEE_DESCRIPTION,
    qty: 1,
    unitPriceCents: feeCents,
    partsPriceCents: 0,
    allowsMemberDiscount: false,
    isDiagnosticFee: true,
  };
}
