import type { BatchEntry } from '../../src/domain/batchEntries';
import { orderEntries, type CeremonyOrder } from '../../src/domain/ceremonyOrder';
import { getInitials } from '../../src/domain/initials';
import type { LanguageTag } from '../../src/domain/languages';
import { suggestNextBatchTitle } from '../../src/domain/nextBatchTitle';
import { validateRecipientTexts } from '../../src/domain/recipientForm';
import { layoutCeremonyName } from '../../src/rendering/layoutCeremonyName';

test.each([
  ['Leo Martins', 'LM'],
  ['élise van der Berg', 'ÉB'],
  ['“Cher”', 'C'],
  ['田中 芽衣', '田'],
  ['?', ''],
])('the initials of %s are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test.each([
  ['Spring awards', 'Spring awards (2)'],
  ['Spring awards (9)', 'Spring awards (10)'],
  ['Gala (2027)', 'Gala (2027) (2)'],
])('the batch after %s is %s', (title, expected) => {
  expect(suggestNextBatchTitle(title)).toBe(expected);
});

describe('validateRecipientTexts', () => {
  const texts = { name: ' Ann  Lee ', group: ' ', organization: '', phone: '', extra: { Award: ' Gold ' } };

  test('normalizes the texts, and turns empty optional fields into null', () => {
    expect(validateRecipientTexts(texts).fields).toEqual({
      name: 'Ann Lee',
      group: null,
      organization: null,
      phone: null,
      extra: { Award: 'Gold' },
    });
  });

  test('rejects an empty name', () => {
    expect(validateRecipientTexts({ ...texts, name: ' ' })).toMatchObject({
      fields: null,
      nameProblem: 'nameEmpty',
    });
  });

  test('rejects a phone number of 5 digits', () => {
    expect(validateRecipientTexts({ ...texts, phone: '12345' })).toMatchObject({
      fields: null,
      isPhoneInvalid: true,
    });
  });
});

describe('orderEntries', () => {
  function orderNames(rows: string[][], order: CeremonyOrder, language: LanguageTag = 'en'): string[] {
    const entries = rows.map(([name, group = ''], rowIndex): BatchEntry => ({
      id: name,
      name,
      group,
      rowIndex,
      serial: '',
      status: 'saved',
    }));
    return orderEntries(entries, order, language).map(({ name }) => name);
  }

  test.each<[LanguageTag, string[]]>([
    ['en', ['Ömer', 'Oya', 'Zoe']],
    ['tr', ['Oya', 'Ömer', 'Zoe']],
  ])('sorts names by the alphabet of %s', (language, expected) => {
    expect(orderNames([['Zoe'], ['Ömer'], ['Oya']], 'name', language)).toEqual(expected);
  });

  test('keeps both recipients who share a name', () => {
    expect(orderNames([['Ben'], ['Ann'], ['Ben']], 'name')).toEqual(['Ann', 'Ben', 'Ben']);
  });

  test('sorts groups by number', () => {
    expect(
      orderNames(
        [
          ['Ben', 'Year 10'],
          ['Zoe', 'Year 2'],
        ],
        'group',
      ),
    ).toEqual(['Zoe', 'Ben']);
  });

  test('keeps the list order within a group', () => {
    expect(
      orderNames(
        [
          ['Zoe', 'Year 2'],
          ['Eva', 'Year 2'],
        ],
        'group',
      ),
    ).toEqual(['Zoe', 'Eva']);
  });

  test('puts recipients without a group last', () => {
    expect(orderNames([['Ann'], ['Ben', 'Year 10']], 'group')).toEqual(['Ben', 'Ann']);
  });

  test('ignores case and accents in a list that is too long for the collator', () => {
    const rows = [...Array.from({ length: 2000 }, (_, index) => [`Runner ${index}`]), ['émile'], ['Ann']];

    expect(orderNames(rows, 'name').slice(0, 3)).toEqual(['Ann', 'émile', 'Runner 0']);
  });
});

test.each([
  ['landscape', { width: 750, height: 230 }, ['Noah Becker', '4B']],
  ['portrait', { width: 358, height: 620 }, ['Noah', 'Becker', '4B']],
])('layoutCeremonyName chooses the line breaks that make the name largest in %s', (_, space, expected) => {
  const lines = layoutCeremonyName(
    { name: 'Noah Becker', caption: '4B' },
    { name: '#FFFFFF', caption: '#FFFFFF' },
    space,
  );

  expect(lines.map(({ text }) => text)).toEqual(expected);
});
