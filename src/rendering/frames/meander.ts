import type { Box, Point, Size } from '../../domain/geometry';
import {
  buildBandPath,
  buildBorderPath,
  buildCirclePath,
  buildFlowerPath,
  buildRectanglePath,
  insetPage,
  isLandscape,
  mirrorHorizontally,
  mirrorToCorners,
  repeatOnEdges,
  repeatPath,
  transformPath,
} from '../geometry';
import type { Ornament } from '../ornaments';
import type { Frame } from './frame';

const BAND_CENTER = 40;
const CORNER: Point = { x: BAND_CENTER, y: BAND_CENTER };
const CORNER_HALF_SIZE = 18;
const KEY_WIDTH = 21;
const KEY = `M${KEY_WIDTH + 2} 8L2 8L2 -8L18.5 -8L18.5 3L7.5 3L7.5 -2.6L13.5 -2.6`;

/** The keys run from both corners towards a gap in the middle of the edge. */
function buildFret(length: number): string {
  const runLength = length / 2 - CORNER_HALF_SIZE - 16;
  const keyCount = Math.round(runLength / KEY_WIDTH);
  const pitch = runLength / keyCount;
  const keys = repeatPath(keyCount, (index) =>
    transformPath(KEY, [pitch / KEY_WIDTH, 0, 0, 1, CORNER_HALF_SIZE + 3 + index * pitch, 0]),
  );
  return mirrorHorizontally(keys, length / 2);
}

function buildCornerSquare(halfSize: number): string {
  const start = BAND_CENTER - halfSize;
  return buildRectanglePath({ x: start, y: start, width: 2 * halfSize, height: 2 * halfSize });
}

function buildOrnaments(page: Size): Ornament[] {
  const edgeFlowers = repeatOnEdges(page, BAND_CENTER, (length) =>
    buildFlowerPath({ x: length / 2, y: 0 }, 9.5, 8),
  );
  return [
    { pathData: buildBandPath(page, 25, 55), fill: 'metal', fillRule: 'evenodd', opacity: 0.1 },
    { pathData: buildBorderPath(page, 17), stroke: 'line', strokeWidth: 3 },
    {
      pathData: buildBandPath(page, 25, 55) + repeatOnEdges(page, BAND_CENTER, buildFret),
      stroke: 'metalGradient',
      strokeWidth: 2,
    },
    { pathData: buildBorderPath(page, 62), stroke: 'line', strokeWidth: 0.5 },
    { pathData: edgeFlowers, fill: 'line', stroke: 'paper', strokeWidth: 0.5 },
    {
      pathData: mirrorToCorners(buildCornerSquare(CORNER_HALF_SIZE), page),
      fill: 'primary',
      stroke: 'metal',
      strokeWidth: 1.6,
    },
    {
      pathData: mirrorToCorners(buildFlowerPath(CORNER, 14, 12), page),
      fill: 'metalLight',
      stroke: 'primary',
      strokeWidth: 0.6,
    },
    {
      pathData: mirrorToCorners(buildCirclePath(CORNER, 3.4), page),
      fill: 'metalLight',
      stroke: 'primary',
      strokeWidth: 0.8,
    },
  ];
}

function getSafeArea(page: Size): Box {
  return isLandscape(page) ? insetPage(page, 90, 80) : insetPage(page, 84, 90);
}

export const meanderFrame: Frame = { name: 'meander', defaultPaletteId: 'gold', buildOrnaments, getSafeArea };
