import type { Paper } from './designOptions';
import type { LanguageTag } from './languages';
import type { ProPlan } from './pro';
import { DEFAULT_SERIAL_FORMAT, type SerialFormat } from './serial';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export interface Settings {
  /** Null follows the device language. */
  language: LanguageTag | null;
  appearance: Appearance;
  /** Null follows the device region. */
  paper: Paper | null;
  defaultOrg: string;
  lastOrganization: string;
  serialFormat: SerialFormat;
  /** Most recently used first. */
  recentTemplateIds: string[];
  proEntitlement: ProPlan | 'none';
  proExpiresAt: string | null;
  nextBatchUses: number;
  lastBackupAt: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  language: null,
  appearance: 'system',
  paper: null,
  defaultOrg: '',
  lastOrganization: '',
  serialFormat: DEFAULT_SERIAL_FORMAT,
  recentTemplateIds: [],
  proEntitlement: 'none',
  proExpiresAt: null,
  nextBatchUses: 0,
  lastBackupAt: null,
};

export function getPrefilledOrganization(settings: Settings): string {
  return settings.defaultOrg || settings.lastOrganization;
}
