import { test as baseTest, expect, type Page } from '@playwright/test';
import type { Switches } from '../../dev/switches';
import { routeToBundleSnapshot } from './bundleSnapshot';
import { setSafeAreaInsets } from './devices';
import { PAGE_URL } from './server';

const LAUNCH_TIMEOUT_MS = 90_000;

/** Playwright's `test`, which also fails if the page throws an uncaught error. */
export const test = baseTest.extend({
  async page({ page }, runTest) {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack || error.message));
    await runTest(page);
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },
});

async function launchApp(page: Page, navigate: () => Promise<unknown>): Promise<void> {
  const firstError = new Promise((resolve, reject) => page.once('pageerror', reject));
  const firstScreen = navigate().then(() =>
    page
      .locator('#root [role=button], #root button')
      .first()
      .waitFor({ state: 'attached', timeout: LAUNCH_TIMEOUT_MS }),
  );
  await Promise.race([firstError, firstScreen]);
}

/** Opens the preview and waits for its first screen. Each test starts as a fresh install. */
export async function openApp(page: Page, switches: Partial<Switches> = {}): Promise<void> {
  const query = new URLSearchParams(Object.entries(switches).map(([name, value]) => [name, String(value)]));
  await routeToBundleSnapshot(page);
  await setSafeAreaInsets(page, 'phone');
  await launchApp(page, () => page.goto(`${PAGE_URL}?${query}`));
}

/** Restarts the app with its stored data and its switches. */
export async function reloadApp(page: Page): Promise<void> {
  await page.evaluate(() => window.conferra.flushStorage());
  await launchApp(page, () => page.reload());
}

export async function setSwitches(page: Page, switches: Partial<Switches>): Promise<void> {
  await page.evaluate((changes) => window.conferra.setSwitches(changes), switches);
}
