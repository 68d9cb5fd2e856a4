import type { Page } from '@playwright/test';
import { FORM_PHOTO_PATH } from './assets';
import { getButton, getInput, openTab, pressButton } from './controls';
import { chooseFile } from './files';

export async function openAddForm(page: Page): Promise<void> {
  await openTab(page, 'Templates');
  await pressButton(page, 'Add my form');
}

export async function chooseFormPhoto(page: Page): Promise<void> {
  await chooseFile(page, () => pressButton(page, 'Choose from Photos'), FORM_PHOTO_PATH);
  await getButton(page, 'Rotate').waitFor();
}

export async function applyCrop(page: Page): Promise<void> {
  await pressButton(page, 'Continue');
  await getButton(page, 'Cover an area').waitFor();
}

/** Goes from Home to the Editor of a new form. */
export async function addForm(page: Page): Promise<void> {
  await openAddForm(page);
  await chooseFormPhoto(page);
  await applyCrop(page);
  await pressButton(page, 'Continue');
  await getInput(page, 'Template name').fill('Sunday school merit');
  await pressButton(page, 'Save');
}
