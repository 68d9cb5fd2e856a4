import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser } from '@playwright/test';
import { addPageRule } from '../../src/platform/pageRule';
import type { PdfOptions } from '../../src/platform/printer';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];
const MACOS_EXECUTABLE_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];
const POINTS_PER_INCH = 72;

export type PageSetup = Omit<PdfOptions, 'outputUri'>;

export function getChromiumPath(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = directories
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .concat(MACOS_EXECUTABLE_PATHS)
    .find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its executable.');
  return executablePath;
}

export async function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: getChromiumPath() });
}

/** Prints as the Android WebView does for expo-print: without JavaScript and without network access. */
export async function printHtml(browser: Browser, html: string, setup: PageSetup): Promise<Buffer> {
  const tab = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await tab.setContent(addPageRule(html, setup.margin ?? 0));
    return await tab.pdf({
      width: `${setup.page.width / POINTS_PER_INCH}in`,
      height: `${setup.page.height / POINTS_PER_INCH}in`,
      printBackground: true,
    });
  } finally {
    await tab.close();
  }
}
