import { z } from 'zod';
import { acceptanceSchema, documentNumberSchema } from '../entities/documentParts';
import { timestampSchema } from '../entities/fields';
import { type EntityType, envelopeSchema, type RecordEnvelope } from '../records/envelope';
import { exceedsUtf8Size } from '../textEncoding';
import { HttpError, parseRequest } from './httpError';
import {
  MAX_BATCH_BYTES,
  MAX_BATCH_RECORDS,
  pushRequestSchema,
  type PushResponse,
} from './protocol';

export interface PushedRecord extends RecordEnvelope {
  dataJson: string;
  /** `data.number` of a quote or an invoice. */
  number?: string;
}

// The server reads only these fields, so a newer app can add others without a server release.
const DOCUMENT_FIELD_SCHEMAS: Partial<Record<EntityType, z.ZodType<{ number: string }>>> = {
  quote: z.object({
    number: documentNumberSchema,
    acceptMethod: acceptanceSchema.shape.acceptMethod.nullish(),
  }),
  invoice: z.object({ number: documentNumberSchema, voidedAt: timestampSchema.nullish() }),
};

const writeIdSchema = z.object({ writeId: z.string() });

function parsePushedRecord(value: unknown): PushedRecord | null {
  try {
    const record = envelopeSchema.parse(value);
    const number = DOCUMENT_FIELD_SCHEMAS[record.entityType]?.parse(record.data).number;
    return { ...record, number, dataJson: JSON.stringify(record.data) };
  } catch {
    // Either a schema failed, or `data` is nested too deeply for JSON.stringify.
    return null;
  }
}

/** Returns a push's valid records, and the response to send once they are merged. */
export function validatePush(body: unknown): { records: PushedRecord[]; response: PushResponse } {
  const values = parseRequest(pushRequestSchema, body).records;
  if (values.length > MAX_BATCH_RECORDS) {
    const message = `records must have at most ${MAX_BATCH_RECORDS} items, received ${values.length}`;
    throw new HttpError(413, 'tooManyRecords', message);
  }
  const records: PushedRecord[] = [];
  const rejectedWrites: PushResponse['rejectedWrites'] = [];
  for (const value of values) {
    const record = parsePushedRecord(value);
    if (!record) {
      rejectedWrites.push({
        writeId: writeIdSchema.safeParse(value).data?.writeId ?? null,
        code: 'invalidRecord',
      });
    } else if (exceedsUtf8Size(record.dataJson, MAX_BATCH_BYTES)) {
      rejectedWrites.push({ writeId: record.writeId, code: 'recordTooLarge' });
    } else {
      records.push(record);
    }
  }
  return {
    records,
    response: { acknowledgedWriteIds: records.map(record => record.writeId), rejectedWrites },
  };
}
