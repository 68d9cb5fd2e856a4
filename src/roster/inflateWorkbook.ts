import { AppError } from '../domain/errors';
import { assertRosterSize } from './rosterSize';

/** The XML of a workbook may be this many times the size limit of a file. */
const MAX_EXPANSION_FACTOR = 4;
const MEDIA_PATH = /\.(?:png|jpe?g|gif|tiff?|emf)$/i;

/**
 * Returns the ZIP archive `bytes` with its entries stored uncompressed and without its images.
 * The inflate function of SheetJS never returns on a truncated or corrupted stream, while fflate throws.
 */
export function inflateWorkbook(bytes: Uint8Array): Uint8Array {
  const { unzipSync, zipSync }: typeof import('fflate') = require('fflate');
  let inflatedByteCount = 0;

  function selectEntry({ name, originalSize }: { name: string; originalSize: number }): boolean {
    if (MEDIA_PATH.test(name)) return false;
    inflatedByteCount += originalSize;
    assertRosterSize(inflatedByteCount / MAX_EXPANSION_FACTOR);
    return true;
  }

  try {
    return zipSync(unzipSync(bytes, { filter: selectEntry }), { level: 0 });
  } catch (cause) {
    if (cause instanceof AppError) throw cause;
    throw new AppError('unreadable', `The ZIP archive is corrupted: ${String(cause)}`, { cause });
  }
}
