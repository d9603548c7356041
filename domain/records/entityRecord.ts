import type { z } from 'zod';
import { type Customer, customerSchema } from '../entities/customer';
import { imageSchema, type StoredImage } from '../entities/image';
import { type Invoice, invoiceSchema } from '../entities/invoice';
import { type Payment, paymentSchema } from '../entities/payment';
import { type Quote, quoteSchema } from '../entities/quote';
import { type QuoteTemplate, quoteTemplateSchema } from '../entities/quoteTemplate';
import {
  type BusinessProfile,
  businessProfileSchema,
  type RateInputs,
  rateInputsSchema,
  type Settings,
  settingsSchema,
} from '../entities/shop';
import { type Task, taskSchema } from '../entities/task';
import { ValidationError } from '../errors';
import { BYTES_PER_MB, MAX_RECORD_BYTES } from '../limits';
import { exceedsUtf8Size } from '../textEncoding';
import { type EntityType, envelopeSchema, type RecordEnvelope } from './envelope';

/** The format version of records, in device storage and in backup files. */
export const SCHEMA_VERSION = 1;

export interface Entities {
  image: StoredImage;
  businessProfile: BusinessProfile;
  rateInputs: RateInputs;
  settings: Settings;
  task: Task;
  customer: Customer;
  quoteTemplate: QuoteTemplate;
  quote: Quote;
  invoice: Invoice;
  payment: Payment;
}

/** A record with validated `data`. Without a type argument, a union narrowed by `entityType`. */
export type EntityRecord<Type extends EntityType = EntityType> = {
  [Key in Type]: RecordEnvelope<Key, Entities[Key]>;
}[Type];

// Every schema is loose, so fields written by a newer release survive an edit on this one.
const ENTITY_SCHEMAS: { [Type in EntityType]: z.ZodType<Entities[Type]> } = {
  image: imageSchema,
  businessProfile: businessProfileSchema,
  rateInputs: rateInputsSchema,
  settings: settingsSchema,
  task: taskSchema,
  customer: customerSchema,
  quoteTemplate: quoteTemplateSchema,
  quote: quoteSchema,
  invoice: invoiceSchema,
  payment: paymentSchema,
};

/** Returns a validated copy with its keys in schema order. Throws ValidationError. */
export function parseEntity<Type extends EntityType>(
  entityType: Type,
  value: unknown,
): Entities[Type] {
  const result = ENTITY_SCHEMAS[entityType].safeParse(value);
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw new ValidationError('invalidRecord', `${[entityType, ...path].join('.')}: ${message}`);
  }
  return result.data;
}

/** Returns undefined when `value` is not a valid record. */
export function tryParseRecord(value: unknown): EntityRecord | undefined {
  const envelope = envelopeSchema.safeParse(value).data;
  const data = envelope && ENTITY_SCHEMAS[envelope.entityType].safeParse(envelope.data).data;
  return data && data.id === envelope.id ? ({ ...envelope, data } as EntityRecord) : undefined;
}

/** Throws ValidationError when the record is too large for device storage. */
export function serializeRecord(record: EntityRecord): string {
  const json = JSON.stringify(record);
  if (exceedsUtf8Size(json, MAX_RECORD_BYTES)) {
    const message = `${record.entityType} ${record.id} must be at most ${MAX_RECORD_BYTES} bytes`;
    throw new ValidationError('recordTooLarge', message, { max: MAX_RECORD_BYTES / BYTES_PER_MB });
  }
  return json;
}

/** Validates a record from a pull or a backup: it must be storable, and an image needs its bytes. */
export function tryParseTransferredRecord(value: unknown): EntityRecord | undefined {
  const record = tryParseRecord(value);
  if (!record || (record.entityType === 'image' && !record.data.base64)) {
    return undefined;
  }
  try {
    serializeRecord(record);
    return record;
  } catch {
    return undefined;
  }
}
