import type { SqlConnection } from '../src/db/database';
import type { DeviceLocale } from '../src/domain/deviceLocale';
import { AppError } from '../src/domain/errors';
import type { PlatformAdapters } from '../src/platform/adapters';
import type { Clock } from '../src/platform/clock';
import type { FileStore } from '../src/platform/fileStore';
import type { PhotoPicker } from '../src/platform/photoPicker';
import type { Scanner } from '../src/platform/scanner';
import { createDiskFullError } from '../src/platform/storageErrors';
import { switchStore } from './switches';

const getSwitches = switchStore.getState;
const launchTimestamp = Date.now();

/** Runs on from the `time` switch, or is the system clock if that is not a date. */
export const switchedClock: Clock = {
  getTime() {
    const startTimestamp = Date.parse(getSwitches().time) || launchTimestamp;
    return new Date(startTimestamp + Date.now() - launchTimestamp);
  },
};

/** Takes the page from `photoPicker`, since neither Expo Go nor a browser has a scanner. */
export function createSwitchedScanner(photoPicker: PhotoPicker): Scanner {
  return {
    async scanPage() {
      const status = getSwitches().scanResult;
      if (status !== 'scanned') return { status };
      const photo = await photoPicker.pickPhoto();
      return photo.status === 'picked' ? { status, uri: photo.uri } : photo;
    },
  };
}

function runUnlessDiskFull<Result>(write: () => Result): Result {
  if (getSwitches().diskFull) throw createDiskFullError();
  return write();
}

function wrapFileStore(store: FileStore): FileStore {
  return {
    ...store,
    getFreeSpace: () => (getSwitches().diskFull ? 0 : store.getFreeSpace()),
    writeBytes: (uri, bytes) => runUnlessDiskFull(() => store.writeBytes(uri, bytes)),
    writeBase64: (uri, base64) => runUnlessDiskFull(() => store.writeBase64(uri, base64)),
    openWriter: (uri) => runUnlessDiskFull(() => store.openWriter(uri)),
    copyFile: async (sourceUri, targetUri) => runUnlessDiskFull(() => store.copyFile(sourceUri, targetUri)),
  };
}

function openSwitchedConnection(adapters: PlatformAdapters): SqlConnection {
  const { databaseFailsToOpen, databaseNewerVersion, diskFull } = getSwitches();
  if (databaseFailsToOpen) throw diskFull ? createDiskFullError() : new Error('databaseFailsToOpen is true');
  if (databaseNewerVersion) throw new AppError('databaseNewerVersion', 'databaseNewerVersion is true');
  const connection = adapters.openConnection();
  return {
    ...connection,
    runStatement: (sql, parameters) => runUnlessDiskFull(() => connection.runStatement(sql, parameters)),
  };
}

function parseLocale(languageTag: string): DeviceLocale {
  return { languageTag, regionCode: /-([A-Z]{2})$/.exec(languageTag)?.[1] ?? null };
}

/** Returns adapters that read the switches on every call, so a change applies without a reload. */
export function applySwitches(adapters: PlatformAdapters): PlatformAdapters {
  const { messageComposer, photoPicker, printer, viewCapturer } = adapters;
  return {
    ...adapters,
    openConnection: () => openSwitchedConnection(adapters),
    getLocales: () => (getSwitches().locale ? [parseLocale(getSwitches().locale)] : adapters.getLocales()),
    clock: switchedClock,
    fileStore: wrapFileStore(adapters.fileStore),
    messageComposer: {
      ...messageComposer,
      isAvailable: async () => !getSwitches().smsUnavailable && messageComposer.isAvailable(),
    },
    photoPicker: {
      pickPhoto: async () =>
        getSwitches().photoPermissionDenied ? { status: 'denied' } : photoPicker.pickPhoto(),
    },
    printer: {
      ...printer,
      printToPdf: async (html, options) => runUnlessDiskFull(() => printer.printToPdf(html, options)),
    },
    viewCapturer: {
      captureView: async (view, options) => runUnlessDiskFull(() => viewCapturer.captureView(view, options)),
    },
  };
}
