import { useEffect } from 'react';
import { AppState } from 'react-native';
import { refreshEntitlement } from '../services/billing/entitlement';
import { startSyncScheduler } from '../services/sync/syncScheduler';
import { useServices } from './useServices';

/** Detects a trial or subscription that ends while the app is open. */
const ENTITLEMENT_CHECK_INTERVAL_MS = 60_000;

/** Keeps sync and the entitlement current while the component is mounted. */
export function useBackgroundServices(): void {
  const services = useServices();
  useEffect(() => {
    const checkEntitlement = (): Promise<void> => refreshEntitlement(services);
    const scheduler = startSyncScheduler(services);
    const timer = setInterval(checkEntitlement, ENTITLEMENT_CHECK_INTERVAL_MS);
    const removeBillingListener = services.adapters.billing.addChangeListener(checkEntitlement);
    const appStateSubscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        scheduler.requestSync();
        checkEntitlement();
      }
    });
    checkEntitlement();
    return () => {
      scheduler.stop();
      clearInterval(timer);
      removeBillingListener();
      appStateSubscription.remove();
    };
  }, [services]);
}
