import {
  insertIssuedBatch,
  type BatchSource,
  type IssuedBatch,
} from '../../dev/sampleData/insertIssuedBatch';
import type { Database } from '../../src/db/database';
import { toCalendarDate } from '../../src/domain/calendarDate';
import {
  EMPTY_SLOTS,
  type CertificateDesign,
  type DraftValues,
  type FieldValues,
} from '../../src/domain/design';
import { FRAME_ID } from '../../src/domain/designOptions';
import type { BatchValues, RecipientFields } from '../../src/domain/records';
import type { CertificateDraft } from '../../src/services/certificate/issueCertificate';
import { TEST_TIME } from './testTime';

const TEMPLATE_ID = 'test-template';
const RECIPIENT_NAMES = ['Amara Okafor', 'Ben Carter', 'Chloe Nguyen', 'Diego Alvarez', 'Elif Demir'];
const SHARED_VALUES: BatchValues = {
  group: '',
  organization: 'Riverside Academy',
  date: toCalendarDate(TEST_TIME),
  signerName: 'Helen Park',
};

export function buildDesign(overrides: Partial<CertificateDesign> = {}): CertificateDesign {
  return {
    language: 'en',
    dateStyle: 'long',
    paper: 'a4',
    orientation: 'landscape',
    frameId: FRAME_ID.classic,
    paletteId: 'navy',
    compositionId: 'centered',
    typePairingId: 'classic',
    emblemId: null,
    background: { kind: 'builtin', patternId: 'plain' },
    wording: {
      title: 'Certificate',
      subtitle: 'of Achievement',
      leadIn: 'This is presented to',
      body: 'For outstanding work throughout the year.',
      dateLabel: 'Date',
      signerTitle: 'Principal',
    },
    fieldOverrides: {},
    slots: EMPTY_SLOTS,
    ...overrides,
  };
}

export function buildDraftValues(overrides: Partial<DraftValues> = {}): DraftValues {
  return { ...SHARED_VALUES, name: RECIPIENT_NAMES[0], extra: {}, ...overrides };
}

export function buildValues(overrides: Partial<FieldValues> = {}): FieldValues {
  return { ...buildDraftValues(), serial: 'No. 2027-0001', ...overrides };
}

export function buildDraft(overrides: Partial<CertificateDraft> = {}): CertificateDraft {
  return { templateId: TEMPLATE_ID, design: buildDesign(), values: buildDraftValues(), ...overrides };
}

export function buildRecipient(overrides: Partial<RecipientFields> = {}): RecipientFields {
  return { name: RECIPIENT_NAMES[0], group: null, organization: null, phone: null, extra: {}, ...overrides };
}

/** The first five have names in alphabetical order, and the others are "Recipient 6" and so on. */
export function buildRecipients(recipientCount: number): RecipientFields[] {
  return Array.from({ length: recipientCount }, (_, index) =>
    buildRecipient({
      name: RECIPIENT_NAMES[index] ?? `Recipient ${index + 1}`,
      group: 'Year 6',
      phone: `0${7700900001 + index}`,
    }),
  );
}

/** Stores a ready batch of `recipients`, which is a list or a count for `buildRecipients`. */
export function insertReadyBatch(
  database: Database,
  recipients: number | RecipientFields[],
  overrides: Partial<Omit<BatchSource, 'recipients'>> = {},
): IssuedBatch {
  return insertIssuedBatch(database, {
    title: 'Spring awards',
    templateId: TEMPLATE_ID,
    design: buildDesign(),
    sharedValues: SHARED_VALUES,
    recipients: typeof recipients === 'number' ? buildRecipients(recipients) : recipients,
    issuedAt: TEST_TIME,
    ...overrides,
  });
}
