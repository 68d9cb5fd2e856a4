import { getContentCounts } from '../../../src/db/contentCountRepository';
import { updateSettings } from '../../../src/db/settingsRepository';
import { BACKUP_TABLE_NAMES, listColumnNames } from '../../../src/domain/backup/tableSchemas';
import { BYTES_PER_MEGABYTE } from '../../../src/domain/limits';
import { getBackupStatus, recordBackup } from '../../../src/services/backup/backupStatus';
import { createBackup } from '../../../src/services/backup/createBackup';
import { issueCertificate } from '../../../src/services/certificate/issueCertificate';
import { createSourceDevice } from '../../support/backup/backupContent';
import { createBackupBytes, PASSWORD, readEntries, restoreBytes } from '../../support/backup/backupFiles';
import { listTableNames, readDeviceState } from '../../support/backup/deviceState';
import { createTestContext } from '../../support/createTestContext';
import { createTestDatabase } from '../../support/createTestDatabase';
import { buildDraft, insertReadyBatch } from '../../support/factories';
import { listCachePaths } from '../../support/filePaths';
import { TEST_TIME } from '../../support/testTime';

describe('schema coverage', () => {
  test('a backup covers every table of the database', () => {
    expect([...BACKUP_TABLE_NAMES, 'settings'].sort()).toEqual(listTableNames(createTestDatabase()));
  });

  test.each(BACKUP_TABLE_NAMES)('a backup covers every column of %s', (tableName) => {
    const columns = createTestDatabase().selectRows<{ name: string }>(`PRAGMA table_info(${tableName})`);

    expect(listColumnNames(tableName).sort()).toEqual(columns.map(({ name }) => name).sort());
  });

  test('the source device of these tests has rows in every table', () => {
    const emptyTables = Object.entries(readDeviceState(createSourceDevice())).filter(
      ([, rows]) => rows.length === 0,
    );

    expect(emptyTables).toEqual([]);
  });
});

describe('createBackup', () => {
  test('describes the file that it wrote', async () => {
    expect(await createBackup(createSourceDevice(), PASSWORD)).toMatchObject({
      fileName: 'Conferra 2027-03-15.cfbackup',
      isEncrypted: true,
      counts: { certificates: 4, logEntries: 5, batches: 2, templates: 1, assets: 3, drafts: 1 },
    });
  });

  test.each(['Ben Carter', 'images/form.jpg', 'manifest.json'])('a password hides "%s"', async (text) => {
    const source = createSourceDevice();

    expect(Buffer.from(await createBackupBytes(source, null)).includes(text)).toBe(true);
    expect(Buffer.from(await createBackupBytes(source, PASSWORD)).includes(text)).toBe(false);
  });

  test('omits the Pro entitlement', async () => {
    const source = createSourceDevice();
    updateSettings(source.database, { proEntitlement: 'lifetime' });

    expect(Buffer.from(await createBackupBytes(source)).includes('lifetime')).toBe(false);
  });

  test('splits 1,001 certificates into three pages', async () => {
    const source = createTestContext();
    insertReadyBatch(source.database, 1001);

    const entries = await readEntries(await createBackupBytes(source));

    expect(Object.keys(entries).filter((path) => path.includes('certificates'))).toEqual([
      'tables/certificates-0.json',
      'tables/certificates-1.json',
      'tables/certificates-2.json',
    ]);
  });

  test('holds a consistent state when a certificate is issued between two pages', async () => {
    const source = createSourceDevice();
    const target = createTestContext();
    const issueOnce = jest
      .fn()
      .mockImplementationOnce(() => issueCertificate(source.database, buildDraft(), TEST_TIME));

    await restoreBytes(
      target,
      await createBackupBytes(source, null, {
        onProgress: ({ completedCount }) => completedCount > 20 && issueOnce(),
      }),
    );

    expect(getContentCounts(target.database).certificates).toBe(5);
    expect(readDeviceState(target)).toEqual(readDeviceState(source));
  });

  test('fails if a stored row could not be restored', async () => {
    const source = createSourceDevice();
    source.database.runStatement("UPDATE templates SET design = '{}'");

    await expect(createBackup(source, null)).rejects.toMatchObject({ code: 'backupUnverified' });
  });

  test('fails if the archiver omits a file', async () => {
    const source = createSourceDevice();
    const { zipDirectory } = source.zipArchiver;
    source.zipArchiver.zipDirectory = (directoryUri, zipUri) => {
      source.fileStore.deleteFile(`${directoryUri}/images/logo.png`);
      return zipDirectory(directoryUri, zipUri);
    };

    await expect(createBackup(source, null)).rejects.toMatchObject({ code: 'backupUnverified' });
  });

  test('says how much space is missing', async () => {
    const source = createSourceDevice();
    source.fileStore.setFreeSpace(4 * BYTES_PER_MEGABYTE);

    await expect(createBackup(source, null)).rejects.toMatchObject({
      code: 'backupNeedsSpace',
      values: { megabytes: 7 },
    });
  });

  test('reports progress that rises to 100', async () => {
    const percentages: number[] = [];

    await createBackup(createSourceDevice(), PASSWORD, {
      onProgress: ({ completedCount }) => percentages.push(completedCount),
    });

    expect(percentages).toEqual([...percentages].sort((first, second) => first - second));
    expect(percentages.at(-1)).toBe(100);
  });

  test('leaves only the finished file in the cache', async () => {
    const source = createSourceDevice();

    await createBackup(source, PASSWORD);

    expect(listCachePaths(source)).toEqual([expect.stringMatching(/^exports\/.*\.cfbackup$/)]);
  });

  test.each([
    ['writing pages', 5],
    ['copying images', 19],
    ['archiving', 28],
    ['deriving the key', 50],
    ['encrypting', 90],
  ])('leaves no file when it is cancelled while %s', async (_, percent) => {
    const source = createSourceDevice();
    const controller = new AbortController();

    const backup = createBackup(source, PASSWORD, {
      signal: controller.signal,
      onProgress: ({ completedCount }) => completedCount >= percent && controller.abort(),
    });

    await expect(backup).rejects.toMatchObject({ code: 'cancelled' });
    expect(listCachePaths(source)).toEqual([]);
  });
});

describe('getBackupStatus', () => {
  test('counts every certificate before the first backup', () => {
    expect(getBackupStatus(createSourceDevice().database)).toEqual({
      lastBackupAt: null,
      newerCertificateCount: 4,
    });
  });

  test('counts the certificates issued after the recorded backup', () => {
    const { database } = createSourceDevice();
    recordBackup(database, '2027-04-01T00:00:00.000Z');
    issueCertificate(database, buildDraft(), new Date('2027-04-02'));

    expect(getBackupStatus(database)).toEqual({
      lastBackupAt: '2027-04-01T00:00:00.000Z',
      newerCertificateCount: 1,
    });
  });
});
