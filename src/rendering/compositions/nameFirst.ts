import type { Block, LayoutContext } from '../layout/block';
import { limitWidth } from '../layout/containers';
import { createField } from '../layout/field';
import { createOrnament } from '../layout/graphics';
import { createStack } from '../layout/stack';
import { buildBar, buildFlourish, FLOURISH_SIZE } from './ornaments/rules';
import { createCrest, createEmblem } from './parts/crest';
import { createIssuerFooter } from './parts/footer';

/** Laurel sprigs suit serif type only. */
function createDivider({ design }: LayoutContext): Block {
  return design.typePairingId === 'modern' || design.typePairingId === 'playful'
    ? createOrnament(buildBar, { width: 90, height: 4 })
    : createOrnament(buildFlourish, FLOURISH_SIZE);
}

/** The recipient is the headline, and the award follows. */
export function composeNameFirst(context: LayoutContext): Block {
  return createStack([
    createCrest(context, createEmblem(context, context.isPortrait ? 112 : 92)),
    10,
    createField('leadIn'),
    2,
    createField('name', { fontSize: 76, lineCount: context.isPortrait ? 1.4 : 1.2 }),
    createField('group'),
    6,
    createDivider(context),
    13,
    createField('title', { fontSize: 35, lineCount: 1.6 }),
    2,
    createField('subtitle', { fontSize: 15 }),
    12,
    limitWidth(createField('body'), 480),
    24,
    createIssuerFooter(context),
  ]);
}
