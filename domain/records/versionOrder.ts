import { compareStrings } from '../collections';
import type { RecordEnvelope } from './envelope';

export interface RecordVersion {
  /** Above 0 for a state that a later edit from a stale device must not undo. */
  rank: number;
  updatedAt: string;
}

function getRank({ entityType, data }: RecordEnvelope): number {
  if (entityType === 'quote' && 'acceptMethod' in data) {
    if (data.acceptMethod === 'signature') {
      return 2;
    }
    return data.acceptMethod === 'verbal' ? 1 : 0;
  }
  return entityType === 'invoice' && 'voidedAt' in data && data.voidedAt ? 1 : 0;
}

export function getVersion(record: RecordEnvelope): RecordVersion {
  return { rank: getRank(record), updatedAt: record.updatedAt };
}

/** Positive when `left` is the higher version. On a tie the server's copy wins. */
export function compareVersions(left: RecordVersion, right: RecordVersion): number {
  return left.rank - right.rank || compareStrings(left.updatedAt, right.updatedAt);
}

/** Always later than `previousTimestamp`, so that a wrong clock cannot block a later edit. */
export function getNextTimestamp(now: Date, previousTimestamp?: string): string {
  const earliestMs = previousTimestamp === undefined ? 0 : Date.parse(previousTimestamp) + 1;
  return new Date(Math.max(now.getTime(), earliestMs)).toISOString();
}
