import { readRosterTable } from '../../../src/roster';
import {
  buildRosterFile,
  buildWorkbookFile,
  importNames,
  importRoster,
  readPastedTable,
} from '../../support/rosters';

describe('delimited text', () => {
  test.each([
    ['"Last, First" names under a header', 'Name\nLee, Ann\nFox, Bo', 'none'],
    ['"Last, First" names under a header with a comma', 'Last, First\nLee, Ann\nFox, Bo', 'none'],
    ['Spanish double surnames', 'García López, Ana\nRuiz Soto, Luis\nVega Gil, Eva', 'none'],
    ['one name with a suffix', 'Ann Lee\nTom Reed, Jr.\nBo Fox', 'none'],
    ['names and classes with a space after the comma', 'Ann Lee, 4A\nBo Fox, 4B', 'comma'],
    ['names and repeating groups', 'Ann Lee, Choir\nBo Fox, Choir\nCy Day, Band', 'comma'],
    ['headers with a space after the comma', 'Last Name, First Name, Class\nLee, Ann, Oak', 'comma'],
    ['a title with a comma above a semicolon table', 'Awards, spring\nName;Class\nAnn Lee;4A', 'semicolon'],
    ['semicolons inside the cells of a comma table', 'Name,Awards\nAnn Lee,Art; Music; Maths', 'comma'],
    ['full-width commas', '姓名，班级\n张三，一班', 'comma'],
    ['commas inside the cells of a tab table', 'Lee, Ann\t4A\nFox, Bo', 'tab'],
  ])('the delimiter of %s is detected', (_, text, delimiter) => {
    expect(readPastedTable(text).delimiter).toBe(delimiter);
  });

  test('options.delimiter overrides the detection', () => {
    const table = readRosterTable({ kind: 'paste', text: 'Lee, Ann\nFox, Bo' }, { delimiter: 'comma' });

    expect(table.rows[0].cells).toEqual(['Lee', 'Ann']);
  });

  test.each(['="07700900101"', '"=""07700900101"""'])('the cell %s keeps its leading zero', (cell) => {
    expect(importRoster(`Name,Phone\nAnn Lee,${cell}`).recipients[0].phone).toBe('07700900101');
  });

  test('an unclosed quote swallows no later row', () => {
    expect(importNames('Name,Class\n"Ann Lee,4A\nBo Fox,4A\n"Day, Cy",4B')).toEqual(['Bo Fox', 'Day, Cy']);
  });

  test('a quoted nickname at the start of a cell stays as typed', () => {
    expect(importNames('Name\tClass\n"Bobbie" Kade\t4A')).toEqual(['"Bobbie" Kade']);
  });

  test('spaces around a quoted field are ignored', () => {
    expect(importNames('Class, Name\n4A, "Lee, Ann" ')).toEqual(['Lee, Ann']);
  });

  test('the markers of a numbered or bulleted list are removed', () => {
    expect(importNames('1. Ann Lee\n2) Bo Fox\n• Cy Day')).toEqual(['Ann Lee', 'Bo Fox', 'Cy Day']);
  });

  test('a Markdown table is read without its rule and fence', () => {
    expect(importNames('```\n| Name | Class |\n|---|---|\n| Ann Lee | 4A |\n```')).toEqual(['Ann Lee']);
  });
});

describe('workbooks', () => {
  const twoClasses = { '4A': [['Name'], ['Ann Lee']], Unused: [['Name']], '4B': [['Name'], ['Bo Fox']] };

  test('sheetNames lists the sheets that have data rows', () => {
    expect(readRosterTable(buildWorkbookFile(twoClasses)).sheetNames).toEqual(['4A', '4B']);
  });

  test('options.sheetName selects a sheet', () => {
    expect(importNames(buildWorkbookFile(twoClasses), { sheetName: '4B' })).toEqual(['Bo Fox']);
  });

  test('a cover sheet is not the default', () => {
    expect(importNames(buildWorkbookFile({ Cover: [['Exported on Monday']], ...twoClasses }))).toEqual([
      'Ann Lee',
    ]);
  });

  test('a date in the short format of the system is written as an ISO date', () => {
    const file = buildWorkbookFile({
      List: [
        ['Name', 'Day'],
        ['Ann Lee', { t: 'n', v: 46082, z: 'm/d/yy' }],
      ],
    });

    expect(importRoster(file).recipients[0].extra).toEqual({ Day: '2026-03-01' });
  });

  test.each(['xls', 'ods', 'html', 'xlml'] as const)('the %s format is read', (bookType) => {
    const file = buildWorkbookFile(
      {
        List: [
          ['Name', 'Class'],
          ['Zoë 林', '1-2'],
        ],
      },
      bookType,
    );

    expect(importRoster(file).recipients).toMatchObject([{ name: 'Zoë 林', group: '1-2' }]);
  });
});

test.each([
  ['a file over 50 MB', new Uint8Array(50 * 1024 * 1024 + 1), 'rosterTooLarge'],
  ['a table of 257 columns', `Name${',x'.repeat(256)}\nAnn Lee`, 'tooManyColumns'],
  ['a PDF', '%PDF-1.7\n1 0 obj', 'unreadable'],
  ['a JSON file', '{\n  "name": "Ann Lee"\n}', 'unreadable'],
  ['a file of blank cells', ' ,\n,,\n', 'empty'],
])('%s is rejected', (_, content, code) => {
  expect(() => readRosterTable(buildRosterFile(content))).toThrow(expect.objectContaining({ code }));
});
