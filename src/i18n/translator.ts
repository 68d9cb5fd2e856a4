import { I18n } from 'i18n-js';
import * as pluralRules from 'make-plural/cardinals';
import { AppError } from '../domain/errors';
import { isRtlLanguage, type LanguageTag } from '../domain/languages';
import { formatDate, type DateFormatName } from './dates';
import { loadLocale } from './loadLocale';
import type englishStrings from './locales/en/app.json';

type KeyPaths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${KeyPaths<Tree[Key]>}`;
}[keyof Tree & string];

/** The dotted path of a string or a plural group in `app.json`. */
export type TranslationKey = KeyPaths<typeof englishStrings>;

export type Translate = (key: TranslationKey, values?: Record<string, string | number>) => string;

export interface Translator {
  language: LanguageTag;
  direction: 'ltr' | 'rtl';
  t: Translate;
  /** `time` is a Date or an ISO timestamp. The result is its local date. */
  formatDate: (time: Date | string, formatName?: DateFormatName) => string;
  /** Returns the text at `errors.<code>` for an AppError, and a general text for any other error. */
  describeError: (error: unknown) => string;
}

export function createTranslator(language: LanguageTag): Translator {
  const i18n = new I18n({ [language]: loadLocale(language).app }, { locale: language });
  const getPluralCategory = pluralRules[language === 'zh-Hans' || language === 'zh-Hant' ? 'zh' : language];
  i18n.pluralization.register(language, (_, count) => [getPluralCategory(count), 'other']);
  // The default replaces one placeholder after another, and would also replace one inside a user's text.
  i18n.interpolate = (_, text, values) =>
    text.replace(/%\{(\w+)\}/g, (_, name: string) => String(values[name]));

  return {
    language,
    direction: isRtlLanguage(language) ? 'rtl' : 'ltr',
    t: (key, values) => i18n.t(key, values),
    formatDate: (time, formatName) => formatDate(new Date(time), language, formatName),
    describeError(error) {
      const defaultValue = i18n.t('errors.unexpected');
      return error instanceof AppError
        ? i18n.t(`errors.${error.code}`, { ...error.values, defaultValue })
        : defaultValue;
    },
  };
}
