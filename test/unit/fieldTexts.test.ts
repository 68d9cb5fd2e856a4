import fc from 'fast-check';
import {
  getAwardTitle,
  getDocTitle,
  getFieldTexts,
  getGenericDocTitle,
} from '../../src/rendering/fieldTexts';
import { buildDesign, buildValues } from '../support/factories';

function buildWordedDesign(wording) {
  return buildDesign({ wording: { ...buildDesign().wording, ...wording } });
}

function fillBody(body, values) {
  return getFieldTexts(buildWordedDesign({ body }), buildValues(values)).body;
}

test('a recipient named {date} stays {date} in the wording', () => {
  expect(fillBody('{name} on {date}', { name: '{date}' })).toBe('{date} on 15 March 2027');
});

test('any name is inserted verbatim', () => {
  fc.assert(
    fc.property(fc.string(), (name) => {
      expect(fillBody('<{name}>', { name })).toBe(`<${name}>`);
    }),
    { seed: 1 },
  );
});

test('a placeholder finds its roster column in another letter case', () => {
  expect(fillBody('{award}', { extra: { Award: 'Gold' } })).toBe('Gold');
});

test('a roster column named Serial does not replace {serial}', () => {
  expect(fillBody('{serial} {Serial}', { extra: { Serial: '17' } })).toBe('No. 2027-0001 17');
});

test('an unknown placeholder stays as typed', () => {
  expect(fillBody('{constructor}', {})).toBe('{constructor}');
});

test.each([
  ['en', 'long', '9 January 2027'],
  ['en', 'monthFirst', 'January 9, 2027'],
  ['en', 'iso', '2027-01-09'],
  ['de', 'monthFirst', '9. Januar 2027'],
  ['ko', 'long', '2027년 1월 9일'],
  ['pl', 'long', '9 stycznia 2027'],
  ['th', 'long', '9 มกราคม 2570'],
])('the date in %s with dateStyle %s is %s', (language, dateStyle, expectedText) => {
  const texts = getFieldTexts(buildDesign({ language, dateStyle }), buildValues({ date: '2027-01-09' }));

  expect(texts.date).toBe(expectedText);
});

test.each([
  ['Certificate', 'of Merit', 'Certificate of Merit'],
  ['Star Reader!', 'Reading Challenge', 'Star Reader!'],
  ['', 'Reading Challenge', 'Reading Challenge'],
])('the document title of "%s" and "%s" is "%s"', (title, subtitle, expectedTitle) => {
  expect(getDocTitle(buildWordedDesign({ title, subtitle }), buildValues())).toBe(expectedTitle);
});

describe('a subtitle from a roster column', () => {
  const design = buildWordedDesign({ title: 'Certificate', subtitle: '{award}' });
  const values = buildValues({ extra: { Award: 'Star Scientist' } });

  test('is part of the document title', () => {
    expect(getDocTitle(design, values)).toBe('Certificate – Star Scientist');
  });

  test('is not part of the generic document title', () => {
    expect(getGenericDocTitle(design, values)).toBe('Certificate');
  });

  test('is the award title', () => {
    expect(getAwardTitle(design, values)).toBe('Star Scientist');
  });
});

test('a design without a column in its titles has no award title', () => {
  expect(getAwardTitle(buildDesign(), buildValues({ extra: { Notes: 'Nut allergy' } }))).toBe('');
});
