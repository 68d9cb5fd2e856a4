import type { Block, LayoutContext } from '../layout/block';
import { createField } from '../layout/field';
import { createRow } from '../layout/row';
import { createStack } from '../layout/stack';
import { START_CITATION } from './parts/citation';
import { createEmblem } from './parts/crest';
import { createStartFooter } from './parts/footer';
import { createLetterhead } from './parts/letterhead';

function createHeading(context: LayoutContext): Block {
  const titles = createStack([
    createField('title', { align: 'start', lineCount: 2 }),
    4,
    createField('subtitle', { align: 'start' }),
  ]);
  return context.isPortrait || !context.emblemId
    ? createStack([createEmblem(context, 92, 'start'), 14, titles])
    : createRow([[76, titles], 3, [21, createEmblem(context, 120, 'end')]]);
}

/** An editorial page: every line starts at one margin, and the emblem balances the title. */
export function composeStartAligned(context: LayoutContext): Block {
  return createStack(
    [
      createLetterhead(context, createField('serial', { align: 'end' })),
      16,
      createHeading(context),
      16,
      ...START_CITATION,
      22,
      createStartFooter(context),
    ],
    6,
  );
}
