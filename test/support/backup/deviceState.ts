import { createHash } from 'node:crypto';
import type { Database } from '../../../src/db/database';
import { getSettings } from '../../../src/db/settingsRepository';
import type { TestContext } from '../createTestContext';

const IMAGE_PATH = /images\/[a-z0-9-]+\.(png|jpg)/g;

export function listTableNames(database: Database): string[] {
  return database
    .selectRows<{ name: string }>("SELECT name FROM sqlite_master WHERE type = 'table' ORDER BY name")
    .map(({ name }) => name);
}

/** Returns the rows of every table in insertion order. It omits `lastBackupAt`, which a restore sets. */
export function readTables(database: Database): Record<string, object[]> {
  const { lastBackupAt, ...settings } = getSettings(database);
  const tables = listTableNames(database).map((name) => [
    name,
    database.selectRows(`SELECT * FROM ${name} ORDER BY rowid`),
  ]);
  return { ...Object.fromEntries(tables), settings: [settings] };
}

/** Like `readTables`, with each image path replaced by the digest of its file. */
export function readDeviceState({ database, fileStore }: TestContext): Record<string, object[]> {
  const json = JSON.stringify(readTables(database)).replace(IMAGE_PATH, (path) => {
    const uri = fileStore.getDocumentUri(path);
    if (!fileStore.hasFile(uri)) return `missing ${path}`;
    return createHash('sha256').update(fileStore.openReader(uri).readBytes(Infinity)).digest('hex');
  });
  return JSON.parse(json);
}
