import type { Database } from '../db/database';
import { getSettings, updateSettings } from '../db/settingsRepository';
import { endEntitlement, getEndTime, type Entitlement } from '../domain/entitlement';
import { isProActive, type ProPlan } from '../domain/pro';
import type { PurchaseResult } from '../platform/billing';
import type { ServiceContext } from './serviceContext';

type BillingContext = Pick<ServiceContext, 'billing' | 'clock' | 'database'>;

function getSavedEntitlement(database: Database): Entitlement {
  const { proEntitlement, proExpiresAt } = getSettings(database);
  return { plan: proEntitlement, expiresAt: proExpiresAt };
}

function saveEntitlement(database: Database, { plan, expiresAt }: Entitlement): void {
  updateSettings(database, { proEntitlement: plan, proExpiresAt: expiresAt });
}

function saveIfLonger(database: Database, entitlement: Entitlement): void {
  if (getEndTime(entitlement) > getEndTime(getSavedEntitlement(database)))
    saveEntitlement(database, entitlement);
}

/** The only path that shortens the saved entitlement. */
async function revalidateOnline({ billing, clock, database }: BillingContext): Promise<void> {
  const saved = getSavedEntitlement(database);
  // Offline, a renewed subscription is indistinguishable from an ended one. The price query rejects there.
  await billing.getPrices();
  const confirmed = await billing.getEntitlement();
  const isSuperseded = getEndTime(getSavedEntitlement(database)) !== getEndTime(saved);
  if (isSuperseded) return;
  saveEntitlement(database, confirmed.plan === 'none' ? endEntitlement(saved, clock.getTime()) : confirmed);
}

async function reconcileEntitlement(context: BillingContext, reported: Entitlement): Promise<void> {
  const { clock, database } = context;
  saveIfLonger(database, reported);
  const isShorter = getEndTime(reported) < getEndTime(getSavedEntitlement(database));
  if (isShorter && isProActive(getSettings(database), clock.getTime())) await revalidateOnline(context);
}

/** Updates the saved entitlement from the store. A rejection leaves it unchanged. */
export async function refreshEntitlement(context: BillingContext): Promise<void> {
  await reconcileEntitlement(context, await context.billing.getEntitlement());
}

export async function purchasePlan(
  context: BillingContext,
  plan: ProPlan,
): Promise<PurchaseResult['status']> {
  const result = await context.billing.purchase(plan);
  if (result.status === 'purchased') saveIfLonger(context.database, result.entitlement);
  return result.status;
}

/** Resolves to whether Pro is active afterwards. */
export async function restorePurchases(context: BillingContext): Promise<boolean> {
  await reconcileEntitlement(context, await context.billing.restore());
  return isProActive(getSettings(context.database), context.clock.getTime());
}
