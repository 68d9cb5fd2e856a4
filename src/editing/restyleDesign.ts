import type { CertificateDesign, FieldValues } from '../domain/design';
import { FIELD_IDS, type FieldId } from '../domain/designOptions';
import { getPageSize, toAbsoluteBox, toRelativeBox, type Box } from '../domain/geometry';
import { getBoxCenter } from '../rendering/geometry';
import { getBackdrop } from '../rendering/layout/backdrop';
import { layoutCertificate } from '../rendering/layoutCertificate';
import type { CertificateScene } from '../rendering/scene';
import { getMovedBox, overrideField, setMovedBox } from './elementEdits';
import { ELEMENT_IDS, findElementBox, type ElementId } from './elements';
import { isLegibleColor } from './textColors';

export type StyleChanges = Partial<
  Omit<CertificateDesign, 'language' | 'dateStyle' | 'wording' | 'fieldOverrides' | 'slots'>
>;

/** In points. Boxes include leading, so a smaller overlap touches no glyph. */
const OVERLAP_TOLERANCE = 3;

export function listMovedElements(design: CertificateDesign): ElementId[] {
  return ELEMENT_IDS.filter((elementId) => getMovedBox(design, elementId) !== null);
}

/** Keeps the relative position of the centre, and the size as far as `newArea` holds it. */
function mapBoxToArea(box: Box, oldArea: Box, newArea: Box): Box {
  const center = getBoxCenter(box);
  const width = Math.min(box.width, newArea.width);
  const height = Math.min(box.height, newArea.height);
  const left = ((center.x - oldArea.x) / oldArea.width) * newArea.width - width / 2;
  const top = ((center.y - oldArea.y) / oldArea.height) * newArea.height - height / 2;
  return {
    x: newArea.x + Math.min(Math.max(left, 0), newArea.width - width),
    y: newArea.y + Math.min(Math.max(top, 0), newArea.height - height),
    width,
    height,
  };
}

function moveIntoSafeArea(oldDesign: CertificateDesign, newDesign: CertificateDesign): CertificateDesign {
  const oldPage = getPageSize(oldDesign.paper, oldDesign.orientation);
  const newPage = getPageSize(newDesign.paper, newDesign.orientation);
  return ELEMENT_IDS.reduce((design, elementId) => {
    const movedBox = getMovedBox(design, elementId);
    if (!movedBox) return design;
    const box = mapBoxToArea(
      toAbsoluteBox(movedBox, oldPage),
      getBackdrop(oldDesign).safeArea,
      getBackdrop(newDesign).safeArea,
    );
    return setMovedBox(design, elementId, toRelativeBox(box, newPage));
  }, newDesign);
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

/** An overlap that the user made stays. One that the new style causes sends the element back to the composition. */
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
  // An element that went back may now lie under another moved one.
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
  // Positions on a form follow what the form prints.
  if (newDesign.background.kind === 'image') return newDesign;
  const hasNewSafeArea = newDesign.frameId !== oldDesign.frameId || newDesign.paper !== oldDesign.paper;
  return resolveNewOverlaps(
    oldDesign,
    hasNewSafeArea ? moveIntoSafeArea(oldDesign, newDesign) : newDesign,
    values,
  );
}

/** Applies `changes`, and keeps the positions and colours that the user set wherever the text stays legible. */
export function restyleDesign(
  design: CertificateDesign,
  changes: StyleChanges,
  values: FieldValues,
): CertificateDesign {
  return resetIllegibleColors(adaptPositions(design, { ...design, ...changes }, values), values);
}
