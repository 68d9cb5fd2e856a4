import { EMPTY_BLOCK, type Block, type LayoutContext } from '../layout/block';
import { createPanel } from '../layout/containers';
import { createField } from '../layout/field';
import { createOrnament } from '../layout/graphics';
import { createRow } from '../layout/row';
import { createStack } from '../layout/stack';
import { drawReversedEmblem } from './ornaments/emblem';
import { buildPennant, extendToPageTop } from './ornaments/panels';
import { buildDiamondRule } from './ornaments/rules';
import { START_CITATION } from './parts/citation';
import { createLogo } from './parts/crest';
import { createSeal, createSignerColumn } from './parts/footer';

function createPennant({ emblemId, isPortrait }: LayoutContext): Block {
  const content = createStack(
    [
      emblemId ? createOrnament(drawReversedEmblem(emblemId), { width: 120, height: 120 }) : EMPTY_BLOCK,
      7,
      createField('organization', { fontSize: 22, lineCount: 5 }),
      9,
      createOrnament(buildDiamondRule, { width: 90, height: 10 }),
      9,
      createStack([createField('dateLabel'), 2, createField('date'), 6, createField('serial')]),
    ],
    7,
  );
  const padding = { horizontal: isPortrait ? 13 : 20, top: 0, bottom: 44 };
  return createPanel({ buildShapes: buildPennant, padding, getExtent: extendToPageTop }, content);
}

/** A pennant with the emblem, the organization and the date hangs beside the citation. */
export function composeSidePanel(context: LayoutContext): Block {
  const mainColumn = createStack(
    [
      createLogo('start'),
      8,
      createField('title', { align: 'start', fontSize: 62, lineCount: 1.9 }),
      3,
      createField('subtitle', { align: 'start' }),
      26,
      ...START_CITATION,
      28,
      createRow([[52, createSignerColumn(context, 'start')], 16, [32, createSeal('end')]]),
    ],
    36,
  );
  return createRow([[context.isPortrait ? 32 : 28, createPennant(context)], 6, [66, mainColumn]], 'stretch');
}
