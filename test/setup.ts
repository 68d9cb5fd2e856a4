import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import { wrapTimersInAct } from './support/timers';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native/Libraries/Components/View/View', () => ({
  __esModule: true,
  default: require('./fakes/LaidOutView').LaidOutView,
}));

// Beside Node's Buffer, @exodus/bytes takes Expo's UTF-8-only TextDecoder for a native one.
// It detects the platform when it first loads, so it is loaded without Buffer, as on Hermes.
const nodeBuffer = globalThis.Buffer;
Reflect.deleteProperty(globalThis, 'Buffer');
require('@exodus/bytes/utf8.js');
globalThis.Buffer = nodeBuffer;

// A screen is loaded, and so transformed, on its first use, which can exceed the default timeout of one second.
configure({ asyncUtilTimeout: 15_000 });

wrapTimersInAct();
