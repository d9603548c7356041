import type { KeyValueStorage } from '../adapters/types';
import { FileError } from '../domain/errors';
import { type EntityRecord, serializeRecord } from '../domain/records/entityRecord';
import { Dataset } from './dataset';
import { createIndexEntry } from './entityIndex';
import { saveIndex } from './indexStorage';
import { removeKeys, writeAtomically } from './storageAccess';
import { DATASET_KEY_PREFIX, getDatasetPrefix } from './storageKeys';

/** Takes at most RECORDS_PER_BATCH records a call. */
export type RecordWriter = (records: EntityRecord[]) => Promise<void>;

/** Removes what a finished or an interrupted restore left behind. */
export async function removeOtherDatasets(
  storage: KeyValueStorage,
  currentDatasetId: number,
): Promise<void> {
  const currentPrefix = getDatasetPrefix(currentDatasetId);
  const keys = await storage.getAllKeys();
  await removeKeys(
    storage,
    keys.filter(key => key.startsWith(DATASET_KEY_PREFIX) && !key.startsWith(currentPrefix)),
  );
}

/** Writes a complete dataset beside the current one, which stays untouched. */
export async function writeNextDataset(
  storage: KeyValueStorage,
  currentDatasetId: number,
  fillDataset: (writeRecords: RecordWriter) => Promise<void>,
): Promise<Dataset> {
  await removeOtherDatasets(storage, currentDatasetId);
  const dataset = new Dataset(storage, currentDatasetId + 1);
  await fillDataset(async records => {
    const storageEntries: Record<string, string> = {};
    for (const record of records) {
      const { entityType, id } = record;
      if (dataset.hasRecord(entityType, id)) {
        throw new FileError('backupDamaged', `${entityType} ${id} appears twice`);
      }
      dataset.indexes[entityType].setEntry(createIndexEntry(record));
      storageEntries[dataset.getStorageKey(entityType, id)] = serializeRecord(record);
    }
    await writeAtomically(storage, storageEntries);
  });
  await saveIndex(storage, dataset);
  return dataset;
}
