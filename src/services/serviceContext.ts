import { createDatabase, type Database } from '../db/database';
import { migrateDatabase } from '../db/migrations';
import type { PlatformAdapters } from '../platform/adapters';
import { createCaptureQueue, type CaptureQueue } from '../rendering/capture/captureQueue';

/** What services work with: the device adapters, the migrated database and the queue of the capture view. */
export interface ServiceContext extends PlatformAdapters {
  database: Database;
  captureQueue: CaptureQueue;
}

/** Throws if the database cannot be opened or migrated. */
export function createServiceContext(adapters: PlatformAdapters): ServiceContext {
  const database = createDatabase(adapters.openConnection());
  database.executeScript('PRAGMA foreign_keys = ON');
  migrateDatabase(database);
  return { ...adapters, database, captureQueue: createCaptureQueue() };
}
