import type { Block, LayoutContext } from '../layout/block';
import { limitWidth } from '../layout/containers';
import { createField } from '../layout/field';
import { createOrnament } from '../layout/graphics';
import { createRow } from '../layout/row';
import { createStack } from '../layout/stack';
import { buildBar, buildRule } from './ornaments/rules';
import { createEmblem } from './parts/crest';
import { createSeal, createSignerColumn, isSigned } from './parts/footer';
import { createLetterhead } from './parts/letterhead';

/** The emblem closes an unsigned letter, where the signature would stand. */
function createClosing(context: LayoutContext): Block {
  const signer = limitWidth(createSignerColumn(context, 'start'), 200, 'start');
  return isSigned(context)
    ? createRow([
        [48, signer],
        [28, createEmblem(context, 64, 'end')],
        [24, createSeal('end')],
      ])
    : createRow([
        [28, createEmblem(context, 84, 'start')],
        [48, signer],
        [24, createSeal('end')],
      ]);
}

/** A letter of appointment: letterhead, subject, addressee, paragraphs and signature. */
export function composeFormalLetter(context: LayoutContext): Block {
  const { isPortrait } = context;
  const reference = createStack([
    createField('serial', { align: 'end' }),
    2,
    createField('dateLabel', { align: 'end' }),
    createField('date', { align: 'end', fontSize: 14 }),
  ]);
  const letterhead = createStack([
    createLetterhead(reference),
    8,
    createOrnament(buildRule, { width: Infinity, height: 2 }),
  ]);
  const subject = createStack([
    createField('title', {
      align: 'start',
      isUppercase: false,
      fontSize: 50,
      lineCount: isPortrait ? 2 : 1.3,
    }),
    3,
    createField('subtitle', { align: 'start', fontSize: 14 }),
    14,
    createOrnament(buildBar, { width: 64, height: 3 }, 'start'),
  ]);
  return createStack(
    [
      letterhead,
      20,
      subject,
      16,
      createField('leadIn', { align: 'start' }),
      createField('name', { align: 'start', fontSize: 36, lineCount: 1.6 }),
      createField('group', { align: 'start' }),
      8,
      createField('body', {
        align: 'start',
        fontSize: 19.5,
        lineHeight: 1.45,
        lineCount: isPortrait ? 10 : 6,
      }),
      18,
      createClosing(context),
    ],
    4,
  );
}
