import type { z } from 'zod';

/** A failure that the API answers with `statusCode` and `{ error: { code, message } }`. */
export class HttpError extends Error {
  readonly statusCode: number;
  readonly code: string;
  readonly headers: Record<string, string>;

  constructor(
    statusCode: number,
    code: string,
    message: string,
    headers: Record<string, string> = {},
  ) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
    this.headers = headers;
  }
}

/** Validates a request body or query. Throws a 400 HttpError that names the field. */
export function parseRequest<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw new HttpError(400, 'invalidRequest', `${['request', ...path].join('.')}: ${message}`);
  }
  return result.data;
}
