import { getContrastRatio, mixColors } from '../../../src/domain/colors';
import { PALETTE_IDS, PATTERN_IDS, type PaletteId } from '../../../src/domain/designOptions';
import { PALETTES } from '../../../src/rendering/palettes';
import { getPatternShapes } from '../../../src/rendering/patterns';
import type { Paint } from '../../../src/rendering/shapes';

const PAGE = { width: 842, height: 595 };
const SAFE_AREA = { x: 90, y: 80, width: 662, height: 435 };

function listPaintColors(paint: Paint | undefined): string[] {
  if (paint === undefined) return [];
  return typeof paint === 'string' ? [paint] : paint.stops.map(({ color }) => color);
}

function listPatternColors(paletteId: PaletteId): string[] {
  return PATTERN_IDS.flatMap((patternId) => getPatternShapes(patternId, PAGE, SAFE_AREA, paletteId))
    .filter((shape) => shape.kind === 'path')
    .flatMap(({ fill, stroke, opacity = 1 }) =>
      [fill, stroke]
        .flatMap(listPaintColors)
        .map((color) => mixColors(PALETTES[paletteId].paper, color, opacity)),
    );
}

function getMinTextContrast(paletteId: PaletteId, backgrounds: string[]): number {
  const { titleText, nameText, bodyText, accentText } = PALETTES[paletteId];
  const ratios = [titleText, nameText, bodyText, accentText].flatMap((text) =>
    backgrounds.map((background) => getContrastRatio(text, background)),
  );
  return Math.min(...ratios);
}

test.each([
  ['#000000', '#FFFFFF', 21],
  ['#FFFFFF', '#767676', 4.54],
  ['#4F46E5', '#4f46e5', 1],
])('getContrastRatio of %s and %s is %d', (firstColor, secondColor, expected) => {
  expect(getContrastRatio(firstColor, secondColor)).toBeCloseTo(expected, 2);
});

test('getContrastRatio rejects a colour that is not #RRGGBB', () => {
  expect(() => getContrastRatio('#FFF', '#000000')).toThrow(
    'color must have the form #RRGGBB, received "#FFF"',
  );
});

test('mixColors blends each channel by the opacity', () => {
  expect(mixColors('#000000', '#FF1400', 0.5)).toBe('#800A00');
});

describe.each(PALETTE_IDS)('the %s palette', (paletteId) => {
  const { paper, primary, onPrimary } = PALETTES[paletteId];

  test('has a text contrast of 4.5 on its paper', () => {
    expect(getMinTextContrast(paletteId, [paper])).toBeGreaterThanOrEqual(4.5);
  });

  test('has a text contrast of 4.5 on every pattern', () => {
    expect(getMinTextContrast(paletteId, listPatternColors(paletteId))).toBeGreaterThanOrEqual(4.5);
  });

  test('has a text contrast of 4.5 on its primary colour', () => {
    expect(getContrastRatio(onPrimary, primary)).toBeGreaterThanOrEqual(4.5);
  });
});
