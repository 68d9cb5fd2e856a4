import {
  buildDiamondPath,
  buildScallopedCirclePath,
  buildStarPath,
  buildSymmetricPath,
  buildWreathPath,
  ORIGIN,
  repeatPath,
  repeatRadially,
} from '../../geometry';
import type { Motif } from '../motif';
import { addMirrorImage, buildDisc, placePath } from './parts';

export function buildTrophy(): Motif {
  return {
    surroundId: 'laurel',
    lines: addMirrorImage('M26 -34L41 -34C42 -17 33 -6 18 -3'),
    body:
      buildSymmetricPath('M0 -44L27 -44C27 -14 20 4 5 10L4 21C5 27 10 29 15 30L15 33L0 33') +
      'M-22 36L22 36L22 47L-22 47Z',
    cutouts: buildStarPath({ x: 0, y: -17 }, 12),
    engraving: 'M-27 -38L27 -38M-10 41.5L10 41.5',
  };
}

export function buildWreath(): Motif {
  return {
    surroundId: 'none',
    accent: buildStarPath({ x: 0, y: -1 }, 18),
    body: buildWreathPath(ORIGIN, 39, 9, 140),
  };
}

export function buildMedal(): Motif {
  return {
    surroundId: 'none',
    accent: 'M-31 -48L-12 -48L-1.5 -29L-11 -12Z' + 'M12 -48L31 -48L10 -9L-10 -9Z',
    body: buildScallopedCirclePath({ x: 0, y: 19 }, 29, 22) + 'M-12 -14L12 -14L12 -4L-12 -4Z',
    cutouts: buildStarPath({ x: 0, y: 19 }, 15),
    engraving: buildDisc(0, 19, 21.5) + 'M21.5 -48L4.5 -17M-21.5 -48L-7 -22',
  };
}

export function buildStar(): Motif {
  return {
    surroundId: 'laurel',
    lines: buildStarPath(ORIGIN, 50),
    body: repeatRadially('M0 0L0 -50L12.3 -17Z', 5),
  };
}

export function buildFan(): Motif {
  const buildBlades = (pathData: string, count: number): string =>
    repeatPath(count, (index) =>
      placePath(pathData, { x: 0, y: 24, degrees: (index - (count - 1) / 2) * 26 }),
    );
  return {
    surroundId: 'none',
    lines: 'M-46 28L46 28M-30 35L30 35',
    accent: buildBlades('M0 -24L2 -39L0 -45L-2 -39Z', 6),
    body: buildBlades('M0 -13L5 -39L0 -51L-5 -39Z', 7) + 'M-9 24C-9 12 9 12 9 24Z',
  };
}

export function buildShield(): Motif {
  const shield = buildSymmetricPath('M0 -47C12 -39 25 -36 38 -36C40 4 30 32 0 49');
  return {
    surroundId: 'laurel',
    body: shield,
    cutouts: buildStarPath({ x: 0, y: -2 }, 19),
    engraving: placePath(shield, { x: 0, y: 0, scale: 0.83 }),
  };
}

export function buildCrown(): Motif {
  return {
    surroundId: 'laurel',
    body:
      buildSymmetricPath('M0 -31Q4 -10 12 -4Q20 -9 23 -24Q24 -6 30 0Q38 -4 44 -15L34 22L0 22') +
      buildSymmetricPath('M0 25L34 25L34 36L0 36') +
      buildDisc(0, -36, 5.5) +
      addMirrorImage(buildDisc(23, -28, 4.4) + buildDisc(45, -19, 4.4)),
    cutouts:
      buildDiamondPath({ x: 0, y: 8 }, 5, 8) +
      addMirrorImage(buildDiamondPath({ x: 20, y: 11 }, 3.4, 5)) +
      repeatPath(5, (index) => buildDisc(index * 13 - 26, 30.5, 2)),
  };
}

export function buildKey(): Motif {
  const placement = { x: 0, y: 0, degrees: 45 };
  const buildBow = (radius: number): string =>
    buildDisc(0, -41, radius) + buildDisc(-12, -25, radius) + buildDisc(12, -25, radius);
  return {
    surroundId: 'medallion',
    body: placePath(
      buildBow(13) +
        'M-4 -28L4 -28L4 25L22 25L22 32L15 32L15 38L22 38L22 45L4 45L4 52L-4 52Z' +
        'M-9 -8L9 -8L9 -3L-9 -3Z',
      placement,
    ),
    cutouts: placePath(buildBow(6.5), placement),
  };
}

export function buildScales(): Motif {
  return {
    surroundId: 'laurel',
    lines: addMirrorImage('M0 -30C12 -36 20 -24 33 -29M33 -28L20 7M33 -28L46 7'),
    body:
      buildSymmetricPath('M0 -48L5 -40L2.6 -35L3.4 28C6 35 14 37 21 38L21 44L0 44') +
      addMirrorImage('M17 8L49 8C46 23 20 23 17 8Z'),
  };
}
