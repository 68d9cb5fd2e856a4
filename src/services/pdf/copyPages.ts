import type { PDFObject, PDFPageLeaf, PDFRef, PDFStream } from '@cantoo/pdf-lib';
import { areBytesEqual } from '../../domain/bytes';
import { formatReference, type ObjectWriter } from '../../rendering/pdf/objectWriter';
import { loadPdfLib } from './pdfPages';

export interface CopyTarget {
  writer: ObjectWriter;
  pageTreeNumber: number;
  /** The images that the file holds so far. */
  images: { stream: PDFStream; objectNumber: number }[];
}

/** Compares the alpha masks too: two signatures in one ink colour differ in nothing else. */
function areImagesEqual(first: PDFStream | undefined, second: PDFStream | undefined): boolean {
  if (!first || !second) return first === second;
  const pdfLib = loadPdfLib();
  const [firstMask, secondMask] = [first, second].map(({ dict }) =>
    dict.lookupMaybe(pdfLib.PDFName.of('SMask'), pdfLib.PDFStream),
  );
  return areBytesEqual(first.getContents(), second.getContents()) && areImagesEqual(firstMask, secondMask);
}

function isImage(object: PDFObject): object is PDFStream {
  const pdfLib = loadPdfLib();
  return (
    object instanceof pdfLib.PDFStream &&
    object.dict.get(pdfLib.PDFName.of('Subtype')) === pdfLib.PDFName.of('Image')
  );
}

/**
 * Writes `pages`, which belong to one document, and every object that they refer to. An image that `target` holds
 * already is referred to instead. Returns the object number of each page.
 */
export function copyPages(pages: PDFPageLeaf[], { writer, pageTreeNumber, images }: CopyTarget): number[] {
  const pdfLib = loadPdfLib();
  const numbersByReference = new Map<PDFRef, number>();

  function copyIndirectObject(reference: PDFRef): number {
    const object = pages[0].context.lookup(reference) ?? pdfLib.PDFNull;
    const equalImage = isImage(object)
      ? images.find(({ stream }) => areImagesEqual(stream, object))
      : undefined;
    const objectNumber = equalImage?.objectNumber ?? writer.allocateNumber();
    numbersByReference.set(reference, objectNumber);
    if (equalImage) return objectNumber;

    if (isImage(object)) images.push({ stream: object, objectNumber });
    if (object instanceof pdfLib.PDFStream) {
      writer.writeObject(objectNumber, serializeObject(object.dict), object.getContents());
    } else {
      writer.writeObject(objectNumber, serializeObject(object));
    }
    return objectNumber;
  }

  function serializeEntries(entries: [PDFObject, PDFObject][]): string {
    return entries.map(([key, value]) => `${key.toString()} ${serializeObject(value)}`).join(' ');
  }

  function serializeObject(object: PDFObject): string {
    if (object instanceof pdfLib.PDFRef) {
      return formatReference(numbersByReference.get(object) ?? copyIndirectObject(object));
    }
    if (object instanceof pdfLib.PDFArray) return `[${object.asArray().map(serializeObject).join(' ')}]`;
    return object instanceof pdfLib.PDFDict ? `<<${serializeEntries(object.entries())}>>` : object.toString();
  }

  return pages.map((page) => {
    const entries = page.asMap();
    entries.delete(pdfLib.PDFName.Parent);
    for (const key of pdfLib.PDFPageLeaf.InheritableEntries.map(pdfLib.PDFName.of)) {
      const value = page.getInheritableAttribute(key);
      if (value) entries.set(key, value);
    }
    const objectNumber = writer.allocateNumber();
    writer.writeObject(
      objectNumber,
      `<<${serializeEntries([...entries])} /Parent ${formatReference(pageTreeNumber)}>>`,
    );
    return objectNumber;
  });
}
