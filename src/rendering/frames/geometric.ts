import type { Box, Size } from '../../domain/geometry';
import {
  buildCirclePath,
  copyToOppositeCorner,
  createMatrix,
  insetPage,
  isLandscape,
  repeatPath,
  transformPath,
} from '../geometry';
import type { Ornament, PaintRole } from '../ornaments';
import type { Frame } from './frame';

const TILE_SIZE = 42;

/** Each tile is two triangles, upper left then lower right, named by a key of `TRIANGLE_ROLES` or `.` for none. */
const MOSAIC_ROWS = ['dd dp pd ps pl mt l. .t t.', 'dp pl sp t. s. t.', 'pd mt', 'ps t.', 'lt', 's.', 't.'];

const TRIANGLE_ROLES: Record<string, PaintRole> = {
  t: 'primaryFaint',
  l: 'primaryLight',
  p: 'primary',
  d: 'primaryDark',
  s: 'secondary',
  m: 'metalLight',
};

function buildTriangles(roleKey: string): string {
  const triangles = MOSAIC_ROWS.flatMap((row, rowIndex) =>
    row.split(' ').map(([upperKey, lowerKey], columnIndex) => {
      const upper = upperKey === roleKey ? 'M0 0L1 0L0 1Z' : '';
      const lower = lowerKey === roleKey ? 'M1 0L1 1L0 1Z' : '';
      const tile = createMatrix({ x: columnIndex * TILE_SIZE, y: rowIndex * TILE_SIZE, scale: TILE_SIZE });
      return transformPath(upper + lower, tile);
    }),
  );
  return triangles.join('');
}

function buildOrnaments(page: Size): Ornament[] {
  const right = page.width - 26;
  const bracket = `M${TILE_SIZE * 9} 26L${right} 26L${right} ${page.height - TILE_SIZE * 7}`;
  const dots = repeatPath(4, (rowIndex) =>
    repeatPath(4 - rowIndex, (columnIndex) =>
      buildCirclePath({ x: right - 15 - columnIndex * 11, y: 41 + rowIndex * 11 }, 1.7),
    ),
  );
  return [
    ...Object.entries(TRIANGLE_ROLES).map(([roleKey, fill]) => ({
      pathData: copyToOppositeCorner(buildTriangles(roleKey), page),
      fill,
    })),
    { pathData: copyToOppositeCorner(bracket, page), stroke: 'line', strokeWidth: 1 },
    { pathData: copyToOppositeCorner(dots, page), fill: 'secondary' },
  ];
}

function getSafeArea(page: Size): Box {
  return isLandscape(page) ? insetPage(page, 102, 90) : insetPage(page, 92, 100);
}

export const geometricFrame: Frame = {
  name: 'geometric',
  defaultPaletteId: 'teal',
  buildOrnaments,
  getSafeArea,
};
