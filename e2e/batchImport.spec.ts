import { expect, openApp, reloadApp, test } from './support';
import { chooseRosterFixture, openNewBatch } from './support/batchImport';
import { getInput, pressButton } from './support/controls';

test('a workbook with a fixed row survives a restart and becomes a numbered batch', async ({ page }) => {
  await openApp(page);
  await openNewBatch(page);
  await chooseRosterFixture(page, 'title-rows-above-header.xlsx');
  await pressButton(page, 'Fix');
  await getInput(page, 'Name').fill('Hana Ito');
  await pressButton(page, 'Save');

  await reloadApp(page);
  await page.getByRole('button', { name: /Year 4 readers/ }).click();
  await pressButton(page, 'Preview 4 certificates');
  await pressButton(page, 'Generate 4 certificates');
  await pressButton(page, 'I understand');

  await expect(page.getByRole('button', { name: /Hana Ito/ })).toContainText('0003');
});
