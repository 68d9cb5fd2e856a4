import { getRecipientPosition, listBatchEntries } from '../../db/batchEntryRepository';
import { getCertificate } from '../../db/certificateRepository';
import type { Database } from '../../db/database';
import { getDesign } from '../../db/designRepository';
import { UNDELIVERED_ENTRIES } from '../../domain/batchEntries';
import type { CertificateDesign } from '../../domain/design';
import type { Certificate } from '../../domain/records';

export interface QueueItem {
  certificate: Certificate;
  design: CertificateDesign;
  rowIndex: number;
  /** The 1-based position among all recipients of the batch. */
  position: number;
}

/** Returns the first undelivered certificate at or after `startRowIndex`, or null if there is none. */
export function findQueueItem(database: Database, batchId: string, startRowIndex: number): QueueItem | null {
  const [entry] = listBatchEntries(database, batchId, UNDELIVERED_ENTRIES, { startRowIndex, limit: 1 });
  if (!entry) return null;
  const certificate = getCertificate(database, entry.id);
  return {
    certificate,
    design: getDesign(database, certificate.designId),
    rowIndex: entry.rowIndex,
    position: getRecipientPosition(database, batchId, entry.rowIndex),
  };
}
