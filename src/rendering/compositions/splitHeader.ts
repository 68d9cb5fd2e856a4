import type { Block, LayoutContext } from '../layout/block';
import { createPanel } from '../layout/containers';
import { createField } from '../layout/field';
import { createOrnament } from '../layout/graphics';
import { createRow } from '../layout/row';
import { createStack } from '../layout/stack';
import { drawReversedEmblem } from './ornaments/emblem';
import { buildPlaque } from './ornaments/panels';
import { CENTERED_CITATION } from './parts/citation';
import { createCrest } from './parts/crest';
import { createIssuerFooter } from './parts/footer';

function createHeader({ emblemId, isPortrait }: LayoutContext): Block {
  const align = emblemId ? 'start' : 'center';
  const titles = createStack([
    createField('title', { align, fontSize: 52, lineCount: isPortrait ? 1.6 : 1.3 }),
    3,
    createField('subtitle', { align, fontSize: 15 }),
  ]);
  const titlePlaque = createPanel(buildPlaque, { horizontal: 28, top: 22, bottom: 26 }, titles);
  if (!emblemId) {
    return titlePlaque;
  }
  const emblem = createStack([createOrnament(drawReversedEmblem(emblemId), { width: 100, height: 100 })]);
  const emblemPlaque = createPanel(buildPlaque, { horizontal: 14, top: 16, bottom: 16 }, emblem);
  return createRow([[78, titlePlaque], 1, [isPortrait ? 32 : 21, emblemPlaque]], 'stretch');
}

/** Two solid plaques head the page: the title on one, the emblem on the other. */
export function composeSplitHeader(context: LayoutContext): Block {
  return createStack(
    [
      createHeader(context),
      12,
      createCrest(context),
      18,
      ...CENTERED_CITATION,
      22,
      createIssuerFooter(context),
    ],
    4,
  );
}
