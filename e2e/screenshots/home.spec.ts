import { openApp, saveScreenshot, saveScreenshotVariants, test } from '../support';
import { openTab } from '../support/controls';

test('Home before the first certificate', async ({ page }) => {
  await openApp(page);
  await saveScreenshotVariants(page, 'home-empty');

  await page.getByRole('button', { name: 'New certificate' }).click();
  await saveScreenshot(page, 'templates-picker');

  await page.getByRole('radio', { name: 'My forms' }).click();
  await saveScreenshot(page, 'templates-no-forms');
});

test('Home and Templates with recent work', async ({ page }) => {
  await openApp(page, { sampleData: 'small' });
  await saveScreenshotVariants(page, 'home');

  await page.getByRole('button', { name: 'See all' }).click();
  await saveScreenshot(page, 'home-all-work');

  await page.getByRole('button', { name: 'Back' }).click();
  await openTab(page, 'Templates');
  await saveScreenshotVariants(page, 'templates');

  await page.getByRole('searchbox').fill('qzxwv');
  await saveScreenshot(page, 'templates-no-match');

  await page.getByRole('button', { name: 'Clear search' }).click();
  await page.getByRole('radio', { name: 'Church' }).click();
  await saveScreenshot(page, 'templates-category');

  await page.getByRole('button', { name: 'Baptism', exact: true }).click();
  await saveScreenshotVariants(page, 'template-preview');
});
