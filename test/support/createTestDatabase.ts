import { createDatabase, type Database, type SqlConnection } from '../../src/db/database';
import { migrateDatabase } from '../../src/db/migrations';
import { createFakeConnection } from '../fakes/fakeConnection';

/** Returns a migrated in-memory SQLite database. Pass `adapters.connection` to share it with the app. */
export function createTestDatabase(connection: SqlConnection = createFakeConnection()): Database {
  const database = createDatabase(connection);
  database.executeScript('PRAGMA foreign_keys = ON');
  migrateDatabase(database);
  return database;
}
