import { buildLeafPath, buildSymmetricPath, repeatPath, repeatRadially } from '../../geometry';
import type { Motif } from '../motif';
import { addMirrorImage, buildDisc, buildEllipse, placePath } from './parts';

export function buildBook(): Motif {
  const textLines = repeatPath(4, (index) =>
    placePath('M9 -17C17 -22 26 -23 34 -22', { x: 0, y: index * 10.5 }),
  );
  return {
    surroundId: 'laurel',
    lines: addMirrorImage('M0 37C4 37 5 33 9 32C22 27 34 27 48 29L48 -23'),
    body: addMirrorImage('M1.5 -22C12 -32 28 -34 41 -30L41 22C28 19 12 21 1.5 29Z'),
    engraving: addMirrorImage(textLines),
  };
}

export function buildCap(): Motif {
  return {
    surroundId: 'laurel',
    lines: 'M38 -12Q41 -11 41 -6L41 14',
    body:
      'M0 -34L50 -14L0 6L-50 -14Z' +
      buildSymmetricPath('M0 10L28 -1L28 20C20 28 10 31 0 31') +
      buildDisc(41, 13, 3.6) +
      'M38.5 18L43.5 18L46 35L36 35Z',
    cutouts: buildEllipse(0, -14, 4.5, 2.6),
    engraving: 'M0 -14L39 -11M-28 14C-14 27 14 27 28 14',
  };
}

export function buildTorch(): Motif {
  return {
    surroundId: 'laurel',
    body:
      'M2 -54C1 -43 17 -39 17 -26C17 -19 12 -15 7 -14L-8 -14C-20 -20 -18 -31 -12 -39C-12 -35 -10 -33 -8 -32C-10 -42 -5 -49 2 -54Z' +
      buildSymmetricPath('M0 -11L21 -11L21 -5L17 -5C16 2 12 5 8 7L4 43L6 46L0 54'),
    cutouts: 'M1 -31C8 -24 8 -17 3 -13L-3 -13C-8 -19 -2 -24 1 -31Z',
    engraving: 'M-17 -4L17 -4M-8 8L8 8M-7 13L7 13M-4 42L4 42',
  };
}

export function buildQuill(): Motif {
  return {
    surroundId: 'medallion',
    lines: 'M-20 17L-31 39C-16 32 -10 45 3 39C11 35 17 36 24 39',
    body: 'M-22 20C-25 -14 4 -40 40 -46C39 -36 35 -27 30 -20L19 -16L26 -13C23 -7 18 -1 13 3L1 4L8 8C0 14 -10 18 -22 20Z',
    engraving: 'M-19 16C-8 -4 8 -22 28 -37M-9 -1L-9 -14M0 -12L1 -24M10 -22L12 -31',
  };
}

export function buildGlobe(): Motif {
  return {
    surroundId: 'medallion',
    lines: 'M20 -44C58 -20 38 34 -2 30C-8 30 -15 28 -20 24M0 31L0 40',
    body: buildDisc(0, -9, 32) + buildSymmetricPath('M0 38C10 38 18 41 20 47L0 47'),
    engraving: placePath(
      buildEllipse(0, 0, 17, 32) + 'M0 -32L0 32M-32 0L32 0M-26 -19Q0 -11 26 -19M-26 19Q0 11 26 19',
      { x: 0, y: -9, degrees: 28 },
    ),
  };
}

export function buildAtom(): Motif {
  return {
    surroundId: 'medallion',
    lines: repeatRadially(buildEllipse(0, 0, 18, 48), 3),
    body: buildDisc(0, 0, 8) + repeatRadially(buildDisc(12, -36, 5), 3),
  };
}

export function buildLightbulb(): Motif {
  return {
    surroundId: 'rays',
    lines: 'M-11 29L11 29M-11 35L11 35',
    body:
      buildSymmetricPath('M0 -47C18 -47 31 -34 31 -17C31 1 15 7 14 23L0 23') +
      'M-8 40L8 40C7 49 -7 49 -8 40Z',
    engraving:
      'M-5 23L-5 6L-12 -12Q-6 -4 -4 -13Q0 -4 4 -13Q6 -4 12 -12L5 6L5 23M-23 -20C-22 -30 -15 -37 -6 -39',
  };
}

export function buildLaptop(): Motif {
  return {
    surroundId: 'medallion',
    lines: 'M-35 -30L35 -30L35 16L-35 16Z',
    body:
      'M-30 -25L30 -25L30 11L-30 11Z' + buildSymmetricPath('M0 24L8 24L9 21L47 21C47 27 44 30 38 30L0 30'),
    engraving: addMirrorImage('M11 -15L20 -7L11 1') + 'M4 -18L-4 4',
  };
}

export function buildChess(): Motif {
  return {
    surroundId: 'laurel',
    body:
      'M-20 27C-22 12 -6 6 -4 -8C-10 -4 -16 -5 -20 -2C-24 4 -30 3 -34 -2C-37 -5 -36 -9 -33 -12L-20 -29C-17 -34 -13 -36 -10 -37L-9 -49L0 -39C28 -37 36 -8 25 27Z' +
      buildSymmetricPath('M0 30L26 30L26 35L0 35') +
      buildSymmetricPath('M0 38L28 38Q33 40 33 47L0 47'),
    cutouts: buildLeafPath({ x: -18, y: -21 }, -35, 9, 0.36) + buildDisc(-30, -6, 1.5),
    engraving: 'M3 -32C21 -27 26 -4 17 22M-4 -8Q2 -12 2 -19',
  };
}
