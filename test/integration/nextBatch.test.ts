import { listBatchEntries } from '../../src/db/batchEntryRepository';
import { getDesign } from '../../src/db/designRepository';
import { getSettings, updateSettings } from '../../src/db/settingsRepository';
import { listGeneratedBatches } from '../../src/db/workRepository';
import { ALL_ENTRIES } from '../../src/domain/batchEntries';
import { EMPTY_SLOTS } from '../../src/domain/design';
import type { Settings } from '../../src/domain/settings';
import { getBatchSampleRecipient } from '../../src/services/batch/draftBatch';
import { generateBatch } from '../../src/services/batch/generateBatch';
import { createNextBatch } from '../../src/services/batch/nextBatch';
import { createTestContext } from '../support/createTestContext';
import { buildDesign, insertReadyBatch } from '../support/factories';

const NOW = new Date(2027, 8, 1, 12);
const LOGO = { kind: 'image', image: { path: 'images/logo.png', width: 200, height: 100 } } as const;
const DESIGN = buildDesign({
  slots: { ...EMPTY_SLOTS, logo: { box: null, asset: { id: 'logo', artwork: LOGO } } },
});

function createParentFixture(settings: Partial<Settings> = {}) {
  const context = createTestContext();
  const { database } = context;
  updateSettings(database, settings);
  const { batch: parent } = insertReadyBatch(database, 2, { design: DESIGN });
  const createDraft = (isListCopied = false) =>
    createNextBatch(database, { parentBatchId: parent.id, title: 'Autumn awards', isListCopied }, NOW);
  return { context, database, parent, createDraft };
}

test('a next batch is a draft with the template and the field map of its parent', () => {
  const { parent, createDraft } = createParentFixture();

  expect(createDraft()).toMatchObject({
    title: 'Autumn awards',
    status: 'draft',
    parentBatchId: parent.id,
    templateId: parent.templateId,
    fieldMap: parent.fieldMap,
  });
});

test('a next batch has the design and the assets of its parent', () => {
  const { database, createDraft } = createParentFixture();

  expect(getDesign(database, createDraft().designId)).toEqual(DESIGN);
});

test('a next batch keeps the shared values but has the date of today', () => {
  expect(createParentFixture().createDraft().sharedValues).toEqual({
    group: '',
    organization: 'Riverside Academy',
    signerName: 'Helen Park',
    date: '2027-09-01',
  });
});

test('a next batch has no list unless it is copied', () => {
  const { database, createDraft } = createParentFixture();

  expect(getBatchSampleRecipient(database, createDraft().id)).toBeNull();
});

test('a copied list gets new serials', async () => {
  const { context, database, createDraft } = createParentFixture();
  const draft = createDraft(true);

  await generateBatch(context, draft.id);

  expect(listBatchEntries(database, draft.id, ALL_ENTRIES)).toMatchObject([
    { name: 'Amara Okafor', serial: 'No. 2027-0003' },
    { name: 'Ben Carter', serial: 'No. 2027-0004' },
  ]);
});

test('a draft does not spend the free use', () => {
  const { database, createDraft } = createParentFixture();

  createDraft();

  expect(getSettings(database).nextBatchUses).toBe(0);
});

test('a draft is not offered as the source of a next batch', () => {
  const { database, createDraft } = createParentFixture();

  createDraft();

  expect(listGeneratedBatches(database)).toMatchObject([{ title: 'Spring awards' }]);
});

test.each<[string, Partial<Settings>]>([
  ['without a plan', {}],
  ['with an expired plan', { proEntitlement: 'monthly', proExpiresAt: '2027-08-01T00:00:00.000Z' }],
])('a second use %s throws proRequired and creates no batch', (_, settings) => {
  const { database, createDraft } = createParentFixture({ ...settings, nextBatchUses: 1 });

  expect(createDraft).toThrow(expect.objectContaining({ code: 'proRequired' }));
  expect(database.selectRows('SELECT title FROM batches')).toEqual([{ title: 'Spring awards' }]);
});

test('Pro allows a second use', () => {
  const { createDraft } = createParentFixture({ nextBatchUses: 1, proEntitlement: 'lifetime' });

  expect(createDraft().status).toBe('draft');
});
