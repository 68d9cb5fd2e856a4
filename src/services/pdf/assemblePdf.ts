import type { PDFPageLeaf } from '@cantoo/pdf-lib';
import { AppError } from '../../domain/errors';
import type { FileStore } from '../../platform/fileStore';
import { runWithHandle } from '../../platform/runWithHandle';
import type { DrawnPage } from '../../rendering/pdf/drawPdfPage';
import { createObjectWriter, encodeLatin1, formatReference } from '../../rendering/pdf/objectWriter';
import { createNodeWriter, formatResources, type WriteNode } from '../../rendering/pdf/pdfNode';
import { copyPages, type CopyTarget } from './copyPages';

/** Pages of one drawer, or of one document from the print engine. */
export type PdfPages = DrawnPage[] | PDFPageLeaf[];

/** `pageIndexes` holds the position of each page in the output. */
export type AddPages = (pages: PdfPages, pageIndexes: number[]) => void;

function areDrawnPages(pages: PdfPages): pages is DrawnPage[] {
  return pages.every((page) => 'operators' in page);
}

/** Returns the reference to the page. */
function writeDrawnPage(
  { width, height, operators, resources }: DrawnPage,
  pageTreeNumber: number,
  writeNode: WriteNode,
): string {
  const contents = writeNode(() => ({ entries: '', streamBytes: encodeLatin1(operators) }));
  const references = `/Parent ${formatReference(pageTreeNumber)} /Contents ${contents} ${formatResources(resources, writeNode)}`;
  return writeNode(() => ({ entries: `/Type /Page /MediaBox [0 0 ${width} ${height}] ${references}` }));
}

/**
 * Writes a PDF of the pages that `supplyPages` adds, and throws unless they are exactly `pageCount`.
 * Pages go to disk as they are added, whereas `PDFDocument.save` would hold the whole file in memory twice.
 */
export async function assemblePdf(
  fileStore: FileStore,
  { outputUri, pageCount }: { outputUri: string; pageCount: number },
  supplyPages: (addPages: AddPages) => Promise<void> | void,
): Promise<void> {
  await runWithHandle(fileStore.openWriter(outputUri), async (file) => {
    const writer = createObjectWriter(file);
    const catalogNumber = writer.allocateNumber();
    const target: CopyTarget = { writer, pageTreeNumber: writer.allocateNumber(), images: [] };
    const pageReferences: string[] = [];
    const writeNode = createNodeWriter(writer);
    await supplyPages((pages, pageIndexes) => {
      const references = areDrawnPages(pages)
        ? pages.map((page) => writeDrawnPage(page, target.pageTreeNumber, writeNode))
        : copyPages(pages, target).map(formatReference);
      references.forEach((reference, index) => {
        pageReferences[pageIndexes[index]] = reference;
      });
    });

    const addedCount = pageReferences.filter(Boolean).length;
    if (addedCount !== pageCount) {
      throw new AppError('pdfPageCount', `supplyPages must add ${pageCount} pages, received ${addedCount}`);
    }
    writer.writeObject(
      target.pageTreeNumber,
      `<</Type /Pages /Count ${pageCount} /Kids [${pageReferences.join('\n')}]>>`,
    );
    writer.writeObject(catalogNumber, `<</Type /Catalog /Pages ${formatReference(target.pageTreeNumber)}>>`);
    writer.writeTrailer(catalogNumber);
  });
}

/** `pages` holds one page. */
export function writeSinglePagePdf(fileStore: FileStore, pages: PdfPages, outputUri: string): Promise<void> {
  return assemblePdf(fileStore, { outputUri, pageCount: 1 }, (addPages) => addPages(pages, [0]));
}
