import { parseDecimal } from '../money';

/** `unknown` when no cell of a semicolon file shows which mark it uses, or cells disagree. */
export type DecimalMark = '.' | ',' | 'unknown';

export interface NumberFormat {
  decimalMark: DecimalMark;
  /** False in a comma-separated file, where `22,50` is as likely to be a typing error. */
  allowsDecimalComma: boolean;
}

/** `1,250` or `1.250`: one separator that could mark either thousands or decimals. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

export const NUMBER_FIELDS = ['hours', 'minutes', 'partsCost', 'price'] as const;
export type NumberField = (typeof NUMBER_FIELDS)[number];

const CURRENCY_PATTERN = /^(?:usd|us\$|\$)|(?:usd|\$)$/gi;
/** Each field accepts only its own unit, so `45 min` is never read as 45 hours. */
const UNIT_PATTERNS: Record<NumberField, RegExp> = {
  hours: /(?:hours?|hrs?|h)$/i,
  minutes: /(?:minutes?|mins?)$/i,
  partsCost: CURRENCY_PATTERN,
  price: CURRENCY_PATTERN,
};

export function removeUnit(cell: string, field: NumberField): string {
  const text = cell.replace(UNIT_PATTERNS[field], '').trim();
  // Excel's accounting format prints zero as `$ -`.
  return text === '-' && cell.startsWith('$') ? '0' : text;
}

/** Returns the decimal mark that this number alone proves. */
function detectDecimalMark(text: string): '.' | ',' | undefined {
  const lastSeparatorIndex = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  if (lastSeparatorIndex === -1 || AMBIGUOUS_PATTERN.test(text) || /[^\d.,\s]/.test(text)) {
    return undefined;
  }
  const isLastPoint = text[lastSeparatorIndex] === '.';
  // A separator that repeats marks thousands, as in 1,250,000.
  const isRepeated = text.indexOf(text[lastSeparatorIndex]) !== lastSeparatorIndex;
  return isLastPoint === isRepeated ? ',' : '.';
}

export function detectNumberFormat(
  delimiter: string,
  getNumberTexts: () => string[],
): NumberFormat {
  if (delimiter === ',') {
    return { decimalMark: '.', allowsDecimalComma: false };
  }
  const marks = new Set(getNumberTexts().map(detectDecimalMark));
  if (marks.has(',')) {
    return { decimalMark: marks.has('.') ? 'unknown' : ',', allowsDecimalComma: true };
  }
  return {
    decimalMark: marks.has('.') || delimiter === '\t' ? '.' : 'unknown',
    allowsDecimalComma: true,
  };
}

export function parseCsvNumber(
  text: string,
  format: NumberFormat,
): number | 'ambiguous' | 'invalid' {
  if (format.decimalMark === 'unknown' && AMBIGUOUS_PATTERN.test(text)) {
    return 'ambiguous';
  }
  const hasDecimalComma = (detectDecimalMark(text) ?? format.decimalMark) === ',';
  const pointText = hasDecimalComma
    ? text.replace(/[.,]/g, mark => (mark === ',' ? '.' : ','))
    : text;
  const value = parseDecimal(pointText, Infinity);
  if (value === null) {
    return 'invalid';
  }
  return hasDecimalComma && !format.allowsDecimalComma ? 'ambiguous' : value;
}
