import { crc32, deflateSync } from 'node:zlib';
import { imageDimensionsFromData } from 'image-dimensions';
import type { Size } from '../../src/domain/geometry';
import type { ImageFormat } from '../../src/platform/imageProcessor';

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const JPEG_MARKER = { start: 0xd8, quantization: 0xdb, frame: 0xc0, huffman: 0xc4, scan: 0xda, end: 0xd9 };

function encodeInteger(value: number, byteCount: number): Buffer {
  const bytes = Buffer.alloc(byteCount);
  bytes.writeUIntBE(value, 0, byteCount);
  return bytes;
}

function buildPngChunk(type: string, data: number[] | Buffer): Buffer {
  const content = Buffer.concat([Buffer.from(type), Buffer.from(data)]);
  return Buffer.concat([encodeInteger(data.length, 4), content, encodeInteger(crc32(content), 4)]);
}

/** One bit per pixel, with a palette of one colour. */
function buildPng({ width, height }: Size, variantBytes: Buffer): Buffer {
  const scanlines = Buffer.alloc((Math.ceil(width / 8) + 1) * height);
  return Buffer.concat([
    Buffer.from(PNG_SIGNATURE),
    buildPngChunk('IHDR', [...encodeInteger(width, 4), ...encodeInteger(height, 4), 1, 3, 0, 0, 0]),
    buildPngChunk('PLTE', variantBytes),
    buildPngChunk('IDAT', deflateSync(scanlines)),
    buildPngChunk('IEND', []),
  ]);
}

function buildJpegSegment(marker: number, data: number[]): Buffer {
  return Buffer.from([0xff, marker, ...encodeInteger(data.length + 2, 2), ...data]);
}

/** Greyscale. Both Huffman tables hold one code, so each 8 by 8 block is two zero bits. */
function buildJpeg({ width, height }: Size, variantBytes: Buffer): Buffer {
  const quantizationTable = Array.from({ length: 64 }, (_, index) => variantBytes[index] || 1);
  const huffmanTable = [1, ...Buffer.alloc(16)];
  const blockCount = Math.ceil(width / 8) * Math.ceil(height / 8);
  const dimensions = [...encodeInteger(height, 2), ...encodeInteger(width, 2)];
  return Buffer.concat([
    Buffer.from([0xff, JPEG_MARKER.start]),
    buildJpegSegment(JPEG_MARKER.quantization, [0, ...quantizationTable]),
    buildJpegSegment(JPEG_MARKER.frame, [8, ...dimensions, 1, 1, 0x11, 0]),
    buildJpegSegment(JPEG_MARKER.huffman, [0x00, ...huffmanTable, 0x10, ...huffmanTable]),
    buildJpegSegment(JPEG_MARKER.scan, [1, 1, 0, 0, 63, 0]),
    Buffer.alloc(Math.ceil(blockCount / 4)),
    Buffer.from([0xff, JPEG_MARKER.end]),
  ]);
}

/** Returns a valid image file of one colour. Files with different `variant` numbers have different bytes. */
export function buildImageBytes(format: ImageFormat, size: Size, variant: number = 0): Uint8Array {
  const variantBytes = encodeInteger(variant % 2 ** 24, 3);
  return new Uint8Array(format === 'png' ? buildPng(size, variantBytes) : buildJpeg(size, variantBytes));
}

/** Reads the header of an image file. Throws if `bytes` is not an image. */
export function readImageInfo(bytes: Uint8Array): Size & { format: string } {
  const header = imageDimensionsFromData(bytes);
  if (!header) throw new Error('bytes must start with an image header');
  return { format: header.type === 'jpeg' ? 'jpg' : header.type, width: header.width, height: header.height };
}
