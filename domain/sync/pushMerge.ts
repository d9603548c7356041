import { findFreeDocumentNumber } from '../documentNumbers';
import { getRecordKey, type RecordEnvelope } from '../records/envelope';
import {
  compareVersions,
  getNextTimestamp,
  getVersion,
  type RecordVersion,
} from '../records/versionOrder';
import type { PushedRecord } from './pushValidation';

export interface StoredVersion extends RecordVersion {
  number?: string;
}

export interface ServerRecord extends Omit<RecordEnvelope, 'data'>, StoredVersion {
  dataJson: string;
  /** Strictly increasing for each user. Pull pages by this value. */
  serverUpdatedAt: string;
}

/** The part of one user's stored state that a push depends on. */
export interface MergeState {
  /** By record key. */
  storedVersions: ReadonlyMap<string, StoredVersion>;
  /** At least every assigned number that shares its base with a pushed one. */
  assignedNumbers: Iterable<string>;
  lastServerUpdatedAt?: string;
}

/** Returns the records to store, each at most once, with numbers and server times assigned. */
export function mergePush(records: PushedRecord[], state: MergeState, now: Date): ServerRecord[] {
  const assignedNumbers = new Set(state.assignedNumbers);
  const mergedRecords = new Map<string, ServerRecord>();
  let serverUpdatedAt = state.lastServerUpdatedAt;

  for (const record of records) {
    const key = getRecordKey(record);
    const version = getVersion(record);
    const storedVersion = mergedRecords.get(key) ?? state.storedVersions.get(key);
    if (storedVersion && compareVersions(version, storedVersion) <= 0) {
      continue;
    }
    const { data, ...fields } = record;
    if (record.number !== undefined) {
      fields.number =
        storedVersion?.number ?? findFreeDocumentNumber(record.number, assignedNumbers);
      assignedNumbers.add(fields.number);
    }
    if (fields.number !== record.number) {
      fields.dataJson = JSON.stringify({ ...data, number: fields.number });
    }
    serverUpdatedAt = getNextTimestamp(now, serverUpdatedAt);
    mergedRecords.set(key, { ...fields, rank: version.rank, serverUpdatedAt });
  }
  return [...mergedRecords.values()];
}
