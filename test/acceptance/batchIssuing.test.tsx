import { screen, waitFor } from '@testing-library/react-native';
import { unzipSync } from 'fflate';
import { readFakePdfPages } from '../fakes/fakePrinter';
import type { TestContext } from '../support/createTestContext';
import { renderApp } from '../support/renderApp';
import { renderBatch } from '../support/renderBatch';
import { buildPastedList } from '../support/rosters';
import { pressButton, chooseOption, enterText, openEditor } from '../support/screenActions';

async function startBatch(): Promise<void> {
  await openEditor('New batch');
  await enterText('Organization', 'Riverside Academy');
  await pressButton('Continue');
}

async function generateCertificates({ database }: TestContext, count: number): Promise<void> {
  await pressButton(`Preview ${count} certificates`);
  await pressButton(`Generate ${count} certificates`);
  await pressButton('I understand');
  await waitFor(() =>
    expect(database.selectRows('SELECT status FROM batches')).toEqual([{ status: 'ready' }]),
  );
}

function listCertificates({ database }: TestContext): { serial: string; name: string }[] {
  return database.selectRows('SELECT serial, name FROM certificates ORDER BY seqNo');
}

test('check 3: a CSV with 3 valid rows and 1 empty name shows one error and makes 3 certificates', async () => {
  const context = await renderApp();
  context.documentPicker.queueDocument(
    'scouts.csv',
    'Leader,Scout,Group\nMay Day,Zoë Hartwell,Robins\nTom Reed,José Ruiz,Robins\nEva Gil,,Wrens\nSam Orr,Ann Lee,Wrens',
  );
  await startBatch();

  await pressButton('Choose a file');
  await pressButton(/^Column “Scout”/);
  await chooseOption('Name');

  expect(screen.getAllByText('It will be left out')).toHaveLength(1);
  expect(screen.getByText('Row 4 has no name')).toBeOnTheScreen();
  await generateCertificates(context, 3);
  expect(listCertificates(context).map(({ name }) => name)).toEqual(['Zoë Hartwell', 'José Ruiz', 'Ann Lee']);
});

test('check 4: a pasted table of 200 rows makes 200 certificates with consecutive serials', async () => {
  const context = await renderApp();
  await startBatch();

  await enterText('Or paste a table', buildPastedList(200));
  await pressButton('Continue');
  await generateCertificates(context, 200);

  expect(listCertificates(context)).toEqual(
    Array.from({ length: 200 }, (_, index) => ({
      serial: `No. 2027-${String(index + 1).padStart(4, '0')}`,
      name: `Pupil ${index + 1}`,
    })),
  );
});

test('check 8: the ZIP of a batch of 5 holds 5 files', async () => {
  const { shareSheet } = await renderBatch(5);
  await pressButton('Export');
  await chooseOption(/A file for each person/);

  await pressButton('Share ZIP');

  await waitFor(() => expect(shareSheet.sharedFiles).toHaveLength(1));
  expect(Object.keys(unzipSync(shareSheet.sharedFiles[0].bytes))).toHaveLength(5);
});

test('check 8: the merged PDF of a batch of 5 has 5 pages', async () => {
  const { shareSheet } = await renderBatch(5);
  await pressButton('Export');

  await pressButton('Share PDF');

  await waitFor(() => expect(shareSheet.sharedFiles).toHaveLength(1));
  expect(await readFakePdfPages(shareSheet.sharedFiles[0].bytes)).toHaveLength(5);
});
