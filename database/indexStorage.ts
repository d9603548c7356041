// The index is a cache of the records: loadIndex reads it, and rebuildIndex recreates it.
import type { KeyValueStorage } from '../adapters/types';
import { RECORDS_PER_BATCH } from '../constants/batching';
import { splitIntoBatches } from '../domain/collections';
import { tryParseJson } from '../domain/json';
import { ENTITY_TYPES, type EntityType } from '../domain/records/envelope';
import { Dataset, manifestSchema } from './dataset';
import { createIndexEntry, EntityIndex } from './entityIndex';
import { readValues, writeAtomically } from './storageAccess';
import { getIndexPageKey, getManifestKey } from './storageKeys';
import type { IndexEntry } from './types';

const PAGES_PER_WRITE = 16;

function getPageKeys(datasetId: number, entityType: EntityType, pageCount: number): string[] {
  return Array.from({ length: pageCount }, (_, pageIndex) =>
    getIndexPageKey(datasetId, entityType, pageIndex),
  );
}

/** Returns null when the index is missing, unreadable or of another summary version. */
export async function loadIndex(
  storage: KeyValueStorage,
  datasetId: number,
): Promise<Dataset | null> {
  const [manifestJson] = await readValues(storage, [getManifestKey(datasetId)]);
  const manifest = manifestSchema.safeParse(tryParseJson(manifestJson)).data;
  if (!manifest) {
    return null;
  }
  const dataset = new Dataset(storage, datasetId);
  manifest.unreadableKeys.forEach(key => dataset.unreadableKeys.add(key));
  for (const entityType of ENTITY_TYPES) {
    const pageKeys = getPageKeys(datasetId, entityType, manifest.pageCounts[entityType]);
    const pages = (await readValues(storage, pageKeys)).map(tryParseJson);
    if (!pages.every(Array.isArray)) {
      return null;
    }
    dataset.indexes[entityType] = new EntityIndex(([] as IndexEntry[]).concat(...pages));
  }
  return dataset;
}

/** The manifest is removed first and written last, so an interrupted save is never loaded. */
export async function saveIndex(storage: KeyValueStorage, dataset: Dataset): Promise<void> {
  await storage.removeMany([getManifestKey(dataset.id)]);
  for (const entityType of ENTITY_TYPES) {
    const index = dataset.indexes[entityType];
    const pageKeys = getPageKeys(dataset.id, entityType, index.pageCount);
    for (const batch of splitIntoBatches([...pageKeys.entries()], PAGES_PER_WRITE)) {
      const entries = batch.map(([pageIndex, key]) => [
        key,
        JSON.stringify(index.getPage(pageIndex)),
      ]);
      await writeAtomically(storage, Object.fromEntries(entries));
    }
  }
  await writeAtomically(storage, { [getManifestKey(dataset.id)]: dataset.serializeManifest() });
}

/** Every record of a rebuilt index is pending. An unreadable record is left as it is. */
export async function rebuildIndex(storage: KeyValueStorage, datasetId: number): Promise<Dataset> {
  const dataset = new Dataset(storage, datasetId);
  const allKeys = await storage.getAllKeys();
  for (const entityType of ENTITY_TYPES) {
    const keyPrefix = dataset.getStorageKey(entityType, '');
    const ids = allKeys
      .filter(key => key.startsWith(keyPrefix))
      .map(key => key.slice(keyPrefix.length));
    for (const idBatch of splitIntoBatches(ids, RECORDS_PER_BATCH)) {
      const records = await dataset.readRecords(entityType, idBatch);
      records.forEach(record => dataset.indexes[entityType].setEntry(createIndexEntry(record)));
    }
  }
  await saveIndex(storage, dataset);
  return dataset;
}
