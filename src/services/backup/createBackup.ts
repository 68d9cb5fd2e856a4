import { isEntryAllowed, listPages, MANIFEST_PATH } from '../../domain/backup/archiveEntries';
import type { ContentCounts } from '../../domain/backup/contentCounts';
import { toCalendarDate } from '../../domain/calendarDate';
import { AppError } from '../../domain/errors';
import { createStageControl, throwIfCancelled, type TaskControl } from '../../domain/progress';
import type { FileStore } from '../../platform/fileStore';
import { joinUri } from '../../platform/fileUris';
import type { OutputFile } from '../../platform/shareSheet';
import type { ZipEntry } from '../../platform/zipArchiver';
import { createOutputFile, runInScratchDirectory } from '../files/outputFiles';
import type { ServiceContext } from '../serviceContext';
import { openContainer, writeContainer } from './container';
import { assertBackupSpace, sumSizes } from './fileAccess';
import { writeSnapshot, type Snapshot } from './writeSnapshot';

export interface BackupFile extends OutputFile {
  createdAt: string;
  /** In bytes. */
  size: number;
  isEncrypted: boolean;
  counts: ContentCounts;
}

// With any other type, an Android document provider appends its own extension.
const MIME_TYPE = 'application/octet-stream';

async function copyImages(
  fileStore: FileStore,
  paths: string[],
  directoryUri: string,
  control: TaskControl,
): Promise<void> {
  for (const [index, path] of paths.entries()) {
    throwIfCancelled(control);
    await fileStore.copyFile(fileStore.getDocumentUri(path), joinUri(directoryUri, path));
    control.onProgress?.({ completedCount: index + 1, totalCount: paths.length });
  }
}

function assertArchiveComplete(entries: ZipEntry[], expectedEntries: ZipEntry[]): void {
  const sizesByPath = new Map(entries.map(({ path, size }) => [path, size]));
  const invalidEntry =
    expectedEntries.find(({ path, size }) => sizesByPath.get(path) !== size) ??
    entries.find((entry) => !isEntryAllowed(entry));
  if (invalidEntry) {
    throw new AppError(
      'backupUnverified',
      `The entry ${invalidEntry.path} is absent, incomplete or not allowed`,
    );
  }
}

async function writeArchive(
  context: ServiceContext,
  zipUri: string,
  control: TaskControl,
): Promise<Snapshot> {
  const { fileStore, zipArchiver } = context;
  return runInScratchDirectory(fileStore, async (directoryUri) => {
    const snapshot = await writeSnapshot(context, directoryUri, createStageControl(control, 0, 50));
    const jsonPaths = [MANIFEST_PATH, ...listPages(snapshot.manifest).map(({ path }) => path)];
    const jsonEntries = jsonPaths.map((path) => ({
      path,
      size: fileStore.getFileSize(joinUri(directoryUri, path)),
    }));
    const imageEntries = snapshot.imagePaths.map((path) => ({
      path,
      size: fileStore.getFileSize(fileStore.getDocumentUri(path)),
    }));
    // Two copies exist at a time: this directory and the archive, then the archive and the container.
    assertBackupSpace(fileStore, sumSizes(jsonEntries) + 2 * sumSizes(imageEntries));

    await copyImages(fileStore, snapshot.imagePaths, directoryUri, createStageControl(control, 50, 70));
    await zipArchiver.zipDirectory(directoryUri, zipUri, createStageControl(control, 70, 100));
    assertArchiveComplete(await zipArchiver.listEntries(zipUri), [...jsonEntries, ...imageEntries]);
    return snapshot;
  });
}

/**
 * Writes all data to one file in the cache, encrypted unless `password` is null. No other file outlives the
 * call. Rejects with `cancelled`, `backupNeedsSpace`, `diskFull` or `backupUnverified`.
 */
export async function createBackup(
  context: ServiceContext,
  password: string | null,
  control: TaskControl = {},
): Promise<BackupFile> {
  const { clock, fileStore } = context;
  const fileName = `Conferra ${toCalendarDate(clock.getTime())}.cfbackup`;
  const archivePercent = password === null ? 80 : 35;
  return runInScratchDirectory(fileStore, async (directoryUri) => {
    const payloadUri = joinUri(directoryUri, 'payload.zip');
    const { manifest, counts } = await writeArchive(
      context,
      payloadUri,
      createStageControl(control, 0, archivePercent),
    );
    const file = await createOutputFile(context, { fileName, mimeType: MIME_TYPE }, async (containerUri) => {
      const containerControl = createStageControl(control, archivePercent, 100);
      await writeContainer(context, { payloadUri, containerUri, password }, containerControl);
      await openContainer(context, containerUri).catch((cause) => {
        throw new AppError('backupUnverified', 'The written container has an invalid header or size', {
          cause,
        });
      });
    });
    const size = fileStore.getFileSize(file.uri);
    return { ...file, createdAt: manifest.createdAt, size, isEncrypted: password !== null, counts };
  });
}
