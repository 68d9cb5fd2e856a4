import { createTranslator } from '../../src/i18n/translator';
import { buildRecipient } from '../../test/support/factories';
import { emulateDevice, saveScreenshot, saveScreenshotVariants, setSwitches, test } from '../support';
import { getButton, pressButton } from '../support/controls';
import { openSampleBatch } from '../support/sampleBatch';
import { openStoredBatch } from '../support/storedBatch';

test('Send in order from the first undelivered recipient to the summary', async ({ page }) => {
  await openSampleBatch(page);
  await pressButton(page, 'Send in order');
  await getButton(page, 'Skip').click({ trial: true });
  await saveScreenshot(page, 'send-resumed');
  await page.getByRole('button', { name: 'Message' }).click();
  await saveScreenshot(page, 'send-message');
  await pressButton(page, 'Close');

  await pressButton(page, 'Skip');
  await pressButton(page, 'Skip');
  await getButton(page, 'Skip').click({ trial: true });
  await saveScreenshot(page, 'send-no-phone');
  await pressButton(page, 'Mark delivered');
  await getButton(page, 'Skip').click({ trial: true });
  await saveScreenshotVariants(page, 'send');

  for (let count = 0; count < 6; count += 1) await pressButton(page, 'Mark delivered');
  await getButton(page, 'Done').click({ trial: true });
  await saveScreenshotVariants(page, 'send-summary');
  await pressButton(page, 'Go back to 2 skipped');
  await pressButton(page, 'Mark delivered');
  await pressButton(page, 'Mark delivered');
  await getButton(page, 'Done').click({ trial: true });
  await saveScreenshot(page, 'send-complete');
});

test('Send in order without SMS and on a full disk', async ({ page }) => {
  await openSampleBatch(page, { smsUnavailable: true });
  await pressButton(page, 'Send in order');
  await getButton(page, 'Skip').click({ trial: true });
  await saveScreenshot(page, 'send-no-sms');
  await setSwitches(page, { diskFull: true });
  await pressButton(page, 'Mark delivered');
  await page.getByRole('alert').waitFor();
  await saveScreenshot(page, 'send-disk-full');
});

test('Batch detail, Send in order and Ceremony in Arabic', async ({ page }) => {
  const { t } = createTranslator('ar');
  await openSampleBatch(page, { locale: 'ar' });
  await saveScreenshot(page, 'batch-detail-rtl');
  await getButton(page, t('ceremony.title')).click();
  await saveScreenshot(page, 'ceremony-rtl');
  await getButton(page, t('common.close')).click();
  await getButton(page, t('sending.title')).click();
  await getButton(page, t('sending.skip')).click({ trial: true });
  await saveScreenshot(page, 'send-rtl');
});

test('Ceremony', async ({ page }) => {
  const recipients = [
    buildRecipient({ name: 'Noah Becker', group: 'Class 4B' }),
    buildRecipient({
      name: 'María de los Ángeles Fernández-Villaverde Castellanos',
      group: 'Advanced Chamber Music Ensemble',
    }),
    buildRecipient({ name: 'ليلى عبد الرحمن', group: 'الصف الرابع' }),
    buildRecipient({ name: '田中 芽衣' }),
  ];
  await openStoredBatch(page, { recipients });
  await pressButton(page, 'Ceremony');
  await saveScreenshotVariants(page, 'ceremony');
  await pressButton(page, 'Calling order');
  await saveScreenshot(page, 'ceremony-order');
  await page.getByRole('radio', { name: 'As listed' }).click();
  await pressButton(page, 'Jump to a name');
  await saveScreenshot(page, 'ceremony-jump');
  await page.getByRole('radio', { name: 'María' }).click();
  await saveScreenshot(page, 'ceremony-long-name');

  await emulateDevice(page, 'landscape');
  await pressButton(page, 'Previous');
  await saveScreenshot(page, 'ceremony-landscape');
  for (const state of ['long-name', 'arabic', 'last']) {
    await pressButton(page, 'Next');
    await saveScreenshot(page, `ceremony-landscape-${state}`);
  }
});
