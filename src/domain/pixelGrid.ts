import { clamp } from './clamp';
import { formatColor, MAX_CHANNEL_VALUE } from './colors';
import { toAbsoluteBox, type RelativeBox, type Size } from './geometry';

/** A small copy of an image. */
export interface PixelGrid extends Size {
  /** Red, green, blue and alpha of each pixel, row by row. */
  channels: Uint8Array;
}

const CHANNEL_COUNT = 4;
const ALPHA_OFFSET = 3;
/** In pixels of the grid. */
const SAMPLE_MARGIN = 2;

/** Resampling can leave an edge slightly translucent, so only pixels below half opacity count. */
export function hasTransparentPixels({ channels }: PixelGrid): boolean {
  return channels.some(
    (value, index) => index % CHANNEL_COUNT === ALPHA_OFFSET && value < MAX_CHANNEL_VALUE / 2,
  );
}

/** Returns the red, green and blue of a pixel as it appears on a white page. */
function getPixelOverWhite({ channels, width }: PixelGrid, x: number, y: number): number[] {
  const offset = (y * width + x) * CHANNEL_COUNT;
  const opacity = channels[offset + ALPHA_OFFSET] / MAX_CHANNEL_VALUE;
  return [0, 1, 2].map((index) =>
    Math.round(channels[offset + index] * opacity + MAX_CHANNEL_VALUE * (1 - opacity)),
  );
}

/** Returns the pixels on a rectangle just outside `box`, or on the edge of the grid where `box` reaches it. */
function listSurroundingPixels(grid: PixelGrid, box: RelativeBox): number[][] {
  const { x, y, width, height } = toAbsoluteBox(box, grid);
  const toIndex = (position: number, length: number): number => clamp(Math.floor(position), 0, length - 1);
  const [left, right] = [x - SAMPLE_MARGIN, x + width + SAMPLE_MARGIN].map((value) =>
    toIndex(value, grid.width),
  );
  const [top, bottom] = [y - SAMPLE_MARGIN, y + height + SAMPLE_MARGIN].map((value) =>
    toIndex(value, grid.height),
  );

  const pixels: number[][] = [];
  for (let column = left; column <= right; column += 1) {
    pixels.push(getPixelOverWhite(grid, column, top), getPixelOverWhite(grid, column, bottom));
  }
  for (let row = top; row <= bottom; row += 1) {
    pixels.push(getPixelOverWhite(grid, left, row), getPixelOverWhite(grid, right, row));
  }
  return pixels;
}

/** Returns the `#RRGGBB` colour of the paper around `box`. The median ignores print that crosses it. */
export function samplePaperColor(grid: PixelGrid, box: RelativeBox): string {
  const getBrightness = ([red, green, blue]: number[]): number => red + green + blue;
  const pixels = listSurroundingPixels(grid, box).sort(
    (first, second) => getBrightness(first) - getBrightness(second),
  );
  return formatColor(pixels[Math.floor(pixels.length / 2)]);
}
