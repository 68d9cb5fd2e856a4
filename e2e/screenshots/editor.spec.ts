import type { Page } from '@playwright/test';
import { emulateDevice, openApp, saveScreenshot, saveScreenshotVariants, test } from '../support';
import { getButton, getInput, openNewCertificate, startDrag } from '../support/editor';

// The browser has no keyboard, so these windows are as tall as what a keyboard leaves free.
const PHONE_WITH_KEYBOARD = { width: 390, height: 508 };
const SMALL_PHONE_WITH_KEYBOARD = { width: 320, height: 315 };

async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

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
  await getButton(page, 'Undo').click();
  await getButton(page, 'Zoom in').click();
  await getButton(page, 'Height: increase').click();
  await saveScreenshot(page, 'editor-zoom');
  await getButton(page, 'Zoom out').click();
  await getButton(page, 'Reset').click();
  await getButton(page, 'Done').click();

  await openTab(page, 'Wording');
  await getInput(page, 'Lead-in').click();
  await saveScreenshot(page, 'editor-wording');
  await openTab(page, 'Seals');
  await saveScreenshot(page, 'editor-seals-empty');
  await openTab(page, 'Frame');
  await saveScreenshotVariants(page, 'editor-frame');
  await page.getByRole('radio', { name: 'Portrait' }).click();
  await saveScreenshot(page, 'editor-portrait');

  await openTab(page, 'Details');
  await getInput(page, 'Recipient name').click();
  await emulateDevice(page, 'small');
  await page.setViewportSize(PHONE_WITH_KEYBOARD);
  await saveScreenshot(page, 'editor-keyboard');
  await page.setViewportSize(SMALL_PHONE_WITH_KEYBOARD);
  await saveScreenshot(page, 'editor-keyboard-small');
  await openTab(page, 'Wording');
  await getInput(page, 'Body').click();
  await saveScreenshot(page, 'editor-keyboard-wording-small');
});
