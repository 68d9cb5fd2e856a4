import { PDFDocument, PDFName, type PDFPageLeaf } from '@cantoo/pdf-lib';
import { assemblePdf } from '../../../src/services/pdf/assemblePdf';
import { countPageDictionaries, parsePrintedPages } from '../../../src/services/pdf/pdfPages';
import { createFakeFileStore } from '../../fakes/fakeFileStore';

async function buildPdf(pageWidths: number[]): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  pageWidths.forEach((width) => pdf.addPage([width, 100]));
  return pdf.save({ useObjectStreams: false });
}

async function buildImagePage(pixels: string, mask: string): Promise<PDFPageLeaf[]> {
  const pdf = await PDFDocument.create();
  const maskReference = pdf.context.register(pdf.context.stream(mask, { Subtype: 'Image' }));
  const image = pdf.context.stream(pixels, { Subtype: 'Image', SMask: maskReference });
  pdf.addPage().node.setXObject(PDFName.of('X1'), pdf.context.register(image));
  return parsePrintedPages(await pdf.save(), 1);
}

async function assembleChunks(pageCount: number, chunks: [PDFPageLeaf[], number[]][]): Promise<Buffer> {
  const fileStore = createFakeFileStore();
  const outputUri = fileStore.getCacheUri('output.pdf');
  await assemblePdf(fileStore, { outputUri, pageCount }, (addPages) =>
    chunks.forEach((chunk) => addPages(...chunk)),
  );
  return Buffer.from(await fileStore.readBytes(outputUri));
}

test.each([
  ['<</Type /Page\n/Parent 1 0 R>> <</Type /Pages /Count 1>>', 1],
  ['<</Type/Page/Parent 1 0 R>><</Type/Page>>', 2],
  ['<</Type /Font /Subtype /Type0>>', 0],
])('countPageDictionaries of %j is %d', (text, expectedCount) => {
  expect(countPageDictionaries(Buffer.from(text))).toBe(expectedCount);
});

test('parsePrintedPages drops one surplus last page', async () => {
  const pages = await parsePrintedPages(await buildPdf([10, 20, 30]), 2);

  expect(pages.map((page) => page.MediaBox().asRectangle().width)).toEqual([10, 20]);
});

test.each([1, 4])('parsePrintedPages rejects %d pages where 2 are expected', async (pageCount) => {
  const pdf = await buildPdf(Array(pageCount).fill(100));

  await expect(parsePrintedPages(pdf, 2)).rejects.toMatchObject({ code: 'pdfPageCount' });
});

test('assemblePdf orders the pages of several documents by page index', async () => {
  const bytes = await assembleChunks(3, [
    [await parsePrintedPages(await buildPdf([10, 30]), 2), [0, 2]],
    [await parsePrintedPages(await buildPdf([20]), 1), [1]],
  ]);

  const pdf = await PDFDocument.load(new Uint8Array(bytes));
  expect(pdf.getPages().map((page) => page.getWidth())).toEqual([10, 20, 30]);
});

test('assemblePdf keeps a page size that the page inherits from its page tree', async () => {
  const [page] = await parsePrintedPages(await buildPdf([42]), 1);
  page.Parent()?.set(PDFName.MediaBox, page.MediaBox());
  page.delete(PDFName.MediaBox);

  const bytes = await assembleChunks(1, [[[page], [0]]]);

  expect(bytes.toString('latin1')).toContain('/MediaBox [0 0 42 100]');
});

test('assemblePdf writes cross-reference entries that point at their objects', async () => {
  const text = (await assembleChunks(1, [[await buildImagePage('PIXELS', 'MASK'), [0]]])).toString('latin1');

  const offsets = [...text.matchAll(/^(\d{10}) 00000 n /gm)].map((match) => Number(match[1]));

  expect(offsets.map((offset) => text.slice(offset, offset + 7))).toEqual([
    '1 0 obj',
    '2 0 obj',
    '3 0 obj',
    '4 0 obj',
    '5 0 obj',
  ]);
});

test('assemblePdf stores an image that two documents share once', async () => {
  const bytes = await assembleChunks(2, [
    [await buildImagePage('PIXELS', 'MASK'), [0]],
    [await buildImagePage('PIXELS', 'MASK'), [1]],
  ]);

  expect(bytes.toString('latin1').match(/PIXELS/g)).toHaveLength(1);
});

test('assemblePdf keeps two images that differ only in their masks', async () => {
  const bytes = await assembleChunks(2, [
    [await buildImagePage('PIXELS', 'MASK1'), [0]],
    [await buildImagePage('PIXELS', 'MASK2'), [1]],
  ]);

  expect(bytes.toString('latin1').match(/MASK\d/g)).toEqual(['MASK1', 'MASK2']);
});

test('assemblePdf rejects a missing page', async () => {
  const pages = await parsePrintedPages(await buildPdf([10]), 1);

  await expect(assembleChunks(2, [[pages, [1]]])).rejects.toMatchObject({ code: 'pdfPageCount' });
});
