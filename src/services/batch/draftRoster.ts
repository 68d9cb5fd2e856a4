import { findBatch, getBatch, updateBatch } from '../../db/batchRepository';
import {
  findDraftRoster,
  hasUnstagedRoster,
  markRosterStaged,
  replaceDraftRoster,
} from '../../db/batchRosterRepository';
import type { Database } from '../../db/database';
import {
  deleteRecipients,
  getNextRowIndex,
  insertRecipient,
  listRecipients,
} from '../../db/recipientRepository';
import { generateId } from '../../domain/ids';
import { throwIfCancelled, yieldToEventLoop, type TaskControl } from '../../domain/progress';
import type { FieldMap } from '../../domain/records';
import { createRosterFromRecipients, listDraftRecipients, type DraftRoster } from '../../roster';

export { findDraftRoster };

const STAGING_CHUNK_SIZE = 200;

/** Stores the list of a draft. The recipients that were staged from its previous state are deleted. */
export function saveDraftRoster(database: Database, batchId: string, roster: DraftRoster): void {
  database.runTransaction(() => {
    const { status } = getBatch(database, batchId);
    if (status !== 'draft')
      throw new RangeError(`batchId must name a draft, received ${batchId} with status ${status}`);
    const { columns, isLastNameFirst } = roster.mapping;
    replaceDraftRoster(database, batchId, roster);
    deleteRecipients(database, batchId);
    updateBatch(database, batchId, { fieldMap: { columns, isLastNameFirst } });
  });
}

/** Returns the field map that a next batch applies to a new list, or null for any other batch. */
export function findInheritedFieldMap(database: Database, batchId: string): FieldMap | null {
  const batch = getBatch(database, batchId);
  if (!batch.parentBatchId) return null;
  return (findBatch(database, batch.parentBatchId) ?? batch).fieldMap;
}

/** Gives a draft the recipients of an earlier batch, with its corrected and added rows, as an editable list. */
export function copyBatchRecipients(database: Database, sourceBatchId: string, draftBatchId: string): void {
  const { title, fieldMap } = getBatch(database, sourceBatchId);
  const recipients = listRecipients(database, sourceBatchId, 0, getNextRowIndex(database, sourceBatchId));
  if (recipients.length === 0) return;
  saveDraftRoster(database, draftBatchId, createRosterFromRecipients(title, recipients, fieldMap));
}

/**
 * Writes the valid rows of a draft to `recipients`, from which the proof and the generation read a chunk at a
 * time. It continues an interrupted call, and does nothing if the rows are there already.
 */
export async function stageRecipients(
  database: Database,
  batchId: string,
  control: TaskControl = {},
): Promise<void> {
  if (!hasUnstagedRoster(database, batchId)) return;
  await yieldToEventLoop();
  const roster = findDraftRoster(database, batchId);
  if (!roster) return;
  const recipients = listDraftRecipients(roster);
  let startIndex = getNextRowIndex(database, batchId);
  while (startIndex < recipients.length) {
    control.onProgress?.({ completedCount: startIndex, totalCount: recipients.length });
    database.runTransaction(() => {
      recipients.slice(startIndex, startIndex + STAGING_CHUNK_SIZE).forEach((fields, offset) => {
        insertRecipient(database, { ...fields, id: generateId(), batchId, rowIndex: startIndex + offset });
      });
    });
    await yieldToEventLoop();
    throwIfCancelled(control);
    startIndex = getNextRowIndex(database, batchId);
    // The roster was saved again meanwhile, which deleted the staged rows.
    if (startIndex === 0) return stageRecipients(database, batchId, control);
  }
  markRosterStaged(database, batchId);
}
