import { AppError } from './errors';
import { DEFAULT_SERIAL_FORMAT, type SerialFormat } from './serial';
import type { Settings } from './settings';

export const PRO_PLANS = ['monthly', 'yearly', 'lifetime'] as const;
export type ProPlan = (typeof PRO_PLANS)[number];

/** The only three things that Pro gates. */
export const PRO_FEATURES = ['fullLogExport', 'nextBatch', 'customSerialText'] as const;
export type ProFeature = (typeof PRO_FEATURES)[number];

const FREE_NEXT_BATCH_COUNT = 1;

export function isProActive(settings: Settings, now: Date): boolean {
  if (settings.proEntitlement === 'none') return false;
  return settings.proExpiresAt === null || now < new Date(settings.proExpiresAt);
}

export function isFeatureAllowed(feature: ProFeature, settings: Settings, now: Date): boolean {
  if (feature === 'nextBatch' && settings.nextBatchUses < FREE_NEXT_BATCH_COUNT) return true;
  return isProActive(settings, now);
}

/** Throws `proRequired`. */
export function assertFeatureAllowed(feature: ProFeature, settings: Settings, now: Date): void {
  if (isFeatureAllowed(feature, settings, now)) return;
  throw new AppError(
    'proRequired',
    `${feature} requires an active plan, proEntitlement is ${settings.proEntitlement}`,
  );
}

/** Returns the format for new serials. The stored prefix and suffix apply only while Pro is active. */
export function getEffectiveSerialFormat(settings: Settings, now: Date): SerialFormat {
  if (isFeatureAllowed('customSerialText', settings, now)) return settings.serialFormat;
  return {
    ...settings.serialFormat,
    prefix: DEFAULT_SERIAL_FORMAT.prefix,
    suffix: DEFAULT_SERIAL_FORMAT.suffix,
  };
}
