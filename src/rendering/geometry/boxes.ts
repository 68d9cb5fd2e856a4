import type { Box, Point, Size } from '../../domain/geometry';

export function insetPage({ width, height }: Size, insetX: number, insetY: number = insetX): Box {
  return { x: insetX, y: insetY, width: width - 2 * insetX, height: height - 2 * insetY };
}

export function getBoxCenter({ x, y, width, height }: Box): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function isLandscape({ width, height }: Size): boolean {
  return width > height;
}
