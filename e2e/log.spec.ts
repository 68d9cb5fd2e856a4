import { captureDownload, expect, openApp, readPdfText, test } from './support';

test('the log PDF has every entry, and the header on each page', async ({ page }) => {
  await openApp(page, { sampleData: 'small', ownedPlan: 'lifetime' });
  await page.getByRole('tab', { name: 'Log' }).click();
  await page.getByRole('button', { name: 'Export log' }).click();
  await expect(page.getByText('Export 29 entries')).toBeVisible();
  await page.getByRole('radio', { name: 'PDF' }).click();

  const { bytes } = await captureDownload(page, () => page.getByRole('button', { name: 'Share' }).click());

  const pageTexts = readPdfText(bytes).split('\f').slice(0, -1);
  expect(pageTexts.map((text) => text.match(/No\. \d+-\d+/g)?.length)).toEqual([20, 9]);
  expect(pageTexts.map((text) => text.includes('Recipient name'))).toEqual([true, true]);
});
