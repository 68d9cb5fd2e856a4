import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import type { LanguageTag } from '../domain/languages';
import type { Appearance } from '../domain/settings';
import { TranslatorContext } from '../hooks/useTranslation';
import { createTranslator } from '../i18n/translator';
import { DARK_COLORS, LIGHT_COLORS, ThemeContext } from '../theme';
import { ToastHost } from './ToastHost';

interface AppearanceProviderProps {
  language: LanguageTag;
  appearance: Appearance;
  children: ReactNode;
}

/** Provides the theme, the language and its direction. It needs no database, so the recovery screen uses it too. */
export function AppearanceProvider({
  language,
  appearance,
  children,
}: AppearanceProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const translator = useMemo(() => createTranslator(language), [language]);
  return (
    <ThemeContext value={isDark ? DARK_COLORS : LIGHT_COLORS}>
      <TranslatorContext value={translator}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        {/* The `direction` style mirrors the layout at once, whereas I18nManager would need a restart. */}
        <View style={{ flex: 1, overflow: 'hidden', direction: translator.direction }}>
          {children}
          <ToastHost />
        </View>
      </TranslatorContext>
    </ThemeContext>
  );
}
