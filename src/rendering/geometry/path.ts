import type { Point } from '../../domain/geometry';
import type { Matrix } from '../shapes';

const COORDINATE_PAIR = /(-?[\d.]+) (-?[\d.]+)/g;
const UNSUPPORTED_CHARACTER = /[^MLQCZ\d. -]/;

/** Rounds to 0.1 pt, which is less than half a pixel at 300 dpi. */
export function formatPoint(x: number, y: number): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** `degrees` runs clockwise from the positive x axis. */
export function getPolarPoint(center: Point, radius: number, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return { x: center.x + radius * Math.cos(radians), y: center.y + radius * Math.sin(radians) };
}

export function formatPoints(...points: Point[]): string {
  return points.map(({ x, y }) => formatPoint(x, y)).join(' ');
}

/** Joins `count` subpaths, so that they are drawn as one node. */
export function repeatPath(count: number, buildPath: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => buildPath(index)).join('');
}

/** `pathData` must consist of absolute M, L, Q, C and Z commands, as the output of every helper does. */
export function transformPath(pathData: string, [a, b, c, d, e, f]: Matrix): string {
  const unsupported = UNSUPPORTED_CHARACTER.exec(pathData);
  if (unsupported) {
    throw new RangeError(`pathData must use only M, L, Q, C and Z commands, received "${unsupported[0]}"`);
  }
  return pathData.replace(COORDINATE_PAIR, (_, xText: string, yText: string) => {
    const x = Number(xText);
    const y = Number(yText);
    return formatPoint(a * x + c * y + e, b * x + d * y + f);
  });
}
