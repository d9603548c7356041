import type {
  Entitlement,
  PaidPlan,
  PlanOffer,
  PurchaseOutcome,
} from '../../domain/billing/billingService';
import { applyTimeout } from '../scheduling';
import type { ServiceContext } from '../types';

const STORE_TIMEOUT_MS = 10_000;

function saveEntitlement({ database }: ServiceContext, entitlement: Entitlement): Promise<void> {
  return database.runTransaction(transaction => {
    if (JSON.stringify(entitlement) !== JSON.stringify(transaction.deviceState.entitlement)) {
      transaction.updateDeviceState({ entitlement });
    }
  });
}

async function fetchEntitlement(context: ServiceContext): Promise<void> {
  await saveEntitlement(
    context,
    await applyTimeout(context.adapters.billing.getEntitlement(), STORE_TIMEOUT_MS),
  );
}

/** Never rejects: after a failure or a timeout, the last known entitlement stands. */
export function refreshEntitlement(context: ServiceContext): Promise<void> {
  return fetchEntitlement(context).catch(() => undefined);
}

export async function loadPlans({ adapters }: ServiceContext): Promise<PlanOffer[]> {
  const plans = await applyTimeout(adapters.billing.getPlans(), STORE_TIMEOUT_MS);
  if (plans.length === 0) {
    throw new Error('getPlans returned no plans');
  }
  return plans;
}

/** The purchase itself has no timeout, because the store's dialog waits for the user. */
export async function purchasePlan(
  context: ServiceContext,
  plan: PaidPlan,
): Promise<PurchaseOutcome> {
  const outcome = await context.adapters.billing.purchase(plan);
  if (outcome === 'purchased') {
    await fetchEntitlement(context);
  }
  return outcome;
}

/** Resolves to true when the store has a subscription for this user. */
export async function restorePurchases(context: ServiceContext): Promise<boolean> {
  const entitlement = await context.adapters.billing.restore();
  await saveEntitlement(context, entitlement);
  return entitlement.active && entitlement.plan !== 'trial';
}
