import { createSqlJsConnection } from '../../dev/fakes/sqlJsConnection';
import type { SqlConnection } from '../../src/db/database';
import { getSqlJs } from '../support/sqlJs';
import { createFailureInjector, type FailureInjector } from './failureInjector';

export interface FakeConnection extends SqlConnection {
  /** Makes the next `runStatement` whose SQL matches the pattern throw. */
  failNextWrite: FailureInjector['scheduleFailure'];
}

/** Real in-memory SQLite with failure injection. */
export function createFakeConnection(): FakeConnection {
  const connection = createSqlJsConnection(getSqlJs());
  const { scheduleFailure, throwIfScheduled } = createFailureInjector();
  return {
    ...connection,
    failNextWrite: scheduleFailure,
    runStatement(sql, parameters) {
      throwIfScheduled(sql);
      return connection.runStatement(sql, parameters);
    },
  };
}
