import type { Adapters } from '../adapters/types';
import type { DeviceState } from '../domain/deviceState';
import type { EntityRecord } from '../domain/records/entityRecord';
import type { EntityType } from '../domain/records/envelope';
import type { Summaries } from '../domain/records/summaries';

export type DatabaseAdapters = Pick<Adapters, 'storage' | 'clock' | 'generateId'>;

/** What is kept in memory for one record or tombstone. */
export interface IndexEntry<Type extends EntityType = EntityType> {
  summary: Summaries[Type];
  deleted?: true;
  /** The sync generation in which the server acknowledged the record's current version. */
  syncedGeneration?: number;
}

export interface IndexUpdate {
  entityType: EntityType;
  entry: IndexEntry;
}

export interface RecordChange extends IndexUpdate {
  /** Absent when the record is new. */
  previousEntry?: IndexEntry;
  /** Absent when only `syncedGeneration` changed. */
  record?: EntityRecord;
}

export type DatabaseEvent =
  /** After opening and after a restore: every summary may be different. */
  | { type: 'loaded' }
  | { type: 'committed'; changes: RecordChange[]; deviceState: DeviceState }
  | { type: 'unreadableCountChanged'; unreadableCount: number };
