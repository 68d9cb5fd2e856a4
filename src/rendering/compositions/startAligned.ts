import type { Block, LayoutContext } from '../layout/block';
import { createField } from '../layout/field';
import { createRow } from '../layout/row';
import { createStack, type StackItem } from '../layout/stack';
import { START_CITATION } from './parts/citation';
import { createEmblem } from './parts/crest';
import { createStartFooter } from './parts/footer';
import { createLetterhead } from './parts/letterhead';

const TEXT_ITEMS: StackItem[] = [
  createField('title', { align: 'start', fontSize: 58, lineCount: 1.8 }),
  4,
  createField('subtitle', { align: 'start' }),
  26,
  ...START_CITATION,
];

/** An editorial page: every line starts at one margin, and a large emblem balances the text. */
export function composeStartAligned(context: LayoutContext): Block {
  const mainItems =
    context.isPortrait || !context.emblemId
      ? [createEmblem(context, 92, 'start'), 12, ...TEXT_ITEMS]
      : [createRow([[69, createStack(TEXT_ITEMS)], 3, [28, createEmblem(context, 176, 'end')]])];
  const letterhead = createLetterhead(createField('serial', { align: 'end' }));
  return createStack([letterhead, 18, ...mainItems, 20, createStartFooter(context)], 7);
}
