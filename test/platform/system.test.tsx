import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import * as KeepAwake from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import * as ScreenOrientation from 'expo-screen-orientation';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, Dimensions, Platform } from 'react-native';
import { deviceAppLinks } from '../../src/platform/appLinks';
import { deviceCipher } from '../../src/platform/cipher';
import { deviceDatePicker } from '../../src/platform/datePicker';
import { createDeviceDisplay } from '../../src/platform/display';
import { deviceFlagStore } from '../../src/platform/flagStore';
import { deviceHaptics } from '../../src/platform/haptics';
import { openDeviceConnection } from '../../src/platform/sqliteConnection';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('expo-crypto', () => require('../fakes/expo/crypto'));
jest.mock('expo-haptics', () => ({
  notificationAsync: jest.fn(async () => {}),
  NotificationFeedbackType: { Success: 'success' },
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
}));
jest.mock('expo-screen-orientation', () => ({
  lockAsync: jest.fn(async () => {}),
  unlockAsync: jest.fn(async () => {}),
  OrientationLock: { PORTRAIT_UP: 'portraitUp' },
}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(async () => true) }));
jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

describe('the device connection', () => {
  const statement = {
    executeSync: jest.fn(() => ({ changes: 2, getAllSync: () => [{ id: 'a' }] })),
    finalizeSync: jest.fn(),
  };
  const database = { execSync: jest.fn(), prepareSync: jest.fn(() => statement) };
  jest.requireMock('expo-sqlite').openDatabaseSync.mockReturnValue(database);

  test('sets a busy timeout and WAL mode', () => {
    openDeviceConnection();

    expect(database.execSync).toHaveBeenCalledWith('PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL');
  });

  test('prepares a repeated statement once', () => {
    const connection = openDeviceConnection();

    connection.runStatement('DELETE FROM drafts WHERE id = ?', ['a']);
    connection.runStatement('DELETE FROM drafts WHERE id = ?', ['b']);

    expect(database.prepareSync).toHaveBeenCalledTimes(1);
    expect(statement.executeSync.mock.calls).toEqual([[['a']], [['b']]]);
  });

  test('finalizes the cached statements when there are more than 100', () => {
    const connection = openDeviceConnection();

    for (let index = 0; index <= 100; index += 1) connection.selectRows(`SELECT ${index}`);

    expect(statement.finalizeSync).toHaveBeenCalledTimes(100);
  });

  test('reports SQLITE_FULL as diskFull', () => {
    statement.executeSync.mockImplementationOnce(() => {
      throw new Error('Error code 13: database or disk is full');
    });

    expect(() => openDeviceConnection().runStatement('VACUUM')).toThrow(
      expect.objectContaining({ code: 'diskFull' }),
    );
  });
});

describe('deviceCipher', () => {
  const key = deviceCipher.getRandomBytes(32);

  test('decrypts a chunk that it encrypted', async () => {
    const sealedChunk = await deviceCipher.encryptChunk(Uint8Array.of(7, 8), key, Uint8Array.of(1));

    expect(await deviceCipher.decryptChunk(sealedChunk, key, Uint8Array.of(1))).toEqual(Uint8Array.of(7, 8));
  });

  test('rejects a chunk with other additional data', async () => {
    const sealedChunk = await deviceCipher.encryptChunk(Uint8Array.of(7, 8), key, Uint8Array.of(1));

    await expect(deviceCipher.decryptChunk(sealedChunk, key, Uint8Array.of(2))).rejects.toThrow(
      'authenticate',
    );
  });
});

describe('deviceAppLinks', () => {
  test('reports the file that launched the app, and clears it', () => {
    const listener = jest.fn();
    jest.mocked(Linking.getLinkingURL).mockReturnValueOnce('content://downloads/1');

    deviceAppLinks.subscribeToIncomingFiles(listener);

    expect(listener.mock.calls).toEqual([['content://downloads/1']]);
    expect(Linking.clearInitialURL).toHaveBeenCalledTimes(1);
  });

  test('reports only the URL events that are files', () => {
    const listener = jest.fn();
    deviceAppLinks.subscribeToIncomingFiles(listener);
    const [[, emitUrl]] = jest.mocked(Linking.addEventListener).mock.calls;

    emitUrl({ url: 'exp://localhost:8081' });
    emitUrl({ url: 'file:///Inbox/Award.cftemplate' });

    expect(listener.mock.calls).toEqual([['file:///Inbox/Award.cftemplate']]);
  });
});

describe('the device display', () => {
  function createDisplay(width: number, height: number) {
    const metrics = { width, height, scale: 2, fontScale: 1 };
    Dimensions.set({ window: metrics, screen: metrics });
    return createDeviceDisplay();
  }

  test('releases the keep-awake tag that it activated', () => {
    createDisplay(390, 844).keepScreenAwake()();

    const [[tag]] = jest.mocked(KeepAwake.activateKeepAwakeAsync).mock.calls;
    expect(KeepAwake.deactivateKeepAwake).toHaveBeenCalledWith(tag);
  });

  test('returns a phone to portrait after allowing landscape', () => {
    createDisplay(390, 844).allowLandscape()();

    expect(ScreenOrientation.unlockAsync).toHaveBeenCalledTimes(1);
    expect(ScreenOrientation.lockAsync).toHaveBeenCalledWith('portraitUp');
  });

  test('keeps the splash screen from hiding at the first render', () => {
    createDisplay(390, 844);

    expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['dark', 'dark'],
    ['system', 'unspecified'],
  ] as const)('applies the appearance %s as the colour scheme %s', (appearance, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    createDisplay(390, 844).setAppearance(appearance);

    expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
  });

  test('never locks a tablet', () => {
    createDisplay(820, 1180).allowLandscape()();

    expect(ScreenOrientation.lockAsync).not.toHaveBeenCalled();
  });
});

describe('deviceDatePicker', () => {
  function buildCalendar(onChange = jest.fn()) {
    return (
      <deviceDatePicker.Calendar
        value="2027-03-15"
        language="en"
        colorScheme="light"
        accentColor="#4338CA"
        onChange={onChange}
        onClose={jest.fn()}
      />
    );
  }

  test('reports the local calendar date of the selection', () => {
    const onChange = jest.fn();
    render(buildCalendar(onChange));
    const { onValueChange } =
      Platform.OS === 'ios' ? screen.root.props : jest.mocked(DateTimePickerAndroid.open).mock.calls[0][0];

    onValueChange({}, new Date(2027, 5, 30, 23, 59));

    expect(onChange).toHaveBeenCalledWith('2027-06-30');
  });

  test('does not reopen the Android dialog when its callbacks change', () => {
    render(buildCalendar());

    screen.rerender(buildCalendar());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });
});

test('deviceFlagStore has a flag only after it is set', async () => {
  expect(await deviceFlagStore.hasFlag('disclaimerShown')).toBe(false);

  await deviceFlagStore.setFlag('disclaimerShown');

  expect(await deviceFlagStore.hasFlag('disclaimerShown')).toBe(true);
});

test('deviceHaptics signals success with the system pattern', () => {
  deviceHaptics.signalSuccess();

  expect(jest.requireMock('expo-haptics').notificationAsync).toHaveBeenCalledWith('success');
});
