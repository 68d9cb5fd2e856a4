import { findBatch } from '../db/batchRepository';
import { findCertificate } from '../db/certificateRepository';
import type { Database } from '../db/database';
import { getDesign } from '../db/designRepository';
import type { CertificateDesign } from '../domain/design';
import type { Batch, Certificate } from '../domain/records';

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
