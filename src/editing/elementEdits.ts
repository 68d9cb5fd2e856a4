import type { AssetKind } from '../domain/assets';
import { clamp } from '../domain/clamp';
import type { CertificateDesign, FieldOverride, Slot } from '../domain/design';
import type { FieldId } from '../domain/designOptions';
import type { EditorContent } from '../domain/editorDraft';
import type { RelativeBox } from '../domain/geometry';
import { MAX_BODY_LENGTH, MAX_FONT_SIZE, MAX_LINE_LENGTH, MIN_FONT_SIZE } from '../domain/limits';
import { isAssetKind, isWordingField, type ElementId, type TextFieldId } from './elements';

/** Above this size in points, a step of one point is too small to see. */
const COARSE_STEP_FONT_SIZE = 24;

export function getFieldText({ design, values }: EditorContent, fieldId: TextFieldId): string {
  return isWordingField(fieldId) ? design.wording[fieldId] : values[fieldId];
}

export function setFieldText(
  { design, values }: EditorContent,
  fieldId: TextFieldId,
  text: string,
): EditorContent {
  return isWordingField(fieldId)
    ? { values, design: { ...design, wording: { ...design.wording, [fieldId]: text } } }
    : { design, values: { ...values, [fieldId]: text } };
}

export function getMaxTextLength(fieldId: TextFieldId): number {
  return fieldId === 'body' ? MAX_BODY_LENGTH : MAX_LINE_LENGTH;
}

function clearFieldOverride(design: CertificateDesign, fieldId: FieldId): CertificateDesign {
  const { [fieldId]: clearedOverride, ...fieldOverrides } = design.fieldOverrides;
  return { ...design, fieldOverrides };
}

/** An undefined property in `changes` returns to its default. The name cannot be hidden. */
export function overrideField(
  design: CertificateDesign,
  fieldId: FieldId,
  changes: FieldOverride,
): CertificateDesign {
  const override = { ...design.fieldOverrides[fieldId], ...changes };
  if (fieldId === 'name' || !override.isHidden) delete override.isHidden;
  const entries = Object.entries(override).filter(([, value]) => value !== undefined);
  if (entries.length === 0) return clearFieldOverride(design, fieldId);
  return { ...design, fieldOverrides: { ...design.fieldOverrides, [fieldId]: Object.fromEntries(entries) } };
}

function updateSlot(
  design: CertificateDesign,
  assetKind: AssetKind,
  changes: Partial<Slot>,
): CertificateDesign {
  return { ...design, slots: { ...design.slots, [assetKind]: { ...design.slots[assetKind], ...changes } } };
}

/** The slot keeps its position, so a new asset appears where the previous one was. */
export function setSlotAsset(
  design: CertificateDesign,
  assetKind: AssetKind,
  asset: Slot['asset'],
): CertificateDesign {
  return updateSlot(design, assetKind, { asset });
}

/** Returns null for an element that the composition positions. */
export function getMovedBox(design: CertificateDesign, elementId: ElementId): RelativeBox | null {
  return isAssetKind(elementId)
    ? design.slots[elementId].box
    : (design.fieldOverrides[elementId]?.box ?? null);
}

export function setMovedBox(
  design: CertificateDesign,
  elementId: ElementId,
  box: RelativeBox | null,
): CertificateDesign {
  return isAssetKind(elementId)
    ? updateSlot(design, elementId, { box })
    : overrideField(design, elementId, { box: box ?? undefined });
}

export function isElementCustomized(design: CertificateDesign, elementId: ElementId): boolean {
  return isAssetKind(elementId) ? design.slots[elementId].box !== null : elementId in design.fieldOverrides;
}

/** Restores the default style and position. Text and assets stay. */
export function resetElement(design: CertificateDesign, elementId: ElementId): CertificateDesign {
  return isAssetKind(elementId)
    ? setMovedBox(design, elementId, null)
    : clearFieldOverride(design, elementId);
}

export function stepFontSize(fontSize: number, direction: -1 | 1): number {
  const roundedSize = Math.round(fontSize);
  const step = roundedSize + direction > COARSE_STEP_FONT_SIZE ? 2 : 1;
  return clamp(roundedSize + direction * step, MIN_FONT_SIZE, MAX_FONT_SIZE);
}
