import { buildImageBytes } from '../../test/support/imageBytes';
import { chooseFile, openApp, saveScreenshot, saveScreenshotVariants, setSwitches, test } from '../support';
import { UNREADABLE_IMAGE } from '../support/assets';
import { getButton, getInput, pressButton } from '../support/controls';
import { startDrag } from '../support/editor';
import { applyCrop, chooseFormPhoto, openAddForm } from '../support/forms';

test('Add my form', async ({ page }) => {
  await openApp(page);
  await openAddForm(page);
  await saveScreenshotVariants(page, 'add-form-source');
  for (const scanResult of ['cancelled', 'denied', 'unavailable'] as const) {
    await setSwitches(page, { scanResult });
    await pressButton(page, 'Scan a paper form');
    await saveScreenshot(page, `add-form-scan-${scanResult}`);
  }
  await chooseFile(page, () => pressButton(page, 'Choose from Files'), UNREADABLE_IMAGE);
  await saveScreenshot(page, 'add-form-unreadable');
  const buffer = Buffer.from(buildImageBytes('png', { width: 9000, height: 9000 }));
  await chooseFile(page, () => pressButton(page, 'Choose from Files'), {
    name: 'poster.png',
    mimeType: 'image/png',
    buffer,
  });
  await saveScreenshot(page, 'add-form-oversized');

  await chooseFormPhoto(page);
  await startDrag(page, page.getByTestId('resize-handle-top-left'), 32, 29);
  await page.mouse.up();
  await startDrag(page, page.getByTestId('resize-handle-bottom-right'), -34, -33);
  await page.mouse.up();
  await saveScreenshotVariants(page, 'add-form-crop');
  await pressButton(page, 'Rotate');
  await pressButton(page, 'Fine-tune');
  await saveScreenshot(page, 'add-form-crop-rotated');
  await getButton(page, 'Rotate').click({ clickCount: 3 });

  await applyCrop(page);
  await saveScreenshot(page, 'add-form-masks-empty');
  await pressButton(page, 'Cover an area');
  await saveScreenshotVariants(page, 'add-form-masks');
  await pressButton(page, 'Continue');
  await getInput(page, 'Template name').fill('Sunday school merit');
  await saveScreenshot(page, 'add-form-name');
  await pressButton(page, 'Save');
  await getButton(page, 'Save template').waitFor();
  await saveScreenshot(page, 'add-form-editor');
  await pressButton(page, 'Save template');
  await getButton(page, 'Use').waitFor();
  await saveScreenshot(page, 'add-form-saved');
});
