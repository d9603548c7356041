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

function parseWithSchema<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  valueName: string,
): Output {
  const result = schema.safeParse(value);
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw new ValidationError('invalidRecord', `${[valueName, ...path].join('.')}: ${message}`);
  }
  return result.data;
}

/** Returns a validated copy with its keys in schema order. Throws ValidationError. */
export function parseEntity<Type extends EntityType>(
  entityType: Type,
  value: unknown,
): Entities[Type] {
  return parseWithSchema(ENTITY_SCHEMAS[entityType], value, entityType);
}

/** Validates a record from a pull or a backup. Throws ValidationError. */
export function parseRecord(value: unknown): EntityRecord {
  const envelope = parseWithSchema(envelopeSchema, value, 'record');
  const data = parseEntity(envelope.entityType, envelope.data);
  if (data.id !== envelope.id) {
    throw new ValidationError('invalidRecord', `data.id ${data.id} must equal id ${envelope.id}`);
  }
  return { ...envelope, data } as EntityRecord;
}
