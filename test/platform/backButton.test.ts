import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { useBackButton } from '../../src/hooks/useBackButton';

// The iOS implementation never calls a listener.
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

function pressBackButton(): void {
  DeviceEventEmitter.emit('hardwareBackPress');
}

function renderHandler(name: string, calledNames: string[], isEnabled = true) {
  return renderHook((currentName: string) => useBackButton(isEnabled, () => calledNames.push(currentName)), {
    initialProps: name,
  });
}

test('the newest handler receives the press after an older one renders again', () => {
  const calledNames: string[] = [];
  const olderHandler = renderHandler('older', calledNames);
  renderHandler('newer', calledNames);
  olderHandler.rerender('older');

  pressBackButton();

  expect(calledNames).toEqual(['newer']);
});

test('a press calls the callback of the latest render', () => {
  const calledNames: string[] = [];
  renderHandler('first', calledNames).rerender('second');

  pressBackButton();

  expect(calledNames).toEqual(['second']);
});

test('a disabled handler passes the press on', () => {
  const calledNames: string[] = [];
  renderHandler('enabled', calledNames);
  renderHandler('disabled', calledNames, false);

  pressBackButton();

  expect(calledNames).toEqual(['enabled']);
});
