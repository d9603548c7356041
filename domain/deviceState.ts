import type { Entitlement } from './billing/billingService';
import { INITIAL_SYNC_STATE, type SyncState } from './sync/syncState';

export const THEME_MODES = ['system', 'light', 'dark'] as const;
export type ThemeMode = (typeof THEME_MODES)[number];

export const TEXT_SCALES = [1, 1.25, 1.5] as const;
export type TextScale = (typeof TEXT_SCALES)[number];

/** Values that belong to one device. None is synced, and only `textScale` is in a backup. */
export interface DeviceState {
  themeMode: ThemeMode;
  textScale: TextScale;
  sync: SyncState;
  /** The last entitlement that the billing service reported. */
  entitlement?: Entitlement;
  lastBackupAt?: string;
  backupReminderDismissedAt?: string;
  /** Tasks most recently added to a quote, newest first. */
  recentTaskIds: string[];
}

export const INITIAL_DEVICE_STATE: DeviceState = {
  themeMode: 'system',
  textScale: 1,
  sync: INITIAL_SYNC_STATE,
  recentTaskIds: [],
};
