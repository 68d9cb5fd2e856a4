import { execFileSync } from 'node:child_process';
import type { Page } from '@playwright/test';
import { readImageInfo } from '../test/support/imageBytes';
import { captureDownload, chooseFile, expect, openApp, test } from './support';
import { authorizeAndSaveSeal, openSealsTab, SEAL_PNG_PATH } from './support/assets';
import { getButton, pressButton } from './support/controls';
import { applyCrop, chooseFormPhoto, openAddForm } from './support/forms';

/** Of 255. JPEG changes a flat colour slightly. */
const MAX_CHANNEL_DIFFERENCE = 4;

/**
 * Finds the round magenta seal, and compares the transparent top left corner of its image with the paper just
 * outside. Returns the largest difference of a channel.
 */
function compareSealCornerWithPaper(page: Page, imageBytes: Buffer): Promise<number> {
  return page.evaluate(async (base64) => {
    const bitmap = await createImageBitmap(
      new Blob([Uint8Array.from(atob(base64), (character) => character.charCodeAt(0))]),
    );
    const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d')!;
    context.drawImage(bitmap, 0, 0);
    const { data } = context.getImageData(0, 0, bitmap.width, bitmap.height);

    let [left, top] = [Infinity, Infinity];
    for (let index = 0; index < data.length / 4; index += 1) {
      const isMagenta = data[4 * index] > 150 && data[4 * index + 1] < 50 && data[4 * index + 2] > 80;
      if (!isMagenta) continue;
      left = Math.min(left, index % bitmap.width);
      top = Math.min(top, Math.floor(index / bitmap.width));
    }
    if (left === Infinity) throw new Error('imageBytes must show the magenta seal');

    const inside = context.getImageData(left + 4, top + 4, 1, 1).data;
    const outside = context.getImageData(left - 6, top - 6, 1, 1).data;
    return Math.max(...inside.map((value, channel) => Math.abs(value - outside[channel])));
  }, imageBytes.toString('base64'));
}

test('a transparent PNG seal shows the paper through it in every export format', async ({ page }) => {
  await openApp(page);
  await openSealsTab(page);
  await getButton(page, 'Upload PNG').first().click();
  await chooseFile(page, () => pressButton(page, 'Choose from Photos'), SEAL_PNG_PATH);
  await authorizeAndSaveSeal(page);
  await pressButton(page, 'Save certificate');
  await pressButton(page, 'I understand');

  for (const format of ['PNG', 'JPG', 'PDF']) {
    await pressButton(page, 'Export');
    const sheet = page.getByLabel('Export certificate');
    await sheet.getByRole('radio', { name: format }).click();
    const { bytes } = await captureDownload(page, () => sheet.getByRole('button', { name: 'Share' }).click());
    await expect(sheet).toBeHidden();

    const imageBytes =
      format === 'PDF'
        ? execFileSync('pdftoppm', ['-png', '-'], { input: bytes, maxBuffer: Infinity })
        : bytes;
    expect(await compareSealCornerWithPaper(page, imageBytes), format).toBeLessThanOrEqual(
      MAX_CHANNEL_DIFFERENCE,
    );
  }
});

test('an EXIF-rotated photo is stored upright and without its metadata', async ({ page }) => {
  await openApp(page);
  await openAddForm(page);
  await chooseFormPhoto(page);
  await applyCrop(page);

  const storedBytes = Buffer.from(
    await page
      .getByRole('img', { name: 'Your form' })
      .locator('img')
      .evaluate(async ({ src }: HTMLImageElement) => new Uint8Array(await (await fetch(src)).arrayBuffer())),
  );

  expect(readImageInfo(storedBytes)).toEqual({ format: 'jpg', width: 1440, height: 1080 });
  expect(['Exif', 'FixtureCamera'].filter((marker) => storedBytes.includes(marker))).toEqual([]);
});
