// A restore loads the backup into a staging database: an attached copy of the tables, with their constraints.
// It is in memory, so the database file is untouched until `replaceWithStagedRows`, and a kill leaves nothing.
import { BACKUP_TABLE_NAMES, listColumnNames, type BackupTableName } from '../domain/backup/tableSchemas';
import { generateId } from '../domain/ids';
import type { Database } from './database';
import { raiseLastSeq } from './serialCounterRepository';

const REPLACED_TABLE_NAMES = BACKUP_TABLE_NAMES.filter((tableName) => tableName !== 'serialCounters');

/** The JSON column of each table that can reference an image. */
const IMAGE_COLUMNS = { assets: 'artwork', templates: 'design', designs: 'design', drafts: 'content' };

/** Gives `task` the schema name of an empty staging database, and detaches it however `task` ends. */
export async function runWithStagingDatabase<Result>(
  database: Database,
  task: (schemaName: string) => Promise<Result>,
): Promise<Result> {
  const schemaName = `staging_${generateId()}`;
  database.executeScript(`ATTACH DATABASE ':memory:' AS ${schemaName}`);
  try {
    for (const tableName of BACKUP_TABLE_NAMES) {
      const [{ sql }] = database.selectRows<{ sql: string }>(
        'SELECT sql FROM main.sqlite_master WHERE name = ?',
        [tableName],
      );
      database.executeScript(sql.replace('CREATE TABLE ', `CREATE TABLE ${schemaName}.`));
    }
    return await task(schemaName);
  } finally {
    database.executeScript(`DETACH DATABASE ${schemaName}`);
  }
}

/** Uses one statement, however many `rows` there are. Throws if a row violates a unique or foreign key. */
export function insertStagedRows(
  database: Database,
  schemaName: string,
  tableName: BackupTableName,
  rows: object[],
): void {
  const columnNames = listColumnNames(tableName);
  database.runStatement(
    `INSERT INTO ${schemaName}.${tableName} (${columnNames.map((name) => `"${name}"`).join(', ')})
     SELECT ${columnNames.map((name) => `value ->> '${name}'`).join(', ')} FROM json_each(?) ORDER BY key`,
    [JSON.stringify(rows)],
  );
}

export function renameStagedImage(
  database: Database,
  schemaName: string,
  path: string,
  newPath: string,
): void {
  const reference = `"path":"${path}"`;
  for (const [tableName, columnName] of Object.entries(IMAGE_COLUMNS)) {
    database.runStatement(
      `UPDATE ${schemaName}.${tableName} SET ${columnName} = replace(${columnName}, ?, ?) WHERE instr(${columnName}, ?)`,
      [reference, `"path":"${newPath}"`, reference],
    );
  }
}

/** Counts the stored certificates that the staging database lacks. */
export function countUnstagedCertificates(database: Database, schemaName: string): number {
  const [{ certificateCount }] = database.selectRows<{ certificateCount: number }>(
    `SELECT count(*) AS certificateCount FROM main.certificates
     WHERE NOT EXISTS (SELECT 1 FROM ${schemaName}.certificates AS staged WHERE staged.id = certificates.id)`,
  );
  return certificateCount;
}

/** Replaces the rows of every table but `settings` and `serialCounters`. Counters only rise. */
export function replaceWithStagedRows(database: Database, schemaName: string): void {
  database.runTransaction(() => {
    // All deletions precede the insertions, because deleting a record triggers the deletion of its draft.
    for (const tableName of [...REPLACED_TABLE_NAMES].reverse()) {
      database.runStatement(`DELETE FROM main.${tableName}`);
    }
    for (const tableName of REPLACED_TABLE_NAMES) {
      database.runStatement(
        `INSERT INTO main.${tableName} SELECT * FROM ${schemaName}.${tableName} ORDER BY rowid`,
      );
    }
    const counters = database.selectRows<{ year: number; lastSeq: number }>(
      `SELECT year, lastSeq FROM ${schemaName}.serialCounters
       UNION SELECT year, max(seqNo) FROM ${schemaName}.logEntries GROUP BY year`,
    );
    for (const { year, lastSeq } of counters) raiseLastSeq(database, year, lastSeq);
  });
}
