import { EMPTY_BLOCK, type Block, type LayoutContext } from '../layout/block';
import { createPanel } from '../layout/containers';
import { createField } from '../layout/field';
import { createOrnament } from '../layout/graphics';
import { createRow } from '../layout/row';
import { createStack } from '../layout/stack';
import { drawReversedEmblem } from './ornaments/emblem';
import { buildPennant } from './ornaments/panels';
import { buildDiamondRule } from './ornaments/rules';
import { START_CITATION } from './parts/citation';
import { createLogo } from './parts/crest';
import { createSeal, createSignerColumn } from './parts/footer';

function createPennant({ emblemId }: LayoutContext): Block {
  const colorRole = 'onPrimary';
  const content = createStack([
    emblemId ? createOrnament(drawReversedEmblem(emblemId), { width: 104, height: 104 }) : EMPTY_BLOCK,
    6,
    createField('organization', { colorRole, fontSize: 20, lineCount: 5 }),
    10,
    createOrnament(buildDiamondRule, { width: 80, height: 10 }),
    10,
    createStack([
      createField('dateLabel', { colorRole }),
      2,
      createField('date', { colorRole, fontSize: 16 }),
      8,
      createField('serial', { colorRole }),
    ]),
  ]);
  return createPanel(buildPennant, { horizontal: 17, top: 20, bottom: 44 }, content);
}

/** A pennant with the emblem, the organization and the date hangs beside the citation. */
export function composeSidePanel(context: LayoutContext): Block {
  const mainColumn = createStack(
    [
      createLogo(context.design.slots.logo.asset ? 'start' : 'end'),
      8,
      createStack([
        createField('title', { align: 'start', fontSize: 52, lineCount: 2 }),
        5,
        createField('subtitle', { align: 'start' }),
      ]),
      20,
      createStack(START_CITATION.map((item) => (typeof item === 'number' ? item * 1.6 : item))),
      16,
      createRow([[58, createSignerColumn(context, 'start')], 10, [32, createSeal('end')]]),
    ],
    20,
  );
  return createRow([[context.isPortrait ? 31 : 28, createPennant(context)], 6, [66, mainColumn]], 'stretch');
}
