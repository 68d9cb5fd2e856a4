import type { Box } from '../../domain/geometry';
import { buildCirclePath, buildStarPath, getPolarPoint } from '../geometry';
import type { TextLine } from '../scene';
import type { Shape } from '../shapes';
import {
  ARC_RADIUS,
  canFollowArc,
  getMaxSpanDegrees,
  getMinSpanDegrees,
  layoutArcText,
  measureArcText,
  type ArcText,
} from './arcText';
import { layoutCharacterGrid } from './characterGrid';
import { getCenteredBox, ROUND_CONTENT_RADIUS, SEAL_CENTER, type SealDrawing } from './sealCanvas';
import { drawRowRules, isCjkText, layoutStraightText, splitIntoRowBoxes } from './sealText';

const INNER_RING_RADIUS = 56;
const CENTER_CONTENT_RADIUS = 53;
const CENTER_STAR_RADIUS = 36;
const SMALL_STAR_RADIUS = 6;
const TOP_STAR_ANGLES = [-75, -90, -105];
const BOTTOM_STAR_ANGLES = [75, 90, 105];

const MAX_ARC_FONT_SIZE = 22;
/** The rest of the ring separates the two arcs. */
const MAX_TOTAL_SPAN_DEGREES = 300;
/** Short text is spaced out towards this span. */
const PREFERRED_TOTAL_SPAN_DEGREES = 250;

const STACK_WIDTH = 156;
const STACK_FONT_SIZE = 36;
/** For one, two and three rows. */
const STACK_HEIGHTS = [84, 88, 108];

function drawRingStars(angles: number[], color: string): Shape {
  const stars = angles.map((degrees) =>
    buildStarPath(getPolarPoint(SEAL_CENTER, ARC_RADIUS, degrees), SMALL_STAR_RADIUS),
  );
  return { kind: 'path', pathData: stars.join(''), fill: color };
}

/** Puts a star in each gap between two arcs, or three stars in place of an empty arc. */
function getStarAngles(topSpanDegrees: number, bottomSpanDegrees: number): number[] {
  if (bottomSpanDegrees === 0) return BOTTOM_STAR_ANGLES;
  if (topSpanDegrees === 0) return TOP_STAR_ANGLES;
  const rightGapDegrees = (topSpanDegrees - bottomSpanDegrees) / 4;
  return [rightGapDegrees, 180 - rightGapDegrees];
}

/** Sets both texts at one font size. The longer text takes the larger part of the ring. */
function drawRing(topText: string, bottomText: string, color: string): SealDrawing {
  const top = measureArcText(topText);
  const bottom = measureArcText(bottomText);
  const degreesPerPoint = getMinSpanDegrees(top, 1) + getMinSpanDegrees(bottom, 1);
  const fontSize = Math.min(MAX_ARC_FONT_SIZE, MAX_TOTAL_SPAN_DEGREES / degreesPerPoint);
  const spanFactor = Math.max(1, PREFERRED_TOTAL_SPAN_DEGREES / (degreesPerPoint * fontSize));
  const getSpan = (arcText: ArcText): number =>
    Math.min(getMinSpanDegrees(arcText, fontSize) * spanFactor, getMaxSpanDegrees(arcText, fontSize));

  return {
    shapes: [
      {
        kind: 'path',
        pathData: buildCirclePath(SEAL_CENTER, INNER_RING_RADIUS),
        stroke: color,
        strokeWidth: 2,
      },
      drawRingStars(getStarAngles(getSpan(top), getSpan(bottom)), color),
    ],
    lines: [
      ...layoutArcText(top, { side: 'top', spanDegrees: getSpan(top), fontSize, color }),
      ...layoutArcText(bottom, { side: 'bottom', spanDegrees: getSpan(bottom), fontSize, color }),
    ],
  };
}

/** Returns the widest box from `top` to `top + height` inside the circle of `radius` around the centre. */
function getInscribedBox(radius: number, top: number, height: number): Box {
  const edgeDistance = Math.max(SEAL_CENTER.y - top, top + height - SEAL_CENTER.y);
  const halfWidth = Math.sqrt(radius ** 2 - edgeDistance ** 2);
  return { x: SEAL_CENTER.x - halfWidth, y: top, width: 2 * halfWidth, height };
}

function layoutCenterText(text: string, radius: number, color: string): TextLine[] {
  if (isCjkText(text)) return layoutCharacterGrid([text], getCenteredBox(radius * Math.SQRT2), color);
  const box = getInscribedBox(radius, SEAL_CENTER.y - radius / 2, radius);
  return layoutStraightText(text, box, { fontSize: radius * 0.6, color });
}

function drawArcSeal([topText = '', centerText = '', bottomText = '']: string[], color: string): SealDrawing {
  if (topText === '' && bottomText === '') {
    return { shapes: [], lines: layoutCenterText(centerText, ROUND_CONTENT_RADIUS, color) };
  }
  const { shapes, lines } = drawRing(topText, bottomText, color);
  if (centerText === '') {
    const star: Shape = {
      kind: 'path',
      pathData: buildStarPath(SEAL_CENTER, CENTER_STAR_RADIUS),
      fill: color,
    };
    return { shapes: [...shapes, star], lines };
  }
  return { shapes, lines: [...lines, ...layoutCenterText(centerText, CENTER_CONTENT_RADIUS, color)] };
}

function drawStackedSeal(texts: string[], color: string): SealDrawing {
  const rowBoxes = splitIntoRowBoxes(
    getCenteredBox(STACK_WIDTH, STACK_HEIGHTS[texts.length - 1]),
    texts.length,
  );
  return {
    shapes: [
      drawRingStars([...TOP_STAR_ANGLES, ...BOTTOM_STAR_ANGLES], color),
      ...drawRowRules(rowBoxes, color),
    ],
    lines: rowBoxes.flatMap(({ y, height }, rowIndex) => {
      const box = getInscribedBox(ROUND_CONTENT_RADIUS, y, height);
      return layoutStraightText(texts[rowIndex], box, { fontSize: STACK_FONT_SIZE, color });
    }),
  };
}

/** `texts` are the top, centre and bottom line. Any of them may be empty. */
export function drawRoundSealContent(texts: string[], color: string): SealDrawing {
  const [topText = '', , bottomText = ''] = texts;
  if (canFollowArc(topText) && canFollowArc(bottomText)) return drawArcSeal(texts, color);
  return drawStackedSeal(texts.filter(Boolean), color);
}
