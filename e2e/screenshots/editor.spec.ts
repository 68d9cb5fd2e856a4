import type { Page } from '@playwright/test';
import { upsertDraft } from '../../src/db/draftRepository';
import { buildDesign, buildValues } from '../../test/support/factories';
import {
  emulateDevice,
  openApp,
  reloadApp,
  saveScreenshot,
  saveScreenshotVariants,
  setSwitches,
  test,
} from '../support';
import { getInput, openTab, pressButton } from '../support/controls';
import { openNewCertificate, startDrag, tapCanvasText } from '../support/editor';
import { addForm } from '../support/forms';
import { storeDatabase } from '../support/storedBatch';

// The browser has no keyboard, so these windows are as tall as what a keyboard leaves free.
const PHONE_WITH_KEYBOARD = { width: 390, height: 508 };
const SMALL_PHONE_WITH_KEYBOARD = { width: 320, height: 315 };

async function fillDetails(page: Page): Promise<void> {
  await getInput(page, 'Organization').fill('Riverside Academy');
  await getInput(page, 'Recipient name').fill('Amara Okafor');
}

test('Editor: tabs and styles', async ({ page }) => {
  await openApp(page);
  await openNewCertificate(page);
  await saveScreenshot(page, 'editor-empty');
  await fillDetails(page);
  await saveScreenshotVariants(page, 'editor-details');

  await page.getByTestId('adjust-name').click();
  await saveScreenshotVariants(page, 'editor-style');
  await startDrag(page, page.getByTestId('draggable-box'), 0, -14);
  await saveScreenshot(page, 'editor-drag');
  await page.mouse.up();
  await pressButton(page, 'Undo');
  await pressButton(page, 'Zoom in');
  await pressButton(page, 'Height: increase');
  await saveScreenshot(page, 'editor-zoom');
  await pressButton(page, 'Zoom out');
  await pressButton(page, 'Reset');
  await pressButton(page, 'Done');

  await openTab(page, 'Wording');
  await getInput(page, 'Lead-in').click();
  await saveScreenshot(page, 'editor-wording');
  await openTab(page, 'Seals');
  await saveScreenshot(page, 'editor-seals-empty');
  await openTab(page, 'Frame');
  await saveScreenshotVariants(page, 'editor-frame');
  await page.getByRole('radio', { name: 'Portrait' }).click();
  await saveScreenshotVariants(page, 'editor-portrait');

  await openTab(page, 'Details');
  await getInput(page, 'Recipient name').click();
  await emulateDevice(page, 'small');
  await page.setViewportSize(PHONE_WITH_KEYBOARD);
  await saveScreenshot(page, 'editor-keyboard');
  await page.setViewportSize(SMALL_PHONE_WITH_KEYBOARD);
  await saveScreenshot(page, 'editor-keyboard-small');
  await pressButton(page, 'Hide keyboard');
  await openTab(page, 'Wording');
  await getInput(page, 'Body').click();
  await saveScreenshot(page, 'editor-keyboard-wording-small');
});

test('Editor: problems and sheets', async ({ page }) => {
  await openApp(page);
  await openNewCertificate(page);
  await pressButton(page, 'Save certificate');
  await saveScreenshot(page, 'editor-name-missing');
  await fillDetails(page);

  await tapCanvasText(page, 'body');
  await getInput(page, 'Body').fill('Line\n'.repeat(80));
  await openTab(page, 'Frame');
  await saveScreenshot(page, 'editor-overflow');
  await pressButton(page, 'Fix');
  await getInput(page, 'Body').fill('for winning {prize} with {group}.');
  await saveScreenshot(page, 'editor-placeholder-problem');
  await pressButton(page, 'Save');
  await saveScreenshot(page, 'editor-save-warning');
  await pressButton(page, 'Keep editing');

  await openTab(page, 'Details');
  await page.getByRole('button', { name: /Certificate language/ }).click();
  await saveScreenshot(page, 'editor-language');
  await page.getByRole('searchbox').fill('Klingon');
  await saveScreenshot(page, 'editor-language-no-match');
  await pressButton(page, 'Close');
  await pressButton(page, 'More');
  await saveScreenshot(page, 'editor-menu');
  await pressButton(page, 'Save as template');
  await saveScreenshot(page, 'editor-save-as-template');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await saveScreenshot(page, 'editor-leave');
  await pressButton(page, 'Keep editing');

  await setSwitches(page, { diskFull: true });
  await pressButton(page, 'Save certificate');
  await pressButton(page, 'Save anyway');
  await saveScreenshot(page, 'editor-save-failed');
  await setSwitches(page, { diskFull: false });
  await pressButton(page, 'Try again');
  await pressButton(page, 'Save anyway');
  await saveScreenshot(page, 'editor-disclaimer');

  await pressButton(page, 'I understand');
  await pressButton(page, 'Correct');
  await saveScreenshot(page, 'editor-correct');
  await tapCanvasText(page, 'date');
  await saveScreenshot(page, 'editor-date');
});

test('Editor: a seal', async ({ page }) => {
  await openApp(page, { sampleData: 'small' });
  await openNewCertificate(page);
  await fillDetails(page);
  await openTab(page, 'Seals');
  await page.getByRole('radio', { name: /^Seal/ }).first().click();
  await saveScreenshot(page, 'editor-seals');
  await pressButton(page, 'Position');
  await startDrag(page, page.getByTestId('resize-handle-top-right'), 16, -16);
  await page.mouse.up();
  await saveScreenshot(page, 'editor-seal-position');
});

test('Editor: an own form', async ({ page }) => {
  await openApp(page);
  await addForm(page);
  await saveScreenshot(page, 'editor-form');
  await pressButton(page, 'Cover areas of the form');
  await saveScreenshot(page, 'editor-form-masks');
});

test('Editor: a new batch and its draft', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'New batch');
  await pressButton(page, 'Achievement');
  await pressButton(page, 'Use');
  await saveScreenshot(page, 'editor-new-batch');
  await tapCanvasText(page, 'subtitle');
  await getInput(page, 'Subtitle').fill('{Award}');
  await saveScreenshot(page, 'editor-column-placeholder');
  await pressButton(page, 'Back');
  await pressButton(page, 'Keep draft');
  await reloadApp(page);
  await page.getByRole('button', { name: /Achievement/ }).click();
  await saveScreenshot(page, 'editor-restored-draft');
});

test('Editor: a generated batch', async ({ page }) => {
  await openApp(page, { sampleData: 'small' });
  await page
    .getByRole('button', { name: /Year 6 awards/ })
    .last()
    .click();
  await pressButton(page, 'Edit template');
  await getInput(page, 'Organization').fill('Hillside School');
  await saveScreenshot(page, 'editor-batch');
  await pressButton(page, 'Save changes');
  await saveScreenshot(page, 'editor-batch-confirm');
  await pressButton(page, 'Update');
  await page.getByText('Batch updated').waitFor();
  await saveScreenshot(page, 'editor-batch-updated');
});

test('Editor: a draft of a deleted certificate', async ({ page }) => {
  await storeDatabase(page, (database) =>
    upsertDraft(database, 'deleted', {
      target: { mode: 'correct', certificateId: 'deleted' },
      title: 'Merit award',
      design: buildDesign(),
      values: buildValues(),
      updatedAt: '2027-03-15T09:00:00.000Z',
    }),
  );
  await openApp(page);
  await page.getByRole('button', { name: 'Merit award' }).click();
  await saveScreenshot(page, 'editor-deleted-record');
});
