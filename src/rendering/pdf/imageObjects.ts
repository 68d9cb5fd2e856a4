import { concatBytes } from '@noble/hashes/utils.js';
import { Unzlib, Zlib } from 'fflate';
import { createDataView } from '../../domain/bytes';
import type { Size } from '../../domain/geometry';
import { yieldToEventLoop } from '../../domain/progress';
import { createResource, type PdfNode, type PdfResource } from './pdfNode';

const JPEG_START_MARKER = 0xffd8;
/** Baseline, extended and progressive. */
const JPEG_FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
const JPEG_FRAME_OFFSETS = { height: 5, width: 7, channelCount: 9 };

const PNG_SIGNATURE = 0x89504e47;
const PNG_OFFSETS = { firstChunk: 8, width: 16, height: 20, bitDepth: 24, colorType: 25, interlace: 28 };
const PNG_COLOR_TYPES = { rgb: 2, rgba: 6 };
const PNG_DATA_CHUNK_TYPE = 0x49444154;
const PNG_CHUNK_HEADER_LENGTH = 8;
const PNG_CHECKSUM_LENGTH = 4;

/** Above this, the print engine separates the alpha channel sooner than JavaScript does. */
const MAX_ALPHA_PIXEL_COUNT = 500_000;
const INFLATE_SLICE_LENGTH = 16_384;
const ROW_COUNT_PER_YIELD = 32;

function formatImageEntries({ width, height }: Size, channelCount: number): string {
  const colorSpace = channelCount === 1 ? '/DeviceGray' : '/DeviceRGB';
  return `/Type /XObject /Subtype /Image /Width ${width} /Height ${height} /BitsPerComponent 8 /ColorSpace ${colorSpace}`;
}

/** `streamBytes` is zlib data of rows that each start with their PNG filter type. */
function createPngNode(size: Size, channelCount: number, streamBytes: Uint8Array, mask?: PdfNode): PdfNode {
  const filter = `/Filter /FlateDecode /DecodeParms <</Predictor 15 /Colors ${channelCount} /Columns ${size.width}>>`;
  const entries = `${formatImageEntries(size, channelCount)} ${filter}`;
  return (writeNode) => ({ entries: mask ? `${entries} /SMask ${writeNode(mask)}` : entries, streamBytes });
}

function convertJpeg(bytes: Uint8Array, view: DataView): PdfNode | null {
  let offset = 2;
  while (!JPEG_FRAME_MARKERS.includes(view.getUint16(offset))) offset += 2 + view.getUint16(offset + 2);
  const channelCount = bytes[offset + JPEG_FRAME_OFFSETS.channelCount];
  if (channelCount !== 1 && channelCount !== 3) return null;
  const width = view.getUint16(offset + JPEG_FRAME_OFFSETS.width);
  const height = view.getUint16(offset + JPEG_FRAME_OFFSETS.height);
  return () => ({
    entries: `${formatImageEntries({ width, height }, channelCount)} /Filter /DCTDecode`,
    streamBytes: bytes,
  });
}

function readPngData(bytes: Uint8Array, view: DataView): Uint8Array {
  const parts: Uint8Array[] = [];
  let offset = PNG_OFFSETS.firstChunk;
  while (offset < bytes.length) {
    const start = offset + PNG_CHUNK_HEADER_LENGTH;
    const end = start + view.getUint32(offset);
    if (view.getUint32(offset + 4) === PNG_DATA_CHUNK_TYPE) parts.push(bytes.subarray(start, end));
    offset = end + PNG_CHECKSUM_LENGTH;
  }
  return concatBytes(...parts);
}

async function inflateInSlices(data: Uint8Array): Promise<Uint8Array> {
  const parts: Uint8Array[] = [];
  const inflater = new Unzlib((part) => parts.push(part));
  for (let offset = 0; offset < data.length; offset += INFLATE_SLICE_LENGTH) {
    const end = offset + INFLATE_SLICE_LENGTH;
    inflater.push(data.subarray(offset, end), end >= data.length);
    await yieldToEventLoop();
  }
  return concatBytes(...parts);
}

/** PNG filters work on each channel alone, so the rows are separated while they are still filtered. */
function separateRows(rows: Uint8Array, width: number): { color: Uint8Array; alpha: Uint8Array } {
  const rowCount = rows.length / (1 + 4 * width);
  const color = new Uint8Array(rowCount * (1 + 3 * width));
  const alpha = new Uint8Array(rowCount * (1 + width));
  let index = 0;
  let colorIndex = 0;
  let alphaIndex = 0;
  while (index < rows.length) {
    color[colorIndex++] = rows[index];
    alpha[alphaIndex++] = rows[index++];
    for (let x = 0; x < width; x += 1) {
      color[colorIndex++] = rows[index++];
      color[colorIndex++] = rows[index++];
      color[colorIndex++] = rows[index++];
      alpha[alphaIndex++] = rows[index++];
    }
  }
  return { color, alpha };
}

/** PDF stores the alpha channel as a second image. */
async function convertRgbaData(data: Uint8Array, size: Size): Promise<PdfNode> {
  const rows = await inflateInSlices(data);
  const colorParts: Uint8Array[] = [];
  const alphaParts: Uint8Array[] = [];
  const colorDeflater = new Zlib({ level: 1 }, (part) => colorParts.push(part));
  const alphaDeflater = new Zlib({ level: 1 }, (part) => alphaParts.push(part));
  const sliceLength = ROW_COUNT_PER_YIELD * (1 + 4 * size.width);
  for (let offset = 0; offset < rows.length; offset += sliceLength) {
    const end = offset + sliceLength;
    const { color, alpha } = separateRows(rows.subarray(offset, end), size.width);
    colorDeflater.push(color, end >= rows.length);
    alphaDeflater.push(alpha, end >= rows.length);
    await yieldToEventLoop();
  }
  return createPngNode(
    size,
    3,
    concatBytes(...colorParts),
    createPngNode(size, 1, concatBytes(...alphaParts)),
  );
}

async function convertPng(bytes: Uint8Array, view: DataView): Promise<PdfNode | null> {
  if (view.getUint32(0) !== PNG_SIGNATURE) return null;
  if (bytes[PNG_OFFSETS.bitDepth] !== 8 || bytes[PNG_OFFSETS.interlace] !== 0) return null;
  const size = { width: view.getUint32(PNG_OFFSETS.width), height: view.getUint32(PNG_OFFSETS.height) };
  const colorType = bytes[PNG_OFFSETS.colorType];
  if (colorType === PNG_COLOR_TYPES.rgb) return createPngNode(size, 3, readPngData(bytes, view));
  if (colorType !== PNG_COLOR_TYPES.rgba || size.width * size.height > MAX_ALPHA_PIXEL_COUNT) return null;
  return convertRgbaData(readPngData(bytes, view), size);
}

/** Converts a JPG, or an 8-bit RGB or RGBA PNG. Returns null for any other kind, and throws if it is damaged. */
export async function createImageObject(bytes: Uint8Array): Promise<PdfResource | null> {
  const view = createDataView(bytes);
  const node =
    view.getUint16(0) === JPEG_START_MARKER ? convertJpeg(bytes, view) : await convertPng(bytes, view);
  return node && createResource('XObject', node);
}
