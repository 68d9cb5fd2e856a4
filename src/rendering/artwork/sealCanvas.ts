// A seal is drawn on a square canvas of its own, and scaled into its slot afterwards.
import type { Box, Point } from '../../domain/geometry';
import type { TextLine } from '../scene';
import type { Shape } from '../shapes';

export const SEAL_SIZE = 200;
export const SEAL_CENTER: Point = { x: SEAL_SIZE / 2, y: SEAL_SIZE / 2 };

/** The space that every border leaves free. */
export const ROUND_CONTENT_RADIUS = 84;
export const SQUARE_CONTENT_SIZE = 156;

export interface SealDrawing {
  shapes: Shape[];
  lines: TextLine[];
}

export function getCenteredBox(width: number, height: number = width): Box {
  return { x: SEAL_CENTER.x - width / 2, y: SEAL_CENTER.y - height / 2, width, height };
}
