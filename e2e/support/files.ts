import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { test, type FileChooser, type Page } from '@playwright/test';

const DOWNLOAD_TIMEOUT_MS = 90_000;

export interface DownloadedFile {
  fileName: string;
  path: string;
  bytes: Buffer;
}

/** Returns the file that `action` shares, prints, attaches or saves. */
export async function captureDownload(page: Page, action: () => Promise<unknown>): Promise<DownloadedFile> {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: DOWNLOAD_TIMEOUT_MS }),
    action(),
  ]);
  const fileName = download.suggestedFilename();
  const path = test.info().outputPath(randomUUID(), fileName);
  await download.saveAs(path);
  return { fileName, path, bytes: await readFile(path) };
}

/** Answers the picker or scanner that `action` opens with a path or a `{ name, mimeType, buffer }`. */
export async function chooseFile(
  page: Page,
  action: () => Promise<unknown>,
  file: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), action()]);
  await fileChooser.setFiles(file);
}
