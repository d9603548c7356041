import type { EntityType } from '../domain/records/envelope';

/** Names the current dataset. A restore fills a new dataset, then rewrites this one key. */
export const POINTER_KEY = 'pointer';
export const DEVICE_STATE_KEY = 'device';
export const DATASET_KEY_PREFIX = 'data/';

export function getDatasetPrefix(datasetId: number): string {
  return `${DATASET_KEY_PREFIX}${datasetId}/`;
}

export function getManifestKey(datasetId: number): string {
  return `${getDatasetPrefix(datasetId)}manifest`;
}

export function getIndexPageKey(
  datasetId: number,
  entityType: EntityType,
  pageIndex: number,
): string {
  return `${getDatasetPrefix(datasetId)}index/${entityType}/${pageIndex}`;
}

export function getRecordStorageKey(datasetId: number, entityType: EntityType, id: string): string {
  return `${getDatasetPrefix(datasetId)}record/${entityType}/${id}`;
}

/** Holds the bytes of an unreadable record that a readable version replaced. Never deleted. */
export function getQuarantineKey(storageKey: string, writeId: string): string {
  return `quarantine/${storageKey}/${writeId}`;
}
