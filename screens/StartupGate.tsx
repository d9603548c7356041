import { type ReactNode, useCallback } from 'react';
import { Screen } from '../components/layout/Screen';
import { LoadingRows, StateMessage } from '../components/StateMessage';
import { useAppDispatch } from '../hooks/useAppStore';
import { useAsyncResult } from '../hooks/useAsyncResult';
import { t } from '../i18n';
import { describeError } from '../i18n/errorMessages';
import { startApp } from '../store/thunks/startupThunks';

/** Renders `children` once the data is loaded. A failed read shows Retry, never onboarding. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const dispatch = useAppDispatch();
  const startup = useAsyncResult(useCallback(() => dispatch(startApp()), [dispatch]));
  if (startup.status === 'loaded') {
    return children;
  }
  return (
    <Screen>
      {startup.status === 'loading' ? (
        <LoadingRows />
      ) : (
        <StateMessage
          icon="database-alert-outline"
          title={t('startup.failedTitle')}
          message={describeError(startup.error)}
          onRetry={startup.retry}
        />
      )}
    </Screen>
  );
}
