import type { PDFPageLeaf } from '@cantoo/pdf-lib';
import { AppError } from '../../domain/errors';
import type { FileStore } from '../../platform/fileStore';
import { copyPages, type CopyTarget } from './copyPages';
import { createObjectWriter, formatReference } from './objectWriter';

/** Adds pages of one parsed document. `pageIndexes` holds the position of each in the output. */
export type AddPages = (pages: PDFPageLeaf[], pageIndexes: number[]) => void;

/**
 * Writes a PDF of the pages that `supplyPages` adds, and throws unless they are exactly `pageCount`.
 * Pages go to disk as they are added, whereas `PDFDocument.save` would hold the whole file in memory twice.
 */
export async function assemblePdf(
  fileStore: FileStore,
  { outputUri, pageCount }: { outputUri: string; pageCount: number },
  supplyPages: (addPages: AddPages) => Promise<void> | void,
): Promise<void> {
  const file = fileStore.openWriter(outputUri);
  try {
    const writer = createObjectWriter(file);
    const catalogNumber = writer.allocateNumber();
    const target: CopyTarget = { writer, pageTreeNumber: writer.allocateNumber(), images: [] };
    const pageReferences: string[] = [];
    await supplyPages((pages, pageIndexes) =>
      copyPages(pages, target).forEach((objectNumber, index) => {
        pageReferences[pageIndexes[index]] = formatReference(objectNumber);
      }),
    );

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
  } finally {
    file.close();
  }
}

export function writeSinglePagePdf(
  fileStore: FileStore,
  page: PDFPageLeaf,
  outputUri: string,
): Promise<void> {
  return assemblePdf(fileStore, { outputUri, pageCount: 1 }, (addPages) => addPages([page], [0]));
}
