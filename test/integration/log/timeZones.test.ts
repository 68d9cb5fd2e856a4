/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { getPresetRange, toTimeBounds } from '../../../src/domain/dateRange';
import { LOG_FORMATS } from '../../../src/services/logExport/exportLog';
import { findLogListing } from '../../../src/services/log/logListing';
import type { TestContext } from '../../support/createTestContext';
import {
  createLogContext,
  exportLogBytes,
  listExportedSerials,
  readSheetRows,
} from '../../support/logExports';

declare function setTimeZone(timeZone: string): void;

describe.each([
  { timeZone: 'Pacific/Auckland', marchStart: '2027-02-28T11:00Z', aprilStart: '2027-03-31T11:00Z' },
  // Daylight saving time starts on 14 March.
  { timeZone: 'America/Los_Angeles', marchStart: '2027-03-01T08:00Z', aprilStart: '2027-04-01T07:00Z' },
])('in $timeZone', ({ timeZone, marchStart, aprilStart }) => {
  let context: TestContext;

  // Entries 1 to 4 are issued at the end of February, the start and the end of March, and the start of April.
  beforeEach(() => {
    setTimeZone(timeZone);
    const timesMs = [marchStart, aprilStart].flatMap((time) => [Date.parse(time) - 1, Date.parse(time)]);
    context = createLogContext(timesMs.map((timeMs) => ({ issuedAt: new Date(timeMs).toISOString() })));
    context.clock.setTime(new Date(marchStart));
  });

  test('This month lists the entries of the local month', () => {
    const range = getPresetRange('thisMonth', '2027-03-15');

    const listing = findLogListing(context.database, { range, query: '', limit: 10 });

    expect(listing?.items.map(({ entry }) => entry.seqNo)).toEqual([3, 2]);
  });

  test('month headers start at local month boundaries', () => {
    const listing = findLogListing(context.database, { range: null, query: '', limit: 10 });

    expect(listing?.items.map(({ monthCounts }) => monthCounts?.entryCount)).toEqual([1, 2, undefined, 1]);
  });

  test.each(LOG_FORMATS)('a free %s export holds the local month', async (format) => {
    expect(await listExportedSerials(context, format)).toEqual(['No. 2027-0002', 'No. 2027-0003']);
  });

  test('a free export in the last millisecond of the month still holds that month', async () => {
    context.clock.setTime(new Date(Date.parse(aprilStart) - 1));

    expect(await listExportedSerials(context, 'csv')).toEqual(['No. 2027-0002', 'No. 2027-0003']);
  });

  test.each([
    ['csv', ['2027-03-01', '2027-03-31']],
    ['xlsx', [new Date('2027-03-01T00:00Z'), new Date('2027-03-31T00:00Z')]],
  ] as const)('%s issue dates are local dates', async (format, expectedDates) => {
    const [, ...rows] = readSheetRows(await exportLogBytes(context, format));

    expect(rows.map((cells) => cells[4])).toEqual(expectedDates);
  });
});

test('a day whose midnight is skipped ends at the next midnight', () => {
  setTimeZone('America/Santiago');

  expect(toTimeBounds({ start: '2023-09-03', end: '2023-09-03' })).toEqual({
    startTime: '2023-09-03T04:00:00.000Z',
    endTime: '2023-09-04T03:00:00.000Z',
  });
});
