import { AppError } from '../../domain/errors';
import { BYTES_PER_MEGABYTE } from '../../domain/limits';
import type { FileStore } from '../../platform/fileStore';

/** Files pass through memory in chunks of this length. */
export const CHUNK_LENGTH = BYTES_PER_MEGABYTE;

/** Covers archive headers and the block size of the file system. */
const FREE_SPACE_MARGIN = 10 * BYTES_PER_MEGABYTE;

/** Throws `backupNeedsSpace`, with the amount that the user must free, unless `byteCount` more bytes fit. */
export function assertBackupSpace(fileStore: FileStore, byteCount: number): void {
  const missingByteCount = byteCount + FREE_SPACE_MARGIN - fileStore.getFreeSpace();
  if (missingByteCount > 0) {
    throw new AppError(
      'backupNeedsSpace',
      `The free space is ${missingByteCount} bytes below the requirement`,
      {
        values: { megabytes: Math.ceil(missingByteCount / BYTES_PER_MEGABYTE) },
      },
    );
  }
}

export function sumSizes(files: { size: number }[]): number {
  return files.reduce((byteCount, { size }) => byteCount + size, 0);
}
