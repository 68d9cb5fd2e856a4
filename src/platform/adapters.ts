import type { SqlConnection } from '../db/database';
import type { DeviceLocale } from '../domain/deviceLocale';
import type { AppLinks } from './appLinks';
import type { AssetReader } from './assetReader';
import type { Billing } from './billing';
import type { Cipher } from './cipher';
import type { Clock } from './clock';
import type { DatePicker } from './datePicker';
import type { DirectoryPicker } from './directoryPicker';
import type { Display } from './display';
import type { DocumentPicker } from './documentPicker';
import type { FileStore } from './fileStore';
import type { FlagStore } from './flagStore';
import type { Haptics } from './haptics';
import type { ImageProcessor } from './imageProcessor';
import type { MessageComposer } from './messageComposer';
import type { PhotoPicker } from './photoPicker';
import type { Printer } from './printer';
import type { Scanner } from './scanner';
import type { ShareSheet } from './shareSheet';
import type { ViewCapturer } from './viewCapturer';
import type { ZipArchiver } from './zipArchiver';

/** Every capability of the device. An entry point creates them and passes them to `App`. */
export interface PlatformAdapters {
  openConnection(): SqlConnection;
  /** Returns the locales of the device in order of preference. */
  getLocales(): DeviceLocale[];
  appLinks: AppLinks;
  assetReader: AssetReader;
  billing: Billing;
  cipher: Cipher;
  clock: Clock;
  datePicker: DatePicker;
  directoryPicker: DirectoryPicker;
  display: Display;
  documentPicker: DocumentPicker;
  fileStore: FileStore;
  flagStore: FlagStore;
  haptics: Haptics;
  imageProcessor: ImageProcessor;
  messageComposer: MessageComposer;
  photoPicker: PhotoPicker;
  printer: Printer;
  scanner: Scanner;
  shareSheet: ShareSheet;
  viewCapturer: ViewCapturer;
  zipArchiver: ZipArchiver;
}
