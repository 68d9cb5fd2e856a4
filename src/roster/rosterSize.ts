import { AppError } from '../domain/errors';
import { BYTES_PER_MEGABYTE, MAX_ROSTER_MEGABYTES } from '../domain/limits';

/** Throws `rosterTooLarge` if `byteCount` is over the limit. */
export function assertRosterSize(byteCount: number): void {
  if (byteCount <= MAX_ROSTER_MEGABYTES * BYTES_PER_MEGABYTE) return;
  throw new AppError(
    'rosterTooLarge',
    `A roster may have ${MAX_ROSTER_MEGABYTES} MB, received ${byteCount} bytes`,
    {
      values: { limit: MAX_ROSTER_MEGABYTES },
    },
  );
}
