import type { Page } from '@playwright/test';
import { FORM_PHOTO_PATH } from './assets';
import { getButton, getInput } from './editor';
import { chooseFile } from './files';

export async function openAddForm(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Templates' }).click();
  await getButton(page, 'Add my form').click();
}

export async function chooseFormPhoto(page: Page): Promise<void> {
  await chooseFile(page, () => getButton(page, 'Choose from Photos').click(), FORM_PHOTO_PATH);
  await getButton(page, 'Rotate').waitFor();
}

export async function applyCrop(page: Page): Promise<void> {
  await getButton(page, 'Continue').click();
  await getButton(page, 'Cover an area').waitFor();
}

/** Goes from Home to the Editor of a new form. */
export async function addForm(page: Page): Promise<void> {
  await openAddForm(page);
  await chooseFormPhoto(page);
  await applyCrop(page);
  await getButton(page, 'Continue').click();
  await getInput(page, 'Template name').fill('Sunday school merit');
  await getButton(page, 'Save').click();
}
