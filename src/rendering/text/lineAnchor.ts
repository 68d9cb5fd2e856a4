import type { TextAlignment } from '../../domain/designOptions';
import type { TextLine } from '../scene';
import { getFaceMetrics } from './faceMetrics';
import type { BundledFaceId } from './faces';

/** The position of the alignment point, as a fraction of the width. */
export const ALIGNMENT_FRACTIONS: Record<TextAlignment, number> = { left: 0, center: 0.5, right: 1 };

/** Returns the x at which a back end aligns `line`. It offsets the letter spacing after the last character. */
export function getLineAnchorX({ box, align, letterSpacing }: TextLine): number {
  return box.x + (box.width + letterSpacing) * ALIGNMENT_FRACTIONS[align];
}

/** Centres the span from ascent to descent in the box, as a React Native `Text` does within its line height. */
export function getBaselineY({ box, faceId, fontSize }: TextLine & { faceId: BundledFaceId }): number {
  const { ascent, descent } = getFaceMetrics(faceId);
  return box.y + box.height / 2 + ((ascent - descent) / 2) * fontSize;
}
