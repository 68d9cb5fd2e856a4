import type { SealArtwork, SealBorder } from '../../domain/assets';
import {
  buildCirclePath,
  buildScallopedCirclePath,
  createMatrix,
  formatPoint,
  repeatPath,
  transformPath,
} from '../geometry';
import type { Shape } from '../shapes';
import { SEAL_CENTER } from './sealCanvas';

const ROUND_SCALLOP_COUNT = 40;
const SIDE_SCALLOP_COUNT = 10;

/** Closes a path from `topSidePath`, which is relative to the centre and ends where the right side starts. */
function repeatOnFourSides(startX: number, halfSize: number, topSidePath: string): string {
  const sides = repeatPath(4, (index) =>
    transformPath(topSidePath, createMatrix({ ...SEAL_CENTER, degrees: index * 90 })),
  );
  return `M${formatPoint(SEAL_CENTER.x + startX, SEAL_CENTER.y - halfSize)}${sides}Z`;
}

function buildRoundedSquarePath(halfSize: number, cornerRadius: number): string {
  const straightEnd = halfSize - cornerRadius;
  const corner = `Q${formatPoint(halfSize, -halfSize)} ${formatPoint(halfSize, -straightEnd)}`;
  return repeatOnFourSides(-straightEnd, halfSize, `L${formatPoint(straightEnd, -halfSize)}${corner}`);
}

function buildScallopedSquarePath(halfSize: number, scallopHeight: number): string {
  const scallopWidth = (2 * halfSize) / SIDE_SCALLOP_COUNT;
  const topSidePath = repeatPath(SIDE_SCALLOP_COUNT, (index) => {
    const startX = index * scallopWidth - halfSize;
    const control = formatPoint(startX + scallopWidth / 2, -halfSize - 2 * scallopHeight);
    return `Q${control} ${formatPoint(startX + scallopWidth, -halfSize)}`;
  });
  return repeatOnFourSides(-halfSize, halfSize, topSidePath);
}

function listRoundOutlines(border: SealBorder): string[] {
  const buildCircle = (radius: number): string => buildCirclePath(SEAL_CENTER, radius);
  switch (border) {
    case 'single':
      return [99, 92.5].map(buildCircle);
    case 'double':
      return [99, 94, 90.5, 89].map(buildCircle);
    case 'scalloped':
      return [buildScallopedCirclePath(SEAL_CENTER, 99.5, ROUND_SCALLOP_COUNT), buildCircle(89)];
  }
}

function listSquareOutlines(border: SealBorder): string[] {
  switch (border) {
    case 'single':
      return [buildRoundedSquarePath(97, 16), buildRoundedSquarePath(88, 8)];
    case 'double':
      return [
        buildRoundedSquarePath(97, 16),
        buildRoundedSquarePath(90, 10),
        buildRoundedSquarePath(86, 7),
        buildRoundedSquarePath(84, 5),
      ];
    case 'scalloped':
      return [buildScallopedSquarePath(92, 6), buildRoundedSquarePath(86, 6)];
  }
}

/** The outlines run from the outside in, and every second gap between them is filled. */
export function drawSealBorder({ shape, border, color }: SealArtwork): Shape {
  const outlines = shape === 'round' ? listRoundOutlines(border) : listSquareOutlines(border);
  return { kind: 'path', pathData: outlines.join(''), fill: color, fillRule: 'evenodd' };
}
