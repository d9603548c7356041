import type { KeyValueStorage } from '../adapters/types';
import { splitIntoBatches } from '../domain/collections';
import { StorageError } from '../domain/errors';

/** Each key binds one SQL variable, and old Android versions allow 999. */
const MAX_KEYS_PER_CALL = 500;

/** Returns the values in the order of `keys`. */
export async function readValues(
  storage: KeyValueStorage,
  keys: string[],
): Promise<(string | null)[]> {
  const values: (string | null)[] = [];
  for (const batch of splitIntoBatches(keys, MAX_KEYS_PER_CALL)) {
    const valuesByKey = await storage.getMany(batch);
    values.push(...batch.map(key => valuesByKey[key] ?? null));
  }
  return values;
}

export async function writeAtomically(
  storage: KeyValueStorage,
  entries: Record<string, string>,
): Promise<void> {
  try {
    await storage.setMany(entries);
  } catch (error) {
    throw new StorageError(
      'writeFailed',
      `setMany of ${Object.keys(entries).length} keys failed: ${error}`,
    );
  }
}

export async function removeKeys(storage: KeyValueStorage, keys: string[]): Promise<void> {
  for (const batch of splitIntoBatches(keys, MAX_KEYS_PER_CALL)) {
    await storage.removeMany(batch);
  }
}
