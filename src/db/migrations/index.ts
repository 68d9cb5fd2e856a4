import { AppError } from '../../domain/errors';
import type { Database } from '../database';
import { INITIAL_SCHEMA } from './initialSchema';

// The script at index n migrates user_version n to n + 1. A released script is never edited.
const MIGRATION_SCRIPTS: readonly string[] = [INITIAL_SCHEMA];

export function migrateDatabase(database: Database): void {
  const [{ user_version: storedVersion }] = database.selectRows<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (storedVersion > MIGRATION_SCRIPTS.length) {
    throw new AppError(
      'databaseNewerVersion',
      `user_version must be at most ${MIGRATION_SCRIPTS.length}, received ${storedVersion}`,
    );
  }
  for (let version = storedVersion; version < MIGRATION_SCRIPTS.length; version += 1) {
    database.runTransaction(() => {
      database.executeScript(MIGRATION_SCRIPTS[version]);
      database.executeScript(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
