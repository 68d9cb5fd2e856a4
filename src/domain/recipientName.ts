import { MAX_NAME_LENGTH } from './limits';

export type NameProblem = 'nameEmpty' | 'nameTooLong';

// Joiners and direction marks shape the text between them, so they are removed only as padding.
const WHITESPACE_RUN = /[\s\p{Cc}]+/gu;
const VISIBLE_SPAN = /[^ \p{Cf}](?:.*[^ \p{Cf}])?/u;

/** Returns `text` in NFC on one line, without whitespace or zero-width padding. */
export function normalizeLine(text: string): string {
  return VISIBLE_SPAN.exec(text.normalize('NFC').replace(WHITESPACE_RUN, ' '))?.[0] ?? '';
}

export function findNameProblem(name: string): NameProblem | null {
  const codePointCount = Array.from(normalizeLine(name)).length;
  if (codePointCount === 0) return 'nameEmpty';
  return codePointCount > MAX_NAME_LENGTH ? 'nameTooLong' : null;
}
