import { imageDimensionsFromData, type ImageType } from 'image-dimensions';
import { AppError } from '../../domain/errors';
import type { Size } from '../../domain/geometry';
import { BYTES_PER_MEGABYTE, MAX_IMAGE_MEGAPIXELS } from '../../domain/limits';
import type { FileStore } from '../../platform/fileStore';

export interface ImageHeader extends Size {
  type: ImageType;
}

const PIXELS_PER_MEGAPIXEL = 1_000_000;
/** A camera may store a depth map and previews before the frame header of a JPEG. */
const MAX_HEADER_LENGTH = 8 * BYTES_PER_MEGABYTE;

/** Identifies an image without decoding it. Throws `imageUnreadable` or `imageTooLarge`. */
function parseImageHeader(bytes: Uint8Array): ImageHeader {
  const header = imageDimensionsFromData(bytes);
  if (!header || header.width < 1 || header.height < 1) {
    throw new AppError(
      'imageUnreadable',
      'bytes must start with a PNG, JPEG, HEIC, WebP, AVIF or GIF header',
    );
  }
  if (header.width * header.height > MAX_IMAGE_MEGAPIXELS * PIXELS_PER_MEGAPIXEL) {
    throw new AppError(
      'imageTooLarge',
      `An image must have at most ${MAX_IMAGE_MEGAPIXELS} megapixels, received ${header.width}x${header.height}`,
      { values: { limit: MAX_IMAGE_MEGAPIXELS } },
    );
  }
  return header;
}

export function readImageHeader(fileStore: FileStore, uri: string): ImageHeader {
  const reader = fileStore.openReader(uri);
  try {
    return parseImageHeader(reader.readBytes(Math.min(fileStore.getFileSize(uri), MAX_HEADER_LENGTH)));
  } finally {
    reader.close();
  }
}
