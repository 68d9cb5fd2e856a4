import fc from 'fast-check';
import { FONT_IDS } from '../../../src/domain/designOptions';
import { fitText } from '../../../src/rendering/text/fitText';
import { findMissingCharacters, measureText } from '../../../src/rendering/text/measureText';
import { buildTextStyle } from '../../support/sceneFactories';

const PARAMETERS = { seed: 2027, numRuns: 400 };
const TOLERANCE = 1e-6;
const WORDS = [
  'a',
  'Jeff',
  'twenty-five',
  'O’Brien',
  '<Co>',
  'W'.repeat(30),
  'Nguyễn',
  'Ελένη',
  'Волкова',
  'محمد',
  'נועה',
  'น้ำทิพย์',
  'लक्ष्मी',
  '김민준',
  '髙橋、',
  '👩‍👩‍👧',
  '2027',
];

const textArbitrary = fc
  .array(fc.tuple(fc.constantFrom(...WORDS), fc.constantFrom(' ', ' ', ' ', '', '  ', '\n', '\n\n')), {
    minLength: 1,
    maxLength: 25,
  })
  .map((pairs) => pairs.flat().join(''));
const styleArbitrary = fc
  .record({
    fontId: fc.constantFrom(...FONT_IDS),
    fontSize: fc.integer({ min: 6, max: 90 }),
    minFontSize: fc.integer({ min: 6, max: 24 }),
    flow: fc.constantFrom('heading', 'paragraph'),
    letterSpacing: fc.constantFrom(0, 0.1, 0.8),
  })
  .map(buildTextStyle);
const spaceArbitrary = fc.record({
  width: fc.integer({ min: 10, max: 800 }),
  height: fc.integer({ min: 10, max: 600 }),
});

test('every line fits the width', () => {
  fc.assert(
    fc.property(textArbitrary, styleArbitrary, spaceArbitrary, (text, style, space) => {
      const { lines, faceId, fontSize, letterSpacing } = fitText(text, style, space);
      const lineWidths = lines.map(
        (line) => measureText(line, faceId) * fontSize + line.length * letterSpacing,
      );
      expect(Math.max(...lineWidths)).toBeLessThanOrEqual(space.width);
    }),
    PARAMETERS,
  );
});

test('the lines fit the height', () => {
  fc.assert(
    fc.property(textArbitrary, styleArbitrary, spaceArbitrary, (text, style, space) => {
      const { lines, lineHeight } = fitText(text, style, space);
      expect(lines.length * lineHeight).toBeLessThanOrEqual(space.height + TOLERANCE);
    }),
    PARAMETERS,
  );
});

test('every visible character is kept in order', () => {
  fc.assert(
    fc.property(textArbitrary, styleArbitrary, spaceArbitrary, (text, style, space) => {
      expect(fitText(text, style, space).lines.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
    }),
    PARAMETERS,
  );
});

test('the face has a glyph for every character', () => {
  fc.assert(
    fc.property(textArbitrary, styleArbitrary, spaceArbitrary, (text, style, space) => {
      const { lines, faceId } = fitText(text, style, space);
      expect(findMissingCharacters(lines.join(''), faceId)).toEqual([]);
    }),
    PARAMETERS,
  );
});

test('arbitrary Unicode gets a positive font size that fits the width', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary', size: 'medium' }),
      styleArbitrary,
      spaceArbitrary,
      (text, style, space) => {
        const { fontSize, width } = fitText(text, style, space);
        expect(fontSize).toBeGreaterThan(0);
        expect(width).toBeLessThanOrEqual(space.width + TOLERANCE);
      },
    ),
    PARAMETERS,
  );
});
