import type { CertificateDesign, FieldValues } from '../domain/design';
import type { FieldId, ValueFieldId } from '../domain/designOptions';
import {
  clearColumnValues,
  fillPlaceholders,
  indexPlaceholderValues,
  type PlaceholderValues,
} from '../domain/placeholders';
import { normalizeLine } from '../domain/text';
import { formatCertificateDate } from '../i18n/dates';

const TITLE_FIELD_IDS = ['title', 'subtitle'] as const;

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

function hasColumnPlaceholder(text: string, { extra }: FieldValues): boolean {
  return fillPlaceholders(text, indexPlaceholderValues(Object.entries(extra))) !== text;
}

function joinTitles(titles: string[]): string {
  return normalizeLine(titles.filter(Boolean).join(' – '));
}

/**
 * Returns the title for lists and the log. The subtitle is part of it if it starts in lowercase ("of Merit") or
 * comes from a roster column ("{Award}").
 */
export function getDocTitle(design: CertificateDesign, values: FieldValues): string {
  const { title, subtitle } = getFieldTexts(design, values);
  if (title === '' || /^\p{Ll}/u.test(subtitle)) return normalizeLine(`${title} ${subtitle}`);
  return joinTitles(hasColumnPlaceholder(design.wording.subtitle, values) ? [title, subtitle] : [title]);
}

/** Returns the document title without the recipient's values of the roster columns. */
export function getGenericDocTitle(design: CertificateDesign, values: FieldValues): string {
  return getDocTitle(design, { ...values, extra: clearColumnValues(values.extra) });
}

/** Returns those of the title and the subtitle that come from a roster column, or the empty string. */
export function getAwardTitle(design: CertificateDesign, values: FieldValues): string {
  const texts = getFieldTexts(design, values);
  return joinTitles(
    TITLE_FIELD_IDS.filter((fieldId) => hasColumnPlaceholder(design.wording[fieldId], values)).map(
      (fieldId) => texts[fieldId],
    ),
  );
}
