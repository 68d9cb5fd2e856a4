import type { View } from 'react-native';
import type { Size } from '../domain/geometry';
import type { ImageFormat } from './imageProcessor';

/** `width` and `height` are pixels. */
export interface CaptureOptions extends Size {
  format: ImageFormat;
  outputUri: string;
}

export interface ViewCapturer {
  /** `view` must be laid out at the output size divided by the pixel ratio. */
  captureView(view: View, options: CaptureOptions): Promise<void>;
}
