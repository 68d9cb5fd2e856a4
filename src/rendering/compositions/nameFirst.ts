import type { Block, LayoutContext } from '../layout/block';
import { limitWidth } from '../layout/containers';
import { createField } from '../layout/field';
import { createOrnament } from '../layout/graphics';
import { createStack } from '../layout/stack';
import { buildFlourish, FLOURISH_SIZE } from './ornaments/rules';
import { createCrest, createEmblem } from './parts/crest';
import { createDateFooter } from './parts/footer';
import { createMasthead } from './parts/letterhead';

/** The recipient is the headline, and the award follows. */
export function composeNameFirst(context: LayoutContext): Block {
  return createStack([
    createCrest(context, createEmblem(context, context.isPortrait ? 104 : 72)),
    6,
    createMasthead({ fontSize: 15 }),
    16,
    createField('leadIn'),
    2,
    createField('name', { fontSize: 70, lineCount: context.isPortrait ? 1.6 : 1.2 }),
    createField('group'),
    3,
    createOrnament(buildFlourish, FLOURISH_SIZE),
    10,
    createField('title', { fontSize: 32, lineCount: 2 }),
    2,
    createField('subtitle', { fontSize: 14 }),
    10,
    limitWidth(createField('body'), 480),
    18,
    createDateFooter(context),
  ]);
}
