import type { Page } from '@playwright/test';
import { readImageInfo } from '../test/support/imageBytes';
import {
  captureDownload,
  expect,
  openApp,
  readPdfPageCount,
  readPdfPageSize,
  readPdfText,
  test,
  type DownloadedFile,
} from './support';
import { pressButton } from './support/controls';
import { measureImageDifference, rasterizePdfPage } from './support/exportedImages';

const MAX_RENDERER_DIFFERENCE = 6;

function sharePdf(page: Page): Promise<DownloadedFile> {
  return captureDownload(page, () => pressButton(page, 'Share'));
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { sampleData: 'small' });
  await page.getByRole('button', { name: 'Priya Raman' }).click();
});

test('Share gives one A4 page with selectable text', async ({ page }) => {
  const { fileName, bytes } = await sharePdf(page);

  expect(fileName).toMatch(/^No\. \d{4}-\d{4} Priya Raman\.pdf$/);
  expect(readPdfPageCount(bytes)).toBe(1);
  expect(readPdfPageSize(bytes)).toEqual({ width: 842, height: 595 });
  expect(readPdfText(bytes)).toContain('Priya Raman');
});

test('a Latin certificate needs no print engine', async ({ page }) => {
  await page.route('**/print', (route) => route.abort());

  expect(readPdfPageCount((await sharePdf(page)).bytes)).toBe(1);
});

for (const { qualityLabel, ...expectedInfo } of [
  { format: 'png', qualityLabel: 'For print', width: 3508, height: 2480 },
  { format: 'jpg', qualityLabel: 'For screen', width: 1754, height: 1240 },
]) {
  test(`the ${expectedInfo.format} export is the page of the PDF at ${expectedInfo.width} pixels`, async ({
    page,
  }) => {
    const pdf = await sharePdf(page);
    await pressButton(page, 'Export');
    await page.getByRole('radio', { name: expectedInfo.format }).click();
    await page.getByRole('radio', { name: qualityLabel }).click();

    const { bytes } = await captureDownload(page, () => pressButton(page, 'Save to folder'));

    expect(readImageInfo(bytes)).toEqual(expectedInfo);
    expect(await measureImageDifference(page, bytes, rasterizePdfPage(pdf.bytes, 1))).toBeLessThan(
      MAX_RENDERER_DIFFERENCE,
    );
  });
}

test('a double tap zooms the full-screen preview', async ({ page }) => {
  await pressButton(page, 'Certificate for Priya Raman');
  const viewport = page.getByTestId('zoom-viewport');

  await viewport.dblclick();

  await expect
    .poll(async () => (await viewport.getByTestId('certificate-view').boundingBox())?.width)
    .toBeCloseTo(935, 0);
});
