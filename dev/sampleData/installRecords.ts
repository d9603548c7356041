import { RECORDS_PER_BATCH } from '../../constants/batching';
import { Database } from '../../database/database';
import { splitIntoBatches } from '../../domain/collections';
import type { DeviceState } from '../../domain/deviceState';
import type { EntityRecord } from '../../domain/records/entityRecord';
import { extractImageFiles } from '../../services/images';
import type { ServiceContext } from '../../services/types';

/** Replaces the stored data with `records`. Call it before the app starts. */
export async function installRecords(
  adapters: ServiceContext['adapters'],
  records: EntityRecord[],
  deviceState: Partial<DeviceState> = {},
): Promise<void> {
  const database = new Database(adapters);
  await database.open();
  await database.updateDeviceState(deviceState);
  await database.replaceAllRecords(async writeRecords => {
    for (const batch of splitIntoBatches(records, RECORDS_PER_BATCH)) {
      await writeRecords(await extractImageFiles(adapters.fileSystem, batch));
    }
  });
}
