const LINE_SEPARATOR = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
const TYPOGRAPHIC_SPACE = /[\t\u2000-\u200a\u205f]/g;
const NARROW_NO_BREAK_SPACE = /\u202f/g;
const TYPOGRAPHIC_HYPHEN = /[\u2010\u2011]/g;
const UNPRINTED_CHARACTER = /(?!\n)[\p{Cc}\u00ad\ufeff]/gu;

/**
 * Returns `text` in NFC with `\n` as its only control character. Spaces and hyphens that few fonts have become
 * their common forms, so that one pasted character does not change the face of a whole field.
 */
export function normalizeText(text: string): string {
  return text
    .replace(LINE_SEPARATOR, '\n')
    .replace(TYPOGRAPHIC_SPACE, ' ')
    .replace(NARROW_NO_BREAK_SPACE, '\u00a0')
    .replace(TYPOGRAPHIC_HYPHEN, '-')
    .replace(UNPRINTED_CHARACTER, '')
    .normalize('NFC')
    .trim();
}
