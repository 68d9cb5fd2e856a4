import { act, fireEventAsync, screen, within } from '@testing-library/react-native';
import { listCustomTemplates } from '../../src/db/templateRepository';
import { layoutCertificate } from '../../src/rendering/layoutCertificate';
import { createCustomTemplate } from '../../src/services/templates/customTemplates';
import { createTestContext } from '../support/createTestContext';
import { buildDesign, buildValues } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { pressButton, openTab, toggleCheckbox, enterText, openEditor } from '../support/screenActions';
import { readTemplateFixture } from '../support/templateFiles';
import { TEST_TIME } from '../support/testTime';

const TEMPLATE_FILE = readTemplateFixture('version1-frame');

async function openSealsTab() {
  await openEditor('New certificate');
  await enterText('Recipient name', 'Grace Adeyemi');
  await enterText('Organization', 'Hillside Church');
  await openTab('Seals');
}

async function saveCertificateWithSeal() {
  const context = await renderApp();
  await openSealsTab();
  await pressButton('Make a seal');
  await enterText('Centre', 'VERITAS');
  await toggleCheckbox('I am authorized to use this seal.');
  await pressButton('Save seal');
  await pressButton('Save certificate');
  await pressButton('I understand');
  await screen.findByText('Certificate saved');
  return context;
}

async function pickTemplateFile(context, content) {
  context.documentPicker.queueDocument('shared.cftemplate', content);
  await openTab('Templates');
  await pressButton('Import template file');
}

test('check 5: the saved certificate shows a round seal that was made and placed', async () => {
  await saveCertificateWithSeal();

  const preview = screen.getByRole('button', { name: 'Certificate for Grace Adeyemi' });
  expect(within(preview).getByText('VERITAS', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('check 5: the template file of that certificate holds no seal and no name', async () => {
  const { shareSheet } = await saveCertificateWithSeal();

  await pressButton('More');
  await pressButton(/^Share template/);
  await pressButton('Share template file');

  const text = Buffer.from(shareSheet.sharedFiles[0].bytes).toString();
  expect(text).toContain('of Achievement');
  expect(text).not.toMatch(/VERITAS|artwork|Base64|Adeyemi|Hillside|2027-0001/);
});

test('check 12: Upload PNG explains that photo access is denied', async () => {
  const { photoPicker } = await renderApp();
  photoPicker.queueResult({ status: 'denied' });
  await openSealsTab();
  await pressButton('Make a seal');

  await fireEventAsync.press(screen.getByText('Upload PNG'));
  await pressButton('Choose from Photos');

  expect(await screen.findByText(/^Photo access is off/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('a shared template has an equal layout on a second install', async () => {
  const box = { x: 0.2, y: 0.15, width: 0.6, height: 0.1 };
  const design = buildDesign({
    paletteId: 'teal',
    fieldOverrides: { title: { box, fontId: 'lora', color: '#112233' } },
  });
  const sender = createTestContext();
  createCustomTemplate(sender.database, { name: 'Parish award', design }, TEST_TIME);
  await renderApp(sender);
  await openTab('Templates');
  await pressButton('Parish award');
  await pressButton(/^Share template/);
  await pressButton('Share template file');
  await screen.unmountAsync();

  const colleague = await renderApp();
  await pickTemplateFile(colleague, sender.shareSheet.sharedFiles[0].bytes);
  await pressButton('Add to My forms');

  const [importedTemplate] = listCustomTemplates(colleague.database);
  expect(layoutCertificate(importedTemplate.design, buildValues())).toEqual(
    layoutCertificate(design, buildValues()),
  );
});

test('an imported template invites the colleague to add a seal', async () => {
  await pickTemplateFile(await renderApp(), TEMPLATE_FILE);
  await pressButton('Add to My forms');

  await pressButton(/^Add your seal and signature/);

  expect(await screen.findByRole('button', { name: 'Make a seal' })).toBeOnTheScreen();
});

test('a file that another app opens a second time is reported as imported already', async () => {
  const { appLinks } = await renderApp();
  await act(async () => appLinks.openIncomingFile(Buffer.from(TEMPLATE_FILE)));
  await pressButton('Add to My forms');

  await act(async () => appLinks.openIncomingFile(Buffer.from(TEMPLATE_FILE)));

  expect(await screen.findByText('It is in My forms as “Parish baptism”.')).toBeOnTheScreen();
});
