import path from 'node:path';
import type { Page } from '@playwright/test';
import { getInput, openTab, pressButton } from './controls';
import { chooseFile } from './files';

/** Goes from Home to the first step of Batch import. `body` replaces the wording of the template. */
export async function openNewBatch(page: Page, body?: string): Promise<void> {
  await pressButton(page, 'New batch');
  await page.getByRole('searchbox').fill('Star reader');
  await pressButton(page, 'Star reader');
  await pressButton(page, 'Use');
  await getInput(page, 'Organization').fill('Riverside Academy');
  if (body) {
    await openTab(page, 'Wording');
    await getInput(page, 'Body').fill(body);
  }
  await pressButton(page, 'Continue');
  await getInput(page, 'Batch name').fill('Year 4 readers');
}

export async function chooseRosterFixture(page: Page, fileName: string): Promise<void> {
  const filePath = path.join(__dirname, '../../test/fixtures/rosters', fileName);
  await chooseFile(page, () => pressButton(page, 'Choose a file'), filePath);
}

export async function pasteRoster(page: Page, text: string): Promise<void> {
  await getInput(page, 'Or paste a table').fill(text);
  await pressButton(page, 'Continue');
}
