import { z } from 'zod';
import { PAPERS } from '../designOptions';
import { LANGUAGE_TAGS } from '../languages';
import { APPEARANCES, type Settings } from '../settings';
import { BACKUP_TABLE_NAMES } from './tableSchemas';

/** The entitlement comes from the store, and `lastBackupAt` is the creation time of the backup. */
type BackupSettings = Omit<Settings, 'proEntitlement' | 'proExpiresAt' | 'lastBackupAt'>;

/** The digit count of the largest safe integer. */
const MAX_SERIAL_DIGIT_COUNT = 16;

// Parsing removes every key that is not listed here, on writing and on reading.
const settingsSchema = z.object({
  language: z.enum(LANGUAGE_TAGS).nullable(),
  appearance: z.enum(APPEARANCES),
  paper: z.enum(PAPERS).nullable(),
  defaultOrg: z.string(),
  lastOrganization: z.string(),
  serialFormat: z.object({
    prefix: z.string(),
    suffix: z.string(),
    yearDigits: z.literal([2, 4]),
    width: z.int().min(1).max(MAX_SERIAL_DIGIT_COUNT),
  }),
  recentTemplateIds: z.array(z.string()),
  nextBatchUses: z.int().nonnegative(),
}) satisfies z.ZodType<BackupSettings>;

export const manifestSchema = z.object({
  createdAt: z.iso.datetime(),
  settings: settingsSchema,
  pageCounts: z.record(z.enum(BACKUP_TABLE_NAMES), z.int().nonnegative()),
  /** Referenced paths that had no file on the source device. Every other one must be in the archive. */
  missingImagePaths: z.array(z.string()),
});

export type Manifest = z.infer<typeof manifestSchema>;

/** Returns the settings of a device after it has restored the backup. */
export function mergeRestoredSettings(localSettings: Settings, { settings, createdAt }: Manifest): Settings {
  return {
    ...settings,
    proEntitlement: localSettings.proEntitlement,
    proExpiresAt: localSettings.proExpiresAt,
    nextBatchUses: Math.max(settings.nextBatchUses, localSettings.nextBatchUses),
    lastBackupAt: createdAt,
  };
}
