// Most of the time of a print job goes to parsing its inlined fonts. So the large faces also ship as subsets, for
// documents that draw only Latin text with them.
import type { BundledFaceId } from './faces';

/** Lora and Playfair Display are small, and their licences reserve their names for unmodified files. */
export const SUBSET_FACE_IDS: BundledFaceId[] = [
  'cormorant',
  'cormorantBold',
  'garamond',
  'garamondItalic',
  'garamondBold',
  'greatVibes',
  'montserrat',
  'montserratBold',
  'nunito',
  'nunitoBold',
];

// Basic Latin to Latin Extended-A, the Romanian letters with a comma below, punctuation and the euro sign.
const LATIN_SUBSET_TEXT = /^[\u0020-\u007e\u00a0-\u017f\u0218-\u021b\u2013-\u2026\u20ac]*$/;

export function isInLatinSubset(text: string): boolean {
  return LATIN_SUBSET_TEXT.test(text);
}
