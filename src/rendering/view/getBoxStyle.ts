import type { Box } from '../../domain/geometry';

interface BoxStyle {
  position: 'absolute';
  left: number;
  top: number;
  width: number;
  height: number;
}

export function getBoxStyle({ x, y, width, height }: Box, scale: number): BoxStyle {
  return {
    position: 'absolute',
    left: x * scale,
    top: y * scale,
    width: width * scale,
    height: height * scale,
  };
}
