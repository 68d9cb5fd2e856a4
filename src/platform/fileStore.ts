import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { BYTES_PER_MEGABYTE } from '../domain/limits';
import { joinUri } from './fileUris';
import { createDiskFullError, toStorageError } from './storageErrors';

export interface ChunkReader {
  /** Returns fewer than `length` bytes only at the end of the file. */
  readBytes(length: number): Uint8Array;
  close(): void;
}

export interface ChunkWriter {
  writeBytes(bytes: Uint8Array): void;
  close(): void;
}

/** The files of the app, by `file://` URI. Writes, copies and moves create parent directories and replace the target. */
export interface FileStore {
  /** `relativePath` has `/` separators and is not percent-encoded. */
  getDocumentUri(relativePath: string): string;
  getCacheUri(relativePath: string): string;
  /** Returns the source with which an image view shows the file at `uri`. */
  getImageSource(uri: string): { uri: string };
  hasFile(uri: string): boolean;
  getFileSize(uri: string): number;
  getFreeSpace(): number;
  /** Returns the names of the files and directories in `directoryUri`, or none if it does not exist. */
  listNames(directoryUri: string): string[];
  readBytes(uri: string): Promise<Uint8Array>;
  readBase64(uri: string): Promise<string>;
  writeBytes(uri: string, bytes: Uint8Array): void;
  writeBase64(uri: string, base64: string): void;
  openReader(uri: string): ChunkReader;
  openWriter(uri: string): ChunkWriter;
  /** `sourceUri` may be a `content://` URI from a picker or another app. */
  copyFile(sourceUri: string, targetUri: string): Promise<void>;
  moveFile(sourceUri: string, targetUri: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(uri: string): void;
  /** Deletes recursively, and does nothing if the directory does not exist. */
  deleteDirectory(uri: string): void;
}

const LOW_FREE_SPACE = 16 * BYTES_PER_MEGABYTE;

// iOS localizes its error messages, so the free space identifies a full disk too.
function throwWriteError(error: unknown): never {
  throw Paths.availableDiskSpace < LOW_FREE_SPACE ? createDiskFullError(error) : toStorageError(error);
}

function runWrite<Result>(write: () => Result): Result {
  try {
    return write();
  } catch (error) {
    throwWriteError(error);
  }
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Returns the file at `uri`, with its parent directories created and any previous content deleted. */
export function prepareTargetFile(uri: string): File {
  const file = new File(uri);
  runWrite(() => file.parentDirectory.create({ intermediates: true, idempotent: true }));
  deleteIfPresent(file);
  return file;
}

function createEmptyFile(uri: string): File {
  const file = prepareTargetFile(uri);
  file.create();
  return file;
}

async function copyFile(sourceUri: string, targetUri: string): Promise<void> {
  const source = new File(sourceUri);
  const target = prepareTargetFile(targetUri);
  await source.copy(target);
  // Android copies as many bytes as the file descriptor reports, which is 0 if a provider streams through a pipe.
  if (target.size === 0 && sourceUri.startsWith('content://')) target.write(await source.bytes());
}

export const deviceFileStore: FileStore = {
  getDocumentUri: (relativePath) => joinUri(Paths.document.uri, relativePath),
  getCacheUri: (relativePath) => joinUri(Paths.cache.uri, relativePath),
  getImageSource: (uri) => ({ uri }),
  hasFile: (uri) => new File(uri).exists,
  getFileSize: (uri) => new File(uri).size,
  getFreeSpace: () => Paths.availableDiskSpace,
  listNames(directoryUri) {
    const directory = new Directory(directoryUri);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  readBytes: async (uri) => new File(uri).bytes(),
  readBase64: async (uri) => new File(uri).base64(),
  writeBytes: (uri, bytes) => runWrite(() => createEmptyFile(uri).write(bytes)),
  writeBase64: (uri, base64) => runWrite(() => createEmptyFile(uri).write(base64, { encoding: 'base64' })),
  openReader: (uri) => new File(uri).open(FileMode.ReadOnly),
  openWriter(uri) {
    const handle = runWrite(() => createEmptyFile(uri).open(FileMode.WriteOnly));
    return {
      writeBytes: (bytes) => runWrite(() => handle.writeBytes(bytes)),
      close: () => runWrite(() => handle.close()),
    };
  },
  copyFile: (sourceUri, targetUri) => copyFile(sourceUri, targetUri).catch(throwWriteError),
  moveFile: async (sourceUri, targetUri) =>
    new File(sourceUri).move(prepareTargetFile(targetUri)).catch(throwWriteError),
  deleteFile: (uri) => deleteIfPresent(new File(uri)),
  deleteDirectory: (uri) => deleteIfPresent(new Directory(uri)),
};
