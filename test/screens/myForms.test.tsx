import { listCustomTemplates } from '../../src/db/templateRepository';
import { createCustomTemplate } from '../../src/services/templates/customTemplates';
import { createTestContext } from '../support/createTestContext';
import { buildDesign } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { pressButton, openTab, enterText, pressSheetButton } from '../support/screenActions';
import { TEST_TIME } from '../support/testTime';

async function openCustomTemplate() {
  const context = createTestContext();
  createCustomTemplate(context.database, { name: 'Parish award', design: buildDesign() }, TEST_TIME);
  await renderApp(context);
  await openTab('Templates');
  await pressButton('Parish award');
  return context;
}

function listTemplateNames(database) {
  return listCustomTemplates(database).map(({ name }) => name);
}

test('Rename stores the new name', async () => {
  const { database } = await openCustomTemplate();

  await pressButton('Rename');
  await enterText('Template name', 'Choir award');
  await pressButton('Save');

  expect(listTemplateNames(database)).toEqual(['Choir award']);
});

test('Duplicate adds a copy beside the original', async () => {
  const { database } = await openCustomTemplate();

  await pressButton('Duplicate');
  await pressButton('Save');

  expect(listTemplateNames(database)).toEqual(['Parish award (copy)', 'Parish award']);
});

test('Delete removes the template after a confirmation', async () => {
  const { database } = await openCustomTemplate();

  await pressButton('Delete');
  await pressSheetButton('Delete “Parish award”?', 'Delete');

  expect(listTemplateNames(database)).toEqual([]);
});
