import type { Block, LayoutContext } from '../layout/block';
import { createField } from '../layout/field';
import { createOrnament } from '../layout/graphics';
import { createStack } from '../layout/stack';
import { buildFlourish, FLOURISH_SIZE } from './ornaments/rules';
import { CENTERED_CITATION } from './parts/citation';
import { createEmblem, createLogo } from './parts/crest';
import { createDateFooter } from './parts/footer';
import { createMasthead } from './parts/letterhead';

/** The institution heads the page, as on an academic diploma, and the emblem closes it. */
export function composeDiploma(context: LayoutContext): Block {
  return createStack([
    createLogo('center'),
    6,
    createMasthead({ fontSize: 21 }),
    4,
    createOrnament(buildFlourish, FLOURISH_SIZE),
    9,
    createField('title', { fontSize: 50, lineCount: context.isPortrait ? 1.7 : 1.3 }),
    2,
    createField('subtitle', { fontSize: 15 }),
    15,
    ...CENTERED_CITATION,
    14,
    createDateFooter(context, createEmblem(context, context.isPortrait ? 88 : 84)),
  ]);
}
