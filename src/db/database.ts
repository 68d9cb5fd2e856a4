export type SqlValue = string | number | null;

/** Part of a statement, with the values of its `?` parameters. */
export interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

/** One synchronous SQLite connection. Parameters are positional (`?`). */
export interface SqlConnection {
  /** Runs one or more statements without parameters. */
  executeScript(sql: string): void;
  /** Runs one statement and returns the number of rows that it changed. */
  runStatement(sql: string, parameters?: SqlValue[]): number;
  selectRows<Row>(sql: string, parameters?: SqlValue[]): Row[];
}

export interface Database extends SqlConnection {
  selectFirstRow<Row>(sql: string, parameters?: SqlValue[]): Row | null;
  /** Commits when the synchronous `task` returns and rolls back when it throws. A nested call joins the outer one. */
  runTransaction<Result>(task: () => Result): Result;
  /** Returns a number that grows with every committed write. */
  getRevision: () => number;
  /** Calls `listener` after every committed write, and returns the function that unsubscribes it. */
  subscribe: (listener: () => void) => () => void;
}

export function createDatabase(connection: SqlConnection): Database {
  const listeners = new Set<() => void>();
  let revision = 0;
  let isInTransaction = false;

  function publishChange(): void {
    revision += 1;
    listeners.forEach((listener) => listener());
  }

  function rollBackTransaction(): void {
    try {
      connection.executeScript('ROLLBACK');
    } catch {
      // After SQLITE_FULL, SQLite has rolled back already and ROLLBACK fails. The first error is the one to report.
    }
  }

  function commitTask<Result>(task: () => Result): Result {
    connection.executeScript('BEGIN IMMEDIATE');
    isInTransaction = true;
    try {
      const result = task();
      connection.executeScript('COMMIT');
      return result;
    } catch (error) {
      rollBackTransaction();
      throw error;
    } finally {
      isInTransaction = false;
    }
  }

  return {
    executeScript: (sql) => connection.executeScript(sql),
    selectRows: (sql, parameters) => connection.selectRows(sql, parameters),
    selectFirstRow: <Row>(sql: string, parameters?: SqlValue[]) =>
      connection.selectRows<Row>(sql, parameters)[0] ?? null,
    runStatement(sql, parameters) {
      const changedRowCount = connection.runStatement(sql, parameters);
      if (!isInTransaction) publishChange();
      return changedRowCount;
    },
    runTransaction(task) {
      if (isInTransaction) return task();
      const result = commitTask(task);
      publishChange();
      return result;
    },
    getRevision: () => revision,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
