import type { Box, Point, Size } from '../../domain/geometry';
import {
  buildBorderPath,
  buildCirclePath,
  buildDiamondPath,
  buildFlowerPath,
  buildLeafPath,
  buildSymmetricPath,
  createMatrix,
  formatPoint,
  formatPoints,
  insetPage,
  isLandscape,
  mirrorHorizontally,
  repeatPath,
  transformPath,
} from '../geometry';
import type { Ornament } from '../ornaments';
import type { Frame } from './frame';

interface ArchProportions {
  /** The width of the wall on each side of the opening. */
  pierWidth: number;
  /** The y at which the sides start to curve. */
  springY: number;
  /** The y of the control point above the spring. */
  shoulderY: number;
  /** The distances from the apex to its control points. */
  apexHandle: Point;
  roseWindow: { center: Point; radius: number };
  safeInsetX: number;
  safeTop: number;
}

const PORTRAIT_ARCH: ArchProportions = {
  pierWidth: 32,
  springY: 256,
  shoulderY: 116,
  apexHandle: { x: 120, y: 40 },
  roseWindow: { center: { x: 58, y: 58 }, radius: 32 },
  safeInsetX: 97,
  safeTop: 146,
};
const LANDSCAPE_ARCH: ArchProportions = {
  pierWidth: 74,
  springY: 172,
  shoulderY: 66,
  apexHandle: { x: 160, y: 28 },
  roseWindow: { center: { x: 53, y: 53 }, radius: 27 },
  safeInsetX: 116,
  safeTop: 124,
};
const APEX_Y = 28;
const SILL_HEIGHT = 32;
const SAFE_BOTTOM_INSET = 56;
const LANCET = { centerX: 41, halfWidth: 15, top: 150, paneHeight: 40 };

function getProportions(page: Size): ArchProportions {
  return isLandscape(page) ? LANDSCAPE_ARCH : PORTRAIT_ARCH;
}

/** Returns the pointed opening, reduced by `inset` on every side. */
function buildOpening(page: Size, inset: number): string {
  const { pierWidth, springY, shoulderY, apexHandle } = getProportions(page);
  const sideX = page.width / 2 - pierWidth - inset;
  const apexY = APEX_Y + inset * 1.1;
  const curve = formatPoints(
    { x: apexHandle.x, y: apexY + apexHandle.y },
    { x: sideX, y: shoulderY + inset * 0.7 },
    { x: sideX, y: springY },
  );
  const half = `M${formatPoint(0, apexY)}C${curve}L${formatPoint(sideX, page.height - SILL_HEIGHT - inset)}`;
  return transformPath(buildSymmetricPath(half), createMatrix({ x: page.width / 2, y: 0 }));
}

/** Returns the stained glass window of a landscape pier. */
function buildLancetWindow(page: Size): { tracery: string; glass: string } {
  const { centerX, halfWidth, top, paneHeight } = LANCET;
  const left = centerX - halfWidth;
  const bottom = page.height - SILL_HEIGHT;
  const paneCount = Math.round((bottom - top) / paneHeight);
  const pitch = (bottom - top) / paneCount;
  const buildPanes = (scale: number): string =>
    repeatPath(paneCount, (index) =>
      buildDiamondPath(
        { x: centerX, y: top + (index + 0.5) * pitch },
        halfWidth * scale,
        (pitch / 2) * scale,
      ),
    );
  const side = `M${centerX} ${bottom}L${left} ${bottom}L${left} ${top - 10}Q${left} ${top - 34} ${centerX} ${top - 46}`;
  return {
    tracery: mirrorHorizontally(side, centerX) + buildPanes(1),
    glass: buildPanes(0.68) + buildLeafPath({ x: centerX, y: top - 4 }, -90, 30, 0.3),
  };
}

function buildOrnaments(page: Size): Ornament[] {
  const { center, radius } = getProportions(page).roseWindow;
  const lancet = isLandscape(page) ? buildLancetWindow(page) : { tracery: '', glass: '' };
  const petals = buildFlowerPath(center, radius * 0.78, 8);
  const tracery =
    buildCirclePath(center, radius) + buildCirclePath(center, radius * 0.88) + petals + lancet.tracery;
  const axisX = page.width / 2;
  return [
    {
      pathData: buildBorderPath(page, 0) + buildOpening(page, 0),
      fill: 'primaryGradient',
      fillRule: 'evenodd',
    },
    { pathData: mirrorHorizontally(petals + lancet.glass, axisX), fill: 'secondary', opacity: 0.6 },
    {
      pathData: buildBorderPath(page, 14) + buildOpening(page, -7) + mirrorHorizontally(tracery, axisX),
      stroke: 'metalLight',
      strokeWidth: 0.8,
    },
    { pathData: mirrorHorizontally(buildCirclePath(center, radius * 0.16), axisX), fill: 'metalLight' },
    { pathData: buildOpening(page, 0), stroke: 'metalGradient', strokeWidth: 4.5 },
    { pathData: buildOpening(page, 9), stroke: 'metal', strokeWidth: 0.7 },
  ];
}

function getSafeArea(page: Size): Box {
  const { safeInsetX, safeTop } = getProportions(page);
  return { ...insetPage(page, safeInsetX), y: safeTop, height: page.height - safeTop - SAFE_BOTTOM_INSET };
}

export const archFrame: Frame = { name: 'arch', defaultPaletteId: 'navy', buildOrnaments, getSafeArea };
