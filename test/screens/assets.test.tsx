import { act, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { listCustomTemplates } from '../../src/db/templateRepository';
import { listAssets, saveAsset } from '../../src/services/assetLibrary';
import { buildSeal } from '../support/assetFactories';
import { createTestContext, type TestContext } from '../support/createTestContext';
import { buildImageBytes } from '../support/imageBytes';
import { renderApp } from '../support/renderApp';
import {
  pressButton,
  openTab,
  chooseOption,
  toggleCheckbox,
  enterText,
  pressSheetButton,
  openEditor,
} from '../support/screenActions';
import { TEST_TIME } from '../support/testTime';

async function openSealsTab(context: TestContext = createTestContext()): Promise<TestContext> {
  await renderApp(context);
  await openEditor('New certificate');
  await openTab('Seals');
  return context;
}

async function typeNewSeal(): Promise<void> {
  await pressButton('Make a seal');
  await enterText('Top line', 'RIVERSIDE');
}

test('Save seal without the authorization explains it and stores nothing', async () => {
  const { database } = await openSealsTab();
  await typeNewSeal();

  await pressButton('Save seal');

  expect(screen.getByText('Confirm that you are authorized to use this seal.')).toBeOnTheScreen();
  expect(listAssets(database)).toEqual([]);
});

test('an authorized seal is selected on return to the Editor', async () => {
  await openSealsTab();
  await typeNewSeal();

  await toggleCheckbox('I am authorized to use this seal.');
  await pressButton('Save seal');

  expect(await screen.findByRole('radio', { name: 'Seal: RIVERSIDE' })).toBeChecked();
});

test('a drawn signature is selected on return to the Editor', async () => {
  await openSealsTab();
  await pressButton('Draw a signature');

  act(() =>
    fireGestureHandler(getByGestureTestId('pen'), [
      { x: 20, y: 80 },
      { x: 90, y: 30 },
      { x: 160, y: 90 },
    ]),
  );
  await pressButton('Save signature');

  expect(await screen.findByRole('radio', { name: 'Signature: 1' })).toBeChecked();
});

test('a seal that is deleted from the library stays selected in the Editor', async () => {
  const context = createTestContext();
  saveAsset(
    context.database,
    { kind: 'seal', artwork: buildSeal({ lines: ['CLUB'] }), authorizedConfirmed: true },
    TEST_TIME,
  );
  await openSealsTab(context);
  await chooseOption('Seal: CLUB');

  await pressButton('Seals and signatures');
  await pressButton('Seal: CLUB');
  await pressButton('Delete');
  await pressSheetButton('Delete from your library?', 'Delete');
  await pressButton('Back');

  expect(listAssets(context.database)).toEqual([]);
  expect(await screen.findByRole('radio', { name: 'Seal: CLUB' })).toBeChecked();
});

async function scanForm(): Promise<TestContext> {
  const context = await renderApp();
  context.scanner.queueScan(buildImageBytes('jpg', { width: 700, height: 1000 }));
  await openTab('Templates');
  await pressButton('Add my form');
  await pressButton('Scan a paper form');
  await screen.findByRole('button', { name: 'Rotate' });
  return context;
}

test('a mask that is added before the paper is sampled waits for its colour', async () => {
  const { fileStore } = await scanForm();
  let finishReading!: (bytes: Uint8Array) => void;
  const sampleBytes = new Promise<Uint8Array>((resolve) => (finishReading = resolve));
  const { readBytes } = fileStore;
  jest
    .spyOn(fileStore, 'readBytes')
    .mockImplementation((uri) => (uri.endsWith('.png') ? sampleBytes : readBytes(uri)));
  await pressButton('Continue');

  await pressButton('Cover an area');
  await act(async () => finishReading(buildImageBytes('png', { width: 8, height: 8 }, 0xcccccc)));

  expect(await screen.findByText('80%')).toBeOnTheScreen();
});

test('a scanned form is saved with its mask and opens in the Editor', async () => {
  const { database } = await scanForm();

  await pressButton('Continue');
  await pressButton('Cover an area');
  await pressButton('Continue');
  await enterText('Template name', 'Merit award');
  await pressButton('Save');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Save template' })).toBeOnTheScreen());
  expect(listCustomTemplates(database)).toMatchObject([
    { name: 'Merit award', design: { background: { image: { width: 700, height: 1000 }, masks: [{}] } } },
  ]);
});
