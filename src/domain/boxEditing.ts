// Every length here is a fraction of the container. The functions are worklets, because gestures call them
// on the UI thread, and a worklet must be declared before the worklets that call it.
import { clamp } from './clamp';
import type { Point, RelativeBox, Size } from './geometry';

/** The direction from the centre of a box to one of its corners. */
export interface Corner {
  x: -1 | 1;
  y: -1 | 1;
}

export interface ResizeLimits {
  minSize: Size;
  isAspectLocked: boolean;
}

export const DEFAULT_MIN_BOX_SIZE: Size = { width: 0.04, height: 0.015 };

/** Moves `box` without letting it leave the container. */
export function moveBox(box: RelativeBox, offset: Point): RelativeBox {
  'worklet';
  return {
    x: clamp(box.x + offset.x, 0, 1 - box.width),
    y: clamp(box.y + offset.y, 0, 1 - box.height),
    width: box.width,
    height: box.height,
  };
}

/** On each axis, puts the centre of `box` on the first of `targets` that is within `tolerance`. */
export function snapBox(box: RelativeBox, targets: Point[], tolerance: Point): RelativeBox {
  'worklet';
  const centerX = box.x + box.width / 2;
  const centerY = box.y + box.height / 2;
  const targetX = targets.find(({ x }) => Math.abs(x - centerX) <= tolerance.x)?.x ?? centerX;
  const targetY = targets.find(({ y }) => Math.abs(y - centerY) <= tolerance.y)?.y ?? centerY;
  return moveBox(box, { x: targetX - centerX, y: targetY - centerY });
}

function growSize(size: Size, growth: Point, maxSize: Size, { minSize, isAspectLocked }: ResizeLimits): Size {
  'worklet';
  if (!isAspectLocked) {
    return {
      width: clamp(size.width + growth.x, minSize.width, maxSize.width),
      height: clamp(size.height + growth.y, minSize.height, maxSize.height),
    };
  }
  const scale = clamp(
    1 + (growth.x + growth.y) / (size.width + size.height),
    Math.max(minSize.width / size.width, minSize.height / size.height),
    Math.min(maxSize.width / size.width, maxSize.height / size.height),
  );
  return { width: size.width * scale, height: size.height * scale };
}

/** Moves one corner by `offset`. The opposite corner stays. */
export function resizeFromCorner(
  box: RelativeBox,
  corner: Corner,
  offset: Point,
  limits: ResizeLimits,
): RelativeBox {
  'worklet';
  const right = box.x + box.width;
  const bottom = box.y + box.height;
  const maxSize = { width: corner.x > 0 ? 1 - box.x : right, height: corner.y > 0 ? 1 - box.y : bottom };
  const { width, height } = growSize(
    box,
    { x: offset.x * corner.x, y: offset.y * corner.y },
    maxSize,
    limits,
  );
  return {
    x: corner.x > 0 ? box.x : right - width,
    y: corner.y > 0 ? box.y : bottom - height,
    width,
    height,
  };
}

/** Adds `growth` to the size of `box`. The centre stays, unless the box would leave the container. */
export function resizeFromCenter(box: RelativeBox, growth: Point, limits: ResizeLimits): RelativeBox {
  const { width, height } = growSize(box, growth, { width: 1, height: 1 }, limits);
  return moveBox({ ...box, width, height }, { x: (box.width - width) / 2, y: (box.height - height) / 2 });
}
