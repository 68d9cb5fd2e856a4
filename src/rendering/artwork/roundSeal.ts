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
import { isCjkText, layoutStraightText } from './sealText';

const INNER_RING_RADIUS = 56;
const CENTER_CONTENT_RADIUS = 53;
const CENTER_STAR_RADIUS = 36;
const SMALL_STAR_RADIUS = 6;

const MAX_ARC_FONT_SIZE = 22;
/** The rest of the ring separates the two arcs. */
const MAX_TOTAL_SPAN_DEGREES = 300;
/** Short text is spaced out towards this span. */
const PREFERRED_TOTAL_SPAN_DEGREES = 250;

const STACK_HEIGHT = 112;

function drawRingStars(angles: number[], color: string): Shape {
  const stars = angles.map((degrees) =>
    buildStarPath(getPolarPoint(SEAL_CENTER, ARC_RADIUS, degrees), SMALL_STAR_RADIUS),
  );
  return { kind: 'path', pathData: stars.join(''), fill: color };
}

/** Puts a star in each gap between two arcs, or three stars in place of an empty arc. */
function getStarAngles(topSpanDegrees: number, bottomSpanDegrees: number): number[] {
  if (bottomSpanDegrees === 0) return [75, 90, 105];
  if (topSpanDegrees === 0) return [-75, -90, -105];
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
  return layoutStraightText(text, box, { fontSize: radius * 0.6, minFontSize: radius * 0.4, color });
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
  const rowHeight = STACK_HEIGHT / Math.max(texts.length, 1.5);
  const top = SEAL_CENTER.y - (rowHeight * texts.length) / 2;
  return {
    shapes: [drawRingStars([-75, -90, -105, 75, 90, 105], color)],
    lines: texts.flatMap((text, rowIndex) => {
      const box = getInscribedBox(ROUND_CONTENT_RADIUS, top + rowIndex * rowHeight, rowHeight);
      return layoutStraightText(text, box, { fontSize: 36, minFontSize: 22, color });
    }),
  };
}

/** `texts` are the top, centre and bottom line. Any of them may be empty. */
export function drawRoundSealContent(texts: string[], color: string): SealDrawing {
  const [topText = '', , bottomText = ''] = texts;
  if (canFollowArc(topText) && canFollowArc(bottomText)) return drawArcSeal(texts, color);
  return drawStackedSeal(texts.filter(Boolean), color);
}
