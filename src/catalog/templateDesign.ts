import { EMPTY_SLOTS, type CertificateDesign, type Wording } from '../domain/design';
import type { CompositionId, Paper } from '../domain/designOptions';
import type { LanguageTag } from '../domain/languages';
import { loadLocale } from '../i18n/loadLocale';
import type { TemplateText } from '../i18n/locale';
import { findBuiltInTemplate } from './builtInTemplates';
import type { BuiltInTemplate } from './template';

/** These compositions set the date as a dateline, which needs no label. */
const DATELINE_COMPOSITION_IDS: CompositionId[] = ['formalLetter', 'eastAsianFormal', 'diploma', 'sidePanel'];

export function getTemplateText(templateId: string, language: LanguageTag): TemplateText {
  const text = loadLocale(language).templates.templates[templateId];
  if (!text) {
    throw new RangeError(`templateId must have wording in language ${language}, received ${templateId}`);
  }
  return text;
}

export function getTemplateWording(templateId: string, language: LanguageTag): Wording {
  const { title, subtitle, leadIn, body } = getTemplateText(templateId, language);
  const template = findBuiltInTemplate(templateId);
  const hasDateline = template !== undefined && DATELINE_COMPOSITION_IDS.includes(template.compositionId);
  const dateLabel = hasDateline ? '' : loadLocale(language).templates.dateLabel;
  return { title, subtitle, leadIn, body, dateLabel, signerTitle: '' };
}

export function createTemplateDesign(
  template: BuiltInTemplate,
  language: LanguageTag,
  paper: Paper,
): CertificateDesign {
  const { orientation, frameId, paletteId, compositionId, typePairingId, emblemId, patternId } = template;
  return {
    language,
    dateStyle: paper === 'letter' ? 'monthFirst' : 'long',
    paper,
    orientation,
    frameId,
    paletteId,
    compositionId,
    typePairingId,
    emblemId,
    background: { kind: 'builtin', patternId },
    wording: getTemplateWording(template.id, language),
    fieldOverrides: {},
    slots: EMPTY_SLOTS,
  };
}
