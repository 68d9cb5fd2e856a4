import path from 'node:path';
import type { Page } from '@playwright/test';
import { getButton, getInput } from './editor';
import { chooseFile } from './files';

/** Goes from Home to the first step of Batch import. `body` replaces the wording of the template. */
export async function openNewBatch(page: Page, body?: string): Promise<void> {
  await getButton(page, 'New batch').click();
  await page.getByRole('searchbox').fill('Star reader');
  await getButton(page, 'Star reader').click();
  await getButton(page, 'Use').click();
  await getInput(page, 'Organization').fill('Riverside Academy');
  if (body) {
    await page.getByRole('tab', { name: 'Wording' }).click();
    await getInput(page, 'Body').fill(body);
  }
  await getButton(page, 'Continue').click();
  await getInput(page, 'Batch name').fill('Year 4 readers');
}

export async function chooseRosterFixture(page: Page, fileName: string): Promise<void> {
  const filePath = path.join(__dirname, '../../test/fixtures/rosters', fileName);
  await chooseFile(page, () => getButton(page, 'Choose a file').click(), filePath);
}

export async function pasteRoster(page: Page, text: string): Promise<void> {
  await getInput(page, 'Or paste a table').fill(text);
  await getButton(page, 'Continue').click();
}
