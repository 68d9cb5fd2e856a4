// Images are only added, never replaced or deleted, and one transaction then switches the rows. At any moment
// the database is therefore all old or all new, with every image that it references. Start-up maintenance
// deletes the images of the other state.
import { listReferencedImagePaths } from '../../db/imageReferenceRepository';
import { getSettings, updateSettings } from '../../db/settingsRepository';
import { renameStagedImage, replaceWithStagedRows } from '../../db/stagingRepository';
import { mergeRestoredSettings } from '../../domain/backup/manifest';
import { areBytesEqual } from '../../domain/bytes';
import { completeStep, yieldToEventLoop, type TaskControl } from '../../domain/progress';
import { joinUri } from '../../platform/fileUris';
import { runWithHandle } from '../../platform/runWithHandle';
import { createImagePath } from '../images/imageDirectory';
import type { ServiceContext } from '../serviceContext';
import { CHUNK_LENGTH } from './fileAccess';
import type { StagedBackup } from './stageArchive';

/** Compares digests, because the native hash is faster than a loop over the bytes in JavaScript. */
async function areFilesEqual(
  { cipher, fileStore }: ServiceContext,
  firstUri: string,
  secondUri: string,
): Promise<boolean> {
  const size = fileStore.getFileSize(firstUri);
  if (fileStore.getFileSize(secondUri) !== size) return false;
  return runWithHandle(fileStore.openReader(firstUri), (firstReader) =>
    runWithHandle(fileStore.openReader(secondUri), async (secondReader) => {
      for (let offset = 0; offset < size; offset += CHUNK_LENGTH) {
        const firstDigest = await cipher.computeDigest(firstReader.readBytes(CHUNK_LENGTH));
        const secondDigest = await cipher.computeDigest(secondReader.readBytes(CHUNK_LENGTH));
        if (!areBytesEqual(firstDigest, secondDigest)) return false;
        await yieldToEventLoop();
      }
      return true;
    }),
  );
}

/** Resolves to null if the image is stored already, and to a new path if `path` holds other content. */
async function chooseTargetPath(
  context: ServiceContext,
  stagedUri: string,
  path: string,
): Promise<string | null> {
  const storedUri = context.fileStore.getDocumentUri(path);
  if (!context.fileStore.hasFile(storedUri)) return path;
  if (await areFilesEqual(context, stagedUri, storedUri)) return null;
  return createImagePath(path.endsWith('.png') ? 'png' : 'jpg');
}

/** Asks the database, because an error from a change listener arrives after the transaction has committed. */
function deleteUnlessReferenced({ database, fileStore }: ServiceContext, paths: string[]): void {
  const referencedPaths = new Set(listReferencedImagePaths(database));
  for (const path of paths) {
    if (!referencedPaths.has(path)) fileStore.deleteFile(fileStore.getDocumentUri(path));
  }
}

export async function commitRestore(
  context: ServiceContext,
  backup: StagedBackup,
  control: TaskControl,
): Promise<void> {
  const { database, fileStore } = context;
  const { directoryUri, schemaName, manifest, imagePaths } = backup;
  // The last step is the transaction.
  const stepCount = imagePaths.length + 1;
  const addedPaths: string[] = [];
  try {
    await completeStep(control, 0, stepCount);
    for (const [index, path] of imagePaths.entries()) {
      const stagedUri = joinUri(directoryUri, path);
      const targetPath = await chooseTargetPath(context, stagedUri, path);
      if (targetPath !== null) {
        addedPaths.push(targetPath);
        await fileStore.moveFile(stagedUri, fileStore.getDocumentUri(targetPath));
        if (targetPath !== path) renameStagedImage(database, schemaName, path, targetPath);
      }
      await completeStep(control, index + 1, stepCount);
    }
    database.runTransaction(() => {
      replaceWithStagedRows(database, schemaName);
      updateSettings(database, mergeRestoredSettings(getSettings(database), manifest));
    });
  } catch (error) {
    deleteUnlessReferenced(context, addedPaths);
    throw error;
  }
}
