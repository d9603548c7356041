import type { DeviceState } from '../domain/deviceState';
import { StorageError, ValidationError } from '../domain/errors';
import { tryParseJson } from '../domain/json';
import {
  type Entities,
  type EntityRecord,
  parseEntity,
  serializeRecord,
} from '../domain/records/entityRecord';
import type { EntityType } from '../domain/records/envelope';
import { getNextTimestamp, getVersion } from '../domain/records/versionOrder';
import type { SyncState } from '../domain/sync/syncState';
import type { Dataset, DatasetReader } from './dataset';
import { createIndexEntry } from './entityIndex';
import { readValues, writeAtomically } from './storageAccess';
import { DEVICE_STATE_KEY, getQuarantineKey } from './storageKeys';
import type { DatabaseAdapters, RecordChange } from './types';

/** Collects reads and writes, then commits the writes with one atomic storage call. */
export class Transaction {
  deviceState: DeviceState;
  private readonly initialDeviceState: DeviceState;
  private readonly adapters: DatabaseAdapters;
  private readonly dataset: Dataset;
  // These three maps are keyed by storage key.
  private readonly loadedRecords = new Map<string, EntityRecord | undefined>();
  private readonly unreadableValues = new Map<string, string>();
  private readonly changes = new Map<string, RecordChange>();

  constructor(adapters: DatabaseAdapters, dataset: Dataset, deviceState: DeviceState) {
    this.adapters = adapters;
    this.dataset = dataset;
    this.deviceState = deviceState;
    this.initialDeviceState = deviceState;
  }

  /** The state before this transaction's own writes. */
  get committed(): DatasetReader {
    return this.dataset;
  }

  updateDeviceState(changes: Partial<DeviceState>): void {
    this.deviceState = { ...this.deviceState, ...changes };
  }

  updateSyncState(changes: Partial<SyncState>): void {
    this.updateDeviceState({ sync: { ...this.deviceState.sync, ...changes } });
  }

  /** Reads several records with one storage call, so that later reads of them need none. */
  async preloadRecords(references: { entityType: EntityType; id: string }[]): Promise<void> {
    const keys = references.map(({ entityType, id }) => this.dataset.getStorageKey(entityType, id));
    const values = await readValues(this.adapters.storage, keys);
    references.forEach(({ entityType, id }, index) => {
      const key = keys[index];
      if (this.loadedRecords.has(key)) {
        return;
      }
      const record = tryParseJson(values[index]) as EntityRecord | undefined;
      const isReadable = record?.data?.id === id && !this.dataset.unreadableKeys.has(key);
      this.loadedRecords.set(key, isReadable ? record : undefined);
      if (!isReadable && (values[index] !== null || this.dataset.hasRecord(entityType, id))) {
        this.dataset.unreadableKeys.add(key);
        this.unreadableValues.set(key, values[index] ?? '');
      }
    });
  }

  /** Returns a record or tombstone, or undefined when it is missing or unreadable. */
  async getRecord<Type extends EntityType>(
    entityType: Type,
    id: string,
  ): Promise<EntityRecord<Type> | undefined> {
    const key = this.dataset.getStorageKey(entityType, id);
    if (!this.loadedRecords.has(key)) {
      await this.preloadRecords([{ entityType, id }]);
    }
    return this.loadedRecords.get(key) as EntityRecord<Type> | undefined;
  }

  /** Throws StorageError when the entity is missing, deleted or unreadable. */
  async getEntity<Type extends EntityType>(entityType: Type, id: string): Promise<Entities[Type]> {
    const record = await this.getRecord(entityType, id);
    if (!record && this.dataset.hasRecord(entityType, id)) {
      throw new StorageError('recordUnreadable', `${entityType} ${id} is unreadable`);
    }
    if (!record || record.deleted) {
      throw new StorageError('recordNotFound', `${entityType} ${id} does not exist`);
    }
    return record.data;
  }

  /** Validates `entity` and writes it as a new version. An unchanged entity writes nothing. */
  async saveEntity<Type extends EntityType>(
    entityType: Type,
    entity: Entities[Type],
  ): Promise<void> {
    const data = parseEntity(entityType, entity);
    const previousRecord = await this.getRecord(entityType, data.id);
    const isUnchanged =
      previousRecord?.deleted === false &&
      JSON.stringify(previousRecord.data) === JSON.stringify(data);
    if (isUnchanged) {
      return;
    }
    const record = {
      entityType,
      id: data.id,
      ...this.createVersion(previousRecord),
      deleted: false,
      data,
    } as EntityRecord;
    if (previousRecord && getVersion(record).rank < getVersion(previousRecord).rank) {
      throw new ValidationError(
        'invalidRecord',
        `an edit must not lower the rank of ${entityType} ${data.id}`,
      );
    }
    this.putRecord(record);
  }

  /** Validates `entity` and writes it with the given `updatedAt`, whatever version is stored. */
  putEntity<Type extends EntityType>(
    entityType: Type,
    entity: Entities[Type],
    updatedAt: string,
  ): void {
    const data = parseEntity(entityType, entity);
    const writeId = this.adapters.generateId();
    this.putRecord({
      entityType,
      id: data.id,
      updatedAt,
      writeId,
      deleted: false,
      data,
    } as EntityRecord);
  }

  /** Writes a tombstone that keeps the entity's data. */
  async deleteEntity(entityType: EntityType, id: string): Promise<void> {
    const record = await this.getRecord(entityType, id);
    if (!record) {
      throw new StorageError('recordUnreadable', `${entityType} ${id} is missing or unreadable`);
    }
    if (!record.deleted) {
      this.putRecord({ ...record, ...this.createVersion(record), deleted: true });
    }
  }

  /** Writes an already validated record as it is. */
  putRecord(record: EntityRecord, syncedGeneration?: number): void {
    const { entityType, id } = record;
    const key = this.dataset.getStorageKey(entityType, id);
    const previousEntry = this.dataset.indexes[entityType].getEntry(id);
    this.loadedRecords.set(key, record);
    this.changes.set(key, {
      entityType,
      previousEntry,
      entry: createIndexEntry(record, syncedGeneration),
      record,
    });
  }

  /** Marks the committed version of a record as acknowledged by the server. */
  markSynced(entityType: EntityType, id: string, syncedGeneration: number): void {
    const key = this.dataset.getStorageKey(entityType, id);
    const previousEntry = this.dataset.indexes[entityType].getEntry(id);
    if (
      previousEntry &&
      previousEntry.syncedGeneration !== syncedGeneration &&
      !this.changes.has(key)
    ) {
      this.changes.set(key, {
        entityType,
        previousEntry,
        entry: { ...previousEntry, syncedGeneration },
      });
    }
  }

  /** Called by Database. Returns null when there is nothing to write. */
  async commit(): Promise<RecordChange[] | null> {
    const hasDeviceStateChanged = this.deviceState !== this.initialDeviceState;
    if (this.changes.size === 0 && !hasDeviceStateChanged) {
      return null;
    }
    const changes = [...this.changes.values()];
    const repairedKeys = [...this.unreadableValues.keys()].filter(
      key => this.changes.get(key)?.record,
    );
    const storageEntries = this.dataset.serializeIndexUpdates(changes, repairedKeys);
    this.changes.forEach(({ record }, key) => {
      const unreadableValue = this.unreadableValues.get(key);
      if (record && unreadableValue) {
        storageEntries[getQuarantineKey(key, record.writeId)] = unreadableValue;
      }
      if (record) {
        storageEntries[key] = serializeRecord(record);
      }
    });
    if (hasDeviceStateChanged) {
      storageEntries[DEVICE_STATE_KEY] = JSON.stringify(this.deviceState);
    }

    await writeAtomically(this.adapters.storage, storageEntries);

    changes.forEach(({ entityType, entry }) => this.dataset.indexes[entityType].setEntry(entry));
    repairedKeys.forEach(key => this.dataset.unreadableKeys.delete(key));
    return changes;
  }

  private createVersion(previousRecord?: { updatedAt: string }): {
    updatedAt: string;
    writeId: string;
  } {
    const { clock, generateId } = this.adapters;
    return {
      updatedAt: getNextTimestamp(clock.getNow(), previousRecord?.updatedAt),
      writeId: generateId(),
    };
  }
}
