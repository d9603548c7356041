export type ErrorParams = Record<string, string | number>;

/**
 * An expected failure. `message` is for developers; `code` and `params` select and fill the text
 * that users see (i18n/errorMessages.ts).
 */
export class AppError<Code extends string = string> extends Error {
  readonly code: Code;
  readonly params: ErrorParams;

  constructor(code: Code, message: string, params: ErrorParams = {}) {
    super(message);
    this.code = code;
    this.params = params;
  }
}

export type ValidationErrorCode =
  | 'invalidRecord'
  | 'recordTooLarge'
  | 'numberOutOfRange'
  | 'totalTooLarge'
  | 'tooManyLines'
  | 'quoteTooLarge'
  | 'quoteReadOnly'
  | 'quoteEmpty'
  | 'quoteChanged'
  | 'quoteNotAccepted'
  | 'quoteNotDraft'
  | 'quoteHasSeveralTiers'
  | 'signatureEmpty'
  | 'invoiceVoid'
  | 'totalBelowPayments'
  | 'amountNotPositive'
  | 'amountExceedsBalance';

/** An input or operation that breaks a product rule. */
export class ValidationError extends AppError<ValidationErrorCode> {}
