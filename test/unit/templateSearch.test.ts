import { arrangeRows } from '../../src/screens/Templates/arrangeRows';
import { listBuiltInListings } from '../../src/services/templates/templateListings';
import { createTemplateSearch } from '../../src/services/templates/templateSearch';

const listings = listBuiltInListings('en', 'a4');
const searchTemplates = createTemplateSearch(listings, (category) => category);

test.each([
  ['a name', 'piano', 'pianoRecital'],
  ['a keyword', 'karate', 'beltPromotion'],
  ['words in any order', 'attendance perfect', 'perfectAttendance'],
  ['a misspelt name', 'baptsm', 'baptism'],
  ['a misspelt keyword', 'taekwando', 'beltPromotion'],
  ['two misspelt words', 'perfet atendance', 'perfectAttendance'],
])('the search finds a template by %s', (_, query, expectedId) => {
  expect(searchTemplates(query)[0].id).toBe(expectedId);
});

test('the search finds every template of a category by its name', () => {
  expect(searchTemplates('appointments')).toHaveLength(9);
});

test('an unrelated query finds nothing', () => {
  expect(searchTemplates('qzxwv')).toEqual([]);
});

test('arrangeRows fills a row with the next template of its orientation', () => {
  const orientations = ['landscape', 'portrait', 'landscape', 'landscape', 'portrait'];
  const mixedListings = orientations.map((orientation, id) => ({ id, design: { orientation } }));

  const rows = arrangeRows(mixedListings, { landscape: 2, portrait: 2 });

  expect(rows.map((row) => row.listings.map(({ id }) => id))).toEqual([[0, 2], [1, 4], [3]]);
});
