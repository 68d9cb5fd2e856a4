import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { concatBytes } from '@noble/hashes/utils.js';
import type { ChunkReader, ChunkWriter, FileStore } from '../../src/platform/fileStore';
import { joinUri } from '../../src/platform/fileUris';
import { createDiskFullError } from '../../src/platform/storageErrors';

const DOCUMENT_URI = 'file:///app/documents';
const CACHE_URI = 'file:///app/cache';
const DEFAULT_FREE_SPACE = 8 * 1024 ** 3;

// Android rejects a URI that holds one of the excluded characters unencoded.
const APP_FILE_URI = /^file:\/\/\/app\/(documents|cache)(\/[^\s[\]|#?]*)?$/;

export interface MemoryFileStore extends FileStore {
  /** Returns the decoded relative paths of all files under `directoryUri`, sorted. */
  listFilePaths(directoryUri: string): string[];
  /** Adds a file of another app and returns its `content://` URI, which only `copyFile` accepts. */
  addExternalFile(bytes: Uint8Array): string;
  /** Writes use the free space up, and throw `diskFull` when they exceed it. */
  setFreeSpace(byteCount: number): void;
}

export interface MemoryFileStoreOptions {
  initialFiles?: [uri: string, bytes: Uint8Array][];
  /** `bytes` is null for a deleted file. */
  onChange?: (uri: string, bytes: Uint8Array | null) => void;
}

function assertAppUri(uri: string): void {
  if (!APP_FILE_URI.test(uri) || uri.includes('/../')) {
    throw new Error(`uri must be a percent-encoded file URI in a directory of the app, received ${uri}`);
  }
}

function assertOpen(isOpen: boolean): void {
  if (!isOpen) throw new Error('The file handle is closed');
}

function createChunkReader(bytes: Uint8Array): ChunkReader {
  let offset = 0;
  let isOpen = true;
  return {
    readBytes(length) {
      assertOpen(isOpen);
      const chunk = bytes.slice(offset, offset + length);
      offset += chunk.length;
      return chunk;
    },
    close() {
      isOpen = false;
    },
  };
}

export function createMemoryFileStore({
  initialFiles,
  onChange,
}: MemoryFileStoreOptions = {}): MemoryFileStore {
  const files = new Map(initialFiles);
  const externalFiles = new Map<string, Uint8Array>();
  let freeSpace = DEFAULT_FREE_SPACE;

  function findFile(uri: string): Uint8Array | undefined {
    assertAppUri(uri);
    return files.get(uri);
  }

  function getFile(uri: string): Uint8Array {
    const bytes = findFile(uri);
    if (!bytes) throw new Error(`uri must name an existing file, received ${uri}`);
    return bytes;
  }

  function assertFreeSpace(byteCount: number): void {
    if (byteCount > freeSpace) throw createDiskFullError();
  }

  function writeBytes(uri: string, bytes: Uint8Array): void {
    const addedByteCount = bytes.length - (findFile(uri)?.length ?? 0);
    assertFreeSpace(addedByteCount);
    freeSpace -= addedByteCount;
    files.set(uri, new Uint8Array(bytes));
    onChange?.(uri, getFile(uri));
  }

  function deleteFile(uri: string): void {
    freeSpace += findFile(uri)?.length ?? 0;
    if (files.delete(uri)) onChange?.(uri, null);
  }

  function listFilePaths(directoryUri: string): string[] {
    assertAppUri(directoryUri);
    const prefix = directoryUri.replace(/\/?$/, '/');
    return [...files.keys()]
      .filter((uri) => uri.startsWith(prefix))
      .map((uri) => decodeURIComponent(uri.slice(prefix.length)))
      .sort();
  }

  function openWriter(uri: string): ChunkWriter {
    const chunks: Uint8Array[] = [];
    let byteCount = 0;
    let isOpen = true;
    writeBytes(uri, new Uint8Array());
    return {
      writeBytes(bytes) {
        assertOpen(isOpen);
        assertFreeSpace(byteCount + bytes.length);
        byteCount += bytes.length;
        chunks.push(new Uint8Array(bytes));
      },
      close() {
        isOpen = false;
        writeBytes(uri, concatBytes(...chunks));
      },
    };
  }

  return {
    getDocumentUri: (relativePath) => joinUri(DOCUMENT_URI, relativePath),
    getCacheUri: (relativePath) => joinUri(CACHE_URI, relativePath),
    getImageSource: (uri) => ({ uri }),
    hasFile: (uri) => findFile(uri) !== undefined,
    getFileSize: (uri) => getFile(uri).length,
    getFreeSpace: () => freeSpace,
    listNames: (directoryUri) => [...new Set(listFilePaths(directoryUri).map((path) => path.split('/')[0]))],
    readBytes: async (uri) => getFile(uri).slice(),
    readBase64: async (uri) => toBase64(getFile(uri)),
    writeBytes,
    writeBase64: (uri, base64) => writeBytes(uri, fromBase64(base64)),
    openReader: (uri) => createChunkReader(getFile(uri)),
    openWriter,
    async copyFile(sourceUri, targetUri) {
      writeBytes(targetUri, externalFiles.get(sourceUri) ?? getFile(sourceUri));
    },
    async moveFile(sourceUri, targetUri) {
      const bytes = getFile(sourceUri);
      assertAppUri(targetUri);
      deleteFile(sourceUri);
      writeBytes(targetUri, bytes);
    },
    deleteFile,
    deleteDirectory: (uri) => listFilePaths(uri).forEach((path) => deleteFile(joinUri(uri, path))),
    listFilePaths,
    addExternalFile(bytes) {
      const uri = `content://documents/${externalFiles.size + 1}`;
      externalFiles.set(uri, bytes);
      return uri;
    },
    setFreeSpace(byteCount) {
      freeSpace = byteCount;
    },
  };
}
