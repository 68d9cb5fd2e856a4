import { useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createDatabase } from '../../src/db/database';
import { getSettings } from '../../src/db/settingsRepository';
import { getDeviceLanguage } from '../../src/domain/deviceLocale';
import { isRtlLanguage, type LanguageTag } from '../../src/domain/languages';
import type { PlatformAdapters } from '../../src/platform/adapters';

const POLL_INTERVAL_MS = 200;
/** react-native-web ignores `thumbColor` on a checked Switch, and draws a teal thumb. */
const SWITCH_CSS = 'div:has(+ input[role=switch]:checked) { background-color: white !important }';
/** A double tap selects no text on a phone. */
const SELECTION_CSS = '#root { user-select: none }';

// The app owns the object that publishes database changes, so code outside it has to poll.
function startPolling(listener: () => void): () => void {
  const interval = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

function readStoredLanguage(adapters: PlatformAdapters): LanguageTag | null {
  try {
    return getSettings(createDatabase(adapters.openConnection())).language;
  } catch {
    // The database is not migrated yet, or a switch keeps it from opening.
    return null;
  }
}

/** react-native-web mirrors start and end styles by a `dir` prop, where a phone uses the `direction` style. */
export function BrowserFrame({
  adapters,
  children,
}: {
  adapters: PlatformAdapters;
  children: ReactNode;
}): ReactNode {
  const language = useSyncExternalStore(
    startPolling,
    () => readStoredLanguage(adapters) ?? getDeviceLanguage(adapters.getLocales()),
  );
  const webProps = { lang: language, dir: isRtlLanguage(language) ? 'rtl' : 'ltr' };
  return (
    <View {...webProps} style={StyleSheet.absoluteFill}>
      <style>{SWITCH_CSS + SELECTION_CSS}</style>
      {children}
    </View>
  );
}
