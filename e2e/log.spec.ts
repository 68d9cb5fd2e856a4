import type { Page } from '@playwright/test';
import { read, utils } from 'xlsx';
import { captureDownload, expect, openApp, readPdfText, test } from './support';
import { openTab } from './support/controls';

async function exportSampleLog(page: Page, formatName: string): Promise<Uint8Array> {
  await openApp(page, { sampleData: 'small', ownedPlan: 'lifetime' });
  await openTab(page, 'Log');
  await page.getByRole('button', { name: 'Export log' }).click();
  await expect(page.getByText('Export 29 entries')).toBeVisible();
  await page.getByRole('radio', { name: formatName }).click();
  const { bytes } = await captureDownload(page, () => page.getByRole('button', { name: 'Share' }).click());
  return bytes;
}

test('the log PDF has every entry, and the header on each page', async ({ page }) => {
  const pageTexts = readPdfText(await exportSampleLog(page, 'PDF'))
    .split('\f')
    .slice(0, -1);

  expect(pageTexts.map((text) => text.match(/No\. \d+-\d+/g)?.length)).toEqual([20, 9]);
  expect(pageTexts.map((text) => text.includes('Recipient name'))).toEqual([true, true]);
});

// SheetJS takes another code path where there is no `Buffer`, as on Hermes.
test('the log XLSX is readable when it is written without Node', async ({ page }) => {
  const workbook = read(await exportSampleLog(page, 'XLSX'));

  expect(utils.sheet_to_json(workbook.Sheets.Log)).toHaveLength(29);
});
