import { getBatch, getBatchCounts, updateBatch } from '../../db/batchRepository';
import {
  applyCertificateRevisions,
  listUnsentCertificates,
  type CertificateRevision,
  type UnsentCertificate,
} from '../../db/batchRevisionRepository';
import type { Database } from '../../db/database';
import { deleteUnreferencedDesigns, insertDesign } from '../../db/designRepository';
import { getLogSearchText } from '../../db/logEntryRepository';
import type { CertificateDesign } from '../../domain/design';
import { completeStep, type TaskControl } from '../../domain/progress';
import type { Batch, BatchValues } from '../../domain/records';
import { normalizeLine } from '../../domain/text';
import { getDocTitle } from '../../rendering/fieldTexts';

export interface BatchRevision {
  batchId: string;
  design: CertificateDesign;
  sharedValues: BatchValues;
}

const CHUNK_SIZE = 200;

function reviseCertificate(
  { certificate, rosterValues }: UnsentCertificate,
  batch: Batch,
  { design, sharedValues }: BatchRevision,
): CertificateRevision {
  // A value that differs from the old shared one was corrected individually.
  const reviseValue = (key: keyof BatchValues): string =>
    certificate[key] === normalizeLine(batch.sharedValues[key])
      ? normalizeLine(sharedValues[key])
      : certificate[key];
  const values: BatchValues = {
    group: rosterValues.group === null ? reviseValue('group') : certificate.group,
    organization: rosterValues.organization === null ? reviseValue('organization') : certificate.organization,
    date: reviseValue('date'),
    signerName: reviseValue('signerName'),
  };
  const { id, name: recipientName, serial } = certificate;
  const docTitle = getDocTitle(design, { ...certificate, ...values });
  return {
    ...values,
    id,
    docTitle,
    logSearchText: getLogSearchText({ recipientName, serial, docTitle, batchTitle: batch.title }),
  };
}

/**
 * Gives a generated batch and its unsent certificates a new design snapshot. The changes are computed in
 * chunks and then written in one transaction, so a cancellation or a failure changes nothing.
 */
export async function reviseBatch(
  database: Database,
  revision: BatchRevision,
  control: TaskControl = {},
): Promise<void> {
  const { batchId, design, sharedValues } = revision;
  const batch = getBatch(database, batchId);
  const totalCount = getBatchCounts(database, batchId).unsentCount;
  const chunks: CertificateRevision[][] = [];

  let unsentCertificates = listUnsentCertificates(database, batchId, 0, CHUNK_SIZE);
  while (unsentCertificates.length > 0) {
    chunks.push(unsentCertificates.map((unsent) => reviseCertificate(unsent, batch, revision)));
    await completeStep(control, Math.min(chunks.length * CHUNK_SIZE, totalCount), totalCount);
    const nextRowIndex = unsentCertificates[unsentCertificates.length - 1].rowIndex + 1;
    unsentCertificates = listUnsentCertificates(database, batchId, nextRowIndex, CHUNK_SIZE);
  }

  database.runTransaction(() => {
    const designId = insertDesign(database, design);
    updateBatch(database, batchId, { designId, sharedValues });
    chunks.forEach((chunk) => applyCertificateRevisions(database, designId, chunk));
    deleteUnreferencedDesigns(database);
  });
}
