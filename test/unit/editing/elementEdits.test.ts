import {
  overrideField,
  resetElement,
  setMovedBox,
  setSlotAsset,
  stepFontSize,
} from '../../../src/editing/elementEdits';
import { findNearestElement } from '../../../src/editing/elements';
import { insertPlaceholder } from '../../../src/editing/insertPlaceholder';
import { layoutCertificate } from '../../../src/rendering/layoutCertificate';
import { buildDesign, buildValues } from '../../support/factories';

const CORNER_BOX = { x: 0, y: 0, width: 0.2, height: 0.05 };

test('the name cannot be hidden', () => {
  expect(overrideField(buildDesign(), 'name', { isHidden: true }).fieldOverrides).toEqual({});
});

test('showing a hidden field leaves no override', () => {
  const design = buildDesign({ fieldOverrides: { serial: { isHidden: true } } });

  expect(overrideField(design, 'serial', { isHidden: false }).fieldOverrides).toStrictEqual({});
});

test('resetElement keeps the overrides of other fields', () => {
  const design = buildDesign({ fieldOverrides: { title: { fontSize: 30 }, body: { align: 'left' } } });

  expect(resetElement(design, 'title').fieldOverrides).toEqual({ body: { align: 'left' } });
});

test('a slot keeps its position when its asset is removed', () => {
  const design = setMovedBox(buildDesign(), 'seal', CORNER_BOX);

  expect(setSlotAsset(design, 'seal', null).slots.seal).toEqual({ box: CORNER_BOX, asset: null });
});

test.each([
  [17.6, 1, 19],
  [40, -1, 38],
  [6, -1, 6],
  [120, 1, 120],
] as const)('stepFontSize(%d, %d) is %d', (fontSize, direction, expected) => {
  expect(stepFontSize(fontSize, direction)).toBe(expected);
});

test.each([
  ['beside a field selects it', { x: 40, y: 40 }, 'serial'],
  ['far from every field selects nothing', { x: 5, y: 300 }, null],
])('a tap %s', (_, point, expected) => {
  const design = setMovedBox(buildDesign(), 'serial', CORNER_BOX);

  expect(findNearestElement(layoutCertificate(design, buildValues()), design, point, 20)).toBe(expected);
});

test.each([
  ['adds a space after a word', 'Well done', 9, 9, 'Well done {name}'],
  ['adds a space before a word', 'wins', 0, 0, '{name} wins'],
  ['replaces the selection', 'For Ben.', 4, 7, 'For {name}.'],
  ['adds no space before a Korean particle', '님께', 0, 0, '{name}님께'],
])('insertPlaceholder %s', (_, text, start, end, expected) => {
  expect(insertPlaceholder(text, { start, end }, 'name').text).toBe(expected);
});
