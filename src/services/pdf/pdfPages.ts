import type { PDFPageLeaf } from '@cantoo/pdf-lib';
import { AppError } from '../../domain/errors';

const PAGE_TYPE_ENTRY = /^\/Type\s*\/Page\b/;
const MAX_ENTRY_LENGTH = 16;
const SLASH_BYTE = '/'.charCodeAt(0);
const LETTER_Y_BYTE = 'y'.charCodeAt(0);
const LETTER_Y_OFFSET = '/Type'.indexOf('y');

/** The library is large, so it is evaluated on first use and not at all for a single PDF. */
export function loadPdfLib(): typeof import('@cantoo/pdf-lib') {
  return require('@cantoo/pdf-lib');
}

/** Counts page dictionaries without parsing. It cannot see into object streams, which print engines do not write. */
export function countPageDictionaries(pdf: Uint8Array): number {
  let pageCount = 0;
  // `indexOf` is native, so searching for the rarest letter of the entry skips most bytes.
  for (let index = pdf.indexOf(LETTER_Y_BYTE); index !== -1; index = pdf.indexOf(LETTER_Y_BYTE, index + 1)) {
    const start = index - LETTER_Y_OFFSET;
    if (pdf[start] !== SLASH_BYTE) continue;
    const text = String.fromCharCode(...pdf.subarray(start, start + MAX_ENTRY_LENGTH));
    if (PAGE_TYPE_ENTRY.test(text)) pageCount += 1;
  }
  return pageCount;
}

/** Returns exactly `expectedPageCount` pages. It drops the blank last page that WebKit is reported to add. */
export async function parsePrintedPages(pdf: Uint8Array, expectedPageCount: number): Promise<PDFPageLeaf[]> {
  const { PDFDocument } = loadPdfLib();
  const pages = (await PDFDocument.load(pdf, { updateMetadata: false })).getPages();
  if (pages.length !== expectedPageCount && pages.length !== expectedPageCount + 1) {
    throw new AppError(
      'pdfPageCount',
      `The PDF must have ${expectedPageCount} pages, received ${pages.length}`,
    );
  }
  return pages.slice(0, expectedPageCount).map((page) => page.node);
}
