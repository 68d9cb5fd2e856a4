import { screen } from '@testing-library/react-native';
import { findBatch } from '../../src/db/batchRepository';
import { updateSettings } from '../../src/db/settingsRepository';
import { getBatchSampleRecipient } from '../../src/services/batch/draftBatch';
import { createTestContext, type TestContext } from '../support/createTestContext';
import { renderApp } from '../support/renderApp';
import { buildPastedList, insertDraftBatch, readRosterFixture } from '../support/rosters';
import { pressButton, enterText } from '../support/screenActions';

let context: TestContext;
beforeEach(async () => {
  context = createTestContext();
  await context.flagStore.setFlag('disclaimerShown');
});

async function openDraft(pastedText: string | null, parentBatchId: string | null = null): Promise<string> {
  const batchId = insertDraftBatch(context.database, pastedText, { parentBatchId });
  await renderApp(context);
  await pressButton(/Reading awards/);
  return batchId;
}

async function chooseFixture(fileName: string): Promise<void> {
  context.documentPicker.queueDocument(fileName, readRosterFixture(fileName).bytes);
  await pressButton('Choose a file');
}

test.each([
  ['header-only.csv', 'Nothing to import'],
  ['truncated-download.xlsx', 'File could not be read'],
  ['password-protected.xlsx', 'This file is password-protected'],
])('%s shows "%s"', async (fileName, message) => {
  await openDraft(null);

  await chooseFixture(fileName);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a legacy file is imported in the encoding whose preview is chosen', async () => {
  await openDraft(null);
  await chooseFixture('windows-1251-semicolon.csv');

  await pressButton(/^ФИО · Класс/);

  expect(await screen.findByText('Озерцов Пётр Ильич')).toBeOnTheScreen();
});

test('one tap issues a row without its invalid phone number', async () => {
  const batchId = await openDraft('Name,Phone\nAnn Lee,123');

  await pressButton('Issue 1 without a phone number');

  expect(getBatchSampleRecipient(context.database, batchId)).toMatchObject({ name: 'Ann Lee', phone: null });
});

test('a row edited from the proof shows there, although an earlier row is left out', async () => {
  await openDraft('Name,Class\nAnn Lee,4A\n,4A\nBo Fxo,4B');
  await pressButton('Preview 2 certificates');
  await pressButton('Next');

  await pressButton('Edit this row');
  await enterText('Name', 'Bo Fox');
  await pressButton('Save');

  expect(await screen.findByLabelText('Certificate for Bo Fox')).toBeOnTheScreen();
});

test('discarding a draft with pasted text deletes it and returns to Home', async () => {
  const batchId = await openDraft(null);
  await enterText('Or paste a table', 'Ann Lee');

  await pressButton('More');
  await pressButton('Discard draft');
  await pressButton('Discard');

  expect(await screen.findByText('No certificates yet')).toBeOnTheScreen();
  expect(findBatch(context.database, batchId)).toBeNull();
});

test('a full disk during generation leads to the batch, which offers to resume', async () => {
  await openDraft(buildPastedList(60));
  context.connection.failNextWrite(/INSERT INTO certificates/, { skipCount: 55 });

  await pressButton('Preview 60 certificates');
  await pressButton('Generate 60 certificates');

  expect(await screen.findByRole('button', { name: /^Resume/ })).toBeOnTheScreen();
});

test('generating a second next batch without Pro opens the paywall', async () => {
  updateSettings(context.database, { nextBatchUses: 1 });
  await openDraft(buildPastedList(1), 'parent');

  await pressButton('Preview 1 certificate');
  await pressButton('Generate 1 certificate');

  expect(await screen.findByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
});
