import { RECORDS_PER_BATCH } from '../constants/batching';
import { splitIntoBatches } from '../domain/collections';
import type { Entities, EntityRecord } from '../domain/records/entityRecord';
import { ENTITY_TYPES, type EntityType } from '../domain/records/envelope';
import { createServices } from '../services/createServices';
import { attachImageBytes } from '../services/images';
import { createStore } from '../store/createStore';
import { startApp } from '../store/thunks/startupThunks';
import { buildRateInputs } from './builders';
import { createTestAdapters } from './testAdapters';

/** Starts the app without its UI. Passing the same adapters again is a restart. */
export async function startDevice(adapters = createTestAdapters()) {
  const services = createServices(adapters);
  const { dispatch, getState } = createStore(services);
  await dispatch(startApp());
  return { ...services, adapters, dispatch, getState };
}

export type TestDevice = Awaited<ReturnType<typeof startDevice>>;

export type EntityLists = { [Type in EntityType]?: Entities[Type][] };

export async function saveEntities({ database }: TestDevice, entityLists: EntityLists) {
  for (const entityType of ENTITY_TYPES) {
    for (const batch of splitIntoBatches<Entities[EntityType]>(
      entityLists[entityType] ?? [],
      RECORDS_PER_BATCH,
    )) {
      await database.runTransaction(async transaction => {
        for (const entity of batch) {
          await transaction.saveEntity(entityType, entity);
        }
      });
    }
  }
}

/** A device that has finished the Rate Wizard at $78.13 an hour and 50% markup. */
export async function startShop(entityLists: EntityLists = {}, adapters = createTestAdapters()) {
  const device = await startDevice(adapters);
  await saveEntities(device, { rateInputs: [buildRateInputs()], ...entityLists });
  return device;
}

export async function readRecord<Type extends EntityType>(
  { database }: TestDevice,
  entityType: Type,
  id: string,
) {
  const [record] = await database.readSnapshot(reader => reader.readRecords(entityType, [id]));
  return record;
}

export async function readEntity<Type extends EntityType>(
  device: TestDevice,
  entityType: Type,
  id: string,
) {
  return (await readRecord(device, entityType, id)).data as Entities[Type];
}

/** Every record and tombstone in key order, with image bytes. */
export function readAllRecords({ database, adapters }: TestDevice) {
  return database.readSnapshot(async reader => {
    const records: EntityRecord[] = [];
    for (const entityType of ENTITY_TYPES) {
      const ids = reader.getIndexEntries(entityType).map(entry => entry.summary.id);
      records.push(...(await reader.readRecords(entityType, ids.sort())));
    }
    return attachImageBytes(adapters.fileSystem, records);
  });
}

export function findStorageKey({ adapters }: TestDevice, keyPart: string) {
  return [...adapters.storage.values.keys()].find(key => key.includes(keyPart))!;
}
