import { isProActive, type ProPlan } from './pro';
import type { Settings } from './settings';

export interface Entitlement {
  plan: ProPlan | 'none';
  /** The ISO time until which the plan holds without another response from the store, or null for no limit. */
  expiresAt: string | null;
}

export type ProStatus = 'none' | 'active' | 'expired';

export const NO_ENTITLEMENT: Entitlement = { plan: 'none', expiresAt: null };

const DAY_MS = 24 * 60 * 60 * 1000;
const BILLING_PERIOD_DAYS = { monthly: 31, yearly: 366 };
/** How long a subscription holds after its renewal date while the store is unreachable. */
const OFFLINE_GRACE_DAYS = 30;

/**
 * Returns the entitlement for a plan that the store lists as owned at `now`. `expirationTime` is in the past
 * during the store's own grace period. Google Play reports none, so a whole billing period is assumed.
 */
export function createEntitlement(plan: ProPlan, now: Date, expirationTime?: number): Entitlement {
  if (plan === 'lifetime') return { plan, expiresAt: null };
  const renewalTime = expirationTime ?? now.getTime() + BILLING_PERIOD_DAYS[plan] * DAY_MS;
  // Rounding to a day keeps the result equal across the refreshes of one day, which then write nothing.
  const renewalDay = Math.ceil(Math.max(renewalTime, now.getTime()) / DAY_MS);
  return {
    plan,
    expiresAt: new Date((renewalDay + OFFLINE_GRACE_DAYS) * DAY_MS).toISOString(),
  };
}

/** Returns milliseconds since the epoch: 0 without a plan, and Infinity for a plan without a limit. */
export function getEndTime({ plan, expiresAt }: Entitlement): number {
  if (plan === 'none') return 0;
  return expiresAt === null ? Infinity : Date.parse(expiresAt);
}

export function selectLongestEntitlement(entitlements: Entitlement[]): Entitlement {
  return entitlements.reduce(
    (longest, entitlement) => (getEndTime(entitlement) > getEndTime(longest) ? entitlement : longest),
    NO_ENTITLEMENT,
  );
}

/** A subscription that the store no longer lists stays on record as expired. A lifetime plan was refunded. */
export function endEntitlement({ plan }: Entitlement, now: Date): Entitlement {
  return plan === 'lifetime' ? NO_ENTITLEMENT : { plan, expiresAt: now.toISOString() };
}

export function getProStatus(settings: Settings, now: Date): ProStatus {
  if (settings.proEntitlement === 'none') return 'none';
  return isProActive(settings, now) ? 'active' : 'expired';
}

export function isSubscription(plan: Entitlement['plan']): boolean {
  return plan === 'monthly' || plan === 'yearly';
}
