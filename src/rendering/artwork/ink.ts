import { getStroke, type StrokeOptions } from 'perfect-freehand';
import type { InkArtwork } from '../../domain/assets';
import type { Box, Point, Size } from '../../domain/geometry';
import { formatPoints, repeatPath } from '../geometry';

/** The positions of a finger from touch to lift, on the ink canvas. */
export type Stroke = Point[];

/** Strokes use these units on every screen, so the ink is equally thick on a phone and a tablet. */
export const INK_CANVAS_SIZE: Size = { width: 600, height: 420 };

// Without pressure data, perfect-freehand thins the line where the finger moves fast.
const PEN_OPTIONS: StrokeOptions = { size: 11, thinning: 0.5, smoothing: 0.6, streamline: 0.4, last: true };

function getMidpoint(first: Point, second: Point): Point {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

function getSignedArea(polygon: Point[]): number {
  return polygon.reduce((area, point, index) => {
    const next = polygon[(index + 1) % polygon.length];
    return area + (point.x * next.y - next.x * point.y) / 2;
  }, 0);
}

/** Every outline runs clockwise: in one path, opposite directions would leave a hole where strokes cross. */
function getOutline(stroke: Stroke): Point[] {
  const outline = getStroke(stroke, PEN_OPTIONS).map(([x, y]) => ({ x, y }));
  return getSignedArea(outline) < 0 ? outline.reverse() : outline;
}

function buildSmoothPath(outline: Point[]): string {
  const getEdgeCenter = (index: number): Point =>
    getMidpoint(outline[index], outline[(index + 1) % outline.length]);
  const curves = repeatPath(
    outline.length,
    (index) => `Q${formatPoints(outline[index], getEdgeCenter(index))}`,
  );
  return `M${formatPoints(getEdgeCenter(outline.length - 1))}${curves}Z`;
}

function getBounds(points: Point[]): Box {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const x = Math.floor(Math.min(...xValues));
  const y = Math.floor(Math.min(...yValues));
  return { x, y, width: Math.ceil(Math.max(...xValues)) - x, height: Math.ceil(Math.max(...yValues)) - y };
}

/** Returns the path data of the filled outline of `stroke`, which must have at least one point. */
export function buildStrokePath(stroke: Stroke): string {
  return buildSmoothPath(getOutline(stroke));
}

/** Joins one or more strokes into an artwork that is cropped to the ink. */
export function createInkArtwork(strokes: Stroke[], color: string): InkArtwork {
  const outlines = strokes.map(getOutline);
  const { x, y, width, height } = getBounds(outlines.flat());
  const paths = outlines.map((outline) =>
    buildSmoothPath(outline.map((point) => ({ x: point.x - x, y: point.y - y }))),
  );
  return { kind: 'ink', pathData: paths.join(''), color, width, height };
}
