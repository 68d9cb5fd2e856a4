import type { Page } from '@playwright/test';
import type { Point } from '../src/domain/geometry';
import { expect, openApp, reloadApp, test } from './support';
import { getButton, getInput, pressButton } from './support/controls';
import { getCanvasText, getCenter, openNewCertificate, startDrag, tapCanvasText } from './support/editor';

async function getNameCenter(page: Page): Promise<Point> {
  const { x, y } = await getCenter(getCanvasText(page, 'name'));
  return { x: Math.round(x), y: Math.round(y) };
}

/** Drags the name up and slightly to the right, and returns its centre before and after. */
async function dragName(page: Page): Promise<{ start: Point; end: Point }> {
  const start = await getNameCenter(page);
  await startDrag(page, page.getByTestId('draggable-box'), 4, -40);
  await page.mouse.up();
  await expect.poll(async () => (await getNameCenter(page)).y).toBeLessThan(start.y - 25);
  return { start, end: await getNameCenter(page) };
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openNewCertificate(page);
  await getInput(page, 'Recipient name').fill('Amara Okafor');
});

test('a drag snaps to the centre', async ({ page }) => {
  const { start, end } = await dragName(page);

  expect(end.x).toBe(start.x);
});

test('a drag is one step of Undo and Redo', async ({ page }) => {
  const { start, end } = await dragName(page);

  await pressButton(page, 'Undo');
  await expect.poll(() => getNameCenter(page)).toEqual(start);

  await pressButton(page, 'Redo');
  await expect.poll(() => getNameCenter(page)).toEqual(end);
});

test('a draft keeps its text and positions across a restart', async ({ page }) => {
  const { end } = await dragName(page);

  // The preview reports this event as a change of AppState.
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await reloadApp(page);
  await page.getByRole('button', { name: /Achievement/ }).click();

  await expect(getInput(page, 'Recipient name')).toHaveValue('Amara Okafor');
  await expect.poll(() => getNameCenter(page)).toEqual(end);
});

test('a tap on the canvas focuses the field, and a chip inserts at its cursor', async ({ page }) => {
  await tapCanvasText(page, 'subtitle');
  await expect(getInput(page, 'Subtitle')).toBeFocused();

  await page.keyboard.press('Home');
  await pressButton(page, '{name}');
  await expect(getInput(page, 'Subtitle')).toBeFocused();
  await page.keyboard.type(', star');

  await expect(getInput(page, 'Subtitle')).toHaveValue('{name}, star of Achievement');
});

test('Back from a saved certificate leads to Home, where no draft is left', async ({ page }) => {
  await getButton(page, 'Save certificate').dblclick();
  await pressButton(page, 'I understand');
  await expect(page.getByText('Certificate saved')).toBeVisible();

  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: /Amara Okafor/ })).toHaveCount(1);
  await expect(page.getByText('Draft')).toHaveCount(0);
});
