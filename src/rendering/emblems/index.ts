import type { EmblemId } from '../../domain/designOptions';
import type { Box } from '../../domain/geometry';
import { createBoundedCache } from '../boundedCache';
import { createMatrix, getBoxCenter } from '../geometry';
import type { Shape } from '../shapes';
import { MOTIF_BUILDERS } from './motifs';
import { SURROUNDS, type EmblemColors } from './surrounds';

const EMBLEM_SIZE = 100;

const MAX_CACHE_ENTRY_COUNT = 200;
const shapeCache = createBoundedCache<Shape[]>(MAX_CACHE_ENTRY_COUNT);

/** Returns the emblem, scaled to the largest square in the centre of `box`. */
export function getEmblemShapes(emblemId: EmblemId, box: Box, colors: EmblemColors): Shape[] {
  const children = shapeCache.getOrCreate(`${emblemId}:${JSON.stringify(colors)}`, () => {
    const motif = MOTIF_BUILDERS[emblemId]();
    return SURROUNDS[motif.surroundId](motif, colors);
  });
  const scale = Math.min(box.width, box.height) / EMBLEM_SIZE;
  return [{ kind: 'group', transform: createMatrix({ ...getBoxCenter(box), scale }), children }];
}
