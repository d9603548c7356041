import type { FileSystem, PickedFile } from '../../adapters/types';
import { FILE_CHUNK_BYTES, RECORDS_PER_BATCH } from '../../constants/batching';
import type { DatasetReader } from '../../database/dataset';
import { type BackupHeader, parseBackup } from '../../domain/backup/backupParser';
import type { ChunkSource } from '../../domain/backup/jsonStreamReader';
import { FileError } from '../../domain/errors';
import { BYTES_PER_MB, MAX_BACKUP_BYTES } from '../../domain/limits';
import type { EntityRecord } from '../../domain/records/entityRecord';
import { type EntityType, getRecordKey, mapEntityTypes } from '../../domain/records/envelope';
import { getNextTimestamp, getVersion } from '../../domain/records/versionOrder';
import { extractImageFiles, removeUnreferencedImages } from '../images';
import { seedStarterData } from '../starterData';
import type { ProgressListener, ServiceContext } from '../types';

/** A backup file that has passed validation. */
export interface ValidatedBackup extends BackupHeader {
  file: PickedFile;
  /** Tombstones are not counted. */
  recordCounts: Record<EntityType, number>;
}

function createChunkSource(
  fileSystem: FileSystem,
  file: PickedFile,
  onProgress: ProgressListener,
): ChunkSource {
  let offset = 0;
  return async () => {
    if (offset >= file.sizeBytes) {
      return '';
    }
    const length = Math.min(FILE_CHUNK_BYTES, file.sizeBytes - offset);
    const chunk = atob(await fileSystem.readBase64(file.path, { offset, length }));
    offset += chunk.length;
    onProgress(offset / file.sizeBytes);
    return chunk;
  };
}

/** Validates the whole file and counts its records. Writes nothing. */
export async function validateBackup(
  { adapters }: ServiceContext,
  file: PickedFile,
  onProgress: ProgressListener,
): Promise<ValidatedBackup> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) {
    const message = `the file must be at most ${MAX_BACKUP_BYTES} bytes, received ${file.sizeBytes}`;
    throw new FileError('fileTooLarge', message, { max: MAX_BACKUP_BYTES / BYTES_PER_MB });
  }
  const recordCounts = mapEntityTypes(() => 0);
  const header = await parseBackup(
    createChunkSource(adapters.fileSystem, file, onProgress),
    record => {
      recordCounts[record.entityType] += record.deleted ? 0 : 1;
    },
  );
  return { ...header, file, recordCounts };
}

/**
 * Where the device holds a later version of the same rank, the restored record becomes a new edit
 * of it, so that sync does not undo the restore. Payments are excepted: a deleted one would count
 * again on every device.
 */
async function rebaseRecords(
  { adapters }: ServiceContext,
  records: EntityRecord[],
  currentData: DatasetReader,
): Promise<EntityRecord[]> {
  const existingRecords = records.filter(
    ({ entityType, id }) => entityType !== 'payment' && currentData.hasRecord(entityType, id),
  );
  const localRecords = new Map<string, EntityRecord>();
  for (const entityType of new Set(existingRecords.map(record => record.entityType))) {
    const ids = existingRecords
      .filter(record => record.entityType === entityType)
      .map(record => record.id);
    (await currentData.readRecords(entityType, ids)).forEach(record =>
      localRecords.set(getRecordKey(record), record),
    );
  }
  return records.map(record => {
    const localRecord = localRecords.get(getRecordKey(record));
    if (
      !localRecord ||
      getVersion(localRecord).rank !== getVersion(record).rank ||
      localRecord.updatedAt <= record.updatedAt
    ) {
      return record;
    }
    return {
      ...record,
      updatedAt: getNextTimestamp(adapters.clock.getNow(), localRecord.updatedAt),
      writeId: adapters.generateId(),
    };
  });
}

/** Replaces all data with the backup's. A failure leaves all the old data in place. */
export async function restoreBackup(
  context: ServiceContext,
  backup: ValidatedBackup,
  onProgress: ProgressListener,
): Promise<void> {
  const { adapters, database } = context;
  await database.replaceAllRecords(
    async (writeRecords, currentData) => {
      const batch: EntityRecord[] = [];
      const flushBatch = async (): Promise<void> => {
        const records = await extractImageFiles(adapters.fileSystem, batch.splice(0));
        await writeRecords(await rebaseRecords(context, records, currentData));
      };
      await parseBackup(createChunkSource(adapters.fileSystem, backup.file, onProgress), record => {
        batch.push(record);
        return batch.length >= RECORDS_PER_BATCH ? flushBatch() : undefined;
      });
      if (batch.length > 0) {
        await flushBatch();
      }
    },
    { textScale: backup.textScale ?? database.deviceState.textScale },
  );
  // The restore has succeeded, so a failure here must not report it as failed.
  await Promise.all([seedStarterData(database), removeUnreferencedImages(context)]).catch(error =>
    console.warn('Cleanup after restore failed', error),
  );
}
