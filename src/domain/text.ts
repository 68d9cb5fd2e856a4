/** What a decoder puts in place of bytes that are not valid in its encoding. */
export const REPLACEMENT_CHARACTER = '\ufffd';

// Joiners and direction marks shape the text between them, so they are removed only as padding.
const WHITESPACE_RUN = /[\s\p{Cc}]+/gu;
const VISIBLE_SPAN = /[^\s\p{Cf}](?:[^]*[^\s\p{Cf}])?/u;
/** Separates the family name from the given name in Japanese. */
const IDEOGRAPHIC_SPACE = '\u3000';

/** Returns `text` without leading and trailing whitespace or zero-width characters. */
export function trimPadding(text: string): string {
  return VISIBLE_SPAN.exec(text)?.[0] ?? '';
}

/** Returns `text` in NFC on one line, without whitespace or zero-width padding. */
export function normalizeLine(text: string): string {
  return trimPadding(
    text.normalize('NFC').replace(WHITESPACE_RUN, (run) => (run === IDEOGRAPHIC_SPACE ? run : ' ')),
  );
}

/** Returns at most `maxLength` UTF-16 code units of `text`, and never half of a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}
