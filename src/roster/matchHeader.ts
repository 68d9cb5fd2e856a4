import type { LanguageTag } from '../domain/languages';
import type { ColumnRole } from '../domain/records';
import { toSearchText } from '../domain/searchText';
import headerVocabulary from './headerVocabulary.json';

type Concept = keyof typeof headerVocabulary.en;

export interface HeaderMatch {
  role: ColumnRole;
  /** Of several columns with one role, the highest score wins. */
  score: number;
}

/** Every word is known: "Student name". */
export const EXACT_SCORE = 3;
/** An unknown word, but the header is about the recipient: "Student legal name". */
export const RECIPIENT_SCORE = 2;
/** An unknown word that may change the meaning: "Parent name". */
const PARTIAL_SCORE = 1;

const MAX_HEADER_LENGTH = 60;

/** The phrases of each concept, separated by "|". */
const VOCABULARY: Record<LanguageTag, Record<Concept, string>> = headerVocabulary;
const NAME_CONCEPTS: Concept[] = ['name', 'firstName', 'lastName'];
const FAMILY_NAME_FIRST_LANGUAGES: LanguageTag[] = ['ko', 'ja', 'zh-Hans', 'zh-Hant', 'hu', 'vi'];
const CONNECTIVES = new Set(
  'and of the s your y e et i a und en och si ve de del dell do da du des l ng и та का'.split(' '),
);
/** Header words that are also names or everyday words, as in "First prize". */
const AMBIGUOUS_PHRASES = new Set(['first', 'last', 'ho', 'ten', 'ad', 'adi', '성', '명']);
/** Thai, kana, Han and Hangul phrases are also found inside a longer word. */
const UNSPACED_PHRASE = /^[\u0e00-\u0e7f\u3040-\u30ff\u4e00-\u9fff\uac00-\ud7af]{2,}$/;

/** Reduces "Student_FirstName:" to "student first name". */
export function normalizeHeader(header: string): string {
  return toSearchText(header.replace(/([a-z])([A-Z\d])/g, '$1 $2'))
    .normalize('NFC')
    .replaceAll('ı', 'i')
    .replace(/[^\p{L}\p{M}\d]+/gu, ' ')
    .trim();
}

function listPhrases(language: LanguageTag, concept: Concept): string[] {
  return VOCABULARY[language][concept].split('|').map(normalizeHeader);
}

const CONCEPTS_BY_PHRASE = new Map(
  (Object.keys(VOCABULARY) as LanguageTag[]).flatMap((language) =>
    (Object.keys(VOCABULARY[language]) as Concept[]).flatMap((concept) =>
      listPhrases(language, concept).map((phrase) => [phrase, concept] as const),
    ),
  ),
);

// Longest first, so that "last name" is one phrase and not "last" and "name".
const KNOWN_PHRASE = new RegExp(
  [...CONCEPTS_BY_PHRASE.keys()]
    .sort((first, second) => second.length - first.length)
    .map((phrase) => (UNSPACED_PHRASE.test(phrase) ? phrase : `(?<![^ ])${phrase}(?![^ ])`))
    .join('|'),
  'g',
);

function listConcepts(text: string): Set<Concept | undefined> {
  return new Set(text.match(KNOWN_PHRASE)?.map((phrase) => CONCEPTS_BY_PHRASE.get(phrase)));
}

function findRole(concepts: Set<Concept | undefined>): ColumnRole | null {
  if (concepts.has('phone') || concepts.has('mobile')) return 'phone';
  const nameParts = NAME_CONCEPTS.filter((part) => concepts.has(part));
  if (nameParts.length > 1) return 'name';
  // "School name" is an organization, so `name` comes last.
  const roles = ['firstName', 'lastName', 'group', 'organization', 'name'] as const;
  return roles.find((role) => concepts.has(role)) ?? (concepts.has('person') ? 'name' : null);
}

/** Returns the role that `header` names in any of the app's languages. */
export function matchHeader(header: string): HeaderMatch | null {
  if (header.length > MAX_HEADER_LENGTH) return null;
  const text = normalizeHeader(header);
  const concepts = listConcepts(text);
  const role = findRole(concepts);
  if (!role) return null;
  const otherWords = text.replace(KNOWN_PHRASE, ' ').split(' ');
  if (otherWords.every((word) => word === '' || CONNECTIVES.has(word))) return { role, score: EXACT_SCORE };
  if (text.match(KNOWN_PHRASE)?.every((phrase) => AMBIGUOUS_PHRASES.has(phrase))) return null;
  return { role, score: concepts.has('person') && concepts.size > 1 ? RECIPIENT_SCORE : PARTIAL_SCORE };
}

/** True for a header such as "Student name" or "Surname", which a row of recipients never holds. */
export function isCertainNameHeader(header: string): boolean {
  if (matchHeader(header)?.score !== EXACT_SCORE) return false;
  const phrases = normalizeHeader(header).match(KNOWN_PHRASE) ?? [];
  return phrases.some(
    (phrase) =>
      !AMBIGUOUS_PHRASES.has(phrase) &&
      NAME_CONCEPTS.some((concept) => concept === CONCEPTS_BY_PHRASE.get(phrase)),
  );
}

export function isMobileHeader(header: string): boolean {
  return listConcepts(normalizeHeader(header)).has('mobile');
}

/** True if `header` means "last name" in a language that writes the family name first. */
export function isLeadingLastNameHeader(header: string): boolean {
  const text = normalizeHeader(header);
  return FAMILY_NAME_FIRST_LANGUAGES.some((language) => listPhrases(language, 'lastName').includes(text));
}
