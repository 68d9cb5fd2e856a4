// Watermarks are centred on the safe area, behind the text.
import type { Box, Size } from '../../domain/geometry';
import {
  buildPolygonPath,
  buildRosettePath,
  buildWreathPath,
  getBoxCenter,
  getPolarPoint,
  repeatPath,
} from '../geometry';
import type { Ornament } from '../ornaments';

const SUNBURST_RAY_COUNT = 36;

function getInnerRadius({ width, height }: Box): number {
  return Math.min(width, height) / 2;
}

export function buildSunburst(page: Size, safeArea: Box): Ornament[] {
  const center = getBoxCenter(safeArea);
  const length = Math.max(page.width, page.height);
  const step = 360 / SUNBURST_RAY_COUNT;
  const pathData = repeatPath(SUNBURST_RAY_COUNT, (index) =>
    buildPolygonPath([
      getPolarPoint(center, index % 2 ? 110 : 70, index * step),
      getPolarPoint(center, length, (index - 0.27) * step),
      getPolarPoint(center, length, (index + 0.27) * step),
    ]),
  );
  return [{ pathData, fill: 'watermark', opacity: 0.07 }];
}

export function buildRosette(_page: Size, safeArea: Box): Ornament[] {
  const center = getBoxCenter(safeArea);
  const radius = getInnerRadius(safeArea) * 0.96;
  const pathData =
    buildRosettePath(center, {
      innerRadius: radius * 0.66,
      outerRadius: radius,
      lobeCount: 12,
      curveCount: 7,
    }) +
    buildRosettePath(center, {
      innerRadius: radius * 0.3,
      outerRadius: radius * 0.63,
      lobeCount: 8,
      curveCount: 5,
    });
  return [{ pathData, stroke: 'watermark', strokeWidth: 0.7, opacity: 0.22 }];
}

export function buildWreath(_page: Size, safeArea: Box): Ornament[] {
  const pathData = buildWreathPath(getBoxCenter(safeArea), getInnerRadius(safeArea) * 0.86, 13, 140);
  return [{ pathData, fill: 'watermark', opacity: 0.1 }];
}
