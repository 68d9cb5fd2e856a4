// The paths are centred on the disc, whose radius is 50.
import { EMBLEM_IDS, type EmblemId } from '../../../domain/designOptions';
import { createBoundedCache } from '../../boundedCache';
import type { Motif } from '../../emblems/motif';
import { MOTIF_BUILDERS } from '../../emblems/motifs';
import { SURROUNDS } from '../../emblems/surrounds';
import { createMatrix, mirrorHorizontally } from '../../geometry';
import type { ShapeBuilder } from '../../layout/block';
import type { Shape } from '../../shapes';

export const MEDALLION_SIZE = { width: 100, height: 128 };

const TAILS_PATH = mirrorHorizontally('M-30 28L-4 40L-19 78L-28 64L-45 67Z', 0);
const TAIL_STRIPES_PATH = mirrorHorizontally('M-26 31L-39 62.5M-8 39L-20 70', 0);

const motifCache = createBoundedCache<Motif>(EMBLEM_IDS.length);

/** A foil rosette with ribbon tails. Without an emblem it carries a wreath. */
export function drawMedallion(emblemId: EmblemId | null): ShapeBuilder {
  const motifId = emblemId ?? 'wreath';
  const motif = motifCache.getOrCreate(motifId, MOTIF_BUILDERS[motifId]);
  return (box, { primary, paper, metal, metalGradient, isDark }) => {
    const children: Shape[] = [
      { kind: 'path', pathData: TAILS_PATH, fill: isDark ? metalGradient : primary },
      { kind: 'path', pathData: TAIL_STRIPES_PATH, stroke: isDark ? primary : metal, strokeWidth: 1 },
      ...SURROUNDS.medallion(motif, { metal: metalGradient, primary, paper }),
    ];
    const radius = box.width / 2;
    const scale = box.width / MEDALLION_SIZE.width;
    return [
      { kind: 'group', transform: createMatrix({ x: box.x + radius, y: box.y + radius, scale }), children },
    ];
  };
}
