import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { emulateDevice } from './devices';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const QUIET_MILLISECONDS = 250;
const MAX_WAIT_MILLISECONDS = 2500;

/** Waits for fonts and for a pause in DOM changes, which is the end of every script-driven animation. */
async function waitUntilSettled(page: Page): Promise<void> {
  await page.evaluate(
    async ([quietDuration, maxDuration]) => {
      const deadline = performance.now() + maxDuration;
      let lastChangeTime = performance.now();
      const observer = new MutationObserver(() => (lastChangeTime = performance.now()));
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });
      while (performance.now() < Math.min(deadline, lastChangeTime + quietDuration)) {
        await new Promise(requestAnimationFrame);
      }
      observer.disconnect();
      await document.fonts.ready;
    },
    [QUIET_MILLISECONDS, MAX_WAIT_MILLISECONDS],
  );
}

/** Writes `screenshots/<name>.png`. */
export async function saveScreenshot(page: Page, name: string): Promise<void> {
  await waitUntilSettled(page);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`), animations: 'disabled' });
}

/** Writes `<name>`, `<name>-dark`, `<name>-small` and `<name>-tablet`, then returns to the light phone. */
export async function saveScreenshotVariants(page: Page, name: string): Promise<void> {
  await saveScreenshot(page, name);
  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot(page, `${name}-dark`);
  await page.emulateMedia({ colorScheme: 'light' });
  for (const deviceName of ['small', 'tablet'] as const) {
    await emulateDevice(page, deviceName);
    await saveScreenshot(page, `${name}-${deviceName}`);
  }
  await emulateDevice(page, 'phone');
  await waitUntilSettled(page);
}

/** Writes a file that the app exported to `screenshots/<fileName>`. */
export async function saveExportedFile(fileName: string, bytes: Uint8Array): Promise<void> {
  const filePath = path.join(OUTPUT_DIRECTORY, fileName);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, bytes);
}
