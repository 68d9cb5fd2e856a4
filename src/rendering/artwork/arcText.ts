import { getPolarPoint } from '../geometry';
import type { TextLine } from '../scene';
import type { FaceId } from '../text/faces';
import { splitGraphemes } from '../text/graphemes';
import { measureText } from '../text/measureText';
import { isJoiningScript } from '../text/scripts';
import { SEAL_CENTER } from './sealCanvas';
import { createGraphemeLine, resolveSealFace } from './sealText';

/** The distance from the centre of the seal to the middle of the letters. */
export const ARC_RADIUS = 73;

/** In em. Letters converge towards the centre, so they need more space than on a straight line. */
const MIN_LETTER_SPACING = 0.14;
const MAX_LETTER_SPACING = 0.6;

const HEBREW_CHARACTER = /[\u0590-\u05ff]/;
const HEBREW_TEXT = /^[\u0590-\u05ff "'.,-]+$/;

export interface ArcText {
  faceId: FaceId;
  /** From left to right, with widths in em. */
  graphemes: { text: string; width: number }[];
}

export interface ArcStyle {
  side: 'top' | 'bottom';
  spanDegrees: number;
  fontSize: number;
  color: string;
}

/** Whether `text` stays correct when drawn one grapheme at a time, without shaping or mixed directions. */
export function canFollowArc(text: string): boolean {
  return HEBREW_CHARACTER.test(text) ? HEBREW_TEXT.test(text) : !isJoiningScript(text);
}

export function measureArcText(text: string): ArcText {
  const faceId = resolveSealFace(text);
  const graphemes = splitGraphemes(text).map((grapheme) => ({
    text: grapheme,
    width: measureText(grapheme, faceId),
  }));
  return { faceId, graphemes: HEBREW_CHARACTER.test(text) ? graphemes.reverse() : graphemes };
}

function convertToDegrees(arcLength: number): number {
  return (arcLength / ARC_RADIUS) * (180 / Math.PI);
}

function getSpanDegrees({ graphemes }: ArcText, fontSize: number, letterSpacing: number): number {
  return convertToDegrees(graphemes.reduce((sum, { width }) => sum + width + letterSpacing, 0) * fontSize);
}

export function getMinSpanDegrees(arcText: ArcText, fontSize: number): number {
  return getSpanDegrees(arcText, fontSize, MIN_LETTER_SPACING);
}

export function getMaxSpanDegrees(arcText: ArcText, fontSize: number): number {
  return getSpanDegrees(arcText, fontSize, MAX_LETTER_SPACING);
}

/** Returns one rotated line for each visible grapheme. Both sides read upright, from left to right. */
export function layoutArcText(
  arcText: ArcText,
  { side, spanDegrees, fontSize, color }: ArcStyle,
): TextLine[] {
  const { faceId, graphemes } = arcText;
  const spacingDegrees = (spanDegrees - getSpanDegrees(arcText, fontSize, 0)) / graphemes.length;
  const lines: TextLine[] = [];
  let startDegrees = -spanDegrees / 2;

  for (const { text, width } of graphemes) {
    const advanceDegrees = convertToDegrees(width * fontSize) + spacingDegrees;
    const offsetDegrees = startDegrees + advanceDegrees / 2;
    startDegrees += advanceDegrees;
    if (text.trim() === '') continue;

    const rotation = side === 'top' ? offsetDegrees : -offsetDegrees;
    const center = getPolarPoint(SEAL_CENTER, ARC_RADIUS, rotation + (side === 'top' ? -90 : 90));
    const size = { width: width * fontSize, height: fontSize };
    const box = { x: center.x - size.width / 2, y: center.y - size.height / 2, ...size };
    lines.push(createGraphemeLine({ text, box, faceId, fontSize, color, rotation }));
  }
  return lines;
}
