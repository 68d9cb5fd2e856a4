import { concatBytes } from '@noble/hashes/utils.js';

/** Writes the numbered objects of a PDF file in any order. It keeps only their offsets in memory. */
export interface ObjectWriter {
  allocateNumber(): number;
  /** `body` is in PDF syntax. With `streamBytes`, it is the dictionary of that stream. */
  writeObject(objectNumber: number, body: string, streamBytes?: Uint8Array): void;
  /** Ends the file. Every allocated object must have been written. */
  writeTrailer(catalogNumber: number): void;
}

// The bytes above 127 mark the file as binary.
const HEADER = '%PDF-1.7\n%\xE2\xE3\xCF\xD3\n';
const FREE_LIST_ENTRY = '0000000000 65535 f \n';
const OFFSET_DIGIT_COUNT = 10;
/** Each write is a native call, so this many texts and streams are written together. */
const PART_COUNT_PER_WRITE = 100;

export function formatReference(objectNumber: number): string {
  return `${objectNumber} 0 R`;
}

export function encodeLatin1(text: string): Uint8Array {
  // The native encoder is much faster, and gives the same bytes for ASCII.
  const utf8Bytes = new TextEncoder().encode(text);
  return utf8Bytes.length === text.length
    ? utf8Bytes
    : Uint8Array.from(text, (character) => character.charCodeAt(0));
}

export function createObjectWriter(file: { writeBytes(bytes: Uint8Array): void }): ObjectWriter {
  // Object numbers start at 1, so the offset of an object is at its number minus 1.
  const offsets: number[] = [];
  let writtenByteCount = 0;
  // Most objects are a few bytes of text, so text is buffered until the next stream.
  let bufferedText = '';
  const pendingParts: Uint8Array[] = [];

  function flushParts(): void {
    if (pendingParts.length > 0) file.writeBytes(concatBytes(...pendingParts.splice(0)));
  }

  function writeBytes(bytes: Uint8Array): void {
    pendingParts.push(bytes);
    writtenByteCount += bytes.length;
    if (pendingParts.length > PART_COUNT_PER_WRITE) flushParts();
  }

  function flushText(): void {
    writeBytes(encodeLatin1(bufferedText));
    bufferedText = '';
  }

  writeBytes(encodeLatin1(HEADER));
  return {
    allocateNumber() {
      offsets.push(0);
      return offsets.length;
    },
    writeObject(objectNumber, body, streamBytes) {
      offsets[objectNumber - 1] = writtenByteCount + bufferedText.length;
      bufferedText += `${objectNumber} 0 obj\n${body}\n`;
      if (streamBytes) {
        bufferedText += 'stream\n';
        flushText();
        writeBytes(streamBytes);
        bufferedText += '\nendstream\n';
      }
      bufferedText += 'endobj\n';
    },
    writeTrailer(catalogNumber) {
      const tableOffset = writtenByteCount + bufferedText.length;
      const entryCount = offsets.length + 1;
      const entries = offsets.map(
        (offset) => `${String(offset).padStart(OFFSET_DIGIT_COUNT, '0')} 00000 n \n`,
      );
      bufferedText += `xref\n0 ${entryCount}\n${FREE_LIST_ENTRY}${entries.join('')}`;
      bufferedText += `trailer\n<</Size ${entryCount} /Root ${formatReference(catalogNumber)}>>\n`;
      bufferedText += `startxref\n${tableOffset}\n%%EOF\n`;
      flushText();
      flushParts();
    },
  };
}
