import type { Database } from '../../src/db/database';
import { getDesign } from '../../src/db/designRepository';
import { listCustomTemplates } from '../../src/db/templateRepository';
import type { Asset } from '../../src/domain/assets';
import { deleteAsset, listAssets, saveAsset, type AssetInput } from '../../src/services/assetLibrary';
import { createCustomTemplate } from '../../src/services/templates/customTemplates';
import { issueCertificate } from '../../src/services/certificate/issueCertificate';
import { runStartupMaintenance } from '../../src/services/startupMaintenance';
import { buildDesignWithAsset, buildImageArtwork, buildSeal } from '../support/assetFactories';
import { createTestContext } from '../support/createTestContext';
import { createTestDatabase } from '../support/createTestDatabase';
import { buildDraft } from '../support/factories';
import { TEST_TIME } from '../support/testTime';

const UPLOADED_SEAL = buildImageArtwork('images/seal.png');

function saveSeal(database: Database, overrides: Partial<AssetInput> = {}): Asset {
  return saveAsset(
    database,
    { kind: 'seal', artwork: buildSeal(), authorizedConfirmed: true, ...overrides },
    TEST_TIME,
  );
}

test.each([
  ['made', buildSeal()],
  ['uploaded', UPLOADED_SEAL],
])('saveAsset refuses a %s seal without authorization', (_, artwork) => {
  expect(() => saveSeal(createTestDatabase(), { artwork, authorizedConfirmed: false })).toThrow(
    expect.objectContaining({ code: 'sealNotAuthorized' }),
  );
});

test('saveAsset stores a logo without authorization', () => {
  const database = createTestDatabase();

  saveAsset(database, { kind: 'logo', artwork: buildImageArtwork('images/logo.png') }, TEST_TIME);

  expect(listAssets(database)).toMatchObject([
    { kind: 'logo', artwork: { image: { path: 'images/logo.png' } } },
  ]);
});

test.each([
  [[' ', '', '\u200b'], 'sealEmpty'],
  [['A'.repeat(21)], 'sealLineTooLong'],
])('saveAsset refuses the lines %j with %s', (lines, code) => {
  expect(() => saveSeal(createTestDatabase(), { artwork: buildSeal({ lines }) })).toThrow(
    expect.objectContaining({ code }),
  );
});

test('saveAsset counts a Thai letter with its marks as one character', () => {
  const lines = ['ที่'.repeat(20)];

  expect(saveSeal(createTestDatabase(), { artwork: buildSeal({ lines }) }).artwork).toMatchObject({ lines });
});

test('a replacement leaves one asset in the library', () => {
  const database = createTestDatabase();
  const { id } = saveSeal(database);

  saveSeal(database, { artwork: UPLOADED_SEAL, replacedAssetId: id });

  expect(listAssets(database)).toMatchObject([{ id, artwork: UPLOADED_SEAL }]);
});

test('a replacement updates only the templates that use the asset', () => {
  const database = createTestDatabase();
  const { id, artwork } = saveSeal(database);
  createCustomTemplate(
    database,
    { name: 'Other', design: buildDesignWithAsset('seal', artwork, 'other') },
    TEST_TIME,
  );
  createCustomTemplate(
    database,
    { name: 'Same', design: buildDesignWithAsset('seal', artwork, id) },
    TEST_TIME,
  );

  saveSeal(database, { artwork: UPLOADED_SEAL, replacedAssetId: id });

  expect(
    listCustomTemplates(database).map(({ name, design }) => [name, design.slots.seal.asset?.artwork.kind]),
  ).toEqual([
    ['Same', 'image'],
    ['Other', 'seal'],
  ]);
});

describe.each([
  ['deleting', deleteAsset],
  ['replacing', (database: Database, replacedAssetId: string) => saveSeal(database, { replacedAssetId })],
])('%s the seal of an issued certificate', (_, changeAsset) => {
  function issueWithUploadedSeal() {
    const context = createTestContext();
    context.fileStore.writeBytes(context.fileStore.getDocumentUri('images/seal.png'), Uint8Array.of(1));
    const asset = saveSeal(context.database, { artwork: UPLOADED_SEAL });
    const design = buildDesignWithAsset('seal', asset.artwork, asset.id);
    const { designId } = issueCertificate(context.database, buildDraft({ design }), TEST_TIME);
    return { context, assetId: asset.id, designId };
  }

  test('leaves its design unchanged', () => {
    const { context, assetId, designId } = issueWithUploadedSeal();

    changeAsset(context.database, assetId);

    expect(getDesign(context.database, designId).slots.seal.asset?.artwork).toEqual(UPLOADED_SEAL);
  });

  test('keeps the image through the next start-up', async () => {
    const { context, assetId } = issueWithUploadedSeal();

    changeAsset(context.database, assetId);
    await runStartupMaintenance(context);

    expect(context.fileStore.listNames(context.fileStore.getDocumentUri('images'))).toEqual(['seal.png']);
  });
});
