import type { Page } from '@playwright/test';
import { getButton, pressButton } from './controls';
import { addForm } from './forms';

export async function openShareTemplateFromMenu(page: Page): Promise<void> {
  await pressButton(page, 'More');
  await page.getByRole('button', { name: /^Share template/ }).click();
  await getButton(page, 'Share template file').waitFor();
}

export async function openShareTemplateOfNewForm(page: Page): Promise<void> {
  await addForm(page);
  await openShareTemplateFromMenu(page);
}

export async function confirmFormReview(page: Page): Promise<void> {
  await page.getByRole('checkbox', { name: 'No seal, signature or name is showing.' }).click();
  await pressButton(page, 'Include the form');
  await page.getByText('Covered areas are erased').waitFor();
}
