import { clamp } from '../../domain/clamp';
import type { FieldOverride } from '../../domain/design';
import { toAbsoluteBox, type Size } from '../../domain/geometry';
import { fitText } from '../text/fitText';
import type { FieldElement } from './block';

/** In points. Absorbs the rounding of a box that was stored as fractions of the page. */
const SIZE_TOLERANCE = 0.1;

function isSameSize(first: Size, second: Size): boolean {
  return (
    Math.abs(first.width - second.width) < SIZE_TOLERANCE &&
    Math.abs(first.height - second.height) < SIZE_TOLERANCE
  );
}

/** Applies the user's box after the page is composed, so that moving one field moves no other. */
export function moveField(
  field: FieldElement,
  override: FieldOverride | undefined,
  page: Size,
): FieldElement {
  if (!override?.box) {
    return field;
  }
  const box = toAbsoluteBox(override.box, page);
  if (isSameSize(box, field.box)) {
    return { ...field, box };
  }
  // The box grows around its centre when the user's font size needs more height than it has.
  const maxHeight = override.fontSize === undefined ? box.height : Math.max(box.height, field.box.height);
  const fitted = fitText(field.text, field.style, { width: box.width, height: maxHeight + SIZE_TOLERANCE });
  const height = clamp(fitted.height, box.height, maxHeight);
  const y = Math.max(0, Math.min(box.y - (height - box.height) / 2, page.height - height));
  return { ...field, fitted, box: { ...box, y, height } };
}
