import type { Box, Size } from '../../domain/geometry';
import {
  buildCirclePath,
  buildRectanglePath,
  buildStarPath,
  createMatrix,
  formatPoints,
  getStemTangent,
  insetPage,
  isLandscape,
  ORIGIN,
  transformPath,
  type Stem,
} from '../geometry';
import type { Ornament, PaintRole } from '../ornaments';
import type { Frame } from './frame';

const COLOR_ROLES: PaintRole[] = ['nameLight', 'metal', 'secondary', 'primaryLight', 'accentLight'];
const PENNANT = 'M-18 0L18 0L2 36Q0 39 -2 36Z';
const PENNANT_SPACING = 46;
const STREAMER = 'M-15 0Q-10 -10 -4 -3Q-1 1 2 -3Q9 -11 15 -1L12 1Q8 -5 5 0Q-1 7 -7 0Q-9 -4 -12 2Z';
const PIECE_SPACING = 23;
const SCALLOP_SPACING = 54;
/** Multiples of this ratio, modulo 1, are spread evenly and look random. */
const GOLDEN_RATIO = 0.618;

function getGarlands({ width }: Size): Stem[] {
  return [0, width / 2].map((x) => ({
    start: { x, y: 8 },
    control: { x: x + width / 4, y: 66 },
    end: { x: x + width / 2, y: 8 },
  }));
}

function buildPennants(page: Size): string[] {
  const count = Math.round(page.width / 2 / PENNANT_SPACING);
  return getGarlands(page).flatMap((garland) =>
    Array.from({ length: count }, (_, index) =>
      transformPath(PENNANT, createMatrix(getStemTangent(garland, (index + 0.5) / count))),
    ),
  );
}

function buildConfetti(page: Size): string[] {
  const pieces = [
    buildStarPath(ORIGIN, 14, 5, 0.52),
    buildCirclePath(ORIGIN, 4),
    STREAMER,
    buildStarPath(ORIGIN, 8, 4, 0.4),
    buildCirclePath(ORIGIN, 5.5),
    buildRectanglePath({ x: -6, y: -3, width: 12, height: 6 }),
  ];
  const countPerSide = Math.floor((page.height - 128) / PIECE_SPACING);
  return Array.from({ length: countPerSide * 2 }, (_, index) => {
    const inset = 20 + ((index * GOLDEN_RATIO) % 1) * 46;
    const x = index < countPerSide ? inset : page.width - inset;
    const y = 88 + (index % countPerSide) * PIECE_SPACING;
    return transformPath(pieces[index % pieces.length], createMatrix({ x, y, degrees: index * 67 }));
  });
}

function buildScallops({ width, height }: Size): string[] {
  const count = Math.round(width / SCALLOP_SPACING);
  const radius = width / count / 2;
  return Array.from({ length: count }, (_, index) =>
    buildCirclePath({ x: (2 * index + 1) * radius, y: height }, radius),
  );
}

function buildOrnaments(page: Size): Ornament[] {
  const paths = [...buildPennants(page), ...buildConfetti(page), ...buildScallops(page)];
  const cords = getGarlands(page).map(
    ({ start, control, end }) => `M${formatPoints(start)}Q${formatPoints(control, end)}`,
  );
  return [
    ...COLOR_ROLES.map((fill, colorIndex) => ({
      pathData: paths.filter((_, index) => index % COLOR_ROLES.length === colorIndex).join(''),
      fill,
    })),
    { pathData: cords.join(''), stroke: 'line', strokeWidth: 1.6, isRounded: true },
  ];
}

function getSafeArea(page: Size): Box {
  return { ...insetPage(page, isLandscape(page) ? 100 : 88), y: 92, height: page.height - 150 };
}

export const confettiFrame: Frame = {
  name: 'confetti',
  defaultPaletteId: 'carnival',
  buildOrnaments,
  getSafeArea,
};
