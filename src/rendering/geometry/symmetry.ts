// A mirrored copy has the opposite winding, so a fill leaves a hole where the copy overlaps its original.
import type { Size } from '../../domain/geometry';
import { createMatrix, ORIGIN } from './matrices';
import { repeatPath, transformPath } from './path';

/** Adds a copy that is mirrored across the vertical line at `axisX`. */
export function mirrorHorizontally(pathData: string, axisX: number): string {
  return pathData + transformPath(pathData, [-1, 0, 0, 1, 2 * axisX, 0]);
}

/** Adds a copy that is mirrored across the horizontal line at `axisY`. */
export function mirrorVertically(pathData: string, axisY: number): string {
  return pathData + transformPath(pathData, [1, 0, 0, -1, 0, 2 * axisY]);
}

/** Adds a copy with x and y swapped. */
export function mirrorDiagonally(pathData: string): string {
  return pathData + transformPath(pathData, [0, 1, 1, 0, 0, 0]);
}

/** Mirrors an ornament of the top left corner to the other three. */
export function mirrorToCorners(pathData: string, page: Size): string {
  return mirrorVertically(mirrorHorizontally(pathData, page.width / 2), page.height / 2);
}

/** Adds a copy that is rotated by 180 degrees around the centre of `page`. */
export function copyToOppositeCorner(pathData: string, page: Size): string {
  return pathData + transformPath(pathData, [-1, 0, 0, -1, page.width, page.height]);
}

/** `buildEdge` draws from x = 0 to `length`, with positive y towards the centre of the page. */
export function repeatOnEdges(page: Size, inset: number, buildEdge: (length: number) => string): string {
  const top = transformPath(buildEdge(page.width - 2 * inset), [1, 0, 0, 1, inset, inset]);
  const right = transformPath(buildEdge(page.height - 2 * inset), [0, 1, -1, 0, page.width - inset, inset]);
  return copyToOppositeCorner(top + right, page);
}

/** Closes `halfPathData`, one open subpath with one segment per command, with its mirror image across x = 0. */
export function buildSymmetricPath(halfPathData: string): string {
  const segments = transformPath(halfPathData, [-1, 0, 0, 1, 0, 0])
    .split(/(?=[LQC])/)
    .map((segment) => ({ command: segment[0], points: segment.match(/-?[\d.]+ -?[\d.]+/g) ?? [] }));
  const endPoints = segments.map(({ points }) => points[points.length - 1]);
  const reversedSegments = segments
    .slice(1)
    .map(
      ({ command, points }, index) =>
        command + [...points.slice(0, -1).reverse(), endPoints[index]].join(' '),
    )
    .reverse();
  return `${halfPathData}L${endPoints[endPoints.length - 1]}${reversedSegments.join('')}Z`;
}

/** Returns `count` copies of `pathData`, rotated in equal steps around the origin. */
export function repeatRadially(pathData: string, count: number): string {
  return repeatPath(count, (index) =>
    transformPath(pathData, createMatrix({ ...ORIGIN, degrees: (index * 360) / count })),
  );
}
