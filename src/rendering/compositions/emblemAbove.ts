import { EMPTY_BLOCK, type Block, type LayoutContext } from '../layout/block';
import { createField } from '../layout/field';
import { createOrnament } from '../layout/graphics';
import { createStack } from '../layout/stack';
import { drawFlankedEmblem } from './ornaments/emblem';
import { CENTERED_CITATION } from './parts/citation';
import { createCrest } from './parts/crest';
import { createIssuerFooter } from './parts/footer';

/** A large emblem between two rules leads the page, over a quieter title. */
export function composeEmblemAbove(context: LayoutContext): Block {
  const { emblemId, isPortrait } = context;
  const size = isPortrait ? 130 : 108;
  const emblem = emblemId
    ? createOrnament(drawFlankedEmblem(emblemId), { width: 400, height: size })
    : EMPTY_BLOCK;
  return createStack(
    [
      createCrest(context, emblem),
      7,
      createField('title', { fontSize: 48, lineCount: isPortrait ? 1.6 : 1.3 }),
      2,
      createField('subtitle', { fontSize: 15 }),
      16,
      ...CENTERED_CITATION,
      24,
      createIssuerFooter(context),
    ],
    4,
  );
}
