import type { Locator, Page } from '@playwright/test';

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getInput(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function pressButton(page: Page, name: string): Promise<void> {
  return getButton(page, name).click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}
