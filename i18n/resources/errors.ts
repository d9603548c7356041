import type {
  ApiErrorCode,
  FileErrorCode,
  StorageErrorCode,
  ValidationErrorCode,
} from '../../domain/errors';

type ErrorCode =
  | ValidationErrorCode
  | FileErrorCode
  | StorageErrorCode
  | ApiErrorCode
  | 'readOnly'
  | 'phoneUnavailable'
  | 'unexpected';

/** Each message says what happened and what to do next. */
export const errorResources = {
  unexpected: 'That did not work. Your saved work is safe. Please try again.',
  readOnly: 'Not saved. Pick a plan to make changes.',
  phoneUnavailable: 'This device cannot make calls or send texts.',

  invalidRecord: 'Not saved. One of the values is too large or not valid. Check it and try again.',
  recordTooLarge: 'Not saved. This is over the {{max}} MB limit. Shorten the longest text.',
  numberOutOfRange: 'Enter a number from {{min}} to {{max}}.',
  totalTooLarge: 'A total cannot be more than {{max}}. Check the prices and quantities.',
  tooManyLines: 'An option can have at most {{max}} lines.',
  quoteTooLarge: 'This quote would be over the {{max}} KB limit. Shorten the longest descriptions.',
  quoteReadOnly: 'This quote is already accepted. Duplicate it to make changes.',
  quoteEmpty: 'Add a repair to at least one option first.',
  quoteChanged: 'This quote was just changed on another device. Look over the options again.',
  quoteNotAccepted: 'The customer has to accept this quote before it can be invoiced.',
  quoteNotDraft: 'Only a draft can be deleted.',
  quoteHasSeveralTiers: 'This quote has more than one option. Present it so the customer can pick.',
  signatureEmpty: 'Please sign before tapping Accept.',
  invoiceVoid: 'This invoice is void, so it cannot be changed.',
  totalBelowPayments: 'That would make the total less than what has already been paid.',
  amountNotPositive: 'Enter an amount above $0.',
  amountExceedsBalance: 'Amount is more than what is owed.',

  writeFailed: 'Not saved. Your device may be out of space. Free some up and try again.',
  recordNotFound: 'This was deleted, or has not reached this device yet.',
  recordUnreadable: 'This item is damaged and cannot be read. A backup can bring it back.',
  storageTooNew: 'It was saved by a newer version of Ratewright. Update the app to open it.',

  fileTooLarge: 'This file is over the {{max}} MB limit.',
  fileNotUtf8:
    'This file is not UTF-8 text. Open it, choose Save As, and pick UTF-8 (in Excel, “CSV UTF-8”).',
  csvIsWorkbook: 'This is a spreadsheet file. Open it, save it as CSV, and choose that file.',
  csvEmpty: 'This file has no columns to read. It needs a repair name and a price, hours or cost.',
  csvTooManyRows: 'This file has more than {{max}} rows. Split it into smaller files.',
  csvUnmatchedQuote:
    'Row {{rowNumber}} has a quotation mark (") without its match. Fix it and choose the file again.',
  csvDuplicateHeader: 'Two columns are named “{{header}}”. Pick the one to use.',
  csvUnknownHeaders:
    'Tell us which column is which. We need the name, and a price, hours or parts cost.',
  importInterrupted:
    '{{savedCount}} of {{totalCount}} rows were saved before saving failed. Import again to finish.',
  notABackup: 'This is not a Ratewright backup file. Nothing was changed.',
  backupTruncated: 'This backup file is cut short. Download or copy it again. Nothing was changed.',
  backupDamaged: 'This backup file is damaged. Try another one. Nothing was changed.',
  backupTooNew: 'This backup is from a newer version of Ratewright. Update the app and try again.',
  backupTooLarge: 'Your work is over the {{max}} MB backup limit. Sign in to keep a safe copy.',
  logoDenied: 'Allow photo access in your device’s Settings to add a logo. PDFs work without one.',
  logoUnreadable: 'That picture could not be read. Try a JPEG or PNG.',
  logoTooLarge: 'That picture is over the {{max}} KB limit. Try a smaller one.',
  pdfFailed: 'The PDF could not be made. Please try again.',

  unauthorized: 'Sync has stopped. Sign in again to continue.',
  invalidCode: 'That code is wrong or has expired. Check it, or send a new one.',
  rateLimited: 'Too many codes were sent. Try again in {{minutes}} min.',
  mailUnavailable: 'We could not send the email. Try again in a few minutes.',
  serverUnreachable: 'Could not connect. Check your signal and try again.',
  serverFailed: 'Our server had a problem. Your work is safe on this device. Try again later.',
} satisfies Record<ErrorCode, string>;
