import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { listEditorDrafts } from '../../src/services/editor/editorDrafts';
import { issueCertificate } from '../../src/services/certificate/issueCertificate';
import { createTestContext, type TestContext } from '../support/createTestContext';
import { buildDraft } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { pressButton, enterText, openEditor, changeAppState } from '../support/screenActions';
import { TEST_TIME } from '../support/testTime';

async function startCertificate(name: string = 'Amara Okafor'): Promise<void> {
  await openEditor('New certificate');
  await enterText('Recipient name', name);
  await enterText('Organization', 'Riverside Academy');
}

/** Mounts the app for a user who has seen the disclaimer. */
async function renderUsedApp(certificateCount: number = 0): Promise<TestContext> {
  const context = createTestContext();
  await context.flagStore.setFlag('disclaimerShown');
  for (let index = 0; index < certificateCount; index += 1)
    issueCertificate(context.database, buildDraft(), TEST_TIME);
  return renderApp(context);
}

function listLogEntries({ database }: TestContext): { serial: string; recipientName: string }[] {
  return database.selectRows('SELECT serial, recipientName FROM logEntries ORDER BY seqNo');
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

test('check 1: a fresh install saves No. 2027-0001 with one log entry', async () => {
  const context = await renderApp();
  await startCertificate();

  await pressButton('Save certificate');
  expect(await screen.findByText(/are not official documents/)).toBeOnTheScreen();
  await pressButton('I understand');

  expect(await screen.findByText('Certificate saved')).toBeOnTheScreen();
  expect(listLogEntries(context)).toEqual([{ serial: 'No. 2027-0001', recipientName: 'Amara Okafor' }]);
});

test('check 2: the serial after ten certificates ends in 0011', async () => {
  const context = await renderUsedApp(10);
  await startCertificate('Ben Carter');

  await pressButton('Save certificate');

  expect(await screen.findByText('Certificate saved')).toBeOnTheScreen();
  expect(listLogEntries(context)[10]).toEqual({ serial: 'No. 2027-0011', recipientName: 'Ben Carter' });
});

test('check 11: creating, sharing and exporting need no network', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  const { shareSheet, directoryPicker } = await renderUsedApp();
  await startCertificate();
  await pressButton('Save certificate');

  await pressButton('Share');
  await waitFor(() => expect(shareSheet.sharedFiles).toHaveLength(1));
  await pressButton('Export');
  await pressButton('Save to folder');

  await waitFor(() => expect(directoryPicker.savedFiles).toHaveLength(1));
  expect(fetchSpy).not.toHaveBeenCalled();
  fetchSpy.mockRestore();
});

test('a blank name is refused beside its field', async () => {
  const context = await renderUsedApp();
  await startCertificate('   ');

  await pressButton('Save certificate');

  expect(screen.getByText('Enter the recipient’s name.')).toBeOnTheScreen();
  expect(listLogEntries(context)).toEqual([]);
});

test('a double tap saves once', async () => {
  const context = await renderUsedApp();
  await startCertificate();
  const saveButton = screen.getByRole('button', { name: 'Save certificate' });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(await screen.findByText('Certificate saved')).toBeOnTheScreen();
  expect(listLogEntries(context)).toHaveLength(1);
});

test('a failed save offers a retry and spends no serial', async () => {
  const context = await renderUsedApp();
  await startCertificate();
  context.connection.failNextWrite(/logEntries/);

  await pressButton('Save certificate');
  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  await pressButton('Try again');

  expect(await screen.findByText('Certificate saved')).toBeOnTheScreen();
  expect(listLogEntries(context)).toEqual([{ serial: 'No. 2027-0001', recipientName: 'Amara Okafor' }]);
});

test('a draft stored in the background is restored from Home after a restart', async () => {
  const context = await renderUsedApp();
  await startCertificate('Chloe Nguyen');
  await changeAppState('background');
  expect(listEditorDrafts(context.database)).toHaveLength(1);
  await screen.unmountAsync();

  await renderApp(context);
  await pressButton(/Achievement/);

  expect(await screen.findByLabelText('Recipient name')).toHaveDisplayValue('Chloe Nguyen');
});

test('discarding on leaving deletes the stored draft', async () => {
  const context = await renderUsedApp();
  await startCertificate();
  await changeAppState('background');

  await pressButton('Back');
  await pressButton('Discard draft');

  expect(screen.queryByLabelText('Recipient name')).toBeNull();
  expect(listEditorDrafts(context.database)).toEqual([]);
});

test('a correction returns to the certificate and keeps its serial', async () => {
  const context = await renderUsedApp(1);
  await pressButton(/Amara Okafor/);
  await pressButton('Correct');
  await enterText('Recipient name', 'Amara Obi');

  await pressButton('Save correction');

  expect(await screen.findByText('Correction saved')).toBeOnTheScreen();
  expect(listLogEntries(context)).toEqual([{ serial: 'No. 2027-0001', recipientName: 'Amara Obi' }]);
});
