import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { loadStoreBillingModule } from '../../modules/store-billing';
import { createDeviceBilling } from '../../src/platform/billing';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('../../modules/store-billing', () => ({ loadStoreBillingModule: jest.fn() }));

const MONTHLY_ID = 'app.conferra.pro.monthly';
const YEARLY_ID = 'app.conferra.pro.yearly';
const LIFETIME_ID = 'app.conferra.pro.lifetime';

const store = {
  getPrices: jest.fn(),
  getOwnedProducts: jest.fn(),
  restoreProducts: jest.fn(),
  purchaseProduct: jest.fn(),
  addListener: jest.fn(),
};
const billing = createDeviceBilling({ getTime: () => new Date('2027-03-01T00:00:00Z') });

beforeEach(() => {
  Object.values(store).forEach((method) => method.mockReset());
  jest.mocked(loadStoreBillingModule).mockReturnValue(store);
});

afterEach(() => jest.useRealTimers());

describe('getEntitlement', () => {
  test.each([
    ['no product grants nothing', [], 'none', null],
    ['an unknown product grants nothing', [{ productId: 'other' }], 'none', null],
    [
      'lifetime outranks a subscription',
      [{ productId: YEARLY_ID }, { productId: LIFETIME_ID }],
      'lifetime',
      null,
    ],
    [
      'a subscription holds for 30 days after its renewal date',
      [{ productId: MONTHLY_ID, expirationTime: Date.parse('2027-03-10') }],
      'monthly',
      '2027-04-09T00:00:00.000Z',
    ],
    [
      'a listed subscription holds although its renewal date has passed',
      [{ productId: MONTHLY_ID, expirationTime: Date.parse('2027-01-10') }],
      'monthly',
      '2027-03-31T00:00:00.000Z',
    ],
    [
      'a subscription without a renewal date holds for its period and 30 days',
      [{ productId: MONTHLY_ID }],
      'monthly',
      '2027-05-01T00:00:00.000Z',
    ],
  ])('%s', async (_, ownedProducts, plan, expiresAt) => {
    store.getOwnedProducts.mockResolvedValue(ownedProducts);

    expect(await billing.getEntitlement()).toEqual({ plan, expiresAt });
  });

  test('it rejects in a build without the native module', async () => {
    jest.mocked(loadStoreBillingModule).mockReturnValue(null);

    await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'storeUnreachable' });
  });
});

describe('getPrices', () => {
  test('it returns the price text of each plan unchanged', async () => {
    store.getPrices.mockResolvedValue({
      [MONTHLY_ID]: '2,99 €',
      [YEARLY_ID]: '19,99 €',
      [LIFETIME_ID]: '49,99 €',
    });

    expect(await billing.getPrices()).toEqual({ monthly: '2,99 €', yearly: '19,99 €', lifetime: '49,99 €' });
  });

  test('it rejects if a product is missing', async () => {
    store.getPrices.mockResolvedValue({ [MONTHLY_ID]: '2,99 €' });

    await expect(billing.getPrices()).rejects.toMatchObject({ code: 'storeUnreachable' });
  });

  test('it times out if the store never responds', async () => {
    jest.useFakeTimers();
    store.getPrices.mockReturnValue(new Promise(() => {}));

    const prices = billing.getPrices();
    jest.runOnlyPendingTimers();

    await expect(prices).rejects.toMatchObject({ code: 'storeUnreachable' });
  });
});

describe('purchase', () => {
  test('it grants the plan of the purchased product', async () => {
    store.purchaseProduct.mockResolvedValue('purchased');

    expect(await billing.purchase('lifetime')).toEqual({
      status: 'purchased',
      entitlement: { plan: 'lifetime', expiresAt: null },
    });
    expect(store.purchaseProduct).toHaveBeenCalledWith(LIFETIME_ID);
  });

  test.each(['pending', 'cancelled'])('it grants nothing for status %s', async (status) => {
    store.purchaseProduct.mockResolvedValue(status);

    expect(await billing.purchase('yearly')).toEqual({ status });
  });

  test.each([
    ['purchased', [{ productId: YEARLY_ID }]],
    ['pending', []],
  ])('alreadyOwned is %s when the paid products are %j', async (status, ownedProducts) => {
    store.purchaseProduct.mockResolvedValue('alreadyOwned');
    store.getOwnedProducts.mockResolvedValue(ownedProducts);

    expect(await billing.purchase('yearly')).toMatchObject({ status });
  });
});

test.each([
  ['ERR_STORE_UNREACHABLE', 'storeUnreachable'],
  ['ERR_STORE_REFUSED', 'storeRefused'],
  ['ERR_STORE_CANCELLED', 'cancelled'],
  ['ERR_UNEXPECTED', 'storeRefused'],
])('restore maps native code %s to %s', async (nativeCode, code) => {
  store.restoreProducts.mockRejectedValue({ code: nativeCode });

  await expect(billing.restore()).rejects.toMatchObject({ code });
});

test('unsubscribing removes the native listener', () => {
  const remove = jest.fn();
  store.addListener.mockReturnValue({ remove });
  const unsubscribe = billing.subscribeToChanges(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});

test('the subscription page is that of the platform store', async () => {
  await billing.openSubscriptionPage();

  expect(openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://apps.apple.com/account/subscriptions',
      android: 'https://play.google.com/store/account/subscriptions',
    }),
  );
});
