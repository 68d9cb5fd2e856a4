import type { Page } from '@playwright/test';
import { buildSampleRecipients } from '../../dev/sampleData/sampleContent';
import { buildPastedList } from '../../test/support/rosters';
import { chooseFile, openApp, reloadApp, saveScreenshot, saveScreenshotVariants, test } from '../support';
import { openNewBatch } from '../support/batchImport';
import { getButton, getInput } from '../support/editor';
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

  await getButton(page, 'Search recipients').click();
  await page.getByRole('searchbox').fill('ha');
  await saveScreenshot(page, 'batch-detail-search');
  await page.getByRole('searchbox').fill('Xavier');
  await saveScreenshot(page, 'batch-detail-no-match');
  await getButton(page, 'Show everyone').click();

  await getButton(page, 'Select').click();
  for (const name of ['Diego', 'Elif', 'Grace']) await page.getByRole('checkbox', { name }).click();
  await saveScreenshotVariants(page, 'batch-detail-selection');
  await getButton(page, 'Export').click();
  await saveScreenshot(page, 'batch-detail-selection-export');
  await getButton(page, 'Close').click();
  await getButton(page, 'Mark delivered').click();
  await saveScreenshot(page, 'batch-detail-selection-deliver');
});

test('The menu of Batch detail', async ({ page }) => {
  await openSampleBatch(page);
  await getButton(page, 'More').click();
  await saveScreenshot(page, 'batch-detail-menu');
  await getButton(page, 'Rename').click();
  await saveScreenshot(page, 'batch-detail-rename');
  await getButton(page, 'Close').click();

  await getButton(page, 'More').click();
  await getButton(page, 'Delete batch').click();
  await saveScreenshot(page, 'batch-detail-delete');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'More').click();
  await page.getByRole('button', { name: 'Add recipient' }).click();
  await saveScreenshot(page, 'batch-detail-add');
  await getInput(page, 'Phone').fill('123');
  await getButton(page, 'Add certificate').click();
  await saveScreenshot(page, 'batch-detail-add-invalid');
});

test('Batch detail without a matching status and without certificates', async ({ page }) => {
  await openStoredBatch(page, { recipients: buildSampleRecipients(1, '4B', 0) });
  await page.getByRole('radio', { name: 'Sent 0' }).click();
  await saveScreenshot(page, 'batch-detail-no-status-match');
  await getButton(page, 'Show everyone').click();

  await page.getByRole('button', { name: 'Amara Okafor' }).click();
  await getButton(page, 'More').click();
  await getButton(page, 'Delete certificate').click();
  await getButton(page, 'Delete').click();
  await saveScreenshot(page, 'batch-detail-empty');
});

test('A large batch, from its interruption to a bulk delivery', async ({ page }) => {
  await openApp(page);
  await openNewBatch(page);
  const file = { name: 'school.csv', mimeType: 'text/csv', buffer: Buffer.from(buildPastedList(6000)) };
  await chooseFile(page, () => getButton(page, 'Choose a file').click(), file);
  await getButton(page, 'Preview 6000 certificates').click();
  await getButton(page, 'Generate 6000 certificates').click();
  await getButton(page, 'I understand').click();
  await page
    .getByRole('dialog')
    .getByText(/^[1-9]\d+ of 6000$/)
    .waitFor();
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Resume').waitFor();
  await saveScreenshotVariants(page, 'batch-detail-unfinished');

  await getButton(page, 'Resume').click();
  await page.getByText('0 / 6000', { exact: true }).waitFor({ timeout: 60_000 });
  await getButton(page, 'Select').click();
  await getButton(page, 'Select all').click();
  await getButton(page, 'Mark delivered').click();
  await delayTimers(page);
  await page.getByRole('dialog').getByRole('button', { name: 'Mark delivered' }).click();
  await saveScreenshot(page, 'batch-detail-delivering');
  await page.getByText('6000 / 6000').waitFor();
  await saveScreenshot(page, 'batch-detail-all-delivered');
});

test('The progress of a revision and of a deletion', async ({ page }) => {
  await openStoredBatch(page, { recipients: buildSampleRecipients(8000, '4B', 0) });
  await getButton(page, 'Edit template').click();
  await getInput(page, 'Organization').fill('Hillside School');
  await getButton(page, 'Save changes').click();
  await delayTimers(page);
  await getButton(page, 'Update').click();
  await saveScreenshot(page, 'editor-batch-progress');

  await getButton(page, 'Ceremony').waitFor({ timeout: 60_000 });
  await getButton(page, 'More').click();
  await getButton(page, 'Delete batch').click();
  await getButton(page, 'Delete').click();
  await saveScreenshot(page, 'batch-detail-deleting');
});

test('Next batch before the first batch', async ({ page }) => {
  await openApp(page);
  await openNewBatch(page);
  await reloadApp(page);
  await getButton(page, 'Next batch').click();
  await saveScreenshot(page, 'next-batch-no-source');
});

test('Next batch from Home', async ({ page }) => {
  await openApp(page, { sampleData: 'small' });
  await getButton(page, 'Next batch').click();
  await saveScreenshotVariants(page, 'next-batch');
  await getButton(page, 'Change').click();
  await saveScreenshot(page, 'next-batch-sources');
  await page.getByRole('button', { name: 'Swimming gala' }).click();
  await page.getByRole('radio', { name: 'The same list' }).click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Preview 8 certificates').waitFor();
  await saveScreenshot(page, 'next-batch-copied-list');
});
