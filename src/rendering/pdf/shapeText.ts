import type { Font } from 'fontkit/core';
import { createBoundedCache } from '../boundedCache';
import { parseFont } from './parseFont';

/** Lengths are in thousandths of an em, the unit of PDF glyph space. */
export interface ShapedGlyph {
  glyphId: number;
  /** The characters that the glyph stands for. A ligature has several. */
  text: string;
  width: number;
  /** Includes kerning. */
  advance: number;
  offset: number;
}

export interface TextShaper {
  font: Font;
  /** `text` must satisfy `isSimpleText`. Returns null if the font lacks a character or stacks glyphs for one. */
  shapeText(text: string, hasLetterSpacing: boolean): ShapedGlyph[] | null;
}

export const GLYPH_UNITS_PER_EM = 1000;

const MAX_CACHE_ENTRY_COUNT = 100;
// Latin, Greek and Cyrillic without combining marks, then punctuation, currency signs and letterlike symbols.
const SIMPLE_TEXT =
  /^[\u0020-\u007e\u00a0-\u00ac\u00ae-\u02ff\u0370-\u0482\u048a-\u052f\u1e00-\u1fff\u2010-\u2027\u202f-\u205e\u20a0-\u20bf\u2100-\u214f]*$/;
const LIGATURE_COMPONENTS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';

/** Returns whether `text` needs no reordering, joining or mark placement. */
export function isSimpleText(text: string): boolean {
  return SIMPLE_TEXT.test(text);
}

function layoutGlyphs(font: Font, text: string, hasLetterSpacing: boolean): ShapedGlyph[] | null {
  // Text engines turn these features off in letter-spaced text.
  const { glyphs, positions } = font.layout(
    text,
    hasLetterSpacing ? { liga: false, clig: false, calt: false } : {},
  );
  if (glyphs.some(({ id }) => id === 0) || positions.some(({ yOffset }) => yOffset !== 0)) return null;

  const scale = GLYPH_UNITS_PER_EM / font.unitsPerEm;
  let endIndex = 0;
  const shapedGlyphs = glyphs.map(({ id, codePoints, advanceWidth }, index) => {
    const startIndex = endIndex;
    endIndex += Math.max(1, codePoints.length);
    const { xAdvance, xOffset } = positions[index];
    return {
      glyphId: id,
      text: text.slice(startIndex, endIndex),
      width: advanceWidth * scale,
      advance: xAdvance * scale,
      offset: xOffset * scale,
    };
  });
  return endIndex === text.length ? shapedGlyphs : null;
}

/** Throws if `fontBytes` is not a font file. */
export function createTextShaper(fontBytes: Uint8Array): TextShaper {
  const font = parseFont(fontBytes);
  // fontkit keeps the code points with which it first saw a glyph, and a subset sees parts of glyphs without any.
  font.glyphsForString(LIGATURE_COMPONENTS);
  const cache = createBoundedCache<ShapedGlyph[] | null>(MAX_CACHE_ENTRY_COUNT);
  return {
    font,
    shapeText: (text, hasLetterSpacing) =>
      cache.getOrCreate(`${hasLetterSpacing}:${text}`, () => layoutGlyphs(font, text, hasLetterSpacing)),
  };
}
