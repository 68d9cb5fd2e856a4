import type { Box, Point, Size } from '../../domain/geometry';
import { insetPage } from './boxes';
import { formatPoint, formatPoints, getPolarPoint, repeatPath } from './path';

/** The control point distance, per unit of radius, of a cubic curve that approximates a quarter circle. */
const QUARTER_CIRCLE_HANDLE = 0.5523;

/** A horizontal or vertical line has an empty bounding box, so it cannot take a gradient. */
export function buildLinePath(start: Point, end: Point): string {
  return `M${formatPoint(start.x, start.y)}L${formatPoint(end.x, end.y)}`;
}

export function buildPolygonPath([first, ...others]: Point[]): string {
  return `M${formatPoints(first)}L${formatPoints(...others)}Z`;
}

export function buildRectanglePath({ x, y, width, height }: Box): string {
  return buildPolygonPath([
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ]);
}

/** Returns the rectangle at `inset` from every edge of `page`. */
export function buildBorderPath(page: Size, inset: number): string {
  return buildRectanglePath(insetPage(page, inset));
}

/** Returns the area between two borders. It needs the `evenodd` fill rule. */
export function buildBandPath(page: Size, outerInset: number, innerInset: number): string {
  return buildBorderPath(page, outerInset) + buildBorderPath(page, innerInset);
}

export function buildCirclePath({ x, y }: Point, radius: number): string {
  const handle = radius * QUARTER_CIRCLE_HANDLE;
  const formatOffset = (offsetX: number, offsetY: number): string => formatPoint(x + offsetX, y + offsetY);
  return (
    `M${formatOffset(radius, 0)}` +
    `C${formatOffset(radius, handle)} ${formatOffset(handle, radius)} ${formatOffset(0, radius)}` +
    `C${formatOffset(-handle, radius)} ${formatOffset(-radius, handle)} ${formatOffset(-radius, 0)}` +
    `C${formatOffset(-radius, -handle)} ${formatOffset(-handle, -radius)} ${formatOffset(0, -radius)}` +
    `C${formatOffset(handle, -radius)} ${formatOffset(radius, -handle)} ${formatOffset(radius, 0)}Z`
  );
}

/** The first point is at the top. */
export function buildStarPath(
  center: Point,
  radius: number,
  pointCount: number = 5,
  innerRatio: number = 0.42,
): string {
  return buildPolygonPath(
    Array.from({ length: pointCount * 2 }, (_, index) =>
      getPolarPoint(center, index % 2 ? radius * innerRatio : radius, (index * 180) / pointCount - 90),
    ),
  );
}

export function buildDiamondPath({ x, y }: Point, radiusX: number, radiusY: number = radiusX): string {
  return buildPolygonPath([
    { x, y: y - radiusY },
    { x: x + radiusX, y },
    { x, y: y + radiusY },
    { x: x - radiusX, y },
  ]);
}

/** Returns the line between two radii at the angle `degrees`. */
export function buildRayPath(
  center: Point,
  innerRadius: number,
  outerRadius: number,
  degrees: number,
): string {
  return buildLinePath(
    getPolarPoint(center, innerRadius, degrees),
    getPolarPoint(center, outerRadius, degrees),
  );
}

/** Returns `beadCount` circles, evenly spaced on a ring. */
export function buildBeadRingPath(
  center: Point,
  radius: number,
  beadCount: number,
  beadRadius: number,
): string {
  return repeatPath(beadCount, (index) =>
    buildCirclePath(getPolarPoint(center, radius, (index * 360) / beadCount - 90), beadRadius),
  );
}

/** Returns a disc with a scalloped edge, like that of a foil seal. */
export function buildScallopedCirclePath(center: Point, radius: number, scallopCount: number): string {
  const step = 360 / scallopCount;
  const depth = (radius * 2) / scallopCount;
  const scallops = repeatPath(scallopCount, (index) => {
    const control = getPolarPoint(center, radius + depth, (index + 0.5) * step);
    return `Q${formatPoints(control, getPolarPoint(center, radius - depth, (index + 1) * step))}`;
  });
  return `M${formatPoints(getPolarPoint(center, radius - depth, 0))}${scallops}Z`;
}
