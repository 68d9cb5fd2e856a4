import type { Page } from '@playwright/test';
import { expect, openApp, saveScreenshot, saveScreenshotVariants, setSwitches, test } from '../support';
import { getInput, openTab } from '../support/controls';

function pressTopmostButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

test('Log before the first certificate', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Log');
  await saveScreenshot(page, 'log-empty');
});

test('Log with its search, dates and free export', async ({ page }) => {
  await openApp(page, { sampleData: 'small' });
  await openTab(page, 'Log');
  await saveScreenshotVariants(page, 'log');

  await page.getByRole('searchbox').fill('ey');
  await saveScreenshot(page, 'log-search');
  await pressTopmostButton(page, 'Daniel Reyes');
  await saveScreenshot(page, 'log-voided-entry');
  await pressTopmostButton(page, 'Close');

  await page.getByRole('searchbox').fill('margret');
  await saveScreenshot(page, 'log-similar-matches');
  await page.getByRole('searchbox').fill('qzxwv');
  await saveScreenshot(page, 'log-no-match');
  await pressTopmostButton(page, 'Show all entries');

  await pressTopmostButton(page, 'Export log');
  await saveScreenshotVariants(page, 'log-export-free');
  await pressTopmostButton(page, 'Close');

  await page.getByRole('radio', { name: 'Dates…' }).click();
  await saveScreenshot(page, 'log-dates');
  await pressTopmostButton(page, 'From');
  await page.getByTestId('calendar').fill('2099-01-01');
  await pressTopmostButton(page, 'Done');
  await saveScreenshot(page, 'log-dates-reversed');
  await pressTopmostButton(page, 'Last month');
  await pressTopmostButton(page, 'Export log');
  await saveScreenshot(page, 'log-export-needs-pro');
});

test('Log with a corrected entry, and its export with Pro', async ({ page }) => {
  await openApp(page, { sampleData: 'small', ownedPlan: 'lifetime' });
  await openTab(page, 'Log');
  await pressTopmostButton(page, 'Kavya Sharma');
  await pressTopmostButton(page, 'Correct');
  await getInput(page, 'Recipient name').fill('Maria Fernanda de Albuquerque Cavalcanti');
  await pressTopmostButton(page, 'Save correction');
  await expect(page.getByText('Correction saved')).toBeVisible();
  await pressTopmostButton(page, 'Back');
  await saveScreenshotVariants(page, 'log-corrected-entry');

  await pressTopmostButton(page, 'Export log');
  await page.getByRole('radio', { name: 'PDF' }).click();
  await saveScreenshot(page, 'log-export-pro');

  await setSwitches(page, { diskFull: true });
  await pressTopmostButton(page, 'Share');
  await expect(page.getByText('out of storage')).toBeVisible();
  await saveScreenshot(page, 'log-export-failed');

  await setSwitches(page, { diskFull: false });
  // The print request gets no response, so that the progress sheet stays open.
  await page.route('**/print', () => {});
  await pressTopmostButton(page, 'Share');
  await saveScreenshot(page, 'log-export-progress');
});
