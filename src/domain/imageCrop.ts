import type { RelativeBox, Size } from './geometry';

/** Clockwise degrees. */
export type Rotation = 0 | 90 | 180 | 270;

export interface ImageCrop {
  rotation: Rotation;
  /** Relative to the rotated image. */
  box: RelativeBox;
}

export const FULL_IMAGE_CROP: ImageCrop = { rotation: 0, box: { x: 0, y: 0, width: 1, height: 1 } };

export const MIN_CROP_SIZE: Size = { width: 0.2, height: 0.2 };

const NEXT_ROTATIONS: Record<Rotation, Rotation> = { 0: 90, 90: 180, 180: 270, 270: 0 };

/** Turns the image clockwise by 90 degrees. The box turns with it, and keeps the same pixels. */
export function rotateCrop({ rotation, box }: ImageCrop): ImageCrop {
  return {
    rotation: NEXT_ROTATIONS[rotation],
    box: { x: 1 - box.y - box.height, y: box.x, width: box.height, height: box.width },
  };
}

export function rotateSize({ width, height }: Size, rotation: Rotation): Size {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}
