import { addMonths } from 'date-fns/addMonths';
import { AppError } from '../../src/domain/errors';
import type { ProPlan } from '../../src/domain/pro';
import type { Billing, Entitlement } from '../../src/platform/billing';
import type { Clock } from '../../src/platform/clock';

/** `expired` is a monthly plan that ended a month ago. */
export const OWNED_PLANS = ['none', 'monthly', 'yearly', 'lifetime', 'expired'] as const;

/** `pending` and `cancelled` apply to purchases. The last three apply to every call. */
export const STORE_RESPONSES = ['normal', 'pending', 'cancelled', 'refused', 'unreachable', 'never'] as const;

export interface FakeStoreState {
  ownedPlan: (typeof OWNED_PLANS)[number];
  storeResponse: (typeof STORE_RESPONSES)[number];
}

export interface FakeStore {
  getState(): FakeStoreState;
  setState(changes: Partial<FakeStoreState>): void;
}

const PRICES: Record<ProPlan, string> = { monthly: '$2.99', yearly: '$19.99', lifetime: '$49.99' };
const SUBSCRIPTION_MONTHS = { monthly: 1, yearly: 12 };

export function createFakeBilling(store: FakeStore, clock: Clock): Billing {
  async function waitForStore(): Promise<void> {
    const { storeResponse } = store.getState();
    if (storeResponse === 'refused') throw new AppError('storeRefused', 'storeResponse is refused');
    if (storeResponse === 'unreachable')
      throw new AppError('storeUnreachable', 'storeResponse is unreachable');
    if (storeResponse === 'never') await new Promise(() => {});
  }

  async function getEntitlement(): Promise<Entitlement> {
    await waitForStore();
    const { ownedPlan } = store.getState();
    const now = clock.getTime();
    if (ownedPlan === 'none' || ownedPlan === 'lifetime') return { plan: ownedPlan, expiresAt: null };
    if (ownedPlan === 'expired') return { plan: 'monthly', expiresAt: addMonths(now, -1).toISOString() };
    return { plan: ownedPlan, expiresAt: addMonths(now, SUBSCRIPTION_MONTHS[ownedPlan]).toISOString() };
  }

  return {
    getEntitlement,
    restore: getEntitlement,
    openSubscriptionPage: waitForStore,
    openTermsPage: waitForStore,
    subscribeToChanges: () => () => {},
    async getPrices() {
      await waitForStore();
      return PRICES;
    },
    async purchase(plan) {
      await waitForStore();
      const { storeResponse } = store.getState();
      if (storeResponse === 'pending' || storeResponse === 'cancelled') return { status: storeResponse };
      store.setState({ ownedPlan: plan });
      return { status: 'purchased', entitlement: await getEntitlement() };
    },
  };
}
