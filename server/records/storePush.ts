import type { Pool, PoolClient } from 'pg';
import { getBaseNumber } from '../../domain/documentNumbers';
import { getRecordKey } from '../../domain/records/envelope';
import type { RecordVersion } from '../../domain/records/versionOrder';
import { mergePush, type ServerRecord, type StoredVersion } from '../../domain/sync/pushMerge';
import type { PushedRecord } from '../../domain/sync/pushValidation';
import { createUnauthorizedError } from '../auth/sessions';
import { runInTransaction } from '../postgres';
import { USER_CONDITION } from './userCondition';

/** Serializes one user's pushes, and resolves to that user's latest server time. */
async function lockUser(client: PoolClient, userId: string): Promise<string | undefined> {
  const { rows } = await client.query<{ latest: Date | null }>(
    'SELECT last_server_updated_at AS latest FROM users WHERE id = $1 FOR NO KEY UPDATE',
    [userId],
  );
  if (rows.length === 0) {
    throw createUnauthorizedError();
  }
  return rows[0].latest?.toISOString();
}

async function readStoredVersions(
  client: PoolClient,
  userId: string,
  records: PushedRecord[],
): Promise<Map<string, StoredVersion>> {
  const { rows } = await client.query<
    { entityType: string; id: string; number: string | null } & RecordVersion
  >(
    // LIMIT keeps the subquery one primary key lookup per record, instead of a hash join.
    `SELECT stored.* FROM unnest($2::text[], $3::text[]) AS pushed (id, entity_type),
     LATERAL (
       SELECT entity_type AS "entityType", id, updated_at AS "updatedAt", rank, number FROM records
       WHERE ${USER_CONDITION} AND id = pushed.id AND entity_type = pushed.entity_type LIMIT 1
     ) AS stored`,
    [userId, records.map(record => record.id), records.map(record => record.entityType)],
  );
  return new Map(rows.map(row => [getRecordKey(row), { ...row, number: row.number ?? undefined }]));
}

/** Reads every assigned number that shares its base with one of `records`. */
async function readAssignedNumbers(
  client: PoolClient,
  userId: string,
  records: PushedRecord[],
): Promise<string[]> {
  const baseNumbers = records.flatMap(({ number }) => (number ? [getBaseNumber(number)] : []));
  if (baseNumbers.length === 0) {
    return [];
  }
  // "." is the character after "-", so the range covers a base and its suffixed forms.
  const { rows } = await client.query<{ numbers: string[] }>(
    `SELECT ARRAY(
       SELECT number FROM records
       WHERE ${USER_CONDITION} AND entity_type IN ('quote', 'invoice')
         AND number >= base AND number < base || '.'
     ) AS numbers
     FROM unnest($2::text[]) AS base`,
    [userId, baseNumbers],
  );
  return rows.flatMap(row => row.numbers);
}

async function upsertRecords(
  client: PoolClient,
  userId: string,
  records: ServerRecord[],
): Promise<void> {
  const columns = [
    'entityType',
    'id',
    'writeId',
    'updatedAt',
    'rank',
    'deleted',
    'number',
    'serverUpdatedAt',
  ] as const;
  // Serialized JSON has no raw line feed. Joining on one avoids escaping it as an array literal.
  const dataLines = records.map(record => record.dataJson).join('\n');
  await client.query(
    `WITH upserted AS (
       INSERT INTO records (user_id, entity_type, id, write_id, updated_at, rank, deleted, number,
         server_updated_at, data)
       SELECT $1, * FROM unnest($2::text[], $3::text[], $4::text[], $5::text[], $6::smallint[],
         $7::boolean[], $8::text[], $9::timestamptz[], string_to_array($10, E'\\n'))
       ON CONFLICT (user_id, id, entity_type) DO UPDATE
         SET write_id = excluded.write_id, updated_at = excluded.updated_at, rank = excluded.rank,
           deleted = excluded.deleted, server_updated_at = excluded.server_updated_at,
           data = excluded.data
       RETURNING server_updated_at
     )
     UPDATE users SET last_server_updated_at = (SELECT max(server_updated_at) FROM upserted)
     WHERE id = $1`,
    [userId, ...columns.map(column => records.map(record => record[column])), dataLines],
  );
}

/** Resolves to the records that order above their stored versions. */
export async function lockAndMerge(
  client: PoolClient,
  userId: string,
  records: PushedRecord[],
): Promise<ServerRecord[]> {
  const lastServerUpdatedAt = await lockUser(client, userId);
  const storedVersions = await readStoredVersions(client, userId, records);
  const newRecords = records.filter(record => !storedVersions.has(getRecordKey(record)));
  const assignedNumbers = await readAssignedNumbers(client, userId, newRecords);
  return mergePush(records, { storedVersions, assignedNumbers, lastServerUpdatedAt }, new Date());
}

export function storePush(pool: Pool, userId: string, records: PushedRecord[]): Promise<void> {
  return runInTransaction(pool, async client => {
    const mergedRecords = await lockAndMerge(client, userId, records);
    if (mergedRecords.length > 0) {
      await upsertRecords(client, userId, mergedRecords);
    }
  });
}
