import type { Locator, Page } from '@playwright/test';
import { getInput, pressButton } from './controls';

/** Returns the first line of a field on the canvas of the Editor. */
export function getCanvasText(page: Page, fieldId: string): Locator {
  return page.getByTestId('editor-viewport').getByTestId(`certificate-text-${fieldId}`).first();
}

/** Unlike `locator.click`, `page.mouse` does not wait until a new screen takes touches. */
export function waitUntilTouchable(page: Page): Promise<void> {
  return page.getByTestId('double-tap-guard').waitFor({ state: 'detached' });
}

export async function getCenter(locator: Locator): Promise<{ x: number; y: number }> {
  await locator.waitFor();
  await waitUntilTouchable(locator.page());
  const box = await locator.boundingBox();
  if (!box) throw new Error(`locator must be visible, received ${locator}`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export async function tapCanvasText(page: Page, fieldId: string): Promise<void> {
  const { x, y } = await getCenter(getCanvasText(page, fieldId));
  await page.mouse.click(x, y);
}

/** Leaves the button down, so that the caller can look at the drag before `page.mouse.up()`. */
export async function startDrag(
  page: Page,
  locator: Locator,
  offsetX: number,
  offsetY: number,
): Promise<void> {
  const { x, y } = await getCenter(locator);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + offsetX, y + offsetY, { steps: 8 });
}

/** Goes from Home to the Editor of a new certificate. */
export async function openNewCertificate(page: Page, templateName: string = 'Achievement'): Promise<void> {
  await page.getByRole('button', { name: 'New certificate' }).click();
  await page
    .getByRole('button', { name: new RegExp(`^${templateName}`) })
    .first()
    .click();
  await pressButton(page, 'Use');
  await getInput(page, 'Recipient name').waitFor();
}
