import type { Paint, PathShape, PathStyle } from '../shapes';

export type SurroundId = 'none' | 'laurel' | 'medallion' | 'rays' | 'sparkles';

/** The figure of an emblem. Its layers are path data from -50 to 50 on both axes, listed in drawing order. */
export interface Motif {
  surroundId: SurroundId;
  /** Stroked in the figure paint. */
  lines?: string;
  /** Filled with the accent paint. */
  accent?: string;
  /** Filled with the figure paint. */
  body: string;
  /** Filled with the background colour. */
  cutouts?: string;
  /** Stroked in the background colour. */
  engraving?: string;
}

export interface MotifPaints {
  figure: Paint;
  accent: Paint;
  background: string;
}

export function paintMotif(motif: Motif, { figure, accent, background }: MotifPaints): PathShape[] {
  const layers: [string | undefined, PathStyle][] = [
    [motif.lines, { stroke: figure, strokeWidth: 2.8, isRounded: true }],
    [motif.accent, { fill: accent }],
    [motif.body, { fill: figure }],
    [motif.cutouts, { fill: background }],
    [motif.engraving, { stroke: background, strokeWidth: 2, isRounded: true }],
  ];
  return layers.flatMap(([pathData, style]) => (pathData ? [{ kind: 'path', pathData, ...style }] : []));
}
