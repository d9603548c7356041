import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import { type Entitlement, PAID_PLANS } from './billingService';

const RENEWAL_GRACE_MS = 3 * millisecondsInDay;

export const subscriptionSchema = z.object({
  plan: z.enum(PAID_PLANS),
  expiresAtMs: z.number().optional(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

/** An offline device cannot learn of a renewal, so a period that has just ended still counts. */
export function isAwaitingRenewal({ expiresAtMs = Infinity }: Subscription, now: Date): boolean {
  const elapsedMs = now.getTime() - expiresAtMs;
  return elapsedMs >= 0 && elapsedMs < RENEWAL_GRACE_MS;
}

export function getSubscriptionEntitlement({ plan, expiresAtMs }: Subscription): Entitlement {
  return {
    active: true,
    plan,
    expiresAt: expiresAtMs ? new Date(expiresAtMs).toISOString() : undefined,
  };
}
