import { Asset } from 'expo-asset';
import { createStore, del, entries, get, keys, set } from 'idb-keyval';
import type { InitSqlJsStatic } from 'sql.js';
import type { SqlConnection } from '../../src/db/database';
import type { FileStore } from '../../src/platform/fileStore';
import { createMemoryFileStore } from '../fakes/memoryFileStore';
import { createSqlJsConnection } from '../fakes/sqlJsConnection';
import { createBlobUrl } from './browserFiles';

const DATABASE_KEY = 'conferra.db';
const SAVE_DELAY_MS = 150;
const ATTACHED_DATABASES_QUERY = "SELECT name FROM pragma_database_list WHERE name NOT IN ('main', 'temp')";

interface Persistent {
  /** Resolves when IndexedDB holds every change so far. */
  flushChanges(): Promise<unknown>;
}

/** Returns an in-memory SQLite database that is copied to IndexedDB shortly after each write. */
export async function loadBrowserConnection(): Promise<SqlConnection & Persistent> {
  const initSqlJs: InitSqlJsStatic = require('sql.js/dist/sql-wasm-browser.js');
  const wasmAsset = Asset.fromModule(require('sql.js/dist/sql-wasm-browser.wasm'));
  const sqlJs = await initSqlJs({ locateFile: () => wasmAsset.uri });
  const connection = createSqlJsConnection(sqlJs, await get(DATABASE_KEY));
  let saveTimeout: ReturnType<typeof setTimeout> | undefined;

  async function flushChanges(): Promise<void> {
    clearTimeout(saveTimeout);
    saveTimeout = undefined;
    // `exportFile` reopens SQLite, which would drop the staging database of a restore. Detaching schedules a save.
    if (connection.selectRows(ATTACHED_DATABASES_QUERY).length > 0) return;
    await set(DATABASE_KEY, connection.exportFile());
  }

  function scheduleSave(): void {
    saveTimeout ??= setTimeout(flushChanges, SAVE_DELAY_MS);
  }

  return {
    ...connection,
    flushChanges,
    executeScript(sql) {
      scheduleSave();
      connection.executeScript(sql);
    },
    runStatement(sql, parameters) {
      scheduleSave();
      return connection.runStatement(sql, parameters);
    },
  };
}

/** Returns in-memory files that are copied to IndexedDB, and shown through blob URLs. */
export async function loadBrowserFileStore(): Promise<FileStore & Persistent> {
  const objectStore = createStore('conferra', 'files');
  const blobUrls = new Map<string, string>();
  const fileStore = createMemoryFileStore({
    initialFiles: await entries<string, Uint8Array>(objectStore),
    onChange(uri, bytes) {
      URL.revokeObjectURL(blobUrls.get(uri) ?? '');
      blobUrls.delete(uri);
      void (bytes ? set(uri, bytes, objectStore) : del(uri, objectStore));
    },
  });

  function getBlobUrl(uri: string): string {
    const blobUrl = blobUrls.get(uri) ?? createBlobUrl(fileStore.openReader(uri).readBytes(Infinity));
    blobUrls.set(uri, blobUrl);
    return blobUrl;
  }

  return {
    ...fileStore,
    getImageSource: (uri) => ({ uri: fileStore.hasFile(uri) ? getBlobUrl(uri) : uri }),
    // IndexedDB starts a read only after the earlier writes have finished.
    flushChanges: () => keys(objectStore),
  };
}
