import { loadLocale } from '../../../src/i18n/loadLocale';
import {
  flattenStrings,
  isPluralGroup,
  listPlaceholders,
  mapValues,
  TRANSLATED_LANGUAGES,
} from '../../support/locales';
import sharedSpellings from './sharedSpellings.json';

const englishStrings = flattenStrings(loadLocale('en').app);

describe.each(TRANSLATED_LANGUAGES)('app.json of %s', (language) => {
  const strings = flattenStrings(loadLocale(language).app);
  const pluralKeys = Object.keys(englishStrings).filter((key) => isPluralGroup(englishStrings[key]));

  test('has the English keys', () => {
    expect(Object.keys(strings).sort()).toEqual(Object.keys(englishStrings).sort());
  });

  test('has the English placeholders', () => {
    expect(mapValues(strings, listPlaceholders)).toEqual(mapValues(englishStrings, listPlaceholders));
  });

  test('has every CLDR plural form', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();

    const incompleteKeys = pluralKeys.filter((key) =>
      pluralCategories.some((category) => !strings[key][category]),
    );

    expect(incompleteKeys).toEqual([]);
  });

  test('equals English only in the texts of sharedSpellings.json', () => {
    const allowedTexts = [...sharedSpellings.all, ...(sharedSpellings[language] ?? [])];
    const getText = (value) => value.other ?? value;

    const untranslatedTexts = Object.keys(strings)
      .filter((key) => getText(strings[key]) === getText(englishStrings[key]))
      .map((key) => getText(strings[key]))
      .filter((text) => /[a-z]/.test(text.replace(/%\{\w+\}/g, '')) && !allowedTexts.includes(text));

    expect(untranslatedTexts).toEqual([]);
  });
});
