import { z } from 'zod';
import type { Clock, KeyValueStorage, StoreBilling } from '../../adapters/types';
import {
  type BillingService,
  type Entitlement,
  PAID_PLANS,
  type PaidPlan,
} from '../../domain/billing/billingService';
import {
  getSubscriptionEntitlement,
  isAwaitingRenewal,
  type Subscription,
  subscriptionSchema,
} from '../../domain/billing/subscription';
import {
  advanceTrial,
  getTrialEntitlement,
  startTrial,
  trialSchema,
} from '../../domain/billing/trial';
import { tryParseJson } from '../../domain/json';

// These keys are outside the database's datasets, so a restore cannot change them.
const TRIAL_KEY = 'trial';
const SUBSCRIPTION_KEY = 'subscription';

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

  async function readValue<Value>(
    key: string,
    schema: z.ZodType<Value>,
  ): Promise<Value | undefined> {
    return schema.safeParse(tryParseJson((await storage.getMany([key]))[key])).data;
  }

  async function updateTrial(): Promise<Entitlement> {
    const storedTrial = await readValue(TRIAL_KEY, trialSchema);
    const trial = storedTrial
      ? advanceTrial(storedTrial, clock.getNow())
      : startTrial(clock.getNow());
    await storage.setMany({ [TRIAL_KEY]: JSON.stringify(trial) });
    return getTrialEntitlement(trial);
  }

  async function findSubscription(): Promise<Subscription | undefined> {
    const activeProducts = (await store?.getActiveSubscriptions()) ?? [];
    for (const plan of PAID_PLANS) {
      const product = activeProducts.find(({ productId }) => productId === getProductId(plan));
      if (product) {
        const subscription = { plan, expiresAtMs: product.expiresAtMs };
        await storage.setMany({ [SUBSCRIPTION_KEY]: JSON.stringify(subscription) });
        return subscription;
      }
    }
    const lastSubscription = await readValue(SUBSCRIPTION_KEY, subscriptionSchema);
    return lastSubscription && isAwaitingRenewal(lastSubscription, clock.getNow())
      ? lastSubscription
      : undefined;
  }

  async function getEntitlement(): Promise<Entitlement> {
    const trialEntitlement = await updateTrial();
    const subscription = await findSubscription();
    return subscription ? getSubscriptionEntitlement(subscription) : trialEntitlement;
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
