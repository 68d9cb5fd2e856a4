import type { Box, Point, Size } from '../../domain/geometry';
import {
  buildBandPath,
  buildBorderPath,
  buildCirclePath,
  buildRosettePath,
  formatPoint,
  insetPage,
  isLandscape,
  mirrorToCorners,
  mirrorVertically,
  repeatOnEdges,
  repeatPath,
} from '../geometry';
import type { Ornament } from '../ornaments';
import type { Frame } from './frame';

const BAND_CENTER = 37;
const CORNER: Point = { x: BAND_CENTER, y: BAND_CENTER };
const HALF_PERIOD = 24;

/** Returns pairs of opposed waves. The corner discs cover their uneven ends. */
function buildWaves(length: number, amplitude: number, phaseCount: number): string {
  const arcCount = Math.round(length / HALF_PERIOD);
  const arcLength = length / arcCount;
  const waves = repeatPath(phaseCount, (phaseIndex) => {
    const startX = ((phaseIndex - (phaseCount - 1) / 2) * arcLength) / (phaseCount + 2);
    const arcs = repeatPath(arcCount, (index) => {
      const control = formatPoint(startX + (index + 0.5) * arcLength, (index % 2 ? 2 : -2) * amplitude);
      return `Q${control} ${formatPoint(startX + (index + 1) * arcLength, 0)}`;
    });
    return `M${formatPoint(startX, 0)}${arcs}`;
  });
  return mirrorVertically(waves, 0);
}

function buildOrnaments(page: Size): Ornament[] {
  const rosette = buildRosettePath(CORNER, { innerRadius: 8, outerRadius: 21, lobeCount: 6, curveCount: 3 });
  return [
    { pathData: buildBandPath(page, 20, 54), fill: 'secondary', fillRule: 'evenodd', opacity: 0.16 },
    {
      pathData: repeatOnEdges(page, BAND_CENTER, (length) => buildWaves(length, 14.5, 5)),
      stroke: 'line',
      strokeWidth: 0.5,
    },
    { pathData: buildBorderPath(page, 19), stroke: 'line', strokeWidth: 3 },
    { pathData: buildBorderPath(page, 54), stroke: 'line', strokeWidth: 1.2 },
    { pathData: buildBorderPath(page, 14) + buildBorderPath(page, 59), stroke: 'metal', strokeWidth: 0.7 },
    {
      pathData: mirrorToCorners(buildCirclePath(CORNER, 25), page),
      fill: 'primary',
      stroke: 'metalGradient',
      strokeWidth: 2,
    },
    { pathData: mirrorToCorners(rosette, page), stroke: 'metalLight', strokeWidth: 0.55 },
    { pathData: mirrorToCorners(buildCirclePath(CORNER, 4), page), fill: 'metalLight' },
  ];
}

function getSafeArea(page: Size): Box {
  return isLandscape(page) ? insetPage(page, 88, 78) : insetPage(page, 82, 88);
}

export const guillocheFrame: Frame = {
  name: 'guilloche',
  defaultPaletteId: 'emerald',
  buildOrnaments,
  getSafeArea,
};
