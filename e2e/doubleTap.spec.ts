import { expect, openApp, test } from './support';
import { getButton, pressButton } from './support/controls';
import { getCenter } from './support/editor';

test('a double tap on Back closes one screen', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'New batch');
  await pressButton(page, 'Achievement');
  const { x, y } = await getCenter(getButton(page, 'Back'));

  await page.mouse.dblclick(x, y);

  await expect(page.getByRole('heading', { name: 'Choose a template' })).toBeVisible();
});
