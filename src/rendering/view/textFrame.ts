import type { Box } from '../../domain/geometry';
import type { TextLine } from '../scene';
import { ALIGNMENT_FRACTIONS, getLineAnchorX } from '../text/lineAnchor';
import { measureOverhangs, measureText } from '../text/measureText';
import { getTextDirection } from '../text/scripts';

/** The content and the box, in points, of the `Text` element that draws a line. */
export interface TextFrame {
  text: string;
  box: Box;
}

const NO_BREAK_SPACE = '\u00a0';
const DIRECTION_MARKS = { ltr: '\u200e', rtl: '\u200f' };

// A Text clips to its bounds and wraps at its width, so the frame is much larger than the line.
const FRAME_HEIGHT_EM = 2.4;
const FRAME_WIDTH_FACTOR = 1.25;
const FRAME_EXTRA_WIDTH_EM = 2;

/** Android clips a Text at its padding, so only space characters reserve width for a swash at the aligned edge. */
function getSwashPadding({ text, faceId, align, direction }: TextLine): string {
  if (align === 'center' || direction === 'rtl') return '';
  const overhang = measureOverhangs(text, faceId)[align];
  return NO_BREAK_SPACE.repeat(Math.ceil(overhang / measureText(NO_BREAK_SPACE, faceId)));
}

/** Android ignores `writingDirection` and takes the direction from the first strong character of the line. */
function addDirectionMark({ text, direction }: TextLine): string {
  return getTextDirection(text) === direction ? text : DIRECTION_MARKS[direction] + text;
}

function measureWidth(text: string, { faceId, fontSize, letterSpacing }: TextLine): number {
  return measureText(text, faceId) * fontSize + text.length * letterSpacing;
}

/** `pixelSize` is one device pixel in points: a platform may round each advance up by that much. */
export function getTextFrame(line: TextLine, pixelSize: number): TextFrame {
  const padding = getSwashPadding(line);
  const markedText = addDirectionMark(line);
  const text = line.align === 'left' ? padding + markedText : markedText + padding;
  const paddingWidth = measureWidth(padding, line);
  const anchorX = getLineAnchorX(line) + (line.align === 'left' ? -paddingWidth : paddingWidth);

  const width =
    measureWidth(text, line) * FRAME_WIDTH_FACTOR +
    FRAME_EXTRA_WIDTH_EM * line.fontSize +
    text.length * pixelSize;
  const height = FRAME_HEIGHT_EM * line.fontSize;
  const x = anchorX - width * ALIGNMENT_FRACTIONS[line.align];
  const y = line.box.y + (line.box.height - height) / 2;
  return { text, box: { x, y, width, height } };
}
