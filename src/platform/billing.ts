import type { ProPlan } from '../domain/pro';

export interface Entitlement {
  plan: ProPlan | 'none';
  /** The ISO time until which the plan holds without another answer from the store, or null for no limit. */
  expiresAt: string | null;
}

export type PurchaseResult =
  { status: 'purchased'; entitlement: Entitlement } | { status: 'pending' } | { status: 'cancelled' };

/** Every asynchronous method may reject with `storeUnreachable` or `storeRefused`. */
export interface Billing {
  getEntitlement(): Promise<Entitlement>;
  /** Returns the localized price text of each plan. */
  getPrices(): Promise<Record<ProPlan, string>>;
  purchase(plan: ProPlan): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  openSubscriptionPage(): Promise<void>;
}
