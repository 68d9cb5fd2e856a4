import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';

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

// Beside Node's Buffer, the library takes Expo's UTF-8-only TextDecoder for a native one. Hermes has no Buffer.
jest.mock('@exodus/bytes/encoding.js', () => {
  const nodeBuffer = globalThis.Buffer;
  Reflect.deleteProperty(globalThis, 'Buffer');
  const library = jest.requireActual('@exodus/bytes/encoding.js');
  globalThis.Buffer = nodeBuffer;
  return library;
});

// A screen is loaded, and so transformed, on its first use, which can exceed the default timeout of one second.
configure({ asyncUtilTimeout: 15_000 });
