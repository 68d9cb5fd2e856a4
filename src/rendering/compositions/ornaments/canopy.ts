import type { Box } from '../../../domain/geometry';
import { buildPolygonPath, buildRectanglePath } from '../../geometry';
import type { Palette } from '../../palette';
import type { Gradient, Shape } from '../../shapes';
import { getPanelShade } from './panels';

const TRIM_THICKNESS = 5;
/** Keeps anti-aliasing from leaving a seam between a canopy and its edge. */
const SEAM_OVERLAP = 3;

export function buildCanopy(box: Box, palette: Palette): Shape[] {
  const stops = [
    { offset: 0, color: getPanelShade(palette, 0.34) },
    { offset: 0.9, color: palette.primary },
  ];
  const fill: Gradient = { kind: 'linear', x1: 0, y1: 0, x2: 0, y2: 1, stops };
  return [{ kind: 'path', pathData: buildRectanglePath(box), fill }];
}

/** The lower edge of a canopy: a shallow point, with trims that widen towards the sides. */
export function buildCanopyEdge(
  { x, y, width, height }: Box,
  { primary, secondary, metalGradient }: Palette,
): Shape[] {
  const buildEdgePath = (top: number, sideDepth: number, tipDepth: number): string =>
    buildPolygonPath([
      { x, y: top },
      { x: x + width, y: top },
      { x: x + width, y: y + sideDepth },
      { x: x + width / 2, y: y + tipDepth },
      { x, y: y + sideDepth },
    ]);
  return [
    { kind: 'path', pathData: buildEdgePath(y, height * 0.55, height), fill: secondary },
    { kind: 'path', pathData: buildEdgePath(y, TRIM_THICKNESS * 1.4, height), fill: metalGradient },
    { kind: 'path', pathData: buildEdgePath(y - SEAM_OVERLAP, 0, height - TRIM_THICKNESS), fill: primary },
  ];
}
