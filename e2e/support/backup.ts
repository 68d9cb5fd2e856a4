import type { Page } from '@playwright/test';
import { openTab, pressButton } from './controls';
import { chooseFile } from './files';

export async function openSettingsRow(page: Page, name: 'Back up' | 'Restore a backup'): Promise<void> {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name }).click();
}

export function enterPassword(page: Page, password: string, label: string = 'Password'): Promise<void> {
  return page.getByLabel(label, { exact: true }).fill(password);
}

export function chooseBackupFile(page: Page, buffer: Buffer): Promise<void> {
  const file = { name: 'Conferra 2027-03-15.cfbackup', mimeType: 'application/octet-stream', buffer };
  return chooseFile(page, () => pressButton(page, 'Choose backup file'), file);
}
