import { formatTimestampDate } from '../../domain/dates';
import { useAppSelector } from '../../hooks/useAppStore';
import { t } from '../../i18n';
import { selectDeviceState } from '../../store/selectors/appSelectors';

export function useLastBackupText(): string {
  const lastBackupAt = useAppSelector(state => selectDeviceState(state).lastBackupAt);
  return lastBackupAt
    ? t('files.lastBackup', { date: formatTimestampDate(lastBackupAt) })
    : t('files.noBackup');
}
