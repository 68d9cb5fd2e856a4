import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import {
  loadStoreBillingModule,
  type NativeErrorCode,
  type OwnedProduct,
  type StoreBillingModule,
} from '../../modules/store-billing';
import { createEntitlement, selectLongestEntitlement, type Entitlement } from '../domain/entitlement';
import { AppError } from '../domain/errors';
import { PRO_PLANS, type ProPlan } from '../domain/pro';
import { systemClock, type Clock } from './clock';

export type { Entitlement };

/** The localized price text of each plan. */
export type Prices = Record<ProPlan, string>;

export type PurchaseResult =
  { status: 'purchased'; entitlement: Entitlement } | { status: 'pending' } | { status: 'cancelled' };

/** Every request to the store may reject with `storeUnreachable`, `storeRefused` or `cancelled`. */
export interface Billing {
  /** Reads the store's records on the device, which miss a renewal while it is offline. */
  getEntitlement(): Promise<Entitlement>;
  getPrices(): Promise<Prices>;
  purchase(plan: ProPlan): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  /** Calls `listener` after a renewal, a refund or a late payment. Returns the function that unsubscribes it. */
  subscribeToChanges(listener: () => void): () => void;
  openSubscriptionPage(): Promise<void>;
  openTermsPage(): Promise<void>;
}

const PRODUCT_IDS: Record<ProPlan, string> = {
  monthly: 'app.conferra.pro.monthly',
  yearly: 'app.conferra.pro.yearly',
  lifetime: 'app.conferra.pro.lifetime',
};

const APP_STORE_URLS = {
  subscriptions: 'https://apps.apple.com/account/subscriptions',
  terms: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
};
const GOOGLE_PLAY_URLS = {
  subscriptions: 'https://play.google.com/store/account/subscriptions',
  terms: 'https://play.google.com/about/play-terms/',
};

const ERROR_CODES: Record<NativeErrorCode, string> = {
  ERR_STORE_UNREACHABLE: 'storeUnreachable',
  ERR_STORE_REFUSED: 'storeRefused',
  ERR_STORE_CANCELLED: 'cancelled',
};

const QUERY_TIMEOUT_MS = 20_000;

async function callStore<Result>(request: (store: StoreBillingModule) => Promise<Result>): Promise<Result> {
  const store = loadStoreBillingModule();
  if (!store) throw new AppError('storeUnreachable', 'This build has no StoreBilling native module');
  try {
    return await request(store);
  } catch (cause) {
    const { code } = cause as { code: NativeErrorCode };
    throw new AppError(ERROR_CODES[code] ?? 'storeRefused', `StoreBilling rejected with code ${code}`, {
      cause,
    });
  }
}

/** Only for a query without a prompt: a purchase or a restore waits for the user. */
function applyTimeout<Result>(query: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timerId = setTimeout(
      () => reject(new AppError('storeUnreachable', `StoreBilling timed out after ${QUERY_TIMEOUT_MS} ms`)),
      QUERY_TIMEOUT_MS,
    );
    query.then(resolve, reject).finally(() => clearTimeout(timerId));
  });
}

async function getPrices(): Promise<Prices> {
  const pricesById = await applyTimeout(callStore((store) => store.getPrices(Object.values(PRODUCT_IDS))));

  function getPrice(plan: ProPlan): string {
    const price = pricesById[PRODUCT_IDS[plan]];
    if (!price)
      throw new AppError('storeUnreachable', `The store has no price for productId ${PRODUCT_IDS[plan]}`);
    return price;
  }

  return { monthly: getPrice('monthly'), yearly: getPrice('yearly'), lifetime: getPrice('lifetime') };
}

function deriveEntitlement(ownedProducts: OwnedProduct[], now: Date): Entitlement {
  const entitlements = ownedProducts.flatMap(({ productId, expirationTime }) => {
    const plan = PRO_PLANS.find((candidate) => PRODUCT_IDS[candidate] === productId);
    return plan ? [createEntitlement(plan, now, expirationTime)] : [];
  });
  return selectLongestEntitlement(entitlements);
}

export function createDeviceBilling(clock: Clock = systemClock): Billing {
  const urls = Platform.OS === 'ios' ? APP_STORE_URLS : GOOGLE_PLAY_URLS;

  async function getEntitlement(): Promise<Entitlement> {
    const ownedProducts = await applyTimeout(callStore((store) => store.getOwnedProducts()));
    return deriveEntitlement(ownedProducts, clock.getTime());
  }

  return {
    getEntitlement,
    getPrices,
    async purchase(plan) {
      const status = await callStore((store) => store.purchaseProduct(PRODUCT_IDS[plan]));
      if (status === 'purchased') return { status, entitlement: createEntitlement(plan, clock.getTime()) };
      if (status !== 'alreadyOwned') return { status };
      // Google Play also reports a product as owned while its payment is pending.
      const entitlement = await getEntitlement();
      return entitlement.plan === 'none' ? { status: 'pending' } : { status: 'purchased', entitlement };
    },
    async restore() {
      return deriveEntitlement(await callStore((store) => store.restoreProducts()), clock.getTime());
    },
    subscribeToChanges(listener) {
      const subscription = loadStoreBillingModule()?.addListener('onPurchasesChanged', listener);
      return () => subscription?.remove();
    },
    async openSubscriptionPage() {
      await openURL(urls.subscriptions);
    },
    async openTermsPage() {
      await openURL(urls.terms);
    },
  };
}
