import {
  applyRowFixes,
  buildNoPhoneFixes,
  buildRemovalFixes,
  suggestRosterMapping,
  validateRoster,
  type RowFixes,
} from '../../../src/roster';
import { importNames, importRoster, readPastedTable } from '../../support/rosters';

test.each([
  ['"Bo Fox,4A', 'unclosedQuote'],
  ['Tom Reed, Jr.,4A', 'extraCells'],
  ['Jos\ufffd Ruiz,4A', 'garbledText'],
  ['JosÃ© Ruiz,4A', 'garbledText'],
  ['Eva Leb\u009cuf,4A', 'garbledText'],
  ['?ucja Nowak,4A', 'garbledText'],
  ['Total: 2,', 'summaryRow'],
  ['#N/A,4A', 'nameEmpty'],
])('the row %j fails as %s', (line, reason) => {
  const { invalidRows } = importRoster(`Name,Class\nAnn Lee,4A\n${line}\nCy Day,4B`);

  expect(invalidRows).toEqual([{ rowNumber: 3, reason }]);
});

test('a total under the last name and the first name is no recipient', () => {
  const { invalidRows } = importRoster('Surname,Forename\nLee,Ann\nFox,Bo\nTotal,2');

  expect(invalidRows).toEqual([{ rowNumber: 4, reason: 'summaryRow' }]);
});

test('a note in a column without a header is no shifted row', () => {
  expect(importRoster('Name,Class,\nAnn Lee,4A,late\nBo Fox,4A,\nCy Day,4B,').invalidRows).toEqual([]);
});

test('a repeated header row is no recipient', () => {
  expect(importNames('Name,Class\nAnn Lee,4A\nName,Class\nBo Fox,4B')).toEqual(['Ann Lee', 'Bo Fox']);
});

test('isLastNameFirst puts the last name first', () => {
  const table = readPastedTable('First name,Last name\nAnn,Lee');

  const { recipients } = validateRoster(table, { ...suggestRosterMapping(table), isLastNameFirst: true });

  expect(recipients[0].name).toBe('Lee Ann');
});

describe('row fixes', () => {
  const table = readPastedTable('Name,Phone\n,5550101\nBo Fox,123\nTotal,');
  const mapping = suggestRosterMapping(table);
  const validateFixed = (fixes: RowFixes) => validateRoster(applyRowFixes(table, fixes), mapping);

  test('a typed name makes the row a recipient', () => {
    expect(validateFixed({ 2: [' Ann Lee ', '5550101'] }).recipients).toMatchObject([{ name: 'Ann Lee' }]);
  });

  test('a row with an invalid phone is issued without it', () => {
    expect(validateFixed(buildNoPhoneFixes(table, mapping, [3])).recipients).toMatchObject([
      { name: 'Bo Fox', phone: null },
    ]);
  });

  test('a row that only looked like a total is accepted once it is confirmed', () => {
    expect(validateFixed({ 4: ['Total', ''] }).recipients).toMatchObject([{ name: 'Total' }]);
  });

  test('a removed row is no longer reported', () => {
    expect(validateFixed(buildRemovalFixes([2, 4])).invalidRows).toEqual([
      { rowNumber: 3, reason: 'phoneInvalid' },
    ]);
  });
});
