import type { LanguageTag } from '../../domain/languages';
import type { Block, LayoutContext, MeasuredBlock } from '../layout/block';
import { limitWidth } from '../layout/containers';
import { createField } from '../layout/field';
import { createOrnament, createSlot } from '../layout/graphics';
import { createRow } from '../layout/row';
import { createStack, type StackItem } from '../layout/stack';
import { buildRule } from './ornaments/rules';
import { createEmblem, createLogo } from './parts/crest';

const CJK_LANGUAGES: LanguageTag[] = ['ko', 'ja', 'zh-Hans', 'zh-Hant'];
const MAX_TEXT_WIDTH = 540;
const SIGNATURE_SIZE = { width: 110, height: 32 };
const SEAL_SIZE = { width: 64, height: 64 };
const SEAL_GAP = 5;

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

const ISSUER_LINES = createStack([
  createField('organization', { fontSize: 27, lineCount: 1.5 }),
  4,
  createField('signerTitle', { typeRole: 'body', fontSize: 15 }),
  createField('signerName', { fontSize: 21, lineCount: 1.4 }),
  2,
  createSlot('signature', SIGNATURE_SIZE, 'center', 'below'),
]);

/** Centres the issuer in a column as wide as its text, so that the seal is stamped right after it. */
function measureSealedIssuer(width: number, scale: number, context: LayoutContext): MeasuredBlock {
  const maxTextWidth = width - 2 * (SEAL_SIZE.width * scale + SEAL_GAP);
  const issuer = ISSUER_LINES(maxTextWidth, scale, context);
  const textWidths = issuer
    .placeElements({ x: 0, y: 0, width: maxTextWidth, height: issuer.height })
    .map((element) => (element.kind === 'field' ? element.fitted.width : element.box.width));
  const columnWidth = Math.max(...textWidths) + 2 * SEAL_GAP;
  const sideWidth = (width - columnWidth) / 2;
  const seal = createSlot('seal', SEAL_SIZE, 'start', 'middle');
  return createRow([sideWidth, [columnWidth, ISSUER_LINES], [sideWidth, seal]])(width, scale, context);
}

/** The award of Korea, Japan and China: serial, title, recipient, a large citation, date and sealed issuer. */
export function composeEastAsianFormal(context: LayoutContext): Block {
  const { isPortrait } = context;
  const serial = createField('serial', { align: 'start', fontSize: 13 });
  const header = createRow(
    [
      [1, serial],
      [1, createEmblem(context, isPortrait ? 76 : 68)],
      [1, createLogo('end', 'below')],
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
      measureSealedIssuer,
    ],
    6,
  );
}
