import type { Pool } from 'pg';
import { EPOCH_TIMESTAMP, type RecordEnvelope } from '../../domain/records/envelope';
import { MAX_BATCH_BYTES, MAX_BATCH_RECORDS, type PullResponse } from '../../domain/sync/protocol';
import { USER_CONDITION } from './userCondition';

/** An upper bound on the JSON around one record's `data`. */
const ENVELOPE_BYTES = 256;

interface PageRow extends Omit<RecordEnvelope, 'data'> {
  data: string;
  serverUpdatedAt: Date;
  candidateCount: number;
}

// One more row than a page holds shows whether there is more. octet_length reads a stored
// value's header only, so the data of rows beyond the byte limit is never loaded.
const PAGE_QUERY = `
  SELECT entity_type AS "entityType", id, updated_at AS "updatedAt", write_id AS "writeId",
    deleted, data, server_updated_at AS "serverUpdatedAt", "candidateCount"
  FROM (
    SELECT *,
      row_number() OVER in_order AS position,
      sum(octet_length(data) + $5) OVER in_order AS running_bytes,
      count(*) OVER ()::integer AS "candidateCount"
    FROM (
      SELECT * FROM records WHERE ${USER_CONDITION} AND server_updated_at > $2
      ORDER BY server_updated_at LIMIT $3 + 1
    ) AS candidates
    WINDOW in_order AS (ORDER BY server_updated_at)
  ) AS measured
  WHERE position = 1 OR (position <= $3 AND running_bytes <= $4)
  ORDER BY position`;

export async function readPullPage(
  pool: Pool,
  userId: string,
  since: string = EPOCH_TIMESTAMP,
): Promise<PullResponse> {
  const { rows } = await pool.query<PageRow>(PAGE_QUERY, [
    userId,
    since,
    MAX_BATCH_RECORDS,
    MAX_BATCH_BYTES,
    ENVELOPE_BYTES,
  ]);
  return {
    records: rows.map(({ entityType, id, updatedAt, writeId, deleted, data }) => ({
      entityType,
      id,
      updatedAt,
      writeId,
      deleted,
      data: JSON.parse(data),
    })),
    nextSince: rows.at(-1)?.serverUpdatedAt.toISOString() ?? since,
    hasMore: rows.length > 0 && rows[0].candidateCount > rows.length,
  };
}
