import { Platform } from 'react-native';
import * as Archive from 'react-native-zip-archive';
import { createDeviceAssetReader } from '../../src/platform/assetReader';
import { deviceDirectoryPicker } from '../../src/platform/directoryPicker';
import { deviceFileStore as fileStore } from '../../src/platform/fileStore';
import { deviceZipArchiver } from '../../src/platform/zipArchiver';
import { Directory, disk, Paths, resetDisk } from '../fakes/expo/fileSystem';

jest.mock('expo-file-system', () => require('../fakes/expo/fileSystem'));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///data/cache/source.pdf' }) }),
  },
}));
jest.mock('react-native-zip-archive');

const SOURCE_URI = 'file:///data/cache/source.pdf';
const TARGET_URI = 'file:///data/files/images/2027/target.pdf';
const NO_SPACE_ERROR = new Error('write failed: ENOSPC (No space left on device)');
const DISK_FULL = expect.objectContaining({ code: 'diskFull' });

function readText(uri: string): string | undefined {
  return disk.files.get(uri)?.toString();
}

beforeEach(() => {
  jest.clearAllMocks();
  resetDisk();
  disk.files.set(SOURCE_URI, Buffer.from('source'));
});

describe('deviceFileStore', () => {
  test('percent-encodes the characters that Android rejects in a URI', () => {
    expect(fileStore.getCacheUri('exports/A [1]|%.pdf')).toBe(
      'file:///data/cache/exports/A%20%5B1%5D%7C%25.pdf',
    );
  });

  test('refuses a relative path that leaves its directory', () => {
    expect(() => fileStore.getDocumentUri('images/../../other')).toThrow(RangeError);
  });

  test.each([
    ['writeBytes', () => fileStore.writeBytes(TARGET_URI, Buffer.from('source'))],
    ['writeBase64', () => fileStore.writeBase64(TARGET_URI, 'c291cmNl')],
    ['copyFile', () => fileStore.copyFile(SOURCE_URI, TARGET_URI)],
    ['moveFile', () => fileStore.moveFile(SOURCE_URI, TARGET_URI)],
  ])('%s creates the parent directories', async (_, write) => {
    await write();

    expect(readText(TARGET_URI)).toBe('source');
  });

  test('moveFile replaces an existing target', async () => {
    fileStore.writeBytes(TARGET_URI, Buffer.from('previous'));

    await fileStore.moveFile(SOURCE_URI, TARGET_URI);

    expect(readText(TARGET_URI)).toBe('source');
  });

  test('copyFile copies a document that its provider streams through a pipe', async () => {
    disk.files.set('content://mail/1', Buffer.from('attachment'));
    disk.pipeUris.add('content://mail/1');

    await fileStore.copyFile('content://mail/1', TARGET_URI);

    expect(readText(TARGET_URI)).toBe('attachment');
  });

  test('openWriter replaces the content with its chunks', () => {
    const writer = fileStore.openWriter(SOURCE_URI);
    writer.writeBytes(Buffer.from('a'));
    writer.writeBytes(Buffer.from('b'));
    writer.close();

    expect(readText(SOURCE_URI)).toBe('ab');
  });

  test.each(['deleteFile', 'deleteDirectory', 'listNames'] as const)(
    '%s accepts a missing path',
    (method) => {
      expect(() => fileStore[method](TARGET_URI)).not.toThrow();
    },
  );

  test('reports ENOSPC as diskFull', async () => {
    disk.writeError = NO_SPACE_ERROR;

    await expect(fileStore.copyFile(SOURCE_URI, TARGET_URI)).rejects.toEqual(DISK_FULL);
  });

  test('reports a localized write error as diskFull when no space is free', () => {
    disk.writeError = new Error('Die Datei konnte nicht gesichert werden.');
    Paths.availableDiskSpace = 0;

    expect(() => fileStore.writeBase64(TARGET_URI, 'AQID')).toThrow(DISK_FULL);
  });

  test('passes any other write error on', () => {
    disk.writeError = new Error('Permission denied');

    expect(() => fileStore.writeBase64(TARGET_URI, 'AQID')).toThrow('Permission denied');
  });
});

test('the asset reader reads the local copy of an asset', async () => {
  expect(await createDeviceAssetReader(fileStore).readAssetBase64(1)).toBe('c291cmNl');
});

describe('deviceDirectoryPicker', () => {
  async function addSourceFile(): Promise<string | undefined> {
    disk.directories.add('content://tree');
    Directory.pickDirectoryAsync.mockResolvedValue(new Directory('content://tree'));
    const directory = await deviceDirectoryPicker.pickDirectory();
    return directory?.addFile(SOURCE_URI, 'application/pdf');
  }

  test.each(['The file picker was cancelled by the user', 'File picking was cancelled by the user'])(
    'resolves to null on the rejection "%s"',
    async (message) => {
      Directory.pickDirectoryAsync.mockRejectedValue(new Error(message));

      expect(await deviceDirectoryPicker.pickDirectory()).toBeNull();
    },
  );

  test('copies every chunk of a large file', async () => {
    disk.files.set(SOURCE_URI, Buffer.alloc(20_000_000));

    await addSourceFile();

    expect(disk.files.get('content://tree/source.pdf')?.length).toBe(20_000_000);
  });

  if (Platform.OS === 'android') {
    test('rejects a large file if the provider does not append', async () => {
      disk.files.set(SOURCE_URI, Buffer.alloc(20_000_000));
      disk.isAppendIgnored = true;

      await expect(addSourceFile()).rejects.toThrow('must have 20000000 bytes');
    });
  }

  test('numbers a copy whose name is taken', async () => {
    await addSourceFile();

    expect(await addSourceFile()).toBe('content://tree/source%20(2).pdf');
  });

  test('leaves no partial copy on a full disk', async () => {
    disk.writeError = NO_SPACE_ERROR;

    await expect(addSourceFile()).rejects.toEqual(DISK_FULL);

    expect([...disk.files.keys()]).toEqual([SOURCE_URI]);
  });
});

describe('deviceZipArchiver', () => {
  const DIRECTORY_URI = 'file:///data/cache/Year%206';
  const ZIP_URI = 'file:///data/cache/Year%206.zip';
  const archive = jest.mocked(Archive);

  beforeEach(() => {
    archive.subscribe.mockReturnValue({ remove() {} });
    archive.cancel.mockResolvedValue();
    archive.zip.mockImplementation(async () => {
      disk.files.set(ZIP_URI, Buffer.from(`${readText(ZIP_URI) ?? ''}entries`));
      archive.subscribe.mock.lastCall?.[0]({ progress: 0.25, filePath: '' });
      return '';
    });
  });

  test('passes decoded paths', async () => {
    await deviceZipArchiver.zipDirectory(DIRECTORY_URI, ZIP_URI);

    expect(archive.zip).toHaveBeenCalledWith('/data/cache/Year 6', '/data/cache/Year 6.zip', 0);
  });

  test('replaces an existing archive instead of adding to it', async () => {
    disk.files.set(ZIP_URI, Buffer.from('previous '));

    await deviceZipArchiver.zipDirectory(DIRECTORY_URI, ZIP_URI);

    expect(readText(ZIP_URI)).toBe('entries');
  });

  test('reports progress in percent', async () => {
    const onProgress = jest.fn();

    await deviceZipArchiver.zipDirectory(DIRECTORY_URI, ZIP_URI, { onProgress });

    expect(onProgress).toHaveBeenCalledWith({ completedCount: 25, totalCount: 100 });
  });

  test('stops the native task and deletes the partial archive on cancellation', async () => {
    const controller = new AbortController();
    const control = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(deviceZipArchiver.zipDirectory(DIRECTORY_URI, ZIP_URI, control)).rejects.toMatchObject({
      code: 'cancelled',
    });

    expect(archive.cancel).toHaveBeenCalledTimes(1);
    expect(disk.files.has(ZIP_URI)).toBe(false);
  });

  test('lists files and omits directories', async () => {
    const attributes = { size: 3, compressedSize: 2, isEncrypted: false };
    archive.listContents.mockResolvedValue([
      { ...attributes, path: 'images/', isDirectory: true },
      { ...attributes, path: 'images/a.png', isDirectory: false },
    ]);

    expect(await deviceZipArchiver.listEntries(ZIP_URI)).toEqual([{ path: 'images/a.png', size: 3 }]);
  });

  test('extracts only the listed entries', async () => {
    await deviceZipArchiver.extractEntries(ZIP_URI, ['a.png'], DIRECTORY_URI);

    expect(archive.unzip).toHaveBeenCalledWith('/data/cache/Year 6.zip', '/data/cache/Year 6', {
      entries: ['a.png'],
    });
  });

  test('extracts nothing for an empty list', async () => {
    await deviceZipArchiver.extractEntries(ZIP_URI, [], DIRECTORY_URI);

    expect(archive.unzip).not.toHaveBeenCalled();
  });
});
