import { buildSampleRecipients } from '../../dev/sampleData/sampleContent';
import { openApp, saveScreenshot, saveScreenshotVariants, setSwitches, test } from '../support';
import { getButton, getInput, openNewCertificate } from '../support/editor';
import { openStoredBatch } from '../support/storedBatch';

test('Certificate detail from the save to the deletion', async ({ page }) => {
  await openApp(page);
  await openNewCertificate(page);
  await getInput(page, 'Recipient name').fill('Amara Okafor');
  await getInput(page, 'Organization').fill('Riverside Academy');
  await getButton(page, 'Save certificate').click();
  await getButton(page, 'I understand').click();
  await page.getByText('Certificate saved').waitFor();
  await saveScreenshotVariants(page, 'certificate-saved');

  await getButton(page, 'Certificate for Amara Okafor').click();
  await getButton(page, 'Zoom in').click();
  await saveScreenshot(page, 'certificate-zoomed');
  await getButton(page, 'Close').click();

  await getButton(page, 'Export').click();
  await saveScreenshot(page, 'certificate-export-pdf');
  await page.getByRole('radio', { name: 'PNG' }).click();
  await saveScreenshotVariants(page, 'certificate-export-image');
  await getButton(page, 'Close').click();

  await getButton(page, 'Text').click();
  await saveScreenshot(page, 'certificate-text');
  await getInput(page, 'Phone').fill('123');
  await getButton(page, 'Open messaging app').click();
  await saveScreenshot(page, 'certificate-text-invalid');
  await getInput(page, 'Phone').fill('07700 900114');
  await getButton(page, 'Open messaging app').click();

  await getButton(page, 'Mark delivered').click();
  await saveScreenshot(page, 'certificate-delivered');

  await getButton(page, 'Correct').click();
  await getInput(page, 'Recipient name').fill('Amara Chidinma Okafor-Williams');
  await getButton(page, 'Save correction').click();
  await getButton(page, 'Send again').waitFor();
  await saveScreenshot(page, 'certificate-corrected');

  await getButton(page, 'More').click();
  await saveScreenshot(page, 'certificate-menu');
  await page.getByRole('button', { name: 'Delete certificate' }).click();
  await saveScreenshot(page, 'certificate-delete');
});

test('Certificate detail without SMS and on a full disk', async ({ page }) => {
  await openApp(page, { sampleData: 'small', smsUnavailable: true });
  await page.getByRole('button', { name: 'Samuel Adeyemi' }).click();
  await saveScreenshot(page, 'certificate-no-sms');

  await setSwitches(page, { diskFull: true });
  await getButton(page, 'Share').click();
  await page.getByRole('alert').waitFor();
  await saveScreenshot(page, 'certificate-disk-full');
});

test('Batch export', async ({ page }) => {
  const recipients = ['4A', '4B', '4C'].flatMap((group, index) =>
    buildSampleRecipients(28, group, index * 28),
  );
  await openStoredBatch(page, { recipients });
  await getButton(page, 'Export').click();
  await saveScreenshotVariants(page, 'batch-export');

  await page.getByRole('radio', { name: '4B' }).click();
  await page.getByRole('radio', { name: 'A file for each person' }).click();
  await page.getByRole('radio', { name: 'JPG' }).click();
  await page.getByRole('radio', { name: 'For screen' }).click();
  await saveScreenshot(page, 'batch-export-separate');

  await getButton(page, 'Share ZIP').click();
  await page.getByText(/^[3-9] of 28$/).waitFor();
  await saveScreenshot(page, 'batch-export-progress');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Share ZIP').waitFor();
  await setSwitches(page, { diskFull: true });
  await getButton(page, 'Share ZIP').click();
  await page.getByRole('alert').waitFor();
  await saveScreenshot(page, 'batch-export-disk-full');
});

test('a certificate whose batch was deleted', async ({ page }) => {
  await openStoredBatch(page, { recipients: buildSampleRecipients(1, '', 0) });
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Log' }).click();
  await page.getByRole('button', { name: 'Amara Okafor' }).click();
  await getButton(page, 'Spring awards').click();
  await getButton(page, 'More').click();
  await page.getByRole('button', { name: 'Delete batch' }).click();
  await page.getByRole('dialog', { name: '?' }).getByRole('button', { name: 'Delete' }).click();
  await getButton(page, 'Go back').waitFor();
  await saveScreenshot(page, 'certificate-deleted');
});
