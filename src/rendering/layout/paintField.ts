import type { FieldId } from '../../domain/designOptions';
import type { Box } from '../../domain/geometry';
import { getBoxCenter } from '../geometry';
import type { FieldPlacement, TextLayer } from '../scene';
import { placeText } from '../text/placeText';
import { getOpticalScale } from '../text/resolveFace';
import type { FieldElement, LayoutContext, LayoutElement } from './block';

export interface PaintedField {
  fieldId: FieldId;
  layer: TextLayer;
  placement: FieldPlacement;
  isOverflowing: boolean;
}

function isOnPanel(fieldBox: Box, elements: LayoutElement[]): boolean {
  const { x, y } = getBoxCenter(fieldBox);
  return elements
    .filter((element) => element.kind === 'ornament' && element.isPanel)
    .some(({ box }) => x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height);
}

/** Colours a field for its final position, so that it stays legible when it is dragged onto or off a panel. */
export function paintField(
  { fieldId, box, style, fitted }: FieldElement,
  elements: LayoutElement[],
  { design, palette }: LayoutContext,
): PaintedField {
  const isReversed = isOnPanel(box, elements);
  const groundColor = isReversed ? palette.primary : palette.paper;
  const color = design.fieldOverrides[fieldId]?.color ?? (isReversed ? palette.onPrimary : style.color);
  // The Editor stores this size as an override, to which `fitText` applies the optical scale again.
  const fontSize = fitted.fontSize / getOpticalScale(style.fontId, fitted.faceId);
  return {
    fieldId,
    layer: { kind: 'text', fieldId, lines: placeText(fitted, { ...style, color }, box) },
    placement: {
      box,
      fontId: style.fontId,
      fontSize,
      color,
      groundColor,
      align: style.align,
    },
    isOverflowing: fitted.isOverflowing,
  };
}
