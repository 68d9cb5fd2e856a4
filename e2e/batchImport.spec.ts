import { expect, openApp, reloadApp, test } from './support';
import { chooseRosterFixture, openNewBatch } from './support/batchImport';
import { getButton, getInput } from './support/editor';

test('a workbook with a fixed row survives a restart and becomes a numbered batch', async ({ page }) => {
  await openApp(page);
  await openNewBatch(page);
  await chooseRosterFixture(page, 'title-rows-above-header.xlsx');
  await getButton(page, 'Fix').click();
  await getInput(page, 'Name').fill('Hana Ito');
  await getButton(page, 'Save').click();

  await reloadApp(page);
  await page.getByRole('button', { name: /Year 4 readers/ }).click();
  await getButton(page, 'Preview 4 certificates').click();
  await getButton(page, 'Generate 4 certificates').click();
  await getButton(page, 'I understand').click();

  await expect(page.getByRole('button', { name: /Hana Ito/ })).toContainText('0003');
});
