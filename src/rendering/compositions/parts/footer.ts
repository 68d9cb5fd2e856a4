import { EMPTY_BLOCK, type Block, type LayoutContext, type LogicalAlignment } from '../../layout/block';
import { limitWidth } from '../../layout/containers';
import { createField } from '../../layout/field';
import { createOrnament, createSlot } from '../../layout/graphics';
import { createRow } from '../../layout/row';
import { createAnchoredPair, createStack } from '../../layout/stack';
import { buildRule } from '../ornaments/rules';

const SEAL_SIZE = { width: 78, height: 78 };
const SIGNATURE_SIZE = { width: 140, height: 40 };
const MAX_FOOTER_WIDTH = 530;
const RULE = createOrnament(buildRule, { width: Infinity, height: 9 });

export function isSigned({ design, texts }: LayoutContext): boolean {
  return design.slots.signature.asset !== null || texts.signerName !== '' || texts.signerTitle !== '';
}

export function createSeal(align: LogicalAlignment): Block {
  return createSlot('seal', SEAL_SIZE, align);
}

export function createSignature(align: LogicalAlignment): Block {
  return createSlot('signature', SIGNATURE_SIZE, align, 1);
}

/** Blocks above and below a rule. The rules of the columns in one row line up. */
function createRuledColumn(upperBlocks: Block[], lowerBlocks: Block[]): Block {
  return createAnchoredPair(createStack(upperBlocks), createStack([RULE, ...lowerBlocks]));
}

function createDateColumn({ texts }: LayoutContext, align: LogicalAlignment): Block {
  return texts.date === '' && texts.dateLabel === ''
    ? EMPTY_BLOCK
    : createRuledColumn([createField('date', { align })], [createField('dateLabel', { align })]);
}

/** The signature over the signer's name and title. An unsigned certificate gets no rule. */
export function createSignerColumn(
  context: LayoutContext,
  align: LogicalAlignment,
  lastLine: Block = EMPTY_BLOCK,
): Block {
  const signerLines = [createField('signerName', { align }), createField('signerTitle', { align }), lastLine];
  return isSigned(context)
    ? createRuledColumn([createSignature(align)], signerLines)
    : createSignature(align);
}

/** The organization under its signer. On an unsigned certificate it stands on the rule, over the serial. */
function createIssuerColumn(context: LayoutContext): Block {
  if (isSigned(context)) {
    return createSignerColumn(context, 'center', createField('organization', { fontSize: 14 }));
  }
  const upperBlocks = [createSignature('center'), createField('organization')];
  return context.texts.organization === ''
    ? createStack([...upperBlocks, createField('serial')])
    : createRuledColumn(upperBlocks, [createField('serial')]);
}

/** The date and `endColumn` on either side of the seal and `centerpiece`. */
function createSymmetricRow(context: LayoutContext, centerpiece: Block, endColumn: Block): Block {
  const hasTwoGraphics = centerpiece !== EMPTY_BLOCK && context.design.slots.seal.asset !== null;
  const graphics = hasTwoGraphics
    ? createRow([
        [6, centerpiece],
        [5, createSeal('end')],
      ])
    : createStack([
        createSlot('seal', SEAL_SIZE, 'center', centerpiece === EMPTY_BLOCK ? 0.5 : 0),
        centerpiece,
      ]);
  const row = createRow([
    [33, createDateColumn(context, 'center')],
    2,
    [hasTwoGraphics ? 40 : 26, graphics],
    2,
    [33, endColumn],
  ]);
  return limitWidth(row, MAX_FOOTER_WIDTH);
}

/** A centred footer that names the organization. */
export function createIssuerFooter(context: LayoutContext, centerpiece: Block = EMPTY_BLOCK): Block {
  const row = createSymmetricRow(context, centerpiece, createIssuerColumn(context));
  return isSigned(context) ? createStack([row, 4, limitWidth(createField('serial'), 260)]) : row;
}

/** A centred footer for a composition that names the organization elsewhere. */
export function createDateFooter(context: LayoutContext, centerpiece: Block = EMPTY_BLOCK): Block {
  if (isSigned(context)) {
    const row = createSymmetricRow(context, centerpiece, createSignerColumn(context, 'center'));
    return createStack([row, 4, limitWidth(createField('serial'), 260)]);
  }
  if (centerpiece === EMPTY_BLOCK && !context.design.slots.seal.asset) {
    const dateline = createStack([
      createField('dateLabel'),
      createField('date'),
      RULE,
      createField('serial'),
    ]);
    return createRow([
      [3, createSeal('center')],
      [4, limitWidth(dateline, 170)],
      [3, createSignature('center')],
    ]);
  }
  const serial = createField('serial', { typeRole: 'body', fontSize: 17, lineHeight: 1.2 });
  const serialColumn =
    context.texts.serial === ''
      ? createSignature('center')
      : createRuledColumn([createSignature('center'), serial], []);
  return createSymmetricRow(context, centerpiece, serialColumn);
}

/** The date and the signer from the start of a row, and the seal at its end. */
export function createStartFooter(context: LayoutContext): Block {
  return createRow([
    [31, createDateColumn(context, 'start')],
    6,
    [38, createSignerColumn(context, 'start')],
    4,
    [21, createSeal('end')],
  ]);
}
