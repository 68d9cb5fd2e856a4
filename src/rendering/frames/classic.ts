import type { Box, Size } from '../../domain/geometry';
import {
  buildBandPath,
  buildBorderPath,
  buildCirclePath,
  buildLeafPath,
  copyToOppositeCorner,
  createMatrix,
  insetPage,
  isLandscape,
  mirrorDiagonally,
  mirrorHorizontally,
  mirrorToCorners,
  transformPath,
} from '../geometry';
import type { Ornament } from '../ornaments';
import type { Frame } from './frame';

const FILIGREE_INSET = 42;

/** One arm of a corner, along the x axis. */
const CORNER_SCROLLS =
  'M4 4C22 -2 52 -2 62 12C69 23 61 35 50 33C42 31 41 21 48 19C52 18 55 21 53 24' +
  'M56 6C72 22 92 27 106 17C116 9 110 -1 102 1C96 3 97 10 102 10' +
  'M92 22C116 24 124 4 146 4C156 4 164 7 174 4';
/** One half of the ornament in the middle of an edge. */
const EDGE_SCROLL = 'M8 4C16 -2 24 12 34 9C40 7 38 0 33 2M30 10C42 11 48 3 62 4';

function buildCornerLeaves(): string {
  const arm =
    buildLeafPath({ x: 19, y: 8 }, 9, 25, 0.2) +
    buildLeafPath({ x: 66, y: 15 }, 58, 21) +
    buildLeafPath({ x: 68, y: 15 }, -28, 22) +
    buildLeafPath({ x: 80, y: 21 }, 38, 18) +
    buildLeafPath({ x: 108, y: 20 }, 12, 21) +
    buildLeafPath({ x: 118, y: 14 }, -62, 14) +
    buildLeafPath({ x: 126, y: 10 }, 14, 19) +
    buildLeafPath({ x: 144, y: 4 }, 30, 14) +
    buildCirclePath({ x: 51.5, y: 24.5 }, 2.6) +
    buildCirclePath({ x: 103, y: 9 }, 2.2) +
    buildCirclePath({ x: 180, y: 3.4 }, 1.8) +
    buildCirclePath({ x: 187, y: 3.4 }, 1.1);
  return (
    mirrorDiagonally(arm) +
    buildLeafPath({ x: 6, y: 6 }, 45, 46, 0.19) +
    buildCirclePath({ x: 43, y: 43 }, 2.4)
  );
}

/** Adds an offset copy, which varies the width of a stroke as a broad pen nib does. */
function addNibOffset(pathData: string): string {
  return pathData + transformPath(pathData, createMatrix({ x: 0.8, y: 0.3 }));
}

function placeFiligree(page: Size, corner: string, edgeHalf: string): string {
  const corners = mirrorToCorners(
    transformPath(corner, createMatrix({ x: FILIGREE_INSET, y: FILIGREE_INSET })),
    page,
  );
  const edge = mirrorHorizontally(edgeHalf, 0);
  const longEdge = isLandscape(page)
    ? createMatrix({ x: page.width / 2, y: FILIGREE_INSET })
    : createMatrix({ x: FILIGREE_INSET, y: page.height / 2, degrees: -90 });
  return corners + copyToOppositeCorner(transformPath(edge, longEdge), page);
}

function buildOrnaments(page: Size): Ornament[] {
  const scrolls = placeFiligree(
    page,
    mirrorDiagonally(addNibOffset(CORNER_SCROLLS)),
    addNibOffset(EDGE_SCROLL),
  );
  const edgeLeaves = `M0 -3L5 4L0 11Z${buildCirclePath({ x: 68, y: 4 }, 1.6)}${buildLeafPath({ x: 42, y: 8 }, 16, 14)}`;
  return [
    { pathData: buildBandPath(page, 0, 23), fill: 'primaryGradient', fillRule: 'evenodd' },
    { pathData: buildBorderPath(page, 15), stroke: 'metalLight', strokeWidth: 0.5, opacity: 0.7 },
    { pathData: buildBorderPath(page, 24), stroke: 'metalGradient', strokeWidth: 4 },
    { pathData: buildBorderPath(page, 31), stroke: 'metal', strokeWidth: 0.7 },
    { pathData: scrolls, stroke: 'metal', strokeWidth: 1, isRounded: true },
    { pathData: placeFiligree(page, buildCornerLeaves(), edgeLeaves), fill: 'metal' },
  ];
}

function getSafeArea(page: Size): Box {
  return isLandscape(page) ? insetPage(page, 96, 82) : insetPage(page, 84, 96);
}

export const classicFrame: Frame = { name: 'classic', defaultPaletteId: 'navy', buildOrnaments, getSafeArea };
