import { getPixelSize } from '../../../src/domain/exportFormats';
import { setImageDensity } from '../../../src/domain/imageDensity';
import { buildImageBytes } from '../../support/imageBytes';

const SIZE = { width: 16, height: 8 };
const PHYS_CHUNK_300_DPI = '000000097048597300002e2300002e230178a53f76';

function toHex(bytes: Uint8Array): string {
  return Buffer.from(bytes).toString('hex');
}

test.each([
  ['a4', 'landscape', 'print', { width: 3508, height: 2480 }],
  ['a4', 'portrait', 'screen', { width: 1240, height: 1754 }],
  ['letter', 'portrait', 'print', { width: 2550, height: 3300 }],
] as const)('getPixelSize of %s %s for %s is %j', (paper, orientation, quality, expectedSize) => {
  expect(getPixelSize({ paper, orientation }, quality)).toEqual(expectedSize);
});

test('setImageDensity adds a pHYs chunk to a PNG and changes nothing else', () => {
  const png = buildImageBytes('png', SIZE);

  const parts = toHex(setImageDensity(png, 'png', 300)).split(PHYS_CHUNK_300_DPI);

  expect(parts).toHaveLength(2);
  expect(parts.join('')).toBe(toHex(png));
});

test('setImageDensity replaces the pHYs chunk that a PNG has', () => {
  const png = buildImageBytes('png', SIZE);

  expect(setImageDensity(setImageDensity(png, 'png', 72), 'png', 300)).toEqual(
    setImageDensity(png, 'png', 300),
  );
});

test('setImageDensity sets the unit and the density of a JFIF header', () => {
  const header = Buffer.from('ffd8ffe000104a46494600010100000100010000', 'hex');

  expect(toHex(setImageDensity(header, 'jpg', 300))).toBe('ffd8ffe000104a46494600010101012c012c0000');
});

test('setImageDensity leaves a JPG without a JFIF header unchanged', () => {
  const jpg = buildImageBytes('jpg', SIZE);

  expect(setImageDensity(jpg, 'jpg', 300)).toEqual(jpg);
});
