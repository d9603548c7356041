import { sortByKey } from '../../domain/collections';
import { EPOCH_TIMESTAMP, getRecordKey } from '../../domain/records/envelope';
import {
  MAX_BATCH_BYTES,
  MAX_BATCH_RECORDS,
  type PullResponse,
  type PushResponse,
} from '../../domain/sync/protocol';
import { mergePush, type ServerRecord } from '../../domain/sync/pushMerge';
import { validatePush } from '../../domain/sync/pushValidation';
import { countUtf8Bytes } from '../../domain/textEncoding';

/** One user's records in the in-memory API. */
export class FakeAccount {
  readonly userId: string;
  private readonly records = new Map<string, ServerRecord>();

  constructor(userId: string) {
    this.userId = userId;
  }

  pushRecords(body: unknown, now: Date): PushResponse {
    const { records, response } = validatePush(body);
    const storedRecords = this.listRecords();
    const state = {
      storedVersions: this.records,
      assignedNumbers: storedRecords.flatMap(record => record.number ?? []),
      lastServerUpdatedAt: storedRecords.at(-1)?.serverUpdatedAt,
    };
    mergePush(records, state, now).forEach(record =>
      this.records.set(getRecordKey(record), record),
    );
    return response;
  }

  pullRecords(since: string = EPOCH_TIMESTAMP): PullResponse {
    const page: PullResponse = { records: [], nextSince: since, hasMore: false };
    let pageBytes = 0;
    for (const {
      entityType,
      id,
      updatedAt,
      writeId,
      deleted,
      dataJson,
      serverUpdatedAt,
    } of this.listRecords().filter(record => record.serverUpdatedAt > since)) {
      const record = { entityType, id, updatedAt, writeId, deleted, data: JSON.parse(dataJson) };
      pageBytes += countUtf8Bytes(JSON.stringify(record));
      if (
        page.records.length === MAX_BATCH_RECORDS ||
        (page.records.length > 0 && pageBytes > MAX_BATCH_BYTES)
      ) {
        return { ...page, hasMore: true };
      }
      page.records.push(record);
      page.nextSince = serverUpdatedAt;
    }
    return page;
  }

  private listRecords(): ServerRecord[] {
    return sortByKey([...this.records.values()], record => record.serverUpdatedAt);
  }
}
