import type { Box, Point, Size } from '../../domain/geometry';
import {
  buildBorderPath,
  buildCirclePath,
  buildRectanglePath,
  buildScallopedCirclePath,
  buildStarPath,
  buildWreathPath,
  createMatrix,
  isLandscape,
  mirrorHorizontally,
  mirrorVertically,
  transformPath,
} from '../geometry';
import type { Ornament } from '../ornaments';
import type { Frame } from './frame';

interface Medal {
  center: Point;
  radius: number;
}

/** The left tail of a medal with a radius of 100 at the origin. */
const MEDAL_TAIL = 'M-2 60L-22 190L-42 162L-72 176L-48 50Z';
const MEDAL_TAIL_STRIPES = 'M-11 70L-27 174M-44 70L-63 166';

function getMedal(page: Size): Medal {
  return isLandscape(page)
    ? { center: { x: 100, y: 176 }, radius: 62 }
    : { center: { x: 80, y: 170 }, radius: 50 };
}

function buildMedalOrnaments({ center, radius }: Medal): Ornament[] {
  const placeTail = (pathData: string): string =>
    transformPath(mirrorHorizontally(pathData, 0), createMatrix({ ...center, scale: radius / 100 }));
  const shadow = buildScallopedCirclePath({ x: center.x, y: center.y + 2.5 }, radius, 30);
  return [
    { pathData: placeTail(MEDAL_TAIL), fill: 'metalGradient' },
    { pathData: placeTail(MEDAL_TAIL_STRIPES), stroke: 'primary', strokeWidth: 0.8 },
    { pathData: shadow, fill: 'primaryDark', opacity: 0.24 },
    { pathData: buildScallopedCirclePath(center, radius, 30), fill: 'metalGradient' },
    {
      pathData: buildCirclePath(center, radius * 0.85),
      stroke: 'primaryDark',
      strokeWidth: 0.6,
      opacity: 0.6,
    },
    { pathData: buildCirclePath(center, radius * 0.78), fill: 'primaryGradient' },
    { pathData: buildCirclePath(center, radius * 0.72), stroke: 'metalLight', strokeWidth: 0.7 },
    {
      pathData: buildWreathPath(center, radius * 0.5, 7) + buildStarPath(center, radius * 0.26),
      fill: 'metalLight',
    },
  ];
}

function buildOrnaments(page: Size): Ornament[] {
  const medal = getMedal(page);
  const halfWidth = medal.radius * 0.74;
  const buildStripe = (offset: number, width: number): string =>
    buildRectanglePath({ x: medal.center.x + offset, y: 0, width, height: page.height });
  const corner = `M${page.width - 34} 62L${page.width - 34} 34L${page.width - 62} 34`;
  return [
    { pathData: buildBorderPath(page, 20), stroke: 'metalGradient', strokeWidth: 2 },
    { pathData: buildBorderPath(page, 26), stroke: 'metal', strokeWidth: 0.5 },
    { pathData: mirrorVertically(corner, page.height / 2), stroke: 'line', strokeWidth: 2 },
    { pathData: buildStripe(-halfWidth - 3, 2 * halfWidth + 6), fill: 'primaryDark', opacity: 0.12 },
    { pathData: buildStripe(-halfWidth, 2 * halfWidth), fill: 'primaryGradient' },
    { pathData: buildStripe(-halfWidth * 0.42, halfWidth * 0.84), fill: 'primaryDark', opacity: 0.4 },
    {
      pathData: mirrorHorizontally(
        buildStripe(halfWidth - 7, 2.4) + buildStripe(halfWidth - 11, 0.6),
        medal.center.x,
      ),
      fill: 'metalGradient',
    },
    ...buildMedalOrnaments(medal),
  ];
}

function getSafeArea(page: Size): Box {
  const [left, right, insetY] = isLandscape(page) ? [180, 52, 62] : [144, 48, 72];
  return { x: left, y: insetY, width: page.width - left - right, height: page.height - 2 * insetY };
}

export const ribbonFrame: Frame = {
  name: 'ribbon',
  defaultPaletteId: 'burgundy',
  buildOrnaments,
  getSafeArea,
};
