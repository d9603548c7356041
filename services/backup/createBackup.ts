import { RECORDS_PER_BATCH } from '../../constants/batching';
import type { BackupHeader } from '../../domain/backup/backupParser';
import { splitIntoBatches, sumBy } from '../../domain/collections';
import { getLocalDate } from '../../domain/dates';
import { FileError } from '../../domain/errors';
import { BYTES_PER_MB, MAX_BACKUP_BYTES } from '../../domain/limits';
import { SCHEMA_VERSION } from '../../domain/records/entityRecord';
import { ENTITY_TYPES } from '../../domain/records/envelope';
import { encodeTextAsBase64 } from '../../domain/textEncoding';
import { createExportDirectory, writeTextFile } from '../exportFiles';
import { attachImageBytes } from '../images';
import type { ProgressListener, ServiceContext } from '../types';

export interface BackupResult {
  /** Records that are missing from the file, because they could not be read. */
  unreadableCount: number;
}

function writeBackupFile(
  { adapters, database }: ServiceContext,
  path: string,
  onProgress: ProgressListener,
): Promise<BackupResult> {
  const { fileSystem, clock } = adapters;
  const header: BackupHeader = {
    schemaVersion: SCHEMA_VERSION,
    createdAt: clock.getNow().toISOString(),
    textScale: database.deviceState.textScale,
  };
  const [openingJson, closingJson] = JSON.stringify({ ...header, records: [] }).split('[]');

  return database.readSnapshot(async reader => {
    const totalCount = sumBy(ENTITY_TYPES, entityType => reader.getIndexEntries(entityType).length);
    let writtenCount = 0;
    await writeTextFile(fileSystem, path, `${openingJson}[`);
    for (const entityType of ENTITY_TYPES) {
      const ids = reader.getIndexEntries(entityType).map(entry => entry.summary.id);
      for (const idBatch of splitIntoBatches(ids, RECORDS_PER_BATCH)) {
        const records = await attachImageBytes(
          fileSystem,
          await reader.readRecords(entityType, idBatch),
        );
        if (records.length > 0) {
          const lines = records.map(record => `\n${JSON.stringify(record)}`);
          await fileSystem.appendBase64(
            path,
            encodeTextAsBase64((writtenCount > 0 ? ',' : '') + lines.join(',')),
          );
        }
        writtenCount += records.length;
        onProgress(writtenCount / totalCount);
      }
    }
    await fileSystem.appendBase64(path, encodeTextAsBase64(`\n]${closingJson}\n`));
    return { unreadableCount: totalCount - writtenCount };
  });
}

/** Streams every record to one JSON file and opens the share sheet. */
export async function shareBackup(
  context: ServiceContext,
  onProgress: ProgressListener,
): Promise<BackupResult> {
  const { adapters, database } = context;
  const now = adapters.clock.getNow();
  const path = `${await createExportDirectory(adapters)}/Ratewright-Backup-${getLocalDate(now)}.json`;
  const result = await writeBackupFile(context, path, onProgress);

  // Restore would reject a larger file, so it must not be offered as a backup.
  const sizeBytes = await adapters.fileSystem.getFileSize(path);
  if (sizeBytes > MAX_BACKUP_BYTES) {
    const message = `the backup must be at most ${MAX_BACKUP_BYTES} bytes, received ${sizeBytes}`;
    throw new FileError('backupTooLarge', message, { max: MAX_BACKUP_BYTES / BYTES_PER_MB });
  }
  await adapters.shareSheet.shareFiles([path], 'application/json');
  await database.updateDeviceState({ lastBackupAt: now.toISOString() });
  return result;
}
