import { getBatch, getBatchCounts } from '../../src/db/batchRepository';
import { findDraftRoster } from '../../src/db/batchRosterRepository';
import { getSettings, updateSettings } from '../../src/db/settingsRepository';
import { generateBatch } from '../../src/services/batch/generateBatch';
import { createTestContext, type TestContext } from '../support/createTestContext';
import { buildPastedList, insertDraftBatch } from '../support/rosters';

let context: TestContext;
beforeEach(() => {
  context = createTestContext();
});

const insertDraft = (rowCount: number, parentBatchId: string | null = null) =>
  insertDraftBatch(context.database, buildPastedList(rowCount), { parentBatchId });

const listLogEntries = () =>
  context.database.selectRows('SELECT seqNo, recipientName FROM logEntries ORDER BY seqNo');

const buildExpectedEntries = (length: number) =>
  Array.from({ length }, (_, index) => ({ seqNo: index + 1, recipientName: `Pupil ${index + 1}` }));

async function cancelAfterFirstChunk(batchId: string): Promise<void> {
  const controller = new AbortController();
  const generation = generateBatch(context, batchId, {
    signal: controller.signal,
    onProgress: ({ completedCount }) => completedCount > 0 && controller.abort(),
  });
  await expect(generation).rejects.toMatchObject({ code: 'cancelled' });
}

async function fillDiskAfter(batchId: string, certificateCount: number): Promise<void> {
  context.connection.failNextWrite(/INSERT INTO certificates/, { skipCount: certificateCount });
  await expect(generateBatch(context, batchId)).rejects.toMatchObject({ code: 'diskFull' });
}

test.each([1, 50, 51, 201])('%i rows get consecutive serials in list order', async (rowCount) => {
  await generateBatch(context, insertDraft(rowCount));

  expect(listLogEntries()).toEqual(buildExpectedEntries(rowCount));
});

test('progress is reported after each chunk of 50', async () => {
  const counts: number[] = [];

  await generateBatch(context, insertDraft(120), {
    onProgress: ({ completedCount }) => counts.push(completedCount),
  });

  expect(counts).toEqual([0, 50, 100, 120]);
});

test('a batch that ends on a chunk boundary is ready', async () => {
  const batchId = insertDraft(50);

  await generateBatch(context, batchId);

  expect(getBatch(context.database, batchId).status).toBe('ready');
});

test('the imported file is deleted with its unused columns and rows', async () => {
  const batchId = insertDraft(1);

  await generateBatch(context, batchId);

  expect(findDraftRoster(context.database, batchId)).toBeNull();
});

test('the template and the organization are recorded as recently used', async () => {
  await generateBatch(context, insertDraft(1));

  expect(getSettings(context.database)).toMatchObject({
    recentTemplateIds: ['test-template'],
    lastOrganization: 'Riverside Academy',
  });
});

test('a draft without a valid row rejects with empty', async () => {
  const batchId = insertDraftBatch(context.database, 'Name,Class\n,4A');

  await expect(generateBatch(context, batchId)).rejects.toMatchObject({ code: 'empty' });
});

test('two concurrent runs issue each recipient once', async () => {
  const batchId = insertDraft(260);

  await Promise.all([generateBatch(context, batchId), generateBatch(context, batchId)]);

  expect(listLogEntries()).toEqual(buildExpectedEntries(260));
});

describe('interruptions', () => {
  test('Cancel keeps the finished chunk', async () => {
    const batchId = insertDraft(120);

    await cancelAfterFirstChunk(batchId);

    expect(getBatch(context.database, batchId).status).toBe('cancelled');
    expect(getBatchCounts(context.database, batchId)).toMatchObject({
      certificateCount: 50,
      recipientCount: 120,
    });
  });

  test('a cancelled batch resumes with no duplicate or skipped recipient', async () => {
    const batchId = insertDraft(120);
    await cancelAfterFirstChunk(batchId);

    await generateBatch(context, batchId);

    expect(listLogEntries()).toEqual(buildExpectedEntries(120));
  });

  test('a full disk rolls back the unfinished chunk only', async () => {
    await fillDiskAfter(insertDraft(120), 70);

    expect(listLogEntries()).toEqual(buildExpectedEntries(50));
  });

  test('a batch that failed inside a chunk resumes after a restart with no gap', async () => {
    const batchId = insertDraft(120);
    await fillDiskAfter(batchId, 70);

    await generateBatch(createTestContext(context), batchId);

    expect(listLogEntries()).toEqual(buildExpectedEntries(120));
  });

  test('a draft whose staging failed midway is generated whole', async () => {
    const batchId = insertDraft(230);
    context.connection.failNextWrite(/INSERT INTO recipients/, { skipCount: 210 });
    await expect(generateBatch(context, batchId)).rejects.toMatchObject({ code: 'diskFull' });

    await generateBatch(context, batchId);

    expect(listLogEntries()).toEqual(buildExpectedEntries(230));
  });
});

describe('a next batch', () => {
  test('counts one use although it is cancelled and resumed', async () => {
    const batchId = insertDraft(60, 'parent');
    await cancelAfterFirstChunk(batchId);

    await generateBatch(context, batchId);

    expect(getSettings(context.database).nextBatchUses).toBe(1);
  });

  test('counts no use if its first chunk fails', async () => {
    await fillDiskAfter(insertDraft(3, 'parent'), 1);

    expect(getSettings(context.database).nextBatchUses).toBe(0);
  });

  test('rejects with proRequired and issues nothing after the free use', async () => {
    updateSettings(context.database, { nextBatchUses: 1 });

    await expect(generateBatch(context, insertDraft(3, 'parent'))).rejects.toMatchObject({
      code: 'proRequired',
    });
    expect(listLogEntries()).toEqual([]);
  });

  test('is generated with Pro after the free use', async () => {
    updateSettings(context.database, { nextBatchUses: 1, proEntitlement: 'lifetime' });

    await generateBatch(context, insertDraft(3, 'parent'));

    expect(listLogEntries()).toHaveLength(3);
  });
});
