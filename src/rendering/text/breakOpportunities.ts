import { splitGraphemes } from './graphemes';

type LineBreakModule = typeof import('linebreak');

const ENDS_WITH_SEPARATOR = /[\s\u200b]$/;
const STARTS_WITH_HANGUL = /^[\uac00-\ud7af]/;
const ENDS_WITH_HANGUL = /[\uac00-\ud7af]$/;
const ENDS_WITH_THAI_LEADING_VOWEL = /[เแโใไั]$/;
const CANNOT_START_LINE = /^[\s\u200bะาๆฯ.,]/;

function mergeParts(parts: string[], shouldMerge: (previous: string, next: string) => boolean): string[] {
  const mergedParts: string[] = [];
  for (const part of parts) {
    const lastIndex = mergedParts.length - 1;
    if (lastIndex >= 0 && shouldMerge(mergedParts[lastIndex], part)) mergedParts[lastIndex] += part;
    else mergedParts.push(part);
  }
  return mergedParts;
}

function isInsideKoreanWord(previous: string, next: string): boolean {
  return (
    !ENDS_WITH_SEPARATOR.test(previous) && (ENDS_WITH_HANGUL.test(previous) || STARTS_WITH_HANGUL.test(next))
  );
}

/**
 * Splits `paragraph` after each line break opportunity of Unicode Standard Annex 14, which breaks Thai only at
 * spaces and U+200B. The annex allows a break between any two Korean syllables; here words stay whole.
 */
export function splitAtLineBreaks(paragraph: string): string[] {
  // The module inflates its tables on load, so it is loaded when text first wraps.
  const { LineBreaker } = require('linebreak') as LineBreakModule;
  const breaker = new LineBreaker(paragraph);
  const parts: string[] = [];
  let startIndex = 0;
  for (let lineBreak = breaker.nextBreak(); lineBreak; lineBreak = breaker.nextBreak()) {
    parts.push(paragraph.slice(startIndex, lineBreak.position));
    startIndex = lineBreak.position;
  }
  return mergeParts(parts, isInsideKoreanWord);
}

/** Splits a word that is wider than a line into graphemes. A Thai vowel stays with its consonant. */
export function splitLongWord(word: string): string[] {
  return mergeParts(
    splitGraphemes(word),
    (previous, next) => ENDS_WITH_THAI_LEADING_VOWEL.test(previous) || CANNOT_START_LINE.test(next),
  );
}
