import type { DatabaseEvent } from '../../database/types';
import type { Services } from '../createServices';

const EDIT_DEBOUNCE_MS = 2_000;
const POLL_INTERVAL_MS = 60_000;
const FIRST_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 300_000;

export interface SyncScheduler {
  /** Syncs at once, as when the app returns to the foreground. */
  requestSync(): void;
  stop(): void;
}

function hasLocalChanges(event: DatabaseEvent): boolean {
  return (
    event.type === 'loaded' ||
    (event.type === 'committed' &&
      event.changes.some(({ entry }) => entry.syncedGeneration === undefined))
  );
}

/** Syncs after edits, on sign-in, on reconnect, once a minute, and with backoff after a failure. */
export function startSyncScheduler({ adapters, database, syncEngine }: Services): SyncScheduler {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isConnected = false;
  let hasSession = syncEngine.status.hasSession;
  let isStopped = false;

  function scheduleSync(delayMs: number): void {
    clearTimeout(timer);
    if (isConnected && hasSession && !isStopped) {
      timer = setTimeout(runSync, delayMs);
    }
  }

  async function runSync(): Promise<void> {
    try {
      await syncEngine.sync();
      failureCount = 0;
      const { pendingCount, rejectedCount } = syncEngine.status;
      scheduleSync(pendingCount > rejectedCount ? EDIT_DEBOUNCE_MS : POLL_INTERVAL_MS);
    } catch {
      // The engine's status reports the failure to the user.
      scheduleSync(Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS));
      failureCount += 1;
    }
  }

  const unsubscribers = [
    database.subscribe(event => {
      if (failureCount === 0 && hasLocalChanges(event)) {
        scheduleSync(EDIT_DEBOUNCE_MS);
      }
    }),
    syncEngine.subscribe(status => {
      if (status.hasSession !== hasSession) {
        hasSession = status.hasSession;
        scheduleSync(0);
      }
    }),
    adapters.connectivity.subscribe(isNowConnected => {
      if (isNowConnected !== isConnected) {
        isConnected = isNowConnected;
        scheduleSync(0);
      }
    }),
  ];

  return {
    requestSync: () => scheduleSync(0),
    stop() {
      isStopped = true;
      clearTimeout(timer);
      unsubscribers.forEach(unsubscribe => unsubscribe());
    },
  };
}
