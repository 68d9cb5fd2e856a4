import { getBatch, getBatchCounts } from '../../db/batchRepository';
import type { Database } from '../../db/database';
import { getDesign } from '../../db/designRepository';
import { listRecipients } from '../../db/recipientRepository';
import type { CertificateDesign, FieldValues } from '../../domain/design';
import { WORDING_FIELD_IDS } from '../../domain/designOptions';
import { mergeRecipientValues } from '../../domain/draftValues';
import { findPlaceholderValue, listPlaceholderNames } from '../../domain/placeholders';
import { throwIfCancelled, yieldToEventLoop, type TaskControl } from '../../domain/progress';
import type { Batch, Recipient } from '../../domain/records';
import { getPlaceholderValues } from '../../rendering/fieldTexts';
import { layoutCertificate } from '../../rendering/layoutCertificate';
import { previewSerial } from '../serials';

/** A layout takes a few milliseconds without a JIT, and paging must stay responsive during the check. */
const CHUNK_SIZE = 8;

export type ProofProblem =
  { kind: 'overflow' } | { kind: 'emptyPlaceholder' | 'unknownPlaceholder'; placeholderName: string };

export interface ProofFlag {
  rowIndex: number;
  name: string;
  problems: ProofProblem[];
}

export interface ProofControl extends TaskControl {
  onFlag: (flag: ProofFlag) => void;
}

/** Returns what the certificate of a staged recipient would show if the batch were generated at `now`. */
export function getProofValues(
  database: Database,
  batch: Batch,
  recipient: Omit<Recipient, 'id' | 'batchId'>,
  now: Date,
): FieldValues {
  return {
    ...mergeRecipientValues(batch.sharedValues, recipient),
    serial: previewSerial(database, now, recipient.rowIndex),
  };
}

/** Returns the distinct placeholder names in the wording that is printed. */
export function listPrintedPlaceholders({ wording, fieldOverrides }: CertificateDesign): string[] {
  const visibleFieldIds = WORDING_FIELD_IDS.filter((fieldId) => !fieldOverrides[fieldId]?.isHidden);
  return [...new Set(visibleFieldIds.flatMap((fieldId) => listPlaceholderNames(wording[fieldId])))];
}

function findProofProblems(design: CertificateDesign, values: FieldValues): ProofProblem[] {
  const placeholderValues = getPlaceholderValues(design, values);
  const problems: ProofProblem[] = [];
  for (const placeholderName of listPrintedPlaceholders(design)) {
    const value = findPlaceholderValue(placeholderValues, placeholderName);
    if (value === undefined) problems.push({ kind: 'unknownPlaceholder', placeholderName });
    if (value === '') problems.push({ kind: 'emptyPlaceholder', placeholderName });
  }
  if (layoutCertificate(design, values).overflowFieldIds.length > 0) problems.push({ kind: 'overflow' });
  return problems;
}

/** True if editing the row can solve `problem`. Otherwise the template or a shared value must change. */
export function isRowProblem(problem: ProofProblem, { fieldMap }: Batch): boolean {
  if (problem.kind === 'overflow') return true;
  const placeholderName = problem.placeholderName.trim().toLowerCase();
  const columns = fieldMap?.columns ?? [];
  return columns.some(
    ({ header, role }) => placeholderName === (role === 'extra' ? header.toLowerCase() : role),
  );
}

/** Returns the proof of the staged recipient at `rowIndex`, or null if there is none. */
export function findProofPage(
  database: Database,
  batch: Batch,
  design: CertificateDesign,
  rowIndex: number,
  now: Date,
): { values: FieldValues; problems: ProofProblem[] } | null {
  const [recipient] = listRecipients(database, batch.id, rowIndex, 1);
  if (!recipient) return null;
  const values = getProofValues(database, batch, recipient, now);
  return { values, problems: findProofProblems(design, values) };
}

/** Lays out the certificate of every staged recipient, and reports each one that has a problem. Writes nothing. */
export async function checkProofs(
  database: Database,
  batchId: string,
  now: Date,
  control: ProofControl,
): Promise<void> {
  const batch = getBatch(database, batchId);
  const design = getDesign(database, batch.designId);
  const totalCount = getBatchCounts(database, batchId).recipientCount;
  for (let startIndex = 0; startIndex < totalCount; startIndex += CHUNK_SIZE) {
    await yieldToEventLoop();
    throwIfCancelled(control);
    for (const recipient of listRecipients(database, batchId, startIndex, CHUNK_SIZE)) {
      const problems = findProofProblems(design, getProofValues(database, batch, recipient, now));
      if (problems.length > 0)
        control.onFlag({ rowIndex: recipient.rowIndex, name: recipient.name, problems });
    }
    control.onProgress?.({ completedCount: Math.min(startIndex + CHUNK_SIZE, totalCount), totalCount });
  }
}
