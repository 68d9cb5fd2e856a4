import { ASSET_KINDS, type AssetKind } from '../domain/assets';
import type { CertificateDesign } from '../domain/design';
import { FIELD_IDS, WORDING_FIELD_IDS, type FieldId, type WordingFieldId } from '../domain/designOptions';
import type { EditorTarget } from '../domain/editorDraft';
import type { Box, Point } from '../domain/geometry';
import type { CertificateScene } from '../rendering/scene';

/** Anything on the page that can be selected. */
export type ElementId = FieldId | AssetKind;

/** A field whose text is typed. */
export type TextFieldId = Exclude<FieldId, 'date' | 'serial'>;

/** Topmost first. */
export const ELEMENT_IDS: ElementId[] = [...ASSET_KINDS, ...FIELD_IDS];

export function isAssetKind(elementId: ElementId): elementId is AssetKind {
  return ASSET_KINDS.some((assetKind) => assetKind === elementId);
}

export function isWordingField(elementId: ElementId): elementId is WordingFieldId {
  return WORDING_FIELD_IDS.some((fieldId) => fieldId === elementId);
}

export function isTextField(elementId: ElementId): elementId is TextFieldId {
  return !isAssetKind(elementId) && elementId !== 'date' && elementId !== 'serial';
}

/** A batch takes its names from a list, and a template holds no values at all. */
export function hasTextInput(elementId: ElementId, mode: EditorTarget['mode']): elementId is TextFieldId {
  if (mode === 'editTemplate') return isWordingField(elementId);
  if (elementId === 'name') return mode === 'newCertificate' || mode === 'correct';
  return isTextField(elementId);
}

/** Returns undefined for an element that is not drawn. */
export function findElementBox(
  scene: CertificateScene,
  design: CertificateDesign,
  elementId: ElementId,
): Box | undefined {
  if (!isAssetKind(elementId)) return scene.fields[elementId]?.box;
  return design.slots[elementId].asset ? scene.slotBoxes[elementId] : undefined;
}

function getDistanceToBox({ x, y }: Point, box: Box): number {
  return Math.hypot(
    Math.max(box.x - x, 0, x - box.x - box.width),
    Math.max(box.y - y, 0, y - box.y - box.height),
  );
}

/** Returns the drawn element nearest to `point`, because most lines are smaller than a touch target. */
export function findNearestElement(
  scene: CertificateScene,
  design: CertificateDesign,
  point: Point,
  maxDistance: number,
): ElementId | null {
  let nearestId: ElementId | null = null;
  let nearestDistance = maxDistance;
  for (const elementId of ELEMENT_IDS) {
    const box = findElementBox(scene, design, elementId);
    const distance = box ? getDistanceToBox(point, box) : Infinity;
    if (distance < nearestDistance) {
      nearestId = elementId;
      nearestDistance = distance;
    }
  }
  return nearestId;
}
