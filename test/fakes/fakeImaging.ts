import { crc32 } from 'node:zlib';
import { AppError } from '../../src/domain/errors';
import type { Size } from '../../src/domain/geometry';
import type { FileStore } from '../../src/platform/fileStore';
import { getPixelCrop, limitImageSize } from '../../src/platform/imageEditGeometry';
import type { ImageEdit, ImageProcessor } from '../../src/platform/imageProcessor';
import type { CaptureOptions, ViewCapturer } from '../../src/platform/viewCapturer';
import { buildImageBytes, readImageInfo } from '../support/imageBytes';

export interface FakeViewCapturer extends ViewCapturer {
  captures: CaptureOptions[];
}

export interface FakeImageProcessor extends ImageProcessor {
  edits: (ImageEdit & { sourceUri: string })[];
}

/** Writes a blank image of the requested format and size. */
export function createFakeViewCapturer(fileStore: FileStore): FakeViewCapturer {
  const captures: CaptureOptions[] = [];
  return {
    captures,
    async captureView(view, options) {
      captures.push(options);
      fileStore.writeBytes(options.outputUri, buildImageBytes(options.format, options, captures.length));
    },
  };
}

function decodeSize(bytes: Uint8Array): Size {
  try {
    return readImageInfo(bytes);
  } catch (cause) {
    throw new AppError('imageUnreadable', 'The source is not an image file', { cause });
  }
}

function getEditedSize(size: Size, { rotation = 0, crop, maxEdgeLength }: ImageEdit): Size {
  const rotatedSize = rotation % 180 === 0 ? size : { width: size.height, height: size.width };
  return limitImageSize(crop ? getPixelCrop(crop, rotatedSize) : rotatedSize, maxEdgeLength);
}

/** Writes a blank image of the size that the edit gives. Equal sources and edits give equal bytes. */
export function createFakeImageProcessor(fileStore: FileStore): FakeImageProcessor {
  const edits: FakeImageProcessor['edits'] = [];
  return {
    edits,
    async encodeImage(sourceUri, edit) {
      edits.push({ ...edit, sourceUri });
      const uri = fileStore.getCacheUri(`ImageManipulator/${edits.length}.${edit.format}`);
      const sourceBytes = await fileStore.readBytes(sourceUri);
      const size = getEditedSize(decodeSize(sourceBytes), edit);
      fileStore.writeBytes(uri, buildImageBytes(edit.format, size, crc32(sourceBytes)));
      return { uri, ...size };
    },
  };
}
