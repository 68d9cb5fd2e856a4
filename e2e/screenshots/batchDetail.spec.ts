import type { Page } from '@playwright/test';
import { buildSampleRecipients } from '../../dev/sampleData/sampleContent';
import { buildPastedList } from '../../test/support/rosters';
import { chooseFile, openApp, reloadApp, saveScreenshot, saveScreenshotVariants, test } from '../support';
import { openNewBatch } from '../support/batchImport';
import { getButton, getInput, pressButton } from '../support/controls';
import { openSampleBatch } from '../support/sampleBatch';
import { openStoredBatch } from '../support/storedBatch';

/** Lengthens the pause between the chunks of a bulk write, so that its progress lasts for a screenshot. */
async function delayTimers(page: Page): Promise<void> {
  await page.evaluate(() => {
    const startTimer = window.setTimeout;
    Object.assign(window, {
      setTimeout: (callback: () => void, delayMs = 0) => startTimer(callback, Math.max(delayMs, 160)),
    });
  });
}

test('Batch detail, its search and its selection', async ({ page }) => {
  await openSampleBatch(page);
  await saveScreenshotVariants(page, 'batch-detail');

  await pressButton(page, 'Search recipients');
  await page.getByRole('searchbox').fill('ha');
  await saveScreenshot(page, 'batch-detail-search');
  await page.getByRole('searchbox').fill('Xavier');
  await saveScreenshot(page, 'batch-detail-no-match');
  await pressButton(page, 'Show everyone');

  await pressButton(page, 'Select');
  for (const name of ['Diego', 'Elif', 'Grace']) await page.getByRole('checkbox', { name }).click();
  await saveScreenshotVariants(page, 'batch-detail-selection');
  await pressButton(page, 'Export');
  await saveScreenshot(page, 'batch-detail-selection-export');
  await pressButton(page, 'Close');
  await pressButton(page, 'Mark delivered');
  await saveScreenshot(page, 'batch-detail-selection-deliver');
});

test('The menu of Batch detail', async ({ page }) => {
  await openSampleBatch(page);
  await pressButton(page, 'More');
  await saveScreenshot(page, 'batch-detail-menu');
  await pressButton(page, 'Rename');
  await saveScreenshot(page, 'batch-detail-rename');
  await pressButton(page, 'Close');

  await pressButton(page, 'More');
  await pressButton(page, 'Delete batch');
  await saveScreenshot(page, 'batch-detail-delete');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'More');
  await page.getByRole('button', { name: 'Add recipient' }).click();
  await saveScreenshot(page, 'batch-detail-add');
  await getInput(page, 'Phone').fill('123');
  await pressButton(page, 'Add certificate');
  await saveScreenshot(page, 'batch-detail-add-invalid');
});

test('Batch detail without a matching status and without certificates', async ({ page }) => {
  await openStoredBatch(page, { recipients: buildSampleRecipients(1, '4B', 0) });
  await page.getByRole('radio', { name: 'Sent 0' }).click();
  await saveScreenshot(page, 'batch-detail-no-status-match');
  await pressButton(page, 'Show everyone');

  await page.getByRole('button', { name: 'Amara Okafor' }).click();
  await pressButton(page, 'More');
  await pressButton(page, 'Delete certificate');
  await pressButton(page, 'Delete');
  await saveScreenshot(page, 'batch-detail-empty');
});

test('A large batch, from its interruption to a bulk delivery', async ({ page }) => {
  await openApp(page);
  await openNewBatch(page);
  const file = { name: 'school.csv', mimeType: 'text/csv', buffer: Buffer.from(buildPastedList(6000)) };
  await chooseFile(page, () => pressButton(page, 'Choose a file'), file);
  await pressButton(page, 'Preview 6000 certificates');
  await pressButton(page, 'Generate 6000 certificates');
  await pressButton(page, 'I understand');
  await page
    .getByRole('dialog')
    .getByText(/^[1-9]\d+ of 6000$/)
    .waitFor();
  await pressButton(page, 'Cancel');
  await getButton(page, 'Resume').waitFor();
  await saveScreenshotVariants(page, 'batch-detail-unfinished');

  await pressButton(page, 'Resume');
  await page.getByText('0 / 6000', { exact: true }).waitFor({ timeout: 60_000 });
  await pressButton(page, 'Select');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Mark delivered');
  await delayTimers(page);
  await page.getByRole('dialog').getByRole('button', { name: 'Mark delivered' }).click();
  await saveScreenshot(page, 'batch-detail-delivering');
  await page.getByText('6000 / 6000').waitFor();
  await saveScreenshot(page, 'batch-detail-all-delivered');
});

test('The progress of a revision and of a deletion', async ({ page }) => {
  await openStoredBatch(page, { recipients: buildSampleRecipients(8000, '4B', 0) });
  await pressButton(page, 'Edit template');
  await getInput(page, 'Organization').fill('Hillside School');
  await pressButton(page, 'Save changes');
  await delayTimers(page);
  await pressButton(page, 'Update');
  await saveScreenshot(page, 'editor-batch-progress');

  await getButton(page, 'Ceremony').waitFor({ timeout: 60_000 });
  await pressButton(page, 'More');
  await pressButton(page, 'Delete batch');
  await pressButton(page, 'Delete');
  await saveScreenshot(page, 'batch-detail-deleting');
});

test('Next batch before the first batch', async ({ page }) => {
  await openApp(page);
  await openNewBatch(page);
  await reloadApp(page);
  await pressButton(page, 'Next batch');
  await saveScreenshot(page, 'next-batch-no-source');
});

test('Next batch from Home', async ({ page }) => {
  await openApp(page, { sampleData: 'small' });
  await pressButton(page, 'Next batch');
  await saveScreenshotVariants(page, 'next-batch');
  await pressButton(page, 'Change');
  await saveScreenshot(page, 'next-batch-sources');
  await page.getByRole('button', { name: 'Swimming gala' }).click();
  await page.getByRole('radio', { name: 'The same list' }).click();
  await pressButton(page, 'Continue');
  await getButton(page, 'Preview 8 certificates').waitFor();
  await saveScreenshot(page, 'next-batch-copied-list');
});
