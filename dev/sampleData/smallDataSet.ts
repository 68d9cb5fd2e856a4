import { addHours } from 'date-fns/addHours';
import { subHours } from 'date-fns/subHours';
import type { CategoryId } from '../../src/catalog';
import { insertAsset } from '../../src/db/assetRepository';
import type { Database } from '../../src/db/database';
import type { Asset } from '../../src/domain/assets';
import { EMPTY_SLOTS } from '../../src/domain/design';
import type { CertificateStatus } from '../../src/domain/records';
import { deleteCertificate } from '../../src/services/certificate/deleteCertificate';
import { markDelivered, markSent, markSkipped } from '../../src/services/certificate/deliveryStatus';
import { issueCertificate } from '../../src/services/certificate/issueCertificate';
import { insertIssuedBatch } from './insertIssuedBatch';
import {
  buildSampleDesign,
  buildSampleRecipients,
  buildSampleValues,
  getCategoryTemplate,
} from './sampleContent';

type Outcome = CertificateStatus | 'deleted';

interface SampleIssue {
  category: CategoryId;
  ageInDays: number;
  organization?: string;
}

interface SampleSingle extends SampleIssue {
  name: string;
  outcome: Outcome;
}

interface SampleBatch extends SampleIssue {
  title: string;
  group: string;
  /** In roster order. */
  outcomeCounts: [Outcome, number][];
}

const SEAL: Asset = {
  id: 'sampleseal0000000001',
  kind: 'seal',
  artwork: {
    kind: 'seal',
    shape: 'round',
    lines: ['RIVERSIDE', '2027', 'ACADEMY'],
    color: '#C1272D',
    border: 'double',
  },
  authorizedConfirmed: true,
  createdAt: '2026-09-01T09:00:00.000Z',
};

/** Oldest first, so that serials ascend with time. */
const SAMPLE_ISSUES: (SampleSingle | SampleBatch)[] = [
  {
    title: 'Swimming gala',
    group: 'Juniors',
    category: 'sports',
    ageInDays: 45,
    organization: 'Harbour Swimming Club',
    outcomeCounts: [['delivered', 8]],
  },
  { name: 'Margaret Osei', category: 'appreciation', ageInDays: 36, outcome: 'delivered' },
  { name: 'Daniel Reyes', category: 'appointments', ageInDays: 12, outcome: 'deleted' },
  {
    title: 'First aid course',
    group: 'Staff',
    category: 'training',
    ageInDays: 5,
    outcomeCounts: [['saved', 5]],
  },
  {
    name: 'Samuel Adeyemi',
    category: 'church',
    ageInDays: 3,
    organization: 'St Mark’s Church',
    outcome: 'sent',
  },
  { name: 'Priya Raman', category: 'education', ageInDays: 1, outcome: 'saved' },
  {
    title: 'Year 6 awards',
    group: 'Year 6',
    category: 'school',
    ageInDays: 0,
    outcomeCounts: [
      ['delivered', 3],
      ['sent', 1],
      ['skipped', 1],
      ['saved', 7],
    ],
  },
];

function applyOutcome(database: Database, certificateId: string, outcome: Outcome, issuedAt: Date): void {
  if (outcome === 'deleted') deleteCertificate(database, certificateId);
  if (outcome === 'skipped') markSkipped(database, certificateId);
  if (outcome === 'sent' || outcome === 'delivered') markSent(database, certificateId, issuedAt);
  if (outcome === 'delivered') markDelivered(database, certificateId, addHours(issuedAt, 1));
}

function insertSingle(database: Database, single: SampleSingle, issuedAt: Date): void {
  const template = getCategoryTemplate(single.category);
  const values = { ...buildSampleValues(issuedAt, single.organization), name: single.name, extra: {} };
  const draft = { templateId: template.id, design: buildSampleDesign(template), values };
  applyOutcome(database, issueCertificate(database, draft, issuedAt).id, single.outcome, issuedAt);
}

function insertBatch(database: Database, batch: SampleBatch, issuedAt: Date): void {
  const template = getCategoryTemplate(batch.category);
  const outcomes = batch.outcomeCounts.flatMap(([outcome, count]) => Array<Outcome>(count).fill(outcome));
  const sealAsset = batch.organization ? null : { id: SEAL.id, artwork: SEAL.artwork };
  const { certificates } = insertIssuedBatch(database, {
    title: batch.title,
    templateId: template.id,
    design: {
      ...buildSampleDesign(template),
      slots: { ...EMPTY_SLOTS, seal: { box: null, asset: sealAsset } },
    },
    sharedValues: buildSampleValues(issuedAt, batch.organization),
    recipients: buildSampleRecipients(outcomes.length, batch.group, batch.ageInDays * 3),
    issuedAt,
  });
  certificates.forEach(({ id }, index) => applyOutcome(database, id, outcomes[index], issuedAt));
}

export function insertSmallDataSet(database: Database, now: Date): void {
  insertAsset(database, SEAL);
  for (const issue of SAMPLE_ISSUES) {
    const issuedAt = subHours(now, issue.ageInDays * 24 + 1);
    if ('title' in issue) insertBatch(database, issue, issuedAt);
    else insertSingle(database, issue, issuedAt);
  }
}
