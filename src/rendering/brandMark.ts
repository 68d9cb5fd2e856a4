import {
  buildStarPath,
  buildSymmetricPath,
  buildWreathPath,
  createMatrix,
  ORIGIN,
  repeatRadially,
} from './geometry';
import { createDiagonalGradient } from './gradients';
import type { Matrix, Paint, Shape } from './shapes';

/** The side of the square in which the mark is drawn. */
export const BRAND_MARK_SIZE = 1000;
export const BRAND_BACKGROUND = createDiagonalGradient(['#5B52F0', '#4338CA', '#2B2582']);
const BRAND_GOLD = createDiagonalGradient(['#FFF0BD', '#F2CE72', '#D9A441']);

const CENTER = { x: BRAND_MARK_SIZE / 2, y: BRAND_MARK_SIZE / 2 };
const STAR_FACET = 'M0 0L0 -176L43.4 -59.8Z';
const STAR_SHADOW_COLOR = '#A8701A';
const ROUNDED_TILE_HALF = 'M0 -500L220 -500C430 -500 500 -430 500 -220L500 220C500 430 430 500 220 500L0 500';

/** The wreath is open at the top, so the symbol is raised to look centred. */
function createSymbolMatrix(scale: number): Matrix {
  return createMatrix({ x: CENTER.x, y: CENTER.y - 24 * scale, scale });
}

/** Returns the wreath and the star. At a `scale` of 1 they span about three quarters of the square. */
export function buildBrandSilhouette(fill: Paint, scale: number): Shape {
  const pathData = buildWreathPath(ORIGIN, 296, 7, 134) + buildStarPath(ORIGIN, 176);
  return {
    kind: 'group',
    transform: createSymbolMatrix(scale),
    children: [{ kind: 'path', pathData, fill }],
  };
}

/** Returns the silhouette in gold, with shaded facets on the star. */
export function buildBrandSymbol(scale: number): Shape[] {
  const facets: Shape = {
    kind: 'path',
    pathData: repeatRadially(STAR_FACET, 5),
    fill: STAR_SHADOW_COLOR,
    opacity: 0.35,
  };
  return [
    buildBrandSilhouette(BRAND_GOLD, scale),
    { kind: 'group', transform: createSymbolMatrix(scale), children: [facets] },
  ];
}

/** Returns the symbol on a rounded indigo tile. */
export function buildBrandMarkShapes(): Shape[] {
  const tile: Shape = {
    kind: 'path',
    pathData: buildSymmetricPath(ROUNDED_TILE_HALF),
    fill: BRAND_BACKGROUND,
  };
  return [{ kind: 'group', transform: createMatrix(CENTER), children: [tile] }, ...buildBrandSymbol(1)];
}
