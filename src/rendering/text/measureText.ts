import { getFaceMetrics } from './faceMetrics';
import { isSystemFace, SYSTEM_FACES, type BundledFaceId, type FaceId, type SystemFaceId } from './faces';

export interface Overhangs {
  left: number;
  right: number;
}

// Neither needs a glyph in the face: the first is not drawn, and the second comes from the system emoji font.
const INVISIBLE_CHARACTER = /[\n\p{Default_Ignorable_Code_Point}]/u;
const EMOJI = /[\p{Extended_Pictographic}\p{Emoji_Presentation}]/u;

const NONSPACING_MARK = /\p{Mn}/u;
const FULL_WIDTH_CHARACTER = /[\u2e80-\u9fff\uac00-\ud7af\uf900-\ufaff\uff00-\uffef]/;
const UNDEFINED_CHARACTER = /[\p{Cn}\p{Co}\p{Cs}\ufffd]/u;

// System fonts differ between phones, so these widths in em are upper estimates.
const FULL_WIDTH_ADVANCE = 1;
const EMOJI_ADVANCE = 1.4;
const OTHER_ADVANCE = 1.1;

function estimateAdvance(character: string): number {
  if (FULL_WIDTH_CHARACTER.test(character)) return FULL_WIDTH_ADVANCE;
  if (INVISIBLE_CHARACTER.test(character) || NONSPACING_MARK.test(character)) return 0;
  return EMOJI.test(character) ? EMOJI_ADVANCE : OTHER_ADVANCE;
}

/** Montserrat is wider than the Latin and Cyrillic system fonts of both platforms. */
function getReferenceFace(faceId: SystemFaceId): BundledFaceId {
  return SYSTEM_FACES[faceId].isBold ? 'montserratBold' : 'montserrat';
}

/** Returns the width of `text` on one line at font size 1, without kerning or ligatures. */
export function measureText(text: string, faceId: FaceId): number {
  const { advances } = getFaceMetrics(isSystemFace(faceId) ? getReferenceFace(faceId) : faceId);
  let width = 0;
  for (const character of text) {
    width += advances.get(character.codePointAt(0) ?? 0) ?? estimateAdvance(character);
  }
  return width;
}

/** Returns how far the first and last letter extend beyond the measured width, at font size 1. */
export function measureOverhangs(text: string, faceId: FaceId): Overhangs {
  if (isSystemFace(faceId)) return { left: 0, right: 0 };
  const { leftOverhangs, rightOverhangs } = getFaceMetrics(faceId);
  return {
    left: leftOverhangs.get(text.charCodeAt(0)) ?? 0,
    right: rightOverhangs.get(text.charCodeAt(text.length - 1)) ?? 0,
  };
}

/** A system face is assumed to cover every character that Unicode defines. */
export function hasGlyph(character: string, faceId: FaceId): boolean {
  if (isSystemFace(faceId)) return !UNDEFINED_CHARACTER.test(character);
  return (
    getFaceMetrics(faceId).advances.has(character.codePointAt(0) ?? 0) ||
    INVISIBLE_CHARACTER.test(character) ||
    EMOJI.test(character)
  );
}

export function findMissingCharacters(text: string, faceId: FaceId): string[] {
  return [...new Set(text)].filter((character) => !hasGlyph(character, faceId));
}
