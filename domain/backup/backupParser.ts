import { z } from 'zod';
import { TEXT_SCALES, type TextScale } from '../deviceState';
import { FileError } from '../errors';
import {
  type EntityRecord,
  SCHEMA_VERSION,
  tryParseTransferredRecord,
} from '../records/entityRecord';
import { type ChunkSource, JsonStreamReader } from './jsonStreamReader';

export interface BackupHeader {
  schemaVersion: number;
  createdAt?: string;
  textScale?: TextScale;
}

const UTF8_BYTE_ORDER_MARK = ['\xEF', '\xBB', '\xBF'];
const UTF16_FIRST_BYTES = ['\xFF', '\xFE'];

const headerSchema = z.object({
  schemaVersion: z.int().min(1),
  createdAt: z.iso.datetime().optional().catch(undefined),
  textScale: z.literal(TEXT_SCALES).optional().catch(undefined),
});

async function assertStartsWithObject(reader: JsonStreamReader): Promise<void> {
  for (const byte of UTF8_BYTE_ORDER_MARK) {
    await reader.skipCharacter(byte);
  }
  const firstByte = await reader.peekCharacter();
  if (firstByte !== '{') {
    const code = UTF16_FIRST_BYTES.includes(firstByte) ? 'fileNotUtf8' : 'notABackup';
    throw new FileError(code, 'the file must start with a JSON object');
  }
}

function parseHeader(members: Map<unknown, unknown>): BackupHeader {
  const header = headerSchema.safeParse(Object.fromEntries(members)).data;
  if (header && header.schemaVersion > SCHEMA_VERSION) {
    const message = `schemaVersion must be at most ${SCHEMA_VERSION}, received ${header.schemaVersion}`;
    throw new FileError('backupTooNew', message);
  }
  if (!header) {
    throw new FileError('notABackup', 'schemaVersion must be a positive integer');
  }
  return header;
}

/**
 * Streams a backup's valid records to `onRecord`. The file is valid only if this resolves:
 * `schemaVersion` can follow `records`, so an invalid record is reported at the end.
 */
export async function parseBackup(
  readChunk: ChunkSource,
  onRecord: (record: EntityRecord) => void | Promise<void>,
): Promise<BackupHeader> {
  const reader = new JsonStreamReader(readChunk);
  const headerMembers = new Map<unknown, unknown>();
  let validRecordCount = 0;
  let invalidRecordCount = 0;

  async function readRecord(): Promise<void> {
    const value = await reader.readValue();
    // One invalid record fails the file, so the rest need no validation.
    const record = invalidRecordCount === 0 && tryParseTransferredRecord(value);
    if (record) {
      validRecordCount += 1;
      await onRecord(record);
    } else {
      invalidRecordCount += 1;
    }
  }

  async function readMember(): Promise<void> {
    const key = await reader.readValue();
    await reader.expectCharacter(':');
    if (key === 'records' && (await reader.peekCharacter()) === '[') {
      await reader.readItems('[]', readRecord);
      return;
    }
    const value = await reader.readValue();
    if (typeof key === 'string' && key in headerSchema.shape) {
      headerMembers.set(key, value);
    }
  }

  await assertStartsWithObject(reader);
  await reader.readItems('{}', readMember);
  const header = parseHeader(headerMembers);
  if (invalidRecordCount > 0 || (await reader.peekCharacter()) !== '') {
    throw new FileError('backupDamaged', `invalid content after record ${validRecordCount}`);
  }
  if (validRecordCount === 0) {
    throw new FileError('notABackup', 'records must be a non-empty array');
  }
  return header;
}
