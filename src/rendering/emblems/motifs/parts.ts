import {
  buildCirclePath,
  createMatrix,
  mirrorHorizontally,
  transformPath,
  type Placement,
} from '../../geometry';

export function buildDisc(x: number, y: number, radius: number): string {
  return buildCirclePath({ x, y }, radius);
}

export function buildEllipse(x: number, y: number, radiusX: number, radiusY: number): string {
  return transformPath(buildDisc(0, 0, radiusY), [radiusX / radiusY, 0, 0, 1, x, y]);
}

export function addMirrorImage(pathData: string): string {
  return mirrorHorizontally(pathData, 0);
}

export function placePath(pathData: string, placement: Placement): string {
  return transformPath(pathData, createMatrix(placement));
}
