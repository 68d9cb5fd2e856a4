import type { StoredImage } from '../../domain/assets';
import { hasTransparentPixels } from '../../domain/pixelGrid';
import type { ImageEdit, ImageFormat } from '../../platform/imageProcessor';
import { createImagePath } from './imageDirectory';
import { readImageHeader, type ImageHeader } from './imageHeader';
import { readPixelGrid, type ImageContext } from './readPixelGrid';

/** JPEG turns transparent pixels black, so it is used for opaque photos only. */
async function chooseFormat(
  context: ImageContext,
  sourceUri: string,
  { type }: ImageHeader,
): Promise<ImageFormat> {
  if (type === 'heic') return hasTransparentPixels(await readPixelGrid(context, sourceUri)) ? 'png' : 'jpg';
  return type === 'jpeg' ? 'jpg' : 'png';
}

/**
 * Re-encodes the file at `sourceUri` into the image directory, which applies its EXIF orientation and removes
 * its metadata. The source stays. Throws `imageUnreadable` or `imageTooLarge`.
 */
export async function storeImage(
  context: ImageContext,
  sourceUri: string,
  edit: Omit<ImageEdit, 'format'>,
): Promise<StoredImage> {
  const { fileStore, imageProcessor } = context;
  const header = readImageHeader(fileStore, sourceUri);
  const format = await chooseFormat(context, sourceUri, header);
  const { uri, width, height } = await imageProcessor.encodeImage(sourceUri, { ...edit, format });
  const path = createImagePath(format);
  try {
    await fileStore.moveFile(uri, fileStore.getDocumentUri(path));
  } finally {
    fileStore.deleteFile(uri);
  }
  return { path, width, height };
}
