import {
  getUniformRecipientValues,
  listBatchEntries,
  listBatchEntryIds,
} from '../../src/db/batchEntryRepository';
import type { StatusFilter } from '../../src/domain/batchEntries';
import { deleteCertificate } from '../../src/services/certificate/deleteCertificate';
import { markDelivered, markSent, markSkipped } from '../../src/services/certificate/deliveryStatus';
import { findQueueItem } from '../../src/services/batch/sendQueue';
import { createTestDatabase } from '../support/createTestDatabase';
import { buildRecipient, insertReadyBatch } from '../support/factories';
import { TEST_TIME } from '../support/testTime';

/** The four certificates are delivered, sent, skipped and saved. */
function createMixedBatch() {
  const database = createTestDatabase();
  const { batch, certificates } = insertReadyBatch(database, [
    buildRecipient({ name: 'José O’Neil', group: 'Robins', organization: 'Scouts' }),
    buildRecipient({ name: 'Noah Becker', group: 'Wrens', organization: 'Scouts' }),
    buildRecipient({ name: 'Ирина Орлова', group: 'Wrens', organization: 'Scouts' }),
    buildRecipient({ name: 'Ann Lee', group: 'Robins', organization: 'Scouts' }),
  ]);
  insertReadyBatch(database, 2);
  const ids = certificates.map(({ id }) => id);
  markDelivered(database, ids[0], TEST_TIME);
  markSent(database, ids[1], TEST_TIME);
  markSkipped(database, ids[2]);
  return { database, batchId: batch.id, ids };
}

function listNames(status: StatusFilter, query: string): string[] {
  const { database, batchId } = createMixedBatch();
  return listBatchEntries(database, batchId, { status, query }).map(({ name }) => name);
}

test.each<[StatusFilter, string[]]>([
  ['all', ['José O’Neil', 'Noah Becker', 'Ирина Орлова', 'Ann Lee']],
  ['unsent', ['Ирина Орлова', 'Ann Lee']],
  ['sent', ['Noah Becker']],
  ['delivered', ['José O’Neil']],
])('the filter %s lists %j', (status, expectedNames) => {
  expect(listNames(status, '')).toEqual(expectedNames);
});

test.each([
  ['ignores accents, apostrophes and padding', " jose o'n ", ['José O’Neil']],
  ['ignores case beyond ASCII', 'орлова', ['Ирина Орлова']],
  ['matches a group', 'robin', ['José O’Neil', 'Ann Lee']],
  ['matches a serial', '0002', ['Noah Becker']],
  ['does not match the prefix of serials', 'no', ['Noah Becker']],
  ['does not match the batch title', 'spring', []],
  ['treats % as text', '%', []],
  ['treats * as text', '*', []],
  ['treats ? as text', '?', []],
  ['treats brackets as text', '[0-9]', []],
])('a search %s', (_, query, expectedNames) => {
  expect(listNames('all', query)).toEqual(expectedNames);
});

test('a search ignores the letter case of a Cyrillic group', () => {
  const database = createTestDatabase();
  const { batch } = insertReadyBatch(database, [
    buildRecipient({ group: '5Б' }),
    buildRecipient({ group: '5Г' }),
  ]);

  expect(listBatchEntries(database, batch.id, { status: 'all', query: '5б' })).toMatchObject([
    { group: '5Б' },
  ]);
});

test('listBatchEntryIds combines the status and the search', () => {
  const { database, batchId, ids } = createMixedBatch();

  expect(listBatchEntryIds(database, batchId, { status: 'unsent', query: 'Wrens' })).toEqual([ids[2]]);
});

test('getUniformRecipientValues returns a value only if the recipients agree on it', () => {
  const { database, batchId } = createMixedBatch();

  expect(getUniformRecipientValues(database, batchId)).toEqual({ group: null, organization: 'Scouts' });
});

describe('findQueueItem', () => {
  test('starts at the first undelivered recipient', () => {
    const { database, batchId } = createMixedBatch();

    expect(findQueueItem(database, batchId, 0)).toMatchObject({
      certificate: { name: 'Noah Becker' },
      position: 2,
    });
  });

  test('does not count a deleted recipient in the position', () => {
    const { database, batchId, ids } = createMixedBatch();
    deleteCertificate(database, ids[1]);

    expect(findQueueItem(database, batchId, 0)).toMatchObject({ rowIndex: 2, position: 2 });
  });

  test('returns null after the last recipient', () => {
    const { database, batchId } = createMixedBatch();

    expect(findQueueItem(database, batchId, 4)).toBeNull();
  });
});
