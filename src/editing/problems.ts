import type { CertificateDesign, FieldValues } from '../domain/design';
import { VALUE_FIELD_IDS, WORDING_FIELD_IDS, type FieldId } from '../domain/designOptions';
import { findPlaceholderValue, listPlaceholderNames } from '../domain/placeholders';
import { getPlaceholderValues } from '../rendering/fieldTexts';

/** `columnPlaceholder` is only a remark: a list that is imported later may still fill the placeholder. */
export interface FieldProblem {
  kind: 'overflow' | 'unknownPlaceholder' | 'emptyPlaceholder' | 'columnPlaceholder';
  fieldId: FieldId;
  /** With its braces. */
  placeholder?: string;
}

export function findPlaceholderProblems(
  design: CertificateDesign,
  values: FieldValues,
  isListPending: boolean,
): FieldProblem[] {
  const placeholderValues = getPlaceholderValues(design, values);
  const unknownKind = isListPending ? 'columnPlaceholder' : 'unknownPlaceholder';
  return WORDING_FIELD_IDS.filter((fieldId) => !design.fieldOverrides[fieldId]?.isHidden).flatMap((fieldId) =>
    listPlaceholderNames(design.wording[fieldId]).flatMap((name): FieldProblem[] => {
      const value = findPlaceholderValue(placeholderValues, name);
      if (value?.trim()) return [];
      return [
        { kind: value === undefined ? unknownKind : 'emptyPlaceholder', fieldId, placeholder: `{${name}}` },
      ];
    }),
  );
}

/** Returns the field to edit first: for an empty {group} that is the group, not the wording. */
export function getFieldToFix({ fieldId, placeholder }: FieldProblem): FieldId {
  return VALUE_FIELD_IDS.find((valueFieldId) => placeholder === `{${valueFieldId}}`) ?? fieldId;
}

export function isWarning({ kind }: FieldProblem): boolean {
  return kind !== 'columnPlaceholder';
}
