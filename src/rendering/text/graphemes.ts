type GraphemeModule = typeof import('unicode-segmenter/grapheme');

/** Splits `text` into user-perceived characters. Hermes has no `Intl.Segmenter`. */
export function splitGraphemes(text: string): string[] {
  // The module builds its tables on load, and most certificates never need them.
  const { collectGraphemes } = require('unicode-segmenter/grapheme') as GraphemeModule;
  return collectGraphemes(text);
}
