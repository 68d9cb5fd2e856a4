import { cancel, listContents, NO_COMPRESSION, subscribe, unzip, zip } from 'react-native-zip-archive';
import { throwIfCancelled, type TaskControl } from '../domain/progress';
import { prepareTargetFile } from './fileStore';
import { ignoreRejection } from './ignoreRejection';
import { toStorageError } from './storageErrors';

export interface ZipEntry {
  path: string;
  /** The uncompressed size that the archive header declares. */
  size: number;
}

export interface ZipArchiver {
  /** Stores the contents of the directory without compression. Replaces `zipUri`, and leaves no partial file. */
  zipDirectory(directoryUri: string, zipUri: string, control?: TaskControl): Promise<void>;
  /** Lists files, not directories. Rejects if `zipUri` is not a readable archive. */
  listEntries(zipUri: string): Promise<ZipEntry[]>;
  extractEntries(
    zipUri: string,
    entryPaths: string[],
    directoryUri: string,
    control?: TaskControl,
  ): Promise<void>;
}

const PROGRESS_STEP_COUNT = 100;

// The library strips the scheme but does not percent-decode.
function toPath(uri: string): string {
  return decodeURIComponent(uri.replace('file://', ''));
}

// The `signal` option of the library rejects while the native task still writes. This waits for it to stop.
async function runArchiveTask(task: () => Promise<unknown>, control: TaskControl): Promise<void> {
  throwIfCancelled(control);
  const cancelTask = (): void => ignoreRejection(cancel());
  const subscription = subscribe(({ progress }) =>
    control.onProgress?.({
      completedCount: Math.round(progress * PROGRESS_STEP_COUNT),
      totalCount: PROGRESS_STEP_COUNT,
    }),
  );
  control.signal?.addEventListener('abort', cancelTask);
  try {
    await task();
  } catch (error) {
    if (!control.signal?.aborted) throw toStorageError(error);
  } finally {
    subscription.remove();
    control.signal?.removeEventListener('abort', cancelTask);
  }
  throwIfCancelled(control);
}

export const deviceZipArchiver: ZipArchiver = {
  async zipDirectory(directoryUri, zipUri, control = {}) {
    // Android adds to an existing archive.
    const zipFile = prepareTargetFile(zipUri);
    try {
      await runArchiveTask(() => zip(toPath(directoryUri), toPath(zipUri), NO_COMPRESSION), control);
    } catch (error) {
      if (zipFile.exists) zipFile.delete();
      throw error;
    }
  },
  async listEntries(zipUri) {
    const entries = await listContents(toPath(zipUri));
    return entries.filter((entry) => !entry.isDirectory).map(({ path, size }) => ({ path, size }));
  },
  async extractEntries(zipUri, entryPaths, directoryUri, control = {}) {
    // The library rejects an empty list.
    if (entryPaths.length === 0) return;
    await runArchiveTask(() => unzip(toPath(zipUri), toPath(directoryUri), { entries: entryPaths }), control);
  },
};
