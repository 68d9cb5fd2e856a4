import type { Page } from '@playwright/test';
import { unzipSync } from 'fflate';
import { buildSampleRecipients } from '../dev/sampleData/sampleContent';
import type { SealArtwork } from '../src/domain/assets';
import { EMPTY_SLOTS } from '../src/domain/design';
import { FRAME_ID } from '../src/domain/designOptions';
import type { RecipientFields } from '../src/domain/records';
import { buildDesign, buildRecipients } from '../test/support/factories';
import { captureDownload, expect, test } from './support';
import { pressButton } from './support/controls';
import { createPhoto, measureImageDifference, rasterizePdfPage } from './support/exportedImages';
import { readPageTexts } from './support/pdf';
import { openStoredBatch } from './support/storedBatch';

const MAX_MERGED_BYTE_COUNT = 3_000_000;
const SEAL: SealArtwork = {
  kind: 'seal',
  shape: 'round',
  lines: ['Riverside', '2027', 'Academy'],
  color: '#B91C1C',
  border: 'scalloped',
};

async function shareMergedPdf(page: Page): Promise<Buffer> {
  await pressButton(page, 'Export');
  return (await captureDownload(page, () => pressButton(page, 'Share PDF'))).bytes;
}

async function shareZip(page: Page, choiceLabels: string[]): Promise<Record<string, Uint8Array>> {
  await pressButton(page, 'Export');
  await page.getByRole('radio', { name: 'A file for each person' }).click();
  for (const name of choiceLabels) await page.getByRole('radio', { name, exact: true }).click();
  return unzipSync((await captureDownload(page, () => pressButton(page, 'Share ZIP'))).bytes);
}

function buildNameMatchers(recipients: RecipientFields[]): unknown[] {
  return recipients.map(({ name }) => expect.stringContaining(name.replaceAll(' ', '')));
}

/** The Arabic organization sends a page to the print engine. */
function buildRoster(rowCount: number, pageSource: 'drawn' | 'printed'): RecipientFields[] {
  const organization = pageSource === 'printed' ? 'مدرسة النور' : null;
  return buildSampleRecipients(rowCount, '', 0).map((recipient) => ({ ...recipient, organization }));
}

// A chunk holds 50 drawn pages or 100 printed ones.
const MERGE_CASES = [
  [1, 'drawn'],
  [50, 'drawn'],
  [51, 'drawn'],
  [100, 'printed'],
  [101, 'printed'],
] as const;
for (const [rowCount, pageSource] of MERGE_CASES) {
  test(`a merged PDF of ${rowCount} ${pageSource} pages has exactly the page of each recipient`, async ({
    page,
  }) => {
    const recipients = buildRoster(rowCount, pageSource);
    await openStoredBatch(page, { recipients });

    expect(readPageTexts(await shareMergedPdf(page))).toEqual(buildNameMatchers(recipients));
  });
}

test('a ZIP of drawn and printed PDFs has a one-page file for each recipient, also for two with one name', async ({
  page,
}) => {
  const recipients = [...buildRoster(51, 'drawn'), ...buildRoster(2, 'printed')];
  await openStoredBatch(page, { recipients });

  const pdfs = Object.values(await shareZip(page, ['PDF']));

  expect(pdfs.map(readPageTexts)).toEqual(buildNameMatchers(recipients).map((matcher) => [matcher]));
});

test('each captured image is closest to the PDF page of its own recipient', async ({ page }) => {
  await openStoredBatch(page, { recipients: buildRecipients(3) });
  const pdf = await shareMergedPdf(page);
  const pdfPages = [1, 2, 3].map((pageNumber) => rasterizePdfPage(pdf, pageNumber));

  const images = await shareZip(page, ['JPG', 'For screen']);

  const closestPageNumbers: Record<string, number> = {};
  for (const [fileName, image] of Object.entries(images)) {
    const differences = await Promise.all(
      pdfPages.map((pdfPage) => measureImageDifference(page, image, pdfPage)),
    );
    closestPageNumbers[fileName] = differences.indexOf(Math.min(...differences)) + 1;
  }
  expect(closestPageNumbers).toEqual({
    'No. 2027-0001 Amara Okafor.jpg': 1,
    'No. 2027-0002 Ben Carter.jpg': 2,
    'No. 2027-0003 Chloe Nguyen.jpg': 3,
  });
});

test('200 merged pages with the most ornate frame, an emblem and a seal are at most 3 MB', async ({
  page,
}) => {
  const design = buildDesign({
    frameId: FRAME_ID.guilloche,
    emblemId: 'trophy',
    background: { kind: 'builtin', patternId: 'rosette' },
    slots: { ...EMPTY_SLOTS, seal: { box: null, asset: { id: 'seal', artwork: SEAL } } },
  });
  await openStoredBatch(page, { recipients: buildSampleRecipients(200, '', 0), design });

  expect((await shareMergedPdf(page)).length).toBeLessThanOrEqual(MAX_MERGED_BYTE_COUNT);
});

test('200 merged pages with a photo background are at most 3 MB plus the photo', async ({ page }) => {
  const image = { path: 'images/photo.jpg', width: 3508, height: 2480 };
  const photo = await createPhoto(page, image);
  await openStoredBatch(page, {
    recipients: buildSampleRecipients(200, '', 0),
    design: buildDesign({ background: { kind: 'image', image, masks: [] } }),
    imageBytesByPath: { [image.path]: photo },
  });

  expect((await shareMergedPdf(page)).length).toBeLessThanOrEqual(MAX_MERGED_BYTE_COUNT + photo.length);
});
