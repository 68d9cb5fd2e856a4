import type { Box, Point, Size } from '../../domain/geometry';
import {
  buildBandPath,
  buildBorderPath,
  buildDiamondPath,
  buildPolygonPath,
  getPolarPoint,
  insetPage,
  isLandscape,
  mirrorHorizontally,
  mirrorToCorners,
  repeatOnEdges,
  repeatPath,
} from '../geometry';
import type { Ornament } from '../ornaments';
import type { Frame } from './frame';

const FAN_CENTER: Point = { x: 22, y: 22 };
const FAN_BLADE_COUNT = 5;
const STEPPED_CORNER = 'M20 20L104 20L104 34L84 34L84 56L72 56L72 72L56 72L56 84L34 84L34 104L20 104Z';
const EDGE_INSET = 34;

function buildCornerFan(): string {
  const step = 90 / FAN_BLADE_COUNT;
  return repeatPath(FAN_BLADE_COUNT, (index) => {
    const degrees = (index + 0.5) * step;
    const length = index % 2 ? 46 : 55;
    return buildPolygonPath([
      getPolarPoint(FAN_CENTER, 7, degrees),
      getPolarPoint(FAN_CENTER, length - 11, degrees - 5.5),
      getPolarPoint(FAN_CENTER, length, degrees),
      getPolarPoint(FAN_CENTER, length - 11, degrees + 5.5),
    ]);
  });
}

function buildEdgeLines(length: number): string {
  const middle = length / 2;
  const half =
    `M70 0L${middle - 46} 0M${middle - 24} 0L${middle} -13M${middle - 24} 0L${middle} 13` +
    `M${middle - 24} -6L${middle - 35} 0L${middle - 24} 6M${middle - 35} -6L${middle - 46} 0L${middle - 35} 6` +
    `M45 45L45 29L57 29L57 7L${middle - 74} 7M70 -7L${middle - 110} -7`;
  return mirrorHorizontally(half, middle);
}

function buildEdgeDiamonds(length: number): string {
  const middle = length / 2;
  const terminals =
    buildDiamondPath({ x: middle - 72, y: 7 }, 4, 2.2) + buildDiamondPath({ x: middle - 108, y: -7 }, 4, 2.2);
  return buildDiamondPath({ x: middle, y: 0 }, 13, 7) + mirrorHorizontally(terminals, middle);
}

function buildOrnaments(page: Size): Ornament[] {
  return [
    { pathData: buildBandPath(page, 0, 20), fill: 'primary', fillRule: 'evenodd' },
    { pathData: mirrorToCorners(STEPPED_CORNER, page), fill: 'primary', stroke: 'metal', strokeWidth: 1.3 },
    { pathData: buildBorderPath(page, 20), stroke: 'metalGradient', strokeWidth: 2.6 },
    { pathData: repeatOnEdges(page, EDGE_INSET, buildEdgeLines), stroke: 'metalGradient', strokeWidth: 1 },
    { pathData: repeatOnEdges(page, EDGE_INSET, buildEdgeDiamonds), fill: 'metalGradient' },
    { pathData: mirrorToCorners(buildCornerFan(), page), fill: 'metalLight' },
  ];
}

function getSafeArea(page: Size): Box {
  return isLandscape(page) ? insetPage(page, 102, 72) : insetPage(page, 76, 100);
}

export const artDecoFrame: Frame = { name: 'artDeco', defaultPaletteId: 'onyx', buildOrnaments, getSafeArea };
