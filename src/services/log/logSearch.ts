import Fuse from 'fuse.js';
import type { Database } from '../../db/database';
import { hasLogEntries, listNewestSearchRows, type LogFilter } from '../../db/logQueryRepository';
import type { DateRange } from '../../domain/dateRange';
import { toSearchText } from '../../domain/searchText';

export interface LogSearch {
  filter: LogFilter;
  /** True if no entry contains the query, and `filter` holds similar spellings instead. */
  isApproximate: boolean;
}

const MAX_WORD_COUNT = 12;
const MIN_CORRECTABLE_LENGTH = 4;
const MAX_CANDIDATE_ENTRY_COUNT = 500;
const MAX_CANDIDATE_WORD_COUNT = 150;
const MAX_ALTERNATIVE_COUNT = 4;
// Two swapped letters in a word of five count as two errors.
const TYPO_THRESHOLD = 0.4;

function listDistinctWords(text: string): string[] {
  return [...new Set(text.split(/\s+/))].filter(Boolean);
}

/** A serial with one different digit belongs to another certificate, so numbers are never corrected. */
function isCorrectable(word: string): boolean {
  return Array.from(word).length >= MIN_CORRECTABLE_LENGTH && !/\d/.test(word);
}

/** Returns the start and the end of `word`. A single typo leaves one of the two intact. */
function listFragments(word: string): string[] {
  if (!isCorrectable(word)) return [word];
  const characters = Array.from(word);
  const fragmentLength = Math.floor(characters.length / 2);
  const prefixLength = Math.max(2, characters.length - fragmentLength - 1);
  return [characters.slice(0, prefixLength).join(''), characters.slice(-fragmentLength).join('')];
}

function listClosestWords(word: string, vocabulary: string[]): string[] {
  if (!isCorrectable(word) || vocabulary.some((candidate) => candidate.includes(word))) return [word];
  const fragments = listFragments(word);
  const candidates = vocabulary
    .filter((candidate) => fragments.some((fragment) => candidate.includes(fragment)))
    .slice(0, MAX_CANDIDATE_WORD_COUNT);
  const fuse = new Fuse(candidates, { threshold: TYPO_THRESHOLD, ignoreLocation: true, includeScore: true });
  const results = fuse.search(word, { limit: MAX_ALTERNATIVE_COUNT });
  return results.filter(({ score }) => score === results[0].score).map(({ item }) => item);
}

/**
 * Returns the filter for entries that contain every word of `query`. If there are none, it corrects the words
 * against a bounded set of entries that contain a part of each. Returns null if that fails too.
 */
export function resolveLogSearch(
  database: Database,
  range: DateRange | null,
  query: string,
): LogSearch | null {
  const words = listDistinctWords(toSearchText(query)).slice(0, MAX_WORD_COUNT);
  if (words.length === 0) return { filter: { range, terms: [] }, isApproximate: false };

  // Exact matches contain the fragments too, so a scan that ends below its limit has found every possible match.
  const candidates = listNewestSearchRows(
    database,
    { range, terms: words.map(listFragments) },
    MAX_CANDIDATE_ENTRY_COUNT,
  );
  const candidateIds =
    candidates.length < MAX_CANDIDATE_ENTRY_COUNT ? candidates.map(({ id }) => id) : undefined;
  const exactFilter = { range, terms: words.map((word) => [word]), candidateIds };
  if (hasLogEntries(database, exactFilter)) return { filter: exactFilter, isApproximate: false };

  const vocabulary = listDistinctWords(candidates.map(({ searchText }) => searchText).join(' '));
  const terms = words.map((word) => listClosestWords(word, vocabulary));
  if (terms.some((alternatives) => alternatives.length === 0)) return null;
  return { filter: { range, terms, candidateIds }, isApproximate: true };
}
