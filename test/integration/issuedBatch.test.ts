import { listBatchEntries } from '../../src/db/batchEntryRepository';
import { findBatch, getBatchCounts } from '../../src/db/batchRepository';
import { getCertificate } from '../../src/db/certificateRepository';
import type { Database } from '../../src/db/database';
import { getLogEntry } from '../../src/db/logEntryRepository';
import { ALL_ENTRIES } from '../../src/domain/batchEntries';
import { markDelivered } from '../../src/services/certificate/deliveryStatus';
import { issueCertificate } from '../../src/services/certificate/issueCertificate';
import {
  addRecipient,
  deleteBatch,
  markManyDelivered,
  renameBatch,
} from '../../src/services/batch/issuedBatch';
import { createTestContext } from '../support/createTestContext';
import { buildDesign, buildDraft, buildRecipient, insertReadyBatch } from '../support/factories';
import { TEST_TIME } from '../support/testTime';

const TWO_CHUNK_COUNT = 251;
const DELIVERY_TIME = '2027-03-20T10:00:00.000Z';

function createBatchFixture(recipientCount: number, design = buildDesign()) {
  const { database, connection } = createTestContext();
  const { batch, certificates } = insertReadyBatch(database, recipientCount, { design });
  return { database, connection, batchId: batch.id, ids: certificates.map(({ id }) => id) };
}

function countLogEntriesBy(database: Database, column: string): unknown[] {
  return database.selectRows(`SELECT ${column}, count(*) AS count FROM logEntries GROUP BY 1 ORDER BY 1`);
}

describe('addRecipient', () => {
  const recipient = buildRecipient({ name: 'Zoë Hartwell', extra: { Award: 'Gold' } });

  test('takes the next serial, after certificates issued since the batch', () => {
    const { database, batchId } = createBatchFixture(3);
    issueCertificate(database, buildDraft(), TEST_TIME);

    expect(addRecipient(database, batchId, recipient, TEST_TIME).serial).toBe('No. 2027-0005');
  });

  test('appends the recipient to the list', () => {
    const { database, batchId } = createBatchFixture(1);

    addRecipient(database, batchId, recipient, TEST_TIME);

    expect(listBatchEntries(database, batchId, ALL_ENTRIES)).toMatchObject([
      { name: 'Amara Okafor' },
      { name: 'Zoë Hartwell' },
    ]);
  });

  test('logs the batch title and a document title filled from the extra columns', () => {
    const design = buildDesign({
      wording: { ...buildDesign().wording, title: '{Award} Medal', subtitle: '' },
    });
    const { database, batchId } = createBatchFixture(1, design);

    const { id } = addRecipient(database, batchId, recipient, TEST_TIME);

    expect(getLogEntry(database, id)).toMatchObject({ docTitle: 'Gold Medal', batchTitle: 'Spring awards' });
  });

  test('stores no recipient if the certificate cannot be written', () => {
    const { database, connection, batchId } = createBatchFixture(1);
    connection.failNextWrite(/logEntries/);

    expect(() => addRecipient(database, batchId, recipient, TEST_TIME)).toThrow(
      expect.objectContaining({ code: 'diskFull' }),
    );
    expect(getBatchCounts(database, batchId).recipientCount).toBe(1);
  });
});

describe('markManyDelivered', () => {
  test('delivers exactly the selection, across a chunk boundary', async () => {
    const { database, batchId, ids } = createBatchFixture(TWO_CHUNK_COUNT + 1);

    await markManyDelivered(database, ids.slice(1), new Date(DELIVERY_TIME));

    expect(getBatchCounts(database, batchId).deliveredCount).toBe(251);
    expect(countLogEntriesBy(database, 'deliveredAt')).toEqual([
      { deliveredAt: null, count: 1 },
      { deliveredAt: DELIVERY_TIME, count: 251 },
    ]);
  });

  test('keeps an earlier delivery time', async () => {
    const { database, ids } = createBatchFixture(1);
    markDelivered(database, ids[0], new Date(DELIVERY_TIME));

    await markManyDelivered(database, ids, new Date(2027, 5, 1));

    expect(getCertificate(database, ids[0]).deliveredAt).toBe(DELIVERY_TIME);
    expect(getLogEntry(database, ids[0]).deliveredAt).toBe(DELIVERY_TIME);
  });

  test('delivers nothing of a chunk whose log entries cannot be written', async () => {
    const { database, connection, batchId, ids } = createBatchFixture(2);
    connection.failNextWrite(/logEntries/);

    await expect(markManyDelivered(database, ids, TEST_TIME)).rejects.toMatchObject({ code: 'diskFull' });
    expect(getBatchCounts(database, batchId).deliveredCount).toBe(0);
  });
});

describe('renameBatch', () => {
  test('renames the log entries of that batch only', async () => {
    const { database, batchId } = createBatchFixture(TWO_CHUNK_COUNT);
    insertReadyBatch(database, 2);

    await renameBatch(database, batchId, 'Summer fête');

    expect(countLogEntriesBy(database, 'batchTitle')).toEqual([
      { batchTitle: 'Spring awards', count: 2 },
      { batchTitle: 'Summer fête', count: 251 },
    ]);
  });

  test('replaces the title in the search text of the log', async () => {
    const { database, batchId } = createBatchFixture(1);

    await renameBatch(database, batchId, 'Summer fête');

    expect(database.selectRows('SELECT searchText FROM logEntries')).toEqual([
      { searchText: 'amara okafor\nno. 2027-0001\ncertificate of achievement\nsummer fete' },
    ]);
  });

  test('keeps the title of the batch if the log cannot be written', async () => {
    const { database, connection, batchId } = createBatchFixture(1);
    connection.failNextWrite(/logEntries/);

    await expect(renameBatch(database, batchId, 'Summer fête')).rejects.toMatchObject({ code: 'diskFull' });
    expect(findBatch(database, batchId)?.title).toBe('Spring awards');
  });
});

describe('deleteBatch', () => {
  test('deletes the batch and voids its log entries only', async () => {
    const { database, batchId } = createBatchFixture(TWO_CHUNK_COUNT);
    insertReadyBatch(database, 2);

    await deleteBatch(database, batchId);

    expect(findBatch(database, batchId)).toBeNull();
    expect(countLogEntriesBy(database, 'voided')).toEqual([
      { voided: 0, count: 2 },
      { voided: 1, count: 251 },
    ]);
  });

  test('leaves its serials spent', async () => {
    const { database, batchId } = createBatchFixture(3);

    await deleteBatch(database, batchId);

    expect(issueCertificate(database, buildDraft(), TEST_TIME).serial).toBe('No. 2027-0004');
  });

  test('keeps the remaining recipients after a cancellation', async () => {
    const { database, batchId } = createBatchFixture(TWO_CHUNK_COUNT);
    const controller = new AbortController();

    const deletion = deleteBatch(database, batchId, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(deletion).rejects.toMatchObject({ code: 'cancelled' });
    expect(getBatchCounts(database, batchId)).toMatchObject({ recipientCount: 1, certificateCount: 1 });
  });
});
