import { captureDownload, expect, openApp, test } from './support';
import { pressButton } from './support/controls';
import { confirmFormReview, openShareTemplateOfNewForm } from './support/templateSharing';

/** Inside the first mask that "Cover an area" adds, in fractions of the page. The form prints a name there. */
const MASKED_AREA = { x: 0.32, y: 0.44, width: 0.36, height: 0.08 };

/** Shares the file, and returns the difference between the lightest and the darkest pixel of MASKED_AREA. */
async function measureSharedContrast(page) {
  const { bytes } = await captureDownload(page, () => pressButton(page, 'Share template file'));
  return page.evaluate(
    async ([base64, area]) => {
      const bitmap = await createImageBitmap(await (await fetch(`data:;base64,${base64}`)).blob());
      const { width, height } = bitmap;
      const canvas = new OffscreenCanvas(width, height).getContext('2d');
      canvas.drawImage(bitmap, 0, 0);
      const { data } = canvas.getImageData(
        area.x * width,
        area.y * height,
        area.width * width,
        area.height * height,
      );
      const redLevels = new Set(data.filter((_, index) => index % 4 === 0));
      return Math.max(...redLevels) - Math.min(...redLevels);
    },
    [JSON.parse(bytes.toString()).design.background.jpegBase64, MASKED_AREA],
  );
}

test('pixels under a mask are absent from the shared background', async ({ page }) => {
  await openApp(page);
  await openShareTemplateOfNewForm(page);
  await pressButton(page, 'Check the form');
  await confirmFormReview(page);
  expect(await measureSharedContrast(page)).toBeGreaterThan(100);

  await page.getByRole('button', { name: /^Scanned form/ }).click();
  await pressButton(page, 'Cover an area');
  await page.getByText('Area 1').waitFor();
  await confirmFormReview(page);

  expect(await measureSharedContrast(page)).toBeLessThanOrEqual(2);
});
