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
import { getButton } from '../support/editor';

test('Seal maker', async ({ page }) => {
  await openApp(page);
  await openSealsTab(page);
  await getButton(page, 'Make a seal').click();
  await saveScreenshot(page, 'seal-maker-empty');
  await fillSealLines(page, ['RIVERSIDE', '2027', 'ACADEMY']);
  await saveScreenshotVariants(page, 'seal-maker');
  await getButton(page, 'Save seal').click();
  await saveScreenshot(page, 'seal-maker-unauthorized');
  await fillSealLines(page, ['RIVERSIDE COMMUNITY ACADEMY', '', '']);
  await saveScreenshot(page, 'seal-maker-line-too-long');

  await page.getByRole('tab', { name: 'Square' }).click();
  await page.getByRole('radio', { name: 'Single' }).click();
  await fillSealLines(page, ['한빛초등학교', '교장인', '']);
  await saveScreenshot(page, 'seal-maker-korean');
  await page.getByRole('tab', { name: 'Round' }).click();
  await page.getByRole('radio', { name: 'Scalloped' }).click();
  await page.getByRole('radio', { name: 'Green' }).click();
  await fillSealLines(page, ['مدرسة النور', '٢٠٢٧', 'الإدارة العامة']);
  await saveScreenshot(page, 'seal-maker-arabic');

  await page.getByRole('tab', { name: 'Upload PNG' }).click();
  await setSwitches(page, { photoPermissionDenied: true });
  await getButton(page, 'Choose from Photos').click();
  await saveScreenshot(page, 'seal-maker-photo-denied');
  await chooseFile(page, () => getButton(page, 'Choose from Files').click(), SEAL_PNG_PATH);
  await page.getByRole('img', { name: 'Preview of the seal' }).locator('img').waitFor();
  await saveScreenshot(page, 'seal-maker-upload');
});

test('Signature pad and asset library', async ({ page }) => {
  await openApp(page);
  await openSealsTab(page);
  await getButton(page, 'Seals and signatures').click();
  await saveScreenshot(page, 'asset-library-empty');

  await getButton(page, 'Draw a signature').click();
  await saveScreenshot(page, 'signature-pad-empty');
  await drawSignature(page);
  await saveScreenshotVariants(page, 'signature-pad');
  await getButton(page, 'Save signature').click();

  await getButton(page, 'Make a seal').click();
  await fillSealLines(page, ['RIVERSIDE', '2027', 'ACADEMY']);
  await authorizeAndSaveSeal(page);

  await page.getByRole('group', { name: 'Logos' }).getByRole('button', { name: 'Upload PNG' }).click();
  await chooseFile(page, () => getButton(page, 'Choose from Files').click(), UNREADABLE_IMAGE);
  await saveScreenshot(page, 'asset-upload-unreadable');
  await chooseFile(page, () => getButton(page, 'Choose from Files').click(), LOGO_PNG_PATH);
  await getButton(page, 'Logo: 1').waitFor();
  await saveScreenshotVariants(page, 'asset-library');

  await getButton(page, 'Seal: RIVERSIDE 2027 ACADEMY').click();
  await saveScreenshot(page, 'asset-library-actions');
  await getButton(page, 'Delete').click();
  await saveScreenshot(page, 'asset-library-delete');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();
  await page.getByRole('radiogroup', { name: 'Seal' }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'asset-chooser');
});
