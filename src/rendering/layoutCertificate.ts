import type { AssetKind } from '../domain/assets';
import type { CertificateDesign, FieldValues } from '../domain/design';
import { FIELD_IDS, type FieldId } from '../domain/designOptions';
import { getPageSize, toAbsoluteBox, type Box, type Size } from '../domain/geometry';
import { layoutArtwork } from './artwork/layoutArtwork';
import { COMPOSITIONS } from './compositions';
import { getFieldTexts } from './fieldTexts';
import { getBackdrop } from './layout/backdrop';
import type { LayoutContext, LayoutElement } from './layout/block';
import { composePage } from './layout/composePage';
import { moveField } from './layout/moveField';
import { paintField } from './layout/paintField';
import type { Palette } from './palette';
import type { CertificateScene, SceneLayer } from './scene';

/** The seal is last because it is stamped over the signature and the signer's name. */
const SLOT_DRAWING_ORDER: AssetKind[] = ['logo', 'signature', 'seal'];

function getVisibleTexts(design: CertificateDesign, values: FieldValues): Record<FieldId, string> {
  const texts = getFieldTexts(design, values);
  for (const fieldId of FIELD_IDS) {
    texts[fieldId] = design.fieldOverrides[fieldId]?.isHidden ? '' : texts[fieldId].trim();
  }
  return texts;
}

function getSlotBoxes(
  elements: LayoutElement[],
  design: CertificateDesign,
  page: Size,
): Record<AssetKind, Box> {
  const getSlotBox = (assetKind: AssetKind): Box => {
    const slot = elements.find((element) => element.kind === 'slot' && element.assetKind === assetKind);
    if (!slot) {
      throw new Error(`compositionId ${design.compositionId} has no slot for assetKind ${assetKind}`);
    }
    const movedBox = design.slots[assetKind].box;
    return movedBox ? toAbsoluteBox(movedBox, page) : slot.box;
  };
  return { seal: getSlotBox('seal'), logo: getSlotBox('logo'), signature: getSlotBox('signature') };
}

function buildOrnamentLayer(elements: LayoutElement[], palette: Palette): SceneLayer {
  const ornaments = elements.filter((element) => element.kind === 'ornament');
  return { kind: 'shapes', shapes: ornaments.flatMap(({ box, buildShapes }) => buildShapes(box, palette)) };
}

/** Returns the final geometry of one certificate. Equal arguments give an equal scene. */
export function layoutCertificate(design: CertificateDesign, fieldValues: FieldValues): CertificateScene {
  const page = getPageSize(design.paper, design.orientation);
  const { layers: backdropLayers, safeArea, palette } = getBackdrop(design);
  const hasOrnaments = design.background.kind === 'builtin';
  const context: LayoutContext = {
    design,
    texts: getVisibleTexts(design, fieldValues),
    palette,
    emblemId: hasOrnaments ? design.emblemId : null,
    isPortrait: design.orientation === 'portrait',
  };

  const elements = composePage(COMPOSITIONS[design.compositionId](context), safeArea, context);
  const fields = elements
    .filter((element) => element.kind === 'field')
    .map((field) => moveField(field, design.fieldOverrides[field.fieldId], page))
    .map((field) => paintField(field, elements, context));
  const slotBoxes = getSlotBoxes(elements, design, page);
  const assetLayers = SLOT_DRAWING_ORDER.flatMap((assetKind) => {
    const { asset } = design.slots[assetKind];
    return asset ? layoutArtwork(asset.artwork, slotBoxes[assetKind], palette.paper) : [];
  });

  return {
    ...page,
    language: design.language,
    paperColor: palette.paper,
    safeArea,
    backdropLayers,
    contentLayers: [
      ...(hasOrnaments ? [buildOrnamentLayer(elements, palette)] : []),
      ...fields.map((field) => field.layer),
      ...assetLayers,
    ],
    fields: Object.fromEntries(fields.map((field) => [field.fieldId, field.placement])),
    slotBoxes,
    overflowFieldIds: fields.filter((field) => field.isOverflowing).map((field) => field.fieldId),
  };
}
