import { LANGUAGE_NAMES, LANGUAGE_TAGS, type LanguageTag } from './languages';
import { toSearchText } from './searchText';

export const ENGLISH_LANGUAGE_NAMES: Record<LanguageTag, string> = {
  en: 'English',
  ko: 'Korean',
  ja: 'Japanese',
  'zh-Hans': 'Chinese, Simplified',
  'zh-Hant': 'Chinese, Traditional',
  es: 'Spanish',
  pt: 'Portuguese',
  fr: 'French',
  de: 'German',
  it: 'Italian',
  nl: 'Dutch',
  sv: 'Swedish',
  pl: 'Polish',
  cs: 'Czech',
  hu: 'Hungarian',
  ro: 'Romanian',
  el: 'Greek',
  ru: 'Russian',
  uk: 'Ukrainian',
  tr: 'Turkish',
  ar: 'Arabic',
  he: 'Hebrew',
  hi: 'Hindi',
  th: 'Thai',
  vi: 'Vietnamese',
  id: 'Indonesian',
  fil: 'Filipino',
};

/** Returns the languages whose own or English name contains `query`. An empty query matches all. */
export function searchLanguages(query: string): LanguageTag[] {
  const searchText = toSearchText(query.trim());
  return LANGUAGE_TAGS.filter((language) =>
    toSearchText(`${LANGUAGE_NAMES[language]}\n${ENGLISH_LANGUAGE_NAMES[language]}`).includes(searchText),
  );
}
