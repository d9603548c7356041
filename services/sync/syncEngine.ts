import { createSerialQueue } from '../../database/serialQueue';
import type { DatabaseEvent, IndexEntry } from '../../database/types';
import { sumBy } from '../../domain/collections';
import { ApiError } from '../../domain/errors';
import { ENTITY_TYPES } from '../../domain/records/envelope';
import type { ServiceContext } from '../types';
import type { ApiClient } from './apiClient';
import { pullNewRecords } from './pullNewRecords';
import { pushPendingRecords } from './pushPendingRecords';
import type { SyncRun } from './syncRun';

const TOKEN_KEY = 'sessionToken';

export interface SyncStatus {
  hasSession: boolean;
  phase: 'idle' | 'syncing' | 'failed';
  /** Counted only while there is a session. */
  pendingCount: number;
  /** Records that the last sync could not push. */
  rejectedCount: number;
  /** Records pushed or pulled so far by the running sync. */
  transferredCount: number;
  lastSyncedAt?: string;
}

export const INITIAL_SYNC_STATUS: SyncStatus = {
  hasSession: false,
  phase: 'idle',
  pendingCount: 0,
  rejectedCount: 0,
  transferredCount: 0,
  lastSyncedAt: undefined,
};

/** Owns the session token and runs one sync at a time. syncScheduler.ts decides when. */
export class SyncEngine {
  status = INITIAL_SYNC_STATUS;
  token: string | null = null;
  private readonly context: ServiceContext;
  private readonly api: ApiClient;
  private readonly enqueue = createSerialQueue();
  private readonly listeners = new Set<(status: SyncStatus) => void>();

  constructor(context: ServiceContext, api: ApiClient) {
    this.context = context;
    this.api = api;
    context.database.subscribe(event => this.handleDatabaseEvent(event));
  }

  /** Returns the unsubscriber. */
  subscribe(listener: (status: SyncStatus) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Continues the stored session, if there is one. */
  async resumeSession(): Promise<void> {
    const { adapters, database } = this.context;
    if (database.deviceState.sync.isSignedIn) {
      this.setToken(await adapters.secureStorage.getItem(TOKEN_KEY));
    } else {
      // The iOS keychain outlives an uninstall, so it can hold a token that has no local user.
      await this.endSession();
    }
  }

  /** The sync state must already name the account that `token` belongs to. */
  async startSession(token: string): Promise<void> {
    await this.context.adapters.secureStorage.setItem(TOKEN_KEY, token);
    this.setToken(token);
  }

  /** Removes the token and nothing else. */
  async endSession(): Promise<void> {
    this.setToken(null);
    await this.context.adapters.secureStorage.removeItem(TOKEN_KEY);
  }

  /** Pushes, then pulls. Rejects when either fails; pending records then stay pending. */
  sync(): Promise<void> {
    return this.enqueue(async () => {
      if (this.token !== null) {
        await this.executeRun(this.createRun(this.token));
      }
    });
  }

  private createRun(token: string): SyncRun {
    const { database } = this.context;
    const { generation } = database.deviceState.sync;
    return {
      ...this.context,
      api: this.api,
      token,
      generation,
      isStale: () => this.token !== token || database.deviceState.sync.generation !== generation,
      onRecordsTransferred: count =>
        this.updateStatus({ transferredCount: this.status.transferredCount + count }),
    };
  }

  private async executeRun(run: SyncRun): Promise<void> {
    this.updateStatus({ phase: 'syncing', transferredCount: 0 });
    try {
      const rejectedCount = await pushPendingRecords(run);
      await pullNewRecords(run);
      if (!run.isStale()) {
        this.updateStatus({
          phase: 'idle',
          rejectedCount,
          lastSyncedAt: run.adapters.clock.getNow().toISOString(),
        });
      }
    } catch (error) {
      if (run.isStale()) {
        return;
      }
      this.updateStatus({ phase: 'failed' });
      if (error instanceof ApiError && error.code === 'unauthorized') {
        await this.endSession();
      }
      throw error;
    }
  }

  private setToken(token: string | null): void {
    this.token = token;
    this.resetStatus();
  }

  private resetStatus(): void {
    const { deviceState, index } = this.context.database;
    if (this.token === null) {
      this.updateStatus(INITIAL_SYNC_STATUS);
      return;
    }
    const pendingCount = sumBy(ENTITY_TYPES, entityType =>
      this.countPending(index.getIndexEntries(entityType)),
    );
    this.updateStatus({
      ...INITIAL_SYNC_STATUS,
      hasSession: true,
      pendingCount,
      lastSyncedAt: deviceState.sync.lastSyncedAt,
    });
  }

  private countPending(entries: readonly (IndexEntry | undefined)[]): number {
    const { generation } = this.context.database.deviceState.sync;
    return entries.filter(entry => entry && entry.syncedGeneration !== generation).length;
  }

  private handleDatabaseEvent(event: DatabaseEvent): void {
    if (event.type === 'loaded') {
      this.resetStatus();
    } else if (event.type === 'committed' && this.token !== null) {
      const pendingCountChange =
        this.countPending(event.changes.map(change => change.entry)) -
        this.countPending(event.changes.map(change => change.previousEntry));
      if (pendingCountChange !== 0) {
        this.updateStatus({ pendingCount: this.status.pendingCount + pendingCountChange });
      }
    }
  }

  private updateStatus(changes: Partial<SyncStatus>): void {
    this.status = { ...this.status, ...changes };
    this.listeners.forEach(listener => listener(this.status));
  }
}
