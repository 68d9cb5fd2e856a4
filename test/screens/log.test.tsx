import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { createTestContext, type TestContext } from '../support/createTestContext';
import { insertReadyBatch } from '../support/factories';
import { createLogContext } from '../support/logExports';
import { renderApp } from '../support/renderApp';
import { pressButton, openTab, chooseOption, enterText } from '../support/screenActions';
import { TEST_TIME } from '../support/testTime';

const SEARCH_LABEL = 'Name, serial, title or batch';
const ENTRIES = [
  { recipientName: 'Margaret Osei', issuedAt: new Date(2027, 1, 10).toISOString(), voided: true },
  { recipientName: 'Priya Raman', correctedAt: TEST_TIME.toISOString() },
];

async function renderLog(context: TestContext = createLogContext(ENTRIES)): Promise<TestContext> {
  await renderApp(context);
  await openTab('Log');
  return context;
}

test('an empty log explains itself and offers no export', async () => {
  await renderLog(createTestContext());

  expect(screen.getByText('Nothing issued yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Export log' })).toBeNull();
});

test('voided and corrected entries are marked', async () => {
  await renderLog();

  expect(screen.getByRole('button', { name: /Margaret Osei/ })).toHaveTextContent(/Voided/);
  expect(screen.getByRole('button', { name: /Priya Raman/ })).toHaveTextContent(/Corrected/);
});

test('an entry opens its certificate', async () => {
  const context = createTestContext();
  insertReadyBatch(context.database, 1);
  await renderLog(context);

  await pressButton(/No\. 2027-0001 · Issued 15 Mar/);

  expect(await screen.findByRole('button', { name: 'Mark delivered' })).toBeOnTheScreen();
});

test('a voided entry shows its record', async () => {
  await renderLog();

  await pressButton(/Margaret Osei/);

  expect(await screen.findByText('10 February 2027')).toBeOnTheScreen();
});

test('the end of the list loads the next page', async () => {
  await renderLog(createLogContext(Array(120).fill({})));

  await fireEventAsync(screen.getByText('Person 120'), 'endReached');

  expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(100);
});

test('a search with a typo says that its results are similar', async () => {
  await renderLog();

  await enterText(SEARCH_LABEL, 'margret');

  expect(await screen.findByText('No exact match. These are spelled similarly.')).toBeOnTheScreen();
  expect(screen.queryByText('Priya Raman')).toBeNull();
});

test('Show all entries clears the search and the dates', async () => {
  await renderLog();
  await chooseOption('This month');
  await enterText(SEARCH_LABEL, 'margaret');

  await pressButton('Show all entries');

  expect(await screen.findAllByText(/Margaret Osei|Priya Raman/)).toHaveLength(2);
});

test('Last month hides the entries of this month', async () => {
  await renderLog();

  await chooseOption('Dates…');
  await pressButton('Last month');

  expect(screen.getByRole('radio', { name: 'February 2027' })).toBeChecked();
  expect(screen.queryByText('Priya Raman')).toBeNull();
});

test('without Pro the export sheet gives the limit with its counts', async () => {
  await renderLog();

  await pressButton('Export log');

  expect(await screen.findByText('Without Pro, only this month is exported')).toBeOnTheScreen();
  expect(screen.getByText('Entries included: 1 of 2.')).toBeOnTheScreen();
});

test.each(['XLSX', 'CSV', 'PDF'])('Share hands over the %s file', async (formatName) => {
  const { shareSheet } = await renderLog();
  await pressButton('Export log');

  await chooseOption(new RegExp(formatName));
  await pressButton('Share');

  await waitFor(() => expect(shareSheet.sharedFiles).toHaveLength(1));
  expect(shareSheet.sharedFiles[0].fileName).toBe(`Certificate log 2027-03-15.${formatName.toLowerCase()}`);
});

test('a failed export returns to the sheet with the reason', async () => {
  const { fileStore } = await renderLog();
  fileStore.setFreeSpace(0);
  await pressButton('Export log');

  await pressButton('Share');

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
});
