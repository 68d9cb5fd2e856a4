// An ornament names its paints by role, so its geometry is computed once and shared by all palettes.
import { BLACK, mixColors, WHITE } from '../domain/colors';
import { PALETTE_IDS, type PaletteId } from '../domain/designOptions';
import { createBoundedCache } from './boundedCache';
import { createDiagonalGradient } from './gradients';
import type { Palette } from './palette';
import { PALETTES } from './palettes';
import type { Paint, PathShape, PathStyle } from './shapes';

const METAL_SHEEN = '#FFE9A3';
const LEAF_GREEN = '#5F8A6E';
const DEEP_LEAF_GREEN = '#4C7A5E';

interface RolePaints {
  paper: Paint;
  paperGradient: Paint;
  paperGlow: Paint;
  primary: Paint;
  primaryDark: Paint;
  primaryLight: Paint;
  /** Close to `paper`. */
  primaryFaint: Paint;
  primaryGradient: Paint;
  secondary: Paint;
  secondaryLight: Paint;
  metal: Paint;
  /** Thin lines on `primary`. */
  metalLight: Paint;
  metalGradient: Paint;
  /** Thin lines on `paper`: `primary`, or `metal` on dark paper. */
  line: Paint;
  /** Background patterns, at a low opacity. */
  watermark: Paint;
  leafDark: Paint;
  leafLight: Paint;
  nameLight: Paint;
  accentLight: Paint;
}

export type PaintRole = keyof RolePaints;

export interface Ornament extends Omit<PathStyle, 'fill' | 'stroke'> {
  pathData: string;
  fill?: PaintRole;
  stroke?: PaintRole;
}

const paintCache = createBoundedCache<RolePaints>(PALETTE_IDS.length);

function buildRolePaints(palette: Palette): RolePaints {
  const { paper, primary, secondary, metal, metalGradient, isDark } = palette;
  const primaryDark = mixColors(primary, BLACK, 0.3);
  const primaryShaded = mixColors(primary, BLACK, 0.14);
  const leafDark = isDark
    ? mixColors(LEAF_GREEN, metal, 0.36)
    : mixColors(DEEP_LEAF_GREEN, primaryDark, 0.14);
  const tintedPaper = isDark ? mixColors(paper, primary, 0.85) : mixColors(paper, metal, 0.17);
  const [glowCenter, glowEdge] = isDark ? [tintedPaper, paper] : [paper, tintedPaper];
  return {
    paper,
    paperGradient: createDiagonalGradient([tintedPaper, paper, paper, tintedPaper]),
    paperGlow: {
      kind: 'radial',
      stops: [
        { offset: isDark ? 0 : 0.4, color: glowCenter },
        { offset: 1, color: glowEdge },
      ],
    },
    primary,
    primaryDark,
    primaryLight: mixColors(primary, WHITE, 0.16),
    primaryFaint: mixColors(paper, primary, isDark ? 0.55 : 0.14),
    primaryGradient: createDiagonalGradient([primaryShaded, mixColors(primary, WHITE, 0.05), primaryShaded]),
    secondary,
    secondaryLight: mixColors(secondary, WHITE, 0.55),
    metal,
    metalLight: mixColors(metal, METAL_SHEEN, 0.48),
    metalGradient,
    line: isDark ? metal : primary,
    watermark: isDark ? secondary : metal,
    leafDark,
    leafLight: isDark ? LEAF_GREEN : mixColors(leafDark, paper, 0.48),
    nameLight: mixColors(palette.nameText, WHITE, 0.28),
    accentLight: mixColors(palette.accentText, WHITE, 0.3),
  };
}

export function paintOrnaments(ornaments: Ornament[], paletteId: PaletteId): PathShape[] {
  const paints = paintCache.getOrCreate(paletteId, () => buildRolePaints(PALETTES[paletteId]));
  return ornaments.map(({ fill, stroke, ...path }) => ({
    kind: 'path',
    ...path,
    fill: fill && paints[fill],
    stroke: stroke && paints[stroke],
  }));
}
