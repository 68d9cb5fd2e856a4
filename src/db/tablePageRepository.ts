import type { BackupTableName } from '../domain/backup/tableSchemas';
import type { Database } from './database';

export interface TablePage {
  rows: object[];
  lastRowId: number;
}

/** Returns up to `limit` rows after `previousRowId` in insertion order, or null if there are none. */
export function findTablePage(
  database: Database,
  tableName: BackupTableName,
  limit: number,
  previousRowId: number = 0,
): TablePage | null {
  const [{ lastRowId }] = database.selectRows<{ lastRowId: number | null }>(
    `SELECT max(rowId) AS lastRowId
     FROM (SELECT rowid AS rowId FROM ${tableName} WHERE rowid > ? ORDER BY rowid LIMIT ?)`,
    [previousRowId, limit],
  );
  if (lastRowId === null) return null;
  const rows = database.selectRows<object>(
    `SELECT * FROM ${tableName} WHERE rowid > ? AND rowid <= ? ORDER BY rowid`,
    [previousRowId, lastRowId],
  );
  return { rows, lastRowId };
}

export function countRows(database: Database, tableName: BackupTableName): number {
  const [{ rowCount }] = database.selectRows<{ rowCount: number }>(
    `SELECT count(*) AS rowCount FROM ${tableName}`,
  );
  return rowCount;
}
