import type { CertificateDesign, FieldValues } from '../domain/design';
import type { FieldId, ValueFieldId } from '../domain/designOptions';
import { fillPlaceholders, indexPlaceholderValues, type PlaceholderValues } from '../domain/placeholders';
import { normalizeLine } from '../domain/text';
import { formatCertificateDate } from '../i18n/dates';

function getValueTexts(design: CertificateDesign, values: FieldValues): Record<ValueFieldId, string> {
  const { name, group, organization, signerName, serial } = values;
  const date = formatCertificateDate(values.date, design.language, design.dateStyle);
  return { name, group, organization, date, signerName, serial };
}

/** A roster column never replaces a built-in placeholder such as {serial}. */
export function getPlaceholderValues(design: CertificateDesign, values: FieldValues): PlaceholderValues {
  return indexPlaceholderValues([
    ...Object.entries(values.extra),
    ...Object.entries(getValueTexts(design, values)),
  ]);
}

/** Returns the text of every field, with placeholders filled and the date in the language of the design. */
export function getFieldTexts(design: CertificateDesign, values: FieldValues): Record<FieldId, string> {
  const placeholderValues = getPlaceholderValues(design, values);
  const fillText = (text: string): string => fillPlaceholders(text, placeholderValues).trim();
  const { wording } = design;
  return {
    ...getValueTexts(design, values),
    title: fillText(wording.title),
    subtitle: fillText(wording.subtitle),
    leadIn: fillText(wording.leadIn),
    body: fillText(wording.body),
    dateLabel: fillText(wording.dateLabel),
    signerTitle: fillText(wording.signerTitle),
  };
}

/** Returns the title for lists and the log. A subtitle that starts in lowercase ("of Merit") continues the title. */
export function getDocTitle(design: CertificateDesign, values: FieldValues): string {
  const { title, subtitle } = getFieldTexts(design, values);
  const isContinued = title === '' || /^\p{Ll}/u.test(subtitle);
  return normalizeLine(isContinued ? `${title} ${subtitle}` : title);
}
