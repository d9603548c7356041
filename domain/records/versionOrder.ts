import { compareStrings } from '../collections';
import type { RecordEnvelope } from './envelope';

export type RecordVersion = Pick<RecordEnvelope, 'entityType' | 'updatedAt' | 'data'>;

/** Ranks the states that a later edit from a stale device must not undo. */
export function getVersionRank({
  entityType,
  data,
}: Pick<RecordVersion, 'entityType' | 'data'>): number {
  if (entityType === 'quote' && 'acceptMethod' in data) {
    if (data.acceptMethod === 'signature') {
      return 2;
    }
    return data.acceptMethod === 'verbal' ? 1 : 0;
  }
  return entityType === 'invoice' && 'voidedAt' in data && data.voidedAt ? 1 : 0;
}

/**
 * Orders two versions of one record by rank, then `updatedAt`. Positive when `left` is higher.
 * On a tie the server's copy wins.
 */
export function compareVersions(left: RecordVersion, right: RecordVersion): number {
  return (
    getVersionRank(left) - getVersionRank(right) || compareStrings(left.updatedAt, right.updatedAt)
  );
}

/** Always later than `previousTimestamp`, so that a wrong clock cannot block a later edit. */
export function getNextTimestamp(now: Date, previousTimestamp?: string): string {
  const earliestMs = previousTimestamp === undefined ? 0 : Date.parse(previousTimestamp) + 1;
  return new Date(Math.max(now.getTime(), earliestMs)).toISOString();
}
