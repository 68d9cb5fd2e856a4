import type { LanguageTag } from '../../domain/languages';
import type { Block, LayoutContext } from '../layout/block';
import { limitWidth } from '../layout/containers';
import { createField } from '../layout/field';
import { createOrnament, createSlot } from '../layout/graphics';
import { createRow } from '../layout/row';
import { createStack, type StackItem } from '../layout/stack';
import { buildRule } from './ornaments/rules';
import { createEmblem, createLogo } from './parts/crest';

const CJK_LANGUAGES: LanguageTag[] = ['ko', 'ja', 'zh-Hans', 'zh-Hant'];
const MAX_TEXT_WIDTH = 540;

/** The prize at the start of a line and the recipient at its end. Other languages read that as a signature. */
function createRecipientItems({ design }: LayoutContext): StackItem[] {
  if (!CJK_LANGUAGES.includes(design.language)) {
    const rule = createOrnament(buildRule, { width: 300, height: 8 });
    return [
      2,
      createField('subtitle'),
      16,
      createField('leadIn'),
      createField('name', { fontSize: 48 }),
      rule,
      createField('group'),
    ];
  }
  const prize = createField('subtitle', { align: 'start', typeRole: 'strong', fontSize: 20 });
  const recipient = createStack([
    createField('leadIn', { align: 'end', fontSize: 16 }),
    createField('group', { align: 'end', typeRole: 'body', colorRole: 'bodyText', fontSize: 16 }),
    createField('name', { align: 'end', typeRole: 'strong', fontSize: 34, lineCount: 1.8 }),
  ]);
  return [18, limitWidth(createRow([3, [37, prize], 3, [54, recipient], 3]), MAX_TEXT_WIDTH), 16];
}

function createIssuer(): Block {
  const issuerLines = createStack([
    createField('organization', { fontSize: 27, lineCount: 1.5 }),
    4,
    createField('signerTitle', { typeRole: 'body', fontSize: 15 }),
    createField('signerName', { fontSize: 21, lineCount: 1.4 }),
    2,
    createSlot('signature', { width: 130, height: 34 }, 'center', 0),
  ]);
  const seal = createSlot('seal', { width: 66, height: 66 }, 'start');
  return limitWidth(createRow([19, [62, issuerLines], [19, seal]]), 380);
}

/** The award of Korea, Japan and China: serial, title, recipient, a large citation, date and sealed issuer. */
export function composeEastAsianFormal(context: LayoutContext): Block {
  const { isPortrait } = context;
  const serial = createField('serial', { align: 'start', fontSize: 13 });
  const header = createRow(
    [
      [1, serial],
      [1, createEmblem(context, isPortrait ? 76 : 68)],
      [1, createLogo('end')],
    ],
    'top',
  );
  const body = createField('body', {
    fontSize: 21,
    lineHeight: isPortrait ? 1.65 : 1.45,
    lineCount: isPortrait ? 5 : 3,
  });
  return createStack(
    [
      header,
      context.emblemId ? 6 : 16,
      createField('title', { fontSize: 56, lineCount: isPortrait ? 1.6 : 1.2 }),
      ...createRecipientItems(context),
      10,
      limitWidth(body, MAX_TEXT_WIDTH),
      18,
      createField('dateLabel'),
      createField('date', { fontSize: 18 }),
      8,
      createIssuer(),
    ],
    6,
  );
}
