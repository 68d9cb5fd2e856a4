import { getBatch, getBatchCounts, type BatchCounts } from '../db/batchRepository';
import { findFirstBatchCertificate, getCertificate } from '../db/certificateRepository';
import type { Database } from '../db/database';
import { getDesign } from '../db/designRepository';
import { listBatchReferences, listWorkReferences, type WorkReference } from '../db/workRepository';
import type { CertificateDesign, FieldValues } from '../domain/design';
import type { Batch, Certificate } from '../domain/records';
import { loadLocale } from '../i18n/loadLocale';

interface Thumbnail {
  id: string;
  design: CertificateDesign;
  values: FieldValues;
}

export interface CertificateSummary extends Thumbnail {
  kind: 'certificate';
  certificate: Certificate;
}

export interface BatchSummary extends Thumbnail {
  kind: 'batch';
  batch: Batch;
  counts: BatchCounts;
}

export type WorkSummary = CertificateSummary | BatchSummary;

/** The thumbnail of a batch shows its current design with its first recipient, or with a blank name before generation. */
export function getBatchSummary(database: Database, batch: Batch): BatchSummary {
  const design = getDesign(database, batch.designId);
  const values = findFirstBatchCertificate(database, batch.id) ?? {
    ...batch.sharedValues,
    name: loadLocale(design.language).templates.blanks.name,
    serial: '',
    extra: {},
  };
  return { kind: 'batch', id: batch.id, batch, counts: getBatchCounts(database, batch.id), design, values };
}

function getWorkSummary(database: Database, { kind, id }: WorkReference): WorkSummary {
  if (kind === 'batch') return getBatchSummary(database, getBatch(database, id));
  const certificate = getCertificate(database, id);
  return { kind, id, certificate, design: getDesign(database, certificate.designId), values: certificate };
}

/** Returns single certificates and batches, newest first. */
export function listRecentWork(database: Database, limit: number): WorkSummary[] {
  return listWorkReferences(database, limit).map((reference) => getWorkSummary(database, reference));
}

export function listRecentBatches(database: Database, limit: number): WorkSummary[] {
  return listBatchReferences(database, limit).map((reference) => getWorkSummary(database, reference));
}
