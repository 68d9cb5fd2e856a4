import { getLocales } from 'expo-localization';
import type { PlatformAdapters } from './adapters';
import { deviceAppLinks } from './appLinks';
import { createDeviceAssetReader } from './assetReader';
import type { Billing } from './billing';
import { deviceCipher } from './cipher';
import { systemClock } from './clock';
import { deviceDatePicker } from './datePicker';
import { deviceDirectoryPicker } from './directoryPicker';
import { createDeviceDisplay } from './display';
import { deviceDocumentPicker } from './documentPicker';
import { deviceFileStore } from './fileStore';
import { deviceFlagStore } from './flagStore';
import { deviceHaptics } from './haptics';
import { createDeviceImageProcessor } from './imageProcessor';
import { deviceMessageComposer } from './messageComposer';
import { devicePhotoPicker } from './photoPicker';
import { createDevicePrinter } from './printer';
import { createDeviceScanner } from './scanner';
import { deviceShareSheet } from './shareSheet';
import { openDeviceConnection } from './sqliteConnection';
import { createDeviceViewCapturer } from './viewCapturer';
import { deviceZipArchiver } from './zipArchiver';

/** `billing` is a parameter because its native module exists only in a build of this app. */
export function createDeviceAdapters(billing: Billing): PlatformAdapters {
  return {
    openConnection: openDeviceConnection,
    getLocales,
    appLinks: deviceAppLinks,
    assetReader: createDeviceAssetReader(deviceFileStore),
    billing,
    cipher: deviceCipher,
    clock: systemClock,
    datePicker: deviceDatePicker,
    directoryPicker: deviceDirectoryPicker,
    display: createDeviceDisplay(),
    documentPicker: deviceDocumentPicker,
    fileStore: deviceFileStore,
    flagStore: deviceFlagStore,
    haptics: deviceHaptics,
    imageProcessor: createDeviceImageProcessor(),
    messageComposer: deviceMessageComposer,
    photoPicker: devicePhotoPicker,
    printer: createDevicePrinter(deviceFileStore),
    scanner: createDeviceScanner(deviceFileStore),
    shareSheet: deviceShareSheet,
    viewCapturer: createDeviceViewCapturer(deviceFileStore),
    zipArchiver: deviceZipArchiver,
  };
}
