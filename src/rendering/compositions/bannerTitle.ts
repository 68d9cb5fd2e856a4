import type { Block, LayoutContext } from '../layout/block';
import { createPanel, limitWidth } from '../layout/containers';
import { createField } from '../layout/field';
import { createRow } from '../layout/row';
import { createStack } from '../layout/stack';
import { BANNER_TAIL_FRACTION, buildBanner } from './ornaments/panels';
import { CENTERED_CITATION } from './parts/citation';
import { createCrest, createEmblem } from './parts/crest';
import { createIssuerFooter } from './parts/footer';

/** The title is reversed out of a ribbon with folded tails. */
export function composeBannerTitle(context: LayoutContext): Block {
  const title = createField('title', { fontSize: 44, lineCount: 1.3 });
  const titleBetweenTails = createRow([
    BANNER_TAIL_FRACTION,
    [1 - 2 * BANNER_TAIL_FRACTION, title],
    BANNER_TAIL_FRACTION,
  ]);
  const padding = { horizontal: 24, top: 10, bottom: 10 };
  return createStack([
    createCrest(context, createEmblem(context, context.isPortrait ? 108 : 78)),
    9,
    limitWidth(createPanel({ buildShapes: buildBanner, padding }, titleBetweenTails), 580),
    14,
    createField('subtitle', { fontSize: 15 }),
    16,
    ...CENTERED_CITATION,
    26,
    createIssuerFooter(context),
  ]);
}
