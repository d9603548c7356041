import { RECORDS_PER_BATCH } from '../../constants/batching';
import { splitIntoBatches } from '../../domain/collections';
import { ENTITY_TYPES, type RecordEnvelope } from '../../domain/records/envelope';
import { MAX_BATCH_BYTES, MAX_BATCH_RECORDS } from '../../domain/sync/protocol';
import { countUtf8Bytes } from '../../domain/textEncoding';
import { attachImageBytes } from '../images';
import type { SyncRun } from './syncRun';

interface OutgoingRecord extends Pick<RecordEnvelope, 'entityType' | 'id' | 'writeId'> {
  json: string;
}

/** Resolves to the number of records that the server acknowledged. */
async function pushBatch(run: SyncRun, batch: OutgoingRecord[]): Promise<number> {
  if (batch.length === 0 || run.isStale()) {
    return 0;
  }
  const response = await run.api.pushRecords(
    run.token,
    batch.map(record => record.json),
  );
  const acknowledgedWriteIds = new Set(response.acknowledgedWriteIds);
  const acknowledgedRecords = batch.filter(record => acknowledgedWriteIds.has(record.writeId));
  await run.database.runTransaction(async transaction => {
    await transaction.preloadRecords(acknowledgedRecords);
    for (const { entityType, id, writeId } of run.isStale() ? [] : acknowledgedRecords) {
      // A record edited during the request has a new writeId, and stays pending.
      if ((await transaction.getRecord(entityType, id))?.writeId === writeId) {
        transaction.markSynced(entityType, id, run.generation);
      }
    }
  });
  run.onRecordsTransferred(acknowledgedRecords.length);
  return acknowledgedRecords.length;
}

/** Pushes parents first. Resolves to the number of records that were rejected or unreadable. */
export async function pushPendingRecords(run: SyncRun): Promise<number> {
  const { adapters, database, generation } = run;
  const batch: OutgoingRecord[] = [];
  let batchBytes = 0;
  let unacknowledgedCount = 0;

  for (const entityType of ENTITY_TYPES) {
    const pendingIds = database.index
      .getIndexEntries(entityType)
      .filter(entry => entry.syncedGeneration !== generation)
      .map(entry => entry.summary.id);
    unacknowledgedCount += pendingIds.length;
    for (const ids of splitIntoBatches(pendingIds, RECORDS_PER_BATCH)) {
      if (run.isStale()) {
        return 0;
      }
      const records = await database.readSnapshot(reader => reader.readRecords(entityType, ids));
      for (const record of await attachImageBytes(adapters.fileSystem, records)) {
        const json = JSON.stringify(record);
        const sizeBytes = countUtf8Bytes(json);
        if (batch.length === MAX_BATCH_RECORDS || batchBytes + sizeBytes > MAX_BATCH_BYTES) {
          unacknowledgedCount -= await pushBatch(run, batch.splice(0));
          batchBytes = 0;
        }
        batch.push({ entityType, id: record.id, writeId: record.writeId, json });
        batchBytes += sizeBytes;
      }
    }
  }
  return unacknowledgedCount - (await pushBatch(run, batch));
}
