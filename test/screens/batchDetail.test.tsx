import { screen } from '@testing-library/react-native';
import { updateBatch } from '../../src/db/batchRepository';
import { insertRecipient } from '../../src/db/recipientRepository';
import { issueCertificate } from '../../src/services/certificate/issueCertificate';
import { createTestContext } from '../support/createTestContext';
import { buildDraft, buildRecipient } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { listStatuses, renderBatch } from '../support/renderBatch';
import { pressButton, chooseOption, enterText } from '../support/screenActions';
import { TEST_TIME } from '../support/testTime';

test('Select all takes the matches of a search, and Mark delivered records them', async () => {
  const context = await renderBatch(3);
  await pressButton('Select');
  await enterText('Name, group or serial', 'en');
  await pressButton('Select all');

  await pressButton('Mark delivered');
  await screen.findByText('Mark 2 certificates as delivered?');
  await pressButton('Mark delivered');

  expect(listStatuses(context)).toEqual(['saved', 'delivered', 'delivered']);
});

test('Select all includes the rows that are not loaded yet', async () => {
  await renderBatch(130);
  await pressButton('Select');

  await pressButton('Select all');

  expect(screen.getByText('130 selected')).toBeOnTheScreen();
});

test('an added recipient gets the extra columns of the batch and the next serial', async () => {
  const { database } = await renderBatch(2, (context, { batch }) =>
    updateBatch(context.database, batch.id, {
      fieldMap: { columns: [{ header: 'Award', role: 'extra' }], isLastNameFirst: false },
    }),
  );
  await pressButton('More');
  await pressButton(/Add recipient/);
  await enterText('Recipient name', 'Zoë Hartwell');
  await enterText('Award', 'Gold');

  await pressButton('Add certificate');

  expect(database.selectRows('SELECT name, serial, extra FROM certificates WHERE seqNo > 2')).toEqual([
    { name: 'Zoë Hartwell', serial: 'No. 2027-0003', extra: '{"Award":"Gold"}' },
  ]);
});

test('Resume finishes a cancelled batch', async () => {
  await renderBatch(1, ({ database }, { batch }) => {
    insertRecipient(database, {
      ...buildRecipient({ name: 'Zoë Hartwell' }),
      id: 'pending',
      batchId: batch.id,
      rowIndex: 1,
    });
    updateBatch(database, batch.id, { status: 'cancelled' });
  });
  await screen.findByText('1 certificate is still to be made');

  await pressButton('Resume');

  expect(await screen.findByText('Zoë Hartwell')).toBeOnTheScreen();
  expect(screen.queryByText('Resume')).toBeNull();
});

test('deleting the batch returns to Home', async () => {
  await renderBatch(2);
  await pressButton('More');
  await pressButton('Delete batch');

  await pressButton('Delete');

  expect(await screen.findByText('No certificates yet')).toBeOnTheScreen();
});

test('Next batch on Home copies the list of the last batch', async () => {
  await renderBatch(2);
  await pressButton('Back');
  await pressButton('Next batch');
  await chooseOption(/The same list/);

  await pressButton('Continue');

  expect(await screen.findByRole('button', { name: 'Preview 2 certificates' })).toBeOnTheScreen();
});

test('Next batch on Home explains itself while there is no batch', async () => {
  const context = createTestContext();
  issueCertificate(context.database, buildDraft(), TEST_TIME);
  await renderApp(context);

  await pressButton('Next batch');

  expect(screen.getByRole('heading', { name: 'Make a batch first' })).toBeOnTheScreen();
});
