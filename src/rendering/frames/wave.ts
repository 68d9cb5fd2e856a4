import type { Box, Size } from '../../domain/geometry';
import { copyToOppositeCorner, formatPoint, insetPage, isLandscape, repeatPath } from '../geometry';
import type { Ornament } from '../ornaments';
import type { Frame } from './frame';

/** The distances of a wave from the top edge, from left to right. */
type WaveDepths = readonly [start: number, shoulder: number, trough: number, crest: number, end: number];

const LINE_COUNT = 9;

function buildWaveLine({ width }: Size, [start, shoulder, trough, crest, end]: WaveDepths): string {
  return (
    `M${formatPoint(0, start)}` +
    `C${formatPoint(width * 0.04, shoulder)} ${formatPoint(width * 0.16, trough)} ${formatPoint(width * 0.38, trough)}` +
    `C${formatPoint(width * 0.58, trough)} ${formatPoint(width * 0.78, crest)} ${formatPoint(width, end)}`
  );
}

function buildWaveAreas(page: Size, depths: WaveDepths): string {
  return copyToOppositeCorner(`${buildWaveLine(page, depths)}L${page.width} 0L0 0Z`, page);
}

function buildOrnaments(page: Size): Ornament[] {
  const lines = repeatPath(LINE_COUNT, (index) =>
    buildWaveLine(page, [
      196 + index * 14,
      92 - index * 4.5,
      31 + index * 0.6,
      58 + index * 5,
      6 + index * 8,
    ]),
  );
  return [
    { pathData: buildWaveAreas(page, [250, 70, 40, 92, 36]), fill: 'secondary', opacity: 0.18 },
    { pathData: copyToOppositeCorner(lines, page), stroke: 'metal', strokeWidth: 0.45, opacity: 0.8 },
    { pathData: buildWaveAreas(page, [150, 80, 24, 70, 22]), fill: 'secondary' },
    { pathData: buildWaveAreas(page, [204, 92, 31, 56, 4]), fill: 'metalGradient' },
    { pathData: buildWaveAreas(page, [178, 84, 28, 48, 1]), fill: 'primaryGradient' },
    { pathData: buildWaveAreas(page, [112, 56, 10, 22, -14]), fill: 'primaryDark' },
  ];
}

function getSafeArea(page: Size): Box {
  return isLandscape(page) ? insetPage(page, 114, 87) : insetPage(page, 84, 100);
}

export const waveFrame: Frame = { name: 'wave', defaultPaletteId: 'royal', buildOrnaments, getSafeArea };
