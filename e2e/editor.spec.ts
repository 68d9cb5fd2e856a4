import type { Page } from '@playwright/test';
import { expect, openApp, reloadApp, test } from './support';
import {
  getButton,
  getCanvasText,
  getCenter,
  getInput,
  openNewCertificate,
  startDrag,
  tapCanvasText,
} from './support/editor';

async function getNameCenter(page: Page): Promise<{ x: number; y: number }> {
  const { x, y } = await getCenter(getCanvasText(page, 'name'));
  return { x: Math.round(x), y: Math.round(y) };
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openNewCertificate(page);
  await getInput(page, 'Recipient name').fill('Amara Okafor');
});

test('a drag snaps to the centre, is one undo step, and survives a restart', async ({ page }) => {
  const start = await getNameCenter(page);

  await startDrag(page, page.getByTestId('draggable-box'), 4, -40);
  await page.mouse.up();
  await expect.poll(async () => (await getNameCenter(page)).y).toBeLessThan(start.y - 25);
  const moved = await getNameCenter(page);
  expect(moved.x).toBe(start.x);

  await getButton(page, 'Undo').click();
  await expect.poll(() => getNameCenter(page)).toEqual(start);
  await getButton(page, 'Redo').click();

  // The preview reports this event as a change of AppState.
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await reloadApp(page);
  await page.getByRole('button', { name: /Achievement/ }).click();
  await expect(getInput(page, 'Recipient name')).toHaveValue('Amara Okafor');
  await expect.poll(() => getNameCenter(page)).toEqual(moved);
});

test('a tap on the canvas focuses the field, and a chip inserts at its cursor', async ({ page }) => {
  await tapCanvasText(page, 'subtitle');
  await expect(getInput(page, 'Subtitle')).toBeFocused();

  await page.keyboard.press('Home');
  await getButton(page, '{name}').click();
  await expect(getInput(page, 'Subtitle')).toBeFocused();
  await page.keyboard.type(', star');

  await expect(getInput(page, 'Subtitle')).toHaveValue('{name}, star of Achievement');
});

test('Back from a saved certificate leads to Home, where no draft is left', async ({ page }) => {
  await getButton(page, 'Save certificate').dblclick();
  await getButton(page, 'I understand').click();
  await expect(page.getByText('Certificate saved')).toBeVisible();

  await getButton(page, 'Back').click();

  await expect(page.getByRole('button', { name: /Amara Okafor/ })).toHaveCount(1);
  await expect(page.getByText('Draft')).toHaveCount(0);
});
