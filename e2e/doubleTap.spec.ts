import { expect, openApp, test } from './support';
import { getButton, getCenter } from './support/editor';

test('a double tap on Back closes one screen', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'New batch').click();
  await getButton(page, 'Achievement').click();
  const { x, y } = await getCenter(getButton(page, 'Back'));

  await page.mouse.dblclick(x, y);

  await expect(page.getByRole('heading', { name: 'Choose a template' })).toBeVisible();
});
