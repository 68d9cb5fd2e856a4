import { ALL_LOG_ENTRIES } from '../../../src/db/logQueryRepository';
import { updateSettings } from '../../../src/db/settingsRepository';
import type { Progress } from '../../../src/domain/progress';
import { exportLog, LOG_FORMATS, planLogExport } from '../../../src/services/logExport/exportLog';
import { listCachePaths } from '../../support/filePaths';
import { buildExportRequest, createLogContext, listExportedSerials } from '../../support/logExports';
import { TEST_TIME } from '../../support/testTime';

const FEBRUARY_AND_MARCH_ENTRIES = [{ issuedAt: new Date(2027, 1, 10).toISOString() }, {}];

describe.each(LOG_FORMATS)('%s', (format) => {
  test('holds every month with Pro, oldest first', async () => {
    const context = createLogContext(FEBRUARY_AND_MARCH_ENTRIES);
    updateSettings(context.database, { proEntitlement: 'lifetime' });

    expect(await listExportedSerials(context, format)).toEqual(['No. 2027-0001', 'No. 2027-0002']);
  });

  test('holds each entry once across chunks', async () => {
    const serials = await listExportedSerials(createLogContext(Array(501).fill({})), format);

    expect([serials.length, new Set(serials).size, serials[500]]).toEqual([501, 501, 'No. 2027-0501']);
  });

  test('leaves no file when it is cancelled after a chunk', async () => {
    const context = createLogContext(Array(501).fill({}));
    const controller = new AbortController();
    function onProgress({ completedCount }: Progress): void {
      if (completedCount > 0) controller.abort();
    }

    const result = exportLog(context, buildExportRequest(format), { signal: controller.signal, onProgress });

    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
    expect(listCachePaths(context)).toEqual([]);
  });

  test('reports a full disk', async () => {
    const context = createLogContext([{}]);
    context.fileStore.setFreeSpace(0);

    await expect(exportLog(context, buildExportRequest(format))).rejects.toMatchObject({ code: 'diskFull' });
  });
});

test('an expired plan exports only the current month', async () => {
  const context = createLogContext(FEBRUARY_AND_MARCH_ENTRIES);
  updateSettings(context.database, { proEntitlement: 'monthly', proExpiresAt: '2027-03-01T00:00:00.000Z' });

  expect(await listExportedSerials(context, 'csv')).toEqual(['No. 2027-0002']);
});

test('an earlier month is refused without Pro', async () => {
  const filter = { range: { start: '2027-02-01', end: '2027-02-28' }, terms: [] };

  const result = exportLog(
    createLogContext(FEBRUARY_AND_MARCH_ENTRIES),
    buildExportRequest('csv', { filter }),
  );

  await expect(result).rejects.toMatchObject({ code: 'logExportEmpty' });
});

test('planLogExport counts the included and the requested entries', () => {
  const { database } = createLogContext(FEBRUARY_AND_MARCH_ENTRIES);

  expect(planLogExport(database, ALL_LOG_ENTRIES, TEST_TIME)).toMatchObject({
    includedCount: 1,
    requestedCount: 2,
  });
});

test('an export holds only the matches of a search', async () => {
  const context = createLogContext([{}, { recipientName: 'Mei Tanaka' }, {}]);
  const filter = { range: null, terms: [['tanaka']] };

  expect(await listExportedSerials(context, 'csv', { filter })).toEqual(['No. 2027-0002']);
});

test('progress counts the written entries', async () => {
  const counts: number[] = [];

  await exportLog(createLogContext(Array(300).fill({})), buildExportRequest('csv'), {
    onProgress: ({ completedCount }) => counts.push(completedCount),
  });

  expect(counts).toEqual([0, 250, 300]);
});
