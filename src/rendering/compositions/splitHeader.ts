import type { Block, LayoutContext } from '../layout/block';
import { createPanel } from '../layout/containers';
import { createField } from '../layout/field';
import { createOrnament } from '../layout/graphics';
import { createRow } from '../layout/row';
import { createStack } from '../layout/stack';
import { drawReversedEmblem } from './ornaments/emblem';
import { buildHeaderBand } from './ornaments/panels';
import { CENTERED_CITATION } from './parts/citation';
import { createCrest } from './parts/crest';
import { createIssuerFooter } from './parts/footer';

function createHeader({ emblemId, isPortrait }: LayoutContext): Block {
  const align = emblemId ? 'start' : 'center';
  const titles = createStack([
    createField('title', { align, colorRole: 'onPrimary', fontSize: 46, lineCount: isPortrait ? 2 : 1.5 }),
    4,
    createField('subtitle', { align, colorRole: 'onPrimary', fontSize: 15 }),
  ]);
  if (!emblemId) {
    return titles;
  }
  const emblem = createOrnament(drawReversedEmblem(emblemId), { width: 88, height: 88 }, 'end');
  return createRow([[76, titles], 3, [isPortrait ? 25 : 17, emblem]]);
}

/** A solid band holds the title at its start and the emblem at its end. */
export function composeSplitHeader(context: LayoutContext): Block {
  const verticalPadding = context.isPortrait ? 32 : 18;
  const padding = { horizontal: 30, top: verticalPadding, bottom: verticalPadding + 4 };
  return createStack(
    [
      createPanel(buildHeaderBand, padding, createHeader(context)),
      10,
      createCrest(context),
      18,
      ...CENTERED_CITATION,
      22,
      createIssuerFooter(context),
    ],
    4,
  );
}
