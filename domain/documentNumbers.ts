const NUMBER_PREFIXES = { quote: 'Q-', invoice: 'I-' } as const;
const MIN_DIGIT_COUNT = 4;
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** `existingNumbers` must include deleted and void documents, so that no number is reused. */
export function getNextDocumentNumber(
  documentType: keyof typeof NUMBER_PREFIXES,
  existingNumbers: readonly string[],
): string {
  const prefix = NUMBER_PREFIXES[documentType];
  // parseInt stops at a clash suffix such as `-B`.
  const highestSequence = existingNumbers.reduce(
    (highest, number) => Math.max(highest, parseInt(number.slice(prefix.length), 10)),
    0,
  );
  return prefix + String(highestSequence + 1).padStart(MIN_DIGIT_COUNT, '0');
}

/** `Q-0004-B` → `Q-0004`. */
export function getBaseNumber(number: string): string {
  return number.replace(/-[A-Z]+$/, '');
}

/** 1 → `A`, 26 → `Z`, 27 → `AA`. */
function formatLetterSequence(ordinal: number): string {
  if (ordinal === 0) {
    return '';
  }
  return (
    formatLetterSequence(Math.floor((ordinal - 1) / LETTERS.length)) +
    LETTERS[(ordinal - 1) % LETTERS.length]
  );
}

/** Returns `number` when it is free, else its base with the first free suffix from `-B`. */
export function findFreeDocumentNumber(
  number: string,
  assignedNumbers: ReadonlySet<string>,
): string {
  let candidate = number;
  for (let ordinal = 2; assignedNumbers.has(candidate); ordinal += 1) {
    candidate = `${getBaseNumber(number)}-${formatLetterSequence(ordinal)}`;
  }
  return candidate;
}
