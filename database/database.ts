import type { DeviceState } from '../domain/deviceState';
import { resetSyncProgress } from '../domain/sync/syncState';
import type { DatasetReader } from './dataset';
import { type RecordWriter, removeOtherDatasets, writeNextDataset } from './datasetReplacement';
import { openStorage, saveRootKeys, type StorageContents } from './openStorage';
import { createSerialQueue } from './serialQueue';
import { Transaction } from './transaction';
import type { DatabaseAdapters, DatabaseEvent } from './types';

/** The source of truth on the device. Its operations run one at a time. */
export class Database {
  private readonly adapters: DatabaseAdapters;
  private readonly enqueue = createSerialQueue();
  private readonly listeners = new Set<(event: DatabaseEvent) => void>();
  private openContents?: StorageContents;
  private reportedUnreadableCount = 0;

  constructor(adapters: DatabaseAdapters) {
    this.adapters = adapters;
  }

  get deviceState(): DeviceState {
    return this.contents.deviceState;
  }

  /** The in-memory index as of the last commit. */
  get index(): Omit<DatasetReader, 'readRecords'> {
    return this.contents.dataset;
  }

  /** Returns the unsubscriber. */
  subscribe(listener: (event: DatabaseEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  open(): Promise<void> {
    return this.runExclusive(async () => {
      this.openContents = await openStorage(this.adapters.storage);
      this.emit({ type: 'loaded' });
    });
  }

  /** No write happens while `read` runs, so it sees one consistent state. */
  readSnapshot<Result>(read: (reader: DatasetReader) => Promise<Result>): Promise<Result> {
    return this.runExclusive(() => read(this.contents.dataset));
  }

  /** Stores all that `work` writes, or nothing when `work` or the storage call fails. */
  runTransaction<Result>(
    work: (transaction: Transaction) => Result | Promise<Result>,
  ): Promise<Result> {
    return this.runExclusive(async () => {
      const { dataset, deviceState } = this.contents;
      const transaction = new Transaction(this.adapters, dataset, deviceState);
      const result = await work(transaction);
      const changes = await transaction.commit();
      if (changes) {
        this.contents.deviceState = transaction.deviceState;
        this.emit({ type: 'committed', changes, deviceState: transaction.deviceState });
      }
      return result;
    });
  }

  updateDeviceState(changes: Partial<DeviceState>): Promise<void> {
    return this.runTransaction(transaction => transaction.updateDeviceState(changes));
  }

  /** Replaces every record and makes everything sync again. A failure keeps all the old data. */
  replaceAllRecords(
    fillDataset: (writeRecords: RecordWriter, currentData: DatasetReader) => Promise<void>,
    deviceStateChanges: Partial<DeviceState> = {},
  ): Promise<void> {
    return this.runExclusive(async () => {
      const { storage } = this.adapters;
      const { dataset, deviceState } = this.contents;
      const contents = {
        dataset: await writeNextDataset(storage, dataset.id, writeRecords =>
          fillDataset(writeRecords, dataset),
        ),
        deviceState: {
          ...deviceState,
          ...deviceStateChanges,
          sync: resetSyncProgress(deviceState.sync),
        },
      };
      await saveRootKeys(storage, contents);
      this.openContents = contents;
      this.emit({ type: 'loaded' });
      // The replacement has succeeded. The next one repeats a cleanup that fails here.
      await removeOtherDatasets(storage, contents.dataset.id).catch(error =>
        console.warn(`Removing dataset ${dataset.id} failed`, error),
      );
    });
  }

  private get contents(): StorageContents {
    if (!this.openContents) {
      throw new Error('Database.open must resolve before any other call');
    }
    return this.openContents;
  }

  private runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.enqueue(() => task().finally(() => this.reportUnreadableCount()));
  }

  private reportUnreadableCount(): void {
    const unreadableCount = this.openContents?.dataset.unreadableKeys.size ?? 0;
    if (unreadableCount !== this.reportedUnreadableCount) {
      this.reportedUnreadableCount = unreadableCount;
      this.emit({ type: 'unreadableCountChanged', unreadableCount });
    }
  }

  private emit(event: DatabaseEvent): void {
    this.listeners.forEach(listener => listener(event));
  }
}
