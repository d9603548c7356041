import { z } from 'zod';
import { LABOR_HOURS_RANGE } from '../limits';
import type { TaskPriceInputs } from '../pricing';
import { centsSchema, createNumberSchema, idSchema, nameSchema, notesSchema } from './fields';

/** A repair in the price book. Its price is derived, never stored. */
export interface Task extends TaskPriceInputs {
  id: string;
  name: string;
  category: string;
  isStarter: boolean;
  notes: string;
}

export const taskSchema: z.ZodType<Task> = z.looseObject({
  id: idSchema,
  name: nameSchema,
  category: nameSchema,
  laborHours: createNumberSchema(LABOR_HOURS_RANGE),
  partsCostCents: centsSchema,
  overridePriceCents: centsSchema.optional(),
  isStarter: z.boolean(),
  notes: notesSchema,
});
