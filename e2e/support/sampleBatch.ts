import type { Page } from '@playwright/test';
import type { Switches } from '../../dev/switches';
import { openApp } from './app';

/** Opens Batch detail for the sample batch with 3 delivered, 1 sent, 1 skipped and 7 saved certificates. */
export async function openSampleBatch(page: Page, switches: Partial<Switches> = {}): Promise<void> {
  await openApp(page, { sampleData: 'small', ...switches });
  await page.getByRole('button', { name: 'Year 6 awards' }).click();
}
