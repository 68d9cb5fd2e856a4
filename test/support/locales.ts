import { LANGUAGE_TAGS } from '../../src/domain/languages';

export const TRANSLATED_LANGUAGES = LANGUAGE_TAGS.filter((language) => language !== 'en');

export function isPluralGroup(value) {
  return typeof value.other === 'string';
}

/** Returns each string and plural group of `tree` by its dotted key. */
export function flattenStrings(tree, prefix = '') {
  const entries = Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' || isPluralGroup(value)
      ? [[prefix + key, value]]
      : Object.entries(flattenStrings(value, `${prefix}${key}.`)),
  );
  return Object.fromEntries(entries);
}

/** Returns the distinct placeholders in a string, or in the strings of an object, in alphabetical order. */
export function listPlaceholders(value) {
  return [...new Set(JSON.stringify(value).match(/%?\{\w+\}/g))].sort();
}

export function mapValues(object, mapValue) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value)]));
}
