import { createDataView } from './bytes';

// A captured image declares no density, so other programs would print it at 72 dpi, four times too large.
const INCHES_PER_METER = 39.3701;

const PNG_SIGNATURE_LENGTH = 8;
/** The length, the type and the checksum around the data of a chunk. */
const PNG_CHUNK_OVERHEAD = 12;
const PNG_DENSITY_DATA_LENGTH = 9;
const PNG_CHUNK_TYPES = { pHYs: 0x70485973, IDAT: 0x49444154 };
const PNG_UNIT_METER = 1;
const CRC32_POLYNOMIAL = 0xedb88320;

const JFIF_IDENTIFIER = 0x4a464946;
const JFIF_OFFSETS = { identifier: 6, unit: 13, densityX: 14, densityY: 16 };
const JFIF_UNIT_INCH = 1;

function computeCrc32(bytes: Uint8Array): number {
  let crc = ~0;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) crc = (crc >>> 1) ^ (crc & 1 ? CRC32_POLYNOMIAL : 0);
  }
  return ~crc >>> 0;
}

function buildDensityChunk(dotsPerInch: number): Uint8Array {
  const dotsPerMeter = Math.round(dotsPerInch * INCHES_PER_METER);
  const chunk = new Uint8Array(PNG_CHUNK_OVERHEAD + PNG_DENSITY_DATA_LENGTH);
  const view = createDataView(chunk);
  view.setUint32(0, PNG_DENSITY_DATA_LENGTH);
  view.setUint32(4, PNG_CHUNK_TYPES.pHYs);
  view.setUint32(8, dotsPerMeter);
  view.setUint32(12, dotsPerMeter);
  view.setUint8(16, PNG_UNIT_METER);
  view.setUint32(17, computeCrc32(chunk.subarray(4, 17)));
  return chunk;
}

/** Returns the byte range of the pHYs chunk, or else the empty range before the first IDAT chunk. */
function findDensityRange(png: Uint8Array): { start: number; end: number } {
  const view = createDataView(png);
  let start = PNG_SIGNATURE_LENGTH;
  while (view.getUint32(start + 4) !== PNG_CHUNK_TYPES.IDAT) {
    const end = start + PNG_CHUNK_OVERHEAD + view.getUint32(start);
    if (view.getUint32(start + 4) === PNG_CHUNK_TYPES.pHYs) return { start, end };
    start = end;
  }
  return { start, end: start };
}

function setPngDensity(png: Uint8Array, dotsPerInch: number): Uint8Array {
  const { start, end } = findDensityRange(png);
  const chunk = buildDensityChunk(dotsPerInch);
  const result = new Uint8Array(png.length - (end - start) + chunk.length);
  result.set(png.subarray(0, start));
  result.set(chunk, start);
  result.set(png.subarray(end), start + chunk.length);
  return result;
}

function setJpgDensity(jpg: Uint8Array, dotsPerInch: number): Uint8Array {
  const result = new Uint8Array(jpg);
  const view = createDataView(result);
  if (view.getUint32(JFIF_OFFSETS.identifier) !== JFIF_IDENTIFIER) return result;
  view.setUint8(JFIF_OFFSETS.unit, JFIF_UNIT_INCH);
  view.setUint16(JFIF_OFFSETS.densityX, dotsPerInch);
  view.setUint16(JFIF_OFFSETS.densityY, dotsPerInch);
  return result;
}

/** Returns a copy of the image file `bytes` whose header declares `dotsPerInch`. The pixels are unchanged. */
export function setImageDensity(bytes: Uint8Array, format: 'png' | 'jpg', dotsPerInch: number): Uint8Array {
  return format === 'png' ? setPngDensity(bytes, dotsPerInch) : setJpgDensity(bytes, dotsPerInch);
}
