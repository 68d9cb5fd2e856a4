import type { LanguageTag } from '../../domain/languages';

const GREEK_LETTER = /[\u0370-\u03FF]/;
/** An accent on the first vowel shows that a pair is no diphthong. Capitals show that with a diaeresis. */
const ACCENTED_VOWEL_PAIR = /([ΑΕΟΥ])\u0301(Ι)(?!\u0308)|([ΑΕΟ])\u0301(Υ)(?!\u0308)/g;
const GREEK_ACCENT = /([Α-Ω]\u0308?)\u0301/g;

/** Applies the Turkish and Greek rules that `toUpperCase` lacks and that Hermes leaves to the device. */
export function convertToUppercase(text: string, language: LanguageTag): string {
  const uppercaseText = (language === 'tr' ? text.replace(/i/g, 'İ') : text).toUpperCase();
  if (!GREEK_LETTER.test(uppercaseText)) {
    return uppercaseText;
  }
  return uppercaseText
    .normalize('NFD')
    .replace(ACCENTED_VOWEL_PAIR, '$1$2$3$4\u0308')
    .replace(GREEK_ACCENT, '$1')
    .normalize('NFC');
}
