import { z } from 'zod';
import { idSchema, timestampSchema } from '../entities/fields';

/** In push order: a record comes after the records that it refers to. */
export const ENTITY_TYPES = [
  'image',
  'businessProfile',
  'rateInputs',
  'settings',
  'task',
  'customer',
  'quoteTemplate',
  'quote',
  'invoice',
  'payment',
] as const;
export type EntityType = (typeof ENTITY_TYPES)[number];

/** The `updatedAt` of a record that any real edit must order above. */
export const EPOCH_TIMESTAMP = '1970-01-01T00:00:00.000Z';

/** One version of a record, as it appears in device storage, in sync and in a backup. */
export interface RecordEnvelope<Type extends EntityType = EntityType, Data = object> {
  entityType: Type;
  id: string;
  updatedAt: string;
  /** Unique to each write. The server acknowledges writes by this id. */
  writeId: string;
  /** A tombstone keeps its `data`. Absence of a record never means deletion. */
  deleted: boolean;
  data: Data;
}

/** Validates everything but the contents of `data`. */
export const envelopeSchema = z.object({
  entityType: z.enum(ENTITY_TYPES),
  id: idSchema,
  updatedAt: timestampSchema,
  writeId: idSchema,
  deleted: z.boolean(),
  data: z.custom<Record<string, unknown>>(
    value => typeof value === 'object' && value !== null && !Array.isArray(value),
    'data must be an object',
  ),
});

/** Identifies a record among those of one shop. */
export function getRecordKey({ entityType, id }: { entityType: string; id: string }): string {
  return `${entityType}/${id}`;
}

export function mapEntityTypes<Value>(
  getValue: (entityType: EntityType) => Value,
): Record<EntityType, Value> {
  const entries = ENTITY_TYPES.map(entityType => [entityType, getValue(entityType)]);
  return Object.fromEntries(entries);
}
