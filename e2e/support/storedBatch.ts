import type { Page } from '@playwright/test';
import { createSqlJsConnection } from '../../dev/fakes/sqlJsConnection';
import type { Database } from '../../src/db/database';
import type { CertificateDesign } from '../../src/domain/design';
import type { RecipientFields } from '../../src/domain/records';
import { createFakeFileStore } from '../../test/fakes/fakeFileStore';
import { createTestDatabase } from '../../test/support/createTestDatabase';
import { buildDesign, insertReadyBatch } from '../../test/support/factories';
import { getSqlJs, loadSqlJs } from '../../test/support/sqlJs';
import { openApp } from './app';

interface StoredBatch {
  recipients: RecipientFields[];
  design?: CertificateDesign;
  imageBytesByPath?: Record<string, Uint8Array>;
}

// These are the IndexedDB locations of dev/browser/browserStorage.ts.
const DATABASE_ENTRY = { databaseName: 'keyval-store', storeName: 'keyval', key: 'conferra.db' };
const FILE_STORE = { databaseName: 'conferra', storeName: 'files' };

async function writeEntry(page: Page, entry: typeof DATABASE_ENTRY, bytes: Uint8Array): Promise<void> {
  await page.evaluate(
    ({ databaseName, storeName, key, base64 }) =>
      new Promise((resolve) => {
        const request = indexedDB.open(databaseName);
        request.onupgradeneeded = () => request.result.createObjectStore(storeName);
        request.onsuccess = () => {
          const transaction = request.result.transaction(storeName, 'readwrite');
          transaction.objectStore(storeName).put(
            Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)),
            key,
          );
          transaction.oncomplete = () => resolve(null);
        };
      }),
    { ...entry, base64: Buffer.from(bytes).toString('base64') },
  );
}

/** Gives the next launch a database that holds only what `insertRecords` writes. */
export async function storeDatabase<Result>(
  page: Page,
  insertRecords: (database: Database) => Result,
): Promise<Result> {
  await loadSqlJs();
  const connection = createSqlJsConnection(getSqlJs());
  const result = insertRecords(createTestDatabase(connection));
  // Metro's status page has the origin of the app, and does not start it.
  await page.goto('/status');
  await writeEntry(page, DATABASE_ENTRY, connection.exportFile());
  return result;
}

/** Opens Batch detail in an install whose only data is one ready batch, named "Spring awards". */
export async function openStoredBatch(
  page: Page,
  { recipients, design = buildDesign(), imageBytesByPath = {} }: StoredBatch,
): Promise<void> {
  const { batch } = await storeDatabase(page, (database) =>
    insertReadyBatch(database, recipients, { design }),
  );
  for (const [path, bytes] of Object.entries(imageBytesByPath)) {
    await writeEntry(page, { ...FILE_STORE, key: createFakeFileStore().getDocumentUri(path) }, bytes);
  }
  await openApp(page);
  await page.getByRole('button', { name: batch.title }).click();
}
