import { z } from 'zod';
import type { Clock, KeyValueStorage, StoreBilling } from '../../adapters/types';
import {
  type BillingService,
  type Entitlement,
  PAID_PLANS,
  type PaidPlan,
} from '../../domain/billing/billingService';
import {
  advanceTrial,
  getTrialEntitlement,
  startTrial,
  trialSchema,
} from '../../domain/billing/trial';
import { tryParseJson } from '../../domain/json';

/** Outside the database's keys, so that a restore cannot change the trial. */
const TRIAL_KEY = 'trial';

const purchaseOutcomeSchema = z.enum(['purchased', 'cancelled', 'pending']);

export interface StoreBillingDependencies {
  /** Null on a platform that has no billing module. */
  store: StoreBilling | null;
  storage: KeyValueStorage;
  clock: Clock;
}

export function getProductId(plan: PaidPlan): string {
  return `com.ratewright.app.${plan}`;
}

/** The release implementation: a store subscription when there is one, otherwise the trial. */
export function createStoreBillingService({
  store,
  storage,
  clock,
}: StoreBillingDependencies): BillingService {
  function requireStore(): StoreBilling {
    if (!store) {
      throw new Error('The StoreBilling native module is not available on this platform');
    }
    return store;
  }

  async function updateTrial(): Promise<Entitlement> {
    const values = await storage.getMany([TRIAL_KEY]);
    const storedTrial = trialSchema.safeParse(tryParseJson(values[TRIAL_KEY])).data;
    const trial = storedTrial
      ? advanceTrial(storedTrial, clock.getNow())
      : startTrial(clock.getNow());
    await storage.setMany({ [TRIAL_KEY]: JSON.stringify(trial) });
    return getTrialEntitlement(trial);
  }

  async function getEntitlement(): Promise<Entitlement> {
    const trialEntitlement = await updateTrial();
    const subscriptions = (await store?.getActiveSubscriptions()) ?? [];
    for (const plan of PAID_PLANS) {
      const subscription = subscriptions.find(({ productId }) => productId === getProductId(plan));
      if (subscription) {
        const { expiresAtMs } = subscription;
        return {
          active: true,
          plan,
          expiresAt: expiresAtMs ? new Date(expiresAtMs).toISOString() : undefined,
        };
      }
    }
    return trialEntitlement;
  }

  return {
    getEntitlement,
    async getPlans() {
      const products = await requireStore().getProducts(PAID_PLANS.map(getProductId));
      return PAID_PLANS.flatMap(plan => {
        const product = products.find(({ productId }) => productId === getProductId(plan));
        return product ? [{ plan, displayPrice: product.displayPrice }] : [];
      });
    },
    async purchase(plan) {
      return purchaseOutcomeSchema.parse(await requireStore().purchaseProduct(getProductId(plan)));
    },
    async restore() {
      await requireStore().restorePurchases();
      return getEntitlement();
    },
    addChangeListener(listener) {
      const subscription = store?.onSubscriptionsChanged(listener);
      return () => subscription?.remove();
    },
  };
}
