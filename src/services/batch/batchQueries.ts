import { getBatch } from '../../db/batchRepository';
import type { Database } from '../../db/database';

export { listBatchEntries, listBatchEntryIds } from '../../db/batchEntryRepository';
export { findBatch, getBatchCounts, type BatchCounts } from '../../db/batchRepository';
export { getDesign } from '../../db/designRepository';
export { listExportEntries } from '../../db/exportEntryRepository';
export { listGeneratedBatches, type BatchListing } from '../../db/workRepository';

export function isBatchGenerated(database: Database, batchId: string): boolean {
  return getBatch(database, batchId).status !== 'draft';
}
