import { clamp } from './clamp';
import type { Mask } from './design';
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

function rotateBox({ x, y, width, height }: RelativeBox): RelativeBox {
  return { x: 1 - y - height, y: x, width: height, height: width };
}

/** Turns the image clockwise by 90 degrees. The box turns with it, and keeps the same pixels. */
export function rotateCrop({ rotation, box }: ImageCrop): ImageCrop {
  return { rotation: NEXT_ROTATIONS[rotation], box: rotateBox(box) };
}

export function rotateSize({ width, height }: Size, rotation: Rotation): Size {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Makes `box`, which is relative to `crop`, relative to the whole image at `rotation`. */
function toImageBox(box: RelativeBox, crop: ImageCrop, rotation: Rotation): RelativeBox {
  const { x, y, width, height } = crop.box;
  let area: ImageCrop = {
    rotation: crop.rotation,
    box: {
      x: x + box.x * width,
      y: y + box.y * height,
      width: box.width * width,
      height: box.height * height,
    },
  };
  while (area.rotation !== rotation) area = rotateCrop(area);
  return area.box;
}

/** Returns the part of `imageBox` that is inside `cropBox`, relative to `cropBox`. */
function clipToCrop(imageBox: RelativeBox, cropBox: RelativeBox): RelativeBox {
  const toCropX = (x: number): number => clamp((x - cropBox.x) / cropBox.width, 0, 1);
  const toCropY = (y: number): number => clamp((y - cropBox.y) / cropBox.height, 0, 1);
  const x = toCropX(imageBox.x);
  const y = toCropY(imageBox.y);
  return {
    x,
    y,
    width: toCropX(imageBox.x + imageBox.width) - x,
    height: toCropY(imageBox.y + imageBox.height) - y,
  };
}

/** Returns masks that cover the same pixels under `newCrop`. A mask outside it is dropped. */
export function remapMasks(masks: Mask[], oldCrop: ImageCrop, newCrop: ImageCrop): Mask[] {
  return masks
    .map((mask) => ({
      ...mask,
      box: clipToCrop(toImageBox(mask.box, oldCrop, newCrop.rotation), newCrop.box),
    }))
    .filter(({ box }) => box.width > 0 && box.height > 0);
}
