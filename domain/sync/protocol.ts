// The wire types of the HTTP API, shared by the app, the server and the in-memory fake.
import { z } from 'zod';
import { timestampSchema } from '../entities/fields';
import { BYTES_PER_KB, BYTES_PER_MB } from '../limits';

/** The bounds of one push request and of one pull page. */
export const MAX_BATCH_RECORDS = 200;
export const MAX_BODY_BYTES = 4 * BYTES_PER_MB;
/** Leaves room in the body for the JSON around the records. */
export const MAX_BATCH_BYTES = MAX_BODY_BYTES - BYTES_PER_KB;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const MAX_CODE_ATTEMPTS = 5;

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const codeRequestSchema = z.object({ email: emailSchema });
export const verifyRequestSchema = z.object({ email: emailSchema, code: z.string().trim() });
export const pushRequestSchema = z.object({ records: z.array(z.unknown()) });
export const pullQuerySchema = z.object({
  since: z.iso
    .datetime({ offset: true })
    .transform(text => new Date(Math.max(Date.parse(text), 0)).toISOString())
    .pipe(timestampSchema)
    .optional(),
});

export const verifyResponseSchema = z.object({
  token: z.string().min(1),
  userId: z.string().min(1),
  isNewUser: z.boolean(),
});
export type VerifyResponse = z.infer<typeof verifyResponseSchema>;

export const pushResponseSchema = z.object({
  acknowledgedWriteIds: z.array(z.string()),
  rejectedWrites: z.array(z.object({ writeId: z.string().nullable(), code: z.string() })),
});
export type PushResponse = z.infer<typeof pushResponseSchema>;

/** Records are validated one by one, so that an invalid one blocks no other. */
export const pullResponseSchema = z.object({
  records: z.array(z.unknown()),
  nextSince: timestampSchema,
  hasMore: z.boolean(),
});
export type PullResponse = z.infer<typeof pullResponseSchema>;

export const errorResponseSchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});
