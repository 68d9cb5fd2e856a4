import { findBatch } from '../../db/batchRepository';
import { findCertificate } from '../../db/certificateRepository';
import type { Database } from '../../db/database';
import { getDesign } from '../../db/designRepository';
import type { CertificateDesign } from '../../domain/design';
import type { Batch, Certificate } from '../../domain/records';
import { getAwardTitle } from '../../rendering/fieldTexts';

export interface CertificateDetail {
  certificate: Certificate;
  design: CertificateDesign;
  batch: Batch | null;
}

export function findCertificateDetail(database: Database, certificateId: string): CertificateDetail | null {
  const certificate = findCertificate(database, certificateId);
  if (!certificate) return null;
  const batch = certificate.batchId ? findBatch(database, certificate.batchId) : null;
  return { certificate, batch, design: getDesign(database, certificate.designId) };
}

/** Returns the empty string for a deleted certificate, and for one whose titles use no roster column. */
export function readAwardTitle(database: Database, certificateId: string): string {
  const certificate = findCertificate(database, certificateId);
  return certificate ? getAwardTitle(getDesign(database, certificate.designId), certificate) : '';
}
