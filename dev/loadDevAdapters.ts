import { Platform } from 'react-native';
import type { PlatformAdapters } from '../src/platform/adapters';
import { createServiceContext } from '../src/services/serviceContext';
import { applySwitches, switchedClock } from './applySwitches';
import { insertSampleData } from './sampleData/insertSampleData';
import { switchStore } from './switches';

// Each module imports libraries that throw on the other platform, so only one of them is evaluated.
function loadBaseAdapters(): Promise<PlatformAdapters> {
  if (Platform.OS === 'web') {
    const browser: typeof import('./browser/loadBrowserAdapters') = require('./browser/loadBrowserAdapters');
    return browser.loadBrowserAdapters();
  }
  const phone: typeof import('./phone/loadPhoneAdapters') = require('./phone/loadPhoneAdapters');
  return phone.loadPhoneAdapters();
}

export async function loadDevAdapters(): Promise<PlatformAdapters> {
  const adapters = await loadBaseAdapters();
  const { sampleData } = switchStore.getState();
  if (sampleData !== 'none') {
    insertSampleData(createServiceContext(adapters).database, sampleData, switchedClock.getTime());
  }
  return applySwitches(adapters);
}
