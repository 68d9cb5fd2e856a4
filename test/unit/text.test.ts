import fc from 'fast-check';
import { normalizeLine, truncateText } from '../../src/domain/text';

test.each([
  ['composes accents', 'Jose\u0301', 'José'],
  ['removes invisible padding', '\ufeff\u200b Ada\u00a0\u200e', 'Ada'],
  ['joins lines with one space', 'Ada\r\n  Lovelace', 'Ada Lovelace'],
  ['keeps a non-joiner between letters', 'علی\u200cرضا', 'علی\u200cرضا'],
])('normalizeLine %s', (_, text, expectedText) => {
  expect(normalizeLine(text)).toBe(expectedText);
});

test('normalizeLine is idempotent', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(normalizeLine(normalizeLine(text))).toBe(normalizeLine(text));
    }),
    { seed: 1 },
  );
});

test.each([
  [6, 'Gold '],
  [7, 'Gold 🏆'],
])('truncateText to %i code units does not split a surrogate pair', (maxLength, expectedText) => {
  expect(truncateText('Gold 🏆 award', maxLength)).toBe(expectedText);
});
