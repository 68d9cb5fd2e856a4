import type { Box, Size } from '../../domain/geometry';
import {
  buildBorderPath,
  buildCirclePath,
  buildDiamondPath,
  buildFlowerPath,
  buildLeafPath,
  formatPoints,
  insetPage,
  isLandscape,
  mirrorHorizontally,
  repeatPath,
  type Point,
} from '../geometry';
import type { Ornament } from '../ornaments';
import type { Frame } from './frame';

interface ArchProportions {
  /** The width of the wall on each side of the opening. */
  pierWidth: number;
  /** The y at which the sides start to curve. */
  springY: number;
  /** The point at which the curve of the side meets the curve of the apex. */
  shoulder: Point;
  roseWindow: { center: Point; radius: number };
  safeInsetX: number;
  safeTop: number;
}

const PORTRAIT_ARCH: ArchProportions = {
  pierWidth: 32,
  springY: 250,
  shoulder: { x: 168, y: 84 },
  roseWindow: { center: { x: 60, y: 60 }, radius: 33 },
  safeInsetX: 97,
  safeTop: 146,
};
const LANDSCAPE_ARCH: ArchProportions = {
  pierWidth: 74,
  springY: 180,
  shoulder: { x: 220, y: 60 },
  roseWindow: { center: { x: 54, y: 54 }, radius: 28 },
  safeInsetX: 116,
  safeTop: 124,
};
const APEX_Y = 22;
const SILL_HEIGHT = 30;
const SAFE_BOTTOM_INSET = 56;
const LANCET = { centerX: 43, halfWidth: 15, top: 150, paneHeight: 40 };

function getProportions(page: Size): ArchProportions {
  return isLandscape(page) ? LANDSCAPE_ARCH : PORTRAIT_ARCH;
}

/** Returns the ogee opening, reduced by `inset` on every side. */
function buildOpening(page: Size, inset: number): string {
  const { pierWidth, springY, shoulder } = getProportions(page);
  const mirrorPoint = ({ x, y }: Point): Point => ({ x: page.width - x, y });
  const apex = { x: page.width / 2, y: APEX_Y + inset * 1.4 };
  const slope = (0.72 * (shoulder.y - APEX_Y - 18)) / (apex.x - shoulder.x);
  const base = { x: pierWidth + inset, y: page.height - SILL_HEIGHT - inset };
  const joint = { x: shoulder.x + inset * slope, y: shoulder.y + inset };
  const spring = { x: base.x, y: springY };
  const curvePoints = [
    { x: base.x, y: springY - (springY - joint.y) * 0.58 },
    { x: joint.x - 80, y: joint.y + 80 * slope },
    joint,
    { x: joint.x + 56, y: joint.y - 56 * slope },
    { x: apex.x - 30, y: apex.y + 34 - inset * 0.3 },
  ];
  const mirroredPoints = [spring, ...curvePoints].map(mirrorPoint).reverse();
  return (
    `M${formatPoints(base)}L${formatPoints(spring)}C${formatPoints(...curvePoints, apex, ...mirroredPoints)}` +
    `L${formatPoints(mirrorPoint(base))}Z`
  );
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
      pathData: buildBorderPath(page, 14) + mirrorHorizontally(tracery, axisX),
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
