import type { Page } from '@playwright/test';
import { openApp, saveScreenshot, saveScreenshotVariants, setSwitches, test } from '../support';
import { getButton, openTab, pressButton } from '../support/controls';

async function openSettings(page: Page, switches?: Parameters<typeof openApp>[1]): Promise<void> {
  await openApp(page, switches);
  await openTab(page, 'Settings');
}

/** The accessible name of a row is its title followed by its value. */
function pressRow(page: Page, title: string): Promise<void> {
  return page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}

test('Settings and its sheets', async ({ page }) => {
  await openSettings(page, { sampleData: 'small' });
  await saveScreenshotVariants(page, 'settings');

  const sheetNames = {
    'Default organization': 'organization',
    'Paper size': 'paper',
    Appearance: 'appearance',
    Disclaimer: 'disclaimer',
  };
  for (const [title, name] of Object.entries(sheetNames)) {
    await pressRow(page, title);
    await saveScreenshot(page, `settings-${name}`);
    await getButton(page, 'Close').last().click();
  }

  await page.getByText(/^Version/).scrollIntoViewIfNeeded();
  await page.mouse.wheel(0, 1000);
  await saveScreenshot(page, 'settings-end');
});

test('Language, Privacy and Licences', async ({ page }) => {
  await openSettings(page);
  await pressRow(page, 'Language');
  await saveScreenshot(page, 'language');
  await pressButton(page, 'Back');

  await pressRow(page, 'Privacy');
  await saveScreenshot(page, 'privacy');
  await pressButton(page, 'Back');

  await pressRow(page, 'Licences');
  await saveScreenshot(page, 'licences');
  await page.getByRole('searchbox').fill('qzxwv');
  await saveScreenshot(page, 'licences-no-match');
  await page.getByRole('searchbox').fill('great vibes');
  await pressRow(page, '@expo-google-fonts/great-vibes');
  await saveScreenshot(page, 'licences-text');
});

test('Paywall from loading to success, and Serial format', async ({ page }) => {
  await openSettings(page, { storeResponse: 'never' });
  await pressRow(page, 'Serial format');
  await saveScreenshot(page, 'serial-format-locked');
  await pressRow(page, 'Prefix and suffix');
  await saveScreenshot(page, 'paywall-loading');
  await pressButton(page, 'Close');

  await setSwitches(page, { storeResponse: 'unreachable' });
  await pressRow(page, 'Prefix and suffix');
  await saveScreenshot(page, 'paywall-unreachable');

  await setSwitches(page, { storeResponse: 'normal' });
  await pressButton(page, 'Try again');
  await saveScreenshotVariants(page, 'paywall');

  for (const storeResponse of ['refused', 'cancelled', 'pending'] as const) {
    await setSwitches(page, { storeResponse });
    await pressButton(page, 'Continue');
    await saveScreenshot(page, `paywall-${storeResponse}`);
  }
  await pressButton(page, 'Close');

  await setSwitches(page, { storeResponse: 'normal' });
  await pressRow(page, 'Prefix and suffix');
  await pressButton(page, 'Continue');
  await saveScreenshot(page, 'paywall-success');
  await pressButton(page, 'Done');

  await page.getByRole('textbox', { name: 'Prefix' }).fill('MAPLE/');
  await page.getByRole('textbox', { name: 'Suffix' }).fill('6');
  await page.getByRole('textbox', { name: 'Next number' }).fill('0');
  await saveScreenshot(page, 'serial-format-invalid');

  await page.getByRole('textbox', { name: 'Suffix' }).fill('/Y6');
  await page.getByRole('textbox', { name: 'Next number' }).fill('120');
  await saveScreenshotVariants(page, 'serial-format');
  await pressButton(page, 'Save');
  await saveScreenshot(page, 'serial-format-confirmation');
});

for (const [ownedPlan, status] of [
  ['yearly', 'active'],
  ['expired', 'expired'],
] as const) {
  test(`Settings and Paywall with an ${status} plan`, async ({ page }) => {
    await openSettings(page, { ownedPlan });
    await saveScreenshot(page, `settings-pro-${status}`);
    await pressRow(page, 'Conferra Pro');
    await saveScreenshot(page, `paywall-${status}`);
  });
}
