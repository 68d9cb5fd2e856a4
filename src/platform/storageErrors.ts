import { AppError } from '../domain/errors';

// The native modules have no error code for a full disk. These are the texts of SQLite, POSIX and Cocoa.
const DISK_FULL_MESSAGE =
  /database or disk is full|ENOSPC|No space left on device|NSCocoaErrorDomain Code=640|out of space|enough space/i;

export function createDiskFullError(cause?: unknown): AppError<'diskFull'> {
  return new AppError('diskFull', 'The write needs more space than the device has free', { cause });
}

/** Returns a `diskFull` error if `error` reports a full disk, and `error` itself otherwise. */
export function toStorageError(error: unknown): unknown {
  return DISK_FULL_MESSAGE.test(String(error)) ? createDiskFullError(error) : error;
}

export function runStorageTask<Result>(task: () => Result): Result {
  try {
    return task();
  } catch (error) {
    throw toStorageError(error);
  }
}
