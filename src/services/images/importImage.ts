import type { StoredImage } from '../../domain/assets';
import { AppError } from '../../domain/errors';
import { joinUri } from '../../platform/fileUris';
import { runInScratchDirectory } from '../files/outputFiles';
import type { ServiceContext } from '../serviceContext';
import { storeImage } from './storeImage';

export type ImageOrigin = 'scanner' | 'photos' | 'files';

async function requestScanUri({ scanner }: ServiceContext): Promise<string | null> {
  const result = await scanner.scanPage();
  if (result.status === 'denied') throw new AppError('cameraAccessDenied', 'scanPage returned status denied');
  if (result.status === 'unavailable')
    throw new AppError('scannerUnavailable', 'scanPage returned status unavailable');
  return result.status === 'scanned' ? result.uri : null;
}

async function requestPhotoUri({ photoPicker }: ServiceContext): Promise<string | null> {
  const result = await photoPicker.pickPhoto();
  if (result.status === 'denied') throw new AppError('photoAccessDenied', 'pickPhoto returned status denied');
  return result.status === 'picked' ? result.uri : null;
}

async function requestFileUri({ documentPicker }: ServiceContext): Promise<string | null> {
  return (await documentPicker.pickDocument())?.uri ?? null;
}

const URI_REQUESTS = { scanner: requestScanUri, photos: requestPhotoUri, files: requestFileUri };

/** Lets the user scan or pick an image, and stores it. Resolves to null on cancellation. */
export async function importImage(
  context: ServiceContext,
  origin: ImageOrigin,
  maxEdgeLength: number,
): Promise<StoredImage | null> {
  const { fileStore } = context;
  const pickedUri = await URI_REQUESTS[origin](context);
  if (pickedUri === null) return null;

  return runInScratchDirectory(fileStore, async (directoryUri) => {
    const sourceUri = joinUri(directoryUri, 'source');
    // A file in the cache is the temporary copy of a picker. Any other file belongs to the user.
    if (pickedUri.startsWith(fileStore.getCacheUri(''))) await fileStore.moveFile(pickedUri, sourceUri);
    else await fileStore.copyFile(pickedUri, sourceUri);
    return storeImage(context, sourceUri, { maxEdgeLength });
  });
}
