import { unzipSync } from 'fflate';
import type { CertificateDesign } from '../../src/domain/design';
import { ATTACHMENT_OPTIONS } from '../../src/domain/exportFormats';
import type { Certificate, RecipientFields } from '../../src/domain/records';
import { correctCertificate } from '../../src/services/certificate/correctCertificate';
import {
  exportBatch,
  printBatch,
  type BatchExportControl,
  type BatchExportRequest,
} from '../../src/services/batchExport/exportBatch';
import { readFakePdfPages } from '../fakes/fakePrinter';
import { createTestContext, type TestContext } from '../support/createTestContext';
import { buildDesign, buildRecipient, insertReadyBatch } from '../support/factories';
import { listCachePaths } from '../support/filePaths';

const { pdf: SEPARATE_PDFS, image: SEPARATE_IMAGES } = ATTACHMENT_OPTIONS;

let context: TestContext;
let defaultRequest: BatchExportRequest;

function insertBatch(
  recipients: number | RecipientFields[],
  design: CertificateDesign = buildDesign(),
): Certificate[] {
  context = createTestContext();
  const { batch, certificates } = insertReadyBatch(context.database, recipients, { design });
  defaultRequest = {
    batchId: batch.id,
    scope: { kind: 'all' },
    isPaperPreprinted: false,
    output: 'mergedPdf',
    destination: 'shareSheet',
  };
  return certificates;
}

function runExport(overrides: Partial<BatchExportRequest> = {}, control?: BatchExportControl): Promise<void> {
  return exportBatch(context, { ...defaultRequest, ...overrides }, control);
}

function getSharedBytes(): Uint8Array {
  return context.shareSheet.sharedFiles[0].bytes;
}

async function readSeqNos(pdf: Uint8Array): Promise<number[]> {
  return (await readFakePdfPages(pdf)).map(({ text }) => Number(/2027-(\d{4})/.exec(text)?.[1]));
}

function listRemainingFiles(): unknown[] {
  return [...listCachePaths(context), ...context.directoryPicker.savedFiles];
}

/** Returns a control that aborts at its `reportCount`-th progress report. */
function abortAtProgressReport(reportCount: number): BatchExportControl {
  const controller = new AbortController();
  let remainingCount = reportCount;
  return {
    signal: controller.signal,
    onProgress() {
      remainingCount -= 1;
      if (remainingCount === 0) controller.abort();
    },
  };
}

test.each([
  [1, 1],
  [100, 1],
  [101, 2],
])(
  'a merged PDF of %d rows has each page in order, from %d print calls',
  async (rowCount, expectedCallCount) => {
    insertBatch(rowCount);

    await runExport();

    expect(await readSeqNos(getSharedBytes())).toEqual(
      Array.from({ length: rowCount }, (_, index) => index + 1),
    );
    expect(context.printer.printJobs).toHaveLength(expectedCallCount);
  },
);

test('a merged PDF keeps roster order across design snapshots of different page sizes', async () => {
  const [, second] = insertBatch(3);
  const design = buildDesign({ paper: 'letter', orientation: 'portrait' });
  correctCertificate(
    context.database,
    { certificateId: second.id, design, values: second },
    context.clock.getTime(),
  );

  await runExport();

  expect(await readFakePdfPages(getSharedBytes())).toEqual([
    { width: 842, height: 595, text: expect.stringContaining('Amara Okafor') },
    { width: 612, height: 792, text: expect.stringContaining('Ben Carter') },
    { width: 842, height: 595, text: expect.stringContaining('Chloe Nguyen') },
  ]);
});

test('a long merged PDF captures its backdrop once, at 300 dpi and without content', async () => {
  insertBatch(101);

  await runExport();

  expect(context.captureQueue.requests).toMatchObject([
    { width: 3508, height: 2480, scene: { contentLayers: [] } },
  ]);
});

test('an image for pre-printed paper has no backdrop', async () => {
  insertBatch(1);

  await runExport({ output: SEPARATE_IMAGES, isPaperPreprinted: true });

  expect(context.captureQueue.requests).toMatchObject([{ scene: { backdropLayers: [] } }]);
});

test('the export of a group holds its members and has its name', async () => {
  insertBatch(['4A', '4B', '4A'].map((group) => buildRecipient({ group })));

  await runExport({ scope: { kind: 'group', group: '4A' } });

  expect(context.shareSheet.sharedFiles[0].fileName).toBe('Spring awards 4A.pdf');
  expect(await readSeqNos(getSharedBytes())).toEqual([1, 3]);
});

test('a selection is printed in roster order', async () => {
  const certificates = insertBatch(4);
  const certificateIds = [certificates[3].id, certificates[1].id];

  await printBatch(context, { ...defaultRequest, scope: { kind: 'selection', certificateIds } });

  expect(await readSeqNos(context.printer.printDialogs[0].bytes)).toEqual([2, 4]);
});

test('two recipients with one name each get their own PDF in the ZIP', async () => {
  insertBatch([buildRecipient(), buildRecipient()]);

  await runExport({ output: SEPARATE_PDFS });

  const entries = unzipSync(getSharedBytes());
  expect(Object.keys(entries)).toEqual(['No. 2027-0001 Amara Okafor.pdf', 'No. 2027-0002 Amara Okafor.pdf']);
  expect(await Promise.all(Object.values(entries).map(readSeqNos))).toEqual([[1], [2]]);
});

test('a directory receives the separate files and no ZIP', async () => {
  insertBatch(2);

  await runExport({ output: SEPARATE_IMAGES, destination: 'directory' });

  expect(listRemainingFiles()).toMatchObject([
    { fileName: 'No. 2027-0001 Amara Okafor.jpg', mimeType: 'image/jpeg' },
    { fileName: 'No. 2027-0002 Ben Carter.jpg', mimeType: 'image/jpeg' },
  ]);
});

test('closing the directory picker renders nothing', async () => {
  insertBatch(2);
  context.directoryPicker.queueCancellation();

  await expect(runExport({ destination: 'directory' })).rejects.toMatchObject({ code: 'cancelled' });
  expect(context.printer.printJobs).toEqual([]);
});

test.each<[string, Partial<BatchExportRequest>, number]>([
  ['merging', {}, 1],
  ['rendering images', { output: SEPARATE_IMAGES }, 2],
  ['splitting PDFs', { output: SEPARATE_PDFS }, 2],
  ['zipping', { output: SEPARATE_IMAGES }, 4],
  ['copying to a directory', { output: SEPARATE_IMAGES, destination: 'directory' }, 5],
])('cancelling while %s leaves no file', async (_, overrides, reportCount) => {
  insertBatch(3);

  await expect(runExport(overrides, abortAtProgressReport(reportCount))).rejects.toMatchObject({
    code: 'cancelled',
  });
  expect(listRemainingFiles()).toEqual([]);
});

test('a full disk at the second chunk leaves no file', async () => {
  insertBatch(101);
  context.fileStore.failNextWrite(/chunk\.pdf/, { skipCount: 1 });

  await expect(runExport({ destination: 'directory' })).rejects.toMatchObject({ code: 'diskFull' });
  expect(listRemainingFiles()).toEqual([]);
});

test('a merged PDF that cannot fit is refused before printing', async () => {
  insertBatch(3);
  context.fileStore.setFreeSpace(1_000_000);

  await expect(runExport()).rejects.toMatchObject({ code: 'diskFull' });
  expect(context.printer.printJobs).toEqual([]);
});

test('images that cannot all fit are refused after the first', async () => {
  insertBatch(50);
  context.fileStore.setFreeSpace(100_000);

  await expect(runExport({ output: SEPARATE_IMAGES })).rejects.toMatchObject({ code: 'diskFull' });
  expect(context.captureQueue.requests).toHaveLength(1);
});
