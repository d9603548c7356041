import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { Notice } from '../../components/Notice';
import { t } from '../../i18n';
import { FilesCard } from './FilesCard';

/** The paywall's route to every export. */
export function ExportScreen(): ReactElement {
  return (
    <Screen header={{ title: t('subscription.exportData') }}>
      <Notice message={t('subscription.dataIsYours')} />
      <FilesCard />
    </Screen>
  );
}
