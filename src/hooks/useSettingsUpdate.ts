import type { Settings } from '../domain/settings';
import { updateSettings } from '../services/settings';
import { useAction } from './useAction';
import { useServiceContext } from './useServiceContext';

/** Returns a function that stores changed settings, and shows a failure in a toast. */
export function useSettingsUpdate(): (changes: Partial<Settings>) => void {
  const { database } = useServiceContext();
  return useAction((changes: Partial<Settings>) => updateSettings(database, changes)).run;
}
