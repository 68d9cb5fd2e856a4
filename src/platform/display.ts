import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { Appearance as NativeAppearance, Dimensions } from 'react-native';
import { generateId } from '../domain/ids';
import type { Appearance } from '../domain/settings';
import { ignoreRejection } from './ignoreRejection';

export interface Display {
  /** Returns the function that restores the previous behaviour. */
  keepScreenAwake(): () => void;
  /** Returns the function that restores the previous behaviour. */
  allowLandscape(): () => void;
  /** The splash screen stays until this is called. */
  hideSplashScreen(): void;
  /** Applies to what the system draws: pickers, dialogs, scroll indicators and the navigation bar. */
  setAppearance(appearance: Appearance): void;
}

const MIN_TABLET_WIDTH = 600;

/** Call it before the first render, which would hide the splash screen. */
export function createDeviceDisplay(): Display {
  ignoreRejection(preventAutoHideAsync());

  const { width, height } = Dimensions.get('screen');
  const isTablet = Math.min(width, height) >= MIN_TABLET_WIDTH;
  // The app config starts the app in portrait.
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
    hideSplashScreen: hide,
    setAppearance: (appearance) =>
      NativeAppearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  };
}
