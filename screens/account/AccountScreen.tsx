import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { ActionButton } from '../../components/buttons/ActionButton';
import { HelpButton } from '../../components/buttons/HelpButton';
import { MenuRow } from '../../components/buttons/MenuRow';
import { Card } from '../../components/Card';
import { Screen } from '../../components/layout/Screen';
import { Notice } from '../../components/Notice';
import { ReceiptRow } from '../../components/Receipt';
import { ConfirmSheet, DeleteSheet } from '../../components/sheets/ConfirmSheet';
import { useOpenSheet } from '../../components/sheets/sheetContext';
import { StateMessage } from '../../components/StateMessage';
import { showToast } from '../../components/toasts/showToast';
import { formatNumber } from '../../domain/money';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { deleteAccount, signOut } from '../../services/sync/account';
import { selectSyncState, selectSyncStatus } from '../../store/selectors/appSelectors';
import { FirstSyncProgress } from './FirstSyncProgress';
import { useSyncIndicatorText } from './useSyncIndicatorText';

function SignedInAccount(): ReactElement {
  const services = useServices();
  const navigation = useAppNavigation();
  const openSheet = useOpenSheet();
  const syncText = useSyncIndicatorText();
  const { email, invalidRecordKeys } = useAppSelector(selectSyncState);
  const { hasSession, phase, pendingCount, rejectedCount } = useAppSelector(selectSyncStatus);
  const manualSync = useAction(() => services.syncEngine.sync());

  function confirmSignOut(): void {
    openSheet(
      <ConfirmSheet
        title={t('account.signOutTitle')}
        message={t('account.signOutMessage', { count: pendingCount })}
        confirmTitle={t('account.signOut')}
        onConfirm={() => signOut(services)}
      />,
    );
  }

  function confirmDeletion(): void {
    openSheet(
      <DeleteSheet
        title={t('account.deleteTitle')}
        message={t('account.deleteMessage')}
        onConfirm={() => deleteAccount(services).then(() => showToast(t('account.deleted')))}
      />,
    );
  }

  const footer = hasSession ? (
    <ActionButton
      icon="sync"
      title={t('account.syncNow')}
      isBusy={phase === 'syncing'}
      onPress={manualSync.run}
    />
  ) : (
    <ActionButton title={t('account.signIn')} onPress={() => navigation.navigate('SignIn')} />
  );
  return (
    <Screen header={{ title: t('account.title') }} footer={footer}>
      {!hasSession && <Notice tone="warning" message={t('account.sessionExpired')} />}
      {phase === 'failed' && <Notice tone="warning" message={t('account.syncFailed')} />}
      <Card title={t('account.sync')} icon="cloud-sync-outline" helpTopic="sync">
        <AppText variant="strong">{email}</AppText>
        <AppText variant="secondary">{syncText}</AppText>
        <FirstSyncProgress />
        {hasSession && (
          <ReceiptRow
            label={t('account.changesWaiting')}
            amount={formatNumber(pendingCount)}
            testID="pending-count"
          />
        )}
        {rejectedCount > 0 && (
          <Notice tone="warning" message={t('account.rejected', { count: rejectedCount })} />
        )}
        {invalidRecordKeys.length > 0 && (
          <Notice
            tone="warning"
            message={t('account.invalid', { count: invalidRecordKeys.length })}
          />
        )}
      </Card>
      <Card>
        <MenuRow icon="logout" title={t('account.signOut')} onPress={confirmSignOut} />
        {hasSession && (
          <MenuRow
            icon="account-remove-outline"
            isDestructive
            title={t('account.delete')}
            onPress={confirmDeletion}
          />
        )}
      </Card>
    </Screen>
  );
}

export function AccountScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { isSignedIn } = useAppSelector(selectSyncState);
  if (isSignedIn) {
    return <SignedInAccount />;
  }
  return (
    <Screen
      header={{ title: t('account.title'), action: <HelpButton topic="sync" /> }}
      footer={
        <ActionButton title={t('account.signIn')} onPress={() => navigation.navigate('SignIn')} />
      }
    >
      <StateMessage
        icon="cloud-sync-outline"
        title={t('account.optionalTitle')}
        message={t('account.optionalMessage')}
      />
    </Screen>
  );
}
