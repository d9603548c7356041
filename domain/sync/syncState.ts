export interface SyncState {
  /** A record is pending unless it was marked synced in this generation. */
  generation: number;
  /** True from sign-in to sign-out. If the token is gone meanwhile, the session has expired. */
  isSignedIn: boolean;
  /** The account that the local data last synced with. It outlives a sign-out. */
  userId?: string;
  email?: string;
  /** `nextSince` of the last stored pull page. */
  cursor?: string;
  /** When a pull last stored a record. */
  lastSyncedAt?: string;
  /** The keys of pulled records that failed validation. */
  invalidRecordKeys: string[];
}

export const INITIAL_SYNC_STATE: SyncState = {
  generation: 1,
  isSignedIn: false,
  invalidRecordKeys: [],
};

/** Makes every record pending and the next pull start from the beginning. */
export function resetSyncProgress(syncState: SyncState): SyncState {
  return {
    ...syncState,
    generation: syncState.generation + 1,
    cursor: undefined,
    lastSyncedAt: undefined,
    invalidRecordKeys: [],
  };
}
