import { getContrastRatio } from '../../domain/colors';
import {
  buildCirclePath,
  buildRayPath,
  buildScallopedCirclePath,
  buildStarPath,
  buildWreathPath,
  createMatrix,
  ORIGIN,
  repeatPath,
} from '../geometry';
import type { Paint, Shape } from '../shapes';
import { paintMotif, type Motif, type MotifPaints, type SurroundId } from './motif';

export interface EmblemColors {
  metal: Paint;
  primary: string;
  /** The colour behind the emblem. */
  paper: string;
}

/** Below this contrast with the paper, `primary` is replaced by `metal`. */
const MIN_ACCENT_CONTRAST = 3;
/** Metal stands out only on a colour that has at least this contrast with white. */
const MIN_DARK_DISC_CONTRAST = 7.5;

function getPaintsOnPaper({ metal, primary, paper }: EmblemColors): MotifPaints {
  const accent = getContrastRatio(primary, paper) >= MIN_ACCENT_CONTRAST ? primary : metal;
  return { figure: metal, accent, background: paper };
}

function placeMotif(motif: Motif, paints: MotifPaints, scale: number, y: number = 0): Shape {
  return { kind: 'group', transform: createMatrix({ x: 0, y, scale }), children: paintMotif(motif, paints) };
}

function buildLaurelEmblem(motif: Motif, colors: EmblemColors): Shape[] {
  const paints = getPaintsOnPaper(colors);
  return [
    { kind: 'path', pathData: buildWreathPath({ x: 0, y: -1 }, 42, 9, 110), fill: paints.accent },
    placeMotif(motif, paints, 0.56, -5),
  ];
}

function buildMedallionEmblem(motif: Motif, { metal, primary, paper }: EmblemColors): Shape[] {
  const figure = getContrastRatio(primary, '#FFFFFF') >= MIN_DARK_DISC_CONTRAST ? metal : paper;
  return [
    { kind: 'path', pathData: buildScallopedCirclePath(ORIGIN, 49, 36), fill: metal },
    { kind: 'path', pathData: buildCirclePath(ORIGIN, 43), fill: primary },
    { kind: 'path', pathData: buildCirclePath(ORIGIN, 39.5), stroke: figure, strokeWidth: 0.8 },
    placeMotif(motif, { figure, accent: figure, background: primary }, 0.59),
  ];
}

function buildRaysEmblem(motif: Motif, colors: EmblemColors): Shape[] {
  const rays = repeatPath(48, (index) => buildRayPath(ORIGIN, 41, index % 2 ? 45 : 49.5, index * 7.5));
  return [
    { kind: 'path', pathData: rays, stroke: colors.metal, strokeWidth: 0.9, isRounded: true },
    placeMotif(motif, getPaintsOnPaper(colors), 0.67),
  ];
}

function buildSparklesEmblem(motif: Motif, colors: EmblemColors): Shape[] {
  const sparkles =
    buildStarPath({ x: -33, y: -40 }, 8, 4, 0.3) +
    buildStarPath({ x: 39, y: 36 }, 8, 4, 0.3) +
    buildStarPath({ x: -44, y: 22 }, 5, 4, 0.3) +
    buildStarPath({ x: 43, y: -43 }, 5, 4, 0.3);
  return [
    { kind: 'path', pathData: sparkles, fill: colors.metal },
    placeMotif(motif, getPaintsOnPaper(colors), 0.84),
  ];
}

export const SURROUNDS: Record<SurroundId, (motif: Motif, colors: EmblemColors) => Shape[]> = {
  none: (motif, colors) => paintMotif(motif, getPaintsOnPaper(colors)),
  laurel: buildLaurelEmblem,
  medallion: buildMedallionEmblem,
  rays: buildRaysEmblem,
  sparkles: buildSparklesEmblem,
};
