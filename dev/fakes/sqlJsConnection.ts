import type { SqlJsStatic, Statement } from 'sql.js';
import type { SqlConnection, SqlValue } from '../../src/db/database';
import { runStorageTask } from '../../src/platform/storageErrors';

export interface SqlJsConnection extends SqlConnection {
  /** Returns the database file. Call it outside a transaction. */
  exportFile(): Uint8Array;
}

/** Opens an in-memory SQLite database, empty or with the content of `databaseFile`. */
export function createSqlJsConnection(sqlJs: SqlJsStatic, databaseFile?: Uint8Array): SqlJsConnection {
  const database = new sqlJs.Database(databaseFile);
  const statements = new Map<string, Statement>();

  function selectRows<Row>(sql: string, parameters: SqlValue[] = []): Row[] {
    const statement = statements.get(sql) ?? database.prepare(sql);
    statements.set(sql, statement);
    try {
      const rows: Row[] = [];
      statement.bind(parameters);
      while (runStorageTask(() => statement.step())) rows.push(statement.getAsObject() as Row);
      return rows;
    } finally {
      statement.reset();
    }
  }

  return {
    selectRows,
    executeScript(sql) {
      runStorageTask(() => database.run(sql));
    },
    runStatement(sql, parameters) {
      selectRows(sql, parameters);
      return database.getRowsModified();
    },
    exportFile() {
      // `export` reopens the database, which frees its statements and resets its pragmas.
      const [pragma] = selectRows<{ foreign_keys: number }>('PRAGMA foreign_keys');
      const bytes = database.export();
      statements.clear();
      database.run(`PRAGMA foreign_keys = ${pragma.foreign_keys}`);
      return bytes;
    },
  };
}
