import { buildLeafPath, buildStarPath, buildSymmetricPath } from '../../geometry';
import type { Motif } from '../motif';
import { addMirrorImage, buildDisc, placePath } from './parts';

export function buildDove(): Motif {
  const sprig =
    buildLeafPath({ x: 43, y: -13 }, -88, 17) +
    buildLeafPath({ x: 43, y: -13 }, -35, 14) +
    buildLeafPath({ x: 43, y: -11 }, 62, 14);
  return {
    surroundId: 'rays',
    body:
      'M43 -12L35 -8C34 10 22 26 0 28C-8 29 -13 36 -19 46Q-28 46 -30 40Q-39 39 -39 32Q-46 30 -46 22C-34 23 -24 20 -16 14' +
      'Q-29 12 -30 3Q-39 -2 -37 -11Q-45 -20 -41 -35C-30 -22 -12 -20 2 -14C8 -11 12 -8 15 -6C18 -14 22 -19 28 -19C32 -19 35 -17 36 -15Z' +
      'M-12 -23C-15 -32 -13 -41 -9 -50C-4 -38 11 -32 12 -12C5 -17 -3 -20 -12 -23Z' +
      sprig,
    cutouts: buildDisc(29, -13, 1.6),
    engraving: 'M-37 -11Q-24 -4 -11 -5M-30 3Q-18 6 -6 3M-39 32Q-28 30 -19 25M-30 40Q-22 35 -15 28',
  };
}

export function buildCross(): Motif {
  return {
    surroundId: 'rays',
    body: buildSymmetricPath('M0 -51L11 -51Q6 -38 6 -20Q24 -20 36 -25L36 -3Q24 -8 6 -8Q6 32 12 51L0 51'),
    cutouts: buildStarPath({ x: 0, y: -14 }, 8, 4, 0.32),
  };
}

export function buildRings(): Motif {
  return {
    surroundId: 'laurel',
    lines: buildDisc(-16, 12, 29) + buildDisc(-16, 12, 25) + buildDisc(17, 8, 28) + buildDisc(17, 8, 26),
    body: 'M9 -42L25 -42L32 -34L17 -20L2 -34Z',
    engraving: 'M3 -34L31 -34',
  };
}

export function buildChalice(): Motif {
  return {
    surroundId: 'rays',
    body:
      buildDisc(0, -37, 14) +
      buildSymmetricPath('M0 -20L27 -20C27 0 18 12 4 15L4 20C10 22 10 28 4 30C5 39 14 42 22 44L22 49L0 49'),
    engraving: 'M0 -45L0 -29M-7 -38L7 -38M-26 -13L26 -13M-19 -7Q-17 3 -9 7M-19 43L19 43',
  };
}

export function buildFlame(): Motif {
  return {
    surroundId: 'rays',
    body: 'M2 -52C2 -32 22 -26 22 -6C26 -9 28 -14 28 -19C44 8 34 45 0 46C-32 45 -42 14 -24 -14C-23 -7 -20 -3 -16 -1C-21 -22 -14 -40 2 -52Z',
    cutouts: 'M2 2C3 14 15 19 14 29C13 37 7 40 0 40C-8 40 -14 35 -14 27C-14 17 -3 13 2 2Z',
    engraving: 'M-4 -32C-10 -22 -10 -12 -7 -2',
  };
}

export function buildBell(): Motif {
  return {
    surroundId: 'laurel',
    lines: buildDisc(0, -41, 5.5),
    body:
      buildSymmetricPath('M0 -35C17 -35 23 -22 24 -8C25 10 29 19 39 27L39 33L0 33') +
      'M-9 36L9 36C9 49 -9 49 -9 36Z',
    engraving: 'M-36 26L36 26M-29 19L29 19M-16 4C-15 -10 -16 -22 -6 -27',
  };
}

export function buildWater(): Motif {
  const wave = addMirrorImage('M0 22C7 22 8 28 15 28C22 28 23 22 30 22C34 22 36 24 39 26');
  return {
    surroundId: 'medallion',
    lines:
      wave + placePath(wave, { x: 0, y: 14, scale: 0.86 }) + placePath(wave, { x: 0, y: 30, scale: 0.6 }),
    body: buildSymmetricPath('M0 -50C6 -36 22 -22 22 -7C22 6 12 15 0 15'),
    engraving: 'M-15 -8C-15 0 -10 6 -3 8',
  };
}

export function buildHeart(): Motif {
  const heart = buildSymmetricPath('M0 -21C9 -43 45 -39 45 -10C45 13 17 29 0 45');
  return {
    surroundId: 'laurel',
    body: heart,
    engraving: placePath(heart, { x: 0, y: 1.5, scale: 0.8 }),
  };
}
