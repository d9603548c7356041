import { useAppSelector } from '../../hooks/useAppStore';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { t } from '../../i18n';
import { selectEntitlement, selectTrialDaysLeft } from '../../store/selectors/appSelectors';

/** One line that states the current plan. Empty until the billing service has answered. */
export function useSubscriptionText(): string {
  const now = useCurrentTime();
  const plan = useAppSelector(selectEntitlement)?.plan;
  const trialDaysLeft = useAppSelector(state => selectTrialDaysLeft(state, now));
  switch (plan) {
    case undefined:
      return '';
    case 'none':
      return t('subscription.ended');
    case 'trial':
      return t('subscription.trialDaysLeft', { count: trialDaysLeft ?? 0 });
    default:
      return t('subscription.activePlan', { plan: t(`subscription.plans.${plan}.name`) });
  }
}
