import type { CertificateDesign, FieldValues } from '../domain/design';
import { FIELD_IDS, type FieldId } from '../domain/designOptions';
import type { Box } from '../domain/geometry';
import { getBackdrop } from '../rendering/layout/backdrop';
import { layoutCertificate } from '../rendering/layoutCertificate';
import type { CertificateScene } from '../rendering/scene';
import { getMovedBox, overrideField, setMovedBox } from './elementEdits';
import { ELEMENT_IDS, findElementBox, type ElementId } from './elements';
import { mapMovedBoxes } from './mapMovedBoxes';
import { isLegibleColor } from './textColors';

export type StyleChanges = Partial<
  Omit<CertificateDesign, 'language' | 'dateStyle' | 'wording' | 'fieldOverrides' | 'slots'>
>;

/** In points. Boxes include leading, so a smaller overlap touches no glyph. */
const OVERLAP_TOLERANCE = 3;

export function listMovedElements(design: CertificateDesign): ElementId[] {
  return ELEMENT_IDS.filter((elementId) => getMovedBox(design, elementId) !== null);
}

function resetPositions(design: CertificateDesign, elementIds: ElementId[]): CertificateDesign {
  return elementIds.reduce((result, elementId) => setMovedBox(result, elementId, null), design);
}

function areOverlapping(first: Box, second: Box): boolean {
  const width = Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const height = Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  return width > OVERLAP_TOLERANCE && height > OVERLAP_TOLERANCE;
}

function listCoveredFields(
  scene: CertificateScene,
  design: CertificateDesign,
  elementId: ElementId,
): FieldId[] {
  const box = findElementBox(scene, design, elementId);
  return FIELD_IDS.filter((fieldId) => {
    const field = scene.fields[fieldId];
    return box && field && fieldId !== elementId && areOverlapping(box, field.box);
  });
}

/** An overlap that the user made stays. One that the new style causes resets the position of the element. */
function resolveNewOverlaps(
  oldDesign: CertificateDesign,
  newDesign: CertificateDesign,
  values: FieldValues,
): CertificateDesign {
  const movedIds = listMovedElements(newDesign);
  if (movedIds.length === 0) return newDesign;
  const oldScene = layoutCertificate(oldDesign, values);
  const newScene = layoutCertificate(newDesign, values);
  const collidingIds = movedIds.filter((elementId) => {
    const oldCoveredIds = listCoveredFields(oldScene, oldDesign, elementId);
    return listCoveredFields(newScene, newDesign, elementId).some(
      (fieldId) => !oldCoveredIds.includes(fieldId),
    );
  });
  if (collidingIds.length === 0) return newDesign;
  // A reset element may now overlap another moved one.
  return resolveNewOverlaps(oldDesign, resetPositions(newDesign, collidingIds), values);
}

function resetIllegibleColors(design: CertificateDesign, values: FieldValues): CertificateDesign {
  const hasColorOverride = FIELD_IDS.some((fieldId) => design.fieldOverrides[fieldId]?.color);
  if (!hasColorOverride || design.background.kind === 'image') return design;
  const { fields } = layoutCertificate(design, values);
  return FIELD_IDS.reduce((result, fieldId) => {
    const color = design.fieldOverrides[fieldId]?.color;
    const groundColor = fields[fieldId]?.groundColor ?? getBackdrop(design).palette.paper;
    return color && !isLegibleColor(color, groundColor)
      ? overrideField(result, fieldId, { color: undefined })
      : result;
  }, design);
}

function adaptPositions(
  oldDesign: CertificateDesign,
  newDesign: CertificateDesign,
  values: FieldValues,
): CertificateDesign {
  if (
    newDesign.orientation !== oldDesign.orientation ||
    newDesign.compositionId !== oldDesign.compositionId
  ) {
    return resetPositions(newDesign, listMovedElements(newDesign));
  }
  const hasNewArea = newDesign.frameId !== oldDesign.frameId || newDesign.paper !== oldDesign.paper;
  const mappedDesign = hasNewArea ? mapMovedBoxes(oldDesign, newDesign) : newDesign;
  // Positions on a form follow what the form prints, so they are never reset.
  return newDesign.background.kind === 'image'
    ? mappedDesign
    : resolveNewOverlaps(oldDesign, mappedDesign, values);
}

/** Applies `changes`, and keeps the positions and colours that the user set wherever the text stays legible. */
export function restyleDesign(
  design: CertificateDesign,
  changes: StyleChanges,
  values: FieldValues,
): CertificateDesign {
  return resetIllegibleColors(adaptPositions(design, { ...design, ...changes }, values), values);
}
