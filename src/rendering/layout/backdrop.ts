import type { BuiltInBackground, CertificateDesign, ImageBackground, Mask } from '../../domain/design';
import {
  containInBox,
  getPageSize,
  toAbsoluteBox,
  type Box,
  type RelativeBox,
  type Size,
} from '../../domain/geometry';
import { createBoundedCache } from '../boundedCache';
import { FRAMES, getFrameShapes } from '../frames';
import { buildRectanglePath, insetPage } from '../geometry';
import type { Palette } from '../palette';
import { PALETTES } from '../palettes';
import { getPatternShapes } from '../patterns';
import type { SceneLayer } from '../scene';
import type { Shape } from '../shapes';

export interface Backdrop {
  layers: SceneLayer[];
  safeArea: Box;
  palette: Palette;
}

const MAX_CACHE_ENTRY_COUNT = 200;
const FORM_SAFE_AREA: RelativeBox = { x: 0.14, y: 0.14, width: 0.72, height: 0.72 };
const FORM_PAPER_COLOR = '#FFFFFF';
const FORM_TEXT_COLOR = '#1C1C22';
const FORM_PALETTE: Palette = {
  ...PALETTES.slate,
  paper: FORM_PAPER_COLOR,
  // No panel is drawn on a form, so text that a composition sets on one lies on the paper.
  primary: FORM_PAPER_COLOR,
  titleText: FORM_TEXT_COLOR,
  nameText: FORM_TEXT_COLOR,
  bodyText: FORM_TEXT_COLOR,
  accentText: FORM_TEXT_COLOR,
  onPrimary: FORM_TEXT_COLOR,
};

const backdropCache = createBoundedCache<Backdrop>(MAX_CACHE_ENTRY_COUNT);

function buildMaskShape(mask: Mask, imageBox: Box): Shape {
  const box = toAbsoluteBox(mask.box, imageBox);
  const pathData = buildRectanglePath({ ...box, x: imageBox.x + box.x, y: imageBox.y + box.y });
  return { kind: 'path', pathData, fill: mask.color };
}

function buildFormBackdrop({ image, masks }: ImageBackground, page: Size): Backdrop {
  const box = containInBox(image, insetPage(page, 0));
  return {
    layers: [
      { kind: 'image', image, box },
      { kind: 'shapes', shapes: masks.map((mask) => buildMaskShape(mask, box)) },
    ],
    safeArea: toAbsoluteBox(FORM_SAFE_AREA, page),
    palette: FORM_PALETTE,
  };
}

function buildFrameBackdrop(
  { frameId, paletteId }: CertificateDesign,
  { patternId }: BuiltInBackground,
  page: Size,
): Backdrop {
  const safeArea = FRAMES[frameId].getSafeArea(page);
  return {
    layers: [
      { kind: 'shapes', shapes: getPatternShapes(patternId, page, safeArea, paletteId) },
      { kind: 'shapes', shapes: getFrameShapes(frameId, page, paletteId) },
    ],
    safeArea,
    palette: PALETTES[paletteId],
  };
}

/** Designs that differ only in their content get the same object, so that a memoized view skips the backdrop. */
export function getBackdrop(design: CertificateDesign): Backdrop {
  const { paper, orientation, frameId, paletteId, background } = design;
  return backdropCache.getOrCreate(
    JSON.stringify([paper, orientation, frameId, paletteId, background]),
    () => {
      const page = getPageSize(paper, orientation);
      return background.kind === 'image'
        ? buildFormBackdrop(background, page)
        : buildFrameBackdrop(design, background, page);
    },
  );
}
