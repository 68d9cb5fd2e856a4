import { PDFDocument } from '@cantoo/pdf-lib';
import { getBatchCounts } from '../../src/db/batchRepository';
import { readFakePdfPages } from '../fakes/fakePrinter';
import { createTestContext } from '../support/createTestContext';
import { insertReadyBatch } from '../support/factories';
import { buildImageBytes, readImageInfo } from '../support/imageBytes';

test('insertReadyBatch issues a certificate for each recipient', () => {
  const { database } = createTestContext();

  const { batch } = insertReadyBatch(database, 3);

  expect(getBatchCounts(database, batch.id)).toMatchObject({ recipientCount: 3, certificateCount: 3 });
});

test('the connection reports SQLITE_FULL as diskFull', () => {
  const { database } = createTestContext();
  database.executeScript('PRAGMA max_page_count = 1');

  expect(() => insertReadyBatch(database, 100)).toThrow(expect.objectContaining({ code: 'diskFull' }));
});

test('the file store throws diskFull when a write exceeds the free space', () => {
  const { fileStore } = createTestContext();
  fileStore.setFreeSpace(2);

  expect(() => fileStore.writeBase64(fileStore.getCacheUri('a.bin'), 'AQID')).toThrow(
    expect.objectContaining({ code: 'diskFull' }),
  );
});

test('the file store refuses to read a content URI that was not copied', async () => {
  const { fileStore } = createTestContext();

  await expect(fileStore.readBytes(fileStore.addExternalFile(Uint8Array.of(1)))).rejects.toThrow('file URI');
});

test('the printer writes one page for each page section', async () => {
  const { fileStore, printer } = createTestContext();
  const outputUri = fileStore.getCacheUri('output.pdf');
  const html = '<section class="page"><b>Ada</b></section><section class="page">Ben</section>';

  await printer.printToPdf(html, { page: { width: 842, height: 595 }, outputUri });

  expect(await readFakePdfPages(await fileStore.readBytes(outputUri))).toEqual([
    { width: 842, height: 595, text: 'Ada' },
    { width: 842, height: 595, text: 'Ben' },
  ]);
});

test('the archiver keeps the relative paths of nested files', async () => {
  const { fileStore, zipArchiver } = createTestContext();
  const zipUri = fileStore.getCacheUri('archive.zip');
  fileStore.writeBytes(fileStore.getCacheUri('source/images/Siân 1.png'), Uint8Array.of(1, 2));

  await zipArchiver.zipDirectory(fileStore.getCacheUri('source'), zipUri);

  expect(await zipArchiver.listEntries(zipUri)).toEqual([{ path: 'images/Siân 1.png', size: 2 }]);
});

test.each(['png', 'jpg'] as const)('buildImageBytes writes the size into a %s header', (format) => {
  const bytes = buildImageBytes(format, { width: 300, height: 200 });

  expect(readImageInfo(bytes)).toEqual({ format, width: 300, height: 200 });
});

test('buildImageBytes writes a PNG that decodes', async () => {
  const pdf = await PDFDocument.create();

  const image = await pdf.embedPng(buildImageBytes('png', { width: 30, height: 20 }));

  expect(image.size()).toEqual({ width: 30, height: 20 });
});
