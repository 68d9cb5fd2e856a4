import { createStore } from 'zustand/vanilla';
import { createFakeBilling, type FakeStoreState } from '../../dev/fakes/fakeBilling';
import { createFflateZipArchiver } from '../../dev/fakes/fflateZipArchiver';
import type { DeviceLocale } from '../../src/domain/deviceLocale';
import type { PlatformAdapters } from '../../src/platform/adapters';
import { createFakeConnection } from '../fakes/fakeConnection';
import { createFakeFileStore } from '../fakes/fakeFileStore';
import { createFakeImageProcessor, createFakeViewCapturer } from '../fakes/fakeImaging';
import {
  createFakeDirectoryPicker,
  createFakeDocumentPicker,
  createFakePhotoPicker,
  createFakeScanner,
} from '../fakes/fakePickers';
import { createFakePrinter } from '../fakes/fakePrinter';
import { createFakeMessageComposer, createFakeShareSheet } from '../fakes/fakeSenders';
import {
  createFakeAppLinks,
  createFakeClock,
  createFakeDatePicker,
  createFakeDisplay,
  createFakeFlagStore,
  createFakeHaptics,
} from '../fakes/fakeSystem';
import { createNodeCipher } from '../fakes/nodeCipher';
import { TEST_TIME } from './testTime';

export type TestAdapters = ReturnType<typeof createTestAdapters>;

/** Returns the fakes of one phone with a fresh install. Its data outlives a mounted app. */
export function createTestAdapters(locales: DeviceLocale[] = [{ languageTag: 'en-GB', regionCode: 'GB' }]) {
  const connection = createFakeConnection();
  const fileStore = createFakeFileStore();
  const clock = createFakeClock(TEST_TIME);
  const store = createStore<FakeStoreState>(() => ({ ownedPlan: 'none', storeResponse: 'normal' }));
  const adapters = {
    openConnection: () => connection,
    getLocales: () => locales,
    appLinks: createFakeAppLinks(fileStore),
    assetReader: { readAssetBase64: async (moduleId) => Buffer.from(`asset ${moduleId}`).toString('base64') },
    billing: createFakeBilling(store, clock),
    cipher: createNodeCipher(),
    clock,
    datePicker: createFakeDatePicker(),
    directoryPicker: createFakeDirectoryPicker(fileStore),
    display: createFakeDisplay(),
    documentPicker: createFakeDocumentPicker(fileStore),
    fileStore,
    flagStore: createFakeFlagStore(),
    haptics: createFakeHaptics(),
    imageProcessor: createFakeImageProcessor(fileStore),
    messageComposer: createFakeMessageComposer(fileStore),
    photoPicker: createFakePhotoPicker(fileStore),
    printer: createFakePrinter(fileStore),
    scanner: createFakeScanner(fileStore),
    shareSheet: createFakeShareSheet(fileStore),
    viewCapturer: createFakeViewCapturer(fileStore),
    zipArchiver: createFflateZipArchiver(fileStore),
  } satisfies PlatformAdapters;
  return { ...adapters, connection, store };
}
