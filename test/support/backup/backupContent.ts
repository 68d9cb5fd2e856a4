import { insertAsset } from '../../../src/db/assetRepository';
import { upsertDraft } from '../../../src/db/draftRepository';
import { updateSettings } from '../../../src/db/settingsRepository';
import { insertCustomTemplate } from '../../../src/db/templateRepository';
import type { AssetArtwork, AssetKind, StoredImage } from '../../../src/domain/assets';
import type { CertificateDesign, Slot } from '../../../src/domain/design';
import { createDraftRoster } from '../../../src/roster';
import { deleteCertificate } from '../../../src/services/certificate/deleteCertificate';
import { markDelivered } from '../../../src/services/certificate/deliveryStatus';
import { createDraftBatch } from '../../../src/services/batch/draftBatch';
import { saveDraftRoster } from '../../../src/services/batch/draftRoster';
import { issueCertificate } from '../../../src/services/certificate/issueCertificate';
import { buildSeal } from '../assetFactories';
import { createTestContext, type TestContext } from '../createTestContext';
import { buildDesign, buildDraft, buildDraftValues, insertReadyBatch } from '../factories';
import { buildImageBytes } from '../imageBytes';
import { TEST_TIME } from '../testTime';

export const FORM_PATH = 'images/form.jpg';

const IMAGE_SIZE = { width: 40, height: 30 };
const TIMESTAMP = TEST_TIME.toISOString();

export function writeImage(
  { fileStore }: TestContext,
  path: string,
  bytes: Uint8Array = buildImageBytes(path.endsWith('.png') ? 'png' : 'jpg', IMAGE_SIZE),
): StoredImage {
  fileStore.writeBytes(fileStore.getDocumentUri(path), bytes);
  return { path, ...IMAGE_SIZE };
}

export function buildFormDesign(image: StoredImage): CertificateDesign {
  return buildDesign({ background: { kind: 'image', image, masks: [] } });
}

export function insertDraftBatch({ database }: TestContext, title: string, rosterText: string): void {
  const { name, extra, ...sharedValues } = buildDraftValues();
  const batch = createDraftBatch(
    database,
    { templateId: 'form', design: buildDesign(), sharedValues, title },
    TEST_TIME,
  );
  const content = { kind: 'text', text: rosterText } as const;
  saveDraftRoster(database, batch.id, createDraftRoster({ origin: 'paste', sourceName: '', content }, null));
}

function insertSlotAsset({ database }: TestContext, kind: AssetKind, artwork: AssetArtwork): Slot {
  insertAsset(database, { id: kind, kind, artwork, authorizedConfirmed: true, createdAt: TIMESTAMP });
  return { box: null, asset: { id: kind, artwork } };
}

/** Returns a device with rows in every table: 4 certificates, 5 log entries of which one is voided, and 3 images. */
export function createSourceDevice(context: TestContext = createTestContext()): TestContext {
  const { database } = context;
  const color = '#C1272D';
  const slots = {
    seal: insertSlotAsset(context, 'seal', buildSeal()),
    logo: insertSlotAsset(context, 'logo', { kind: 'image', image: writeImage(context, 'images/logo.png') }),
    signature: insertSlotAsset(context, 'signature', {
      kind: 'ink',
      width: 90,
      height: 30,
      pathData: 'M0 30L45 0L90 30Z',
      color,
    }),
  };
  const design = { ...buildFormDesign(writeImage(context, FORM_PATH)), slots };
  insertCustomTemplate(database, {
    id: 'form',
    name: 'School form',
    design,
    importHash: null,
    createdAt: TIMESTAMP,
  });

  const values = buildDraftValues({ name: '김민준', extra: { Award: 'Gold' } });
  const single = issueCertificate(database, buildDraft({ templateId: 'form', design, values }), TEST_TIME);
  upsertDraft(database, single.id, {
    target: { mode: 'correct', certificateId: single.id },
    title: 'Correction',
    updatedAt: TIMESTAMP,
    design: buildFormDesign(writeImage(context, 'images/draft.png')),
    values: buildDraftValues({ name: '' }),
  });

  const { certificates } = insertReadyBatch(database, 4);
  markDelivered(database, certificates[0].id, TEST_TIME);
  deleteCertificate(database, certificates[3].id);
  insertDraftBatch(context, 'Summer awards', 'Name\tGroup\nJosé Núñez\tYear 5');
  updateSettings(database, { defaultOrg: 'Riverside Academy', paper: 'letter', nextBatchUses: 1 });
  return context;
}

/** Returns a device with one certificate, whose form has the path of the source device's form but other bytes. */
export function createUsedDevice(): TestContext {
  const context = createTestContext();
  const design = buildFormDesign(writeImage(context, FORM_PATH, buildImageBytes('jpg', IMAGE_SIZE, 2)));
  issueCertificate(context.database, buildDraft({ design }), TEST_TIME);
  return context;
}
