import type { FontId, TextAlignment } from '../../domain/designOptions';
import type { Size } from '../../domain/geometry';
import type { FaceId } from './faces';

export interface TextStyle {
  fontId: FontId;
  /** The preferred size in points. */
  fontSize: number;
  /** The smallest legible size. Text that needs less is reported as overflowing. */
  minFontSize: number;
  /** A heading shrinks on one line before it wraps. A paragraph wraps before it shrinks. */
  flow: 'heading' | 'paragraph';
  /** A multiple of the font size. Scripts with stacked marks get more. */
  lineHeight: number;
  /** A multiple of the font size. Joining scripts get none. */
  letterSpacing: number;
  align: TextAlignment;
  color: string;
}

/** Text broken into lines. `width` and `height` are those of the lines, not of the available space. */
export interface FittedText extends Size {
  lines: string[];
  faceId: FaceId;
  direction: 'ltr' | 'rtl';
  fontSize: number;
  /** In points. */
  lineHeight: number;
  /** In points. */
  letterSpacing: number;
  isOverflowing: boolean;
}
