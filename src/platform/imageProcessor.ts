import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import { AppError } from '../domain/errors';
import type { RelativeBox, Size } from '../domain/geometry';
import type { Rotation } from '../domain/imageCrop';
import { getPixelCrop, limitImageSize } from './imageEditGeometry';
import { createSerialQueue } from './serialQueue';
import { toStorageError } from './storageErrors';

export type ImageFormat = 'png' | 'jpg';

/** The steps apply in this order, after the EXIF orientation. */
export interface ImageEdit {
  rotation?: Rotation;
  crop?: RelativeBox;
  /** In pixels. A smaller image is not enlarged. */
  maxEdgeLength: number;
  format: ImageFormat;
}

export interface ImageFile extends Size {
  uri: string;
}

export interface ImageProcessor {
  /** Encodes the pixels into a new cache file without metadata. Throws `imageUnreadable` if decoding fails. */
  encodeImage(sourceUri: string, edit: ImageEdit): Promise<ImageFile>;
}

const SAVE_OPTIONS = {
  png: { format: SaveFormat.PNG },
  jpg: { format: SaveFormat.JPEG, compress: 0.9 },
};

async function decodeImage(context: ImageManipulatorContext, sourceUri: string): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } catch (cause) {
    throw new AppError('imageUnreadable', `sourceUri must be a decodable image, received ${sourceUri}`, {
      cause,
    });
  }
}

async function encodeImage(sourceUri: string, edit: ImageEdit): Promise<ImageFile> {
  const context = ImageManipulator.manipulate(sourceUri);
  let sourceImage: ImageRef | undefined;
  let outputImage: ImageRef | undefined;
  try {
    if (edit.rotation) context.rotate(edit.rotation);
    sourceImage = await decodeImage(context, sourceUri);

    const crop = edit.crop && getPixelCrop(edit.crop, sourceImage);
    if (crop) context.crop({ originX: crop.x, originY: crop.y, width: crop.width, height: crop.height });
    const size = crop ?? sourceImage;
    if (Math.max(size.width, size.height) > edit.maxEdgeLength) {
      context.resize(limitImageSize(size, edit.maxEdgeLength));
    }

    outputImage = await context.renderAsync();
    const { uri, width, height } = await outputImage.saveAsync(SAVE_OPTIONS[edit.format]);
    return { uri, width, height };
  } catch (error) {
    throw toStorageError(error);
  } finally {
    // The garbage collector frees a decoded bitmap late, and one can take 200 MB.
    sourceImage?.release();
    outputImage?.release();
    context.release();
  }
}

export function createDeviceImageProcessor(): ImageProcessor {
  const enqueueTask = createSerialQueue();
  return { encodeImage: (sourceUri, edit) => enqueueTask(() => encodeImage(sourceUri, edit)) };
}
