import type { ChunkWriter } from '../../platform/fileStore';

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

export function formatReference(objectNumber: number): string {
  return `${objectNumber} 0 R`;
}

function encodeLatin1(text: string): Uint8Array {
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index += 1) bytes[index] = text.charCodeAt(index);
  return bytes;
}

export function createObjectWriter(file: ChunkWriter): ObjectWriter {
  // Object numbers start at 1, so the offset of an object is at its number minus 1.
  const offsets: number[] = [];
  let byteCount = 0;

  function writeBytes(bytes: Uint8Array): void {
    file.writeBytes(bytes);
    byteCount += bytes.length;
  }

  function writeText(text: string): void {
    writeBytes(encodeLatin1(text));
  }

  writeText(HEADER);
  return {
    allocateNumber() {
      offsets.push(0);
      return offsets.length;
    },
    writeObject(objectNumber, body, streamBytes) {
      offsets[objectNumber - 1] = byteCount;
      if (!streamBytes) return writeText(`${objectNumber} 0 obj\n${body}\nendobj\n`);
      writeText(`${objectNumber} 0 obj\n${body}\nstream\n`);
      writeBytes(streamBytes);
      writeText('\nendstream\nendobj\n');
    },
    writeTrailer(catalogNumber) {
      const tableOffset = byteCount;
      const entryCount = offsets.length + 1;
      const entries = offsets.map(
        (offset) => `${String(offset).padStart(OFFSET_DIGIT_COUNT, '0')} 00000 n \n`,
      );
      writeText(`xref\n0 ${entryCount}\n${FREE_LIST_ENTRY}${entries.join('')}`);
      writeText(`trailer\n<</Size ${entryCount} /Root ${formatReference(catalogNumber)}>>\n`);
      writeText(`startxref\n${tableOffset}\n%%EOF\n`);
    },
  };
}
