import {
  BUILT_IN_TEMPLATES,
  createTemplateDesign,
  type BuiltInTemplate,
  type CategoryId,
} from '../../src/catalog';
import { toCalendarDate } from '../../src/domain/calendarDate';
import type { CertificateDesign } from '../../src/domain/design';
import type { BatchValues, RecipientFields } from '../../src/domain/records';

// The lengths are coprime, so consecutive indexes give 23 × 19 distinct names.
const GIVEN_NAMES =
  'Amara Ben Chloé Diego Elif Farah Grace Hiro Isla Jonas Kavya Liam Mei Noah Olivia Pedro Quinn Rosa Siân Tomás Uma Viktor Zara'.split(
    ' ',
  );
const FAMILY_NAMES =
  'Okafor Carter Nguyen Álvarez Demir Haddad Mensah Tanaka MacLeod Lindqvist Sharma O’Brien Chen Williams Rossi Santos Kowalski Müller Evans'.split(
    ' ',
  );

/** The phone numbers are in the range that the United Kingdom reserves for fiction. */
export function buildSampleRecipients(count: number, group: string, firstIndex: number): RecipientFields[] {
  return Array.from({ length: count }, (_, offset) => {
    const index = firstIndex + offset;
    const hasPhone = offset % 6 !== 5;
    return {
      name: `${GIVEN_NAMES[index % GIVEN_NAMES.length]} ${FAMILY_NAMES[index % FAMILY_NAMES.length]}`,
      group,
      organization: null,
      phone: hasPhone ? `0${7700900000 + (index % 1000)}` : null,
      extra: {},
    };
  });
}

export function buildSampleValues(issuedAt: Date, organization: string = 'Riverside Academy'): BatchValues {
  return { group: '', organization, date: toCalendarDate(issuedAt), signerName: 'Helen Park' };
}

export function getCategoryTemplate(category: CategoryId): BuiltInTemplate {
  return BUILT_IN_TEMPLATES.filter((template) => template.category === category)[0];
}

export function buildSampleDesign(template: BuiltInTemplate): CertificateDesign {
  return createTemplateDesign(template, 'en', 'a4');
}
