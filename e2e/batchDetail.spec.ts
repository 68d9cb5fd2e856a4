import { unzipSync } from 'fflate';
import { buildRecipients } from '../test/support/factories';
import { captureDownload, expect, test } from './support';
import { pressButton } from './support/controls';
import { waitUntilTouchable } from './support/editor';
import { readPageTexts } from './support/pdf';
import { openStoredBatch } from './support/storedBatch';

test('a selection is exported as a merged PDF and as a ZIP, in list order', async ({ page }) => {
  await openStoredBatch(page, { recipients: buildRecipients(5) });
  await pressButton(page, 'Select');
  for (const name of ['Diego Alvarez', 'Ben Carter']) await page.getByRole('checkbox', { name }).click();

  await pressButton(page, 'Export');
  const pdf = await captureDownload(page, () => pressButton(page, 'Share PDF'));
  await pressButton(page, 'Export');
  await page.getByRole('radio', { name: 'A file for each person' }).click();
  const zip = await captureDownload(page, () => pressButton(page, 'Share ZIP'));

  expect(readPageTexts(pdf.bytes)).toEqual([
    expect.stringContaining('BenCarter'),
    expect.stringContaining('DiegoAlvarez'),
  ]);
  expect(Object.keys(unzipSync(zip.bytes))).toEqual([
    'No. 2027-0002 Ben Carter.pdf',
    'No. 2027-0004 Diego Alvarez.pdf',
  ]);
});

test('Ceremony steps forward on a swipe or a tap, and back on a tap at the left', async ({ page }) => {
  await openStoredBatch(page, { recipients: buildRecipients(3) });
  await pressButton(page, 'Ceremony');
  await page.getByText('1 of 3', { exact: true }).waitFor();
  await waitUntilTouchable(page);

  await page.mouse.move(300, 420);
  await page.mouse.down();
  await page.mouse.move(120, 420, { steps: 6 });
  await page.mouse.up();
  await expect(page.getByRole('heading', { name: 'Ben Carter' })).toBeVisible();

  await page.mouse.click(300, 420);
  await expect(page.getByRole('heading', { name: 'Chloe Nguyen' })).toBeVisible();

  await page.mouse.click(50, 420);
  await expect(page.getByRole('heading', { name: 'Ben Carter' })).toBeVisible();
});
