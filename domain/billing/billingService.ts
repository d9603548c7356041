export const PAID_PLANS = ['yearly', 'quarterly', 'monthly'] as const;
export type PaidPlan = (typeof PAID_PLANS)[number];

export interface Entitlement {
  active: boolean;
  plan: PaidPlan | 'trial' | 'none';
  expiresAt?: string;
}

export interface PlanOffer {
  plan: PaidPlan;
  /** Localized by the store, currency symbol included. */
  displayPrice: string;
}

/** A failed purchase rejects instead. */
export type PurchaseOutcome = 'purchased' | 'cancelled' | 'pending';

export interface BillingService {
  getEntitlement(): Promise<Entitlement>;
  getPlans(): Promise<PlanOffer[]>;
  purchase(plan: PaidPlan): Promise<PurchaseOutcome>;
  restore(): Promise<Entitlement>;
  /** Calls `listener` when getEntitlement may give a new answer. Returns the unsubscriber. */
  addChangeListener(listener: () => void): () => void;
}
