import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { loadDevAdapters } from '../../dev/loadDevAdapters';
import { PhoneFrame } from '../../dev/phone/PhoneFrame';
import { switchStore } from '../../dev/switches';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => true }));
jest.mock('expo-crypto', () => require('../fakes/expo/crypto'));
jest.mock('expo-sqlite', () => ({}));
jest.mock('react-native/Libraries/Utilities/DevSettings', () => ({ default: { addMenuItem: jest.fn() } }));

beforeEach(() => switchStore.setState(switchStore.getInitialState()));

test('in Expo Go, the scanner follows the stored switch', async () => {
  await AsyncStorage.setItem('devSwitches', '{"scanResult":"denied"}');

  const { scanner } = await loadDevAdapters();

  expect(await scanner.scanPage()).toEqual({ status: 'denied' });
});

test('a three-finger tap opens the panel that sets the switches', () => {
  render(
    <PhoneFrame>
      <Text>App</Text>
    </PhoneFrame>,
  );

  fireEvent(screen.getByText('App'), 'touchStart', { nativeEvent: { touches: [{}, {}, {}] } });
  fireEvent.press(screen.getByRole('button', { name: /yearly/i }));

  expect(switchStore.getState().ownedPlan).toBe('yearly');
});
