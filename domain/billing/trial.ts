import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { endOfDay } from 'date-fns/endOfDay';
import { z } from 'zod';
import type { Entitlement } from './billingService';

const TRIAL_DAYS = 30;

/** All values are milliseconds since the epoch. */
export const trialSchema = z.object({
  expiresAtMs: z.number(),
  /** The device clock at the last check. */
  clockMs: z.number(),
  /** The trial's own time, which never runs backward. */
  monotonicMs: z.number(),
});
export type Trial = z.infer<typeof trialSchema>;

export function startTrial(now: Date): Trial {
  return {
    expiresAtMs: endOfDay(addDays(now, TRIAL_DAYS)).getTime(),
    clockMs: now.getTime(),
    monotonicMs: now.getTime(),
  };
}

/** Counts the time since the last check, even while the clock is set back. */
export function advanceTrial(trial: Trial, now: Date): Trial {
  const clockMs = now.getTime();
  const clockStepMs = clockMs - trial.clockMs;
  // A step longer than the trial may be a reset clock being corrected, so only `clockMs` counts.
  const elapsedMs =
    clockStepMs > 0 && clockStepMs <= TRIAL_DAYS * millisecondsInDay ? clockStepMs : 0;
  return { ...trial, clockMs, monotonicMs: Math.max(clockMs, trial.monotonicMs + elapsedMs) };
}

export function getTrialEntitlement(trial: Trial): Entitlement {
  if (trial.monotonicMs > trial.expiresAtMs) {
    return { active: false, plan: 'none' };
  }
  // Expressed on the device clock, so that "days left" is right while that clock is behind.
  const expiresAt = new Date(trial.expiresAtMs - (trial.monotonicMs - trial.clockMs));
  return { active: true, plan: 'trial', expiresAt: expiresAt.toISOString() };
}
