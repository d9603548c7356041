import { z } from 'zod';
import type { KeyValueStorage } from '../adapters/types';
import { type DeviceState, INITIAL_DEVICE_STATE } from '../domain/deviceState';
import { StorageError } from '../domain/errors';
import { tryParseJson } from '../domain/json';
import { SCHEMA_VERSION } from '../domain/records/entityRecord';
import { resetSyncProgress } from '../domain/sync/syncState';
import type { Dataset } from './dataset';
import { loadIndex, rebuildIndex } from './indexStorage';
import { readValues, writeAtomically } from './storageAccess';
import { DEVICE_STATE_KEY, POINTER_KEY } from './storageKeys';

const FIRST_DATASET_ID = 1;

const pointerSchema = z.object({ schemaVersion: z.int(), datasetId: z.int() });

export interface StorageContents {
  dataset: Dataset;
  deviceState: DeviceState;
}

/** Makes `dataset` the current one and stores `deviceState`, in one atomic write. */
export function saveRootKeys(
  storage: KeyValueStorage,
  { dataset, deviceState }: StorageContents,
): Promise<void> {
  return writeAtomically(storage, {
    [POINTER_KEY]: JSON.stringify({ schemaVersion: SCHEMA_VERSION, datasetId: dataset.id }),
    [DEVICE_STATE_KEY]: JSON.stringify(deviceState),
  });
}

function parseDatasetId(pointerJson: string | null): number {
  if (pointerJson === null) {
    return FIRST_DATASET_ID;
  }
  const { schemaVersion, datasetId } = pointerSchema.parse(JSON.parse(pointerJson));
  if (schemaVersion > SCHEMA_VERSION) {
    throw new StorageError(
      'storageTooNew',
      `schemaVersion must be at most ${SCHEMA_VERSION}, received ${schemaVersion}`,
    );
  }
  return datasetId;
}

export async function openStorage(storage: KeyValueStorage): Promise<StorageContents> {
  const [pointerJson, deviceStateJson] = await readValues(storage, [POINTER_KEY, DEVICE_STATE_KEY]);
  const datasetId = parseDatasetId(pointerJson);
  const storedDeviceState = tryParseJson(deviceStateJson) as DeviceState | undefined;
  const deviceState = { ...INITIAL_DEVICE_STATE, ...storedDeviceState };

  // The index's sync marks mean nothing without the sync generation in the device state.
  const dataset = storedDeviceState && (await loadIndex(storage, datasetId));
  if (dataset) {
    return { dataset, deviceState };
  }
  const contents = {
    dataset: await rebuildIndex(storage, datasetId),
    deviceState: { ...deviceState, sync: resetSyncProgress(deviceState.sync) },
  };
  await saveRootKeys(storage, contents);
  return contents;
}
