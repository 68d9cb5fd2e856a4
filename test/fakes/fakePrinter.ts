import type { Size } from '../../src/domain/geometry';
import type { FileStore } from '../../src/platform/fileStore';
import type { PdfOptions, Printer } from '../../src/platform/printer';

const PAGE_START = /<section class="page[" ][^>]*>/;
const MARKUP = /<(style|title)\b.*?<\/\1>|<[^>]*>/gs;
const PAGE_TEXT_KEY = 'SourceText';

export interface FakePrinter extends Printer {
  printJobs: (PdfOptions & { html: string })[];
  printDialogs: { pdfUri: string; page: Size; bytes: Uint8Array }[];
}

// Most screen tests print nothing, so they do not load the library.
function loadPdfLib(): typeof import('@cantoo/pdf-lib') {
  return require('@cantoo/pdf-lib');
}

function listPageTexts(html: string): string[] {
  const [, ...sections] = html.split(PAGE_START);
  const pages = sections.length > 0 ? sections : [html];
  return pages.map((page) => page.replace(MARKUP, ' ').replace(/\s+/g, ' ').trim());
}

async function buildPdf(html: string, { width, height }: Size): Promise<Uint8Array> {
  const { PDFDocument, PDFHexString, PDFName } = loadPdfLib();
  const pdf = await PDFDocument.create();
  for (const text of listPageTexts(html)) {
    pdf.addPage([width, height]).node.set(PDFName.of(PAGE_TEXT_KEY), PDFHexString.fromText(text));
  }
  return pdf.save({ objectsPerTick: Infinity });
}

/** Returns the size of each page and the HTML text that it was printed from, also after a merge or a split. */
export async function readFakePdfPages(bytes: Uint8Array): Promise<(Size & { text: string })[]> {
  const { PDFDocument, PDFHexString, PDFName } = loadPdfLib();
  const pdf = await PDFDocument.load(bytes);
  return pdf.getPages().map((page) => ({
    ...page.getSize(),
    text: page.node.lookup(PDFName.of(PAGE_TEXT_KEY), PDFHexString).decodeText(),
  }));
}

/** Writes a real PDF with a blank page for each `<section class="page">`, or one page if there is none. */
export function createFakePrinter(fileStore: FileStore): FakePrinter {
  const printJobs: FakePrinter['printJobs'] = [];
  const printDialogs: FakePrinter['printDialogs'] = [];
  return {
    printJobs,
    printDialogs,
    async printToPdf(html, options) {
      printJobs.push({ ...options, html });
      fileStore.writeBytes(options.outputUri, await buildPdf(html, options.page));
    },
    async openPrintDialog(pdfUri, page) {
      printDialogs.push({ pdfUri, page, bytes: await fileStore.readBytes(pdfUri) });
    },
  };
}
