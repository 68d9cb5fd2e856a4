import type { LanguageTag } from '../domain/languages';
import type { Locale } from './locale';

// A `require` inside a function is evaluated on first use, so only the languages in use are loaded.
const LOCALE_LOADERS: Partial<Record<LanguageTag, () => Locale>> = {
  en: () => require('./locales/en'),
};

export function loadLocale(language: LanguageTag): Locale {
  return (LOCALE_LOADERS[language] ?? LOCALE_LOADERS.en!)();
}
