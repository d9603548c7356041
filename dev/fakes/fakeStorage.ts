import type { KeyValueStorage, SecureStorage } from '../../adapters/types';
import { BYTES_PER_MB } from '../../domain/limits';
import { exceedsUtf8Size } from '../../domain/textEncoding';

const MAX_KEYS_PER_CALL = 500;
const MAX_VALUE_BYTES = 2 * BYTES_PER_MB;

function assertKeyCount(keys: string[]): void {
  if (keys.length > MAX_KEYS_PER_CALL) {
    throw new Error(`A call must have at most ${MAX_KEYS_PER_CALL} keys, received ${keys.length}`);
  }
}

/** Makes `storage` fail where a phone's would. */
export function enforcePhoneLimits(storage: KeyValueStorage): KeyValueStorage {
  return {
    getAllKeys: () => storage.getAllKeys(),
    async getMany(keys) {
      assertKeyCount(keys);
      return storage.getMany(keys);
    },
    async setMany(entries) {
      assertKeyCount(Object.keys(entries));
      const oversizedKey = Object.keys(entries).find(key =>
        exceedsUtf8Size(entries[key], MAX_VALUE_BYTES),
      );
      if (oversizedKey) {
        throw new Error(`The value of ${oversizedKey} must be at most ${MAX_VALUE_BYTES} bytes`);
      }
      await storage.setMany(entries);
    },
    async removeMany(keys) {
      assertKeyCount(keys);
      await storage.removeMany(keys);
    },
  };
}

export interface FakeStorage extends KeyValueStorage {
  values: Map<string, string>;
}

export function createFakeStorage(values: Map<string, string> = new Map()): FakeStorage {
  const storage = enforcePhoneLimits({
    getAllKeys: async () => [...values.keys()].sort(),
    getMany: async keys => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    async setMany(entries) {
      // As on a phone, a write is not visible until after the call returns.
      await Promise.resolve();
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    removeMany: async keys => keys.forEach(key => values.delete(key)),
  });
  return { ...storage, values };
}

export function createFakeSecureStorage(
  storage: KeyValueStorage = createFakeStorage(),
): SecureStorage {
  return {
    getItem: async key => (await storage.getMany([key]))[key],
    setItem: (key, value) => storage.setMany({ [key]: value }),
    removeItem: key => storage.removeMany([key]),
  };
}
