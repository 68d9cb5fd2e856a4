import type { Box, Size } from '../../domain/geometry';
import { buildPolygonPath, buildRectanglePath, insetPage, isLandscape } from '../geometry';
import type { Ornament } from '../ornaments';
import type { Frame } from './frame';

const HEADER_TAB_RATIO = 0.42;
const FOOTER_TAB_RATIO = 0.72;

/** Returns a parallelogram whose sides lean at 45 degrees. `box` gives its top edge and its height. */
function buildSlantedBar({ x, y, width, height }: Box): string {
  return buildPolygonPath([
    { x, y },
    { x: x + width, y },
    { x: x + width - height, y: y + height },
    { x: x - height, y: y + height },
  ]);
}

function buildOrnaments({ width, height }: Size): Ornament[] {
  const headerX = width * HEADER_TAB_RATIO;
  const footerX = width * FOOTER_TAB_RATIO;
  const bars =
    buildRectanglePath({ x: 0, y: 0, width, height: 26 }) +
    buildRectanglePath({ x: 0, y: height - 18, width, height: 18 });
  const tabs =
    buildSlantedBar({ x: 0, y: 0, width: headerX, height: 50 }) +
    buildSlantedBar({ x: footerX, y: height - 34, width: width - footerX + 34, height: 34 });
  const trim =
    buildSlantedBar({ x: headerX - 1, y: 0, width: 13, height: 50 }) +
    buildSlantedBar({ x: headerX - 2, y: 32, width: width - headerX + 6, height: 3 }) +
    buildSlantedBar({ x: footerX - 10, y: height - 34, width: 11, height: 34 }) +
    buildSlantedBar({ x: 0, y: height - 24, width: footerX - 36, height: 1.5 });
  const accents =
    buildSlantedBar({ x: headerX + 18, y: 0, width: 5, height: 42 }) +
    buildSlantedBar({ x: footerX - 25, y: height - 29, width: 4, height: 29 });
  return [
    { pathData: bars, fill: 'primaryDark' },
    { pathData: trim, fill: 'metalGradient' },
    { pathData: tabs, fill: 'primary' },
    { pathData: accents, fill: 'secondary' },
  ];
}

function getSafeArea(page: Size): Box {
  return { ...insetPage(page, isLandscape(page) ? 76 : 64), y: 80, height: page.height - 142 };
}

export const letterheadFrame: Frame = {
  name: 'letterhead',
  defaultPaletteId: 'slate',
  buildOrnaments,
  getSafeArea,
};
