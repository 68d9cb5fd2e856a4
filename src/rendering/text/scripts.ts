// Arabic to Myanmar (with the Indic scripts, Thai, Lao and Tibetan), Khmer, Mongolian and Arabic presentation forms.
const JOINING_CHARACTER = /[\u0600-\u109f\u1780-\u18af\ufb50-\ufdff\ufe70-\ufefc]/;
const RTL_CHARACTER = /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc]/;
const STRONG_CHARACTER = /[\p{L}\u200e\u200f]/u;
const VIETNAMESE_LETTER = /[\u1ea0-\u1ef9]/;

const JOINING_LINE_HEIGHT = 1.45;
const VIETNAMESE_LINE_HEIGHT = 1.3;

/** Whether `text` has letters that connect or stack, and so cannot be spaced out or drawn one at a time. */
export function isJoiningScript(text: string): boolean {
  return JOINING_CHARACTER.test(text);
}

/** Returns the direction of the first strong character. */
export function getTextDirection(text: string): 'ltr' | 'rtl' {
  const strongCharacter = STRONG_CHARACTER.exec(text)?.[0] ?? '';
  return RTL_CHARACTER.test(strongCharacter) ? 'rtl' : 'ltr';
}

/** Returns the line height in em that the stacked marks of `text` need, or 0 if it has none. */
export function getMinLineHeight(text: string): number {
  if (isJoiningScript(text)) return JOINING_LINE_HEIGHT;
  return VIETNAMESE_LETTER.test(text) ? VIETNAMESE_LINE_HEIGHT : 0;
}
