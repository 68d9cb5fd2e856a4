import { buildLeafPath, buildSymmetricPath, getPolarPoint, repeatPath, repeatRadially } from '../../geometry';
import type { Motif } from '../motif';
import { addMirrorImage, buildDisc, buildEllipse, placePath } from './parts';

export function buildTree(): Motif {
  const crown = { x: 0, y: -2 };
  const buildLeafRow = (radius: number, count: number, sweepDegrees: number): string =>
    repeatPath(count, (index) => {
      const degrees = -90 + sweepDegrees * (index / (count - 1) - 0.5);
      return buildLeafPath(getPolarPoint(crown, radius, degrees), degrees, 15, 0.33);
    });
  return {
    surroundId: 'none',
    accent: buildLeafRow(33, 15, 216),
    body:
      buildLeafRow(20, 10, 208) +
      buildSymmetricPath('M0 -20L1.6 2L11 -15L3.4 10L18 -2L4 18C3 32 5 42 22 46L0 46'),
  };
}

export function buildSprout(): Motif {
  return {
    surroundId: 'medallion',
    lines: 'M0 36C1 20 -2 6 6 -8M0 20Q-2 10 -9 4',
    body:
      'M3 -4C-2 -30 16 -44 41 -42C43 -18 28 -2 3 -4Z' +
      'M-5 8C-28 12 -43 -2 -43 -22C-20 -25 -4 -13 -5 8Z' +
      'M-26 43Q0 24 26 43Q0 49 -26 43Z',
    engraving: 'M7 -9Q16 -23 31 -33M-10 3Q-20 -9 -33 -15',
  };
}

export function buildMountain(): Motif {
  return {
    surroundId: 'medallion',
    body: 'M-48 28L-26 -10L-19 -1L2 -40L22 -4L28 -12L48 28Z',
    cutouts: 'M2 -32L13 -12L7 -15L2 -7L-3 -15L-9 -11Z',
    engraving: 'M-19 -1L-8 15L-11 20L-5 28M22 -4L15 8L19 14L13 28',
    lines: 'M-36 35L36 35M-20 42L20 42',
  };
}

export function buildSun(): Motif {
  return {
    surroundId: 'none',
    accent: placePath(repeatRadially('M-2.4 -29L0 -42L2.4 -29Z', 12), { x: 0, y: 0, degrees: 15 }),
    body: buildDisc(0, 0, 25) + repeatRadially(buildLeafPath({ x: 0, y: -28 }, -90, 22, 0.22), 12),
    cutouts: addMirrorImage(buildEllipse(8.5, -5, 2.4, 3.4)),
    engraving: 'M-12 6C-7 16 7 16 12 6',
  };
}

export function buildButterfly(): Motif {
  return {
    surroundId: 'sparkles',
    lines: addMirrorImage('M1 -18Q4 -33 12 -38'),
    accent: addMirrorImage('M6 5C20 2 39 7 38 23C37 40 14 48 6 14Z'),
    body:
      addMirrorImage('M6 -5C13 -26 34 -41 49 -37C55 -22 46 -2 34 1Q20 -1 6 1Z') +
      buildEllipse(0, 7, 3.8, 21) +
      buildDisc(0, -17, 4.6),
    cutouts: addMirrorImage(buildDisc(39, -25, 4.6) + buildDisc(37, -11, 2.8) + buildDisc(26, 24, 4.6)),
    engraving: addMirrorImage('M12 -6Q20 -17 30 -22M15 -4L29 -9M11 10L19 18'),
  };
}
