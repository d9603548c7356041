import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { ActionButton } from '../../components/buttons/ActionButton';
import { Card, Panel } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { ProgressStatus } from '../../components/ProgressBar';
import { ReceiptRow, ReceiptRows } from '../../components/Receipt';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useOpenSheet } from '../../components/sheets/sheetContext';
import { showToast } from '../../components/toasts/showToast';
import { formatTimestampDate } from '../../domain/dates';
import { formatNumber } from '../../domain/money';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useProgressAction } from '../../hooks/useProgressAction';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import {
  restoreBackup,
  validateBackup,
  type ValidatedBackup,
} from '../../services/backup/restoreBackup';
import { selectSyncState } from '../../store/selectors/appSelectors';

const COUNTED_TYPES = ['task', 'customer', 'quote', 'invoice', 'payment'] as const;

function RestoreConfirmationSheet({
  backup,
  onConfirm,
}: {
  backup: ValidatedBackup;
  onConfirm: () => void;
}): ReactElement {
  const { isSignedIn } = useAppSelector(selectSyncState);
  return (
    <ConfirmSheet
      isDestructive
      title={t('files.restoreTitle')}
      message={t('files.restoreMessage')}
      confirmTitle={t('files.restore')}
      onConfirm={onConfirm}
    >
      {isSignedIn && <Notice tone="warning" message={t('files.restoreSyncWarning')} />}
      <Panel>
        {!!backup.createdAt && (
          <ReceiptRow
            label={t('files.backupDate')}
            amount={formatTimestampDate(backup.createdAt)}
          />
        )}
        <ReceiptRows
          rows={COUNTED_TYPES.map(entityType => ({
            label: t(`files.counts.${entityType}`),
            amount: formatNumber(backup.recordCounts[entityType]),
          }))}
        />
      </Panel>
    </ConfirmSheet>
  );
}

export function RestoreCard({ isMainAction }: { isMainAction: boolean }): ReactElement {
  const services = useServices();
  const navigation = useAppNavigation();
  const openSheet = useOpenSheet();

  const restore = useProgressAction(async (onProgress, backup: ValidatedBackup): Promise<void> => {
    await restoreBackup(services, backup, onProgress);
    disableGuard();
    navigation.reset({ routes: [{ name: 'Home' }] });
    showToast(t('files.restored'));
  });
  // Back does nothing during a restore, because the other screens' data is about to be replaced.
  const disableGuard = useDiscardGuard(false, restore.isRunning ? () => undefined : undefined);

  const validation = useProgressAction(async onProgress => {
    const file = await services.adapters.filePicker.pickFile();
    if (file) {
      const backup = await validateBackup(services, file, onProgress);
      openSheet(<RestoreConfirmationSheet backup={backup} onConfirm={() => restore.run(backup)} />);
    }
  });

  return (
    <Card title={t('files.restore')} icon="backup-restore">
      <AppText>{t('files.restoreHint')}</AppText>
      <ProgressStatus label={t('files.reading')} action={validation} />
      <ProgressStatus label={t('files.restoring')} action={restore} />
      <ActionButton
        variant={isMainAction ? 'filled' : 'outline'}
        title={t('files.chooseBackup')}
        isDisabled={restore.isRunning}
        onPress={validation.run}
      />
    </Card>
  );
}
