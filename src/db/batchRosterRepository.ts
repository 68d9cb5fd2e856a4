import type { DraftRoster } from '../roster/types';
import type { Database } from './database';

export function findDraftRoster(database: Database, batchId: string): DraftRoster | null {
  const row = database.selectFirstRow<{ content: string }>(
    'SELECT content FROM batchRosters WHERE batchId = ?',
    [batchId],
  );
  return row && JSON.parse(row.content);
}

/** The stored roster counts as not staged. */
export function replaceDraftRoster(database: Database, batchId: string, roster: DraftRoster): void {
  database.runStatement('INSERT OR REPLACE INTO batchRosters (batchId, content) VALUES (?, ?)', [
    batchId,
    JSON.stringify(roster),
  ]);
}

/** True if the batch has a roster whose valid rows are not all in `recipients` yet. */
export function hasUnstagedRoster(database: Database, batchId: string): boolean {
  return (
    database.selectFirstRow('SELECT 1 FROM batchRosters WHERE batchId = ? AND NOT isStaged', [batchId]) !==
    null
  );
}

export function markRosterStaged(database: Database, batchId: string): void {
  database.runStatement('UPDATE batchRosters SET isStaged = 1 WHERE batchId = ?', [batchId]);
}

export function deleteDraftRoster(database: Database, batchId: string): void {
  database.runStatement('DELETE FROM batchRosters WHERE batchId = ?', [batchId]);
}
