import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { useFocusedSelector } from '../../hooks/useAppStore';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { t } from '../../i18n';
import { selectSyncStatus } from '../../store/selectors/appSelectors';

/** "Synced at …" only while nothing is waiting to be pushed. */
export function useSyncIndicatorText(): string {
  const now = useCurrentTime();
  const syncedAt = useFocusedSelector(state => {
    const { pendingCount, lastSyncedAt } = selectSyncStatus(state);
    return pendingCount === 0 ? lastSyncedAt : undefined;
  });
  if (!syncedAt) {
    return t('account.savedOnDevice');
  }
  const syncTime = new Date(syncedAt);
  return t('account.syncedAt', {
    time: format(syncTime, isSameDay(syncTime, now) ? 'h:mm a' : 'h:mm a, MMM d'),
  });
}
