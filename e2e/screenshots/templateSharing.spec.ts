import {
  captureDownload,
  chooseFile,
  openApp,
  saveScreenshot,
  saveScreenshotVariants,
  test,
} from '../support';
import { authorizeAndSaveSeal, fillSealLines, openSealsTab } from '../support/assets';
import { getButton, openTab, pressButton } from '../support/controls';
import {
  confirmFormReview,
  openShareTemplateFromMenu,
  openShareTemplateOfNewForm,
} from '../support/templateSharing';

const FIXTURE_PATH = 'test/fixtures/templates/version1-frame.cftemplate';
const REFUSED_CONTENTS = {
  damaged: '{"format":"conferra-template","version":1,"na',
  unrelated: 'Name,Class',
  newer: '{"format":"conferra-template","version":2}',
  oversized: ' '.repeat(26 * 1024 * 1024),
};

test('Share template', async ({ page }) => {
  await openApp(page);
  await openSealsTab(page);
  await pressButton(page, 'Make a seal');
  await fillSealLines(page, ['RIVERSIDE', '2027', 'ACADEMY']);
  await authorizeAndSaveSeal(page);
  await openShareTemplateFromMenu(page);
  await saveScreenshotVariants(page, 'share-template');
});

test('Share and import a scanned form', async ({ page }) => {
  await openApp(page);
  await openShareTemplateOfNewForm(page);
  await saveScreenshot(page, 'share-template-form-left-out');

  await pressButton(page, 'Check the form');
  await pressButton(page, 'Cover an area');
  await saveScreenshotVariants(page, 'share-template-form-review');

  await confirmFormReview(page);
  await saveScreenshot(page, 'share-template-form-included');

  const file = await captureDownload(page, () => pressButton(page, 'Share template file'));
  await openApp(page);
  await openTab(page, 'Templates');
  await chooseFile(page, () => pressButton(page, 'Import template file'), file.path);
  await getButton(page, 'Add to My forms').waitFor();
  await saveScreenshot(page, 'import-template-form');
});

test('Import template file and My forms', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Templates');
  const pickFile = (file) =>
    chooseFile(
      page,
      () => page.getByRole('button', { name: /^(Import template|Choose another) file$/ }).click(),
      file,
    );

  for (const [cause, content] of Object.entries(REFUSED_CONTENTS)) {
    await pickFile({
      name: 'shared.cftemplate',
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    });
    await page.getByText('Nothing was imported').waitFor();
    await saveScreenshot(page, `import-template-${cause}`);
  }

  await pickFile(FIXTURE_PATH);
  await getButton(page, 'Add to My forms').waitFor();
  await saveScreenshotVariants(page, 'import-template');

  await pressButton(page, 'Add to My forms');
  await saveScreenshot(page, 'template-preview-imported');

  await pressButton(page, 'Delete');
  await saveScreenshot(page, 'template-preview-delete');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await saveScreenshot(page, 'templates-my-forms');

  await pickFile(FIXTURE_PATH);
  await getButton(page, 'Add a copy').waitFor();
  await saveScreenshot(page, 'import-template-duplicate');
});
