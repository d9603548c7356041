import type { ReactElement } from 'react';
import { MenuRow } from '../../components/buttons/MenuRow';
import { Card } from '../../components/Card';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { t } from '../../i18n';
import { useLastBackupText } from './useLastBackupText';
import { usePriceBookExport } from './usePriceBookExport';

/** Everything here also works in read-only mode. */
export function FilesCard(): ReactElement {
  const navigation = useAppNavigation();
  const priceBookExport = usePriceBookExport();
  const lastBackupText = useLastBackupText();
  return (
    <Card title={t('files.title')} icon="folder-outline">
      <MenuRow
        title={t('files.backupAndRestore')}
        subtitle={lastBackupText}
        onPress={() => navigation.navigate('Backup')}
      />
      <MenuRow
        title={t('files.exportCsv')}
        subtitle={t('files.exportCsvHint')}
        onPress={priceBookExport.run}
      />
      <MenuRow
        title={t('accounting.open')}
        subtitle={t('accounting.openHint')}
        onPress={() => navigation.navigate('AccountingExport')}
      />
    </Card>
  );
}
