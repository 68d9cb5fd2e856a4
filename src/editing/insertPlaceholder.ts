export interface TextSelection {
  start: number;
  end: number;
}

// Scripts that have letter case separate their words with spaces. Korean particles and CJK text do not.
const ENDS_WITH_WORD = /[\p{Lu}\p{Ll},.;:!?}]$/u;
const STARTS_WITH_WORD = /^[\p{Lu}\p{Ll}{]/u;

/** Replaces `selection` with the placeholder, adding a space where it would touch a word. */
export function insertPlaceholder(
  text: string,
  selection: TextSelection,
  placeholderName: string,
): { text: string; cursorIndex: number } {
  const textBefore = text.slice(0, selection.start);
  const textAfter = text.slice(selection.end);
  const head = `${textBefore}${ENDS_WITH_WORD.test(textBefore) ? ' ' : ''}{${placeholderName}}`;
  const tail = `${STARTS_WITH_WORD.test(textAfter) ? ' ' : ''}${textAfter}`;
  return { text: head + tail, cursorIndex: head.length };
}
