import { createElement } from 'react';
import type { MemoryFileStore } from '../../dev/fakes/memoryFileStore';
import type { Appearance } from '../../src/domain/settings';
import type { AppLinks } from '../../src/platform/appLinks';
import type { Clock } from '../../src/platform/clock';
import type { DatePicker } from '../../src/platform/datePicker';
import type { Display } from '../../src/platform/display';
import type { FlagName, FlagStore } from '../../src/platform/flagStore';
import type { Haptics } from '../../src/platform/haptics';

export interface FakeClock extends Clock {
  setTime(time: Date): void;
}

export interface FakeAppLinks extends AppLinks {
  settingsOpenCount: number;
  /** Opens a file in the app. Without a subscriber, it is the file that launches the app. */
  openIncomingFile(bytes: Uint8Array): void;
}

export interface FakeDisplay extends Display {
  isKeptAwake: boolean;
  isLandscapeAllowed: boolean;
  isSplashScreenVisible: boolean;
  appearance: Appearance;
}

export interface FakeHaptics extends Haptics {
  signals: ('success' | 'selection')[];
}

/** The time changes only through `setTime`. */
export function createFakeClock(initialTime: Date): FakeClock {
  let currentTime = initialTime;
  return {
    getTime: () => new Date(currentTime),
    setTime(time) {
      currentTime = time;
    },
  };
}

export function createFakeAppLinks(fileStore: MemoryFileStore): FakeAppLinks {
  const listeners = new Set<(uri: string) => void>();
  let launchUri: string | null = null;
  const appLinks: FakeAppLinks = {
    settingsOpenCount: 0,
    async openAppSettings() {
      appLinks.settingsOpenCount += 1;
    },
    subscribeToIncomingFiles(listener) {
      listeners.add(listener);
      if (launchUri) listener(launchUri);
      launchUri = null;
      return () => {
        listeners.delete(listener);
      };
    },
    openIncomingFile(bytes) {
      const uri = fileStore.addExternalFile(bytes);
      if (listeners.size === 0) launchUri = uri;
      listeners.forEach((listener) => listener(uri));
    },
  };
  return appLinks;
}

export function createFakeDisplay(): FakeDisplay {
  const display: FakeDisplay = {
    isKeptAwake: false,
    isLandscapeAllowed: false,
    isSplashScreenVisible: true,
    appearance: 'system',
    keepScreenAwake: () => enableState('isKeptAwake'),
    allowLandscape: () => enableState('isLandscapeAllowed'),
    hideSplashScreen() {
      display.isSplashScreenVisible = false;
    },
    setAppearance(appearance) {
      display.appearance = appearance;
    },
  };

  function enableState(name: 'isKeptAwake' | 'isLandscapeAllowed'): () => void {
    display[name] = true;
    return () => {
      display[name] = false;
    };
  }

  return display;
}

export function createFakeFlagStore(): FlagStore {
  const flags = new Set<FlagName>();
  return {
    hasFlag: async (name) => flags.has(name),
    async setFlag(name) {
      flags.add(name);
    },
  };
}

export function createFakeHaptics(): FakeHaptics {
  const signals: FakeHaptics['signals'] = [];
  return {
    signals,
    signalSuccess: () => signals.push('success'),
    signalSelection: () => signals.push('selection'),
  };
}

/** The calendar is a text input with the test id `calendar`. It takes a `YYYY-MM-DD` date and then closes. */
export function createFakeDatePicker(): DatePicker {
  return {
    isDialog: true,
    Calendar: ({ value, onChange, onClose }) =>
      createElement('TextInput', {
        testID: 'calendar',
        value,
        onChangeText(date: string) {
          onClose();
          onChange(date);
        },
      }),
  };
}
