import fc from 'fast-check';
import { AppError } from '../../../src/domain/errors';
import { readRosterTable } from '../../../src/roster';
import { buildRosterFile, importNames, importRoster, readRosterFixture } from '../../support/rosters';

const PARAMETERS = { seed: 20270315, numRuns: 200 };

const syntaxText = fc.string({ unit: fc.constantFrom(...'ab é林7,;\t"\n|') });
const cellText = fc.tuple(fc.constantFrom('A', '"'), syntaxText).map(([start, text]) => `${start}${text}z`);
const quoteField = (text: string) => `"${text.replaceAll('"', '""')}"`;

function findUnexpectedError(bytes: Uint8Array | string): unknown {
  try {
    importRoster(buildRosterFile(bytes));
    return null;
  } catch (error) {
    return error instanceof AppError ? null : error;
  }
}

test('quoted cells survive every delimiter and line ending', () => {
  const rowsArbitrary = fc.array(fc.tuple(cellText, cellText), { minLength: 1 });
  fc.assert(
    fc.property(
      rowsArbitrary,
      fc.constantFrom(',', ';', '\t'),
      fc.constantFrom('\n', '\r\n', '\r'),
      (dataRows, separator, lineEnding) => {
        const rows = [['Name', 'Note'], ...dataRows];
        const text = rows.map((cells) => cells.map(quoteField).join(separator)).join(lineEnding);

        expect(readRosterTable(buildRosterFile(text)).rows.map(({ cells }) => cells)).toEqual(rows);
      },
    ),
    PARAMETERS,
  );
});

test('no malformed line hides the row after it', () => {
  fc.assert(
    fc.property(syntaxText, (line) => {
      expect(importNames(`Name,Class\n${line}\nZed Last,4A`).at(-1)).toBe('Zed Last');
    }),
    PARAMETERS,
  );
});

test('arbitrary content gives a result or an AppError', () => {
  fc.assert(
    fc.property(fc.oneof(fc.uint8Array(), syntaxText, fc.string({ unit: 'binary' })), (content) => {
      expect(findUnexpectedError(content)).toBeNull();
    }),
    PARAMETERS,
  );
});

test('a workbook truncated at any length gives a result or an AppError', () => {
  const { bytes } = readRosterFixture('rich-text-names.xlsx');
  fc.assert(
    fc.property(fc.nat(bytes.length), (length) => {
      expect(findUnexpectedError(bytes.subarray(0, length))).toBeNull();
    }),
    PARAMETERS,
  );
});

test('a workbook with any one byte changed gives a result or an AppError', () => {
  const { bytes } = readRosterFixture('rich-text-names.xlsx');
  fc.assert(
    fc.property(fc.nat(bytes.length - 1), fc.nat(255), (index, byte) => {
      expect(findUnexpectedError(bytes.with(index, byte))).toBeNull();
    }),
    PARAMETERS,
  );
});
