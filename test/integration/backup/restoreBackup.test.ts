import { toCertificate, type CertificateRow } from '../../../src/db/certificateRepository';
import { getDesign } from '../../../src/db/designRepository';
import { raiseLastSeq } from '../../../src/db/serialCounterRepository';
import { getSettings, updateSettings } from '../../../src/db/settingsRepository';
import { AppError } from '../../../src/domain/errors';
import { layoutCertificate } from '../../../src/rendering/layoutCertificate';
import { getBackupStatus } from '../../../src/services/backup/backupStatus';
import { restoreBackup } from '../../../src/services/backup/restoreBackup';
import { issueCertificate } from '../../../src/services/certificate/issueCertificate';
import { createHtmlBuilder } from '../../../src/services/pdf/htmlBuilder';
import { createSourceDevice, createUsedDevice, FORM_PATH } from '../../support/backup/backupContent';
import { createBackupBytes, PASSWORD, restoreBytes } from '../../support/backup/backupFiles';
import { readDeviceState } from '../../support/backup/deviceState';
import { createTestContext, type TestContext } from '../../support/createTestContext';
import { buildDesign, buildDraft, insertReadyBatch } from '../../support/factories';
import { listCachePaths, listDocumentPaths } from '../../support/filePaths';
import { TEST_TIME } from '../../support/testTime';

async function transferData(
  source: TestContext,
  target: TestContext = createTestContext(),
): Promise<TestContext> {
  await restoreBytes(target, await createBackupBytes(source));
  return target;
}

function renderCertificates(context: TestContext): Promise<string> {
  const { database } = context;
  const scenes = database
    .selectRows<CertificateRow>('SELECT * FROM certificates ORDER BY seqNo')
    .map((row) => layoutCertificate(getDesign(database, row.designId), toCertificate(row)));
  return createHtmlBuilder(context)(scenes);
}

function issueNextSerial({ database }: TestContext): string {
  return issueCertificate(database, buildDraft(), TEST_TIME).serial;
}

let source: TestContext;
beforeEach(() => {
  source = createSourceDevice();
});

describe('data', () => {
  test('replaces all rows and images of a used device', async () => {
    const target = await transferData(source, createUsedDevice());

    expect(readDeviceState(target)).toEqual(readDeviceState(source));
  });

  test('keeps the order of rows across pages', async () => {
    insertReadyBatch(source.database, 501);

    expect(readDeviceState(await transferData(source))).toEqual(readDeviceState(source));
  });

  test('certificates render identically under another document directory', async () => {
    const target = createTestContext();
    const { getDocumentUri } = target.fileStore;
    target.fileStore.getDocumentUri = (path) => getDocumentUri(`another container/${path}`);

    await transferData(source, target);

    expect(await renderCertificates(target)).toBe(await renderCertificates(source));
  });

  test('restoring on the source device changes no row', async () => {
    const expectedState = readDeviceState(source);

    expect(readDeviceState(await transferData(source, source))).toEqual(expectedState);
  });

  test('an identical image is not stored twice', async () => {
    await transferData(source, source);

    expect(listDocumentPaths(source)).toEqual(['images/draft.png', 'images/form.jpg', 'images/logo.png']);
  });

  test('a field far outside the page does not prevent a restore', async () => {
    const design = buildDesign({ fieldOverrides: { name: { box: { x: -3, y: 5, width: 0, height: 0.1 } } } });
    issueCertificate(source.database, buildDraft({ design }), TEST_TIME);

    expect(readDeviceState(await transferData(source))).toEqual(readDeviceState(source));
  });

  test('an image that the source device had lost does not prevent a restore', async () => {
    source.fileStore.deleteFile(source.fileStore.getDocumentUri(FORM_PATH));

    expect(readDeviceState(await transferData(source))).toEqual(readDeviceState(source));
  });
});

describe('counters and settings', () => {
  test.each([
    { sourceSeq: 70, targetSeq: 40 },
    { sourceSeq: 40, targetSeq: 70 },
  ])(
    'the serial continues from the higher of $sourceSeq and $targetSeq',
    async ({ sourceSeq, targetSeq }) => {
      const target = createTestContext();
      raiseLastSeq(source.database, 2027, sourceSeq);
      raiseLastSeq(target.database, 2027, targetSeq);

      expect(issueNextSerial(await transferData(source, target))).toBe('No. 2027-0071');
    },
  );

  test('the serial continues from the log if the backup has no counter', async () => {
    source.database.runStatement('DELETE FROM serialCounters');

    expect(issueNextSerial(await transferData(source))).toBe('No. 2027-0006');
  });

  test.each([
    { sourceUses: 3, targetUses: 0 },
    { sourceUses: 0, targetUses: 3 },
  ])('nextBatchUses is the higher of $sourceUses and $targetUses', async ({ sourceUses, targetUses }) => {
    const target = createTestContext();
    updateSettings(source.database, { nextBatchUses: sourceUses });
    updateSettings(target.database, { nextBatchUses: targetUses });

    await transferData(source, target);

    expect(getSettings(target.database).nextBatchUses).toBe(3);
  });

  test.each([
    { sourcePlan: 'lifetime', targetPlan: 'none' },
    { sourcePlan: 'none', targetPlan: 'yearly' },
  ] as const)(
    'the entitlement stays $targetPlan when the source had $sourcePlan',
    async ({ sourcePlan, targetPlan }) => {
      const target = createTestContext();
      updateSettings(source.database, { proEntitlement: sourcePlan });
      updateSettings(target.database, { proEntitlement: targetPlan });

      await transferData(source, target);

      expect(getSettings(target.database).proEntitlement).toBe(targetPlan);
    },
  );

  test('the restored backup counts as the last backup', async () => {
    const { database } = await transferData(source);

    expect(getBackupStatus(database)).toEqual({
      lastBackupAt: TEST_TIME.toISOString(),
      newerCertificateCount: 0,
    });
  });
});

describe('prompts', () => {
  test('a wrong password is followed by another request', async () => {
    const requestPassword = jest.fn().mockResolvedValueOnce('wrong').mockResolvedValueOnce(PASSWORD);

    await restoreBytes(createTestContext(), await createBackupBytes(source, PASSWORD), { requestPassword });

    expect(requestPassword.mock.calls).toEqual([[0], [1]]);
  });

  test('a password matches in another Unicode normalization form', async () => {
    const bytes = await createBackupBytes(source, 'caf\u00e9');

    await expect(
      restoreBytes(createTestContext(), bytes, { password: 'cafe\u0301' }),
    ).resolves.toBeUndefined();
  });

  test('the preview compares the backup with the device', async () => {
    const bytes = await createBackupBytes(source);
    insertReadyBatch(source.database, 2);
    const requestConfirmation = jest.fn();

    await restoreBytes(source, bytes, { requestConfirmation });

    expect(requestConfirmation).toHaveBeenCalledWith({
      createdAt: TEST_TIME.toISOString(),
      backupCounts: { certificates: 4, logEntries: 5, batches: 2, templates: 1, assets: 3, drafts: 1 },
      localCounts: { certificates: 6, logEntries: 7, batches: 3, templates: 1, assets: 3, drafts: 1 },
      lostCertificateCount: 2,
    });
  });

  test('declining the confirmation changes nothing', async () => {
    const target = createUsedDevice();
    const expectedState = readDeviceState(target);
    const requestConfirmation = jest.fn().mockRejectedValue(new AppError('cancelled', 'The user declined'));

    const restore = restoreBytes(target, await createBackupBytes(source), { requestConfirmation });

    await expect(restore).rejects.toMatchObject({ code: 'cancelled' });
    expect(readDeviceState(target)).toEqual(expectedState);
  });

  test('a backup made while the confirmation is open holds the old data', async () => {
    const target = createUsedDevice();
    const expectedState = readDeviceState(target);
    const thirdDevice = createTestContext();

    await restoreBytes(target, await createBackupBytes(source), {
      requestConfirmation: async () => void (await transferData(target, thirdDevice)),
    });

    expect(readDeviceState(thirdDevice)).toEqual(expectedState);
  });
});

describe('temporary files', () => {
  test('cancelling after the first image was added removes that image', async () => {
    const target = createTestContext();
    const controller = new AbortController();

    const restore = restoreBytes(target, await createBackupBytes(source), {
      signal: controller.signal,
      onProgress: () => listDocumentPaths(target).length > 0 && controller.abort(),
    });

    await expect(restore).rejects.toMatchObject({ code: 'cancelled' });
    expect([...listDocumentPaths(target), ...listCachePaths(target)]).toEqual([]);
  });

  test('nothing stays in the cache, not even the copy that the iOS picker made', async () => {
    const target = createTestContext();
    const uri = target.fileStore.getCacheUri('DocumentPicker/copy.cfbackup');
    target.fileStore.writeBytes(uri, await createBackupBytes(source));
    const prompts = { requestPassword: jest.fn(), requestConfirmation: jest.fn() };

    await restoreBackup(target, { uri, name: 'copy.cfbackup', size: null }, prompts);

    expect(listCachePaths(target)).toEqual([]);
  });
});
