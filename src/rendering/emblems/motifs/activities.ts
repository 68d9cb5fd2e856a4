import {
  buildBeadRingPath,
  buildCirclePath,
  buildStarPath,
  buildSymmetricPath,
  ORIGIN,
  repeatRadially,
} from '../../geometry';
import type { Motif } from '../motif';
import { addMirrorImage, buildDisc, placePath } from './parts';

export function buildBall(): Motif {
  return {
    surroundId: 'laurel',
    lines: buildDisc(0, 0, 44) + repeatRadially('M0 -16L0 -30M14 -39L24 -33L33 -25', 5),
    body:
      buildStarPath(ORIGIN, 18, 5, 0.81) +
      repeatRadially('M0 -30L-14 -39L-12 -42.5Q0 -46 12 -42.5L14 -39Z', 5),
  };
}

export function buildStopwatch(): Motif {
  const dial = { x: 0, y: 8 };
  return {
    surroundId: 'laurel',
    lines: buildCirclePath(dial, 38) + 'M0 -31L0 -41M27 -20L32 -26',
    body: buildCirclePath(dial, 33) + 'M-10 -48L10 -48L10 -40L-10 -40Z' + 'M31 -34L40 -26L36 -21L27 -29Z',
    cutouts: buildCirclePath(dial, 4) + 'M-2 6L16 -11L2 10Z',
    engraving: placePath(repeatRadially('M0 -29L0 -25', 12), dial),
  };
}

export function buildBelt(): Motif {
  return {
    surroundId: 'medallion',
    body:
      addMirrorImage(
        'M13 -21Q32 -22 49 -28L49 -12Q34 -7 22 -6L13 -12Z' + 'M12 -8Q30 6 41 29L26 36Q18 16 3 3Z',
      ) + 'M-10 -25Q0 -29 10 -25L10 -10L0 1L-10 -10Z',
    engraving: 'M-10 -22L7 -8M23 26L36 19M20 20L33 13' + addMirrorImage('M21 -14Q34 -15 44 -19'),
  };
}

export function buildCompass(): Motif {
  return {
    surroundId: 'medallion',
    lines: buildDisc(0, 0, 36),
    body:
      buildStarPath(ORIGIN, 54, 4, 0.27) +
      placePath(buildStarPath(ORIGIN, 32, 4, 0.36), { x: 0, y: 0, degrees: 45 }),
    cutouts: repeatRadially('M0.6 -4L0.6 -42L7.4 -10.6Z', 4),
  };
}

export function buildGear(): Motif {
  return {
    surroundId: 'medallion',
    body: buildDisc(0, 0, 36) + repeatRadially('M-8 -34L-5 -47L5 -47L8 -34Z', 10),
    cutouts: buildDisc(0, 0, 10) + buildBeadRingPath(ORIGIN, 19.5, 5, 3),
    engraving: buildDisc(0, 0, 28),
  };
}

export function buildFirstAid(): Motif {
  return {
    surroundId: 'laurel',
    lines: 'M-15 -25L-15 -33Q-15 -38 -10 -38L10 -38Q15 -38 15 -33L15 -25',
    body: buildSymmetricPath('M0 -26L37 -26Q45 -26 45 -18L45 28Q45 36 37 36L0 36'),
    cutouts: buildSymmetricPath('M0 -13L6 -13L6 -1L18 -1L18 11L6 11L6 23L0 23'),
    engraving: addMirrorImage('M32 -26L32 36'),
  };
}

export function buildRocket(): Motif {
  const placement = { x: 0, y: 0, degrees: 40, scale: 1.08 };
  return {
    surroundId: 'sparkles',
    accent: placePath(
      addMirrorImage('M18 2Q32 12 30 35Q23 25 14 23Z') + buildSymmetricPath('M0 32L7 32Q10 44 0 57'),
      placement,
    ),
    body: placePath(buildSymmetricPath('M0 -56C20 -38 20 -4 11 23L8 29L0 29'), placement),
    cutouts: placePath(buildDisc(0, -16, 5.5), placement),
    engraving: placePath(buildDisc(0, -16, 9) + 'M-13 -35Q0 -31 13 -35M-11 22L11 22M0 4L0 22', placement),
  };
}

export function buildBalloons(): Motif {
  const balloon = buildSymmetricPath('M0 -22C11 -22 18 -14 18 -4C18 8 9 17 2 20L4 25L0 25');
  const highlight = 'M-12 -5Q-12 -14 -4 -16';
  const top = { x: 0, y: -33 };
  const sides = [
    { x: -30, y: -5, degrees: -22, scale: 0.92 },
    { x: 30, y: -5, degrees: 22, scale: 0.92 },
  ];
  return {
    surroundId: 'sparkles',
    lines: 'M0 -8L0 40Q-5 47 1 55' + addMirrorImage('M21 16Q14 31 0 40'),
    accent: sides.map((side) => placePath(balloon, side)).join(''),
    body: placePath(balloon, top) + addMirrorImage('M0 40L11 37L10 47Z'),
    engraving: [top, ...sides].map((placement) => placePath(highlight, placement)).join(''),
  };
}
