export type PaidPlan = 'yearly' | 'quarterly' | 'monthly';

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
  /** Returns the unsubscriber. */
  addChangeListener(listener: (entitlement: Entitlement) => void): () => void;
}
