import path from 'node:path';
import type { Page } from '@playwright/test';
import { getInput, openTab, pressButton } from './controls';
import { getCenter, openNewCertificate } from './editor';

const IMAGE_DIRECTORY = path.resolve(__dirname, '../../test/fixtures/images');

export const SEAL_PNG_PATH = path.join(IMAGE_DIRECTORY, 'transparent-seal.png');
export const LOGO_PNG_PATH = path.join(IMAGE_DIRECTORY, 'transparent-logo.png');
/** A landscape form on a table. Its pixels are 1080 by 1440, and its EXIF orientation turns them upright. */
export const FORM_PHOTO_PATH = path.join(IMAGE_DIRECTORY, 'form-photo-exif-rotated.jpg');
export const UNREADABLE_IMAGE = {
  name: 'notes.png',
  mimeType: 'image/png',
  buffer: Buffer.from('Not an image'),
};

export async function openSealsTab(page: Page): Promise<void> {
  await openNewCertificate(page);
  await getInput(page, 'Recipient name').fill('Amara Okafor');
  await getInput(page, 'Organization').fill('Riverside Academy');
  await openTab(page, 'Seals');
}

export async function fillSealLines(page: Page, [top, center, bottom]: string[]): Promise<void> {
  await getInput(page, 'Top line').fill(top);
  await getInput(page, 'Centre').fill(center);
  await getInput(page, 'Bottom line').fill(bottom);
}

export async function authorizeAndSaveSeal(page: Page): Promise<void> {
  await page.getByRole('checkbox', { name: 'I am authorized to use this seal.' }).click();
  await pressButton(page, 'Save seal');
}

/** Draws a row of slanted loops that shrink, and underlines it. */
export async function drawSignature(page: Page): Promise<void> {
  const { x, y } = await getCenter(page.getByRole('img', { name: 'Sign here with your finger' }));
  await page.mouse.move(x - 130, y + 30);
  await page.mouse.down();
  for (let angle = 0; angle < 10 * Math.PI; angle += 0.5) {
    const rise = (1 - Math.cos(angle)) * (14 + 55 * Math.exp(-angle / 9));
    await page.mouse.move(x - 130 + 7.5 * angle + 20 * Math.sin(angle) + rise / 3, y + 30 - rise);
  }
  await page.mouse.up();
  await page.mouse.move(x - 110, y + 56);
  await page.mouse.down();
  await page.mouse.move(x + 130, y + 42, { steps: 10 });
  await page.mouse.up();
}
