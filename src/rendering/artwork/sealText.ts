import type { FontId } from '../../domain/designOptions';
import type { Box } from '../../domain/geometry';
import { buildLinePath } from '../geometry';
import type { TextLine } from '../scene';
import type { Shape } from '../shapes';
import type { FaceId } from '../text/faces';
import { fitText } from '../text/fitText';
import { placeText } from '../text/placeText';
import { resolveFace } from '../text/resolveFace';
import type { TextStyle } from '../text/textStyle';

const CJK_CHARACTER = /[\u2e80-\u9fff\uac00-\ud7af\uf900-\ufaff\u{20000}-\u{323af}]/u;

/** A word is broken only if it is too wide at this size. */
const WORD_BREAK_FONT_SIZE = 6;

export function isCjkText(text: string): boolean {
  const characters = [...text.replace(/\s/g, '')];
  return characters.length > 0 && characters.every((character) => CJK_CHARACTER.test(character));
}

/** Carved East Asian seals have serifs, and rubber stamps have none. */
function getSealFontId(text: string): FontId {
  return CJK_CHARACTER.test(text) ? 'loraBold' : 'montserratBold';
}

export function resolveSealFace(text: string): FaceId {
  return resolveFace(text, getSealFontId(text));
}

export function createGraphemeLine(
  line: Pick<TextLine, 'text' | 'box' | 'faceId' | 'fontSize' | 'color' | 'rotation'>,
): TextLine {
  return { ...line, align: 'center', direction: 'ltr', letterSpacing: 0 };
}

/** Centres `text` in `box`, on as many lines as give the largest size up to `fontSize`. */
export function layoutStraightText(
  text: string,
  box: Box,
  options: Pick<TextStyle, 'fontSize' | 'color'>,
): TextLine[] {
  const style: TextStyle = {
    ...options,
    fontId: getSealFontId(text),
    minFontSize: WORD_BREAK_FONT_SIZE,
    flow: 'paragraph',
    lineHeight: 1.15,
    letterSpacing: 0.02,
    align: 'center',
  };
  return placeText(fitText(text, style, box), style, box);
}

/** Returns a rule along the top of each row but the first. */
export function drawRowRules(rowBoxes: Box[], color: string): Shape[] {
  return rowBoxes.slice(1).map(({ x, y, width }) => ({
    kind: 'path',
    pathData: buildLinePath({ x, y }, { x: x + width, y }),
    stroke: color,
    strokeWidth: 2,
  }));
}

export function splitIntoRowBoxes(box: Box, rowCount: number): Box[] {
  const height = box.height / rowCount;
  return Array.from({ length: rowCount }, (_, rowIndex) => ({
    ...box,
    y: box.y + rowIndex * height,
    height,
  }));
}
