import { captureDownload, expect, openApp, reloadApp, test } from './support';
import { chooseBackupFile, openSettingsRow } from './support/backup';
import { pressButton } from './support/controls';

test('records move to a fresh install and survive its restart', async ({ page, browser }) => {
  await openApp(page, { sampleData: 'small' });
  await openSettingsRow(page, 'Back up');
  await pressButton(page, 'Back up');
  const { bytes } = await captureDownload(page, () => pressButton(page, 'Save to folder'));

  const targetPage = await browser.newPage();
  await openApp(targetPage);
  await openSettingsRow(targetPage, 'Restore a backup');
  await chooseBackupFile(targetPage, bytes);
  await pressButton(targetPage, 'Restore');
  await pressButton(targetPage, 'Done');
  await reloadApp(targetPage);

  await expect(targetPage.getByRole('button', { name: 'Year 6 awards' }).first()).toBeVisible();
  await targetPage.close();
});
