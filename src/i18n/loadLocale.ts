import type { LanguageTag } from '../domain/languages';
import type { Locale } from './locale';

// A `require` inside a function is evaluated on first use, so only the languages in use are loaded.
const LOCALE_LOADERS: Record<LanguageTag, () => Locale> = {
  en: () => require('./locales/en'),
  ko: () => require('./locales/ko'),
  ja: () => require('./locales/ja'),
  'zh-Hans': () => require('./locales/zh-Hans'),
  'zh-Hant': () => require('./locales/zh-Hant'),
  es: () => require('./locales/es'),
  pt: () => require('./locales/pt'),
  fr: () => require('./locales/fr'),
  de: () => require('./locales/de'),
  it: () => require('./locales/it'),
  nl: () => require('./locales/nl'),
  sv: () => require('./locales/sv'),
  pl: () => require('./locales/pl'),
  cs: () => require('./locales/cs'),
  hu: () => require('./locales/hu'),
  ro: () => require('./locales/ro'),
  el: () => require('./locales/el'),
  ru: () => require('./locales/ru'),
  uk: () => require('./locales/uk'),
  tr: () => require('./locales/tr'),
  ar: () => require('./locales/ar'),
  he: () => require('./locales/he'),
  hi: () => require('./locales/hi'),
  th: () => require('./locales/th'),
  vi: () => require('./locales/vi'),
  id: () => require('./locales/id'),
  fil: () => require('./locales/fil'),
};

export function loadLocale(language: LanguageTag): Locale {
  return LOCALE_LOADERS[language]();
}
