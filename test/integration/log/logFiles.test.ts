import fc from 'fast-check';
import { read } from 'xlsx';
import { createTranslator, type Translator } from '../../../src/i18n/translator';
import { readFakePdfPages } from '../../fakes/fakePrinter';
import { createLogContext, exportLogBytes, readFirstSheet, readSheetRows } from '../../support/logExports';

const HEADERS = ['Serial', 'Recipient name', 'Title', 'Batch', 'Issued', 'Delivered', 'Corrected', 'Status'];
const ENTRIES = [
  {
    recipientName: '김민준',
    batchTitle: 'Year 6',
    deliveredAt: new Date(2027, 2, 16).toISOString(),
    correctedAt: new Date(2027, 2, 17).toISOString(),
  },
  { recipientName: 'Haddad, "ليلى"', voided: true },
];
/** Returns each key as its text, so that the tests do not depend on a translation. */
const RTL_TRANSLATOR: Translator = { ...createTranslator('en'), direction: 'rtl', t: (key) => key };

function getMarchDate(day: number): Date {
  return new Date(Date.UTC(2027, 2, day));
}

test.each(['xlsx', 'csv'] as const)('%s headers and statuses come from the translator', async (format) => {
  const bytes = await exportLogBytes(createLogContext([{}]), format, { translator: RTL_TRANSLATOR });

  expect(readSheetRows(bytes).map((cells) => cells[7])).toEqual(['log.status', 'log.notDelivered']);
});

describe('XLSX', () => {
  test('has text cells and date cells', async () => {
    expect(readSheetRows(await exportLogBytes(createLogContext(ENTRIES), 'xlsx'))).toEqual([
      HEADERS,
      ['No. 2027-0001', '김민준', 'Star Reader', 'Year 6', ...[15, 16, 17].map(getMarchDate), 'Delivered'],
      ['No. 2027-0002', 'Haddad, "ليلى"', 'Star Reader', null, getMarchDate(15), null, null, 'Voided'],
    ]);
  });

  test('has column widths', async () => {
    const sheet = readFirstSheet(await exportLogBytes(createLogContext([{}]), 'xlsx'));

    expect(sheet['!cols']?.map(({ wch }) => wch)).toEqual([19, 32, 30, 26, 15, 15, 15, 16]);
  });

  test('is mirrored in a right-to-left language', async () => {
    const bytes = await exportLogBytes(createLogContext([{}]), 'xlsx', { translator: RTL_TRANSLATOR });

    expect(read(bytes).Workbook?.Views?.[0].RTL).toBe(true);
  });

  test('returns any name unchanged as text', async () => {
    const generatedNames = fc.sample(fc.string({ unit: 'grapheme', minLength: 1 }), {
      seed: 6,
      numRuns: 200,
    });
    const names = ['=Smith', '007', '3-1', '</t>&amp;', '_x0041_', 'A\u0001B', ...generatedNames];
    const context = createLogContext(names.map((recipientName) => ({ recipientName })));

    const [, ...rows] = readSheetRows(await exportLogBytes(context, 'xlsx'));

    expect(rows.map((cells) => cells[1])).toEqual(names);
  });
});

describe('CSV', () => {
  test('is UTF-8 with a byte order mark, quoted fields and CRLF', async () => {
    const bytes = await exportLogBytes(createLogContext(ENTRIES), 'csv');

    expect(bytes.toString().split('\r\n')).toEqual([
      '\uFEFF"Serial","Recipient name","Title","Batch","Issued","Delivered","Corrected","Status"',
      '"No. 2027-0001","김민준","Star Reader","Year 6","2027-03-15","2027-03-16","2027-03-17","Delivered"',
      '"No. 2027-0002","Haddad, ""ليلى""","Star Reader",,"2027-03-15",,,"Voided"',
      '',
    ]);
  });

  test.each(['=Smith', '+Smith', '-Smith', '@Smith', ' =1+1'])(
    'puts an apostrophe before %s',
    async (text) => {
      const bytes = await exportLogBytes(createLogContext([{ recipientName: text }]), 'csv');

      expect(bytes.toString()).toContain(`,"'${text}",`);
    },
  );

  test.each(['0042', '3-1', '1E5', 'March 2027', '5 Jan', 'TRUE'])('puts a tab before %s', async (text) => {
    const bytes = await exportLogBytes(createLogContext([{ batchTitle: text }]), 'csv');

    expect(bytes.toString()).toContain(`,"\t${text}",`);
  });
});

describe('PDF', () => {
  test('continues the header and the page numbers in a later chunk', async () => {
    const pages = await readFakePdfPages(await exportLogBytes(createLogContext(Array(501).fill({})), 'pdf'));

    expect(pages[25].text).toBe(
      `Certificate log March 2027 Page 26 of 26 ${HEADERS.join(' ')} ` +
        'No. 2027-0501 Person 501 Star Reader 15 Mar 2027 Not delivered',
    );
  });

  test('prints at most 25 pages in one call', async () => {
    const context = createLogContext(Array(501).fill({}));

    await exportLogBytes(context, 'pdf');

    expect(context.printer.printJobs.map(({ html }) => html.match(/<section/g)?.length)).toEqual([25, 1]);
  });

  test('escapes markup in an entry and in the search', async () => {
    const context = createLogContext([{ recipientName: '<img src=x>' }]);

    await exportLogBytes(context, 'pdf', { query: '<img' });

    expect(context.printer.printJobs[0].html.match(/(<|&lt;)img/g)).toEqual(['&lt;img', '&lt;img']);
  });

  test('is mirrored in a right-to-left language', async () => {
    const context = createLogContext([{}]);

    await exportLogBytes(context, 'pdf', { translator: RTL_TRANSLATOR });

    expect(context.printer.printJobs[0].html).toContain('dir="rtl"');
  });
});
