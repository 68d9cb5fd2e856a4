import type { Box } from '../../domain/geometry';
import { isRtlLanguage } from '../../domain/languages';
import type { Block, LayoutContext, LayoutElement, MeasuredBlock } from './block';

/** Sizes are tuned for the height of a landscape page. A portrait page has space for more. */
const PORTRAIT_SCALE = 1.12;
/** Leaves some height for the gaps and margins to share. */
const MAX_HEIGHT_FRACTION = 0.98;
const SCALE_STEP = 0.04;
/** Wrapped text loses height faster than its scale, so one pass never reduces the scale by more than this. */
const MAX_SCALE_REDUCTION = 0.16;
const MIN_SCALE = 0.1;

/** Scales the whole composition down until it fits the height of `area`. */
function measureToFit(block: Block, area: Box, context: LayoutContext): MeasuredBlock {
  const maxHeight = area.height * MAX_HEIGHT_FRACTION;
  let scale = context.isPortrait ? PORTRAIT_SCALE : 1;
  let measured = block(area.width, scale, context);
  while (measured.height > maxHeight && scale > MIN_SCALE) {
    const reduction = Math.ceil((scale * (1 - maxHeight / measured.height)) / SCALE_STEP) * SCALE_STEP;
    scale = Math.max(MIN_SCALE, scale - Math.min(reduction, MAX_SCALE_REDUCTION));
    measured = block(area.width, scale, context);
  }
  return measured;
}

function mirrorElement(element: LayoutElement, area: Box): LayoutElement {
  const x = 2 * area.x + area.width - element.box.x - element.box.width;
  return { ...element, box: { ...element.box, x } };
}

/** Returns the elements of a composition, in drawing order, filling `area`. */
export function composePage(block: Block, area: Box, context: LayoutContext): LayoutElement[] {
  const elements = measureToFit(block, area, context).placeElements(area);
  return isRtlLanguage(context.design.language)
    ? elements.map((element) => mirrorElement(element, area))
    : elements;
}
