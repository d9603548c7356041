export interface SyncState {
  /** A record is pending unless it was marked synced in this generation. */
  generation: number;
  /** The account that the local data last synced with. It outlives a sign-out. */
  userId?: string;
  email?: string;
  /** `nextSince` of the last stored pull page. */
  cursor?: string;
  lastSyncedAt?: string;
}

export const INITIAL_SYNC_STATE: SyncState = { generation: 1 };

/** Makes every record pending and the next pull start from the beginning. */
export function resetSyncProgress(syncState: SyncState): SyncState {
  return {
    ...syncState,
    generation: syncState.generation + 1,
    cursor: undefined,
    lastSyncedAt: undefined,
  };
}
