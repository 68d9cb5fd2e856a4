import type { CalendarDate } from '../domain/calendarDate';
import type { FieldValues } from '../domain/design';
import type { LanguageTag } from '../domain/languages';
import { DEFAULT_SERIAL_FORMAT, formatSerial } from '../domain/serial';
import { loadLocale } from '../i18n/loadLocale';
import { BUILT_IN_TEMPLATES, findBuiltInTemplate } from './builtInTemplates';
import type { CategoryId } from './template';

const SAMPLE_ORGANIZATION_KEYS: Record<CategoryId, 'organization' | 'church' | 'company' | 'club'> = {
  education: 'organization',
  school: 'organization',
  events: 'club',
  church: 'church',
  sports: 'club',
  workplace: 'company',
  appointments: 'club',
  training: 'company',
  appreciation: 'organization',
  clubs: 'club',
  children: 'organization',
  arts: 'organization',
};

/** Returns the values that a preview shows. Any `sampleIndex` is valid: the sample names repeat. */
export function getSampleValues(
  language: LanguageTag,
  date: CalendarDate,
  sampleIndex: number = 0,
): FieldValues {
  const { names, organization } = loadLocale(language).templates.samples;
  return {
    name: names[sampleIndex % names.length],
    group: '',
    organization,
    date,
    signerName: '',
    serial: formatSerial({ year: Number(date.slice(0, 4)), seqNo: 1 }, DEFAULT_SERIAL_FORMAT),
    extra: {},
  };
}

/** Returns sample values that suit a built-in template, or the first sample for any other `templateId`. */
export function getTemplateSampleValues(
  templateId: string,
  language: LanguageTag,
  date: CalendarDate,
): FieldValues {
  const template = findBuiltInTemplate(templateId);
  if (!template) {
    return getSampleValues(language, date);
  }
  const organization = loadLocale(language).templates.samples[SAMPLE_ORGANIZATION_KEYS[template.category]];
  return { ...getSampleValues(language, date, BUILT_IN_TEMPLATES.indexOf(template)), organization };
}
