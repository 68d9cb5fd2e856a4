import { Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { Size } from '../domain/geometry';
import type { FileStore } from './fileStore';
import type { ImageFormat } from './imageProcessor';
import { toStorageError } from './storageErrors';

/** `width` and `height` are pixels. */
export interface CaptureOptions extends Size {
  format: ImageFormat;
  outputUri: string;
}

export interface ViewCapturer {
  /** `view` must be laid out at the output size divided by the pixel ratio. */
  captureView(view: View, options: CaptureOptions): Promise<void>;
}

export const JPEG_QUALITY = 0.92;

export function createDeviceViewCapturer(fileStore: FileStore): ViewCapturer {
  return {
    async captureView(view, { width, height, format, outputUri }) {
      // iOS multiplies width and height by the screen scale, and its default mode can leave a large view blank.
      const platformOptions = Platform.OS === 'ios' ? { useRenderInContext: true } : { width, height };
      try {
        const location = await captureRef(view, {
          format,
          quality: JPEG_QUALITY,
          result: 'tmpfile',
          ...platformOptions,
        });
        // iOS returns a path, not a URI.
        const temporaryUri = location.startsWith('file://') ? location : `file://${encodeURI(location)}`;
        await fileStore.moveFile(temporaryUri, outputUri);
      } catch (error) {
        throw toStorageError(error);
      }
    },
  };
}
