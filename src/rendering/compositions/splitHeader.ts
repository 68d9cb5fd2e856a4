import { FRAME_ID } from '../../domain/designOptions';
import { getPageSize, type Box } from '../../domain/geometry';
import { EMPTY_BLOCK, type Block, type LayoutContext } from '../layout/block';
import { createOverlay, createPanel, type Panel } from '../layout/containers';
import { createField } from '../layout/field';
import { createOrnament } from '../layout/graphics';
import { createStack } from '../layout/stack';
import { buildCanopy, buildCanopyEdge } from './ornaments/canopy';
import { drawMedallion, MEDALLION_SIZE } from './ornaments/medallion';
import { extendToPageTop } from './ornaments/panels';
import { CENTERED_CITATION } from './parts/citation';
import { createLogo } from './parts/crest';
import { createIssuerFooter } from './parts/footer';

const SMALL_MEDALLION_SIZE = { width: MEDALLION_SIZE.width * 0.85, height: MEDALLION_SIZE.height * 0.85 };
const EDGE_SIZE = { width: Infinity, height: 46 };

function createHeader({ design, texts, emblemId, isPortrait }: LayoutContext): Block {
  const medallion = emblemId
    ? createOrnament(drawMedallion(emblemId), isPortrait ? MEDALLION_SIZE : SMALL_MEDALLION_SIZE)
    : EMPTY_BLOCK;
  const logo = createLogo(emblemId ? 'start' : 'center', 'below');
  if (texts.title === '' && texts.subtitle === '') {
    return createOverlay([medallion, logo]);
  }
  const { width } = getPageSize(design.paper, design.orientation);
  // A canopy as wide as the page would cut through the medal of the ribbon frame.
  const widenBox = (box: Box): Box => (design.frameId === FRAME_ID.ribbon ? box : { ...box, x: 0, width });
  const canopy: Panel = {
    buildShapes: buildCanopy,
    padding: { horizontal: 16, top: 0, bottom: isPortrait ? 34 : 20 },
    getExtent: (box) => extendToPageTop(widenBox(box)),
  };
  const titles = createStack([
    createField('title', { fontSize: 60, lineCount: isPortrait ? 1.6 : 1.3 }),
    2,
    createField('subtitle'),
  ]);
  const edge = createOrnament((box, palette) => buildCanopyEdge(widenBox(box), palette), EDGE_SIZE);
  return createStack([createPanel(canopy, titles), createOverlay([createStack([edge, 8, logo]), medallion])]);
}

/** A solid canopy splits the page: the title is above its edge, a medallion on it and the citation below. */
export function composeSplitHeader(context: LayoutContext): Block {
  return createStack([createHeader(context), 12, ...CENTERED_CITATION, 24, createIssuerFooter(context)], 2);
}
