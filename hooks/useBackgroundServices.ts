import { useEffect } from 'react';
import { AppState } from 'react-native';
import { getLocalDate } from '../domain/dates';
import { refreshEntitlement } from '../services/billing/entitlement';
import { startSyncScheduler } from '../services/sync/syncScheduler';
import { dateObserved } from '../store/slices/appSlice';
import { useAppDispatch } from './useAppStore';
import { useServices } from './useServices';

/** Detects a new day, and a trial or subscription that ends, while the app is open. */
const REFRESH_INTERVAL_MS = 60_000;

/** Keeps sync, the date and the entitlement current while the component is mounted. */
export function useBackgroundServices(): void {
  const services = useServices();
  const dispatch = useAppDispatch();
  useEffect(() => {
    function refreshDateAndEntitlement(): void {
      dispatch(dateObserved(getLocalDate(services.adapters.clock.getNow())));
      refreshEntitlement(services);
    }

    const scheduler = startSyncScheduler(services);
    const timer = setInterval(refreshDateAndEntitlement, REFRESH_INTERVAL_MS);
    const removeBillingListener =
      services.adapters.billing.addChangeListener(refreshDateAndEntitlement);
    const appStateSubscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        scheduler.requestSync();
        refreshDateAndEntitlement();
      }
    });
    refreshDateAndEntitlement();
    return () => {
      scheduler.stop();
      clearInterval(timer);
      removeBillingListener();
      appStateSubscription.remove();
    };
  }, [services, dispatch]);
}
