// The paths are centred on the disc, whose radius is 50.
import type { EmblemId } from '../../../domain/designOptions';
import {
  buildCirclePath,
  buildScallopedCirclePath,
  createMatrix,
  mirrorHorizontally,
  ORIGIN,
} from '../../geometry';
import type { ShapeBuilder } from '../../layout/block';
import type { Shape } from '../../shapes';
import { drawReversedEmblem } from './emblem';

export const MEDALLION_SIZE = { width: 100, height: 128 };

const TAILS_PATH = mirrorHorizontally('M-30 28L-4 40L-19 78L-28 64L-45 67Z', 0);
const TAIL_STRIPES_PATH = mirrorHorizontally('M-26 31L-39 62.5M-8 39L-20 70', 0);
const FOIL_PATH = buildScallopedCirclePath(ORIGIN, 49, 28);
const DISC_PATH = buildCirclePath(ORIGIN, 38.5);
const RING_PATH = buildCirclePath(ORIGIN, 41.5);
const EMBLEM_BOX = { x: -32, y: -32, width: 64, height: 64 };

/** A foil rosette with ribbon tails. Without an emblem it carries a wreath. */
export function drawMedallion(emblemId: EmblemId | null): ShapeBuilder {
  return (box, palette) => {
    const { primary, metal, metalGradient } = palette;
    const children: Shape[] = [
      { kind: 'path', pathData: TAILS_PATH, fill: primary },
      { kind: 'path', pathData: TAIL_STRIPES_PATH, stroke: metal, strokeWidth: 1 },
      { kind: 'path', pathData: FOIL_PATH, fill: metalGradient },
      { kind: 'path', pathData: RING_PATH, stroke: primary, strokeWidth: 0.7 },
      { kind: 'path', pathData: DISC_PATH, fill: primary },
      ...drawReversedEmblem(emblemId ?? 'wreath')(EMBLEM_BOX, palette),
    ];
    const radius = box.width / 2;
    const transform = createMatrix({
      x: box.x + radius,
      y: box.y + radius,
      scale: box.width / MEDALLION_SIZE.width,
    });
    return [{ kind: 'group', transform, children }];
  };
}
