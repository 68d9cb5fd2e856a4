import type { Paper } from './designOptions';
import { LANGUAGE_TAGS, type LanguageTag } from './languages';

export interface DeviceLocale {
  /** BCP 47, such as `zh-Hant-TW`. */
  languageTag: string;
  regionCode: string | null;
}

const LETTER_PAPER_REGIONS = [
  'US',
  'CA',
  'MX',
  'PH',
  'CL',
  'CO',
  'VE',
  'CR',
  'GT',
  'NI',
  'PA',
  'PR',
  'SV',
  'BZ',
];
const TRADITIONAL_CHINESE_TAG = /^zh-(Hant|TW|HK|MO)/;

// Android reports superseded ISO 639 codes for these languages.
const LANGUAGE_CODE_ALIASES: Record<string, LanguageTag> = { iw: 'he', in: 'id', tl: 'fil' };

function findSupportedLanguage({ languageTag }: DeviceLocale): LanguageTag | undefined {
  const [languageCode] = languageTag.split('-');
  if (languageCode === 'zh') return TRADITIONAL_CHINESE_TAG.test(languageTag) ? 'zh-Hant' : 'zh-Hans';
  return LANGUAGE_CODE_ALIASES[languageCode] ?? LANGUAGE_TAGS.find((tag) => tag === languageCode);
}

/** Returns the first supported language of `locales`, which are in order of preference. */
export function getDeviceLanguage(locales: readonly DeviceLocale[]): LanguageTag {
  return locales.map(findSupportedLanguage).find((language) => language !== undefined) ?? 'en';
}

export function getDevicePaper(locales: readonly DeviceLocale[]): Paper {
  return LETTER_PAPER_REGIONS.includes(locales[0]?.regionCode ?? '') ? 'letter' : 'a4';
}
