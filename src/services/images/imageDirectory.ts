import { listReferencedImagePaths } from '../../db/imageReferenceRepository';
import { generateId } from '../../domain/ids';
import type { ImageFormat } from '../../platform/imageProcessor';
import type { ServiceContext } from '../serviceContext';

const IMAGE_DIRECTORY = 'images';

/** An open screen may hold these before any record references them. */
const pathsCreatedSinceLaunch = new Set<string>();

/** Returns the path for a new StoredImage. */
export function createImagePath(format: ImageFormat): string {
  const path = `${IMAGE_DIRECTORY}/${generateId()}.${format}`;
  pathsCreatedSinceLaunch.add(path);
  return path;
}

/** Call it at start-up only: later, the undo history of the Editor may hold images that no record references. */
export function deleteUnreferencedImages({
  database,
  fileStore,
}: Pick<ServiceContext, 'database' | 'fileStore'>): void {
  const retainedPaths = new Set([...listReferencedImagePaths(database), ...pathsCreatedSinceLaunch]);
  fileStore
    .listNames(fileStore.getDocumentUri(IMAGE_DIRECTORY))
    .map((name) => `${IMAGE_DIRECTORY}/${name}`)
    .filter((path) => !retainedPaths.has(path))
    .forEach((path) => fileStore.deleteFile(fileStore.getDocumentUri(path)));
}
