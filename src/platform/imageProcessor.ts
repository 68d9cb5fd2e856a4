import type { RelativeBox, Size } from '../domain/geometry';

export type ImageFormat = 'png' | 'jpg';

/** The steps apply in this order, after the EXIF orientation. */
export interface ImageEdit {
  /** Clockwise degrees. */
  rotation?: 0 | 90 | 180 | 270;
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
