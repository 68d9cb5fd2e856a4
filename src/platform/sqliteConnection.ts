import { openDatabaseSync, type SQLiteStatement } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '../db/database';
import { runStorageTask } from './storageErrors';

const DATABASE_NAME = 'conferra.db';
const MAX_STATEMENT_COUNT = 100;

export function openDeviceConnection(): SqlConnection {
  const database = openDatabaseSync(DATABASE_NAME);
  const statements = new Map<string, SQLiteStatement>();

  function prepareStatement(sql: string): SQLiteStatement {
    // SQL with a variable parameter count would grow the cache without a bound.
    if (statements.size === MAX_STATEMENT_COUNT) finalizeStatements();
    const statement = database.prepareSync(sql);
    statements.set(sql, statement);
    return statement;
  }

  function finalizeStatements(): void {
    for (const statement of statements.values()) {
      try {
        statement.finalizeSync();
      } catch {
        // sqlite3_finalize frees the statement, and repeats the error of its last execution.
      }
    }
    statements.clear();
  }

  function getStatement(sql: string): SQLiteStatement {
    return statements.get(sql) ?? prepareStatement(sql);
  }

  const connection: SqlConnection = {
    executeScript: (sql) => runStorageTask(() => database.execSync(sql)),
    runStatement: (sql, parameters = []) =>
      runStorageTask(() => getStatement(sql).executeSync(parameters).changes),
    selectRows: <Row>(sql: string, parameters: SqlValue[] = []) =>
      runStorageTask(() => getStatement(sql).executeSync<Row>(parameters).getAllSync()),
  };
  connection.executeScript('PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL');
  return connection;
}
