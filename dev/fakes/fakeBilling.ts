import type { Clock } from '../../adapters/types';
import type {
  BillingService,
  Entitlement,
  PaidPlan,
  PlanOffer,
  PurchaseOutcome,
} from '../../domain/billing/billingService';
import { advanceTrial, getTrialEntitlement, startTrial } from '../../domain/billing/trial';

export interface FakeBillingState {
  plan: Entitlement['plan'];
  storeBehavior: 'succeeds' | 'cancels' | 'staysPending' | 'fails' | 'timesOut';
}

export interface FakeBilling extends BillingService {
  /** Changes the fake's answers and notifies the app, as a store would. */
  setState(changes: Partial<FakeBillingState>): void;
  getState(): FakeBillingState;
}

const SAMPLE_OFFERS: PlanOffer[] = [
  { plan: 'yearly', displayPrice: '$299.99' },
  { plan: 'quarterly', displayPrice: '$89.99' },
  { plan: 'monthly', displayPrice: '$34.99' },
];

export function createFakeBilling(clock: Clock): FakeBilling {
  const listeners = new Set<() => void>();
  const trial = startTrial(clock.getNow());
  let state: FakeBillingState = { plan: 'trial', storeBehavior: 'succeeds' };

  function setState(changes: Partial<FakeBillingState>): void {
    state = { ...state, ...changes };
    listeners.forEach(listener => listener());
  }

  async function callStore<Result>(getResult: () => Result): Promise<Result> {
    if (state.storeBehavior === 'fails') {
      throw new Error('storeBehavior is "fails"');
    }
    return state.storeBehavior === 'timesOut' ? new Promise(() => {}) : getResult();
  }

  function getEntitlement(): Entitlement {
    const { plan } = state;
    return plan === 'trial'
      ? getTrialEntitlement(advanceTrial(trial, clock.getNow()))
      : { active: plan !== 'none', plan };
  }

  function completePurchase(plan: PaidPlan): PurchaseOutcome {
    if (state.storeBehavior !== 'succeeds') {
      return state.storeBehavior === 'cancels' ? 'cancelled' : 'pending';
    }
    setState({ plan });
    return 'purchased';
  }

  return {
    setState,
    getState: () => state,
    getEntitlement: () => callStore(getEntitlement),
    getPlans: () => callStore(() => SAMPLE_OFFERS),
    purchase: plan => callStore(() => completePurchase(plan)),
    restore: () => callStore(getEntitlement),
    addChangeListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
