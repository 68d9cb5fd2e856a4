import { hasTransparentPixels, samplePaperColor, type PixelGrid } from '../../../src/domain/pixelGrid';

const EDGE_LENGTH = 40;
const CREAM = [246, 238, 219, 255];
const SHADED_CREAM = [200, 192, 176, 255];
const RED = [200, 0, 0, 255];
const TRANSPARENT = [0, 0, 0, 0];
const CENTER_BOX = { x: 0.25, y: 0.25, width: 0.5, height: 0.5 };

function buildGrid(getPixel: (x: number, y: number) => number[]): PixelGrid {
  const pixels = Array.from({ length: EDGE_LENGTH ** 2 }, (_, index) =>
    getPixel(index % EDGE_LENGTH, Math.floor(index / EDGE_LENGTH)),
  );
  return { width: EDGE_LENGTH, height: EDGE_LENGTH, channels: Uint8Array.from(pixels.flat()) };
}

test('samplePaperColor ignores the seal that the box covers', () => {
  const grid = buildGrid((x, y) => (Math.abs(x - 20) <= 10 && Math.abs(y - 20) <= 10 ? RED : CREAM));

  expect(samplePaperColor(grid, CENTER_BOX)).toBe('#F6EEDB');
});

test('samplePaperColor ignores a printed line under the box', () => {
  expect(
    samplePaperColor(
      buildGrid((_, y) => (y > 30 ? RED : CREAM)),
      CENTER_BOX,
    ),
  ).toBe('#F6EEDB');
});

test('samplePaperColor follows a shadow at the edge of the paper', () => {
  const grid = buildGrid((x) => (x >= 28 ? SHADED_CREAM : CREAM));

  expect(samplePaperColor(grid, { x: 0.8, y: 0.8, width: 0.2, height: 0.2 })).toBe('#C8C0B0');
});

test('samplePaperColor returns white for a transparent form', () => {
  expect(
    samplePaperColor(
      buildGrid(() => TRANSPARENT),
      CENTER_BOX,
    ),
  ).toBe('#FFFFFF');
});

test.each([
  [TRANSPARENT, true],
  [CREAM, false],
])('hasTransparentPixels with the corner pixel %j is %s', (cornerPixel, expected) => {
  expect(hasTransparentPixels(buildGrid((x, y) => (x + y === 0 ? cornerPixel : RED)))).toBe(expected);
});
