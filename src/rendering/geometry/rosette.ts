import type { Point } from '../../domain/geometry';
import { formatPoints, getPolarPoint, repeatPath } from './path';

export interface RosetteOptions {
  innerRadius: number;
  outerRadius: number;
  lobeCount: number;
  curveCount: number;
}

/** The control point distance, per half period, of a cubic curve that approximates a sine wave. */
const SINE_HANDLE = 0.364;

/** Returns interlaced closed waves between two radii, like the guilloche of a banknote. */
export function buildRosettePath(center: Point, options: RosetteOptions): string {
  const { innerRadius, outerRadius, lobeCount, curveCount } = options;
  const step = 180 / lobeCount;
  const handleRatio = (SINE_HANDLE * Math.PI) / lobeCount;
  return repeatPath(curveCount, (curveIndex) => {
    const phase = (curveIndex * 2 * step) / curveCount;
    const segments = repeatPath(lobeCount * 2, (index) => {
      const [startRadius, endRadius] = index % 2 ? [innerRadius, outerRadius] : [outerRadius, innerRadius];
      const degrees = phase + index * step;
      const start = getPolarPoint(center, startRadius, degrees);
      const end = getPolarPoint(center, endRadius, degrees + step);
      const startControl = getPolarPoint(start, startRadius * handleRatio, degrees + 90);
      const endControl = getPolarPoint(end, endRadius * handleRatio, degrees + step - 90);
      return `C${formatPoints(startControl, endControl, end)}`;
    });
    return `M${formatPoints(getPolarPoint(center, outerRadius, phase))}${segments}Z`;
  });
}
