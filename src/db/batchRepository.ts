import type { Batch } from '../domain/records';
import type { Database } from './database';
import { insertRow, updateRow } from './rows';

type BatchRow = Omit<Batch, 'sharedValues' | 'fieldMap'> & {
  sharedValues: string;
  fieldMap: string | null;
};

export interface BatchCounts {
  recipientCount: number;
  certificateCount: number;
  deliveredCount: number;
  /** Certificates that are saved or skipped. */
  unsentCount: number;
}

function toRow(batch: Batch): BatchRow {
  return {
    ...batch,
    sharedValues: JSON.stringify(batch.sharedValues),
    fieldMap: batch.fieldMap && JSON.stringify(batch.fieldMap),
  };
}

function toBatch(row: BatchRow): Batch {
  return {
    ...row,
    sharedValues: JSON.parse(row.sharedValues),
    fieldMap: row.fieldMap && JSON.parse(row.fieldMap),
  };
}

export function insertBatch(database: Database, batch: Batch): void {
  insertRow(database, 'batches', toRow(batch));
}

export function findBatch(database: Database, batchId: string): Batch | null {
  const row = database.selectFirstRow<BatchRow>('SELECT * FROM batches WHERE id = ?', [batchId]);
  return row && toBatch(row);
}

export function getBatch(database: Database, batchId: string): Batch {
  const batch = findBatch(database, batchId);
  if (!batch) throw new RangeError(`batchId must name a stored batch, received ${batchId}`);
  return batch;
}

export function updateBatch(database: Database, batchId: string, changes: Partial<Batch>): void {
  const { id, ...columns } = toRow({ ...getBatch(database, batchId), ...changes });
  updateRow(database, 'batches', batchId, columns);
}

export function getBatchCounts(database: Database, batchId: string): BatchCounts {
  const [counts] = database.selectRows<BatchCounts>(
    `SELECT (SELECT count(*) FROM recipients WHERE batchId = ?) AS recipientCount,
            count(*) AS certificateCount,
            count(*) FILTER (WHERE status = 'delivered') AS deliveredCount,
            count(*) FILTER (WHERE status IN ('saved', 'skipped')) AS unsentCount
     FROM certificates WHERE batchId = ?`,
    [batchId, batchId],
  );
  return counts;
}

/** Deletes the batch with its roster and recipients. It must have no certificates. */
export function deleteBatchRow(database: Database, batchId: string): void {
  database.runStatement('DELETE FROM batches WHERE id = ?', [batchId]);
}
