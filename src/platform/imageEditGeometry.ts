import { clamp } from '../domain/clamp';
import { toAbsoluteBox, type Box, type RelativeBox, type Size } from '../domain/geometry';

function roundWithin(value: number, min: number, max: number): number {
  return clamp(Math.round(value), min, max);
}

/** Returns `crop` in whole pixels inside `image`. The native modules throw on a crop that is out of bounds. */
export function getPixelCrop(crop: RelativeBox, image: Size): Box {
  const box = toAbsoluteBox(crop, image);
  const x = roundWithin(box.x, 0, image.width - 1);
  const y = roundWithin(box.y, 0, image.height - 1);
  return {
    x,
    y,
    width: roundWithin(box.width, 1, image.width - x),
    height: roundWithin(box.height, 1, image.height - y),
  };
}

/** Returns the size in whole pixels, reduced so that neither edge exceeds `maxEdgeLength`. */
export function limitImageSize({ width, height }: Size, maxEdgeLength: number): Size {
  const scale = Math.min(1, maxEdgeLength / Math.max(width, height));
  return { width: roundWithin(width * scale, 1, width), height: roundWithin(height * scale, 1, height) };
}
