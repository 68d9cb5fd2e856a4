import type { MemoryFileStore } from '../../dev/fakes/memoryFileStore';
import { generateId } from '../../src/domain/ids';
import type { DirectoryPicker, OutputDirectory } from '../../src/platform/directoryPicker';
import type { DocumentPicker, PickedDocument } from '../../src/platform/documentPicker';
import type { FileStore } from '../../src/platform/fileStore';
import { findFreeFileName, getFileName, joinUri } from '../../src/platform/fileUris';
import type { PhotoPicker, PhotoPickResult } from '../../src/platform/photoPicker';
import type { Scanner, ScanResult } from '../../src/platform/scanner';
import type { RecordedFile } from './fakeSenders';

export interface FakeDocumentPicker extends DocumentPicker {
  /** `size` is what the provider reports. It defaults to the length of the content. */
  queueDocument(name: string, content: Uint8Array | string, size?: number | null): void;
  queueCancellation(): void;
}

export interface FakePhotoPicker extends PhotoPicker {
  queuePhoto(bytes: Uint8Array): void;
  queueResult(result: PhotoPickResult): void;
}

export interface FakeScanner extends Scanner {
  queueScan(bytes: Uint8Array): void;
  queueResult(result: ScanResult): void;
}

export interface FakeDirectoryPicker extends DirectoryPicker {
  /** The files in the one directory that the user always chooses. */
  savedFiles: RecordedFile[];
  queueCancellation(): void;
}

function dequeueResult<Result>(results: Result[], methodName: string): Result {
  const result = results.shift();
  if (result === undefined) throw new Error(`${methodName} was called without a queued result`);
  return result;
}

// Android gives a picked image this extension whatever its content is.
function writePickedImage(fileStore: FileStore, bytes: Uint8Array): string {
  const uri = fileStore.getCacheUri(`ImagePicker/${generateId()}.jpeg`);
  fileStore.writeBytes(uri, bytes);
  return uri;
}

export function createFakeDocumentPicker(fileStore: MemoryFileStore): FakeDocumentPicker {
  const results: (PickedDocument | null)[] = [];
  return {
    pickDocument: async () => dequeueResult(results, 'pickDocument'),
    queueCancellation: () => results.push(null),
    queueDocument(name, content, size = Buffer.byteLength(content)) {
      results.push({ name, size, uri: fileStore.addExternalFile(Buffer.from(content)) });
    },
  };
}

export function createFakePhotoPicker(fileStore: FileStore): FakePhotoPicker {
  const results: PhotoPickResult[] = [];
  return {
    pickPhoto: async () => dequeueResult(results, 'pickPhoto'),
    queuePhoto: (bytes) => results.push({ status: 'picked', uri: writePickedImage(fileStore, bytes) }),
    queueResult: (result) => results.push(result),
  };
}

export function createFakeScanner(fileStore: FileStore): FakeScanner {
  const results: ScanResult[] = [];
  return {
    scanPage: async () => dequeueResult(results, 'scanPage'),
    queueScan: (bytes) => results.push({ status: 'scanned', uri: writePickedImage(fileStore, bytes) }),
    queueResult: (result) => results.push(result),
  };
}

export function createFakeDirectoryPicker(fileStore: FileStore): FakeDirectoryPicker {
  const savedFiles: RecordedFile[] = [];
  let isCancellationQueued = false;
  const directory: OutputDirectory = {
    async addFile(sourceUri, mimeType) {
      const bytes = await fileStore.readBytes(sourceUri);
      const takenNames = new Set(savedFiles.map((file) => file.fileName));
      const fileName = findFreeFileName(getFileName(sourceUri), takenNames);
      const uri = joinUri('content://directory', fileName);
      savedFiles.push({ uri, fileName, mimeType, bytes });
      return uri;
    },
    deleteFile(uri) {
      const index = savedFiles.findIndex((file) => file.uri === uri);
      if (index === -1) throw new Error(`uri must be a result of addFile, received ${uri}`);
      savedFiles.splice(index, 1);
    },
  };
  return {
    savedFiles,
    async pickDirectory() {
      const result = isCancellationQueued ? null : directory;
      isCancellationQueued = false;
      return result;
    },
    queueCancellation() {
      isCancellationQueued = true;
    },
  };
}
