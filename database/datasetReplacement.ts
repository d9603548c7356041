import type { KeyValueStorage } from '../adapters/types';
import { type EntityRecord, serializeRecord } from '../domain/records/entityRecord';
import { Dataset } from './dataset';
import { createIndexEntry } from './entityIndex';
import { saveIndex } from './indexStorage';
import { removeKeys, writeInBatches } from './storageAccess';
import { DATASET_KEY_PREFIX, getDatasetPrefix } from './storageKeys';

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
  await fillDataset(records => {
    records.forEach(record =>
      dataset.indexes[record.entityType].setEntry(createIndexEntry(record)),
    );
    return writeInBatches(
      storage,
      records.map(record => [
        dataset.getStorageKey(record.entityType, record.id),
        serializeRecord(record),
      ]),
    );
  });
  await saveIndex(storage, dataset);
  return dataset;
}
