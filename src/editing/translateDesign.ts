import { BUILT_IN_TEMPLATES, findBuiltInTemplate, getTemplateWording } from '../catalog';
import type { CertificateDesign, Wording } from '../domain/design';
import { WORDING_FIELD_IDS } from '../domain/designOptions';
import type { LanguageTag } from '../domain/languages';
import { loadLocale } from '../i18n/loadLocale';

export interface DesignTranslation {
  design: CertificateDesign;
  /** True when text that the user wrote remains in the old language. */
  hasUntranslatedText: boolean;
}

const IDENTIFYING_FIELD_IDS = ['title', 'subtitle', 'leadIn', 'body'] as const;

/** Returns the built-in template that shares the most text with a custom one. */
function findSourceTemplateId({ wording, language }: CertificateDesign): string | null {
  let sourceId: string | null = null;
  let maxSharedLength = 0;
  for (const { id } of BUILT_IN_TEMPLATES) {
    const templateWording = getTemplateWording(id, language);
    const sharedLength = IDENTIFYING_FIELD_IDS.filter(
      (fieldId) => wording[fieldId] === templateWording[fieldId],
    ).reduce((sum, fieldId) => sum + wording[fieldId].length, 0);
    if (sharedLength > maxSharedLength) {
      sourceId = id;
      maxSharedLength = sharedLength;
    }
  }
  return sourceId;
}

function getBuiltInWording(sourceId: string | null, language: LanguageTag): Partial<Wording> {
  return sourceId
    ? getTemplateWording(sourceId, language)
    : { dateLabel: loadLocale(language).templates.dateLabel };
}

/** Changes the language, and replaces only the wording that still equals that of the built-in template. */
export function translateDesign(
  design: CertificateDesign,
  language: LanguageTag,
  templateId: string,
): DesignTranslation {
  const sourceId = findBuiltInTemplate(templateId)?.id ?? findSourceTemplateId(design);
  const oldWording = getBuiltInWording(sourceId, design.language);
  const newWording = getBuiltInWording(sourceId, language);
  const editedFieldIds = WORDING_FIELD_IDS.filter(
    (fieldId) => design.wording[fieldId] !== oldWording[fieldId],
  );

  const wording = { ...design.wording, ...newWording };
  for (const fieldId of editedFieldIds) wording[fieldId] = design.wording[fieldId];
  return {
    design: { ...design, language, wording },
    hasUntranslatedText: editedFieldIds.some((fieldId) => wording[fieldId] !== ''),
  };
}
