import { getSettings } from '../../src/db/settingsRepository';
import { getProStatus, NO_ENTITLEMENT, type Entitlement } from '../../src/domain/entitlement';
import { AppError } from '../../src/domain/errors';
import type { ProPlan } from '../../src/domain/pro';
import { purchasePlan, refreshEntitlement, restorePurchases } from '../../src/services/entitlement';
import { createTestContext, type TestContext } from '../support/createTestContext';

function getPlanAndStatus({ database, clock }: TestContext): string[] {
  const settings = getSettings(database);
  return [settings.proEntitlement, getProStatus(settings, clock.getTime())];
}

async function createContextWithPlan(plan: ProPlan): Promise<TestContext> {
  const context = createTestContext();
  await purchasePlan(context, plan);
  return context;
}

/** Returns a query during which a lifetime purchase completes, and which then resolves to `staleResponse`. */
function createStaleQuery(context: TestContext, staleResponse: Entitlement): () => Promise<Entitlement> {
  return async () => {
    await purchasePlan(context, 'lifetime');
    return staleResponse;
  };
}

test('a purchase saves its plan', async () => {
  expect(getPlanAndStatus(await createContextWithPlan('yearly'))).toEqual(['yearly', 'active']);
});

test.each(['pending', 'cancelled'] as const)('a %s purchase grants nothing', async (storeResponse) => {
  const context = createTestContext();
  context.store.setState({ storeResponse });

  await purchasePlan(context, 'yearly');

  expect(getPlanAndStatus(context)).toEqual(['none', 'none']);
});

test.each([
  ['lifetime', true],
  ['expired', false],
  ['none', false],
] as const)('restorePurchases with ownedPlan %s resolves to %s', async (ownedPlan, expected) => {
  const context = createTestContext();
  context.store.setState({ ownedPlan });

  expect(await restorePurchases(context)).toBe(expected);
});

test.each([
  ['monthly', 'yearly', ['yearly', 'active']],
  ['yearly', 'monthly', ['monthly', 'active']],
  ['yearly', 'none', ['yearly', 'expired']],
  ['lifetime', 'none', ['none', 'none']],
] as const)(
  'a saved %s plan follows a reachable store that reports %s',
  async (plan, ownedPlan, expected) => {
    const context = await createContextWithPlan(plan);
    context.store.setState({ ownedPlan });

    await refreshEntitlement(context);

    expect(getPlanAndStatus(context)).toEqual(expected);
  },
);

test('a refresh without a change writes nothing', async () => {
  const context = await createContextWithPlan('monthly');
  const revision = context.database.getRevision();

  await refreshEntitlement(context);

  expect(context.database.getRevision()).toBe(revision);
});

test.each(['unreachable', 'refused'] as const)(
  'a refresh that is %s keeps the saved plan',
  async (storeResponse) => {
    const context = await createContextWithPlan('monthly');
    context.store.setState({ ownedPlan: 'none', storeResponse });

    await expect(refreshEntitlement(context)).rejects.toThrow(AppError);

    expect(getPlanAndStatus(context)).toEqual(['monthly', 'active']);
  },
);

test('a subscription that the local records omit stays active while the device is offline', async () => {
  const context = await createContextWithPlan('monthly');
  context.store.setState({ ownedPlan: 'none' });
  jest.spyOn(context.billing, 'getPrices').mockRejectedValue(new AppError('storeUnreachable', 'No network'));

  await expect(refreshEntitlement(context)).rejects.toThrow('No network');

  expect(getPlanAndStatus(context)).toEqual(['monthly', 'active']);
});

test.each<Entitlement>([NO_ENTITLEMENT, { plan: 'monthly', expiresAt: '2027-04-15T00:00:00.000Z' }])(
  'a stale response of $plan does not replace a later purchase',
  async (staleResponse) => {
    const context = createTestContext();
    jest
      .spyOn(context.billing, 'getEntitlement')
      .mockImplementationOnce(createStaleQuery(context, staleResponse));

    await refreshEntitlement(context);

    expect(getPlanAndStatus(context)).toEqual(['lifetime', 'active']);
  },
);

test('a stale revalidation does not replace a later purchase', async () => {
  const context = await createContextWithPlan('monthly');
  jest
    .spyOn(context.billing, 'getEntitlement')
    .mockResolvedValueOnce(NO_ENTITLEMENT)
    .mockImplementationOnce(createStaleQuery(context, NO_ENTITLEMENT));

  await refreshEntitlement(context);

  expect(getPlanAndStatus(context)).toEqual(['lifetime', 'active']);
});
