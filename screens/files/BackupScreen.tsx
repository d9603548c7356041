import { type ReactElement, useState } from 'react';
import { AppText } from '../../components/AppText';
import { ActionButton } from '../../components/buttons/ActionButton';
import { Card } from '../../components/Card';
import { Screen } from '../../components/layout/Screen';
import { Notice } from '../../components/Notice';
import { ProgressStatus } from '../../components/ProgressBar';
import { useAppSelector } from '../../hooks/useAppStore';
import { useProgressAction } from '../../hooks/useProgressAction';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { shareBackup } from '../../services/backup/createBackup';
import { selectHasRateInputs } from '../../store/selectors/shopSelectors';
import { RestoreCard } from './RestoreCard';
import { useLastBackupText } from './useLastBackupText';

function BackupCard(): ReactElement {
  const services = useServices();
  const lastBackupText = useLastBackupText();
  const [unreadableCount, setUnreadableCount] = useState(0);
  const backup = useProgressAction(async onProgress => {
    setUnreadableCount((await shareBackup(services, onProgress)).unreadableCount);
  });
  return (
    <Card title={t('files.backup')} icon="content-save-outline" helpTopic="backup">
      <AppText>{t('files.backupHint')}</AppText>
      <AppText variant="label" color="textSecondary">
        {lastBackupText}
      </AppText>
      <ProgressStatus label={t('files.backingUp')} action={backup} />
      {unreadableCount > 0 && (
        <Notice tone="warning" message={t('files.leftOut', { count: unreadableCount })} />
      )}
      <ActionButton title={t('files.makeBackup')} isBusy={backup.isRunning} onPress={backup.run} />
    </Card>
  );
}

export function BackupScreen(): ReactElement {
  const hasData = useAppSelector(selectHasRateInputs);
  return (
    <Screen header={{ title: t('files.backupAndRestore') }}>
      {hasData && <BackupCard />}
      <RestoreCard isMainAction={!hasData} />
    </Screen>
  );
}
