import { unzipSync, zipSync } from 'fflate';
import { throwIfCancelled, yieldToEventLoop, type TaskControl } from '../../src/domain/progress';
import type { FileStore } from '../../src/platform/fileStore';
import { joinUri } from '../../src/platform/fileUris';
import type { ZipArchiver, ZipEntry } from '../../src/platform/zipArchiver';

function listFilesRecursively(fileStore: FileStore, directoryUri: string): string[] {
  return fileStore.listNames(directoryUri).flatMap((name) => {
    const uri = joinUri(directoryUri, name);
    if (fileStore.hasFile(uri)) return [name];
    return listFilesRecursively(fileStore, uri).map((path) => `${name}/${path}`);
  });
}

async function processEntries(
  paths: string[],
  control: TaskControl,
  processEntry: (path: string) => Promise<void>,
): Promise<void> {
  await yieldToEventLoop();
  for (const [index, path] of paths.entries()) {
    throwIfCancelled(control);
    await processEntry(path);
    control.onProgress?.({ completedCount: index + 1, totalCount: paths.length });
  }
}

/** Reads and writes real ZIP files in memory. */
export function createFflateZipArchiver(fileStore: FileStore): ZipArchiver {
  return {
    async zipDirectory(directoryUri, zipUri, control = {}) {
      const entries: Record<string, Uint8Array> = {};
      fileStore.deleteFile(zipUri);
      await processEntries(listFilesRecursively(fileStore, directoryUri), control, async (path) => {
        entries[path] = await fileStore.readBytes(joinUri(directoryUri, path));
      });
      fileStore.writeBytes(zipUri, zipSync(entries, { level: 0 }));
    },
    async listEntries(zipUri) {
      const entries: ZipEntry[] = [];
      unzipSync(await fileStore.readBytes(zipUri), {
        filter({ name, originalSize }) {
          if (!name.endsWith('/')) entries.push({ path: name, size: originalSize });
          return false;
        },
      });
      return entries;
    },
    async extractEntries(zipUri, entryPaths, directoryUri, control = {}) {
      const entries = unzipSync(await fileStore.readBytes(zipUri), {
        filter: ({ name }) => entryPaths.includes(name),
      });
      await processEntries(Object.keys(entries), control, async (path) =>
        fileStore.writeBytes(joinUri(directoryUri, path), entries[path]),
      );
    },
  };
}
