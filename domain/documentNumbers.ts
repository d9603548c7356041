const NUMBER_PREFIXES = { quote: 'Q-', invoice: 'I-' } as const;
const MIN_DIGIT_COUNT = 4;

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
