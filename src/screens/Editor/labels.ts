import { isAssetKind, type ElementId } from '../../editing/elements';
import type { FieldProblem } from '../../editing/problems';
import type { Translate } from '../../i18n/translator';

export function getElementLabel(t: Translate, elementId: ElementId): string {
  return isAssetKind(elementId) ? t(`assetKinds.${elementId}`) : t(`fields.${elementId}`);
}

export function describeProblem(t: Translate, { kind, fieldId, placeholder = '' }: FieldProblem): string {
  return t(`editor.problems.${kind}`, { field: getElementLabel(t, fieldId), placeholder });
}
