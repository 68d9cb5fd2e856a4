import type { Point } from '../../domain/geometry';
import { formatPoint, formatPoints, getPolarPoint, repeatPath } from './path';
import { buildPolygonPath } from './primitives';
import { mirrorHorizontally } from './symmetry';

const WREATH_START_DEGREES = 102;
const WREATH_STEM_START_DEGREES = 90;
const WREATH_STEM_POINT_COUNT = 19;

/** A quadratic curve. */
export interface Stem {
  start: Point;
  control: Point;
  end: Point;
}

export interface BranchOptions {
  pairCount: number;
  /** The length of the first leaf. Leaves shorten towards the tip. */
  leafLength: number;
  widthRatio?: number;
  /** The angle between each leaf and the stem. */
  spreadDegrees?: number;
}

/** Returns a pointed leaf that grows from `base` in the direction `degrees`. */
export function buildLeafPath(
  base: Point,
  degrees: number,
  length: number,
  widthRatio: number = 0.25,
): string {
  const radians = (degrees * Math.PI) / 180;
  const axisX = length * Math.cos(radians);
  const axisY = length * Math.sin(radians);
  const formatOffset = (along: number, across: number): string =>
    formatPoint(base.x + axisX * along - axisY * across, base.y + axisY * along + axisX * across);
  return (
    `M${formatOffset(0, 0)}C${formatOffset(0.22, -widthRatio)} ${formatOffset(0.66, -widthRatio)} ${formatOffset(1, 0)}` +
    `C${formatOffset(0.66, widthRatio)} ${formatOffset(0.22, widthRatio)} ${formatOffset(0, 0)}Z`
  );
}

/** Returns the point and the direction of `stem` at `progress`, which runs from 0 to 1. */
export function getStemTangent({ start, control, end }: Stem, progress: number): Point & { degrees: number } {
  const interpolatePoints = (from: Point, to: Point): Point => ({
    x: from.x + (to.x - from.x) * progress,
    y: from.y + (to.y - from.y) * progress,
  });
  const first = interpolatePoints(start, control);
  const second = interpolatePoints(control, end);
  const degrees = (Math.atan2(second.y - first.y, second.x - first.x) * 180) / Math.PI;
  return { ...interpolatePoints(first, second), degrees };
}

/** Returns the outline of `stem`, tapering from `width` to a point. */
export function buildStemPath(stem: Stem, width: number): string {
  const { degrees } = getStemTangent(stem, 0.25);
  const offsetPoint = (point: Point, side: number): Point =>
    getPolarPoint(point, width / 2, degrees + side * 90);
  return (
    `M${formatPoints(offsetPoint(stem.start, -1))}Q${formatPoints(offsetPoint(stem.control, -1), stem.end)}` +
    `Q${formatPoints(offsetPoint(stem.control, 1), offsetPoint(stem.start, 1))}Z`
  );
}

/** Returns a stem with pairs of leaves and one leaf at its tip. */
export function buildBranchPath(stem: Stem, options: BranchOptions): string {
  const { pairCount, leafLength, widthRatio, spreadDegrees = 34 } = options;
  const leaves = repeatPath(pairCount, (index) => {
    const progress = (index + 0.6) / pairCount;
    const base = getStemTangent(stem, progress);
    const length = leafLength * (1 - 0.4 * progress);
    return (
      buildLeafPath(base, base.degrees - spreadDegrees, length, widthRatio) +
      buildLeafPath(base, base.degrees + spreadDegrees, length, widthRatio)
    );
  });
  const tip = getStemTangent(stem, 0.99);
  return buildStemPath(stem, 1.8) + leaves + buildLeafPath(tip, tip.degrees, leafLength * 0.66, widthRatio);
}

/** Returns two laurel branches that rise along a circle. The leaves reach about 1.25 times `radius`. */
export function buildWreathPath(
  center: Point,
  radius: number,
  pairCount: number = 8,
  sweepDegrees: number = 132,
): string {
  const step = sweepDegrees / pairCount;
  const leafLength = (radius * step) / 36;
  const leaves = repeatPath(pairCount, (index) => {
    const degrees = WREATH_START_DEGREES + index * step;
    const base = getPolarPoint(center, radius, degrees);
    const length = leafLength * (1 - (0.22 * index) / pairCount);
    return (
      buildLeafPath(base, degrees + 62, length, 0.23) +
      buildLeafPath(base, degrees + 134, length * 0.86, 0.23)
    );
  });
  const tipDegrees = WREATH_START_DEGREES + sweepDegrees - step * 0.4;
  const tip = buildLeafPath(
    getPolarPoint(center, radius, tipDegrees),
    tipDegrees + 96,
    leafLength * 0.8,
    0.23,
  );
  const getStemEdge = (offset: number): Point[] =>
    Array.from({ length: WREATH_STEM_POINT_COUNT }, (_, index) => {
      const progress = index / (WREATH_STEM_POINT_COUNT - 1);
      const degrees = WREATH_STEM_START_DEGREES + (tipDegrees + 1 - WREATH_STEM_START_DEGREES) * progress;
      return getPolarPoint(center, radius + offset * (1 - 0.5 * progress), degrees);
    });
  const stem = buildPolygonPath([
    ...getStemEdge(leafLength / 26),
    ...getStemEdge(-leafLength / 26).reverse(),
  ]);
  return mirrorHorizontally(stem + leaves + tip, center.x);
}

/** Returns round petals around `center`. The first petal points in the direction `degrees`. */
export function buildFlowerPath(
  center: Point,
  radius: number,
  petalCount: number,
  degrees: number = -90,
): string {
  const step = 360 / petalCount;
  return repeatPath(petalCount, (index) => {
    const getPetalPoint = (radiusRatio: number, stepRatio: number): Point =>
      getPolarPoint(center, radius * radiusRatio, degrees + (index + stepRatio) * step);
    return (
      `M${formatPoints(center)}C${formatPoints(getPetalPoint(0.7, -0.72), getPetalPoint(1.08, -0.42), getPetalPoint(1, 0))}` +
      `C${formatPoints(getPetalPoint(1.08, 0.42), getPetalPoint(0.7, 0.72), center)}Z`
    );
  });
}
