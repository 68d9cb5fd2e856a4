import { toBase64 } from '@exodus/bytes/base64.js';
import { Asset } from 'expo-asset';
import { getLocales } from 'expo-localization';
import type { PlatformAdapters } from '../../src/platform/adapters';
import { deviceCipher } from '../../src/platform/cipher';
import type { OutputDirectory } from '../../src/platform/directoryPicker';
import type { FileStore } from '../../src/platform/fileStore';
import { getFileName } from '../../src/platform/fileUris';
import { deviceFlagStore } from '../../src/platform/flagStore';
import type { PhotoPicker } from '../../src/platform/photoPicker';
import { createSwitchedScanner, switchedClock } from '../applySwitches';
import { createFakeBilling } from '../fakes/fakeBilling';
import { createFflateZipArchiver } from '../fakes/fflateZipArchiver';
import { switchStore } from '../switches';
import { BrowserCalendar } from './BrowserCalendar';
import { chooseFile, downloadFile, fetchBytes } from './browserFiles';
import {
  createBrowserImageProcessor,
  createBrowserPrinter,
  createBrowserViewCapturer,
} from './browserRendering';
import { loadBrowserConnection, loadBrowserFileStore } from './browserStorage';
import { bindSwitchesToUrl } from './previewControls';

function doNothing(): void {}

function createDownloadDirectory(fileStore: FileStore): OutputDirectory {
  return {
    async addFile(sourceUri) {
      await downloadFile(fileStore, sourceUri, getFileName(sourceUri));
      return sourceUri;
    },
    deleteFile: doNothing,
  };
}

function createBrowserPhotoPicker(fileStore: FileStore): PhotoPicker {
  return {
    async pickPhoto() {
      const file = await chooseFile(fileStore, 'image/*');
      return file ? { status: 'picked', uri: file.uri } : { status: 'cancelled' };
    },
  };
}

/** Every file that leaves the app is a download, and every picker is the file chooser. */
export async function loadBrowserAdapters(): Promise<PlatformAdapters> {
  bindSwitchesToUrl();
  const [connection, fileStore] = await Promise.all([loadBrowserConnection(), loadBrowserFileStore()]);
  const photoPicker = createBrowserPhotoPicker(fileStore);
  window.conferra = {
    setSwitches: switchStore.setState,
    flushStorage: () => Promise.all([connection.flushChanges(), fileStore.flushChanges()]),
  };

  return {
    openConnection: () => connection,
    getLocales,
    appLinks: { openAppSettings: async () => {}, subscribeToIncomingFiles: () => doNothing },
    assetReader: {
      readAssetBase64: async (moduleId) => toBase64(await fetchBytes(Asset.fromModule(moduleId).uri)),
    },
    billing: createFakeBilling(switchStore, switchedClock),
    cipher: deviceCipher,
    clock: switchedClock,
    datePicker: { Calendar: BrowserCalendar, isDialog: false },
    directoryPicker: { pickDirectory: async () => createDownloadDirectory(fileStore) },
    display: {
      keepScreenAwake: () => doNothing,
      allowLandscape: () => doNothing,
      hideSplashScreen: doNothing,
      setAppearance: doNothing,
    },
    documentPicker: { pickDocument: () => chooseFile(fileStore, '') },
    fileStore,
    flagStore: deviceFlagStore,
    haptics: { signalSuccess: doNothing, signalSelection: doNothing },
    imageProcessor: createBrowserImageProcessor(fileStore),
    messageComposer: {
      isAvailable: async () => true,
      async composeMessage({ attachment }) {
        await downloadFile(fileStore, attachment.uri, attachment.fileName);
        return switchStore.getState().composeResult;
      },
    },
    photoPicker,
    printer: createBrowserPrinter(fileStore),
    scanner: createSwitchedScanner(photoPicker),
    shareSheet: { shareFile: ({ uri, fileName }) => downloadFile(fileStore, uri, fileName) },
    viewCapturer: createBrowserViewCapturer(fileStore),
    zipArchiver: createFflateZipArchiver(fileStore),
  };
}
