import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { HEADER_OFFSETS } from '../../src/domain/backup/containerHeader';
import {
  captureDownload,
  expect,
  openApp,
  saveScreenshot,
  saveScreenshotVariants,
  setSwitches,
  test,
} from '../support';
import { chooseBackupFile, enterPassword, openSettingsRow } from '../support/backup';
import { pressButton } from '../support/controls';

const BACKUP = readFileSync(path.resolve(__dirname, '../../test/fixtures/backups/v1/encrypted.cfbackup'));

function buildNewerBackup(): Buffer {
  const bytes = Buffer.from(BACKUP);
  bytes.writeUInt16BE(999, HEADER_OFFSETS.version);
  bytes.set(
    createHash('sha256').update(bytes.subarray(0, HEADER_OFFSETS.checksum)).digest(),
    HEADER_OFFSETS.checksum,
  );
  return bytes;
}

/** Holds the task that `buttonName` starts at its first use of the key, so that its progress stays visible. */
async function saveProgressScreenshot(page: Page, buttonName: string, screenshotName: string): Promise<void> {
  await page.evaluate(() => {
    const { importKey } = crypto.subtle;
    const resumption = new Promise((resolve) => addEventListener('resumeCipher', resolve));
    crypto.subtle.importKey = (...args: unknown[]) =>
      resumption.then(() => Reflect.apply(importKey, crypto.subtle, args));
  });
  await pressButton(page, buttonName);
  await saveScreenshot(page, screenshotName);
  await page.evaluate(() => dispatchEvent(new Event('resumeCipher')));
}

test('Backup', async ({ page }) => {
  await openApp(page, { sampleData: 'small' });
  await openSettingsRow(page, 'Back up');
  await saveScreenshotVariants(page, 'backup');

  await setSwitches(page, { diskFull: true });
  await pressButton(page, 'Back up');
  await expect(page.getByText('This phone is out of storage')).toBeVisible();
  await saveScreenshot(page, 'backup-disk-full');
  await setSwitches(page, { diskFull: false });

  await page.getByRole('switch').click();
  await enterPassword(page, 'abc123');
  await enterPassword(page, 'abc', 'Repeat password');
  await pressButton(page, 'Back up');
  await saveScreenshot(page, 'backup-password');

  await enterPassword(page, 'abc123', 'Repeat password');
  await saveProgressScreenshot(page, 'Back up', 'backup-progress');
  await expect(page.getByText('Your backup is ready')).toBeVisible();
  await saveScreenshot(page, 'backup-ready');

  await pressButton(page, 'Back');
  await saveScreenshot(page, 'backup-leave');
  await pressButton(page, 'Cancel');

  await captureDownload(page, () => pressButton(page, 'Share'));
  await saveScreenshot(page, 'backup-shared');
  await pressButton(page, 'Yes, it’s saved');
  await saveScreenshot(page, 'backup-saved');
});

test('Restore', async ({ page }) => {
  await openApp(page, { sampleData: 'small' });
  await openSettingsRow(page, 'Restore a backup');
  await saveScreenshotVariants(page, 'restore');

  const refusals = [
    { name: 'unrelated', bytes: Buffer.from('Name,Group'), message: 'not a Conferra backup' },
    { name: 'truncated', bytes: BACKUP.subarray(0, 500), message: 'is incomplete' },
    { name: 'damaged', bytes: Buffer.concat([BACKUP, BACKUP]), message: 'is damaged' },
    { name: 'newer-version', bytes: buildNewerBackup(), message: 'from a newer version' },
  ];
  for (const { name, bytes, message } of refusals) {
    await chooseBackupFile(page, bytes);
    await expect(page.getByText(message)).toBeVisible();
    await saveScreenshot(page, `restore-${name}`);
  }

  await chooseBackupFile(page, BACKUP);
  await enterPassword(page, 'wrong');
  await saveScreenshot(page, 'restore-password');
  await saveProgressScreenshot(page, 'Continue', 'restore-progress');
  await expect(page.getByText('Wrong password')).toBeVisible();
  await saveScreenshot(page, 'restore-wrong-password');

  await enterPassword(page, 'abc123');
  await pressButton(page, 'Continue');
  await expect(page.getByText('Checked and ready to restore.')).toBeVisible();
  await saveScreenshotVariants(page, 'restore-review');

  await pressButton(page, 'Restore');
  await saveScreenshot(page, 'restore-confirmation');
  await pressButton(page, 'Replace and restore');
  await expect(page.getByText('Your data is restored')).toBeVisible();
  await saveScreenshot(page, 'restore-done');
});

test('Recovery', async ({ page }) => {
  await openApp(page, { databaseFailsToOpen: true });
  await saveScreenshotVariants(page, 'recovery');

  await setSwitches(page, { diskFull: true });
  await pressButton(page, 'Try again');
  await saveScreenshot(page, 'recovery-disk-full');

  await setSwitches(page, { databaseFailsToOpen: false, databaseNewerVersion: true });
  await pressButton(page, 'Try again');
  await saveScreenshot(page, 'recovery-newer-version');
});
