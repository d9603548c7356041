import * as indexedDb from 'idb-keyval';
import type { FileSystem, KeyValueStorage } from '../../adapters/types';
import { createFakeFileSystem } from '../fakes/fakeFileSystem';
import { enforcePhoneLimits } from '../fakes/fakeStorage';

export function createBrowserStorage(databaseName: string): KeyValueStorage {
  const store = indexedDb.createStore(databaseName, 'values');
  return enforcePhoneLimits({
    getAllKeys: () => indexedDb.keys<string>(store),
    async getMany(keys) {
      const values = await indexedDb.getMany<string | undefined>(keys, store);
      return Object.fromEntries(keys.map((key, index) => [key, values[index] ?? null]));
    },
    setMany: entries => indexedDb.setMany(Object.entries(entries), store),
    removeMany: keys => indexedDb.delMany(keys, store),
  });
}

/** Documents survive a reload, and the cache does not. */
export async function createBrowserFileSystem(): Promise<FileSystem> {
  const store = indexedDb.createStore('files', 'values');
  return createFakeFileSystem(
    new Map(await indexedDb.entries<string, string>(store)),
    async (path, byteString) => {
      if (path.startsWith('/documents/')) {
        await (byteString === undefined
          ? indexedDb.del(path, store)
          : indexedDb.set(path, byteString, store));
      }
    },
  );
}
