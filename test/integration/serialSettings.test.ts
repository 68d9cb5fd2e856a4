import fc from 'fast-check';
import type { Database } from '../../src/db/database';
import { getSettings, updateSettings } from '../../src/db/settingsRepository';
import { manifestSchema } from '../../src/domain/backup/manifest';
import { DEFAULT_SERIAL_FORMAT, formatSerial, type SerialFormat } from '../../src/domain/serial';
import {
  findSerialProblems,
  parseSeqNo,
  SERIAL_WIDTHS,
  SERIAL_YEAR_DIGITS,
} from '../../src/domain/serialForm';
import { previewSerial } from '../../src/services/serials';
import { saveSerialSettings } from '../../src/services/serialSettings';
import { createTestDatabase } from '../support/createTestDatabase';

const NOW = new Date(2027, 2, 15);

let database: Database;

beforeEach(() => {
  database = createTestDatabase();
});

function saveFormat(changes: Partial<SerialFormat>, nextSeqNo: number = 1): void {
  saveSerialSettings(database, { format: { ...DEFAULT_SERIAL_FORMAT, ...changes }, nextSeqNo }, NOW);
}

test('the year digits, the width and the next number need no plan', () => {
  saveFormat({ yearDigits: 2, width: 3 }, 42);

  expect(previewSerial(database, NOW)).toBe('No. 27-042');
});

test.each([{ prefix: 'MS/' }, { prefix: '' }, { suffix: '/A' }])(
  '%j throws proRequired without a plan',
  (changes) => {
    expect(() => saveFormat(changes)).toThrow(expect.objectContaining({ code: 'proRequired' }));
  },
);

test('the width can change while a stored prefix is inactive', () => {
  updateSettings(database, { serialFormat: { ...DEFAULT_SERIAL_FORMAT, prefix: 'MS/' } });

  saveFormat({ prefix: 'MS/', width: 2 });

  expect(previewSerial(database, NOW)).toBe('No. 2027-01');
});

test.each([41, 1_000_000, 50.5, NaN])('nextSeqNo %d is refused when the next number is 42', (nextSeqNo) => {
  saveFormat({}, 42);

  expect(() => saveFormat({}, nextSeqNo)).toThrow(expect.objectContaining({ code: 'nextNumberOutOfRange' }));
});

test('a raised next number does not carry into the next year', () => {
  saveFormat({}, 500);

  expect(previewSerial(database, new Date(2028, 0, 1))).toBe('No. 2028-0001');
});

describe('with Pro', () => {
  beforeEach(() => updateSettings(database, { proEntitlement: 'lifetime' }));

  test('the prefix and the suffix apply to the next serial', () => {
    saveFormat({ prefix: 'Y6-', suffix: '/A' });

    expect(previewSerial(database, NOW)).toBe('Y6-2027-0001/A');
  });

  test.each([
    [{ suffix: '1' }, 'serialSuffixAmbiguous'],
    [{ prefix: '27-1 ' }, 'serialPrefixAmbiguous'],
    [{ prefix: '27-' }, 'serialPrefixAmbiguous'],
  ])('%j throws %s', (changes, code) => {
    expect(() => saveFormat(changes)).toThrow(expect.objectContaining({ code }));
  });

  test.each(SERIAL_WIDTHS)('a format of width %d passes the backup schema', (width) => {
    saveFormat({ prefix: '제 ', suffix: '호', yearDigits: 2, width });

    expect(manifestSchema.shape.settings.safeParse(getSettings(database)).success).toBe(true);
  });
});

test('a serial in any valid format determines its year and seqNo', () => {
  const affix = fc.string({ unit: fc.constantFrom('2', '7', '-', 'A'), maxLength: 5 });
  const validFormat = fc
    .record({
      prefix: affix,
      suffix: affix,
      yearDigits: fc.constantFrom(...SERIAL_YEAR_DIGITS),
      width: fc.constantFrom(...SERIAL_WIDTHS),
    })
    .filter((format) => !Object.values(findSerialProblems({ format, nextSeqNo: 1 }, 1)).some(Boolean));

  fc.assert(
    fc.property(validFormat, fc.integer({ min: 1, max: 999_999 }), (format, seqNo) => {
      const numbers = /(\d\d)-(\d+)/
        .exec(formatSerial({ year: 2027, seqNo }, format))
        ?.slice(1)
        .map(Number);
      expect(numbers).toEqual([27, seqNo]);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  [' 042 ', 42],
  ['４２', 42],
  ['٤٢', 42],
  ['', NaN],
  ['1e3', NaN],
  ['-5', NaN],
])('parseSeqNo(%j) is %d', (text, expected) => {
  expect(parseSeqNo(text)).toBe(expected);
});
