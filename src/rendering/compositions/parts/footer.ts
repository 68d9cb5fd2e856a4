import { EMPTY_BLOCK, type Block, type LayoutContext, type LogicalAlignment } from '../../layout/block';
import { limitWidth } from '../../layout/containers';
import { createField } from '../../layout/field';
import { FIELD_DEFAULTS } from '../../layout/fieldDefaults';
import { createOrnament, createSlot, type EmptySlotPosition } from '../../layout/graphics';
import { createRow, type RowItem } from '../../layout/row';
import { createAnchoredPair, createStack } from '../../layout/stack';
import { buildRule } from '../ornaments/rules';

const SEAL_SIZE = { width: 78, height: 78 };
const SIGNATURE_SIZE = { width: 140, height: 40 };
const MAX_LANDSCAPE_WIDTH = 520;
const MAX_PORTRAIT_WIDTH = 405;
const RULE = createOrnament(buildRule, { width: Infinity, height: 9 });

export function isSigned({ design, texts }: LayoutContext): boolean {
  return design.slots.signature.asset !== null || texts.signerName !== '' || texts.signerTitle !== '';
}

export function createSeal(align: LogicalAlignment, emptyPosition: EmptySlotPosition = 'middle'): Block {
  return createSlot('seal', SEAL_SIZE, align, emptyPosition);
}

function createSignature(align: LogicalAlignment, emptyPosition: EmptySlotPosition = 'above'): Block {
  return createSlot('signature', SIGNATURE_SIZE, align, emptyPosition);
}

/** Blocks above and below a rule. The rules of the columns in one row line up. */
function createRuledColumn(upperBlocks: Block[], lowerBlocks: Block[]): Block {
  return createAnchoredPair(createStack(upperBlocks), createStack([RULE, ...lowerBlocks]));
}

function createDateColumn(
  { texts }: LayoutContext,
  align: LogicalAlignment,
  lastLine: Block = EMPTY_BLOCK,
): Block {
  return texts.date === '' && texts.dateLabel === ''
    ? lastLine
    : createRuledColumn([createField('date', { align })], [createField('dateLabel', { align }), lastLine]);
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
    : createSignature(align, 'below');
}

/** The organization under its signer. On an unsigned certificate it stands on the rule, over the serial. */
function createIssuerColumn(context: LayoutContext): Block {
  if (isSigned(context)) {
    return createSignerColumn(context, 'center', createField('organization', { fontSize: 15 }));
  }
  const upperBlocks = [createSignature('center'), createField('organization')];
  return context.texts.organization === ''
    ? createStack([...upperBlocks, createField('serial')])
    : createRuledColumn(upperBlocks, [createField('serial')]);
}

/** The signer. On an unsigned certificate the serial stands on the rule, to balance the date. */
function createSerialColumn(context: LayoutContext): Block {
  if (isSigned(context) || context.texts.serial === '') {
    return createSignerColumn(context, 'center');
  }
  return createRuledColumn([createSignature('center'), createField('serial', FIELD_DEFAULTS.date)], []);
}

function createCenterColumn({ design }: LayoutContext, centerpiece: Block): RowItem {
  if (centerpiece === EMPTY_BLOCK) {
    return [design.slots.seal.asset ? 24 : 17, createSeal('center')];
  }
  return design.slots.seal.asset
    ? [
        42,
        createRow([
          [6, centerpiece],
          [5, createSeal('center')],
        ]),
      ]
    : [26, createStack([createSeal('center', 'below'), centerpiece])];
}

/** The date and `endColumn` on either side of the seal and `centerpiece`. Unless signed, `endColumn` holds the serial. */
function createSymmetricRow(context: LayoutContext, centerpiece: Block, endColumn: Block): Block {
  const dateColumn = createDateColumn(
    context,
    'center',
    isSigned(context) ? createField('serial') : EMPTY_BLOCK,
  );
  const row = createRow([[33, dateColumn], 2, createCenterColumn(context, centerpiece), 2, [33, endColumn]]);
  return limitWidth(row, context.isPortrait ? MAX_PORTRAIT_WIDTH : MAX_LANDSCAPE_WIDTH);
}

/** A centred footer that names the organization. */
export function createIssuerFooter(context: LayoutContext, centerpiece: Block = EMPTY_BLOCK): Block {
  return createSymmetricRow(context, centerpiece, createIssuerColumn(context));
}

/** A centred footer for a composition that names the organization elsewhere. */
export function createDateFooter(context: LayoutContext, centerpiece: Block = EMPTY_BLOCK): Block {
  return createSymmetricRow(context, centerpiece, createSerialColumn(context));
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
