import type { Gradient } from './shapes';

/** Spaces `colors` evenly from the top left corner to the bottom right corner. */
export function createDiagonalGradient(colors: string[]): Gradient {
  const stops = colors.map((color, index) => ({ offset: index / (colors.length - 1), color }));
  return { kind: 'linear', x1: 0, y1: 0, x2: 1, y2: 1, stops };
}
