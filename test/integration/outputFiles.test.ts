import { addMinutes } from 'date-fns/addMinutes';
import { joinUri } from '../../src/platform/fileUris';
import type { OutputFile } from '../../src/platform/shareSheet';
import { deliverFile } from '../../src/services/files/deliverFile';
import {
  createOutputFile,
  purgeTemporaryFiles,
  runInScratchDirectory,
} from '../../src/services/files/outputFiles';
import { runStartupMaintenance } from '../../src/services/startupMaintenance';
import { createTestContext, type TestContext } from '../support/createTestContext';
import { TEST_TIME } from '../support/testTime';

const CONTENT = new Uint8Array([1, 2, 3]);
const FILE = { fileName: 'Log.csv', mimeType: 'text/csv' };
const SIXTY_MEGABYTES = 60 * 1024 ** 2;

let context: TestContext;

beforeEach(() => {
  context = createTestContext();
});

function createFileAtMinute(minuteCount: number): Promise<OutputFile> {
  context.clock.setTime(addMinutes(TEST_TIME, minuteCount));
  return createOutputFile(context, FILE, (uri) => context.fileStore.writeBytes(uri, CONTENT));
}

function listCachePaths(): string[] {
  return context.fileStore.listFilePaths(context.fileStore.getCacheUri(''));
}

test('two output files with one name do not replace each other', async () => {
  await createFileAtMinute(0);
  await createFileAtMinute(0);

  expect(listCachePaths()).toHaveLength(2);
});

test('a failed write leaves no file', async () => {
  const creation = createOutputFile(context, FILE, (uri) => {
    context.fileStore.writeBytes(uri, CONTENT);
    throw new Error('write failed');
  });

  await expect(creation).rejects.toThrow('write failed');
  expect(listCachePaths()).toEqual([]);
});

test.each([
  [119, true],
  [121, false],
  [-121, false],
])(
  'after an output %d minutes later, the existence of an earlier file is %s',
  async (minuteCount, isExpected) => {
    const { uri } = await createFileAtMinute(0);

    await createFileAtMinute(minuteCount);

    expect(context.fileStore.hasFile(uri)).toBe(isExpected);
  },
);

test('the oldest file is purged when earlier files exceed 100 MB', async () => {
  jest.spyOn(context.fileStore, 'getFileSize').mockReturnValue(SIXTY_MEGABYTES);
  const files = [await createFileAtMinute(0), await createFileAtMinute(1)];

  await createFileAtMinute(20);

  expect(files.map(({ uri }) => context.fileStore.hasFile(uri))).toEqual([false, true]);
});

test('a file that another app may still read is kept whatever its size', async () => {
  jest.spyOn(context.fileStore, 'getFileSize').mockReturnValue(10 * SIXTY_MEGABYTES);
  const { uri } = await createFileAtMinute(0);

  await createFileAtMinute(9);

  expect(context.fileStore.hasFile(uri)).toBe(true);
});

test('start-up maintenance deletes the exports and unfinished work of an earlier launch', async () => {
  await createFileAtMinute(0);
  context.fileStore.writeBytes(context.fileStore.getCacheUri('scratch/abandoned/chunk.pdf'), CONTENT);
  context.fileStore.writeBytes(context.fileStore.getCacheUri('Print/abandoned.pdf'), CONTENT);
  context.fileStore.writeBytes(context.fileStore.getCacheUri('scans/abandoned.jpg'), CONTENT);

  await runStartupMaintenance(context);

  expect(listCachePaths()).toEqual([]);
});

test('the purge keeps a scratch directory that is in use', async () => {
  const hasFile = await runInScratchDirectory(context.fileStore, async (directoryUri) => {
    context.fileStore.writeBytes(joinUri(directoryUri, 'incoming'), CONTENT);
    purgeTemporaryFiles(context);
    return context.fileStore.hasFile(joinUri(directoryUri, 'incoming'));
  });

  expect(hasFile).toBe(true);
});

test('deliverFile copies the file to the picked directory', async () => {
  await deliverFile(context, await createFileAtMinute(0), 'directory');

  expect(context.directoryPicker.savedFiles).toMatchObject([{ ...FILE, bytes: CONTENT }]);
});

test('deliverFile reports a closed picker as a cancellation', async () => {
  context.directoryPicker.queueCancellation();

  await expect(deliverFile(context, await createFileAtMinute(0), 'directory')).rejects.toMatchObject({
    code: 'cancelled',
  });
});
