// Work in progress is in `scratch/`, and only finished files are in `exports/`. Both are in the cache.
import { generateId } from '../../domain/ids';
import { BYTES_PER_MEGABYTE } from '../../domain/limits';
import type { FileStore } from '../../platform/fileStore';
import { joinUri } from '../../platform/fileUris';
import type { OutputFile } from '../../platform/shareSheet';
import { createDiskFullError } from '../../platform/storageErrors';
import type { ServiceContext } from '../serviceContext';

type OutputContext = Pick<ServiceContext, 'fileStore' | 'clock'>;

const SCRATCH_PATH = 'scratch';
const EXPORTS_PATH = 'exports';
/** Where the pickers, the scanner and other native modules leave results that the app has not moved. */
const NATIVE_MODULE_PATHS = ['Print', 'ImageManipulator', 'ImagePicker', 'DocumentPicker', 'scans'];

const MINUTE_MS = 60_000;
/** The receiving app may still read a file after the share sheet has returned. */
const MIN_RETENTION_MS = 10 * MINUTE_MS;
const MAX_RETENTION_MS = 120 * MINUTE_MS;
const MAX_RETAINED_BYTE_COUNT = 100 * BYTES_PER_MEGABYTE;

const activeScratchUris = new Set<string>();

/** Throws `diskFull` unless the device has `byteCount` bytes free. */
export function assertFreeSpace(fileStore: FileStore, byteCount: number): void {
  if (fileStore.getFreeSpace() < byteCount) throw createDiskFullError();
}

/** Gives `task` the URI of a new directory, and deletes that directory however `task` ends. */
export async function runInScratchDirectory<Result>(
  fileStore: FileStore,
  task: (directoryUri: string) => Promise<Result>,
): Promise<Result> {
  const directoryUri = fileStore.getCacheUri(`${SCRATCH_PATH}/${generateId()}`);
  activeScratchUris.add(directoryUri);
  try {
    return await task(directoryUri);
  } finally {
    activeScratchUris.delete(directoryUri);
    fileStore.deleteDirectory(directoryUri);
  }
}

function getDirectorySize(fileStore: FileStore, directoryUri: string): number {
  return fileStore
    .listNames(directoryUri)
    .reduce((byteCount, name) => byteCount + fileStore.getFileSize(joinUri(directoryUri, name)), 0);
}

function purgeExpiredExports({ fileStore, clock }: OutputContext): void {
  const nowMs = clock.getTime().getTime();
  // The name starts with the creation time. The absolute difference covers a clock that was set back.
  const exports = fileStore
    .listNames(fileStore.getCacheUri(EXPORTS_PATH))
    .map((name) => ({ name, ageMs: Math.abs(nowMs - parseInt(name, 10)) }))
    .filter(({ ageMs }) => ageMs > MIN_RETENTION_MS)
    .sort((first, second) => first.ageMs - second.ageMs);

  let totalByteCount = 0;
  for (const { name, ageMs } of exports) {
    const directoryUri = fileStore.getCacheUri(`${EXPORTS_PATH}/${name}`);
    totalByteCount += getDirectorySize(fileStore, directoryUri);
    if (ageMs > MAX_RETENTION_MS || totalByteCount > MAX_RETAINED_BYTE_COUNT) {
      fileStore.deleteDirectory(directoryUri);
    }
  }
}

/**
 * Creates a file that is meant to leave the app, and purges expired ones. `writeContent` writes it at the given
 * URI. If `writeContent` throws, nothing stays on disk.
 */
export async function createOutputFile(
  context: OutputContext,
  { fileName, mimeType }: Omit<OutputFile, 'uri'>,
  writeContent: (uri: string) => Promise<void> | void,
): Promise<OutputFile> {
  const { fileStore, clock } = context;
  purgeExpiredExports(context);
  return runInScratchDirectory(fileStore, async (directoryUri) => {
    const scratchUri = joinUri(directoryUri, fileName);
    await writeContent(scratchUri);
    const directoryName = `${clock.getTime().getTime()}-${generateId()}`;
    const uri = fileStore.getCacheUri(`${EXPORTS_PATH}/${directoryName}/${fileName}`);
    await fileStore.moveFile(scratchUri, uri);
    return { uri, fileName, mimeType };
  });
}

/** Deletes the exports and the unfinished work of earlier launches. Call it at start-up only. */
export function purgeTemporaryFiles({ fileStore }: Pick<ServiceContext, 'fileStore'>): void {
  const abandonedUris = fileStore
    .listNames(fileStore.getCacheUri(SCRATCH_PATH))
    .map((name) => fileStore.getCacheUri(`${SCRATCH_PATH}/${name}`))
    .filter((uri) => !activeScratchUris.has(uri));
  const outputUris = [EXPORTS_PATH, ...NATIVE_MODULE_PATHS].map((path) => fileStore.getCacheUri(path));
  [...abandonedUris, ...outputUris].forEach((uri) => fileStore.deleteDirectory(uri));
}
