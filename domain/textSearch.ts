const NON_ASCII_PATTERN = /[\u0080-\uFFFF]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036F]/g;

/** Lower-cases `text`, removes accents and straightens the quotation marks that iOS types. */
export function normalizeSearchText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (!NON_ASCII_PATTERN.test(lowerCaseText)) {
    return lowerCaseText;
  }
  return lowerCaseText
    .normalize('NFD')
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"');
}

export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

/** Items in display order, and the normalized text of each at the same index. */
export interface SearchIndex<Item> {
  items: readonly Item[];
  texts: readonly string[];
}

export function buildSearchIndex<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): SearchIndex<Item> {
  return { items, texts: items.map(item => normalizeSearchText(getText(item))) };
}

/** Returns the items whose text contains every word of `query`, in any order. */
export function searchItems<Item>({ items, texts }: SearchIndex<Item>, query: string): Item[] {
  const terms = splitSearchTerms(query);
  return items.filter((_item, index) => terms.every(term => texts[index].includes(term)));
}
