import type { PaletteId, PatternId } from '../../domain/designOptions';
import type { Box, Size } from '../../domain/geometry';
import { createBoundedCache } from '../boundedCache';
import { buildBorderPath, buildRectanglePath, insetPage } from '../geometry';
import { paintOrnaments, type Ornament } from '../ornaments';
import type { Shape } from '../shapes';
import { buildDots, buildLattice, buildStars, buildWaves } from './textures';
import { buildRosette, buildSunburst, buildWreath } from './watermarks';

/** The glow extends past each edge by this fraction of the page, so that its gradient ends at the corners. */
const GLOW_OVERHANG = 0.2;

function buildGlow(page: Size): Ornament[] {
  const box = insetPage(page, -page.width * GLOW_OVERHANG, -page.height * GLOW_OVERHANG);
  return [{ pathData: buildRectanglePath(box), fill: 'paperGlow' }];
}

const PATTERN_BUILDERS: Record<PatternId, (page: Size, safeArea: Box) => Ornament[]> = {
  plain: () => [],
  gradient: (page) => [{ pathData: buildBorderPath(page, 0), fill: 'paperGradient' }],
  glow: buildGlow,
  sunburst: buildSunburst,
  rosette: buildRosette,
  wreath: buildWreath,
  dots: buildDots,
  lattice: buildLattice,
  waves: buildWaves,
  stars: buildStars,
};

const MAX_CACHE_ENTRY_COUNT = 200;
const ornamentCache = createBoundedCache<Ornament[]>(MAX_CACHE_ENTRY_COUNT);
const shapeCache = createBoundedCache<Shape[]>(MAX_CACHE_ENTRY_COUNT);

/** Returns the background, which is drawn under the frame. Equal arguments return the same array. */
export function getPatternShapes(
  patternId: PatternId,
  page: Size,
  safeArea: Box,
  paletteId: PaletteId,
): Shape[] {
  const { x, y, width, height } = safeArea;
  const geometryKey = [patternId, page.width, page.height, x, y, width, height].join(':');
  return shapeCache.getOrCreate(`${geometryKey}:${paletteId}`, () => {
    const ornaments = ornamentCache.getOrCreate(geometryKey, () =>
      PATTERN_BUILDERS[patternId](page, safeArea),
    );
    return paintOrnaments(ornaments, paletteId);
  });
}
