export { expect } from '@playwright/test';
export { printHtml } from '../../dev/server/chromium';
export { openApp, reloadApp, setSwitches, test } from './app';
export { emulateDevice } from './devices';
export { captureDownload, chooseFile, type DownloadedFile } from './files';
export { readPdfPageCount, readPdfPageSize, readPdfText } from './pdf';
export { saveScreenshot, saveScreenshotVariants } from './screenshots';
