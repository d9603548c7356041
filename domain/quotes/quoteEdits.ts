import type { DocumentLine, TierName } from '../entities/documentParts';
import { isQuoteAccepted, type Quote, type QuoteTier } from '../entities/quote';
import { ValidationError } from '../errors';
import { BYTES_PER_KB, MAX_LINES_PER_TIER, MAX_QUOTE_BYTES, QUANTITY_RANGE } from '../limits';
import { exceedsUtf8Size } from '../textEncoding';
import { assertTotalsWithinLimit } from '../totals';
import { priceOfferedTiers } from './tierPricing';

export function assertQuoteEditable(quote: Quote): void {
  if (isQuoteAccepted(quote)) {
    throw new ValidationError('quoteReadOnly', `quote ${quote.id} is accepted and read-only`);
  }
}

export function assertQuoteWithinLimits(quote: Quote): void {
  for (const tier of priceOfferedTiers(quote)) {
    const lineCount = quote.tiers[tier.tierName].lines.length;
    if (lineCount > MAX_LINES_PER_TIER) {
      const message = `a tier must have at most ${MAX_LINES_PER_TIER} lines, received ${lineCount}`;
      throw new ValidationError('tooManyLines', message, { max: MAX_LINES_PER_TIER });
    }
    assertTotalsWithinLimit(tier);
  }
  if (exceedsUtf8Size(JSON.stringify(quote), MAX_QUOTE_BYTES)) {
    const message = `quote ${quote.id} must be at most ${MAX_QUOTE_BYTES} bytes`;
    throw new ValidationError('quoteTooLarge', message, { max: MAX_QUOTE_BYTES / BYTES_PER_KB });
  }
}

export function updateTier(quote: Quote, tierName: TierName, changes: Partial<QuoteTier>): Quote {
  return {
    ...quote,
    tiers: { ...quote.tiers, [tierName]: { ...quote.tiers[tierName], ...changes } },
  };
}

/** Skips a line whose id is already in the tier, so that a repeated save adds it once. */
export function addLines(quote: Quote, tierName: TierName, newLines: DocumentLine[]): Quote {
  const { lines } = quote.tiers[tierName];
  const missingLines = newLines.filter(newLine => !lines.some(line => line.id === newLine.id));
  return updateTier(quote, tierName, { lines: [...lines, ...missingLines] });
}

export function updateLine(
  quote: Quote,
  tierName: TierName,
  lineId: string,
  getChanges: (line: DocumentLine) => Partial<DocumentLine>,
): Quote {
  const lines = quote.tiers[tierName].lines.map(line =>
    line.id === lineId ? { ...line, ...getChanges(line) } : line,
  );
  return updateTier(quote, tierName, { lines });
}

/** Leaves the quantity unchanged when the step would take it outside QUANTITY_RANGE. */
export function stepLineQuantity(
  quote: Quote,
  tierName: TierName,
  lineId: string,
  step: 1 | -1,
): Quote {
  return updateLine(quote, tierName, lineId, line => {
    const qty = Number((line.qty + step).toFixed(QUANTITY_RANGE.decimalPlaces));
    return qty >= QUANTITY_RANGE.min && qty <= QUANTITY_RANGE.max ? { qty } : {};
  });
}

export function removeLine(quote: Quote, tierName: TierName, lineId: string): Quote {
  return updateTier(quote, tierName, {
    lines: quote.tiers[tierName].lines.filter(line => line.id !== lineId),
  });
}

/** Line ids are unique within a tier only, so the copies keep theirs. */
export function copyTierLines(
  quote: Quote,
  sourceTierName: TierName,
  targetTierName: TierName,
): Quote {
  return addLines(quote, targetTierName, quote.tiers[sourceTierName].lines);
}
