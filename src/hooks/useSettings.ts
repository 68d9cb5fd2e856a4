import { createContext, useMemo, useSyncExternalStore } from 'react';
import type { Database } from '../db/database';
import type { Paper } from '../domain/designOptions';
import { getDevicePaper } from '../domain/deviceLocale';
import type { Settings } from '../domain/settings';
import { getSettingsJson, parseSettings } from '../services/settings';
import { useRequiredContext } from './useRequiredContext';
import { useServiceContext } from './useServiceContext';

export const SettingsContext = createContext<Settings | null>(null);

/** Feeds SettingsContext. The result keeps its identity through writes that change no setting. */
export function useStoredSettings(database: Database): Settings {
  const json = useSyncExternalStore(database.subscribe, () => getSettingsJson(database));
  return useMemo(() => parseSettings(json), [json]);
}

export function useSettings(): Settings {
  return useRequiredContext(SettingsContext, 'SettingsContext');
}

/** Returns the paper for new designs: the setting, or else that of the device region. */
export function useDefaultPaper(): Paper {
  const { paper } = useSettings();
  const context = useServiceContext();
  return useMemo(() => paper ?? getDevicePaper(context.getLocales()), [paper, context]);
}
