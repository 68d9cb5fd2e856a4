import { buildSampleRecipients } from '../../dev/sampleData/sampleContent';
import { openApp, saveScreenshot, saveScreenshotVariants, setSwitches, test } from '../support';
import { getButton, getInput, openTab, pressButton } from '../support/controls';
import { openNewCertificate } from '../support/editor';
import { openStoredBatch } from '../support/storedBatch';

test('Certificate detail from the save to the deletion', async ({ page }) => {
  await openApp(page);
  await openNewCertificate(page);
  await getInput(page, 'Recipient name').fill('Amara Okafor');
  await getInput(page, 'Organization').fill('Riverside Academy');
  await pressButton(page, 'Save certificate');
  await pressButton(page, 'I understand');
  await page.getByText('Certificate saved').waitFor();
  await saveScreenshotVariants(page, 'certificate-saved');

  await pressButton(page, 'Certificate for Amara Okafor');
  await pressButton(page, 'Zoom in');
  await saveScreenshot(page, 'certificate-zoomed');
  await pressButton(page, 'Close');

  await pressButton(page, 'Export');
  await saveScreenshot(page, 'certificate-export-pdf');
  await page.getByRole('radio', { name: 'PNG' }).click();
  await saveScreenshotVariants(page, 'certificate-export-image');
  await pressButton(page, 'Close');

  await pressButton(page, 'Text');
  await saveScreenshot(page, 'certificate-text');
  await getInput(page, 'Phone').fill('123');
  await pressButton(page, 'Open messaging app');
  await saveScreenshot(page, 'certificate-text-invalid');
  await getInput(page, 'Phone').fill('07700 900114');
  await pressButton(page, 'Open messaging app');

  await pressButton(page, 'Mark delivered');
  await saveScreenshot(page, 'certificate-delivered');

  await pressButton(page, 'Correct');
  await getInput(page, 'Recipient name').fill('Amara Chidinma Okafor-Williams');
  await pressButton(page, 'Save correction');
  await getButton(page, 'Send again').waitFor();
  await saveScreenshot(page, 'certificate-corrected');

  await pressButton(page, 'More');
  await saveScreenshot(page, 'certificate-menu');
  await page.getByRole('button', { name: 'Delete certificate' }).click();
  await saveScreenshot(page, 'certificate-delete');
});

test('Certificate detail without SMS and on a full disk', async ({ page }) => {
  await openApp(page, { sampleData: 'small', smsUnavailable: true });
  await page.getByRole('button', { name: 'Samuel Adeyemi' }).click();
  await saveScreenshot(page, 'certificate-no-sms');

  await setSwitches(page, { diskFull: true });
  await pressButton(page, 'Share');
  await page.getByRole('alert').waitFor();
  await saveScreenshot(page, 'certificate-disk-full');
});

test('Batch export', async ({ page }) => {
  const recipients = ['4A', '4B', '4C'].flatMap((group, index) =>
    buildSampleRecipients(28, group, index * 28),
  );
  await openStoredBatch(page, { recipients });
  await pressButton(page, 'Export');
  await saveScreenshotVariants(page, 'batch-export');

  await page.getByRole('radio', { name: '4B' }).click();
  await page.getByRole('radio', { name: 'A file for each person' }).click();
  await page.getByRole('radio', { name: 'JPG' }).click();
  await page.getByRole('radio', { name: 'For screen' }).click();
  await saveScreenshot(page, 'batch-export-separate');

  await pressButton(page, 'Share ZIP');
  await page.getByText(/^[3-9] of 28$/).waitFor();
  await saveScreenshot(page, 'batch-export-progress');
  await pressButton(page, 'Cancel');

  await getButton(page, 'Share ZIP').waitFor();
  await setSwitches(page, { diskFull: true });
  await pressButton(page, 'Share ZIP');
  await page.getByRole('alert').waitFor();
  await saveScreenshot(page, 'batch-export-disk-full');
});

test('a certificate whose batch was deleted', async ({ page }) => {
  await openStoredBatch(page, { recipients: buildSampleRecipients(1, '', 0) });
  await pressButton(page, 'Back');
  await openTab(page, 'Log');
  await page.getByRole('button', { name: 'Amara Okafor' }).click();
  await pressButton(page, 'Spring awards');
  await pressButton(page, 'More');
  await page.getByRole('button', { name: 'Delete batch' }).click();
  await page.getByRole('dialog', { name: '?' }).getByRole('button', { name: 'Delete' }).click();
  await getButton(page, 'Go back').waitFor();
  await saveScreenshot(page, 'certificate-deleted');
});
