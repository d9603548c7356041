import type { ReactElement } from 'react';
import { ProgressBar } from '../../components/ProgressBar';
import { formatNumber } from '../../domain/money';
import { useFocusedSelector } from '../../hooks/useAppStore';
import { t } from '../../i18n';
import { selectSyncStatus } from '../../store/selectors/appSelectors';

/** Shown while everything is being synced, as after signing in or restoring. */
export function FirstSyncProgress(): ReactElement | null {
  const transferredCount = useFocusedSelector(state => {
    const status = selectSyncStatus(state);
    return status.phase === 'syncing' && !status.lastSyncedAt ? status.transferredCount : undefined;
  });
  return transferredCount === undefined ? null : (
    <ProgressBar label={t('account.firstSync', { number: formatNumber(transferredCount) })} />
  );
}
