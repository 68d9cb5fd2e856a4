import type { Box } from '../../domain/geometry';
import type { TextLine } from '../scene';
import { measureOverhangs } from './measureText';
import type { FittedText, TextStyle } from './textStyle';

/** Centres the lines vertically in `box`. A blank line takes up its height but is not returned. */
export function placeText(fitted: FittedText, style: TextStyle, box: Box): TextLine[] {
  const { faceId, direction, fontSize, letterSpacing, lineHeight } = fitted;
  const { align, color } = style;
  const top = box.y + (box.height - fitted.height) / 2;

  return fitted.lines
    .map((text, lineIndex): TextLine => {
      // The back ends align by advance width, so the inset keeps a swash at either end inside `box`.
      const { left, right } = measureOverhangs(text, faceId);
      const lineBox = {
        x: box.x + left * fontSize,
        y: top + lineIndex * lineHeight,
        width: box.width - (left + right) * fontSize,
        height: lineHeight,
      };
      return { text, box: lineBox, align, direction, faceId, fontSize, letterSpacing, color };
    })
    .filter(({ text }) => text !== '');
}
