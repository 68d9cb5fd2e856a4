import { getPresetRange, type DateRange } from '../../../src/domain/dateRange';
import type { LogEntry } from '../../../src/domain/records';
import { findLogListing, type LogListing } from '../../../src/services/log/logListing';
import { createTestDatabase } from '../../support/createTestDatabase';
import { insertLogEntries } from '../../support/logEntries';
import { TEST_TIME } from '../../support/testTime';

const ENTRIES: Partial<LogEntry>[] = [
  { recipientName: 'José O’Neil', issuedAt: new Date(2027, 1, 10).toISOString() },
  { recipientName: 'Priya Raman', docTitle: '100% Attendance' },
  { recipientName: 'Margaret Osei', batchTitle: 'swim_gala' },
  { recipientName: '김민준' },
];

function listEntries(
  entries: Partial<LogEntry>[],
  options: { query?: string; range?: DateRange; limit?: number } = {},
): LogListing | null {
  const database = createTestDatabase();
  insertLogEntries(database, entries);
  return findLogListing(database, { query: '', range: null, limit: 50, ...options });
}

function getNames(listing: LogListing | null): string[] {
  return listing?.items.map(({ entry }) => entry.recipientName) ?? [];
}

test('a page holds the newest entries', () => {
  expect(getNames(listEntries(ENTRIES, { limit: 2 }))).toEqual(['김민준', 'Margaret Osei']);
});

test('month counts cover entries beyond the page and exclude voided ones', () => {
  const deliveredAt = TEST_TIME.toISOString();

  const listing = listEntries([{ deliveredAt }, { deliveredAt, voided: true }, {}], { limit: 1 });

  expect(listing?.items[0].monthCounts).toEqual({ entryCount: 3, issuedCount: 2, deliveredCount: 1 });
});

test.each([
  ['a name without its accents', "JOSE o'neil", 'José O’Neil'],
  ['a part of a serial', '-0002', 'Priya Raman'],
  ['a title', 'attend', 'Priya Raman'],
  ['words of two fields in any order', 'gala marg', 'Margaret Osei'],
  ['a part of a Korean name', '민준', '김민준'],
  ['a literal percent sign', '%', 'Priya Raman'],
  ['a literal underscore', '_', 'Margaret Osei'],
])('search matches %s', (_, query, expectedName) => {
  expect(getNames(listEntries(ENTRIES, { query }))).toEqual([expectedName]);
});

test.each([
  ['a missing letter', 'margret', 'Margaret Osei'],
  ['swapped letters', 'pirya', 'Priya Raman'],
  ['swapped letters in the middle', 'maragret', 'Margaret Osei'],
  ['a wrong first letter', 'nargaret', 'Margaret Osei'],
  ['a typo in one of two words', 'priya ramen', 'Priya Raman'],
])('search corrects %s', (_, query, expectedName) => {
  expect(listEntries(ENTRIES, { query })).toMatchObject({
    isApproximate: true,
    items: [{ entry: { recipientName: expectedName } }],
  });
});

test('search corrects a name that is older than 1,000 other entries', () => {
  const entries = [ENTRIES[2], ...Array(1000).fill({})];

  expect(getNames(listEntries(entries, { query: 'margret' }))).toEqual(['Margaret Osei']);
});

test('search finds an exact match that is older than 600 similar names', () => {
  const entries = [{ recipientName: 'Noah Becker' }, ...Array(600).fill({ recipientName: 'Noah Bekker' })];

  expect(getNames(listEntries(entries, { query: 'becker' }))).toEqual(['Noah Becker']);
});

test('search omits similar spellings when a substring matches', () => {
  const entries = [{ recipientName: 'Noah Becker' }, { recipientName: 'Noah Bekker' }];

  expect(getNames(listEntries(entries, { query: 'becker' }))).toEqual(['Noah Becker']);
});

test.each(['2027-0009', 'qzxwv', "'; --"])('search for %s has no result', (query) => {
  expect(listEntries(ENTRIES, { query })).toBeNull();
});

test('search accepts a pasted text of 2,000 words', () => {
  const query = Array.from({ length: 2000 }, (_, index) => `word${index}`).join(' ');

  expect(listEntries(ENTRIES, { query })).toBeNull();
});

test('search stays inside the date range', () => {
  expect(
    listEntries(ENTRIES, { query: 'jose', range: { start: '2027-02-11', end: '2027-03-14' } }),
  ).toBeNull();
});

test.each([
  ['thisMonth', '2028-02-10', { start: '2028-02-01', end: '2028-02-29' }],
  ['lastMonth', '2027-03-31', { start: '2027-02-01', end: '2027-02-28' }],
  ['lastMonth', '2027-01-01', { start: '2026-12-01', end: '2026-12-31' }],
  ['thisYear', '2027-03-15', { start: '2027-01-01', end: '2027-12-31' }],
  ['lastYear', '2027-03-15', { start: '2026-01-01', end: '2026-12-31' }],
] as const)('the preset %s on %s is %j', (preset, today, expectedRange) => {
  expect(getPresetRange(preset, today)).toEqual(expectedRange);
});
