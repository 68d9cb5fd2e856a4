import AsyncStorage from '@react-native-async-storage/async-storage';
import { isRunningInExpoGo } from 'expo';
import type { PlatformAdapters } from '../../src/platform/adapters';
import { createDeviceAdapters } from '../../src/platform/createDeviceAdapters';
import { createSwitchedScanner, switchedClock } from '../applySwitches';
import { createFakeBilling } from '../fakes/fakeBilling';
import { createFflateZipArchiver } from '../fakes/fflateZipArchiver';
import { switchesSchema, switchStore } from '../switches';

const SWITCHES_KEY = 'devSwitches';

async function bindSwitchesToStorage(): Promise<void> {
  const storedSwitches = JSON.parse((await AsyncStorage.getItem(SWITCHES_KEY)) ?? '{}');
  switchStore.setState(switchesSchema.safeParse(storedSwitches).data ?? {});
  switchStore.subscribe((switches) => AsyncStorage.setItem(SWITCHES_KEY, JSON.stringify(switches)));
}

/** Returns the device adapters with a fake store, and with fakes for the native modules that Expo Go lacks. */
export async function loadPhoneAdapters(): Promise<PlatformAdapters> {
  await bindSwitchesToStorage();
  const adapters = createDeviceAdapters(createFakeBilling(switchStore, switchedClock));
  if (!isRunningInExpoGo()) return adapters;
  return {
    ...adapters,
    scanner: createSwitchedScanner(adapters.photoPicker),
    zipArchiver: createFflateZipArchiver(adapters.fileStore),
  };
}
