import { EMPTY_BLOCK, type Block, type LayoutContext, type LogicalAlignment } from '../../layout/block';
import { createOverlay, limitWidth } from '../../layout/containers';
import { createOrnament, createSlot, type EmptySlotPosition } from '../../layout/graphics';
import { createRow } from '../../layout/row';
import { drawEmblem } from '../ornaments/emblem';
import { buildBar } from '../ornaments/rules';

const LOGO_SIZE = { width: 120, height: 52 };

export function createLogo(align: LogicalAlignment, emptyPosition: EmptySlotPosition = 'above'): Block {
  return createSlot('logo', LOGO_SIZE, align, emptyPosition);
}

export function createEmblem(
  { emblemId }: LayoutContext,
  size: number,
  align: LogicalAlignment = 'center',
): Block {
  return emblemId ? createOrnament(drawEmblem(emblemId), { width: size, height: size }, align) : EMPTY_BLOCK;
}

/** The top of a centred composition: `emblem` alone, the logo alone, or the logo beside a smaller emblem. */
export function createCrest(context: LayoutContext, emblem: Block): Block {
  if (!context.emblemId) {
    return createLogo('center');
  }
  if (!context.design.slots.logo.asset) {
    return createOverlay([limitWidth(createLogo('start', 'below'), 380), emblem]);
  }
  const separator = createOrnament(buildBar, { width: 1, height: 40 });
  const row = createRow([
    [4, createLogo('end')],
    [1, separator],
    [4, createEmblem(context, LOGO_SIZE.height, 'start')],
  ]);
  return limitWidth(row, 280);
}
