import { svgPathBbox } from 'svg-path-bbox';
import type { Box, Size } from '../../domain/geometry';
import { createBoundedCache } from '../boundedCache';
import type { PathShape, Shape } from '../shapes';

type Point = [x: number, y: number];

const MAX_CACHE_ENTRY_COUNT = 300;
/** At the default SVG miter limit of 4, a corner extends up to two stroke widths from the path. */
const MITER_EXTENT = 2;
/** In points. Leaves room for antialiasing. */
const EDGE_MARGIN = 2;

const pathBoundsCache = createBoundedCache<number[]>(MAX_CACHE_ENTRY_COUNT);

/** Returns the left, top, right and bottom of a path without its stroke. */
export function getPathBounds(pathData: string): number[] {
  return pathBoundsCache.getOrCreate(pathData, () => svgPathBbox(pathData));
}

function listPathCorners({ pathData, stroke, strokeWidth = 1 }: PathShape): Point[] {
  const [left, top, right, bottom] = getPathBounds(pathData);
  if (left > right) return [];
  const margin = stroke ? strokeWidth * MITER_EXTENT : 0;
  return [
    [left - margin, top - margin],
    [right + margin, top - margin],
    [right + margin, bottom + margin],
    [left - margin, bottom + margin],
  ];
}

function listCorners(shape: Shape): Point[] {
  if (shape.kind === 'path') return listPathCorners(shape);
  const [a, b, c, d, e, f] = shape.transform;
  return shape.children.flatMap(listCorners).map(([x, y]) => [a * x + c * y + e, b * x + d * y + f]);
}

/** Returns a box that holds all that `shapes` paint on the page, or null if they paint nothing there. */
export function getShapeBounds(shapes: Shape[], page: Size): Box | null {
  const corners = shapes.flatMap(listCorners);
  const xValues = corners.map(([x]) => x);
  const yValues = corners.map(([, y]) => y);
  const x = Math.max(0, Math.min(...xValues) - EDGE_MARGIN);
  const y = Math.max(0, Math.min(...yValues) - EDGE_MARGIN);
  const width = Math.min(page.width, Math.max(...xValues) + EDGE_MARGIN) - x;
  const height = Math.min(page.height, Math.max(...yValues) + EDGE_MARGIN) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}
