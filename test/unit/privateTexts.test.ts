import { listNameTexts, redactWording } from '../../src/domain/templateFile/privateTexts';

test.each([
  ['the full name', 'Amara Okafor', 'Well done, Amara Okafor!', 'Well done, {name}!'],
  ['another letter case', 'Amara Okafor', 'for amara OKAFOR', 'for {name}'],
  ['a name across a line break', 'Amara Okafor', 'Amara\nOkafor', '{name}'],
  ['the first name alone', 'Amara Okafor', 'Amara’s year', '{name}’s year'],
  ['another apostrophe', 'Pat O’Brien', "to Pat O'Brien", 'to {name}'],
  ['decomposed accents', 'José', 'to Jose\u0301', 'to {name}'],
  ['pattern syntax in a name', 'A.J. (Jr.)', 'to A.J. (Jr.) today', 'to {name} today'],
  ['a Korean name before its particle', '김민준', '김민준은 성실합니다', '{name}은 성실합니다'],
  ['an Arabic name, but not a word that contains it', 'علي', 'علي في التعليم', '{name} في التعليم'],
])('redactWording replaces %s', (_, name, wording, expectedWording) => {
  expect(redactWording(wording, listNameTexts(name))).toBe(expectedWording);
});

test.each([
  ['a longer word', 'Ann', 'Annual award'],
  ['a lowercase word that equals a one-word name', 'Joy', 'with joy'],
  ['a placeholder that equals the name', '{date}', 'on {date}'],
  ['a placeholder that contains the name', 'date', 'on {date}'],
])('redactWording keeps %s', (_, name, wording) => {
  expect(redactWording(wording, listNameTexts(name))).toBe(wording);
});
