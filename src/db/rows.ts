// Table and column names come from repository code. Values are always bound as parameters.
import type { Database, SqlValue } from './database';

export function insertRow(database: Database, tableName: string, row: Record<string, SqlValue>): void {
  const columns = Object.keys(row).map((column) => `"${column}"`);
  const parameters = columns.map(() => '?');
  database.runStatement(
    `INSERT INTO ${tableName} (${columns.join(', ')}) VALUES (${parameters.join(', ')})`,
    Object.values(row),
  );
}

export function updateRow(
  database: Database,
  tableName: string,
  id: string,
  changes: Record<string, SqlValue>,
): void {
  const assignments = Object.keys(changes).map((column) => `"${column}" = ?`);
  database.runStatement(`UPDATE ${tableName} SET ${assignments.join(', ')} WHERE id = ?`, [
    ...Object.values(changes),
    id,
  ]);
}
