import { chooseFile, openApp, saveScreenshot, saveScreenshotVariants, setSwitches, test } from '../support';
import {
  authorizeAndSaveSeal,
  drawSignature,
  fillSealLines,
  LOGO_PNG_PATH,
  openSealsTab,
  SEAL_PNG_PATH,
  UNREADABLE_IMAGE,
} from '../support/assets';
import { getButton, openTab, pressButton } from '../support/controls';

test('Seal maker', async ({ page }) => {
  await openApp(page);
  await openSealsTab(page);
  await pressButton(page, 'Make a seal');
  await saveScreenshot(page, 'seal-maker-empty');
  await fillSealLines(page, ['RIVERSIDE', '2027', 'ACADEMY']);
  await saveScreenshotVariants(page, 'seal-maker');
  await pressButton(page, 'Save seal');
  await saveScreenshot(page, 'seal-maker-unauthorized');
  await fillSealLines(page, ['RIVERSIDE COMMUNITY ACADEMY', '', '']);
  await saveScreenshot(page, 'seal-maker-line-too-long');

  await openTab(page, 'Square');
  await page.getByRole('radio', { name: 'Single' }).click();
  await fillSealLines(page, ['한빛초등학교', '교장인', '']);
  await saveScreenshot(page, 'seal-maker-korean');
  await openTab(page, 'Round');
  await page.getByRole('radio', { name: 'Scalloped' }).click();
  await page.getByRole('radio', { name: 'Green' }).click();
  await fillSealLines(page, ['مدرسة النور', '٢٠٢٧', 'الإدارة العامة']);
  await saveScreenshot(page, 'seal-maker-arabic');

  await openTab(page, 'Upload PNG');
  await setSwitches(page, { photoPermissionDenied: true });
  await pressButton(page, 'Choose from Photos');
  await saveScreenshot(page, 'seal-maker-photo-denied');
  await chooseFile(page, () => pressButton(page, 'Choose from Files'), SEAL_PNG_PATH);
  await page.getByRole('img', { name: 'Preview of the seal' }).locator('img').waitFor();
  await saveScreenshot(page, 'seal-maker-upload');
});

test('Signature pad and asset library', async ({ page }) => {
  await openApp(page);
  await openSealsTab(page);
  await pressButton(page, 'Seals and signatures');
  await saveScreenshot(page, 'asset-library-empty');

  await pressButton(page, 'Draw a signature');
  await saveScreenshot(page, 'signature-pad-empty');
  await drawSignature(page);
  await saveScreenshotVariants(page, 'signature-pad');
  await pressButton(page, 'Save signature');

  await pressButton(page, 'Make a seal');
  await fillSealLines(page, ['RIVERSIDE', '2027', 'ACADEMY']);
  await authorizeAndSaveSeal(page);

  await page.getByRole('group', { name: 'Logos' }).getByRole('button', { name: 'Upload PNG' }).click();
  await chooseFile(page, () => pressButton(page, 'Choose from Files'), UNREADABLE_IMAGE);
  await saveScreenshot(page, 'asset-upload-unreadable');
  await chooseFile(page, () => pressButton(page, 'Choose from Files'), LOGO_PNG_PATH);
  await getButton(page, 'Logo: 1').waitFor();
  await saveScreenshotVariants(page, 'asset-library');

  await pressButton(page, 'Seal: RIVERSIDE 2027 ACADEMY');
  await saveScreenshot(page, 'asset-library-actions');
  await pressButton(page, 'Delete');
  await saveScreenshot(page, 'asset-library-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await page.getByRole('radiogroup', { name: 'Seal' }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'asset-chooser');
});
