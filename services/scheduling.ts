import { splitIntoBatches } from '../domain/collections';

const ITEMS_PER_TIME_SLICE = 500;

/** Lets pending touches and renders run in the middle of a long computation. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Like `items.map`, but yields to the event loop between batches. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of splitIntoBatches(items, ITEMS_PER_TIME_SLICE)) {
    await yieldToEventLoop();
    results.push(...batch.map(mapItem));
  }
  return results;
}

/** Rejects when `promise` has not settled within `timeoutMs`. */
export function applyTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`Timed out after ${timeoutMs} ms`)), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
