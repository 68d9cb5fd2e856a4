import { screen, waitFor } from '@testing-library/react-native';
import { findCertificate } from '../../src/db/certificateRepository';
import { issueCertificate } from '../../src/services/certificate/issueCertificate';
import { createTestContext, type TestContext } from '../support/createTestContext';
import { buildDraft } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { pressButton, chooseOption, enterText } from '../support/screenActions';
import { TEST_TIME } from '../support/testTime';

let context: TestContext;
let certificateId: string;

beforeEach(() => {
  context = createTestContext();
  certificateId = issueCertificate(context.database, buildDraft(), TEST_TIME).id;
});

async function openCertificate(): Promise<void> {
  await renderApp(context);
  await pressButton(/Amara Okafor/);
  await screen.findByRole('button', { name: 'Correct' });
}

test('Export saves the chosen format to a directory', async () => {
  await openCertificate();

  await pressButton('Export');
  await chooseOption('PNG');
  await pressButton('Save to folder');

  await waitFor(() =>
    expect(context.directoryPicker.savedFiles).toMatchObject([
      { fileName: 'No. 2027-0001 Amara Okafor.png' },
    ]),
  );
});

test('Text opens the composer with the typed number and message', async () => {
  await openCertificate();

  await pressButton('Text');
  await enterText('Phone', '07700 900114');
  await enterText('Message', 'Well done!');
  await pressButton('Open messaging app');

  await waitFor(() =>
    expect(context.messageComposer.messages).toMatchObject([{ phone: '07700900114', body: 'Well done!' }]),
  );
});

test('Text shows an error for a number with too few digits', async () => {
  await openCertificate();

  await pressButton('Text');
  await enterText('Phone', '123');
  await pressButton('Open messaging app');

  expect(screen.getByText('Enter a number with 6 to 15 digits.')).toBeOnTheScreen();
});

test('Text is not offered without SMS support', async () => {
  context.messageComposer.setAvailable(false);

  await openCertificate();

  expect(screen.queryByRole('button', { name: 'Text' })).toBeNull();
});

test('Undo reverts Mark delivered', async () => {
  await openCertificate();

  await pressButton('Mark delivered');
  await pressButton('Undo');

  expect(findCertificate(context.database, certificateId)).toMatchObject({
    status: 'saved',
    deliveredAt: null,
  });
});

test('a confirmed deletion removes the certificate', async () => {
  await openCertificate();

  await pressButton('More');
  await pressButton(/Delete certificate/);
  await pressButton('Delete');

  expect(findCertificate(context.database, certificateId)).toBeNull();
});
