import type { Box, Point, Size } from '../../domain/geometry';
import {
  buildBandPath,
  buildBorderPath,
  buildBranchPath,
  buildCirclePath,
  buildDiamondPath,
  buildLinePath,
  buildStarPath,
  insetPage,
  isLandscape,
  mirrorHorizontally,
  mirrorToCorners,
  repeatOnEdges,
  repeatPath,
} from '../geometry';
import type { Ornament } from '../ornaments';
import type { Frame } from './frame';

const GARLAND_INSET = 48;
const CORNER: Point = { x: GARLAND_INSET, y: GARLAND_INSET };
const BRANCH_START = 10;
const LEAF_PAIR_SPACING = 23;

function getBranchEnd(edgeLength: number): number {
  return edgeLength * 0.3;
}

function getLeafPairCount(edgeLength: number): number {
  return Math.round(getBranchEnd(edgeLength) / LEAF_PAIR_SPACING);
}

function buildEdgeBerries(length: number): string {
  const pairCount = getLeafPairCount(length);
  const pitch = (getBranchEnd(length) - BRANCH_START) / pairCount;
  const berries = repeatPath(pairCount, (index) =>
    buildCirclePath({ x: BRANCH_START + (index + 0.6) * pitch, y: 0 }, 2.6 - index / pairCount),
  );
  return mirrorHorizontally(berries, length / 2);
}

function buildEdgeBranches(length: number): string {
  const endX = getBranchEnd(length);
  const branch = buildBranchPath(
    {
      start: { x: BRANCH_START, y: 0 },
      control: { x: (BRANCH_START + endX) / 2, y: 0 },
      end: { x: endX, y: 0 },
    },
    { pairCount: getLeafPairCount(length), leafLength: 30, widthRatio: 0.25, spreadDegrees: 30 },
  );
  return mirrorHorizontally(branch, length / 2);
}

function buildEdgeRules(length: number): string {
  const rule = buildLinePath({ x: getBranchEnd(length) + 24, y: 0 }, { x: length / 2 - 28, y: 0 });
  return mirrorHorizontally(rule, length / 2);
}

function buildEdgeStars(length: number): string {
  const diamonds = mirrorHorizontally(buildDiamondPath({ x: length / 2 - 18, y: 0 }, 3), length / 2);
  return buildStarPath({ x: length / 2, y: 0 }, 9, 4, 0.36) + diamonds;
}

function buildCornerStars(page: Size): string {
  const bottomCorner = { x: GARLAND_INSET, y: page.height - GARLAND_INSET };
  return mirrorHorizontally(buildStarPath(CORNER, 9) + buildStarPath(bottomCorner, 9), page.width / 2);
}

function buildOrnaments(page: Size): Ornament[] {
  return [
    { pathData: buildBandPath(page, 13, 21), fill: 'primary', fillRule: 'evenodd' },
    { pathData: buildBorderPath(page, 25), stroke: 'metalGradient', strokeWidth: 1.2 },
    { pathData: repeatOnEdges(page, GARLAND_INSET, buildEdgeBranches), fill: 'metalGradient' },
    { pathData: repeatOnEdges(page, GARLAND_INSET, buildEdgeBerries), fill: 'line' },
    { pathData: repeatOnEdges(page, GARLAND_INSET, buildEdgeRules), stroke: 'metal', strokeWidth: 0.8 },
    { pathData: repeatOnEdges(page, GARLAND_INSET, buildEdgeStars), fill: 'line' },
    {
      pathData: mirrorToCorners(buildCirclePath(CORNER, 14), page),
      fill: 'primary',
      stroke: 'metal',
      strokeWidth: 1.6,
    },
    { pathData: buildCornerStars(page), fill: 'metalLight' },
  ];
}

function getSafeArea(page: Size): Box {
  return isLandscape(page) ? insetPage(page, 90, 78) : insetPage(page, 80, 90);
}

export const laurelFrame: Frame = { name: 'laurel', defaultPaletteId: 'forest', buildOrnaments, getSafeArea };
