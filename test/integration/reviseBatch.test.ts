import { getBatch } from '../../src/db/batchRepository';
import { getCertificate } from '../../src/db/certificateRepository';
import { getDesign } from '../../src/db/designRepository';
import type { RecipientFields } from '../../src/domain/records';
import { correctCertificate } from '../../src/services/certificate/correctCertificate';
import { markDelivered, markSent, markSkipped } from '../../src/services/certificate/deliveryStatus';
import { reviseBatch } from '../../src/services/batch/reviseBatch';
import { createTestContext } from '../support/createTestContext';
import { buildDesign, buildDraftValues, buildRecipient, insertReadyBatch } from '../support/factories';
import { TEST_TIME } from '../support/testTime';

function createBatch(recipients: number | RecipientFields[]) {
  const { database, connection } = createTestContext();
  const { batch, certificates } = insertReadyBatch(database, recipients);
  const revision = {
    batchId: batch.id,
    design: buildDesign({ wording: { ...buildDesign().wording, title: 'Prize for {name}', subtitle: '' } }),
    sharedValues: {
      group: 'Choir',
      organization: 'Hillside Church',
      date: '2027-04-01',
      signerName: 'Ruth Adams',
    },
  };
  return { database, connection, batch, revision, ids: certificates.map(({ id }) => id) };
}

test('only saved and skipped certificates get the new design', async () => {
  const { database, revision, ids } = createBatch(4);
  markSkipped(database, ids[1]);
  markSent(database, ids[2], TEST_TIME);
  markDelivered(database, ids[3], TEST_TIME);

  await reviseBatch(database, revision);

  const titles = ids.map((id) => getDesign(database, getCertificate(database, id).designId).wording.title);
  expect(titles).toEqual(['Prize for {name}', 'Prize for {name}', 'Certificate', 'Certificate']);
});

test('the log has the new title, also in its search text', async () => {
  const { database, revision } = createBatch(1);

  await reviseBatch(database, revision);

  expect(database.selectRows('SELECT docTitle, searchText FROM logEntries')).toEqual([
    { docTitle: 'Prize for Amara Okafor', searchText: expect.stringContaining('prize for amara okafor') },
  ]);
});

test('shared values replace the old shared values', async () => {
  const { database, revision, ids } = createBatch([buildRecipient()]);

  await reviseBatch(database, revision);

  expect(getCertificate(database, ids[0])).toMatchObject({
    group: 'Choir',
    organization: 'Hillside Church',
    date: '2027-04-01',
    signerName: 'Ruth Adams',
    serial: 'No. 2027-0001',
  });
});

test('a roster value survives even when it equals the old shared value', async () => {
  const { database, revision, ids } = createBatch([buildRecipient({ organization: 'Riverside Academy' })]);

  await reviseBatch(database, revision);

  expect(getCertificate(database, ids[0]).organization).toBe('Riverside Academy');
});

test('corrected values survive, and the other values of that certificate follow the batch', async () => {
  const { database, revision, ids } = createBatch([buildRecipient()]);
  const values = buildDraftValues({ name: 'Amara Obi', date: '2027-02-02' });
  correctCertificate(database, { certificateId: ids[0], design: buildDesign(), values }, TEST_TIME);

  await reviseBatch(database, revision);

  expect(getCertificate(database, ids[0])).toMatchObject({
    name: 'Amara Obi',
    date: '2027-02-02',
    organization: 'Hillside Church',
  });
});

test('a batch of more than one chunk is revised whole, and its old snapshot is deleted', async () => {
  const { database, revision } = createBatch(201);

  await reviseBatch(database, revision);

  expect(database.selectRows("SELECT 1 FROM certificates WHERE docTitle LIKE 'Prize%'")).toHaveLength(201);
  expect(database.selectRows('SELECT 1 FROM designs')).toHaveLength(1);
});

test('cancelling changes nothing', async () => {
  const { database, batch, revision } = createBatch(2);
  const controller = new AbortController();

  const result = reviseBatch(database, revision, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  expect(getBatch(database, batch.id)).toEqual(batch);
});

test('a full disk changes nothing', async () => {
  const { database, connection, revision, ids } = createBatch(2);
  connection.failNextWrite(/UPDATE logEntries/);

  await expect(reviseBatch(database, revision)).rejects.toMatchObject({ code: 'diskFull' });

  expect(getCertificate(database, ids[0]).docTitle).toBe('Certificate of Achievement');
});
