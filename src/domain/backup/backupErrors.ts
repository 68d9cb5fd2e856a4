import { AppError } from '../errors';

export function createDamagedError(message: string, cause?: unknown): AppError<'backupDamaged'> {
  return new AppError('backupDamaged', message, { cause });
}
