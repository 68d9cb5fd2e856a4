import { fireEventAsync, screen, within } from '@testing-library/react-native';
import { listCustomTemplates } from '../../src/db/templateRepository';
import { createCustomTemplate } from '../../src/services/customTemplates';
import { createTestContext } from '../support/createTestContext';
import { buildDesign } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { TEST_TIME } from '../support/testTime';

async function openCustomTemplate() {
  const context = createTestContext();
  createCustomTemplate(context.database, { name: 'Parish award', design: buildDesign() }, TEST_TIME);
  await renderApp(context);
  await fireEventAsync.press(screen.getByRole('tab', { name: 'Templates' }));
  await fireEventAsync.press(await screen.findByRole('button', { name: 'Parish award' }));
  return context;
}

function listTemplateNames(database) {
  return listCustomTemplates(database).map(({ name }) => name);
}

test('Rename stores the new name', async () => {
  const { database } = await openCustomTemplate();

  await fireEventAsync.press(screen.getByRole('button', { name: 'Rename' }));
  await fireEventAsync.changeText(screen.getByLabelText('Template name'), 'Choir award');
  await fireEventAsync.press(screen.getByRole('button', { name: 'Save' }));

  expect(listTemplateNames(database)).toEqual(['Choir award']);
});

test('Duplicate adds a copy beside the original', async () => {
  const { database } = await openCustomTemplate();

  await fireEventAsync.press(screen.getByRole('button', { name: 'Duplicate' }));
  await fireEventAsync.press(screen.getByRole('button', { name: 'Save' }));

  expect(listTemplateNames(database)).toEqual(['Parish award (copy)', 'Parish award']);
});

test('Delete removes the template after a confirmation', async () => {
  const { database } = await openCustomTemplate();

  await fireEventAsync.press(screen.getByRole('button', { name: 'Delete' }));
  await fireEventAsync.press(
    within(screen.getByLabelText('Delete “Parish award”?')).getByRole('button', { name: 'Delete' }),
  );

  expect(listTemplateNames(database)).toEqual([]);
});
