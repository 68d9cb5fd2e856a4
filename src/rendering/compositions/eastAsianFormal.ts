import type { Block, LayoutContext } from '../layout/block';
import { limitWidth } from '../layout/containers';
import { createField } from '../layout/field';
import { createSlot } from '../layout/graphics';
import { createRow } from '../layout/row';
import { createStack } from '../layout/stack';
import { createEmblem, createLogo } from './parts/crest';

function createIssuer(): Block {
  const issuerLines = createStack([
    createField('organization', { fontSize: 28, lineCount: 1.6 }),
    4,
    createField('signerTitle', { typeRole: 'body', fontSize: 15 }),
    createField('signerName', { fontSize: 21, lineCount: 1.4 }),
    2,
    createSlot('signature', { width: 130, height: 34 }, 'center', 0),
  ]);
  const seal = createSlot('seal', { width: 68, height: 68 }, 'start');
  return limitWidth(createRow([17, [66, issuerLines], [17, seal]]), 410);
}

/** The award of Korea, Japan and China: serial, title, prize and recipient, citation, date, sealed issuer. */
export function composeEastAsianFormal(context: LayoutContext): Block {
  const { isPortrait } = context;
  const header = createRow(
    [
      [1, createField('serial', { align: 'start', typeRole: 'body', fontSize: 14 })],
      [1, createEmblem(context, isPortrait ? 76 : 56)],
      [1, createLogo('end')],
    ],
    'top',
  );
  const prize = createField('subtitle', { align: 'start', typeRole: 'strong', fontSize: 20 });
  const recipient = createStack([
    createField('leadIn', { align: 'end', fontSize: 16 }),
    createField('group', { align: 'end', typeRole: 'body', colorRole: 'bodyText', fontSize: 17 }),
    createField('name', { align: 'end', fontSize: 34, lineCount: 1.8 }),
  ]);
  return createStack(
    [
      header,
      6,
      createField('title', { fontSize: 58, lineCount: isPortrait ? 1.8 : 1.2 }),
      16,
      limitWidth(createRow([[39, prize], 3, [58, recipient]]), 540),
      16,
      limitWidth(
        createField('body', {
          fontSize: 23,
          lineHeight: isPortrait ? 1.7 : 1.45,
          lineCount: isPortrait ? 5 : 3,
        }),
        540,
      ),
      18,
      createField('dateLabel'),
      createField('date', { fontSize: 19 }),
      10,
      createIssuer(),
    ],
    5,
  );
}
