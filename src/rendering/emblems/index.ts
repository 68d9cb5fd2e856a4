import type { EmblemId } from '../../domain/designOptions';
import type { Box } from '../../domain/geometry';
import { createCache } from '../cache';
import { createMatrix, getBoxCenter } from '../geometry';
import type { Shape } from '../shapes';
import { MOTIF_BUILDERS } from './motifs';
import { SURROUNDS, type EmblemColors } from './surrounds';

const EMBLEM_SIZE = 100;

const getCachedShapes = createCache<Shape[]>();

/** Returns the emblem, scaled to the largest square in the centre of `box`. */
export function getEmblemShapes(emblemId: EmblemId, box: Box, colors: EmblemColors): Shape[] {
  const children = getCachedShapes(`${emblemId}:${JSON.stringify(colors)}`, () => {
    const motif = MOTIF_BUILDERS[emblemId]();
    return SURROUNDS[motif.surroundId](motif, colors);
  });
  const scale = Math.min(box.width, box.height) / EMBLEM_SIZE;
  return [{ kind: 'group', transform: createMatrix({ ...getBoxCenter(box), scale }), children }];
}
