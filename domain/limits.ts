/** Inclusive bounds and precision of a number. Entity schemas and form fields share them. */
export interface NumberRange {
  min: number;
  max: number;
  decimalPlaces: number;
}

export const MAX_AMOUNT_CENTS = 999_999_999;

export const BILLABLE_HOURS_RANGE: NumberRange = { min: 100, max: 4_000, decimalPlaces: 2 };
export const PROFIT_PCT_RANGE: NumberRange = { min: 0, max: 80, decimalPlaces: 3 };
export const MARKUP_PCT_RANGE: NumberRange = { min: 0, max: 1_000, decimalPlaces: 3 };
export const MEMBER_DISCOUNT_PCT_RANGE: NumberRange = { min: 0, max: 50, decimalPlaces: 3 };
export const DISCOUNT_PCT_RANGE: NumberRange = { min: 0, max: 100, decimalPlaces: 3 };
export const TAX_PCT_RANGE: NumberRange = { min: 0, max: 25, decimalPlaces: 3 };
export const QUANTITY_RANGE: NumberRange = { min: 0.01, max: 9_999, decimalPlaces: 2 };
export const LABOR_HOURS_RANGE: NumberRange = { min: 0, max: 999, decimalPlaces: 2 };
export const TECHNICIAN_COUNT_RANGE: NumberRange = { min: 1, max: 99, decimalPlaces: 0 };

export const MAX_NAME_LENGTH = 200;
export const MAX_ADDRESS_LENGTH = 500;
export const MAX_NOTES_LENGTH = 4_000;
export const MAX_TERMS_LENGTH = 8_000;

export const BYTES_PER_KB = 1024;
export const BYTES_PER_MB = 1024 * BYTES_PER_KB;

export const MAX_LINES_PER_TIER = 100;
export const MAX_QUOTE_BYTES = 500 * BYTES_PER_KB;
export const MAX_IMAGE_BYTES = 500 * BYTES_PER_KB;
/** Half of the largest value that Android's storage can read back. */
export const MAX_RECORD_BYTES = BYTES_PER_MB;

export const MAX_CSV_BYTES = 20 * BYTES_PER_MB;
export const MAX_CSV_ROWS = 20_000;
export const MAX_BACKUP_BYTES = 200 * BYTES_PER_MB;
