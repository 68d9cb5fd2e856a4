import type { Batch } from '../domain/records';
import type { Database } from './database';

export type BatchListing = Pick<Batch, 'id' | 'title' | 'createdAt'>;

export interface WorkReference {
  kind: 'certificate' | 'batch';
  id: string;
}

/** Returns the newest `limit` single certificates and batches, newest first. */
export function listWorkReferences(database: Database, limit: number): WorkReference[] {
  return database.selectRows<WorkReference>(
    `SELECT kind, id FROM (
       SELECT * FROM (
         SELECT 'certificate' AS kind, id, issuedAt AS time, rowid AS position
         FROM certificates WHERE batchId IS NULL ORDER BY issuedAt DESC, rowid DESC LIMIT ?
       )
       UNION ALL
       SELECT 'batch', id, createdAt, rowid FROM batches
     )
     ORDER BY time DESC, position DESC LIMIT ?`,
    [limit, limit],
  );
}

export function listBatchReferences(database: Database, limit: number): WorkReference[] {
  return database.selectRows<WorkReference>(
    `SELECT 'batch' AS kind, id FROM batches ORDER BY createdAt DESC, rowid DESC LIMIT ?`,
    [limit],
  );
}

/** Returns every batch but the drafts, newest first. */
export function listGeneratedBatches(database: Database): BatchListing[] {
  return database.selectRows<BatchListing>(
    `SELECT id, title, createdAt FROM batches WHERE status != 'draft' ORDER BY createdAt DESC, rowid DESC`,
  );
}
