import { Platform } from 'react-native';
import { deviceDocumentPicker } from '../../src/platform/documentPicker';
import { deviceFileStore } from '../../src/platform/fileStore';
import { createDeviceImageProcessor } from '../../src/platform/imageProcessor';
import { devicePhotoPicker } from '../../src/platform/photoPicker';
import { createDeviceScanner } from '../../src/platform/scanner';
import { disk, resetDisk } from '../fakes/expo/fileSystem';

jest.mock('expo-file-system', () => require('../fakes/expo/fileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: 'png', JPEG: 'jpeg' },
}));
jest.mock('react-native-document-scanner-plugin', () => ({ default: { scanDocument: jest.fn() } }));

const imagePicker = jest.requireMock('expo-image-picker');

beforeEach(() => {
  jest.clearAllMocks();
  resetDisk();
});

describe('deviceDocumentPicker', () => {
  const { getDocumentAsync } = jest.requireMock('expo-document-picker');

  beforeEach(() => getDocumentAsync.mockResolvedValue({ canceled: true }));

  test('offers every type and copies on iOS only', async () => {
    await deviceDocumentPicker.pickDocument();

    expect(getDocumentAsync).toHaveBeenCalledWith({
      type: '*/*',
      copyToCacheDirectory: Platform.select({ ios: true, android: false }),
    });
  });

  test('resolves to null on cancellation', async () => {
    expect(await deviceDocumentPicker.pickDocument()).toBeNull();
  });

  test('reports an unknown size as null', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'content://1', name: 'a.csv' }] });

    expect(await deviceDocumentPicker.pickDocument()).toEqual({
      uri: 'content://1',
      name: 'a.csv',
      size: null,
    });
  });
});

describe('devicePhotoPicker', () => {
  beforeEach(() => {
    imagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
    imagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///1.png' }] });
  });

  test('depends on the photo permission on iOS only', async () => {
    imagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });

    const { status } = await devicePhotoPicker.pickPhoto();

    expect(status).toBe(Platform.select({ ios: 'denied', android: 'picked' }));
  });

  test('accepts limited access', async () => {
    imagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ accessPrivileges: 'limited' });

    expect(await devicePhotoPicker.pickPhoto()).toEqual({ status: 'picked', uri: 'file:///1.png' });
  });

  test('reports a cancellation', async () => {
    imagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await devicePhotoPicker.pickPhoto()).toEqual({ status: 'cancelled' });
  });
});

describe('the device scanner', () => {
  const { scanDocument } = jest.requireMock('react-native-document-scanner-plugin').default;
  const scanner = createDeviceScanner(deviceFileStore);

  beforeEach(() => {
    const scannedImages = ['file:///data/files/1.jpg', 'file:///data/files/2.jpg'];
    scannedImages.forEach((uri, index) => disk.files.set(uri, Buffer.from(`page ${index + 1}`)));
    scanDocument.mockResolvedValue({ status: 'success', scannedImages });
    imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  });

  test('keeps only the first page, in the cache', async () => {
    await scanner.scanPage();

    expect([...disk.files]).toEqual([
      [expect.stringContaining('file:///data/cache/'), Buffer.from('page 1')],
    ]);
  });

  test('depends on the camera permission on iOS only', async () => {
    imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    const { status } = await scanner.scanPage();

    expect(status).toBe(Platform.select({ ios: 'denied', android: 'scanned' }));
  });

  test('reports a cancellation', async () => {
    scanDocument.mockResolvedValue({ status: 'cancel' });

    expect(await scanner.scanPage()).toEqual({ status: 'cancelled' });
  });

  test('is unavailable when the plugin fails', async () => {
    scanDocument.mockRejectedValue(new Error('Play services are missing'));

    expect(await scanner.scanPage()).toEqual({ status: 'unavailable' });
  });
});

describe('the device image processor', () => {
  const SOURCE_URI = 'file:///data/cache/1.jpeg';
  const EDIT = { maxEdgeLength: 4000, format: 'png' } as const;
  const processor = createDeviceImageProcessor();
  const image = { width: 4000, height: 3000, release: jest.fn(), saveAsync: jest.fn(async () => ({})) };
  const context = {
    rotate: jest.fn(),
    crop: jest.fn(),
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: jest.fn(async () => image),
  };
  jest.requireMock('expo-image-manipulator').ImageManipulator.manipulate.mockReturnValue(context);

  test('clamps the crop to whole pixels inside the image', async () => {
    await processor.encodeImage(SOURCE_URI, {
      ...EDIT,
      crop: { x: 1 / 3, y: -0.1, width: 0.9, height: 0.5 },
    });

    expect(context.crop).toHaveBeenCalledWith({ originX: 1333, originY: 0, width: 2667, height: 1500 });
  });

  test('reduces the long edge to maxEdgeLength', async () => {
    await processor.encodeImage(SOURCE_URI, { ...EDIT, maxEdgeLength: 1000 });

    expect(context.resize).toHaveBeenCalledWith({ width: 1000, height: 750 });
  });

  test('does not resize an image that fits', async () => {
    await processor.encodeImage(SOURCE_URI, EDIT);

    expect(context.resize).not.toHaveBeenCalled();
  });

  test('requests PNG explicitly, since the default format loses transparency', async () => {
    await processor.encodeImage(SOURCE_URI, EDIT);

    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'png' });
  });

  test('throws imageUnreadable when decoding fails', async () => {
    context.renderAsync.mockRejectedValueOnce(new Error('Could not load the image'));

    await expect(processor.encodeImage(SOURCE_URI, EDIT)).rejects.toMatchObject({ code: 'imageUnreadable' });
  });

  test('releases the context and both bitmaps when saving fails', async () => {
    image.saveAsync.mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(processor.encodeImage(SOURCE_URI, EDIT)).rejects.toMatchObject({ code: 'diskFull' });

    expect(context.release).toHaveBeenCalledTimes(1);
    expect(image.release).toHaveBeenCalledTimes(2);
  });
});
