import { buildSymmetricPath } from '../../geometry';
import type { Motif } from '../motif';
import { addMirrorImage, buildDisc, buildEllipse, placePath } from './parts';

export function buildLyre(): Motif {
  return {
    surroundId: 'laurel',
    lines: 'M-20 -27L20 -27' + addMirrorImage('M3.4 -27L3.4 26M10 -27L10 25'),
    body: buildSymmetricPath(
      'M0 24C14 24 24 16 24 4C24 -8 16 -16 16 -30C16 -42 25 -49 34 -45C42 -41 39 -30 31 -33C34 -37 30 -41 26 -38' +
        'C21 -34 25 -24 30 -16C43 6 32 32 8 36L8 40L18 43L18 48L0 48',
    ),
    cutouts: buildDisc(0, 30.5, 2.4),
  };
}

export function buildPalette(): Motif {
  return {
    surroundId: 'medallion',
    body: 'M2 -41C28 -41 47 -24 47 -4C47 12 35 14 25 13C15 12 12 19 16 26C20 36 12 42 0 42C-26 42 -46 24 -46 0C-46 -24 -24 -41 2 -41Z',
    cutouts:
      buildDisc(29, -9, 6.5) +
      buildDisc(13, -25, 6.5) +
      buildDisc(-10, -25, 6.5) +
      buildDisc(-28, -10, 6.5) +
      buildDisc(-27, 12, 6.5) +
      buildEllipse(-3, 26, 8, 6),
  };
}

export function buildMasks(): Motif {
  const face = buildSymmetricPath('M0 -25Q13 -25 24 -31C28 2 18 28 0 32');
  const comedy = { x: -22, y: -9, degrees: -14, scale: 0.94 };
  const tragedy = { x: 23, y: 14, degrees: 14, scale: 0.94 };
  return {
    surroundId: 'medallion',
    body: placePath(face, comedy) + placePath(face, tragedy),
    cutouts:
      placePath(
        addMirrorImage('M4 -7Q11 -19 18 -7Q11 -10 4 -7Z') + 'M-13 6Q0 12 13 6C10 25 -10 25 -13 6Z',
        comedy,
      ) +
      placePath(
        addMirrorImage('M4 -13Q11 -8 18 -8Q8 1 4 -13Z') + 'M-11 20C-9 3 9 3 11 20Q0 14 -11 20Z',
        tragedy,
      ),
    engraving: placePath('M25 -22C26 -8 23 8 18 18', comedy),
  };
}

export function buildNotes(): Motif {
  return {
    surroundId: 'medallion',
    body:
      'M-19 -31L33 -43L33 22L28 22L28 -19L-14 -9L-14 32L-19 32Z' +
      placePath(buildEllipse(0, 0, 13, 9.5), { x: -26.5, y: 33, degrees: -20 }) +
      placePath(buildEllipse(0, 0, 13, 9.5), { x: 20.5, y: 23, degrees: -20 }),
    engraving: 'M-13 -20.6L27 -30',
  };
}

export function buildCamera(): Motif {
  return {
    surroundId: 'medallion',
    body:
      buildSymmetricPath('M0 -34L13 -34L19 -24L37 -24Q44 -24 44 -17L44 23Q44 30 37 30L0 30') +
      'M-37 -31L-26 -31L-26 -26L-37 -26Z',
    cutouts: buildDisc(33, -14, 3.4) + buildDisc(0, 2, 13),
    engraving: buildDisc(0, 2, 20) + addMirrorImage('M23 -5L44 -5M18 20L44 20'),
  };
}
