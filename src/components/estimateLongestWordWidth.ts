/** The average advance of a semibold letter of the system font, in ems. */
const LETTER_ADVANCE = 0.58;
const FULL_WIDTH_CHARACTER = /[\u3000-\ud7af\uff00-\uff60]/;

function estimateEmWidth(word: string): number {
  return [...word].reduce(
    (sum, character) => sum + (FULL_WIDTH_CHARACTER.test(character) ? 1 : LETTER_ADVANCE),
    0,
  );
}

/** Returns the width in which `text` wraps without a break inside a word. Yoga has no `min-content` size. */
export function estimateLongestWordWidth(text: string, fontSize: number): number {
  return Math.ceil(Math.max(...text.split(' ').map(estimateEmWidth)) * fontSize);
}
