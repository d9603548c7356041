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

export type FileErrorCode =
  | 'fileTooLarge'
  | 'fileNotUtf8'
  | 'csvIsWorkbook'
  | 'csvEmpty'
  | 'csvTooManyRows'
  | 'csvUnmatchedQuote'
  | 'csvDuplicateHeader'
  | 'csvUnknownHeaders'
  | 'importInterrupted'
  | 'notABackup'
  | 'backupTruncated'
  | 'backupDamaged'
  | 'backupTooNew'
  | 'backupTooLarge'
  | 'logoDenied'
  | 'logoUnreadable'
  | 'logoTooLarge'
  | 'pdfFailed';

/** A file that cannot be read or written as a whole. */
export class FileError extends AppError<FileErrorCode> {}

export type StorageErrorCode =
  'writeFailed' | 'recordNotFound' | 'recordUnreadable' | 'storageTooNew';

/** A failure of device storage. */
export class StorageError extends AppError<StorageErrorCode> {}

/** The server's error codes that the app explains to users. */
export const SERVER_ERROR_CODES = [
  'unauthorized',
  'invalidCode',
  'rateLimited',
  'mailUnavailable',
] as const;
export type ApiErrorCode =
  (typeof SERVER_ERROR_CODES)[number] | 'serverUnreachable' | 'serverFailed';

/** A failed request to the server. */
export class ApiError extends AppError<ApiErrorCode> {}
