import type { FontId } from '../../domain/designOptions';
import { isSystemFace, SCRIPT_FONT_ID, type BundledFaceId, type FaceId, type SystemFaceId } from './faces';
import { hasGlyph } from './measureText';

interface Fallbacks {
  /** In order of preference. The first covers Greek and the rarer Latin and Cyrillic letters. */
  bundled: BundledFaceId[];
  system: SystemFaceId;
}

const REGULAR_FACES: BundledFaceId[] = ['arabic', 'hebrew', 'thai', 'devanagari'];
const BOLD_FACES: BundledFaceId[] = ['arabicBold', 'hebrewBold', 'thaiBold', 'devanagariBold'];

const SERIF: Fallbacks = { bundled: ['garamond', ...REGULAR_FACES], system: 'systemSerif' };
const SERIF_ITALIC: Fallbacks = { bundled: ['garamondItalic', ...REGULAR_FACES], system: 'systemSerif' };
const SERIF_BOLD: Fallbacks = { bundled: ['garamondBold', ...BOLD_FACES], system: 'systemSerifBold' };
const SANS: Fallbacks = { bundled: ['greekSans', 'montserrat', ...REGULAR_FACES], system: 'systemSans' };
const SANS_BOLD: Fallbacks = {
  bundled: ['greekSansBold', 'montserratBold', ...BOLD_FACES],
  system: 'systemSansBold',
};

const FALLBACKS: Record<FontId, Fallbacks> = {
  cormorant: SERIF,
  cormorantBold: SERIF_BOLD,
  garamond: SERIF,
  garamondItalic: SERIF,
  garamondBold: SERIF_BOLD,
  playfair: SERIF_BOLD,
  lora: SERIF,
  loraBold: SERIF_BOLD,
  greatVibes: SERIF_ITALIC,
  montserrat: SANS,
  montserratBold: SANS_BOLD,
  nunito: SANS,
  nunitoBold: SANS_BOLD,
};

// The letters of Great Vibes are small for their em, so a fallback face looks much larger at the same size.
const SCRIPT_FONT_TO_BUNDLED_SCALE = 0.8;
const SCRIPT_FONT_TO_SYSTEM_SCALE = 0.7;

/** Returns the face of `fontId` if it covers all of `text`, and otherwise the most similar face that does. */
export function resolveFace(text: string, fontId: FontId): FaceId {
  const characters = [...new Set(text)];
  const { bundled, system } = FALLBACKS[fontId];
  const coveringFaceId = [fontId, ...bundled].find((faceId) =>
    characters.every((character) => hasGlyph(character, faceId)),
  );
  return coveringFaceId ?? system;
}

/** Returns the factor on the font size that makes `faceId` look as large as `fontId`. */
export function getOpticalScale(fontId: FontId, faceId: FaceId): number {
  if (fontId !== SCRIPT_FONT_ID || faceId === fontId) return 1;
  return isSystemFace(faceId) ? SCRIPT_FONT_TO_SYSTEM_SCALE : SCRIPT_FONT_TO_BUNDLED_SCALE;
}
