import type { FontId } from '../../domain/designOptions';
import type { Box } from '../../domain/geometry';
import type { TextLine } from '../scene';
import type { FaceId } from '../text/faces';
import { fitText } from '../text/fitText';
import { placeText } from '../text/placeText';
import { resolveFace } from '../text/resolveFace';
import type { TextStyle } from '../text/textStyle';

const CJK_CHARACTER = /[\u2e80-\u9fff\uac00-\ud7af\uf900-\ufaff\u{20000}-\u{323af}]/u;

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

/** Centres `text` in `box`. It shrinks to `minFontSize` on one line, and wraps if that allows a larger size. */
export function layoutStraightText(
  text: string,
  box: Box,
  options: Pick<TextStyle, 'fontSize' | 'minFontSize' | 'color'>,
): TextLine[] {
  const style: TextStyle = {
    ...options,
    fontId: getSealFontId(text),
    flow: 'heading',
    lineHeight: 1.15,
    letterSpacing: 0.02,
    align: 'center',
  };
  return placeText(fitText(text, style, box), style, box);
}
