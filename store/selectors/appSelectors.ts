import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { Entitlement } from '../../domain/billing/billingService';
import type { DeviceState } from '../../domain/deviceState';
import type { SyncState } from '../../domain/sync/syncState';
import type { SyncStatus } from '../../services/sync/syncEngine';
import type { RootState } from '../createStore';

const BACKUP_REMINDER_DAYS = 14;

export const selectDeviceState = (state: RootState): DeviceState => state.app.deviceState;
export const selectSyncState = (state: RootState): SyncState => state.app.deviceState.sync;
export const selectSyncStatus = (state: RootState): SyncStatus => state.app.syncStatus;
export const selectEntitlement = (state: RootState): Entitlement | undefined =>
  state.app.deviceState.entitlement;

/** False until the billing service has answered once, so a failed check locks nobody out. */
export function selectIsReadOnly(state: RootState): boolean {
  return selectEntitlement(state)?.active === false;
}

export function selectIsSessionExpired(state: RootState): boolean {
  return selectSyncState(state).isSignedIn && !selectSyncStatus(state).hasSession;
}

/** Returns 0 on the trial's last day, and undefined outside a trial. */
export function selectTrialDaysLeft(state: RootState, now: Date): number | undefined {
  const entitlement = selectEntitlement(state);
  if (entitlement?.plan !== 'trial' || !entitlement.expiresAt) {
    return undefined;
  }
  return Math.max(differenceInCalendarDays(new Date(entitlement.expiresAt), now), 0);
}

/** Due without an account, 14 days after the first quote, the last backup or the last dismissal. */
export function selectIsBackupReminderDue(state: RootState, now: Date): boolean {
  const { lastBackupAt, backupReminderDismissedAt, sync } = selectDeviceState(state);
  const oldestQuote = state.summaries.quote.at(-1);
  if (!oldestQuote || sync.isSignedIn) {
    return false;
  }
  return [oldestQuote.createdAt, lastBackupAt, backupReminderDismissedAt].every(
    timestamp =>
      !timestamp || differenceInCalendarDays(now, new Date(timestamp)) >= BACKUP_REMINDER_DAYS,
  );
}
