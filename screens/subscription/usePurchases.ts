import { useState } from 'react';
import type { NoticeProps } from '../../components/Notice';
import type { PaidPlan } from '../../domain/billing/billingService';
import { type Action, useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { purchasePlan, restorePurchases } from '../../services/billing/entitlement';

interface Purchases {
  purchase: Action<[PaidPlan]>;
  restore: Action<[]>;
  /** Explains the last attempt, unless it succeeded or was cancelled. */
  notice?: NoticeProps;
}

export function usePurchases(): Purchases {
  const services = useServices();
  const [notice, setNotice] = useState<NoticeProps>();
  const showFailure = (): void => setNotice({ tone: 'error', message: t('subscription.failed') });

  const purchase = useAction(async (plan: PaidPlan) => {
    setNotice(undefined);
    if ((await purchasePlan(services, plan)) === 'pending') {
      setNotice({ message: t('subscription.pending') });
    }
  }, showFailure);

  const restore = useAction(async () => {
    setNotice(undefined);
    const isSubscribed = await restorePurchases(services);
    setNotice({
      message: t(isSubscribed ? 'subscription.restored' : 'subscription.nothingToRestore'),
    });
  }, showFailure);

  return { purchase, restore, notice };
}
