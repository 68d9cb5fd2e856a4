import type { Block, LayoutContext } from '../layout/block';
import { createField } from '../layout/field';
import { createStack } from '../layout/stack';
import { CENTERED_CITATION } from './parts/citation';
import { createCrest, createEmblem } from './parts/crest';
import { createIssuerFooter } from './parts/footer';

/** The traditional certificate: a large title, with everything on one axis. */
export function composeCentered(context: LayoutContext): Block {
  return createStack([
    createCrest(context, createEmblem(context, context.isPortrait ? 92 : 70)),
    7,
    createField('title', { fontSize: 58, lineCount: context.isPortrait ? 1.7 : 1.3 }),
    2,
    createField('subtitle'),
    18,
    ...CENTERED_CITATION,
    26,
    createIssuerFooter(context),
  ]);
}
