import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { Dimensions } from 'react-native';
import { generateId } from '../domain/ids';
import { ignoreRejection } from './ignoreRejection';

/** Each method returns the function that restores the previous behaviour. */
export interface Display {
  keepScreenAwake(): () => void;
  allowLandscape(): () => void;
}

const MIN_TABLET_WIDTH = 600;

/** The app config starts the app in portrait. On a tablet, this lifts that lock for good. */
export function createDeviceDisplay(): Display {
  const { width, height } = Dimensions.get('screen');
  const isTablet = Math.min(width, height) >= MIN_TABLET_WIDTH;
  if (isTablet) ignoreRejection(unlockAsync());

  return {
    keepScreenAwake() {
      const tag = generateId();
      ignoreRejection(activateKeepAwakeAsync(tag));
      return () => ignoreRejection(deactivateKeepAwake(tag));
    },
    allowLandscape() {
      if (isTablet) return () => {};
      ignoreRejection(unlockAsync());
      return () => ignoreRejection(lockAsync(OrientationLock.PORTRAIT_UP));
    },
  };
}
