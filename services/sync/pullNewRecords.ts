import { z } from 'zod';
import { RECORDS_PER_BATCH } from '../../constants/batching';
import type { Transaction } from '../../database/transaction';
import { splitIntoBatches } from '../../domain/collections';
import { type EntityRecord, tryParseTransferredRecord } from '../../domain/records/entityRecord';
import { getRecordKey } from '../../domain/records/envelope';
import { compareVersions, getVersion } from '../../domain/records/versionOrder';
import { extractImageFiles } from '../images';
import type { SyncRun } from './syncRun';

/** Bounds the size of the stored sync state. */
const MAX_INVALID_RECORD_KEYS = 999;

const referenceSchema = z
  .object({ entityType: z.string().max(50), id: z.string().max(50) })
  .catch({ entityType: 'unknown', id: 'unknown' });

async function mergeRecord(
  transaction: Transaction,
  record: EntityRecord,
  generation: number,
): Promise<void> {
  const localRecord = await transaction.getRecord(record.entityType, record.id);
  // The server can change `number` without changing the version, so the data is compared too.
  if (
    localRecord?.writeId === record.writeId &&
    JSON.stringify(localRecord.data) === JSON.stringify(record.data)
  ) {
    transaction.markSynced(record.entityType, record.id, generation);
  } else if (!localRecord || compareVersions(getVersion(localRecord), getVersion(record)) <= 0) {
    transaction.putRecord(record, generation);
  }
}

/** Stores the valid records among `values`, and records the keys of the invalid ones. */
async function mergeBatch(
  run: SyncRun,
  transaction: Transaction,
  values: unknown[],
): Promise<void> {
  const previousInvalidKeys = transaction.deviceState.sync.invalidRecordKeys;
  const invalidKeys = new Set(previousInvalidKeys);
  const records: EntityRecord[] = [];
  for (const value of values) {
    const record = tryParseTransferredRecord(value);
    if (record) {
      records.push(record);
      invalidKeys.delete(getRecordKey(record));
    } else {
      invalidKeys.add(getRecordKey(referenceSchema.parse(value)));
    }
  }
  await transaction.preloadRecords(records);
  for (const record of await extractImageFiles(run.adapters.fileSystem, records)) {
    await mergeRecord(transaction, record, run.generation);
  }
  if (invalidKeys.size > 0 || previousInvalidKeys.length > 0) {
    transaction.updateSyncState({
      invalidRecordKeys: [...invalidKeys].slice(0, MAX_INVALID_RECORD_KEYS),
    });
  }
}

export async function pullNewRecords(run: SyncRun): Promise<void> {
  const { adapters, api, database, token } = run;
  const runUnlessStale = (
    work: (transaction: Transaction) => void | Promise<void>,
  ): Promise<void> =>
    database.runTransaction(transaction => (run.isStale() ? undefined : work(transaction)));

  let hasMore = true;
  while (hasMore && !run.isStale()) {
    const page = await api.pullRecords(token, database.deviceState.sync.cursor);
    if (page.records.length === 0) {
      return;
    }
    for (const values of splitIntoBatches(page.records, RECORDS_PER_BATCH)) {
      await runUnlessStale(transaction => mergeBatch(run, transaction, values));
    }
    // The cursor is saved after the page, so an interruption repeats the page and skips nothing.
    const lastSyncedAt = page.hasMore ? undefined : adapters.clock.getNow().toISOString();
    await runUnlessStale(transaction =>
      transaction.updateSyncState({ cursor: page.nextSince, lastSyncedAt }),
    );
    run.onRecordsTransferred(page.records.length);
    hasMore = page.hasMore;
  }
}
