import type { Point } from '../../domain/geometry';
import type { Matrix } from '../shapes';

export const ORIGIN: Point = { x: 0, y: 0 };

export interface Placement extends Point {
  /** Clockwise rotation. */
  degrees?: number;
  scale?: number;
}

/** Scales and rotates around the origin, then moves the origin to `x`, `y`. */
export function createMatrix({ x, y, degrees = 0, scale = 1 }: Placement): Matrix {
  const radians = (degrees * Math.PI) / 180;
  const cosine = scale * Math.cos(radians);
  const sine = scale * Math.sin(radians);
  return [cosine, sine, -sine, cosine, x, y];
}
