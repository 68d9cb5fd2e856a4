import { VALUE_FIELD_IDS } from '../designOptions';
import { normalizeLine } from '../text';

export type PrivateKind = 'name' | 'organization' | 'signerName' | 'serial' | 'phone';

/** A value that must not leave the device in a template, even if the user typed it into the wording. */
export interface PrivateText {
  kind: PrivateKind;
  text: string;
}

const BUILT_IN_PLACEHOLDER = `\\{(?:${VALUE_FIELD_IDS.join('|')})\\}`;
const CASED_CHARACTER = '\\p{Lu}\\p{Ll}\\p{N}';
/** Hebrew, Arabic and Devanagari. CJK and Thai are absent, because they attach other words directly to a name. */
const UNCASED_WORD_CHARACTER = '\\u05D0-\\u05EA\\u0620-\\u065F\\u0900-\\u0963';
/** A word such as "Amara", but neither an initial nor a particle such as "van". */
const NAME_PART = /^(\p{Lu}[\p{L}\p{M}'’-]{2,}|\p{Lo}[\p{Lo}\p{M}]+)$/u;

/** Returns a recipient's name and each of its words, since wording may use the first name alone. */
export function listNameTexts(name: string): PrivateText[] {
  const parts = normalizeLine(name)
    .split(/[ ,]+/)
    .filter((part) => NAME_PART.test(part));
  return [name, ...parts].map((text) => ({ kind: 'name', text }));
}

function toPatternSource(text: string): string {
  return text
    .replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')
    .replace(/['’]/g, "['’]")
    .replaceAll(' ', '\\s+');
}

/** Several words match in any letter case. One word matches as typed or in capitals, so "Joy" leaves "joy" alone. */
function buildPattern(text: string): RegExp {
  const isPhrase = text.includes(' ');
  const wordCharacter = `[${CASED_CHARACTER}${isPhrase ? '' : UNCASED_WORD_CHARACTER}]`;
  const spellings = [text, text.toUpperCase()].map(toPatternSource).join('|');
  return new RegExp(
    `(${BUILT_IN_PLACEHOLDER})|(?<!${wordCharacter})(?:${spellings})(?!${wordCharacter})`,
    isPhrase ? 'giu' : 'gu',
  );
}

function replacePrivateTexts(
  source: string,
  privateTexts: PrivateText[],
  getReplacement: (kind: PrivateKind) => string,
): string {
  const longestFirst = privateTexts
    .map(({ kind, text }) => ({ kind, text: normalizeLine(text) }))
    .filter(({ text }) => text.length > 1)
    .sort((first, second) => second.text.length - first.text.length);

  let result = source.normalize('NFC');
  for (const { kind, text } of longestFirst) {
    result = result.replace(
      buildPattern(text),
      (_, placeholder?: string) => placeholder ?? getReplacement(kind),
    );
  }
  return result;
}

/** Puts its placeholder in place of each private text. A phone number has none, and is removed. */
export function redactWording(wording: string, privateTexts: PrivateText[]): string {
  return replacePrivateTexts(wording, privateTexts, (kind) => (kind === 'phone' ? '' : `{${kind}}`));
}

export function removePrivateTexts(line: string, privateTexts: PrivateText[]): string {
  return normalizeLine(replacePrivateTexts(line, privateTexts, () => ''));
}
