import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFocusedSelector } from '../../hooks/useAppStore';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import {
  selectIsBackupReminderDue,
  selectIsReadOnly,
  selectIsSessionExpired,
  selectTrialDaysLeft,
} from '../../store/selectors/appSelectors';
import { FirstSyncProgress } from '../account/FirstSyncProgress';

const TRIAL_NOTICE_DAYS = 7;

/** What needs the owner's attention, above the list of quotes. */
export function HomeNotices(): ReactElement {
  const navigation = useAppNavigation();
  const { database } = useServices();
  const now = useCurrentTime();
  const isReadOnly = useFocusedSelector(selectIsReadOnly);
  const trialDaysLeft = useFocusedSelector(state => selectTrialDaysLeft(state, now));
  const isSessionExpired = useFocusedSelector(selectIsSessionExpired);
  const isBackupDue = useFocusedSelector(state => selectIsBackupReminderDue(state, now));
  const unreadableCount = useFocusedSelector(state => state.app.unreadableRecordCount);
  const reminderDismissal = useAction(() =>
    database.updateDeviceState({ backupReminderDismissedAt: now.toISOString() }),
  );
  const openPaywall = (): void => navigation.navigate('Paywall');
  return (
    <>
      {isReadOnly && (
        <Notice tone="warning" message={t('subscription.readOnlyNotice')} onPress={openPaywall} />
      )}
      {trialDaysLeft !== undefined && trialDaysLeft <= TRIAL_NOTICE_DAYS && (
        <Notice
          message={t('subscription.trialDaysLeft', { count: trialDaysLeft })}
          onPress={openPaywall}
        />
      )}
      {isSessionExpired && (
        <Notice
          tone="warning"
          message={t('account.sessionExpired')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      {unreadableCount > 0 && (
        <Notice
          tone="warning"
          message={t('startup.unreadableRecords', { count: unreadableCount })}
        />
      )}
      {isBackupDue && (
        <Notice
          tone="warning"
          message={t('files.backupReminder')}
          onPress={() => navigation.navigate('Backup')}
          onDismiss={reminderDismissal.run}
        />
      )}
      <FirstSyncProgress />
    </>
  );
}
