import { loadLocale } from '../../src/i18n/loadLocale';
import { captureDownload, emulateDevice, openApp, saveScreenshot, test } from '../support';
import { getButton, getInput } from '../support/controls';
import { saveExportedFile } from '../support/screenshots';

const SCREEN_LANGUAGES = ['de', 'ru', 'ko', 'th', 'hi', 'ar'];
const SCRIPT_LANGUAGES = ['vi', 'ru', 'el', 'ko', 'ja', 'zh-Hant', 'ar', 'he', 'hi', 'th'];

async function fillNewCertificate(page, { app, templates }) {
  await getButton(page, app.home.newCertificate).click();
  await getButton(page, templates.templates.achievement.name).click();
  await getButton(page, app.templates.use).click();
  await getInput(page, app.fields.name).fill(templates.samples.names[0]);
  await getInput(page, app.fields.organization).fill(templates.samples.organization);
}

async function saveCertificate(page, { app }) {
  await getButton(page, app.editor.saveCertificate).click();
  await getButton(page, app.editor.acceptDisclaimer).click();
}

for (const language of SCREEN_LANGUAGES) {
  test(`the main screens in ${language} at 320 pt`, async ({ page }) => {
    const locale = loadLocale(language);
    const { app } = locale;
    const saveScreen = (name) => saveScreenshot(page, `languages/${language}-${name}`);
    await openApp(page, { locale: language, sampleData: 'small' });
    await emulateDevice(page, 'small');

    for (const tabName of ['templates', 'log', 'settings', 'home']) {
      await page.getByRole('tab', { name: app.tabs[tabName], exact: true }).click();
      await saveScreen(tabName);
    }

    await page.getByRole('button', { name: /^Year 6 awards/ }).click();
    await saveScreen('batch');
    await getButton(page, app.sending.title).click();
    await saveScreen('send');
    await getButton(page, app.common.back).click();
    await getButton(page, app.common.back).click();

    await fillNewCertificate(page, locale);
    await saveScreen('editor');
    await saveCertificate(page, locale);
    await saveScreen('certificate');
    await getButton(page, app.common.more).click();
    await page.getByRole('button', { name: app.common.shareTemplate }).click();
    await saveScreen('share');
  });
}

for (const language of SCRIPT_LANGUAGES) {
  test(`a certificate in ${language} as PNG and as PDF`, async ({ page }) => {
    const locale = loadLocale(language);
    await openApp(page, { locale: language });
    await fillNewCertificate(page, locale);
    await saveCertificate(page, locale);

    for (const format of ['PNG', 'PDF']) {
      await getButton(page, locale.app.common.export).click();
      await page.getByRole('radio', { name: format }).click();
      const { bytes } = await captureDownload(page, () => getButton(page, locale.app.common.share).click());
      await saveExportedFile(`languages/${language}-export.${format.toLowerCase()}`, bytes);
    }
  });
}
