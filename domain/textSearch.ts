import type { Invoice } from './entities/invoice';
import type { Quote } from './entities/quote';

const NON_ASCII_PATTERN = /[\u0080-\uFFFF]/g;
const COMBINING_MARK_PATTERN = /[\u0300-\u036F]/g;

/** Starts with the quotation marks that iOS types, and caches each accented letter once seen. */
const plainCharacters = new Map([
  ['‘', "'"],
  ['’', "'"],
  ['“', '"'],
  ['”', '"'],
]);

function getPlainCharacter(character: string): string {
  let plainCharacter = plainCharacters.get(character);
  if (plainCharacter === undefined) {
    plainCharacter = character.normalize('NFD').replace(COMBINING_MARK_PATTERN, '');
    plainCharacters.set(character, plainCharacter);
  }
  return plainCharacter;
}

/** Lower-cases `text`, removes accents and straightens quotation marks. */
export function normalizeSearchText(text: string): string {
  return text.toLowerCase().replace(NON_ASCII_PATTERN, getPlainCharacter);
}

export function buildDocumentSearchText({
  number,
  customerSnapshot,
  jobDetails,
}: Quote | Invoice): string {
  return normalizeSearchText(
    [number, customerSnapshot?.name, customerSnapshot?.address, jobDetails?.address]
      .filter(Boolean)
      .join(' '),
  );
}

export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

/** Returns the items that contain every word of `query`. `getSearchText` returns normalized text. */
export function searchItems<Item>(
  items: readonly Item[],
  query: string,
  getSearchText: (item: Item) => string,
): readonly Item[] {
  return splitSearchTerms(query).reduce(
    (matches, term) => matches.filter(item => getSearchText(item).includes(term)),
    items,
  );
}
