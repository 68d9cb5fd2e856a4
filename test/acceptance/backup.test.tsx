import { fireEventAsync, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../App';
import { createDiskFullError } from '../../src/platform/storageErrors';
import { getBackupStatus } from '../../src/services/backup/backupStatus';
import { createSourceDevice, createUsedDevice } from '../support/backup/backupContent';
import { createBackupBytes } from '../support/backup/backupFiles';
import { readDeviceState } from '../support/backup/deviceState';
import { createTestContext, type TestContext } from '../support/createTestContext';
import { listCachePaths } from '../support/filePaths';
import { renderApp } from '../support/renderApp';
import { pressButton, openTab, enterText } from '../support/screenActions';

async function openSettingsRow(device: TestContext, rowName: RegExp): Promise<TestContext> {
  await renderApp(device);
  await openTab('Settings');
  await pressButton(rowName);
  return device;
}

function openBackup(): Promise<TestContext> {
  return openSettingsRow(createSourceDevice(), /Back up/);
}

async function submitPasswords(password: string, repeatedPassword: string): Promise<void> {
  await fireEventAsync(await screen.findByLabelText('Protect with a password'), 'valueChange', true);
  await enterText('Password', password);
  await enterText('Repeat password', repeatedPassword);
  await pressButton('Back up');
}

async function chooseBackupFile(device: TestContext, content: Uint8Array | string): Promise<TestContext> {
  await openSettingsRow(device, /Restore a backup/);
  device.documentPicker.queueDocument('Conferra.cfbackup', content);
  await pressButton('Choose backup file');
  return device;
}

test('check 10: a backup with a password restores on a clean install, and only with that password', async () => {
  const source = await openBackup();
  await submitPasswords('abc123', 'abc123');
  await pressButton('Save to folder');
  await screen.findByText('Backup saved');
  await screen.unmountAsync();

  const target = await chooseBackupFile(createTestContext(), source.directoryPicker.savedFiles[0].bytes);
  await enterText('Password', 'wrong');
  await pressButton('Continue');
  expect(await screen.findByText('Wrong password')).toBeOnTheScreen();
  expect(readDeviceState(target)).toEqual(readDeviceState(createTestContext()));

  await enterText('Password', 'abc123');
  await pressButton('Continue');
  await pressButton('Restore');
  expect(await screen.findByText('Your data is restored')).toBeOnTheScreen();
  expect(readDeviceState(target)).toEqual(readDeviceState(source));

  await pressButton('Done');
  expect(await screen.findByText('Spring awards')).toBeOnTheScreen();
});

describe('Backup', () => {
  test('refuses passwords that differ', async () => {
    await openBackup();

    await submitPasswords('abc123', 'abc124');

    expect(await screen.findByText('The passwords don’t match.')).toBeOnTheScreen();
  });

  test.each([
    { answer: 'Not yet', lastBackupAt: null },
    { answer: 'Yes, it’s saved', lastBackupAt: expect.any(String) },
  ])('records a shared backup according to the answer "$answer"', async ({ answer, lastBackupAt }) => {
    const { database } = await openBackup();
    await pressButton('Back up');
    await pressButton('Share');

    await pressButton(answer);

    expect(getBackupStatus(database)).toMatchObject({ lastBackupAt });
  });

  test('deletes a backup that is discarded', async () => {
    const source = await openBackup();
    await pressButton('Back up');
    await screen.findByText('Your backup is ready');

    await pressButton('Back');
    await pressButton('Discard');

    await waitFor(() => expect(listCachePaths(source)).toEqual([]));
  });
});

describe('Restore', () => {
  test('explains why a file was refused', async () => {
    await chooseBackupFile(createTestContext(), 'Name,Group');

    expect(await screen.findByText('This file is not a Conferra backup.')).toBeOnTheScreen();
  });

  test('deletes the extracted files when the user goes back from the review', async () => {
    const target = await chooseBackupFile(createUsedDevice(), await createBackupBytes(createSourceDevice()));
    await screen.findByText('1 certificate on this phone is not in the backup');

    await pressButton('Back');

    await screen.findByRole('button', { name: 'Choose backup file' });
    expect(listCachePaths(target)).toEqual([]);
  });
});

describe('Recovery', () => {
  test('asks for an update and keeps a database of a newer version', async () => {
    const device = createSourceDevice();
    const expectedState = readDeviceState(device);
    device.database.executeScript('PRAGMA user_version = 999');

    await renderAsync(<App adapters={device} />);

    expect(await screen.findByText('Conferra needs an update')).toBeOnTheScreen();
    expect(readDeviceState(device)).toEqual(expectedState);
  });

  test('opens the records on a retry after storage was freed', async () => {
    const device = createSourceDevice();
    jest.spyOn(device, 'openConnection').mockImplementationOnce(() => {
      throw createDiskFullError();
    });
    await renderAsync(<App adapters={device} />);
    await screen.findByText('This phone is out of storage');

    await pressButton('Try again');

    expect(await screen.findByText('Spring awards')).toBeOnTheScreen();
  });
});
