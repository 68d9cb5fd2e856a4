import type { TextAlignment } from '../../domain/designOptions';
import type { TextLine } from '../scene';

/** The position of the alignment point, as a fraction of the width. */
export const ALIGNMENT_FRACTIONS: Record<TextAlignment, number> = { left: 0, center: 0.5, right: 1 };

/** Returns the x at which a back end aligns `line`. It offsets the letter spacing after the last character. */
export function getLineAnchorX({ box, align, letterSpacing }: TextLine): number {
  return box.x + (box.width + letterSpacing) * ALIGNMENT_FRACTIONS[align];
}
