import type { Block, LayoutContext } from '../layout/block';
import { createField } from '../layout/field';
import { createOrnament } from '../layout/graphics';
import { createStack } from '../layout/stack';
import { drawMedallion, MEDALLION_SIZE } from './ornaments/medallion';
import { CENTERED_CITATION } from './parts/citation';
import { createLogo } from './parts/crest';
import { createIssuerFooter } from './parts/footer';

/** A foil medallion that carries the emblem hangs between the date and the issuer. */
export function composeMedallion(context: LayoutContext): Block {
  const medallion = createOrnament(drawMedallion(context.emblemId), MEDALLION_SIZE);
  return createStack([
    createLogo('center'),
    7,
    createField('title', { lineCount: context.isPortrait ? 1.7 : 1.3 }),
    2,
    createField('subtitle'),
    18,
    ...CENTERED_CITATION,
    16,
    createIssuerFooter(context, medallion),
  ]);
}
