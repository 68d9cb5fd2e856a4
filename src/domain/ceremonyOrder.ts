import type { BatchEntry } from './batchEntries';
import type { LanguageTag } from './languages';
import { toSearchText } from './searchText';

export const CEREMONY_ORDERS = ['list', 'name', 'group'] as const;
export type CeremonyOrder = (typeof CEREMONY_ORDERS)[number];

/** On Hermes each Intl.Collator comparison is a native call, so more texts are sorted by their folded form. */
const MAX_COLLATED_COUNT = 2000;

function sortTexts(texts: string[], language: LanguageTag): string[] {
  if (texts.length <= MAX_COLLATED_COUNT) {
    const collator = new Intl.Collator(language, { numeric: true });
    return [...texts].sort((first, second) => collator.compare(first, second));
  }
  return texts
    .map((text) => ({ text, key: toSearchText(text) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ text }) => text);
}

/** Entries with the same value keep their order, and those without a value come last. */
function sortByField(entries: BatchEntry[], field: 'name' | 'group', language: LanguageTag): BatchEntry[] {
  const texts = [...new Set(entries.map((entry) => entry[field]))].filter((text) => text !== '');
  const entriesByText = new Map<string, BatchEntry[]>(
    [...sortTexts(texts, language), ''].map((text) => [text, []]),
  );
  entries.forEach((entry) => entriesByText.get(entry[field])?.push(entry));
  return [...entriesByText.values()].flat();
}

/** `entries` are in list order, which also stays the order within a group. */
export function orderEntries(
  entries: BatchEntry[],
  order: CeremonyOrder,
  language: LanguageTag,
): BatchEntry[] {
  return order === 'list' ? entries : sortByField(entries, order, language);
}
